import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOST } from '../ports';

const POLL_INTERVAL_MS = 100;

/** Binds and releases `port`, then returns it. Port 0 picks a free one. Rejects if `port` is in use. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Resolves with the first response from `url`, retrying refused connections until `signal` aborts. */
export async function waitForResponse(url: string, signal = AbortSignal.timeout(120_000)): Promise<Response> {
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No response from ${url}`, { cause: signal.reason });
}
