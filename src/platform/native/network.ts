import type { Network } from '@/platform/network';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
  };
}
