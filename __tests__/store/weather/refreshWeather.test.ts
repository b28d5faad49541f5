import { getLatestFakeGrid } from '../../../dev/server/feeds/fakeWeather';
import { MAX_WEATHER_POINT_COUNT } from '../../../protocol/feeds/weather';
import { QuotaError } from '../../../server/feeds/upstream/upstreamErrors';
import { createRange } from '../../../src/domain/arrays';
import { computeLegs } from '../../../src/domain/passages/legs';
import { createDraft, createEmptyPlan } from '../../../src/domain/passages/passageDraft';
import { listWeatherSamples } from '../../../src/domain/passages/weatherSamples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { getConditions } from '../../../src/domain/weather/conditions';
import { sampleForecast } from '../../../src/domain/weather/sampleForecast';
import { openAppStore } from '../../../src/store/openAppStore';
import {
  discardPassageDraft,
  setPassageDraft,
} from '../../../src/store/passages/passageDraftsSlice';
import { deletePassage, savePassage } from '../../../src/store/passages/passagesSlice';
import { refreshWeather } from '../../../src/store/weather/refreshWeather';
import { readWeather } from '../../../src/store/weather/weatherCache';
import { buildLocalRequest, buildPositionRequest } from '../../../src/store/weather/weatherRequest';
import { createTestServices } from '../../support/createTestServices';
import { createFeedServices } from '../../support/feeds';
import { createWeatherServices } from '../../support/weather';

const DUBAI = { lat: 25.3712, lon: 55.1234 };
const ATLANTIC = { lat: 40, lon: -30 };
const REGION_REQUEST = buildPositionRequest([DUBAI]);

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

async function fetchForecast(
  { dispatch, getState },
  position,
  request = buildLocalRequest(position),
) {
  const errorCode = await dispatch(refreshWeather(request));
  const weather = readWeather(getState().feedCache, request, Date.now());
  return { errorCode, forecast: weather && sampleForecast(weather, position) };
}

const listSentBodies = ({ services }) =>
  services.server.fetch.mock.calls.map(([, init]) => init.body);

test('only the region and the rounded position leave the phone', async () => {
  const store = await openStore();
  await fetchForecast(store, { ...DUBAI, sogKn: 12 });
  expect(listSentBodies(store)).toEqual([
    '{"region":"gulf"}',
    '{"points":[{"lat":25.4,"lon":55.1}]}',
  ]);
});

test('simultaneous requests inside a region make one download, and ask for no point', async () => {
  const store = await openStore();
  await Promise.all(createRange(3).map(() => store.dispatch(refreshWeather(REGION_REQUEST))));
  expect(listSentBodies(store)).toEqual(['{"region":"gulf"}']);
});

test.each([
  [MINUTE_MS, false],
  [HOUR_MS, true],
])(
  'after %d ms, a region is replaced only if the server has a newer one',
  async (delayMs, isNewer) => {
    const { dispatch, getState } = await openStore();
    await dispatch(refreshWeather(REGION_REQUEST));
    const { feedCache } = getState();
    jest.advanceTimersByTime(delayMs);
    await dispatch(refreshWeather(REGION_REQUEST));
    expect(getState().feedCache !== feedCache).toBe(isNewer);
  },
);

test.each([
  ['regional', DUBAI, 0.5],
  ['world', ATLANTIC, 6],
])('the %s grid answers for a refused point', async (_name, position, gridSpacingDeg) => {
  const getForecasts = () => Promise.reject(new QuotaError('exhausted'));
  const store = await openStore(createFeedServices({ weather: { getForecasts } }));
  expect(await fetchForecast(store, position)).toMatchObject({
    errorCode: undefined,
    forecast: { gridSpacingDeg },
  });
});

test.each([
  ['malformed', async () => [{ windKn: 'strong' }]],
  ['incomplete', async () => []],
])('a %s point response is a service failure', async (_name, getForecasts) => {
  const store = await openStore(
    createFeedServices({ weather: { getForecasts }, weatherGrid: null }),
  );
  expect(await fetchForecast(store, ATLANTIC)).toEqual({ errorCode: 'service_failed' });
});

test('a corrupt grid does not replace the stored one', async () => {
  const getGrid = jest.fn(async region => getLatestFakeGrid(region, Date.now()));
  const store = await openStore(createFeedServices({ weatherGrid: { getGrid } }));
  const { forecast } = await fetchForecast(store, DUBAI, REGION_REQUEST);
  getGrid.mockResolvedValue({ ...(await getGrid('gulf')), fetchedAtMs: 1, seaMask: 'AAAA' });
  expect(await fetchForecast(store, DUBAI, REGION_REQUEST)).toEqual({
    errorCode: 'service_failed',
    forecast,
  });
});

