import { ConnectionError } from '@/api/errors';
import type { TransferRequest } from '@/platform/file-system';
import type { PhotoContext } from './photo-context';

/** Long enough for a 1 MB original at 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** Runs `send` for the API's `route` and the file at `path`. Throws `ConnectionError` when no response arrives. */
export async function runTransfer<Result>(
  { api, closeSignal }: PhotoContext,
  send: (request: TransferRequest) => Promise<Result>,
  route: string,
  path: string,
): Promise<Result> {
  if (closeSignal.aborted) throw new ConnectionError('account is closed');
  const controller = new AbortController();
  const timer = setTimeout(abortTransfer, TRANSFER_TIMEOUT_MS);
  function abortTransfer(): void {
    clearTimeout(timer);
    controller.abort();
  }
  closeSignal.addEventListener('abort', abortTransfer);
  try {
    return await send({ url: api.url + route, headers: api.headers, path, signal: controller.signal });
  } catch (cause) {
    throw new ConnectionError(`transfer for route ${route} got no response`, { cause });
  } finally {
    clearTimeout(timer);
    closeSignal.removeEventListener('abort', abortTransfer);
  }
}
