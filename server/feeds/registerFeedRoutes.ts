import rateLimitPlugin, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyError, FastifyInstance } from 'fastify';
import { FEED_REFUSAL_STATUSES } from '../../protocol/feeds/envelope';
import { summarizeError } from '../../src/domain/errorLog/summarizeError';
import { MINUTE_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import { createFeedHandlers, createRefusal } from './createFeedHandlers';
import type { FeedSources } from './FeedSources';

const MAX_REQUEST_BYTES = 4096;

interface FeedRouteOptions {
  /** From one address, which a whole class can share. */
  maxRequestsPerMinute: number;
  feeds: FeedSources;
  clock: Clock;
}

export async function registerFeedRoutes(
  server: FastifyInstance,
  { maxRequestsPerMinute, feeds, clock }: FeedRouteOptions,
): Promise<void> {
  await server.register(rateLimitPlugin, { max: maxRequestsPerMinute, timeWindow: MINUTE_MS });

  // The handlers do not throw, so an error comes from the rate limit or the body parser.
  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const isRateLimited = error.statusCode === FEED_REFUSAL_STATUSES.rate_limited;
    const { statusCode, body } = createRefusal(isRateLimited ? 'rate_limited' : 'invalid_request');
    return reply.code(statusCode).send(body);
  });

  function logFault(path: string, error: unknown): void {
    server.log.error({ path, error: summarizeError(error) }, 'A feed handler failed');
  }

  for (const { path, handleRequest } of createFeedHandlers(feeds, clock, logFault)) {
    server.post(path, { bodyLimit: MAX_REQUEST_BYTES }, async (request, reply) => {
      const controller = new AbortController();
      reply.raw.once('close', () => controller.abort());
      const requester = { address: normalizeIP(request.ip), signal: controller.signal };
      const { statusCode, body } = await handleRequest(request.body, requester);
      return reply.code(statusCode).send(body);
    });
  }

  server.addHook('onClose', async () => {
    for (const source of Object.values({ ...feeds })) source?.close?.();
  });
}
