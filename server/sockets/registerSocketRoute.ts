import { normalizeIP } from '@fastify/rate-limit';
import websocketPlugin, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  MAX_FRAME_BYTES,
  parseFrame,
  pingMessageSchema,
  SOCKET_PATH,
  type SocketMessage,
} from '../../protocol/socket';
import { summarizeError } from '../../src/domain/errorLog/summarizeError';
import { SECOND_MS } from '../../src/domain/time';
import type { Clock } from '../clock';
import { TokenBucket, type RateLimit } from '../rateLimits';
import { Connection } from './Connection';
import { createMessageHandler, type MessageHandler } from './messageHandler';
import { startHeartbeat } from './startHeartbeat';

/** Applies to each socket, so the size of a class behind one address does not matter. */
export const FRAME_RATE_LIMIT: RateLimit = { maxCount: 100, windowMs: 5 * SECOND_MS };

/** RFC 6455, section 7.4.1. */
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Bounds the closing handshake, so that an unreachable phone cannot delay shutdown. */
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

const pingHandler = createMessageHandler(
  pingMessageSchema,
  (connection: Connection<SocketMessage>) => connection.sendMessage({ type: 'pong' }),
);

function serveSocket(
  socket: WebSocket,
  request: FastifyRequest,
  clock: Clock,
  handlers: MessageHandler[],
): void {
  const { log } = request.server;
  const connection = new Connection<SocketMessage>(socket, normalizeIP(request.ip));
  const frameBucket = new TokenBucket(FRAME_RATE_LIMIT, clock);

  function admitFrame(): boolean {
    if (socket.readyState !== socket.OPEN) return false;
    if (frameBucket.takeToken()) return true;
    connection.sendMessage({ type: 'error', errorCode: 'rate_limited' });
    socket.close(POLICY_VIOLATION_CLOSE_CODE);
    return false;
  }

  function reportError(error: unknown): void {
    log.error({ error: summarizeError(error) }, 'A message handler failed');
    connection.sendMessage({ type: 'error', errorCode: 'internal_error' });
  }

  socket.on('ping', admitFrame);
  socket.on('pong', admitFrame);
  socket.on('message', (payload, isBinary) => {
    if (!admitFrame()) return;
    const data = isBinary ? undefined : parseFrame(payload.toString());
    if (!handlers.some(handleData => handleData(connection, data, reportError))) {
      connection.sendMessage({ type: 'error', errorCode: 'invalid_message' });
    }
  });
  startHeartbeat(socket, clock, () => connection.isIdle());
}

/** Serves the WebSocket. Each message goes to the first of `featureHandlers` that accepts it. */
export async function registerSocketRoute(
  server: FastifyInstance,
  clock: Clock,
  featureHandlers: MessageHandler[],
): Promise<void> {
  const handlers = [...featureHandlers, pingHandler];
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await server.register(websocketPlugin, {
    options,
    // An oversized or malformed frame is the client's fault, so it is not logged.
    errorHandler: (_error, socket) => socket.close(),
  });
  server.get(SOCKET_PATH, { websocket: true }, (socket, request) =>
    serveSocket(socket, request, clock, handlers),
  );
}
