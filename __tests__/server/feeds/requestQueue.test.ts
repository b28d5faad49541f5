import { WEATHER_FEED } from '../../../protocol/feeds/feeds';
import { RequestQueue } from '../../../server/feeds/upstream/RequestQueue';
import { QuotaError } from '../../../server/feeds/upstream/upstreamErrors';
import { createRange } from '../../../src/domain/arrays';
import { postFeedRequest, startTestServer } from '../../support/server';
import { startTestFeeds, waitUntil } from '../../support/upstream';
import { listLatitudes } from '../../support/upstreamBodies';

const createRequester = address => ({ address, signal: new AbortController().signal });

test('addresses take turns', async () => {
  const queue = new RequestQueue();
  const servedAddresses = [];
  await Promise.all(
    [...'aaaabbc'].map(address =>
      queue.enqueueTask(createRequester(address), async () => servedAddresses.push(address)),
    ),
  );
  expect(servedAddresses.join('')).toBe('abcabaa');
});

test('one address can queue 200 requests, and leaves room for another', async () => {
  const queue = new RequestQueue();
  const results = await Promise.allSettled(
    [...Array(400).fill('class'), 'ship'].map(address =>
      queue.enqueueTask(createRequester(address), async () => address),
    ),
  );
  expect(results.filter(({ value }) => value === 'class')).toHaveLength(1 + 200);
  expect(results.at(-2).reason).toBeInstanceOf(QuotaError);
  expect(results.at(-1).value).toBe('ship');
});

test('requests whose clients have disconnected never reach upstream', async () => {
  const { feeds, upstream, clock } = await startTestFeeds();
  const getForecasts = jest.spyOn(feeds.weather, 'getForecasts');
  const { baseUrl } = await startTestServer({ sources: { feeds }, clock });
  let releaseUpstream;
  const release = new Promise(resolve => (releaseUpstream = resolve));
  upstream.respond = () => release;

  const controllers = createRange(60).map(lat => {
    const controller = new AbortController();
    fetch(baseUrl + WEATHER_FEED.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ points: [{ lat, lon: 0 }] }),
      signal: controller.signal,
    }).catch(() => {});
    return controller;
  });
  await waitUntil(() => getForecasts.mock.calls.length === 60);
  for (const controller of controllers) controller.abort();
  await waitUntil(() => getForecasts.mock.calls.every(([, { signal }]) => signal.aborted));
  releaseUpstream();

  const response = await postFeedRequest(baseUrl, WEATHER_FEED, { points: [{ lat: 70, lon: 0 }] });
  expect(response.status).toBe(200);
  expect(upstream.urls.flatMap(listLatitudes).slice(2)).toEqual([70, 70]);
});
