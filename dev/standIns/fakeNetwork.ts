import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

export interface FakeNetwork extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      for (const listener of listeners) listener(isConnected);
    },
    addConnectionListener(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
  };
}
