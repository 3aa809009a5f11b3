import { once } from 'node:events';
import { ConnectionError } from '@/api/errors';
import type { PhotoContext } from '@/sync/photos/photo-context';
import { runTransfer } from '@/sync/photos/transfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startStalledTransfer(closeSignal = new AbortController().signal) {
  const context = { api: { url: '', headers: {} }, closeSignal } as PhotoContext;
  return runTransfer(context, ({ signal }) => once(signal, 'abort').then(() => Promise.reject(signal.reason)), '', '');
}

test('a stalled transfer times out after two minutes', async () => {
  const transfer = startStalledTransfer();

  jest.advanceTimersByTime(120_000);

  await expect(transfer).rejects.toThrow(ConnectionError);
});

test('closing the account aborts a transfer', async () => {
  const closeController = new AbortController();
  const transfer = startStalledTransfer(closeController.signal);

  closeController.abort();

  await expect(transfer).rejects.toThrow(ConnectionError);
});
