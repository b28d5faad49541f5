import { screen } from '@testing-library/react-native';
import { loadOfficialText } from '../../../src/catalog/officialText';
import { launchApp, pressButton } from '../../support/app';
import { LANDSCAPE_TABLET, setWindow } from '../../support/window';

/** Rule 11 has one paragraph with one key term. */
async function openRuleEleven(officialRules = {}) {
  jest.replaceProperty(loadOfficialText(), 'rules', officialRules);
  const app = await launchApp();
  await pressButton(/41 rules/);
  await pressButton(/Rule 11/);
  await pressButton('Learn by heart');
  return app;
}

test('a paragraph filled without a mistake is scheduled days ahead', async () => {
  await openRuleEleven();

  await pressButton('in sight of one another');
  await pressButton('Continue');

  expect(screen.getByText('Your next review is on Mon 11 Jan.')).toBeOnTheScreen();
});

test('a wrong option leaves the blank open', async () => {
  await openRuleEleven();

  await pressButton('restricted visibility');

  expect(screen.getByLabelText(/vessels that are \(blank\)/)).toBeOnTheScreen();
});

test('turning a tablet adds the title of the rule and keeps the answer', async () => {
  await openRuleEleven();
  await pressButton('in sight of one another');

  setWindow(LANDSCAPE_TABLET);

  expect(screen.getByText('Application')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('a revealed word repeats its paragraph in the session', async () => {
  await openRuleEleven();

  await pressButton('Show this word');
  await pressButton('Continue');

  expect(screen.getByText('Paragraph 2 of 2')).toBeOnTheScreen();
});

test('Arabic has its own schedule', async () => {
  const { store } = await openRuleEleven();
  await pressButton('Switch to Arabic');

  await pressButton('على مرأى بعضها من بعض');
  await pressButton('تابع');

  expect(Object.keys(store.getState().recallSchedules)).toEqual(['ar']);
});

test('a language switch after an answer keeps the answer and its schedule', async () => {
  const { store } = await openRuleEleven();
  await pressButton('in sight of one another');

  await pressButton('Switch to Arabic');
  await pressButton('تابع');

  expect(Object.keys(store.getState().recallSchedules)).toEqual(['en']);
});

test('official text continues to its first letters', async () => {
  const paragraphs = { 'rule-11': { '': 'Sample wording about restricted visibility.' } };
  await openRuleEleven({ en: { credit: 'Test', paragraphs } });

  for (const name of ['restricted visibility', 'Next round', 'Show the paragraph', 'Next round'])
    await pressButton(name);

  expect(screen.getByText('S__ w__ a__ r__ v__.')).toBeOnTheScreen();
});
