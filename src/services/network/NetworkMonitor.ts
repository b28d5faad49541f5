export interface NetworkMonitor {
  isConnected(): boolean;
  /** Reports the current state and each change. Returns a function that removes the listener. */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}
