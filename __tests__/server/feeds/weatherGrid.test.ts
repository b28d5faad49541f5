import { WEATHER_FEED, WEATHER_GRID_FEED, WIND_FEED } from '../../../protocol/feeds/feeds';
import { decodeWeatherGrid } from '../../../protocol/feeds/weatherGrid';
import { createFeedHandlers } from '../../../server/feeds/createFeedHandlers';
import { GRID_TIMEOUT_MS } from '../../../server/feeds/weather/openMeteoQueries';
import { listValidTimesMs, REGION_SCHEDULES } from '../../../server/feeds/weather/regionSchedules';
import { createRange } from '../../../src/domain/arrays';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { sampleGrid } from '../../../src/domain/weather/sampleGrid';
import { WEATHER_REGIONS } from '../../../src/domain/weather/weatherRegions';
import { buildPositionRequest } from '../../../src/store/weather/weatherRequest';
import { enforceProviderLimits } from '../../support/enforceProviderLimits';
import { startTestFeeds, waitUntil } from '../../support/upstream';
import { buildOpenMeteoBody, listLatitudes } from '../../support/upstreamBodies';
import { REQUESTER } from '../../support/weather';

const MID_GULF = { lat: 26.5, lon: 52.5 };

let feeds, upstream, clock, logFailure, restartFeeds;

beforeEach(async () => {
  ({ feeds, upstream, clock, logFailure, restartFeeds } = await startTestFeeds());
  jest.spyOn(clock, 'startTimer');
});

/** While a batch is in progress, the latest timer is its timeout. */
function waitUntilIdle() {
  return waitUntil(() => clock.startTimer.mock.lastCall[0] !== GRID_TIMEOUT_MS);
}

async function runRefresh(minuteCount) {
  await feeds.weatherGrid.getGrid('gulf').catch(() => null);
  await waitUntilIdle();
  for (let minute = 0; minute < minuteCount; minute++) {
    clock.advanceTime(MINUTE_MS);
    await waitUntilIdle();
  }
}

function postRequest(feed, request, address = REQUESTER.address) {
  const handler = createFeedHandlers(feeds, clock, () => {}).find(({ path }) => path === feed.path);
  return handler.handleRequest(request, { ...REQUESTER, address });
}

async function sampleGulf(position = MID_GULF) {
  return sampleGrid(decodeWeatherGrid(await feeds.weatherGrid.getGrid('gulf')), position).hourly;
}

function changeResponses(changeHourly) {
  upstream.respond = url => {
    const body = [buildOpenMeteoBody(url, clock.getNowMs())].flat();
    for (const { hourly } of body) changeHourly(hourly);
    return { body };
  };
}

const listBatchSizes = () => upstream.urls.map(url => listLatitudes(url).length);

test('the first request does not wait for the download', async () => {
  expect(await feeds.weatherGrid.getGrid('gulf')).toBeNull();
});

test('at most 400 points are requested in a minute', async () => {
  await runRefresh(0);
  expect(listBatchSizes()).toEqual([100, 100, 100, 100]);
});

test('a grid carries every field', async () => {
  await runRefresh(1);
  const { startMs, ...series } = await sampleGulf();
  expect(Object.entries(series).map(([field, values]) => [field, values.at(-1)])).toEqual([
    ['windKn', 26.5],
    ['windFromDeg', 0],
    ['gustKn', 40],
    ['pressureHpa', 1013],
    ['visibilityM', 8000],
    ['waveM', 1.5],
    ['waveFromDeg', 90],
    ['wavePeriodS', 6],
  ]);
});

test.each([
  ['wind_speed_10m', 'windKn', 40],
  ['wind_gusts_10m', 'gustKn', 55],
  ['wave_height', 'waveM', 4],
])('a peak of %s between two valid times is kept', async (variable, field, peakValue) => {
  const peakTimeS = Date.UTC(2027, 0, 13, 1) / SECOND_MS;
  changeResponses(hourly => hourly[variable]?.splice(hourly.time.indexOf(peakTimeS), 1, peakValue));
  await runRefresh(1);
  expect(Math.max(...(await sampleGulf())[field])).toBe(peakValue);
});

test('waves of 0 at every hour are unknown', async () => {
  changeResponses(hourly => hourly.wave_height?.fill(0));
  await runRefresh(1);
  expect(new Set((await sampleGulf()).waveM)).toEqual(new Set([null]));
});

test('a node that the wave model refuses does not remove the waves of the others', async () => {
  upstream.respond = url =>
    url.pathname === '/v1/marine' && listLatitudes(url).includes(30)
      ? { status: 400, body: { error: true, reason: 'No data is available for this location' } }
      : undefined;
  await runRefresh(2);
  expect((await sampleGulf({ lat: 29, lon: 49.5 })).waveM[0]).toBe(1.5);
});

test('a lasting marine outage leaves a grid with wind and unknown waves', async () => {
  upstream.respond = url => (url.pathname === '/v1/marine' ? { status: 503 } : undefined);
  await runRefresh(8);
  const { windKn, waveM } = await sampleGulf();
  expect([windKn[0], waveM[0]]).toEqual([26.5, null]);
});

