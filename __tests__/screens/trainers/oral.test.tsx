import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/domain/time';
import { saveOralSession } from '../../../src/store/oral/oralSlice';
import {
  getByArabicText,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
} from '../../support/app';
import { createOralSession } from '../../support/oral';
import { doubleTapButton } from '../../support/taps';
import { LANDSCAPE_PHONE, setWindow } from '../../support/window';

async function openOralHome() {
  await openTab('Quiz');
  await pressButton(/^Oral examiner/);
}

/** The look-out card has follow-ups of one, two and one key points. */
async function openLookoutCard() {
  const app = await launchApp();
  act(() => app.store.dispatch(saveOralSession(createOralSession('rules', ['rules-004']))));
  await openOralHome();
  await pressButton(/^Resume practice/);
  return app;
}

async function answerFollowUp(madeCount) {
  await pressButton('Show key points');
  for (let index = 0; index < madeCount; index++)
    await pressElement(screen.getAllByRole('checkbox')[index]);
  await pressButton(/^Continue with/);
}

async function interruptMock(durationMs) {
  const app = await launchApp();
  await openOralHome();
  await pressButton('Start mock oral');
  await answerFollowUp(1);
  await pressButton('Show key points');
  await pressElement(screen.getAllByRole('checkbox')[0]);
  jest.setSystemTime(Date.now() + durationMs);
  await restartApp(app);
  await openOralHome();
}

test('key points stay hidden until they are asked for', async () => {
  await openLookoutCard();
  expect(screen.queryByText('Every vessel, at all times.')).toBeNull();

  await pressButton('Show key points');

  expect(screen.getByRole('checkbox', { name: /^Every vessel, at all times/ })).not.toBeChecked();
});

test('turning the phone keeps the ticked points', async () => {
  await openLookoutCard();
  await pressButton('Show key points');
  await pressElement(screen.getByRole('checkbox'));

  setWindow(LANDSCAPE_PHONE);

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a double tap on "Show key points" records no missed point', async () => {
  const { store } = await openLookoutCard();

  await doubleTapButton('Show key points', /^Continue with/);

  expect(store.getState().oral.missedPointIds).toEqual([]);
});

test('a double tap on "Continue" does not reveal the next answer', async () => {
  await openLookoutCard();
  await pressButton('Show key points');

  await doubleTapButton(/^Continue with/, 'Show key points');

  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

test('a finished card is recorded once, and its report lists what was missed', async () => {
  const { store } = await openLookoutCard();

  for (const madeCount of [1, 2, 0]) await answerFollowUp(madeCount);

  expect(screen.getByText(/^To make a full appraisal/)).toBeOnTheScreen();
  expect(store.getState().trainerStats.oral).toMatchObject({ correctCount: 3, totalCount: 4 });
});

test('a missed point returns until it is made', async () => {
  await openLookoutCard();
  for (const madeCount of [0, 2, 1]) await answerFollowUp(madeCount);
  await pressButton('Done');

  await pressButton(/^Missed points/);
  await pressButton('Show key points');
  await pressElement(screen.getByRole('checkbox', { name: /Missed last time/ }));
  await pressButton(/^Continue with/);
  await pressButton('Back');

  expect(screen.queryByText(/to say again/)).toBeNull();
});

test('practice that is ended early scores only the answered questions', async () => {
  await openLookoutCard();
  await answerFollowUp(1);

  await pressButton('End now');
  await pressButton('End and see report');

  expect(screen.getByText('1 of 1 points made')).toBeOnTheScreen();
});

test('questions can be in English with the answers in Arabic', async () => {
  await openLookoutCard();
  await pressButton('Back');
  await pressElement(screen.getByRole('switch', { name: /^Questions in English/ }));

  await pressButton(/^Resume practice/);
  await pressButton('Show key points');

  expect(screen.getByText('Who must keep a look-out, and when?')).toBeOnTheScreen();
  expect(getByArabicText('كل سفينة، في كل الأوقات.')).toBeOnTheScreen();
});

test('a mock oral resumes after a restart with its question, checks and deadline', async () => {
  await interruptMock(5 * MINUTE_MS);

  await pressButton('Resume mock oral');

  expect(screen.getByText(/^Question 2 of/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  expect(screen.getByRole('timer')).toHaveTextContent(/14:5\d/);
});

test('a mock oral whose deadline passed while the app was closed ends with a report', async () => {
  await interruptMock(20 * MINUTE_MS);

  await pressButton(/^Mock oral/);

  expect(screen.getByText(/^2 of \d\d points made/)).toBeOnTheScreen();
  expect(screen.getByText(/^Points not reached/)).toBeOnTheScreen();
});

test('practice leaves an open mock oral as it is', async () => {
  await interruptMock(0);

  await pressButton(/^Buoyage/);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Resume mock oral' })).toBeOnTheScreen();
});

test('another topic does not end answered practice without confirmation', async () => {
  const { store } = await openLookoutCard();
  await answerFollowUp(1);
  await pressButton('Back');

  await pressButton(/^Buoyage/);
  await pressButton('Cancel');

  expect(store.getState().oral.sessions.practice).toMatchObject({
    mode: 'rules',
    isFinished: false,
  });
});

test('key points that were shown but not marked are not missed when the oral ends', async () => {
  const { store } = await openLookoutCard();
  await pressButton('Show key points');

  await pressButton('End now');
  await pressButton('End and see report');

  expect(store.getState().oral.missedPointIds).toEqual([]);
});

test('the report of a practice oral outlasts the next practice and a restart', async () => {
  const app = await openLookoutCard();
  for (const madeCount of [1, 2, 0]) await answerFollowUp(madeCount);
  await pressButton('Done');
  await pressButton(/^Emergencies/);
  await restartApp(app);
  await openOralHome();

  await pressButton(/3 of 4 points made/);

  expect(screen.getByText(/^To make a full appraisal/)).toBeOnTheScreen();
});

test('the full-length mock has 20 cards and an hour', async () => {
  await launchApp();
  await openOralHome();

  await pressElement(screen.getByRole('radio', { name: 'Full length' }));
  await pressButton('Start mock oral');

  expect(screen.getByText('Card 1 of 20')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/59:5\d|60:00|1:00:00/);
});
