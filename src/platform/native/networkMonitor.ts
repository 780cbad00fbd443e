import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The library's reachability check polls a Google server. The app probes its own API instead.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) => {
        if (isConnected !== null) listener(isConnected);
      }),
  };
}
