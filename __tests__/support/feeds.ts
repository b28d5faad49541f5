import { createFakeFeeds } from '../../dev/server/feeds/createFakeFeeds';
import { createFakeNetwork } from '../../dev/standIns/fakeNetwork';
import { systemClock } from '../../server/clock';
import { createFeedHandlers } from '../../server/feeds/createFeedHandlers';

const BASE_URL = 'http://127.0.0.1';

/**
 * Returns the `network` and `server` services for `launchApp`. They serve the fake feeds through
 * the server's own handlers, without sockets, and fail while the network is off.
 *
 * An override replaces methods of a source (`{ vessels: { getSnapshot } }`), or is null for a feed
 * that is not configured.
 */
export function createFeedServices(overrides = {}, clock = systemClock) {
  const network = createFakeNetwork();
  const feeds = createFakeFeeds(clock);
  for (const [name, override] of Object.entries(overrides)) {
    feeds[name] = override && { ...feeds[name], ...override };
  }
  const handlers = createFeedHandlers(feeds, clock, () => {});

  async function serveRequest(url, init) {
    if (!network.isConnected()) throw new TypeError('Network request failed');
    const handler = handlers.find(({ path }) => url === BASE_URL + path);
    const { statusCode, body } = await handler.handleRequest(JSON.parse(init.body), {
      address: '127.0.0.1',
      signal: init.signal,
    });
    return { status: statusCode, text: async () => JSON.stringify(body) };
  }

  const fetch = jest.fn(
    (url, init) =>
      new Promise((resolve, reject) => {
        init.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        serveRequest(url, init).then(resolve, reject);
      }),
  );
  return { network, server: { baseUrl: BASE_URL, fetch, WebSocket: jest.fn() } };
}
