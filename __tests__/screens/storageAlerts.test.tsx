import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { WRITE_RETRY_DELAY_MS } from '../../src/store/persistence/createWriteQueue';
import { advanceTime, launchApp, pressButton } from '../support/app';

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
