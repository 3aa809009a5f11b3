import type { Network } from '@/platform/network';
import { createFailedWebSocket } from '../../dev/stand-ins/failed-web-socket';

/** Returns a network whose requests go to `handleRequest`. Without one, the server is unreachable. */
export function createFakeNetwork(
  handleRequest: Network['fetch'] = () => Promise.reject(new TypeError('Network request failed')),
): Network {
  return { apiUrl: 'https://api.pritchel.test', fetch: handleRequest, openWebSocket: createFailedWebSocket };
}
