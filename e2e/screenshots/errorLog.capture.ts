import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('error log', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Error log');
  await captureScreen(page, 'error-log-empty');
  await page.evaluate(() => {
    const { logger } = window.preview.services;
    const networkError = new TypeError('Network request failed');
    logger.logError('backup.export', new Error('No space left on device'));
    logger.logError('feeds.weather', networkError);
    logger.logError('feeds.weather', networkError);
    logger.logError('passage.pickFile', new Error('Cannot copy the picked file: Fujairah.gpx'));
  });
  await pressButton(page, 'Voyage planner');
  await captureScreen(page, 'error-log');
});
