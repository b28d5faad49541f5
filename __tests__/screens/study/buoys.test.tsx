import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime, launchApp, pressButton, pressRadio } from '../../support/app';
import { enableReduceMotion } from '../../support/enableReduceMotion';
import { openTabFromRail } from '../../support/rail';
import { renderAllTiles } from '../../support/tileList';

const SAMPLE_INTERVAL_MS = 100;

async function openBuoy(name) {
  const app = await launchApp();
  await pressButton(/IALA A and B/);
  await renderAllTiles();
  await pressButton(name);
  return app;
}

async function countFlashes(durationMs) {
  const light = screen.getByTestId('flash-white', { includeHiddenElements: true });
  let opacities = '';
  for (let timeMs = 0; timeMs <= durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    opacities += getAnimatedStyle(light).opacity;
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
  return opacities.split('01').length - 1;
}

test('region B turns the port-hand mark green and keeps its shape', async () => {
  await openBuoy(/Port hand/);
  expect(screen.getByRole('img', { name: /^Can buoy. Red\./ })).toBeOnTheScreen();

  await pressRadio('IALA B');

  expect(screen.getByRole('img', { name: /^Can buoy. Green\./ })).toBeOnTheScreen();
});

test('the list shows the lights of the selected region', async () => {
  await launchApp();
  await pressButton(/IALA A and B/);
  await renderAllTiles();
  await pressRadio('IALA B');
  expect(screen.getByRole('button', { name: /Starboard hand/ })).toHaveTextContent(/Fl R/);
});

test('paging from a mark of both regions stays in the selected region', async () => {
  await openBuoy(/North cardinal/);
  await pressRadio('IALA B');
  await pressButton('Previous mark');
  expect(screen.getByRole('img', { name: /^Conical buoy. Red\./ })).toBeOnTheScreen();
});

test('the plan describes which side to pass', async () => {
  await openBuoy(/West cardinal/);
  expect(screen.getByRole('img', { name: /Pass west of it/ })).toBeOnTheScreen();
});

test('the east cardinal flashes six times in two periods', async () => {
  await openBuoy(/East cardinal/);
  await pressRadio('Night');
  expect(await countFlashes(10_000)).toBe(6);
});

test('the light stops flashing when its screen loses focus', async () => {
  await openBuoy(/North cardinal/);
  await pressRadio('Night');
  await openTabFromRail('Settings');
  expect(await countFlashes(1000)).toBe(0);
});

test('the light stops flashing while the app is in the background', async () => {
  const { services } = await openBuoy(/North cardinal/);
  await pressRadio('Night');
  act(() => services.lifecycle.setInForeground(false));
  await advanceTime(SAMPLE_INTERVAL_MS);
  expect(await countFlashes(3000)).toBe(0);
});

test('under Reduce Motion the light does not flash', async () => {
  await openBuoy(/North cardinal/);
  await pressRadio('Night');
  enableReduceMotion();
  await advanceTime(SAMPLE_INTERVAL_MS);
  expect(await countFlashes(1000)).toBe(0);
});

test('under Reduce Motion every light of the list has a timeline', async () => {
  await launchApp();
  await pressButton(/IALA A and B/);
  await renderAllTiles();
  await pressRadio('Night');
  enableReduceMotion();
  expect(screen.getAllByTestId('rhythm-timeline', { includeHiddenElements: true })).toHaveLength(
    12,
  );
});

test('a bookmark records the mark of the selected region', async () => {
  const { store } = await openBuoy(/Port hand/);
  await pressRadio('IALA B');
  await pressButton('Add bookmark');
  expect(Object.keys(store.getState().bookmarks)).toEqual(['buoy:port-hand-b']);
});

test('IALA B, chosen on a mark, stays chosen on Back', async () => {
  await openBuoy(/North cardinal/);
  await pressRadio('IALA B');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'IALA B' })).toBeChecked();
});
