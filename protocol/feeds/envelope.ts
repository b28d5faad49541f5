import { z } from 'zod';

export const attributionSchema = z.object({
  text: z.string(),
  url: z.url({ protocol: /^https?$/ }).nullable(),
});

export type Attribution = z.infer<typeof attributionSchema>;

/** The successful response of every feed. */
export const envelopeSchema = z.object({
  /** Lets the app compute ages without comparing its clock with the server's. */
  serverTimeMs: z.number(),
  attribution: attributionSchema,
  payload: z.unknown(),
});

export const FEED_REFUSAL_STATUSES = {
  invalid_request: 400,
  rate_limited: 429,
  internal_error: 500,
  /** The operator has not configured this feed. */
  not_available: 501,
  upstream_failed: 502,
  /** The first download from upstream is in progress. */
  preparing: 503,
  quota_exhausted: 503,
} as const;

export type FeedRefusalCode = keyof typeof FEED_REFUSAL_STATUSES;
