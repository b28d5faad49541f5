import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { advanceTime, launchApp, openTab, pressElement } from '../support/app';
import { createFeedServices } from '../support/feeds';
import { openTabFromRail } from '../support/rail';

/** Longer than any one-off timer, such as a request's timeout or a cache entry's expiry. */
const SETTLE_MS = 6 * MINUTE_MS;

const ENTRIES = [
  ...['Lights', 'Day shapes', 'Sound signals', 'Buoys', 'Flags'].map(name => ['Study', name]),
  ['Quiz', 'Flashcards'],
  ...[
    'GPS radar',
    'Anchor watch',
    'GNSS scan',
    'Voyage planner',
    'Tides',
    'Sun & Moon',
    'Wind map',
    'Weather',
  ].map(name => ['Tools', name]),
];

async function measureActivity(services) {
  await advanceTime(SETTLE_MS);
  services.server.fetch.mockClear();
  await advanceTime(SETTLE_MS);
  return {
    timerCount: jest.getTimerCount(),
    requestCount: services.server.fetch.mock.calls.length,
    isWatchingLocation: services.location.isWatching(),
    isKeptAwake: services.keepAwake.setEnabled.mock.lastCall?.[0] ?? false,
  };
}

test.each(ENTRIES)('%s, %s does no work behind another tab', async (tabName, buttonName) => {
  const { services } = await launchApp(createFeedServices());
  await openTab(tabName);
  await pressElement(screen.getAllByRole('button', { name: new RegExp(`^${buttonName}`) })[0]);

  await openTabFromRail('Settings');

  expect(await measureActivity(services)).toEqual({
    timerCount: 0,
    requestCount: 0,
    isWatchingLocation: false,
    isKeptAwake: false,
  });
});
