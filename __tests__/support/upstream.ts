import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { createConfiguredFeeds } from '../../server/feeds/createConfiguredFeeds';
import { parseSettings } from '../../server/settings';
import { createTestClock } from './createTestClock';
import { buildUpstreamBody } from './upstreamBodies';

const POLL_INTERVAL_MS = 2;
const cleanups = [];

afterEach(() => {
  for (const runCleanup of cleanups.splice(0).reverse()) runCleanup();
});

/** Polls until the test ends, so that Jest's timeout is the only time limit. */
export async function waitUntil(isSatisfied) {
  const controller = new AbortController();
  cleanups.push(() => controller.abort());
  while (!(await isSatisfied())) {
    await waitForDelay(POLL_INTERVAL_MS);
    if (controller.signal.aborted) throw new Error(`Timeout waiting for ${isSatisfied}`);
  }
}

/** Listens on a free loopback port until the test ends. */
export async function startLoopbackServer(server = createTcpServer()) {
  const sockets = [];
  server.on('connection', socket => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function stopServer() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  cleanups.push(stopServer);
  return { address: `127.0.0.1:${server.address().port}`, sockets, stopServer };
}

/**
 * Starts the upstream of every HTTP feed. `respond(url, response)` can return `{status, headers, body}`
 * to replace the valid reply. `environment` directs a production server to it, and to an empty cache.
 */
export async function startHttpUpstream(clock = createTestClock()) {
  const upstream = { urls: [], respond: () => undefined };
  const { address, stopServer } = await startLoopbackServer(
    createHttpServer(async (request, response) => {
      const url = new URL(request.url, 'http://127.0.0.1');
      upstream.urls.push(url);
      const reply = (await upstream.respond(url, response)) ?? {
        body: buildUpstreamBody(url, clock.getNowMs()),
      };
      response.writeHead(reply.status ?? 200, reply.headers);
      response.end(typeof reply.body === 'object' ? JSON.stringify(reply.body) : reply.body);
    }),
  );
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'rubban-cache-'));
  cleanups.push(() => rmSync(cacheDirectory, { recursive: true }));
  const environment = {
    CACHE_DIRECTORY: cacheDirectory,
    WEATHER_FORECAST_URL: `http://${address}`,
    WEATHER_MARINE_URL: `http://${address}/v1/marine`,
    ADSB_URL: `http://${address}/aircraft.json`,
    ORBITAL_ELEMENTS_URL: `http://${address}/gp.php`,
  };
  return Object.assign(upstream, { environment, stopServer });
}

/** Creates the production sources, with every address on loopback. */
export async function startTestFeeds(environment = {}) {
  const clock = createTestClock();
  const upstream = await startHttpUpstream(clock);
  const settings = parseSettings({ ...environment, ...upstream.environment });
  const logFailure = jest.fn();
  const feeds = createConfiguredFeeds(settings, clock, logFailure);
  const closeFeeds = () => Object.values(feeds).forEach(source => source?.close());
  cleanups.push(closeFeeds);

  /** Keeps only the cache directory. */
  function restartFeeds(changedSettings) {
    closeFeeds();
    Object.assign(
      feeds,
      createConfiguredFeeds({ ...settings, ...changedSettings }, clock, logFailure),
    );
  }
  return { feeds, upstream, clock, logFailure, restartFeeds };
}
