import { WEATHER_FEED } from '../../../protocol/feeds/feeds';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import {
  fetchJammingMap,
  fetchOrbitalElements,
  fetchVessels,
} from '../../../src/store/feeds/fetchFeeds';
import { requestFeed } from '../../../src/store/feeds/requestFeed';
import { openAppStore } from '../../../src/store/openAppStore';
import { createTestClock } from '../../support/createTestClock';
import { createTestServices } from '../../support/createTestServices';
import { createFeedServices } from '../../support/feeds';

const DUBAI = { lat: 25.3712, lon: 55.1234 };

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
  ['malformed', async () => ({ cells: 'none' })],
])('a %s response is a service failure', async (_name, getMap) => {
  const { dispatch } = await openStore(createFeedServices({ jamming: { getMap } }));
  expect(await dispatch(fetchJammingMap())).toMatchObject({ errorCode: 'service_failed' });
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
    return { result: await dispatch(fetchJammingMap()), logger: services.logger };
  }

  test(`is ${errorCode}`, async () => {
    expect((await fetchErrorPage()).result).toMatchObject({ ok: false, errorCode });
  });

  test('is logged', async () => {
    expect((await fetchErrorPage()).logger.getEntries()).toMatchObject([
      { operation: 'feeds.jamming', description: `ServerError [${status}]: The request failed` },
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

test('the cache serves orbital elements offline after a restart', async () => {
  const store = await openStore();
  const { value } = await store.dispatch(fetchOrbitalElements());
  const { dispatch } = await restartOffline(store);
  expect(await dispatch(fetchOrbitalElements())).toEqual({
    ok: true,
    value: { ...value, isCached: true },
  });
});
