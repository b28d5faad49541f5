import { connect, type Socket } from 'node:net';
import { createLineSplitter } from '../../../src/domain/nmea/createLineSplitter';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { CancelTimer } from '../../clock';
import type { UpstreamContext } from '../upstream/UpstreamContext';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
/** A connection can stay open for days without delivering anything. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

export interface TcpAddress {
  host: string;
  port: number;
}

export interface LineStream {
  /** Resolves when the first connection has opened or failed. */
  firstAttempt: Promise<void>;
  isConnected(): boolean;
  close(): void;
}

/** Reads lines from `address`, and reconnects with exponential backoff until it is closed. */
export function openLineStream(
  address: TcpAddress,
  onLine: (line: string) => void,
  { clock, logFailure }: UpstreamContext,
): LineStream {
  let cancelTimer: CancelTimer | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isClosed = false;
  let currentSocket = openSocket();

  /** The connect timeout, the idle timeout and the reconnection delay never overlap. */
  function restartTimer(delayMs: number, onTimeout: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(delayMs, onTimeout);
  }

  function scheduleReconnection(): void {
    if (isClosed) return;
    restartTimer(reconnectDelayMs, () => (currentSocket = openSocket()));
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): Socket {
    const socket = connect(address).setEncoding('latin1');
    const restartTimeout = (timeoutMs: number) =>
      restartTimer(timeoutMs, () => socket.destroy(new Error(`timeout after ${timeoutMs} ms`)));
    const splitLines = createLineSplitter(onLine);

    restartTimeout(CONNECT_TIMEOUT_MS);
    socket.on('connect', () => restartTimeout(IDLE_TIMEOUT_MS));
    socket.on('data', (text: string) => {
      restartTimeout(IDLE_TIMEOUT_MS);
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      splitLines(text);
    });
    socket.on('error', (error: NodeJS.ErrnoException) =>
      logFailure('ais', error.code ?? error.message),
    );
    socket.on('end', () => logFailure('ais', 'connection closed'));
    socket.on('close', scheduleReconnection);
    return socket;
  }

  return {
    firstAttempt: new Promise(resolve =>
      currentSocket.once('connect', resolve).once('close', () => resolve()),
    ),
    isConnected: () => currentSocket.readyState === 'open',
    close() {
      isClosed = true;
      cancelTimer?.();
      currentSocket.destroy();
    },
  };
}
