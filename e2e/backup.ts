import { pressButton } from './app';

/** Returns the path of the downloaded file. */
export async function exportBackup(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export a backup');
  return (await download).path();
}

export async function pickBackup(page, filePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a backup');
  await (await fileChooser).setFiles(filePath);
}