test('a lasting marine outage retains the earlier waves, with their age, until they expire', async () => {
  await runRefresh(1);
  const { fetchedAtMs } = await feeds.weatherGrid.getGrid('gulf');
  upstream.respond = url => (url.pathname === '/v1/marine' ? { status: 503 } : undefined);
  clock.advanceTime(REGION_SCHEDULES.gulf.refreshIntervalMs);
  await runRefresh(9);

  const grid = decodeWeatherGrid(await feeds.weatherGrid.getGrid('gulf'));
  const forecast = sampleGrid(grid, MID_GULF);
  expect(grid.fetchedAtMs).toBeGreaterThan(fetchedAtMs);
  expect(forecast.fetchedAtMs).toBe(fetchedAtMs);
  expect([forecast.hourly.waveM[0], forecast.hourly.waveM.at(-1)]).toEqual([1.5, null]);
});

test('a grid that the phone already has is not sent again', async () => {
  await runRefresh(1);
  const { fetchedAtMs } = await feeds.weatherGrid.getGrid('gulf');
  const { body } = await postRequest(WEATHER_GRID_FEED, {
    region: 'gulf',
    knownFetchedAtMs: fetchedAtMs,
  });
  expect(body.payload).toBe('unchanged');
});

test('the wind feed gives a north wind as negative v, in rows from the south', async () => {
  await runRefresh(1);
  const { u, v, scaleKn } = (await postRequest(WIND_FEED, { region: 'gulf' })).body.payload;
  const readKn = (samples, index) =>
    Math.round(Buffer.from(samples, 'base64').readInt8(index) * scaleKn);
  expect([readKn(u, 0), readKn(v, 0), readKn(v, 18 * 29)]).toEqual([0, -22, -31]);
});

describe('against the limits of the free service', () => {
  let usage;
  beforeEach(() => {
    usage = enforceProviderLimits(upstream, clock);
  });

  /** Each phone plans its own passage in the Gulf and the Arabian Sea. Returns the HTTP statuses. */
  async function servePhones(phoneCount) {
    const statusCodes = new Set();
    for (const index of createRange(phoneCount)) {
      const { regions, points } = buildPositionRequest([
        { lat: 22 + (index % 90) / 10, lon: 48 + index / 1000 },
        { lat: 10 + (index % 110) / 10, lon: 60 + index / 1000 },
      ]);
      const responses = regions.map(region =>
        postRequest(WEATHER_GRID_FEED, { region }, `phone-${index}`),
      );
      if (points.length > 0)
        responses.push(postRequest(WEATHER_FEED, { points }, `phone-${index}`));
      for (const { statusCode } of await Promise.all(responses)) statusCodes.add(statusCode);
    }
    return [...statusCodes];
  }

  test('10,000 phones cost no more calls than 10', async () => {
    await runRefresh(4);
    await servePhones(10);
    const expectedUsage = { callCount: usage.callCount, refusalCount: 0 };
    expect(await servePhones(10_000)).toEqual([200]);
    expect(usage).toEqual(expectedUsage);
  }, 60_000);

  test('a day of refreshes is never refused, and keeps every region on schedule', async () => {
    await runRefresh(24 * 60 - 1);
    expect(usage.refusalCount).toBe(0);
    expect(logFailure).not.toHaveBeenCalled();
    for (const region of WEATHER_REGIONS) {
      const ageMs = clock.getNowMs() - (await feeds.weatherGrid.getGrid(region)).fetchedAtMs;
      expect(ageMs).toBeLessThan(REGION_SCHEDULES[region].refreshIntervalMs);
    }
  }, 120_000);
});

test('a point request waits for a slow batch, and neither fails', async () => {
  let releaseBatch;
  upstream.respond = () =>
    upstream.urls.length === 1 ? new Promise(resolve => (releaseBatch = resolve)) : undefined;
  await feeds.weatherGrid.getGrid('gulf');
  const pointRequest = feeds.weather.getForecasts([MID_GULF], REQUESTER);
  await waitUntil(() => releaseBatch);
  clock.advanceTime(9 * SECOND_MS);
  releaseBatch();

  await expect(pointRequest).resolves.toMatchObject([MID_GULF]);
  expect(listBatchSizes().slice(0, 3)).toEqual([100, 1, 1]);
  expect(logFailure).not.toHaveBeenCalled();
});

test('a restart serves a stored grid at once', async () => {
  await runRefresh(1);
  const expectedGrid = await feeds.weatherGrid.getGrid('gulf');
  restartFeeds();
  await runRefresh(2);
  expect(await feeds.weatherGrid.getGrid('gulf')).toEqual(expectedGrid);
});

test('only the failed batch is repeated', async () => {
  upstream.respond = () => (upstream.urls.length === 2 ? { status: 503 } : undefined);
  await runRefresh(1);
  expect(upstream.urls.slice(0, 4).map(url => listLatitudes(url)[0])).toEqual([22, 23.5, 23.5, 25]);
});

test('an outage is retried with exponential backoff', async () => {
  upstream.respond = () => ({ status: 503 });
  await runRefresh(60);
  expect(upstream.urls).toHaveLength(6);
});

test('a grid whose times have all passed is not served', async () => {
  await runRefresh(1);
  upstream.stopServer();
  clock.advanceTime(8 * DAY_MS);
  await waitUntilIdle();
  await expect(feeds.weatherGrid.getGrid('gulf')).rejects.toThrow();
});

test.each(WEATHER_REGIONS)('the %s grid reaches 7 days ahead until its refresh', region => {
  const nowMs = Date.UTC(2027, 0, 8, 8, 59);
  const timesMs = listValidTimesMs(region, nowMs);
  expect(timesMs[0]).toBeLessThanOrEqual(nowMs);
  expect(timesMs.at(-1)).toBeGreaterThanOrEqual(
    nowMs + REGION_SCHEDULES[region].refreshIntervalMs + 7 * DAY_MS,
  );
});
