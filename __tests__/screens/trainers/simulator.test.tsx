import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../../support/app';

async function openSimulator() {
  const app = await launchApp();
  await openTab('Quiz');
  await pressButton(/^Simulator/);
  return app;
}

async function startScenario(topic, title) {
  const app = await openSimulator();
  await pressButton(topic);
  await pressButton(title);
  await pressButton('Take the watch');
  return app;
}

async function skipToDebrief() {
  await pressButton('Skip to the debrief');
  await pressButton('Run to the end');
  await advanceTime(600);
}

function getClockLabel() {
  return screen.getByLabelText(/^Time: /).props['aria-label'];
}

test('a passed run is recorded once and counted in the list', async () => {
  const { store } = await startScenario(/^Crossing/, /A ship on the starboard bow/);
  await pressButton('Engine');
  await pressRadio(/^Slow ahead/);
  await skipToDebrief();
  await pressButton('Close');

  expect(screen.getByText(/^1 of 1\d\d passed/)).toBeOnTheScreen();
  expect(store.getState().trainerStats.simulator).toMatchObject({ correctCount: 4, totalCount: 4 });
});

test('the clock stops while an order is being chosen', async () => {
  await startScenario(/^Crossing/, /Red to starboard/);
  await pressButton('Run');
  const expectedLabel = getClockLabel();
  await pressButton('Helm');
  await advanceTime(3000);

  expect(expectedLabel).toBe('Time: 0:06');
  expect(screen.getByLabelText(expectedLabel, { includeHiddenElements: true })).toBeTruthy();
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

  expect(
    screen.getByLabelText('View from the bridge. Right ahead: red over red.'),
  ).toBeOnTheScreen();
});

test('leaving a run asks first and records nothing', async () => {
  const { store } = await startScenario(/^Crossing/, /Red to starboard/);
  await pressButton('Run');
  await pressButton('Back');
  await pressButton('Leave');

  expect(screen.getByText('Encounter simulator')).toBeOnTheScreen();
  expect(store.getState().trainerStats.simulator).toBeUndefined();
});

test('a random encounter is recorded under one item id', async () => {
  const { store } = await openSimulator();
  await pressButton(/^Random encounter/);
  await pressButton('Take the watch');
  await skipToDebrief();

  expect(Object.keys(store.getState().trainerStats.simulator.latestByItemId)).toEqual(['random']);
});
