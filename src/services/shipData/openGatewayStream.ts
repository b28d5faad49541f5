import { createLineSplitter } from '../../domain/nmea/createLineSplitter';
import type { GatewayAddress } from '../../domain/nmea/gatewayAddress';
import { SECOND_MS } from '../../domain/time';
import type { TcpClient, TcpSocket } from './TcpClient';

export const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
/** A socket reports nothing when the phone leaves the Wi-Fi's range, so silence counts as a loss. */
export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
export const MIN_RECONNECT_DELAY_MS = SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

interface StreamListener {
  onConnect(): void;
  onLine(line: string): void;
  /** Also reports an attempt that fails. */
  onDisconnect(error?: unknown): void;
}

/** Reads lines from `address`, and reconnects with exponential backoff. Returns its stop function. */
export function openGatewayStream(
  client: TcpClient,
  address: GatewayAddress,
  listener: StreamListener,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let currentSocket: TcpSocket | null = null;

  /** The connect timeout, the idle timeout and the reconnection delay never overlap. */
  function resetTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(timer);
    socket?.destroy();
  }

  function scheduleReconnection(error?: unknown): void {
    closeSocket();
    resetTimer(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    listener.onDisconnect(error);
  }

  function openSocket(): void {
    const splitLines = createLineSplitter(listener.onLine);
    resetTimer(scheduleReconnection, CONNECT_TIMEOUT_MS);
    const socket = client.createConnection(address, () => {
      if (socket !== currentSocket) return;
      resetTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      listener.onConnect();
    });
    currentSocket = socket;
    socket.setEncoding('latin1');
    socket.on('data', chunk => {
      if (socket !== currentSocket) return;
      resetTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      splitLines(String(chunk));
    });
    socket.on('error', error => socket === currentSocket && scheduleReconnection(error));
    socket.on('close', () => socket === currentSocket && scheduleReconnection());
  }

  openSocket();
  return closeSocket;
}
