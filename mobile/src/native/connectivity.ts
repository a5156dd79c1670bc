import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Device } from '../device/device.ts';

export function createConnectivityWatcher(apiUrl: string): Device['watchConnectivity'] {
  NetInfo.configure({
    // The default probe calls Google.
    reachabilityUrl: `${apiUrl}/healthz`,
    // Any status proves a connection: a 429 or 503 is a server error, which the screens report with Retry.
    reachabilityTest: () => Promise.resolve(true),
  });

  return (listener) => {
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) listener(false);
      // Reachability is unknown during each probe, and the last result holds meanwhile.
      else if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
    });
    // A suspended app receives no network events.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
