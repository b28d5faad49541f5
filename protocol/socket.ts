import { z } from 'zod';

export const SOCKET_PATH = '/ws';

/** The server closes a socket that sends a larger frame. */
export const MAX_FRAME_BYTES = 16_384;

/** The refusals that any message can receive, whichever feature it belongs to. */
export const SOCKET_ERROR_CODES = ['invalid_message', 'rate_limited', 'internal_error'] as const;

/** The app's heartbeat. JavaScript on a phone can neither send nor observe WebSocket pings. */
export const pingMessageSchema = z.object({ type: z.literal('ping') });

export type SocketMessage =
  { type: 'pong' } | { type: 'error'; errorCode: (typeof SOCKET_ERROR_CODES)[number] };

export function buildSocketUrl(baseUrl: string): string {
  return baseUrl.replace(/^http/, 'ws') + SOCKET_PATH;
}

/** Returns undefined, which no message schema accepts, if `text` is not JSON. */
export function parseFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
