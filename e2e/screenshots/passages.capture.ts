import { getShownText, pressButton } from '../app';
import { test } from '../fixtures';
import { importRoute, openPlanner, tapMap } from '../passages';
import { openPort } from '../tides';
import { captureScreen } from './captureScreen';

const HORMUZ_CSV = `Name,Lat,Lon
Jebel Ali pilot,25.08,55.02
Off Ras Al Khaimah,26.15,55.7
Strait of Hormuz,26.65,56.5
Off Musandam,26.35,56.8
Fujairah,25.1731,56.3692`;

async function scrollToText(page, text) {
  await getShownText(page, text).evaluate(element => element.scrollIntoView());
}

test('passage report', async ({ page }) => {
  await openPlanner(page);
  await captureScreen(page, 'passages-empty');
  await importRoute(page, 'Jebel Ali to Fujairah.csv', HORMUZ_CSV);
  await page.getByLabel('Wind limit').fill('22');
  await captureScreen(page, 'passages-form');
  await pressButton(page, 'Delete Off Musandam');
  await scrollToText(page, /^Waypoints$/);
  await captureScreen(page, 'passages-waypoints');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Save passage');
  await getShownText(page, /^Updated/).waitFor();
  await captureScreen(page, 'passages-report');
  await scrollToText(page, /^Legs at/);
  await captureScreen(page, 'passages-legs');
  await scrollToText(page, 'Tides at the ports');
  await captureScreen(page, 'passages-tides');
  await pressButton(page, 'Back');
  await importRoute(page, 'Muscat to Sohar.csv', '23.63,58.57\n24.1,58.2\n24.52,56.64');
  await getShownText(page, 'Check the imported route').waitFor();
  await captureScreen(page, 'passages-import-warning');
  await pressButton(page, 'Back');
  await importRoute(page, 'invalid.csv', `${HORMUZ_CSV}\nSohar,94.5,56.6`);
  await captureScreen(page, 'passages-list');
});

test('new passage', async ({ page }) => {
  await openPlanner(page);
  await pressButton(page, 'New passage');
  await page.getByRole('radio', { name: 'Legs and weather' }).click();
  await captureScreen(page, 'passages-incomplete');
  await page.getByRole('radio', { name: 'Route', exact: true }).click();
  await pressButton(page, 'Type a position');
  await page.getByLabel('Position', { exact: true }).fill('25 20 N 54 50 E');
  await captureScreen(page, 'passages-waypoint-sheet');
  await pressButton(page, 'Add waypoint');
  await pressButton(page, 'Save passage');
  await page.getByLabel('Speed', { exact: true }).fill('45');
  await captureScreen(page, 'passages-errors');
  await page.getByLabel('Speed', { exact: true }).fill('14');
  await pressButton(page, 'Pick a port');
  await openPort(page, 'Muscat');
  await pressButton(page, 'Tap the map');
  await page.getByRole('radio', { name: 'In the nearest leg' }).click();
  await tapMap(page, { x: 150, y: 90 }, 3);
  await captureScreen(page, 'passages-map');
  await pressButton(page, 'Done');
  await page.evaluate(() => window.preview.services.network.setConnected(false));
  await pressButton(page, 'Save passage');
  await getShownText(page, 'Needs connection').waitFor();
  await captureScreen(page, 'passages-offline');
});
