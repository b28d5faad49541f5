import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { DAY_MS } from '../../../src/domain/time';
import { launchApp, openTab, pressButton, pressRadio, restartApp } from '../../support/app';
import { doubleTapButton } from '../../support/taps';

async function openDeck(name) {
  const app = await launchApp();
  await openTab('Quiz');
  await pressButton(/Flashcards/);
  await pressButton(/New cards a day/);
  await pressRadio(/^10 across/);
  await pressButton(name);
  return app;
}

async function gradeCard(grade) {
  await pressButton('Show answer');
  await pressButton(grade);
}

test('the answer is hidden until the card is flipped', async () => {
  await openDeck(/^Buoys/);
  expect(screen.queryByText('Port-hand mark, IALA A')).toBeNull();

  await pressButton('Show answer');

  expect(screen.getByText('Port-hand mark, IALA A')).toBeOnTheScreen();
});

test('the next card opens at its top', async () => {
  await openDeck(/^Buoys/);
  await pressButton('Show answer');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton(/^Good/);

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a card is due after the interval that its grade showed', async () => {
  const app = await openDeck(/^Flags/);
  await gradeCard('Easy: next in 8 days');

  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  await restartApp(app);

  expect(screen.getByText(/1 .*, 10 new/)).toBeOnTheScreen();
});

test('a session finishes at the limit on new cards', async () => {
  await openDeck(/^Glossary/);

  for (let index = 0; index < 10; index++) await gradeCard(/^Easy/);

  expect(screen.getByText('Your next review is on Sat 16 Jan.')).toBeOnTheScreen();
});

test('a self-grade extends the streak and stays out of accuracy', async () => {
  await openDeck(/^Lights/);
  await gradeCard(/^Again/);
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Stats');

  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answers: 0')).toBeOnTheScreen();
});

test('a double tap on "Show answer" does not grade the card', async () => {
  const { store } = await openDeck(/^Flags/);

  await doubleTapButton('Show answer', /^Good/);

  expect(store.getState().cardSchedules).toEqual({});
});

test('a card graded with the clock a year ahead is due once the clock is corrected', async () => {
  const app = await openDeck(/^Flags/);
  const correctTimeMs = Date.now();
  jest.setSystemTime(correctTimeMs + 365 * DAY_MS);
  await gradeCard(/^Easy/);

  jest.setSystemTime(correctTimeMs);
  await restartApp(app);

  expect(screen.getByText(/1 .*, 10 new/)).toBeOnTheScreen();
});

test('only a deck with cards to review shows their count', async () => {
  await openDeck(/^Rules/);
  await gradeCard(/^Again/);

  await pressButton('Back');

  expect(screen.getByText(/^\d+ to review$/)).toHaveTextContent('1 to review');
});
