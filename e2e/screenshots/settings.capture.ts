import { dispatchAction, openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('welcome', async ({ page }) => {
  await page.goto('/app');
  await page.getByRole('button', { name: 'Start studying' }).waitFor();
  await captureScreen(page, 'welcome');
});

test('settings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, 'Theme');
  await captureScreen(page, 'settings-theme');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Reset progress');
  await captureScreen(page, 'settings-reset');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'About Rubban');
  await captureScreen(page, 'settings-about');
  await page.getByText('Collision rules').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about-online');
  await pressButton(page, 'Open-source software');
  await captureScreen(page, 'settings-licences');
});

test('damaged storage', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('bookmarks', '{'));
  await openApp(page);
  await captureScreen(page, 'storage-damaged');
});

test('deferred slice', async ({ page }) => {
  await openApp(page);
  const emptyResult = { settledKeys: [], storedSlices: {}, slices: {}, readFailures: [] };
  await dispatchAction(page, {
    type: 'storageStatus/applyLoadResult',
    payload: { ...emptyResult, deferredKeys: ['quizHistory/2026-01'] },
  });
  await openTab(page, 'Quiz');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'storage-loading');
});
