/** The app's only way to the network. */
export interface ServerTransport {
  /** The address of our server, without a trailing slash; null in a build that has none. */
  baseUrl: string | null;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
}
