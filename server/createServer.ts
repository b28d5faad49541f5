import { fastify, LogController, type FastifyInstance } from 'fastify';
import { SECOND_MS } from '../src/domain/time';
import { createChallengeHandler } from './challenges/createChallengeHandler';
import type { Clock } from './clock';
import { limitConnections } from './fairShare/limitConnections';
import { registerFeedRoutes } from './feeds/registerFeedRoutes';
import { createInstructorHandler } from './instructor/createInstructorHandler';
import type { Settings } from './settings';
import { registerSocketRoute } from './sockets/registerSocketRoute';
import type { Sources } from './sources';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Longer than Caddy's 120 s, so that a proxy never reuses a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;

interface ServerOptions {
  settings: Settings;
  sources: Sources;
  clock: Clock;
}

/** Returns a server that is not yet listening. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { settings, sources, clock } = options;
  const server = fastify({
    // A request carries the client's address, and its URL can carry a position.
    logger: { level: settings.LOG_LEVEL, redact: { paths: ['req'], remove: true } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });

  await registerSocketRoute(server, clock, [
    createChallengeHandler({ settings, questions: sources.questions, clock }),
    createInstructorHandler({ settings, model: sources.instructorModel, clock, log: server.log }),
  ]);
  // After the WebSocket plugin, whose own hooks close the socket of a refused upgrade.
  limitConnections(server, settings);
  await server.register(registerFeedRoutes, {
    feeds: sources.feeds,
    clock,
    maxRequestsPerMinute: settings.MAX_FEED_REQUESTS_PER_MINUTE,
  });
  server.get('/health', () => ({ status: 'ok' }));
  return server;
}
