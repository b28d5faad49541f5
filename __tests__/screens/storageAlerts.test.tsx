import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { WRITE_RETRY_DELAY_MS } from '../../src/store/persistence/createWriteQueue';
import { advanceTime, launchApp, openTab, pressButton } from '../support/app';
import { failReads } from '../support/storage';

test('names the data that did not open', async () => {
  await launchApp({ storage: createFakeStorage({ bookmarks: 'not JSON' }) });

  expect(screen.getByText('Some saved data did not open: bookmarks')).toBeOnTheScreen();
});

test('shows a failed write until a retry succeeds', async () => {
  const { services } = await launchApp();
  services.storage.setWritable(false);
  await pressButton(/41 rules/);
  await pressButton(/Look-out/);
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  services.storage.setWritable(true);
  await advanceTime(WRITE_RETRY_DELAY_MS);

  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a dismissed warning returns to explain a refused export', async () => {
  await launchApp({ storage: failReads(createFakeStorage({ bookmarks: '' }), 'bookmarks') });
  await pressButton('Dismiss');
  expect(screen.queryByText(/did not open/)).toBeNull();

  await openTab('Settings');
  await pressButton(/Export a backup/);

  expect(screen.getByText('No backup was made')).toBeOnTheScreen();
  expect(screen.getByText('Some saved data did not open: bookmarks')).toBeOnTheScreen();
});

test('erasing a value that never opens removes its warning', async () => {
  await launchApp({ storage: failReads(createFakeStorage({ bookmarks: '' }), 'bookmarks') });

  await pressButton('Erase that part');
  await pressButton('Erase for good');

  expect(screen.queryByText(/did not open/)).toBeNull();
});

test('the notice of a reset does not return after a restore and an export', async () => {
  const { files } = (await launchApp()).services;
  await openTab('Settings');
  await pressButton(/Export a backup/);
  files.pickTextFile.mockResolvedValue({
    ok: true,
    value: files.shareTextFile.mock.lastCall[0],
  });
  await pressButton(/Reset progress/);
  await pressButton('Erase my progress');
  expect(screen.getByText(/Your progress has been reset/)).toBeOnTheScreen();

  await pressButton(/Restore from a backup/);
  await pressButton('Replace my data');
  await pressButton(/Export a backup/);

  expect(files.shareTextFile).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/Your progress has been reset/)).toBeNull();
});
