import type { Connectivity } from '@/platform/connectivity';
import type { Network } from '@/platform/network';
import { createFailedWebSocket } from './failed-web-socket';

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** Wraps `network` so that requests reject and WebSockets close while `connectivity` is offline. */
export function createInterruptibleNetwork(network: Network, connectivity: Connectivity): Network {
  const subscribeToOffline = (listener: () => void) => connectivity.subscribe((isOnline) => !isOnline && listener());

  return {
    apiUrl: network.apiUrl,
    fetch(request) {
      if (!connectivity.isOnline()) return Promise.reject(createNetworkError());
      // An interrupted request may still reach the server, as on a phone.
      return new Promise((resolve, reject) => {
        const unsubscribe = subscribeToOffline(() => reject(createNetworkError()));
        network.fetch(request).then(resolve, reject).finally(unsubscribe);
      });
    },
    openWebSocket(url) {
      if (!connectivity.isOnline()) return createFailedWebSocket();
      const socket = network.openWebSocket(url);
      const unsubscribe = subscribeToOffline(() => socket.close());
      socket.addEventListener('close', () => unsubscribe());
      return socket;
    },
  };
}
