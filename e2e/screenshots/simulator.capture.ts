import { dispatchAction, getShownText, pressButton } from '../app';
import { test } from '../fixtures';
import {
  chooseTurn,
  openBriefing,
  openSimulator,
  skipToDebrief,
  startScenario,
} from '../simulator';
import { captureScreen } from './captureScreen';

// Without a GPU, the moving sea takes most of a capture's time.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function toggleBinoculars(page) {
  return page.getByRole('switch', { name: 'Binoculars' }).click();
}

test('simulator list', async ({ page }) => {
  await openSimulator(page);
  await pressButton(page, /^Crossing/);
  await captureScreen(page, 'simulator-list');
});

test('simulator run', async ({ page }) => {
  await openBriefing(page, /^Crossing/, 'A tow from starboard');
  await captureScreen(page, 'simulator-briefing');
  await pressButton(page, 'Take the watch');
  await captureScreen(page, 'simulator-day');
  await chooseTurn(page, 'starboard', 40);
  await captureScreen(page, 'simulator-helm');
  await pressButton(page, /^Alter to/);
  await pressButton(page, 'Whistle');
  await captureScreen(page, 'simulator-whistle');
  await pressButton(page, /^2 short blasts$/);
  await skipToDebrief(page);
  await captureScreen(page, 'simulator-debrief');
  await getShownText(page, 'The Rules set no distances').scrollIntoViewIfNeeded();
  await captureScreen(page, 'simulator-findings');
});

test('simulator passed run', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'A ship on the port bow');
  await pressButton(page, 'Skip to the debrief');
  await captureScreen(page, 'simulator-skip');
  await pressButton(page, /^Run to the end$/);
  await captureScreen(page, 'simulator-debrief-passed');
});

test('simulator at night', async ({ page }) => {
  await startScenario(page, /^Several ships/, 'A fishing fleet');
  await captureScreen(page, 'simulator-view-night');
  await pressButton(page, 'Take bearing');
  await toggleBinoculars(page);
  await captureScreen(page, 'simulator-view-night-binoculars');
});

test('simulator crossing at night', async ({ page }) => {
  await startScenario(page, /^Crossing/, 'Red to starboard');
  await chooseTurn(page, 'starboard', 40);
  await captureScreen(page, 'simulator-night-trial');
});

test('simulator in exam mode', async ({ page }) => {
  await openBriefing(page, /^Crossing/, 'A ship on the starboard bow');
  await page.getByRole('switch', { name: 'Exam mode' }).click();
  await pressButton(page, 'Take the watch');
  await pressButton(page, 'Take bearing');
  await toggleBinoculars(page);
  await captureScreen(page, 'simulator-exam-binoculars');
  await pressButton(page, 'Back');
  await getShownText(page, 'In progress').scrollIntoViewIfNeeded();
  await captureScreen(page, 'simulator-list-in-progress');
});

test('simulator under sail', async ({ page }) => {
  await startScenario(page, /^Sailing vessels/, 'Running down on a yacht');
  await captureScreen(page, 'simulator-view-sail');
  await toggleBinoculars(page);
  await captureScreen(page, 'simulator-view-sail-binoculars');
});

test('simulator in fog', async ({ page }) => {
  await startScenario(page, /^Restricted visibility/, 'A signal with no echo');
  await pressButton(page, 'Whistle');
  await pressButton(page, /^1 prolonged blast$/);
  await pressButton(page, /^Run$/);
  await getShownText(page, /^Heard/).waitFor();
  await captureScreen(page, 'simulator-view-fog');
});

test('simulator at close quarters in fog', async ({ page }) => {
  await openBriefing(page, /^Restricted visibility/, 'A signal with no echo');
  await dispatchAction(page, {
    type: 'encounterRuns/saveEncounterRun',
    payload: {
      source: { scenarioId: 'signal-without-echo' },
      timeS: 350,
      orders: [],
      bearings: [],
    },
  });
  await pressButton(page, /^Resume at/);
  await captureScreen(page, 'simulator-view-fog-close');
  await skipToDebrief(page);
  await captureScreen(page, 'simulator-debrief-collision');
});

test('simulator in a channel', async ({ page }) => {
  await startScenario(page, /^Narrow channels/, 'Meeting in the channel');
  await captureScreen(page, 'simulator-view-channel');
});

test('simulator in a scheme', async ({ page }) => {
  await startScenario(page, /^Traffic separation/, 'Trawling in the lane');
  await pressButton(page, 'Find target');
  await captureScreen(page, 'simulator-view-scheme');
});
