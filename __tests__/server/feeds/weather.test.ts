import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { pointForecastSchema } from '../../../protocol/feeds/weather';
import { QuotaError } from '../../../server/feeds/upstream/upstreamErrors';
import { QuotaBudget } from '../../../server/feeds/weather/QuotaBudget';
import { createRange } from '../../../src/domain/arrays';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { startTestFeeds, waitUntil } from '../../support/upstream';
import { buildOpenMeteoBody, listLatitudes } from '../../support/upstreamBodies';
import { REQUESTER } from '../../support/weather';

const POINT = { lat: 25.4, lon: 55.1 };

let feeds, upstream, clock, logFailure, restartFeeds;

beforeEach(async () => {
  ({ feeds, upstream, clock, logFailure, restartFeeds } = await startTestFeeds());
});

const getForecasts = (points, address = REQUESTER.address) =>
  feeds.weather.getForecasts(points, { address, signal: new AbortController().signal });
const createBudget = () =>
  new QuotaBudget(1, { clock, logFailure, cacheDirectory: upstream.environment.CACHE_DIRECTORY });
const getForecast = async (point = POINT) => (await getForecasts([point]))[0];
const createRoute = (...lats) => lats.map(lat => ({ lat, lon: 55 }));
const countCalls = () => upstream.urls.flatMap(listLatitudes).length;

test('a forecast joins wind and waves at the requested point', async () => {
  const forecast = pointForecastSchema.parse(await getForecast());
  expect(forecast).toMatchObject({
    ...POINT,
    current: { timeMs: clock.getNowMs(), windKn: 25.4, gustKn: 40, windFromDeg: 0, waveM: 1.5 },
    hourly: { startMs: Date.UTC(2027, 0, 8), waveM: Array(240).fill(1.5) },
  });
});

test('requests ask for knots, Unix times and a sea cell', async () => {
  await getForecast();
  expect(upstream.urls.map(url => url.pathname)).toEqual(['/v1/forecast', '/v1/marine']);
  expect(Object.fromEntries(upstream.urls[0].searchParams)).toMatchObject({
    wind_speed_unit: 'kn',
    timeformat: 'unixtime',
    cell_selection: 'sea',
  });
});

test('a request has at most the 10 variables that one call pays for', async () => {
  await getForecast();
  for (const { searchParams } of upstream.urls) {
    const variables = searchParams.get('hourly').split(',');
    expect(variables.length).toBeLessThanOrEqual(10);
  }
});

test('simultaneous requests for one point make one download', async () => {
  await Promise.all(createRange(50).map(() => getForecast()));
  expect(countCalls()).toBe(2);
});

test('a route downloads only its new points', async () => {
  await getForecasts(createRoute(21, 22));
  await getForecasts(createRoute(23, 22, 23, 21));
  expect(listLatitudes(upstream.urls.at(-1))).toEqual([23]);
});

test('forecasts keep the order of the requested points', async () => {
  await getForecasts(createRoute(21, 22));
  const forecasts = await getForecasts(createRoute(23, 22, 23, 21));
  expect(forecasts.map(forecast => forecast.current.windKn)).toEqual([23, 22, 23, 21]);
});

test('a point is downloaded again after an hour', async () => {
  await getForecast();
  clock.advanceTime(HOUR_MS);
  expect((await getForecast()).fetchedAtMs).toBe(clock.getNowMs());
});

test('waves are matched by time, and are null where the model has none', async () => {
  const hourly = {
    time: [1, 2, 3].map(hour => Date.UTC(2027, 0, 8, hour) / SECOND_MS),
    wave_height: [0, null, 0.2],
    wave_direction: [],
    wave_period: [],
  };
  upstream.respond = url => (url.pathname === '/v1/marine' ? { body: { hourly } } : undefined);
  expect((await getForecast()).hourly.waveM.slice(0, 4)).toEqual([null, 0, null, 0.2]);
});

test('waves of 0 at every hour are unknown', async () => {
  upstream.respond = url => {
    const body = buildOpenMeteoBody(url, clock.getNowMs());
    body.hourly.wave_height?.fill(0);
    return { body };
  };
  expect(await getForecast()).toMatchObject({
    current: { waveM: null, wavePeriodS: null },
    hourly: { waveM: Array(240).fill(null) },
  });
});

test('an inland point does not remove the waves of the others', async () => {
  const refusal = {
    status: 400,
    body: { error: true, reason: 'No data is available for this location' },
  };
  upstream.respond = url =>
    url.pathname === '/v1/marine' && listLatitudes(url).includes(22) ? refusal : undefined;
  const forecasts = await getForecasts(createRoute(21, 22, 23));
  expect(forecasts.map(forecast => forecast.current.waveM)).toEqual([1.5, null, 1.5]);
});

test('a marine outage leaves the wind, and the waves return after it', async () => {
  upstream.respond = url => (url.pathname === '/v1/marine' ? { status: 503 } : undefined);
  expect((await getForecast()).current).toMatchObject({ windKn: 25.4, waveM: null });
  upstream.respond = () => undefined;
  clock.advanceTime(10 * MINUTE_MS);
  expect((await getForecast()).current.waveM).toBe(1.5);
});

