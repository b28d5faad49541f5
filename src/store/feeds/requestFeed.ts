import { z } from 'zod';
import { envelopeSchema, type Attribution } from '../../../protocol/feeds/envelope';
import type { Feed } from '../../../protocol/feeds/feeds';
import { parseFrame } from '../../../protocol/socket';
import { isBusyStatus } from '../../domain/callFailure';
import { SECOND_MS } from '../../domain/time';
import { ServerError } from '../../services/server/ServerError';
import type { ServerTransport } from '../../services/server/ServerTransport';
import type { Services } from '../../services/Services';
import type { FeedResult } from './feedResult';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The refusals that describe the state of a feed rather than a failed call. */
const feedStateSchema = z.object({ errorCode: z.enum(['not_available', 'preparing']) });

interface FeedResponse<Payload> {
  payload: Payload;
  attribution: Attribution;
  /** Add this to a time on the server's clock to get the same instant on the phone's. */
  clockOffsetMs: number;
}

interface HttpResponse {
  status: number;
  /** Undefined if the body is not JSON, as with a proxy's error page. */
  json: unknown;
}

async function postJson(
  { fetch }: ServerTransport,
  url: string,
  body: string,
): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
      signal: controller.signal,
    });
    return { status: response.status, json: parseFrame(await response.text()) };
  } finally {
    clearTimeout(timer);
  }
}

function parseResponse<Payload>(
  { status, json }: HttpResponse,
  payloadSchema: z.ZodType<Payload>,
): FeedResult<FeedResponse<Payload>> {
  if (status !== 200) {
    const feedState = feedStateSchema.safeParse(json).data;
    if (feedState) return { ok: false, errorCode: feedState.errorCode };
    const errorCode = isBusyStatus(status) ? 'service_busy' : 'service_failed';
    return { ok: false, errorCode, cause: new ServerError(status) };
  }
  const envelope = envelopeSchema.extend({ payload: payloadSchema }).safeParse(json);
  if (!envelope.success) return { ok: false, errorCode: 'service_failed', cause: envelope.error };
  const { serverTimeMs, attribution, payload } = envelope.data;
  return { ok: true, value: { payload, attribution, clockOffsetMs: Date.now() - serverTimeMs } };
}

/** Calls a feed. Throws only if `request` is invalid, so that a precise position is never sent. */
export async function requestFeed<Request, Payload>(
  { server, network, logger }: Pick<Services, 'server' | 'network' | 'logger'>,
  feed: Feed<Request, Payload>,
  request: Request,
): Promise<FeedResult<FeedResponse<Payload>>> {
  const body = JSON.stringify(feed.requestSchema.parse(request));
  if (server.baseUrl === null) return { ok: false, errorCode: 'not_available' };
  try {
    const response = await postJson(server, server.baseUrl + feed.path, body);
    const result = parseResponse(response, feed.payloadSchema);
    if (!result.ok && result.cause) logger.logError(`feeds.${feed.name}`, result.cause);
    return result;
  } catch (error) {
    if (!network.isConnected()) return { ok: false, errorCode: 'offline' };
    logger.logError(`feeds.${feed.name}`, error);
    return { ok: false, errorCode: 'unreachable' };
  }
}
