import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { advanceTime, launchApp, openTab, pressButton, pressRadio } from '../support/app';
import { createScriptedServer } from '../support/createScriptedServer';
import { createStorage, readFixture } from '../support/storage';

const READ_DELAY_MS = MINUTE_MS;

async function openPastClassesDuringRead() {
  const storage = createStorage(readFixture('classReports.v1.json'));
  async function getItem(key) {
    await new Promise(resolve => setTimeout(resolve, READ_DELAY_MS));
    return storage.getItem(key);
  }
  await launchApp({ server: createScriptedServer(), storage: { ...storage, getItem } });
  await openTab('Quiz');
  await pressButton(/^Group challenge/);
  await pressRadio('Host');
  await pressButton(/Past classes/);
}

test('a list whose slice is deferred shows a loading state, not its empty state', async () => {
  await openPastClassesDuringRead();

  expect(screen.getByText('Opening your saved data')).toBeOnTheScreen();
  expect(screen.queryByText('No classes yet')).toBeNull();
});

test('the list appears once its slice has loaded', async () => {
  await openPastClassesDuringRead();

  await advanceTime(READ_DELAY_MS);

  expect(screen.getByRole('button', { name: /2 cadets/ })).toBeOnTheScreen();
});
