import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

function setPermission(page, permission) {
  return page.evaluate(value => window.preview.services.location.setPermission(value), permission);
}

test('position', async ({ page }) => {
  await openApp(page);
  await setPermission(page, 'denied');
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'position-prompt');
  await page.evaluate(() => window.preview.services.location.setPromptAnswer('denied'));
  await pressButton(page, 'Continue');
  await captureScreen(page, 'position-denied');
  for (const permission of ['blocked', 'approximate']) {
    await setPermission(page, permission);
    await captureScreen(page, `position-${permission}`);
  }
  await page.evaluate(() => window.preview.services.location.setSignalAvailable(false));
  await setPermission(page, 'granted');
  await captureScreen(page, 'position-searching');
  await page.evaluate(() => window.preview.services.location.setSwitchedOn(false));
  await captureScreen(page, 'position-off');
  await pressButton(page, 'Enter a position');
  await page.getByRole('textbox', { name: 'Latitude and longitude' }).fill('26 34.5 N 56 15 E');
  await captureScreen(page, 'position-typed');
  await page.getByRole('radio', { name: 'Port' }).click();
  await captureScreen(page, 'position-port');
});
