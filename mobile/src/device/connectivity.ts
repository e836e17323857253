import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Connectivity } from '../ports';

export function createConnectivity(): Connectivity {
  // By default, netinfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Not `isConnected`: it is also false for a network of unknown type, which must not block a tap.
    watchConnection: (listener) =>
      NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none)),
  };
}
