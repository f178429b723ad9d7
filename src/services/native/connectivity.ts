import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services';

export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setOnline(nextIsOnline: boolean): void {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Any HTTP status proves connectivity; sync reports server errors itself.
    reachabilityTest: async () => {
      // On Android, NetInfo's events still carry the system's own probe
      // result, which is false on networks that block that probe.
      setOnline(true);
      return true;
    },
  });

  // Both fields are null while unknown, which must not show as offline.
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    setOnline(isConnected !== false && isInternetReachable !== false),
  );

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
