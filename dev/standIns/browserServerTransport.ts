import type { ServerTransport } from '../../src/services/server/ServerTransport';
import type { FakeNetwork } from './fakeNetwork';

/** The browser's `fetch` and `WebSocket`, which fail and disconnect while `network` is off. */
export function createBrowserServerTransport(
  network: FakeNetwork,
  baseUrl: string | null,
): ServerTransport {
  /** Calls `onDisconnect` immediately if the network is already off. */
  function addDisconnectListener(onDisconnect: () => void): () => void {
    return network.addConnectionListener(isConnected => {
      if (!isConnected) onDisconnect();
    });
  }

  class InterruptibleWebSocket extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Closing a socket that is still connecting fails it with an error event.
      const removeListener = addDisconnectListener(() => this.close());
      this.addEventListener('close', removeListener);
    }
  }

  function fetchWhileConnected(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    return new Promise((resolve, reject) => {
      const failRequest = () => reject(new TypeError('Network request failed'));
      if (!network.isConnected()) return failRequest();
      const removeListener = addDisconnectListener(failRequest);
      void fetch(input, init).then(resolve, reject).finally(removeListener);
    });
  }

  return { baseUrl, fetch: fetchWhileConnected, WebSocket: InterruptibleWebSocket };
}
