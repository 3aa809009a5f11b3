import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@/platform/connectivity';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  // Online until NetInfo first reports, so that start-up does not show "Offline".
  let isOnline = true;

  // NetInfo's default reachability check polls a Google address, and the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
