import { getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { importRoute } from '../passages';
import { openRadarAboard } from '../radar';
import { getTideCurve, openPort, openTools } from '../tides';
import { captureScreen } from './captureScreen';

async function scrollToText(page, text) {
  await getShownText(page, text).evaluate(element => element.scrollIntoView());
}

async function scrollToBanner(page) {
  await getShownText(page, /^Force \d/).evaluate(element => element.scrollIntoView(false));
}

test('tools home', async ({ page }) => {
  // The dev server's forecast starts on the real date, so this test keeps the real clock.
  await openApp(page);
  await openTab(page, 'Tools');
  await getShownText(page, /^Force \d/).waitFor();
  await captureScreen(page, 'tools-first-use');
  await pressButton(page, 'Understood');
  await captureScreen(page, 'tools');
  await scrollToText(page, 'Converter');
  await captureScreen(page, 'tools-links');
  await scrollToBanner(page);
  await page.evaluate(() => window.preview.services.location.setPermission('denied'));
  await captureScreen(page, 'tools-no-position');
  await pressButton(page, 'Choose a port');
  await captureScreen(page, 'tools-port-picker');
});

test('live tiles', async ({ page }) => {
  await openRadarAboard(page);
  await page.evaluate(() => window.preview.services.network.setConnected(true));
  await pressButton(page, 'Back');
  await pressButton(page, 'Voyage planner');
  await importRoute(
    page,
    'To Fujairah.csv',
    'Lat,Lon\n25.1,54.95\n26.55,56.3\n26.5,56.7\n25.2,56.5',
  );
  await page.locator('canvas').waitFor();
  await pressButton(page, 'Back');
  await getShownText(page, 'Unsaved changes').waitFor();
  await captureScreen(page, 'passage-list-chart');
  await pressButton(page, 'Back');
  await getShownText(page, /^Force \d/).waitFor();
  await pressButton(page, 'Understood');
  await scrollToBanner(page);
  await captureScreen(page, 'tools-live');
});

test('tide', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await openPort(page, 'Muscat');
  await pressButton(page, 'Add to favourites');
  await captureScreen(page, 'tide');
  await pressButton(page, 'Show working');
  await scrollToText(page, 'Show working');
  await captureScreen(page, 'tide-working');
  await scrollToText(page, 'Mean level above');
  await captureScreen(page, 'tide-terms');
  await pressButton(page, 'Show working');
  await pressButton(page, 'When is the tide above');
  await page.getByRole('textbox').fill('2');
  await scrollToText(page, 'When is the tide above');
  await captureScreen(page, 'tide-windows');
  await scrollToText(page, 'About this prediction');
  await captureScreen(page, 'tide-source');
  await pressButton(page, 'The month’s table');
  await captureScreen(page, 'tide-month');
});

test('tide ports', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await captureScreen(page, 'tide-ports');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'tide-ports-no-match');
  await pressButton(page, 'Choose on the map');
  await getShownText(page, /^Tap the map/).hover();
  await page.locator('canvas').waitFor();
  await captureScreen(page, 'tide-port-map');
});

test('unusual tides', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  for (const [portName, date, name] of [
    ['Southampton', '2027-02-06', 'tide-double-high-water'],
    ['Copenhagen', '2027-03-28', 'tide-clock-change'],
    ['Mina Saqr', '2027-01-12', 'tide-model-estimate'],
  ]) {
    await openPort(page, portName);
    await pressButton(page, 'Choose a date');
    await page.getByLabel('Date', { exact: true }).fill(date);
    await pressButton(page, 'Choose a date');
    await getTideCurve(page).click({ position: { x: 150, y: 300 } });
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});