test.each([
  ['a bare nan', () => '{"latitude":nan,"longitude":nan}'],
  ['text after the JSON', body => `${JSON.stringify(body)}Unexpected error`],
  ['speeds in km/h', body => ({ ...body, hourly_units: { wind_speed_10m: 'km/h' } })],
  [
    'times without a zone',
    body => ({ ...body, hourly: { ...body.hourly, time: ['2027-01-08T08:00'] } }),
  ],
  ['too many locations', body => [body, body]],
])('a response with %s is a failure, logged without the position', async (_name, changeBody) => {
  upstream.respond = url => ({ body: changeBody(buildOpenMeteoBody(url, clock.getNowMs())) });
  await expect(getForecast()).rejects.toThrow();
  expect(logFailure.mock.calls).toEqual([['weather-forecast', 'malformed response body']]);
});

test('a stalled upstream times out', async () => {
  upstream.respond = () => new Promise(() => {});
  const request = getForecast();
  await waitUntil(() => upstream.urls.length === 1);
  clock.advanceTime(8 * SECOND_MS);
  await expect(request).rejects.toThrow();
});

test('during an outage a forecast is served for six hours, with its true age', async () => {
  const { fetchedAtMs } = await getForecast();
  upstream.stopServer();
  clock.advanceTime(6 * HOUR_MS);
  expect((await getForecast()).fetchedAtMs).toBe(fetchedAtMs);
  clock.advanceTime(MINUTE_MS);
  await expect(getForecast()).rejects.toThrow();
});

test.each(['600', 'Fri, 08 Jan 2027 08:10:00 GMT'])(
  'Retry-After: %s holds across a restart',
  async retryAfter => {
    upstream.respond = () => ({ status: 429, headers: { 'Retry-After': retryAfter } });
    await expect(getForecast()).rejects.toThrow();
    upstream.respond = () => undefined;
    restartFeeds();
    clock.advanceTime(599 * SECOND_MS);
    await expect(getForecast()).rejects.toThrow();
    clock.advanceTime(SECOND_MS);
    await expect(getForecast()).resolves.toMatchObject(POINT);
  },
);

describe('the quota', () => {
  const requestRoutes = (firstLon, getAddress = lon => `ship-${lon}`) =>
    Promise.allSettled(
      createRange(30).map(index => {
        const lon = firstLon + index;
        return getForecasts(
          createRange(40).map(lat => ({ lat, lon })),
          getAddress(lon),
        );
      }),
    );

  test('holds within a minute for many phones and across a restart', async () => {
    await requestRoutes(0);
    restartFeeds();
    await requestRoutes(30);
    expect(countCalls()).toBe(480);
  });

  test('refuses with a QuotaError once exhausted', async () => {
    expect((await requestRoutes(0)).at(-1).reason).toBeInstanceOf(QuotaError);
  });

  test('gives one address most of an idle server, and still serves another', async () => {
    for (const firstLon of [0, 30, 60]) {
      await requestRoutes(firstLon, () => 'class');
      clock.advanceTime(MINUTE_MS);
    }
    expect(countCalls()).toBe(480);
    expect((await requestRoutes(90, () => 'ship'))[0].status).toBe('fulfilled');
  });

  test('records no address on disk', async () => {
    await getForecast();
    const text = readFileSync(`${upstream.environment.CACHE_DIRECTORY}/weather-quota.json`, 'utf8');
    expect(text).not.toContain(REQUESTER.address);
  });

  test('logs its exhaustion once, however many requests it refuses', async () => {
    const budget = createBudget();
    for (let index = 0; index < 10; index++) budget.takeCalls({ purpose: 'point' }, 100);
    expect(logFailure.mock.calls).toEqual([
      ['weather-quota', 'the point quota of 150 calls in 60 min is exhausted'],
    ]);
  });

  test('logs once that an address has used its share, without the address', () => {
    const budget = createBudget();
    const account = { purpose: 'point', address: REQUESTER.address };
    for (let index = 0; index < 20; index++) budget.takeCalls(account, 10);
    expect(logFailure.mock.calls).toEqual([
      ['weather-quota', 'one address has used its share of the point quota of 150 calls in 60 min'],
    ]);
  });

  test('still serves a single point when routes have used their share', async () => {
    await requestRoutes(0);
    clock.advanceTime(MINUTE_MS);
    expect((await requestRoutes(30)).at(-1).status).toBe('rejected');
    await expect(getForecast()).resolves.toMatchObject(POINT);
  });

  test('allows 9,600 calls a day', () => {
    const budget = createBudget();
    let callCount = 0;
    for (let minute = 0; minute < 24 * 60; minute++) {
      for (const purpose of ['grid', 'point', 'route']) {
        while (budget.takeCalls({ purpose }, 100)) callCount += 100;
      }
      clock.advanceTime(MINUTE_MS);
    }
    expect(callCount).toBe(9600);
  });

  test('allows no call that it cannot record', async () => {
    const { CACHE_DIRECTORY } = upstream.environment;
    rmSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(CACHE_DIRECTORY, '');
    await expect(getForecast()).rejects.toThrow();
    expect(upstream.urls).toEqual([]);
    expect(logFailure).toHaveBeenCalledWith(
      'weather-quota',
      expect.stringContaining('CACHE_DIRECTORY'),
    );
  });
});
