import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('VHF directory', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'VHF directory');
  await captureScreen(page, 'vhf-stations');
  await page.getByRole('searchbox').fill('Malacca');
  await captureScreen(page, 'vhf-search');
  await pressButton(page, 'Klang VTS');
  await captureScreen(page, 'vhf-details');
  await pressButton(page, /^Close$/);
  await page.getByRole('checkbox', { name: 'Denmark' }).click();
  await captureScreen(page, 'vhf-empty');
  await page.getByRole('radio', { name: 'Channels' }).click();
  await captureScreen(page, 'vhf-channels');
  await page.getByRole('radio', { name: 'Radio calls' }).click();
  await captureScreen(page, 'vhf-mayday');
});

test('own station', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'VHF directory');
  await pressButton(page, 'Add a station');
  await page.getByLabel('Port or station').fill('Training berth');
  await page.getByLabel('VHF channels').fill('10, 16');
  await page.getByLabel('Position, to sort').fill('25 16 N 55 16 E');
  await captureScreen(page, 'vhf-station-form');
  await pressButton(page, 'Save the station');
  await captureScreen(page, 'vhf-own-station');
});

test('Mayday cards', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Mayday cards');
  await page.getByRole('radio', { name: 'Pan-Pan' }).click();
  await captureScreen(page, 'radio-cards');
});
