import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { startTestFeeds, waitUntil } from '../../support/upstream';
import { buildUpstreamBody } from '../../support/upstreamBodies';
import { REQUESTER } from '../../support/weather';

const POINT = { lat: 25.4, lon: 55.1 };

let feeds, upstream, clock, logFailure;

beforeEach(async () => {
  // The quota then allows a whole grid within one minute.
  ({ feeds, upstream, clock, logFailure } = await startTestFeeds({ WEATHER_QUOTA_FACTOR: '2' }));
});

/** Sends the first half of each valid body, and then passes the response to `onSent`. */
function servePartialBodies(onSent) {
  upstream.respond = (url, response) => {
    const text = JSON.stringify(buildUpstreamBody(url, clock.getNowMs()));
    response.write(text.slice(0, text.length / 2), () => onSent(response));
    return new Promise(() => {});
  };
}

describe.each([
  ['weather', () => feeds.weather.getForecasts([POINT], REQUESTER), 8 * SECOND_MS, 30 * SECOND_MS],
  ['weather grid', () => feeds.weatherGrid.getGrid('gulf'), 30 * SECOND_MS, MINUTE_MS],
  ['jamming', () => feeds.jamming.getMap(), 8 * SECOND_MS, MINUTE_MS],
  ['orbital element', () => feeds.orbitalElements.getElements(), 8 * SECOND_MS, 2 * HOUR_MS],
])('the %s feed', (_name, getPayload, timeoutMs, backoffMs) => {
  const settlePayload = async () => (await Promise.allSettled([getPayload()]))[0];

  test.each([
    [
      'truncated',
      response => response.destroy(),
      expect.stringMatching(/^connection failed: .*UND_ERR_SOCKET/s),
    ],
    ['stalled', () => clock.advanceTime(timeoutMs), `timeout after ${timeoutMs} ms`],
    ['corrupt', response => response.end(Buffer.from([0xff, 0])), 'malformed response body'],
  ])('rejects a %s body, logs the cause and recovers', async (_fault, onSent, expectedReason) => {
    servePartialBodies(onSent);
    await waitUntil(async () => (await settlePayload()).status === 'rejected');
    expect(logFailure.mock.calls).toEqual([[expect.any(String), expectedReason]]);

    upstream.respond = () => undefined;
    clock.advanceTime(backoffMs);
    await waitUntil(async () => (await settlePayload()).value);
    expect(logFailure).toHaveBeenCalledTimes(1);
  });
});

test('a stopped ADS-B receiver is logged', async () => {
  upstream.respond = url => ({ body: buildUpstreamBody(url, clock.getNowMs() - HOUR_MS) });
  await expect(feeds.jamming.getMap()).rejects.toThrow();
  expect(logFailure.mock.calls).toEqual([['adsb', 'no aircraft list is newer than 900000 ms']]);
});

test("a request during a backoff fails with the backoff's cause", async () => {
  upstream.respond = () => ({ status: 429 });
  await expect(feeds.weather.getForecasts([POINT], REQUESTER)).rejects.toThrow();
  await expect(feeds.weather.getForecasts([POINT], REQUESTER)).rejects.toMatchObject({
    status: 429,
  });
  expect(upstream.urls).toHaveLength(1);
});

test('a jamming poll that times out does not skip the next one', async () => {
  servePartialBodies(() => clock.advanceTime(8 * SECOND_MS));
  await expect(feeds.jamming.getMap()).rejects.toThrow();
  upstream.respond = () => undefined;
  clock.advanceTime(52 * SECOND_MS);
  await waitUntil(() => feeds.jamming.getMap().catch(() => null));
  expect(upstream.urls).toHaveLength(2);
});

test.each(['999999999', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
  'Retry-After: %s stops a feed for only a day',
  async retryAfter => {
    upstream.respond = () => ({ status: 429, headers: { 'Retry-After': retryAfter } });
    await expect(feeds.weather.getForecasts([POINT], REQUESTER)).rejects.toThrow();
    upstream.respond = () => undefined;
    clock.advanceTime(DAY_MS);
    expect(await feeds.weather.getForecasts([POINT], REQUESTER)).toMatchObject([POINT]);
  },
);
