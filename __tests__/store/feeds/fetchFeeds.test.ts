import { WEATHER_FEED } from '../../../protocol/feeds/feeds';
import { createRange } from '../../../src/domain/arrays';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import {
  fetchJammingMap,
  fetchOrbitalElements,
  fetchVessels,
  fetchWindGrid,
} from '../../../src/store/feeds/fetchFeeds';
import { fetchPointWeather, fetchRouteWeather } from '../../../src/store/feeds/fetchWeather';
import { requestFeed } from '../../../src/store/feeds/requestFeed';
import { openAppStore } from '../../../src/store/openAppStore';
import { createTestClock } from '../../support/createTestClock';
import { createTestServices } from '../../support/createTestServices';
import { createFeedServices } from '../../support/feeds';

const DUBAI = { lat: 25.3712, lon: 55.1234 };
const MUSCAT = { lat: 23.7, lon: 58.6 };

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 8) }));

async function openStore(overrides = createFeedServices()) {
  const services = createTestServices(overrides);
  return { services, ...(await openAppStore(services)) };
}

async function restartOffline({ services }) {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const feedServices = createFeedServices();
  feedServices.network.setConnected(false);
  return openStore({ ...feedServices, storage: services.storage });
}

test('only the rounded position leaves the phone', async () => {
  const { dispatch, services } = await openStore();
  await dispatch(fetchPointWeather({ ...DUBAI, sogKn: 12 }));
  expect(services.server.fetch.mock.calls[0][1].body).toBe('{"points":[{"lat":25.4,"lon":55.1}]}');
});

test('a precise position is never sent', async () => {
  const services = createFeedServices();
  await expect(requestFeed(services, WEATHER_FEED, { points: [DUBAI] })).rejects.toThrow();
  expect(services.server.fetch).not.toHaveBeenCalled();
});

test('a build without a server has no feeds', async () => {
  const { dispatch } = await openStore({});
  expect(await dispatch(fetchJammingMap())).toMatchObject({ errorCode: 'not_available' });
});

test.each([
  ['refused', () => Promise.reject(new Error('upstream failed'))],
  ['malformed', async () => [{ windKn: 'strong' }]],
  ['incomplete', async () => []],
])('a %s response is a service failure', async (_name, getForecasts) => {
  const { dispatch } = await openStore(createFeedServices({ weather: { getForecasts } }));
  expect(await dispatch(fetchPointWeather(DUBAI))).toMatchObject({ errorCode: 'service_failed' });
});

describe.each([
  [429, 'service_busy'],
  [500, 'service_failed'],
  [502, 'service_failed'],
  [503, 'service_busy'],
])("a proxy's page with HTTP status %d", (status, errorCode) => {
  async function fetchErrorPage() {
    const { dispatch, services } = await openStore();
    services.server.fetch.mockResolvedValue({ status, text: async () => '<html></html>' });
    return { result: await dispatch(fetchPointWeather(DUBAI)), logger: services.logger };
  }

  test(`is ${errorCode}`, async () => {
    expect((await fetchErrorPage()).result).toMatchObject({ ok: false, errorCode });
  });

  test('is logged', async () => {
    expect((await fetchErrorPage()).logger.getEntries()).toMatchObject([
      { operation: 'feeds.weather', description: `ServerError [${status}]: The request failed` },
    ]);
  });
});

test('a failed connection on a working network is not reported as offline', async () => {
  const { dispatch, services } = await openStore();
  services.server.fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await dispatch(fetchJammingMap())).toEqual({ ok: false, errorCode: 'unreachable' });
});

test("a report's age does not depend on the phone's clock", async () => {
  const serverClock = createTestClock(Date.now() + DAY_MS);
  const ts = (serverClock.getNowMs() - 3 * MINUTE_MS) / SECOND_MS;
  const vessels = [
    { ...DUBAI, mmsi: '470123000', name: null, sogKn: null, cogDeg: null, headingDeg: null, ts },
  ];
  const getSnapshot = async () => ({ isReceiving: true, coveredTiles: [], vessels });
  const { dispatch } = await openStore(
    createFeedServices({ vessels: { getSnapshot } }, serverClock),
  );
  const { value } = await dispatch(fetchVessels([{ lat: 25, lon: 55 }]));
  expect(Date.now() - value.vessels[0].reportedAtMs).toBe(3 * MINUTE_MS);
});

test.each([
  ['point weather', fetchPointWeather(DUBAI)],
  ['route weather', fetchRouteWeather([DUBAI, MUSCAT])],
  ['the largest wind grid', fetchWindGrid('world')],
  ['orbital elements', fetchOrbitalElements()],
])('the cache serves %s offline after a restart', async (_name, thunk) => {
  const store = await openStore();
  const { value } = await store.dispatch(thunk);
  const { dispatch } = await restartOffline(store);
  expect(await dispatch(thunk)).toEqual({ ok: true, value: { ...value, isCached: true } });
});

test('the cache is not read at start-up', async () => {
  const store = await openStore();
  await store.dispatch(fetchPointWeather(DUBAI));
  const getItem = jest.spyOn(store.services.storage, 'getItem');
  await restartOffline(store);
  expect(getItem).not.toHaveBeenCalledWith('feedCache/pointWeather');
});

test('a corrupt cache counts as empty', async () => {
  const store = await openStore();
  await store.services.storage.setMany({ 'feedCache/pointWeather': '{"version":1,"data":[{}]}' });
  const { dispatch } = await restartOffline(store);
  expect(await dispatch(fetchPointWeather(DUBAI))).toMatchObject({ errorCode: 'offline' });
});

test('offline, a point takes the nearest cached forecast', async () => {
  const store = await openStore();
  for (const position of [MUSCAT, DUBAI]) await store.dispatch(fetchPointWeather(position));
  const { dispatch } = await restartOffline(store);
  expect((await dispatch(fetchPointWeather({ lat: 22, lon: 60 }))).value.forecast).toMatchObject(
    MUSCAT,
  );
});

test('offline, a route takes no forecast from another area', async () => {
  const store = await openStore();
  await store.dispatch(fetchPointWeather(MUSCAT));
  const { dispatch } = await restartOffline(store);
  expect((await dispatch(fetchRouteWeather([DUBAI, MUSCAT]))).value.forecasts).toMatchObject([
    null,
    MUSCAT,
  ]);
});

test('a route gets forecasts for its first 40 distinct points', async () => {
  const { dispatch } = await openStore();
  const { value } = await dispatch(
    fetchRouteWeather([0, ...createRange(41)].map(lat => ({ lat, lon: 60 }))),
  );
  expect(value.forecasts.map(forecast => forecast?.lat ?? null)).toEqual([
    0,
    ...createRange(40),
    null,
  ]);
});

test('the route cache is bounded, and fits one stored value', async () => {
  const { dispatch, services } = await openStore();
  for (const lon of [-30, -31, -32])
    await dispatch(fetchRouteWeather(createRange(40).map(lat => ({ lat, lon }))));
  await jest.advanceTimersByTimeAsync(0);
  const entries = JSON.parse(services.storage.values['feedCache/routeWeather']).data;
  expect(entries.map(entry => entry.payload.lon)).toEqual([
    ...Array(40).fill(-32),
    ...Array(40).fill(-31),
  ]);
});
