import { act, fireEvent, screen } from '@testing-library/react-native';
import { startPlot } from '../../../src/store/plotting/plottingSlice';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressRadio,
  restartApp,
} from '../../support/app';
import { BOOK_ANSWERS, BOOK_PROBLEM } from '../../support/plotting';
import { doubleTapButton } from '../../support/taps';

async function openPlotting() {
  await openTab('Quiz');
  await pressButton(/^Radar plotting/);
}

async function enterAnswers(overrides = {}) {
  const app = await launchApp();
  act(() => app.store.dispatch(startPlot(BOOK_PROBLEM)));
  await openPlotting();
  for (const [label, text] of Object.entries({ ...BOOK_ANSWERS, ...overrides }))
    fireEvent.changeText(screen.getByLabelText(label), text);
  return app;
}

async function submitAnswers(overrides) {
  const app = await enterAnswers(overrides);
  await pressRadio('Red (port)');
  await pressButton('Mark my answers');
  return app;
}

test('an aspect without a side is not graded', async () => {
  await enterAnswers();

  await pressButton('Mark my answers');

  expect(screen.getByText('Choose red or green below.')).toBeOnTheScreen();
});

test('an empty answer is not graded as zero', async () => {
  const { store } = await submitAnswers({ CPA: '' });

  expect(store.getState().trainerStats.plotting).toBeUndefined();
});

test('an unlawful turn is not praised, whatever the score', async () => {
  await submitAnswers({ 'Your new course at 0815': '320' });

  expect(screen.getByText('Keep going')).toBeOnTheScreen();
});

test('a turn to port for a vessel forward of the beam cites Rule 19', async () => {
  await submitAnswers({ 'Your new course at 0815': '320' });

  expect(screen.getByText('5 of 6')).toBeOnTheScreen();
  expect(screen.getByText('Open Rule 19(d)(i)')).toBeOnTheScreen();
});

test('a double tap on "Mark my answers" does not discard the debrief', async () => {
  await enterAnswers();
  await pressRadio('Red (port)');

  await doubleTapButton('Mark my answers', 'Next problem');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
});

test('a double tap on "Next problem" does not submit the empty plot', async () => {
  await submitAnswers();

  await doubleTapButton('Next problem', 'Mark my answers');

  expect(screen.queryAllByText('Enter a number.')).toEqual([]);
});

test('each step adds one part of the construction', async () => {
  await submitAnswers();

  await pressButton('Draw the triangle');
  await pressButton('Next step');

  expect(screen.getAllByTestId(/^plot-/).map(path => path.props.testID)).toEqual([
    'plot-echoes',
    'plot-approach',
  ]);
});

test('the problem and typed answers survive a restart', async () => {
  const app = await enterAnswers();
  await advanceTime(1000);

  await restartApp(app);
  await openPlotting();

  expect(screen.getByLabelText('TCPA from 0812')).toHaveDisplayValue('20');
});

test('the next problem starts with empty fields', async () => {
  await submitAnswers();

  await pressButton('Next problem');

  expect(screen.getByLabelText('CPA')).toHaveDisplayValue('');
});