test.each([
  ['a region', REGION_REQUEST],
  ['a point', buildLocalRequest(DUBAI)],
])('the cache serves %s offline after a restart', async (_name, request) => {
  const store = await openStore();
  const { forecast } = await fetchForecast(store, DUBAI, request);
  expect(await fetchForecast(await restartOffline(store), DUBAI, request)).toEqual({
    errorCode: 'offline',
    forecast,
  });
});

test('the cache is not read at start-up', async () => {
  const store = await openStore();
  await fetchForecast(store, DUBAI);
  const getItem = jest.spyOn(store.services.storage, 'getItem');
  await restartOffline(store);
  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('feedCache'));
});

test('a corrupt cache counts as empty', async () => {
  const store = await openStore();
  await store.services.storage.setMany({
    'feedCache/pointWeather': '{"version":1,"data":[{}]}',
    'feedCache/weatherGrid/gulf': '{"version":1,"data":[{}]}',
  });
  expect(await fetchForecast(await restartOffline(store), DUBAI)).toEqual({ errorCode: 'offline' });
});

describe('a passage outside the regions', () => {
  function createPassage(id, lon) {
    const waypoints = [0, 35].map(lat => ({ name: '', lat, lon }));
    return { ...createEmptyPlan(0), id, waypoints, createdAtMs: 0, updatedAtMs: 0 };
  }

  async function refreshPassage({ dispatch }, { id, waypoints }) {
    const samples = listWeatherSamples(computeLegs(waypoints), MAX_WEATHER_POINT_COUNT);
    const request = buildPositionRequest(samples, id);
    await dispatch(refreshWeather(request));
    return request;
  }

  function viewPassage(store, id, lon) {
    const passage = createPassage(id, lon);
    store.dispatch(savePassage(passage));
    return refreshPassage(store, passage);
  }

  function viewDraft(store, id, lon) {
    const passage = createPassage(id, lon);
    const draft = createDraft(passage, store.getState().preferences.units);
    store.dispatch(setPassageDraft({ passageId: id, draft }));
    return refreshPassage(store, passage);
  }

  async function listOfflinePoints(store, request) {
    const { dispatch, getState } = await restartOffline(store);
    await dispatch(refreshWeather(request));
    const weather = readWeather(getState().feedCache, request, Date.now());
    return request.points.filter(point => weather && sampleForecast(weather, point));
  }

  test('keeps its forecast however many others are viewed', async () => {
    const store = await openStore();
    const request = await viewPassage(store, 'first', -30);
    for (const lon of [-31, -32, -33]) await viewPassage(store, `other${lon}`, lon);
    expect(await listOfflinePoints(store, request)).toHaveLength(MAX_WEATHER_POINT_COUNT);
  });

  test('keeps its forecast however many unsaved edits are viewed', async () => {
    const store = await openStore();
    const request = await viewPassage(store, 'first', -30);
    for (const lon of [-31, -32, -33]) await viewDraft(store, 'first', lon);
    store.dispatch(discardPassageDraft('first'));
    expect(await listOfflinePoints(store, request)).toHaveLength(MAX_WEATHER_POINT_COUNT);
  });

  test('keeps the forecast that it had as a draft, although it is not opened again', async () => {
    const store = await openStore();
    const request = await viewDraft(store, 'first', -30);
    store.dispatch(savePassage(createPassage('first', -30)));
    await viewDraft(store, 'second', -31);
    expect(await listOfflinePoints(store, request)).toHaveLength(MAX_WEATHER_POINT_COUNT);
  });

  test('loses its forecast once it is deleted', async () => {
    const store = await openStore();
    await viewPassage(store, 'first', -30);
    store.dispatch(deletePassage('first'));
    await viewPassage(store, 'second', -31);
    expect(Object.keys(store.getState().feedCache)).toEqual(['passageWeather/second']);
  });
});

test.each([
  [2, 3, 2],
  [11, null, 0],
])(
  'after %d days of a marine outage, a point has waves of %s m and an age of %d days',
  async (dayCount, expectedWaveM, expectedAgeDays) => {
    const values = { windKn: 10, waveM: 3 };
    const store = await openStore(createWeatherServices(() => values));
    await fetchForecast(store, ATLANTIC);
    Object.assign(values, { windKn: 30, waveM: null });
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    const { forecast } = await fetchForecast(store, ATLANTIC);

    expect(getConditions(forecast, Date.now())).toMatchObject({ windKn: 30, waveM: expectedWaveM });
    expect(Date.now() - forecast.fetchedAtMs).toBe(expectedAgeDays * DAY_MS);
  },
);
