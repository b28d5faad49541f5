import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('storage that does not open', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('bookmarks', '{"version":99,"data":{}}'));
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export a backup');
  await page.getByText('No backup was made').scrollIntoViewIfNeeded();
  await captureScreen(page, 'storage-export-refused');
  await pressButton(page, 'Erase that part');
  await captureScreen(page, 'storage-erase');
});
