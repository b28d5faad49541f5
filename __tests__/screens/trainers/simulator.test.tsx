import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  restartApp,
} from '../../support/app';
import { renderAllTiles } from '../../support/tileList';

async function openSimulator() {
  const app = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Simulator/);
  return app;
}

async function startScenario(topic, title) {
  const app = await openSimulator();
  await pressButton(topic);
  await renderAllTiles();
  await pressButton(title);
  await pressButton('Take the watch');
  return app;
}

async function skipToDebrief() {
  await pressButton('Skip to the debrief');
  await pressButton('Run to the end');
  await advanceTime(600);
}

function getClockText() {
  return screen.getByRole('timer').children.join('');
}

test('a passed run is recorded once and counted in the list', async () => {
  const { store } = await startScenario(/^Crossing/, /A ship on the starboard bow/);
  await pressRadio(/^Slow ahead/);
  await skipToDebrief();
  await pressButton('Close');

  expect(screen.getByText(/^1 of 1\d\d passed/)).toBeOnTheScreen();
  expect(store.getState().trainerStats.simulator).toMatchObject({ correctCount: 4, totalCount: 4 });
});

test('a trial turn stops the clock until it is cancelled', async () => {
  await startScenario(/^Crossing/, /Red to starboard/);
  await pressButton('Run');
  await pressButton('10° more to starboard');
  await advanceTime(3000);
  await pressButton('Cancel the trial');

  expect(getClockText()).toBe('0:10');
  expect(screen.getByText('Steady on 075°')).toBeOnTheScreen();
});

test('a trial turn shows its CPA beside the present one', async () => {
  await startScenario(/^Crossing/, /Red to starboard/);
  await pressButton('10° more to starboard');

  expect(screen.getByText(/^Trial \d{3}°$/)).toBeOnTheScreen();
  expect(screen.getAllByText('CPA, NM')).toHaveLength(2);
  expect(screen.getByText('Inside 1 NM limit')).toBeOnTheScreen();
});

test('exam mode shows bearings and no CPA, also for a trial', async () => {
  await openSimulator();
  await pressButton(/^Next: /);
  await pressElement(screen.getByRole('switch', { name: /^Exam mode/ }));
  await pressButton('Take the watch');
  await pressButton('Take bearing');
  await pressButton('10° more to starboard');

  expect(screen.getByText(/^\d{3}\.\d°$/)).toBeOnTheScreen();
  expect(screen.queryByText(/CPA|limit/)).toBeNull();
  expect(screen.queryByRole('switch', { name: 'Relative vectors' })).toBeNull();
});

test('a finding moves the replay to its moment', async () => {
  await startScenario(/^Crossing/, /A ship on the starboard bow/);
  await pressRadio(/^Slow ahead/);
  await skipToDebrief();
  expect(getClockText()).not.toBe('0:00');

  await pressButton(/^Timing: good/);

  expect(getClockText()).toBe('0:00');
});

test('a vessel without an echo is heard but neither seen nor plotted', async () => {
  const { services } = await startScenario(/^Restricted visibility/, /A signal with no echo/);
  await pressButton('Run');

  expect(
    screen.getByText(/^Heard on the starboard bow: 1 prolonged blast, then 2 short/),
  ).toBeOnTheScreen();
  expect(services.audio.listPlayingClips()).toHaveLength(1);
  expect(screen.getByText('No echo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take bearing' })).toBeDisabled();
});

test('the view describes lights without naming the vessel', async () => {
  await startScenario(/^Responsibilities/, /Red over red/);
  const layout = { width: 390, height: 440 };
  fireEvent(screen.getByTestId('bridge-view-frame'), 'layout', { nativeEvent: { layout } });

  expect(
    screen.getByLabelText('View from the bridge. Right ahead: red over red.'),
  ).toBeOnTheScreen();
});

test('a run that was left resumes after a restart, and is discarded once graded', async () => {
  const app = await startScenario(/^Crossing/, /Red to starboard/);
  await pressButton('Run');
  await advanceTime(1000);
  await pressRadio('Half ahead');
  await pressButton('Back');
  const { store } = await restartApp(app);
  await openTab('Quiz');
  await pressButton(/^Simulator/);
  await pressButton(/Red to starboard/);
  await pressButton('Resume at 0:15');

  expect(getClockText()).toBe('0:15');
  expect(screen.getByRole('radio', { name: 'Half ahead' })).toBeChecked();
  await skipToDebrief();
  expect(store.getState().encounterRuns).toEqual({});
});

test('a random encounter is recorded under one item id', async () => {
  const { store } = await openSimulator();
  await pressButton(/^Random encounter/);
  await pressButton('Take the watch');
  await skipToDebrief();

  expect(Object.keys(store.getState().trainerStats.simulator.latestByItemId)).toEqual(['random']);
});
