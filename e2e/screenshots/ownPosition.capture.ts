import { getShownText, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { connectGateway, openInstruments, setGatewayMode } from '../shipData';
import { captureScreen } from './captureScreen';

async function openToolsUnderWay(page) {
  await openApp(page);
  await page.evaluate(() =>
    window.preview.services.location.updateReading({ sogKn: 12.4, cogDeg: 215 }),
  );
  await openTab(page, 'Tools');
  await getShownText(page, /25°2\d\.\d′N/).waitFor();
}

test('ship instruments', async ({ page }) => {
  await openInstruments(page);
  await captureScreen(page, 'instruments-off');
  await connectGateway(page);
  await getShownText(page, '470555000').waitFor();
  await captureScreen(page, 'instruments-receiving');
  await setGatewayMode(page, 'unreachable');
  await captureScreen(page, 'instruments-lost');
});

test('man overboard', async ({ page }) => {
  await openToolsUnderWay(page);
  await pressButton(page, 'Man overboard');
  await page.evaluate(() => {
    window.preview.services.location.movePosition(215, 190);
    window.preview.services.location.emitFix({ cogDeg: 290 });
  });
  await captureScreen(page, 'mob');
  await page.getByRole('radio', { name: 'Mayday call' }).click();
  await pressButton(page, 'Ship profile');
  await page.getByRole('textbox', { name: 'Ship’s name' }).fill('Al Dana');
  await page.getByRole('textbox', { name: 'Call sign' }).fill('A6E2345');
  await page.getByRole('textbox', { name: 'MMSI' }).fill('470555000');
  await page.getByRole('textbox', { name: 'Persons on board' }).fill('18');
  await captureScreen(page, 'ship-profile');
  await pressButton(page, 'Save');
  await getShownText(page, 'MY POSITION IS').scrollIntoViewIfNeeded();
  await captureScreen(page, 'mob-mayday');
});

test('man overboard without a position', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.preview.services.location.setSignalAvailable(false));
  await openTab(page, 'Tools');
  await pressButton(page, 'Man overboard');
  await captureScreen(page, 'mob-no-position');
});

test('jamming and dead reckoning', async ({ page }) => {
  await page.clock.install();
  await openToolsUnderWay(page);
  await pressButton(page, 'GNSS scan');
  await pressButton(page, 'Interference log');
  await captureScreen(page, 'interference-log-empty');
  await pressButton(page, 'Back');
  await getShownText(page, 'Heard, not used').waitFor();
  // The signal baseline needs ten reports.
  await page.clock.runFor('00:11');
  await page.evaluate(() => {
    window.preview.services.satellites.setMode('jammed');
    window.preview.services.location.setSignalAvailable(false);
  });
  await getShownText(page, 'Use dead reckoning').waitFor();
  await captureScreen(page, 'satellites-jammed');
  await pressButton(page, 'Interference log');
  await captureScreen(page, 'interference-log');
  await pressButton(page, 'Back');
  await pressButton(page, 'Use dead reckoning');
  await captureScreen(page, 'own-position-lost');
  await pressButton(page, 'Start dead reckoning');
  await page.evaluate(() => window.preview.services.satellites.setMode('clear'));
  await captureScreen(page, 'own-position-reckoned');
  await page.evaluate(() => window.preview.services.location.setSignalAvailable(true));
  await getShownText(page, 'of reckoning').waitFor();
  await captureScreen(page, 'own-position-returned');
});
