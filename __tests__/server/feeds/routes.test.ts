import { envelopeSchema } from '../../../protocol/feeds/envelope';
import {
  JAMMING_FEED,
  ORBITAL_ELEMENT_FEED,
  VESSEL_FEED,
  WEATHER_FEED,
  WEATHER_GRID_FEED,
  WIND_FEED,
} from '../../../protocol/feeds/feeds';
import {
  HttpStatusError,
  QuotaError,
  UpstreamError,
} from '../../../server/feeds/upstream/upstreamErrors';
import { createRange } from '../../../src/domain/arrays';
import { postFeedRequest, startTestServer } from '../../support/server';

const POINT = { lat: 25.4, lon: 55.1 };
const VESSEL_REQUEST = { tiles: [{ lat: 25, lon: 55 }] };

test.each([
  ['vessel', VESSEL_FEED, VESSEL_REQUEST],
  ['weather', WEATHER_FEED, { points: [POINT] }],
  ['weather grid', WEATHER_GRID_FEED, { region: 'gulf' }],
  ['wind', WIND_FEED, { region: 'gulf' }],
  ['jamming', JAMMING_FEED, {}],
  ['orbital element', ORBITAL_ELEMENT_FEED, {}],
])('the %s feed answers in its schema', async (_name, feed, request) => {
  const { baseUrl } = await startTestServer();
  const { payload } = envelopeSchema.parse((await postFeedRequest(baseUrl, feed, request)).body);
  expect(feed.payloadSchema.safeParse(payload).error).toBeUndefined();
});

test.each([
  ['a precise point', WEATHER_FEED, { points: [{ lat: 25.35, lon: 55.1 }] }],
  ['41 points', WEATHER_FEED, { points: Array(41).fill(POINT) }],
  ['a fractional tile', VESSEL_FEED, { tiles: [POINT] }],
  ['19 tiles', VESSEL_FEED, { tiles: createRange(19).map(lat => ({ lat, lon: 0 })) }],
  ['an unknown region', WIND_FEED, { region: 'pacific' }],
  ['invalid JSON', WIND_FEED, '{'],
  ['an oversized body', JAMMING_FEED, { padding: 'x'.repeat(5000) }],
])('a request with %s is refused', async (_name, feed, request) => {
  const { baseUrl } = await startTestServer();
  const response = await postFeedRequest(baseUrl, feed, request);
  expect([response.status, response.body]).toEqual([400, { errorCode: 'invalid_request' }]);
});

test.each([
  ['not_available', null],
  ['upstream_failed', { getSnapshot: () => Promise.reject(new UpstreamError('disconnected')) }],
  ['quota_exhausted', { getSnapshot: () => Promise.reject(new QuotaError('exhausted')) }],
  ['quota_exhausted', { getSnapshot: () => Promise.reject(new HttpStatusError(429, null, '')) }],
  ['preparing', { getSnapshot: async () => null }],
])('a source without data answers %s', async (errorCode, vessels) => {
  const { baseUrl } = await startTestServer({ sources: { feeds: { vessels } } });
  expect((await postFeedRequest(baseUrl, VESSEL_FEED, VESSEL_REQUEST)).body).toEqual({ errorCode });
});

test("a handler's exception is a 500, and is logged without the position", async () => {
  const getForecasts = async ([{ lat, lon }]) => {
    throw new TypeError(`Cannot read ${lat},${lon}`);
  };
  const { server, baseUrl } = await startTestServer({
    sources: { feeds: { weather: { getForecasts } } },
  });
  const logError = jest.spyOn(server.log, 'error');
  const response = await postFeedRequest(baseUrl, WEATHER_FEED, { points: [POINT] });
  expect(response).toEqual({ status: 500, body: { errorCode: 'internal_error' } });
  expect(logError.mock.calls).toMatchObject([
    [
      { path: '/feeds/weather', error: { description: 'TypeError: Cannot read …' } },
      'A feed handler failed',
    ],
  ]);
});

test('a minute of polls from 100 radars behind one address is served', async () => {
  const { baseUrl } = await startTestServer();
  const statuses = new Set();
  for (let pollCount = 0; pollCount < 600; pollCount++) {
    statuses.add((await postFeedRequest(baseUrl, VESSEL_FEED, VESSEL_REQUEST)).status);
  }
  expect([...statuses]).toEqual([200]);
});

test('the rate limit applies to the feeds alone', async () => {
  const { baseUrl } = await startTestServer({ environment: { MAX_FEED_REQUESTS_PER_MINUTE: '1' } });
  await postFeedRequest(baseUrl, VESSEL_FEED, VESSEL_REQUEST);
  expect((await postFeedRequest(baseUrl, JAMMING_FEED, {})).body).toEqual({
    errorCode: 'rate_limited',
  });
  expect((await fetch(`${baseUrl}/health`)).status).toBe(200);
});
