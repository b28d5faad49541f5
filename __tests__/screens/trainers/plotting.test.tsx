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

async function enterAnswers(overrides = {}, aspectSide = 'Red') {
  const app = await launchApp();
  act(() => app.store.dispatch(startPlot(BOOK_PROBLEM)));
  await openPlotting();
  for (const [stageName, answers] of Object.entries(BOOK_ANSWERS)) {
    await pressRadio(stageName);
    for (const [label, text] of Object.entries(answers))
      fireEvent.changeText(screen.getByLabelText(label), overrides[label] ?? text);
    if (stageName === 'Triangle' && aspectSide) await pressRadio(aspectSide);
  }
  return app;
}

async function submitAnswers(overrides) {
  const app = await enterAnswers(overrides);
  await pressButton('Mark my answers');
  return app;
}

test('an aspect without a side returns to its stage', async () => {
  await enterAnswers({}, null);

  await pressButton('Mark my answers');

  expect(screen.getByText('Choose Green or Red.')).toBeOnTheScreen();
});

test('an empty answer is not graded as zero', async () => {
  const { store } = await submitAnswers({ CPA: '' });

  expect(store.getState().trainerStats.plotting).toBeUndefined();
});

test('a line that is typed instead of drawn earns its mark', async () => {
  await enterAnswers();
  await pressRadio('Track');
  await pressButton(/^Type the line/);
  fireEvent.changeText(screen.getByLabelText('Direction of the track'), '223');
  await pressRadio('Alteration');

  await pressButton('Mark my answers');

  expect(screen.getByText('7 of 9')).toBeOnTheScreen();
});

test('a turn to port for a vessel forward of the beam cites Rule 19', async () => {
  await submitAnswers({ 'Your new course at 0815': '320' });

  expect(screen.getByText('Open Rule 19(d)(i)')).toBeOnTheScreen();
});

test('an unlawful turn is named as the cause of a fail, not a shortfall of marks', async () => {
  await submitAnswers({ 'Your new course at 0815': '320' });

  expect(screen.getByText('Wrong turn')).toBeOnTheScreen();
  expect(screen.queryByText('to reach 70%')).not.toBeOnTheScreen();
});

test('a double tap on "Mark my answers" does not discard the debrief', async () => {
  await enterAnswers();

  await doubleTapButton('Mark my answers', 'Next problem');

  expect(screen.getByText('6 of 9')).toBeOnTheScreen();
});

test('a double tap on "Next problem" does not skip the first stage', async () => {
  await submitAnswers();

  await doubleTapButton('Next problem', 'Next step');

  expect(screen.getByRole('radio', { name: 'Track' })).toBeChecked();
});

test('the problem and typed answers survive a restart', async () => {
  const app = await enterAnswers();
  await advanceTime(1000);

  await restartApp(app);
  await openPlotting();

  expect(screen.getByLabelText('TCPA from 0812')).toHaveDisplayValue('20');
});

test('an exercise graded in format version 1 keeps its score, without a construction', async () => {
  const app = await submitAnswers();
  await advanceTime(1000);
  const { 'aspectDeg.side': aspectSide, ...texts } = app.store.getState().plotting.answerTexts;
  const data = { problem: BOOK_PROBLEM, draft: { texts, aspectSide }, isGraded: true };
  await app.services.storage.setMany({ plotting: JSON.stringify({ version: 1, data }) });

  await restartApp(app);
  await openPlotting();

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Not drawn/)).toEqual([]);
});

test('the next problem starts with empty fields', async () => {
  await submitAnswers();

  await pressButton('Next problem');

  expect(screen.getByLabelText('CPA')).toHaveDisplayValue('');
});
