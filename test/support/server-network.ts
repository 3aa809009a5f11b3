import NodeWebSocket from 'ws';
import type { Network } from '@/platform/network';

/** Returns a network that reaches the real API at `apiUrl`. */
export function createServerNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    // `ws` throws an error event that has no listener, whereas a phone's WebSocket ignores it.
    openWebSocket: (url) => new NodeWebSocket(url).on('error', () => undefined) as unknown as WebSocket,
  };
}
