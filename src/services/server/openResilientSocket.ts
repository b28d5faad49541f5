import ReconnectingWebSocket from 'partysocket/ws';
import { buildSocketUrl, parseFrame } from '../../../protocol/socket';
import { SECOND_MS } from '../../domain/time';
import type { ServerTransport } from './ServerTransport';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_RETRY_DELAY_MS = 400;
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Silence after which a ping is sent: when idle, and after sending a message. */
const IDLE_PING_DELAY_MS = 6 * SECOND_MS;
const REPLY_PING_DELAY_MS = SECOND_MS;
const PONG_TIMEOUT_MS = 4 * SECOND_MS;

interface SocketOptions extends Pick<ServerTransport, 'WebSocket'> {
  baseUrl: string;
  /** Called for the first connection and for each reconnection. */
  onOpen(): void;
  onDisconnect?(): void;
  onMessage(data: unknown): void;
  onError(error: unknown): void;
}

export interface ResilientSocket<Message> {
  /** Discards `message` while disconnected. */
  sendMessage(message: Message): void;
  closeSocket(): void;
}

/** Opens a socket that reconnects with backoff, also when Wi-Fi fails without closing it. */
export function openResilientSocket<Message>(options: SocketOptions): ResilientSocket<Message> {
  const socket = new ReconnectingWebSocket(buildSocketUrl(options.baseUrl), null, {
    WebSocket: options.WebSocket,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    // Jitter keeps a whole class from retrying at the same instant.
    minReconnectionDelay: MIN_RETRY_DELAY_MS * (1 + Math.random()),
    maxReconnectionDelay: MAX_RETRY_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    maxEnqueuedMessages: 0,
  });
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePing(delayMs: number): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      socket.send(JSON.stringify({ type: 'ping' }));
      heartbeatTimer = setTimeout(() => socket.reconnect(), PONG_TIMEOUT_MS);
    }, delayMs);
  }

  socket.onopen = () => {
    schedulePing(IDLE_PING_DELAY_MS);
    options.onOpen();
  };
  socket.onmessage = event => {
    schedulePing(IDLE_PING_DELAY_MS);
    options.onMessage(parseFrame(String(event.data)));
  };
  socket.onerror = event =>
    options.onError(event.error ?? new Error('The socket connection failed'));
  socket.onclose = () => {
    clearTimeout(heartbeatTimer);
    options.onDisconnect?.();
  };

  return {
    sendMessage(message) {
      const isSent = socket.send(JSON.stringify(message));
      if (isSent) schedulePing(REPLY_PING_DELAY_MS);
    },
    closeSocket() {
      clearTimeout(heartbeatTimer);
      socket.onmessage = null;
      socket.onerror = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
