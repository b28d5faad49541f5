import { getShownText, openApp, openTab, pressButton } from './app';
import { exportBackup, pickBackup } from './backup';
import { expect, test } from './fixtures';

test('a backup brings back progress that was reset', async ({ page }) => {
  await openApp(page);
  await pressButton(page, ': Cards');
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Again');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  const backupPath = await exportBackup(page);
  await pressButton(page, 'Reset progress');
  await pressButton(page, 'Erase my progress');
  await expect(page.getByText('Reset all progress?')).toBeHidden();

  await pickBackup(page, backupPath);
  await pressButton(page, 'Replace my data');

  await expect(getShownText(page, 'Your backup has been restored')).toBeVisible();
  await openTab(page, 'Study');
  await expect(page.getByRole('button', { name: 'Days in a row: 1' })).toBeVisible();
});
