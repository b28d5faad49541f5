import { decodeWindGrid, windRegionSchema } from '../../../protocol/feeds/wind';
import { listValidTimesMs, WIND_REGIONS } from '../../../server/feeds/wind/windRegions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { listLatitudes, startTestFeeds, waitUntil } from '../../support/upstream';

const BATCH_TIMEOUT_MS = 30_000;

let feeds, upstream, clock, restartFeeds;

beforeEach(async () => {
  ({ feeds, upstream, clock, restartFeeds } = await startTestFeeds());
  jest.spyOn(clock, 'startTimer');
});

/** While a batch is in progress, the latest timer is its timeout. */
function waitUntilIdle() {
  return waitUntil(() => clock.startTimer.mock.lastCall[0] !== BATCH_TIMEOUT_MS);
}

async function runRefresh(minuteCount) {
  await feeds.wind.getGrid('gulf').catch(() => null);
  await waitUntilIdle();
  for (let minute = 0; minute < minuteCount; minute++) {
    clock.advanceTime(MINUTE_MS);
    await waitUntilIdle();
  }
}

const listBatchSizes = () => upstream.urls.map(url => listLatitudes(url).length);

test('the first request does not wait for the download', async () => {
  expect(await feeds.wind.getGrid('gulf')).toBeNull();
});

test('at most 400 points are requested in a minute', async () => {
  await runRefresh(0);
  expect(listBatchSizes()).toEqual([200, 200]);
});

test('rows run from south to north', async () => {
  await runRefresh(1);
  const { v, rowCount, columnCount } = decodeWindGrid(await feeds.wind.getGrid('gulf'));
  expect(v[0]).toBeCloseTo(-22, 0);
  expect(v[(rowCount - 1) * columnCount]).toBeCloseTo(-31, 0);
});

test('a north wind has zero u and negative v', async () => {
  await runRefresh(1);
  const { u, v } = decodeWindGrid(await feeds.wind.getGrid('gulf'));
  expect(u.every(value => value === 0)).toBe(true);
  expect(v[0]).toBeLessThan(0);
});

test('a day of refreshes costs 6,196 calls', async () => {
  await runRefresh(24 * 60 - 1);
  expect(upstream.urls.flatMap(listLatitudes)).toHaveLength(4 * 551 + 2 * 627 + 2 * 325 + 2088);
});

test('a restart serves the stored grids without downloading them again', async () => {
  await runRefresh(12);
  const requestCount = upstream.urls.length;
  restartFeeds();
  await runRefresh(2);
  expect(await feeds.wind.getGrid('world')).toMatchObject({ columnCount: 72, rowCount: 29 });
  expect(upstream.urls).toHaveLength(requestCount);
});

test('only the failed batch is repeated', async () => {
  upstream.respond = () => (upstream.urls.length === 2 ? { status: 503 } : undefined);
  await runRefresh(1);
  expect(listBatchSizes()).toEqual([200, 200, 200, 151]);
});

test('an outage is retried with exponential backoff', async () => {
  upstream.respond = () => ({ status: 503 });
  await runRefresh(60);
  expect(upstream.urls).toHaveLength(6);
});

test('a grid whose times have all passed is not served', async () => {
  await runRefresh(1);
  upstream.stopServer();
  clock.advanceTime(3 * DAY_MS);
  await waitUntilIdle();
  await expect(feeds.wind.getGrid('gulf')).rejects.toThrow();
});

test.each(windRegionSchema.options)(
  'the %s grid reaches 48 hours ahead until its refresh',
  region => {
    const nowMs = Date.UTC(2027, 0, 8, 8, 59);
    const timesMs = listValidTimesMs(region, nowMs);
    expect(timesMs[0]).toBeLessThanOrEqual(nowMs);
    expect(timesMs.at(-1)).toBeGreaterThanOrEqual(
      nowMs + WIND_REGIONS[region].refreshIntervalMs + 48 * HOUR_MS,
    );
  },
);
