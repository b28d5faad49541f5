import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '../../src/domain/time';
import type { Clock } from '../clock';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

const NORMAL_CLOSE_CODE = 1000;

/**
 * Pings `socket`, and terminates it if a ping is still unanswered when the next is due. Closes it
 * if `isIdle` is true at two pings in a row.
 */
export function startHeartbeat(socket: WebSocket, clock: Clock, isIdle: () => boolean): void {
  let isPongPending = false;
  let wasIdle = false;
  let cancelTimer = clock.startTimer(HEARTBEAT_INTERVAL_MS, sendPing);

  function sendPing(): void {
    if (isPongPending) return socket.terminate();
    if (wasIdle && isIdle()) return socket.close(NORMAL_CLOSE_CODE);
    wasIdle = isIdle();
    isPongPending = true;
    socket.ping();
    cancelTimer = clock.startTimer(HEARTBEAT_INTERVAL_MS, sendPing);
  }

  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => cancelTimer());
}
