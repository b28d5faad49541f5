import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { findOfficialParagraph } from '../../src/catalog/officialText';
import { ruleCatalog } from '../../src/catalog/rules';
import { getByArabicText, launchApp, pressButton, pressElement } from '../support/app';

function getLayoutDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent);
}

test('the language switch shows the same rule in Arabic, right to left', async () => {
  const expectedText =
    findOfficialParagraph('rule-15', '', 'ar') ??
    ruleCatalog.getById('rule-15').paragraphs[0].textAr;
  await launchApp();
  await pressButton(/41 rules/);
  await pressButton(/Crossing situation/);
  await pressElement(screen.getAllByRole('radio', { name: /text$/ })[0]);

  await pressButton('Switch to Arabic');

  expect(screen.getByRole('button', { name: 'رجوع' })).toBeOnTheScreen();
  expect(getLayoutDirection(getByArabicText(expectedText))).toBe('rtl');
});
