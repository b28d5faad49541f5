import { dispatchAction, getShownText, pressButton, updatePreferences } from '../app';
import { test } from '../fixtures';
import { importRoute, openPlanner } from '../passages';
import { openPort } from '../tides';
import { captureScreen } from './captureScreen';

const HORMUZ_CSV = `Name,Lat,Lon
Jebel Ali,25.07,54.97
,26.2,55.78
Hormuz West,26.6,56.55
,26.15,56.85
Fujairah,25.161,56.42`;
const TWO_ROUTES_CSV = `Route name,Name,Lat,Lon,Sailing,Speed,Stay (h)
Pacific crossing,Tokyo,35,141,,,
Pacific crossing,San Francisco,37.5,(123),GC,18,30
Pacific crossing,Honolulu,21.1,(157.8),RL,14,
Muscat to Sohar,Muscat,23.65,58.58,,,
Muscat to Sohar,Sohar,24.53,56.64,RL,12,`;

async function scrollToText(page, text) {
  await getShownText(page, text).evaluate(element => element.scrollIntoView());
}

async function saveHormuzPassage(page) {
  await importRoute(page, 'Jebel Ali to Fujairah.csv', HORMUZ_CSV);
  await pressButton(page, 'Save passage');
  await getShownText(page, /^Updated/).waitFor();
}

test('passage plan', async ({ page }) => {
  await openPlanner(page);
  await saveHormuzPassage(page);
  await page.getByRole('slider', { name: 'Departure' }).click({ position: { x: 115, y: 24 } });
  await captureScreen(page, 'passages-chart');
  await pressButton(page, 'Expand the panel');
  await captureScreen(page, 'passages-waypoints');
});

test('passage sheets', async ({ page }) => {
  await openPlanner(page);
  await saveHormuzPassage(page);
  await pressButton(page, 'Expand the panel');
  for (const [button, name] of [
    ['Export', 'passages-export'],
    ['Edit Hormuz West', 'passages-waypoint-sheet'],
  ]) {
    await pressButton(page, button);
    await page.getByRole('button', { name: 'Close' }).hover();
    await captureScreen(page, name);
    await pressButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await scrollToText(page, 'Waypoint 4');
  await scrollToText(page, 'Tides at the ports');
  await captureScreen(page, 'passages-tides');
});

test('passage details in kilometres an hour', async ({ page }) => {
  await openPlanner(page);
  const units = await page.evaluate(() => window.preview.store.getState().preferences.units);
  await updatePreferences(page, { units: { ...units, speed: 'kmh' } });
  await pressButton(page, 'New passage');
  await pressButton(page, 'Name, speed and limits');
  await page.getByLabel('Speed', { exact: true }).fill('25.93');
  await captureScreen(page, 'passages-details');
});

test('passage import', async ({ page }) => {
  await openPlanner(page);
  await captureScreen(page, 'passages-empty');
  await importRoute(page, 'routes.csv', TWO_ROUTES_CSV);
  await getShownText(page, 'Choose a route').waitFor();
  await captureScreen(page, 'passages-route-choice');
  await pressButton(page, 'Pacific crossing');
  await getShownText(page, 'Check the imported route').waitFor();
  await captureScreen(page, 'passages-great-circle');
  await pressButton(page, 'Back');
  await importRoute(page, 'invalid.csv', `${HORMUZ_CSV}\nSohar,94.5,56.6`);
  await captureScreen(page, 'passages-list');
});

test('new passage', async ({ page }) => {
  await openPlanner(page);
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await pressButton(page, 'New passage');
  await pressButton(page, 'Save passage');
  await captureScreen(page, 'passages-new');
  for (const portName of ['Jebel Ali', 'Mina Salman']) {
    await pressButton(page, 'Pick a port');
    await openPort(page.getByRole('dialog'), portName);
  }
  await getShownText(page, '1 leg crosses land').waitFor();
  await captureScreen(page, 'passages-land');
  await pressButton(page, 'Expand the panel');
  await captureScreen(page, 'passages-offline');
});

test('passage from inside a harbour', async ({ page }) => {
  await openPlanner(page);
  await importRoute(page, 'Outbound.csv', 'Name,Lat,Lon\nJebel Ali,25.0167,55.05\n,25.3,54.9');
  await getShownText(page, /^Updated/).waitFor();
  await captureScreen(page, 'passages-harbour');
});

test('passage under way', async ({ page }) => {
  await openPlanner(page, { lat: 26.515, lon: 56.39, sogKn: 14, cogDeg: 60 });
  await saveHormuzPassage(page);
  await pressButton(page, 'Follow passage');
  await getShownText(page, 'Cross-track').waitFor();
  await captureScreen(page, 'passages-under-way');
});

test('passage on dead reckoning', async ({ page }) => {
  await openPlanner(page);
  await saveHormuzPassage(page);
  const timeMs = await page.evaluate(() => {
    window.preview.services.location.setSwitchedOn(false);
    return Date.now() - 12 * 60_000;
  });
  const fix = { lat: 26.5, lon: 56.365, accuracyM: 10, timeMs };
  await dispatchAction(page, {
    type: 'ownPosition/setReckoning',
    payload: {
      fix: { ...fix, origin: 'phone' },
      legStart: fix,
      motion: { courseDeg: 60, speedKn: 14 },
      isOverride: false,
    },
  });
  await pressButton(page, 'Follow passage');
  await getShownText(page, 'Cross-track, estimated').waitFor();
  await page.getByRole('heading', { name: 'Hormuz West' }).waitFor();
  await captureScreen(page, 'passages-reckoning');
  await pressButton(page, 'Show the waypoints');
  await captureScreen(page, 'passages-ahead');
});
