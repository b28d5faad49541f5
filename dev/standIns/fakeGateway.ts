import type { GatewayAddress } from '../../src/domain/nmea/gatewayAddress';
import type { TcpClient } from '../../src/services/shipData/TcpClient';

type SocketListeners = Partial<Record<'data' | 'error' | 'close', (value?: unknown) => void>>;

/** A gateway in memory, which answers at every address. It opens no socket. */
export interface FakeGateway extends TcpClient {
  /** The address of each connection attempt. */
  listAttempts(): GatewayAddress[];
  isConnected(): boolean;
  /** Delivers `text` as one chunk, if a client is connected. */
  sendText(text: string): void;
  /** With false, closes the connection and refuses new ones. */
  setReachable(isReachable: boolean): void;
}

export function createFakeGateway(): FakeGateway {
  const attempts: GatewayAddress[] = [];
  let connection: SocketListeners | null = null;
  let isReachable = true;

  return {
    createConnection(address, onConnect) {
      const listeners: SocketListeners = {};
      let isDestroyed = false;
      attempts.push(address);
      void Promise.resolve().then(() => {
        if (isDestroyed) return;
        if (!isReachable) return listeners.error?.(new Error('ECONNREFUSED'));
        connection = listeners;
        onConnect();
      });
      return {
        setEncoding() {},
        on: (event: string, listener: unknown) => Object.assign(listeners, { [event]: listener }),
        destroy() {
          isDestroyed = true;
          if (connection === listeners) connection = null;
        },
      };
    },
    listAttempts: () => [...attempts],
    isConnected: () => connection !== null,
    sendText: text => connection?.data?.(text),
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (!isReachable) connection?.close?.();
    },
  };
}
