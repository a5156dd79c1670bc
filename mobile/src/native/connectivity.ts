import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../device/device.ts';

export function createConnectivityWatcher(apiUrl: string): Device['watchConnectivity'] {
  // The default probe calls Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return (listener) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) listener(false);
      // Reachability is unknown during each probe, and the last result holds meanwhile.
      else if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
    });
}
