import { act, fireEvent, screen } from '@testing-library/react-native';
import { glossaryCatalog } from '../../../src/catalog/glossary';
import {
  launchApp,
  pressButton,
  pressStudyHomeRow,
  pressElement,
  restartApp,
} from '../../support/app';
import { getShownQuestion } from '../../support/quiz';

async function openCrossingRule() {
  const app = await launchApp();
  await pressButton(/41 rules/);
  await pressButton(/Crossing situation/);
  await pressElement(screen.getByRole('radio', { name: 'Explanation' }));
  return app;
}

function pressLink(name) {
  return pressElement(screen.getAllByRole('link', { name })[0]);
}

test('a cross-reference opens that rule', async () => {
  await openCrossingRule();

  await pressLink('Rule 17');

  expect(screen.getByRole('heading', { name: 'Rule 17' })).toBeOnTheScreen();
});

test('a glossary term opens its definition', async () => {
  await openCrossingRule();

  await pressLink('power-driven vessel');

  expect(
    screen.getByText(glossaryCatalog.getById('power-driven-vessel').definitionEn),
  ).toBeOnTheScreen();
});

test('a rule does not link to itself', async () => {
  await openCrossingRule();

  expect(screen.getAllByText(/\w Rule 15 \w/)).not.toHaveLength(0);
  expect(screen.queryByRole('link', { name: 'Rule 15' })).toBeNull();
});

test.each([
  ['Next rule', 'Rule 16'],
  ['Previous rule', 'Rule 14'],
])('"%s" leads to %s', async (buttonName, expectedTitle) => {
  await openCrossingRule();

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('"Quiz me" asks about that rule', async () => {
  const { store } = await openCrossingRule();

  await pressButton('Quiz me');

  expect(getShownQuestion(store).citation).toBe('Rule 15');
});

test('a bookmark is listed after a restart', async () => {
  const app = await openCrossingRule();
  await pressButton('Add bookmark');

  await restartApp(app);
  await pressStudyHomeRow(/Bookmarks/);

  expect(screen.getByText('Rule 15 · Crossing situation')).toBeOnTheScreen();
});

test('the glossary finds a term by its name in the other language', async () => {
  await launchApp();
  await pressButton(/Glossary/);

  fireEvent.changeText(screen.getByLabelText('Search the glossary'), 'سفينه اليه');

  expect(screen.getByText('Power-driven vessel')).toBeOnTheScreen();
});

test('scrubbing the encounter captions the nearest stop', async () => {
  await openCrossingRule();

  act(() => screen.UNSAFE_getByProps({ label: 'Moment of the encounter' }).props.onChange(100));

  expect(screen.getByText('Past and clear')).toBeOnTheScreen();
});
