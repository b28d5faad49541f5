import { dispatchAction, getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { createTouchSender, openJammingMap, openWindMap } from '../map';
import { captureScreen } from './captureScreen';

const TRAIL_GROWTH_MS = 2000;
const GESTURE_STEP_COUNT = 12;
const STEPS_PER_FRAME = 3;
const PASSAGE = {
  id: 'doha',
  name: '',
  speedKn: 8,
  maxWindKn: 25,
  maxWaveM: 2.5,
  waypoints: [
    { name: 'Jebel Ali', lat: 25.1, lon: 54.9 },
    { name: '', lat: 25.8, lon: 53.4 },
    { name: 'Doha', lat: 25.3, lon: 51.8 },
  ],
  createdAtMs: 0,
  updatedAtMs: 0,
};

test.use({ hasTouch: true });

async function captureGesture(page, name, getPoints) {
  const sendTouch = await createTouchSender(page);
  await sendTouch('touchStart', getPoints(0));
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await sendTouch('touchMove', getPoints(step / GESTURE_STEP_COUNT));
    if (step % STEPS_PER_FRAME !== 0) continue;
    await page.screenshot({ path: `screenshots/gestures/${name}-${step / STEPS_PER_FRAME}.png` });
  }
  await sendTouch('touchEnd', []);
  await page.waitForTimeout(TRAIL_GROWTH_MS);
  await page.screenshot({ path: `screenshots/gestures/${name}-end.png` });
}

test('wind map', async ({ page }) => {
  await openWindMap(page);
  await page.waitForTimeout(TRAIL_GROWTH_MS);
  await captureScreen(page, 'wind-particles');
  await page.touchscreen.tap(90, 330);
  await page.waitForTimeout(TRAIL_GROWTH_MS);
  await captureScreen(page, 'wind-meteogram');
});

test('wind map layers', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWindMap(page);
  await captureScreen(page, 'wind-barbs');
  await page.getByRole('radio', { name: 'Pressure' }).click();
  await pressButton(page, 'Zoom out');
  await captureScreen(page, 'wind-pressure');
  await pressButton(page, 'Zoom in');
  await pressButton(page, /Force \d/);
  await page.getByRole('radio', { name: 'Waves' }).click();
  await captureScreen(page, 'wind-waves');
});

test('wind map with a passage', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWindMap(page);
  await dispatchAction(page, {
    type: 'passages/savePassage',
    payload: { ...PASSAGE, departAtMs: Date.now() },
  });
  await pressButton(page, 'Map options');
  await captureScreen(page, 'wind-options');
  await page.getByRole('switch', { name: /Doha/ }).click();
  await page.getByRole('slider', { name: 'Forecast time' }).click({ position: { x: 26, y: 20 } });
  await captureScreen(page, 'wind-passage');
});

test('wind map without a location', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWindMap(page);
  await page.evaluate(() => window.preview.services.location.setPermission('blocked'));
  await pressButton(page, 'My position');
  await captureScreen(page, 'wind-location-blocked');
});

test('wind map through a pan and a pinch', async ({ page }) => {
  await openWindMap(page);
  await page.waitForTimeout(TRAIL_GROWTH_MS);
  await captureGesture(page, 'pan', progress => [[100 + 130 * progress, 250 + 90 * progress]]);
  const getFingers = radius => [
    [170 - radius, 240],
    [170 + radius, 240],
  ];
  await captureGesture(page, 'zoom-in', progress => getFingers(40 + 110 * progress));
  await captureGesture(page, 'zoom-out', progress => getFingers(150 * 0.06 ** progress));
});

test('wind map without a connection', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await openTab(page, 'Tools');
  await pressButton(page, 'Wind map');
  await getShownText(page, 'Needs connection').waitFor();
  await captureScreen(page, 'wind-offline');
});

test('jamming map', async ({ page }) => {
  await openJammingMap(page);
  await captureScreen(page, 'jamming-map');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'jamming-zoomed');
  await pressButton(page, 'What this means at sea');
  await captureScreen(page, 'jamming-explanation');
});
