import { z } from 'zod';
import { envelopeSchema, type Attribution } from '../../../protocol/feeds/envelope';
import type { Feed } from '../../../protocol/feeds/feeds';
import { SECOND_MS } from '../../domain/time';
import type { ServerTransport } from '../../services/server/ServerTransport';
import type { FeedResult } from './feedResult';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The refusals that the user sees as something other than "needs connection". */
const distinctRefusalSchema = z.object({ errorCode: z.enum(['not_available', 'preparing']) });

interface FeedResponse<Payload> {
  payload: Payload;
  attribution: Attribution;
  /** Add this to a time on the server's clock to get the same instant on the phone's. */
  clockOffsetMs: number;
}

/** Calls a feed. Throws only if `request` is invalid, so that a precise position is never sent. */
export async function requestFeed<Request, Payload>(
  { baseUrl, fetch }: ServerTransport,
  feed: Feed<Request, Payload>,
  request: Request,
): Promise<FeedResult<FeedResponse<Payload>>> {
  const body = JSON.stringify(feed.requestSchema.parse(request));
  if (baseUrl === null) return { error: 'not_available' };

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(baseUrl + feed.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body,
      signal: controller.signal,
    });
    const json: unknown = await response.json();
    if (!response.ok) {
      return { error: distinctRefusalSchema.safeParse(json).data?.errorCode ?? 'needs_connection' };
    }
    const { serverTimeMs, attribution, payload } = envelopeSchema.parse(json);
    const clockOffsetMs = Date.now() - serverTimeMs;
    return { data: { payload: feed.payloadSchema.parse(payload), attribution, clockOffsetMs } };
  } catch {
    return { error: 'needs_connection' };
  } finally {
    clearTimeout(timer);
  }
}
