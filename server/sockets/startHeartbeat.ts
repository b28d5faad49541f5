import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '../../src/domain/time';
import type { Clock } from '../clock';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

/** Pings `socket`, and terminates it if a ping is still unanswered when the next is due. */
export function startHeartbeat(socket: WebSocket, clock: Clock): void {
  let isPongPending = false;
  let cancelTimer = clock.startTimer(HEARTBEAT_INTERVAL_MS, sendPing);

  function sendPing(): void {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
    cancelTimer = clock.startTimer(HEARTBEAT_INTERVAL_MS, sendPing);
  }

  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => cancelTimer());
}
