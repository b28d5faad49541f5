import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

export function createDeviceNetwork(): NetworkMonitor {
  // The default reachability test sends requests to a third party's address.
  configure({ reachabilityShouldRun: () => false });
  return {
    addConnectionListener: listener =>
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
