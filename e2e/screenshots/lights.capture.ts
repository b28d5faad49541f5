import { openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { openVessel } from '../lights';
import { captureScreen } from './captureScreen';

test.beforeEach(({ page }) => openApp(page));

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate(node => node.scrollIntoView());
}

test('lights list', async ({ page }) => {
  await pressButton(page, /^Lights/);
  await captureScreen(page, 'lights-list');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'lights-no-match');
});

test('power-driven vessel', async ({ page }) => {
  await openVessel(page, 'Power-driven, 50 m or more');
  await captureScreen(page, 'lights-night');
});

test('sailing vessel', async ({ page }) => {
  await openVessel(page, 'red over green');
  await captureScreen(page, 'lights-sailing');
});

test('dredger', async ({ page }) => {
  await openVessel(page, 'Dredging');
  await captureScreen(page, 'lights-many');
  await page.getByRole('radio', { name: 'Lights only' }).click();
  await captureScreen(page, 'lights-only');
  await page.getByRole('radio', { name: 'Day' }).click();
  await captureScreen(page, 'lights-day');
  await scrollToHeading(page, 'Her lights');
  await captureScreen(page, 'lights-table');
  await scrollToHeading(page, 'By day');
  await captureScreen(page, 'lights-signals');
});

test('day shapes', async ({ page }) => {
  await pressButton(page, /^Day shapes/);
  await captureScreen(page, 'shapes-list');
  await scrollToHeading(page, 'Combinations');
  await captureScreen(page, 'shapes-combinations');
  await pressButton(page, 'Restricted in ability');
  await captureScreen(page, 'shapes-detail');
});
