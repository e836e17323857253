import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports';

export function createConnectivity(): Connectivity {
  // By default, netinfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block a tap.
    watchConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
