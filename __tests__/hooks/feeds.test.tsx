import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { computeDistanceNm } from '../../src/domain/geodesy/greatCircle';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { useJammingMap } from '../../src/hooks/feeds/useJammingMap';
import { useLocalForecast } from '../../src/hooks/feeds/useLocalForecast';
import { useVessels } from '../../src/hooks/feeds/useVessels';
import { useWeather } from '../../src/hooks/feeds/useWeather';
import { ServicesContext } from '../../src/hooks/useServices';
import { AppearanceProvider } from '../../src/providers/AppearanceProvider';
import { StoreProvider } from '../../src/providers/StoreProvider';
import { AttributionLink } from '../../src/screens/shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../src/screens/shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../src/screens/shared/feeds/FeedStatus';
import { openAppStore } from '../../src/store/openAppStore';
import { buildRegionRequest } from '../../src/store/weather/weatherRequest';
import { advanceTime, pressButton, pressElement } from '../support/app';
import { createTestServices } from '../support/createTestServices';
import { createFeedServices } from '../support/feeds';

const DUBAI = { lat: 25.35, lon: 55.1 };
const GULF_REQUEST = buildRegionRequest(['gulf']);
const Stack = createStackNavigator();

/** Renders a feed's hook, with the shared components, on a screen of its own. */
async function renderFeed(useFeed, position, services = createTestServices(createFeedServices())) {
  const result = { services, navigation: createRef() };
  function FeedScreen() {
    const feed = useFeed(position);
    const { data } = feed;
    result.feed = feed;
    return (
      <>
        <FeedStatus feed={feed} subject="weather" />
        {data && <AttributionLink attribution={data.attribution} />}
        {data?.hourly && (
          <DataAgeLabel data={data} distanceNm={computeDistanceNm(position, data)} />
        )}
      </>
    );
  }
  render(
    <ServicesContext value={services}>
      <StoreProvider storePromise={openAppStore(services)}>
        <AppearanceProvider>
          <NavigationContainer ref={result.navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Feed" component={FeedScreen} />
              <Stack.Screen name="Other">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </AppearanceProvider>
      </StoreProvider>
    </ServicesContext>,
  );
  // The store opens during the first step, and the feed loads during the second.
  await advanceTime(100);
  await advanceTime(100);
  return result;
}

async function setConnected({ network }, isConnected) {
  act(() => network.setConnected(isConnected));
  await advanceTime(100);
}

test.each([
  ['covered', DUBAI, {}],
  ['no_coverage', { lat: 10, lon: 65 }, {}],
  [
    'no_feed',
    DUBAI,
    { getSnapshot: async () => ({ isReceiving: false, coveredTiles: [], vessels: [] }) },
  ],
])('vessel coverage can be %s', async (expectedCoverage, position, vessels) => {
  const services = createTestServices(createFeedServices({ vessels }));
  const { feed } = await renderFeed(useVessels, position, services);
  expect(feed.coverage).toBe(expectedCoverage);
});

test('vessels are polled only while the screen has focus', async () => {
  const { services, navigation } = await renderFeed(useVessels, DUBAI);
  await advanceTime(25 * SECOND_MS);
  act(() => navigation.current.navigate('Other'));
  await advanceTime(MINUTE_MS);
  expect(services.server.fetch).toHaveBeenCalledTimes(3);
});

test('a feed needs a connection while offline, and recovers when it returns', async () => {
  const { services } = await renderFeed(useJammingMap);
  await setConnected(services, false);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  await setConnected(services, true);
  expect(screen.queryByText('Needs connection')).toBeNull();
});

test('a call needs a connection after 10 s, and can be tried again', async () => {
  const getMap = jest.fn(() => new Promise(() => {}));
  await renderFeed(
    useJammingMap,
    null,
    createTestServices(createFeedServices({ jamming: { getMap } })),
  );
  await advanceTime(9 * SECOND_MS);
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  await advanceTime(2 * SECOND_MS);
  await pressButton('Try again');
  expect(getMap).toHaveBeenCalledTimes(2);
});

test('a feed that is not configured says so', async () => {
  await renderFeed(
    useWeather,
    GULF_REQUEST,
    createTestServices(createFeedServices({ weatherGrid: null })),
  );
  expect(screen.getByText('Not offered at present')).toBeOnTheScreen();
});

test('a feed that the server is preparing is requested again', async () => {
  const getGrid = jest.fn(async () => null);
  await renderFeed(
    useWeather,
    GULF_REQUEST,
    createTestServices(createFeedServices({ weatherGrid: { getGrid } })),
  );
  expect(screen.getByText('Getting the latest data')).toBeOnTheScreen();
  await advanceTime(16 * SECOND_MS);
  expect(getGrid).toHaveBeenCalledTimes(2);
});

test('cached weather is labelled with its age and its distance', async () => {
  const { services } = await renderFeed(useLocalForecast, { lat: 25, lon: -30 });
  screen.unmount();
  await advanceTime(3 * HOUR_MS + MINUTE_MS);
  const offlineServices = createTestServices({
    ...createFeedServices(),
    storage: services.storage,
  });
  offlineServices.network.setConnected(false);
  await renderFeed(useLocalForecast, { lat: 26, lon: -30 }, offlineServices);
  expect(
    screen.getByText('Saved copy, updated 3 h ago, for a position 60 NM away'),
  ).toBeOnTheScreen();
});

test('the attribution opens the address that the server sent', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await renderFeed(useLocalForecast, DUBAI);
  await pressElement(screen.getByRole('link', { name: /Data: Rubban simulator/ }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});
