import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('converter', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Converter');
  await page.getByRole('radio', { name: 'Distance' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('2.5');
  await page.getByRole('radio', { name: /^Nautical miles/ }).click();
  await captureScreen(page, 'converter');
  await page.getByRole('radio', { name: 'Pressure' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('1,013');
  await captureScreen(page, 'converter-error');
});
