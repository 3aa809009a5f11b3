import type { Connectivity } from '@/platform/connectivity';
import type { Network } from '@/platform/network';
import { createInterruptibleNetwork } from './interruptible-network';

export function createPreviewNetwork(apiUrl: string, connectivity: Connectivity): Network {
  return createInterruptibleNetwork(
    { apiUrl, fetch: (request) => fetch(request), openWebSocket: (url) => new WebSocket(url) },
    connectivity,
  );
}
