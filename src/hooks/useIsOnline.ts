import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** True while the device has a network, whether or not the server can be reached through it. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.addConnectionListener, network.isConnected);
}
