import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

const addConnectionListener: NetworkMonitor['addConnectionListener'] = listener =>
  addEventListener(state => listener(state.isConnected !== false));

export function createDeviceNetwork(): NetworkMonitor {
  // The default reachability test sends requests to a third party's address.
  configure({ reachabilityShouldRun: () => false });
  let isConnected = true;
  // Listeners run in the order of registration, so later ones read the new value.
  addConnectionListener(nextIsConnected => (isConnected = nextIsConnected));
  return { isConnected: () => isConnected, addConnectionListener };
}
