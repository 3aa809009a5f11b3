import type { Api } from '@/api/client';
import type { QueuedOp } from '@/storage/queue/queue-ops';
import { listNextBatch } from '@/storage/queue/read-queue';
import { dropOvertakenOps, listOvertakenOps } from '@/storage/queue/rejected-ops';
import { recordFailedAttempt, settleOps } from '@/storage/queue/settle-ops';
import type { Store } from '@/storage/store';

async function pushBatch(store: Store, api: Api, batch: QueuedOp[]): Promise<void> {
  const ops = batch.map(({ id, entity, entityId, op, payload, baseVersionId, createdAt }) => {
    return { id, entity, entityId, op, payload, baseVersionId, createdAt };
  });
  try {
    const { results, serverTime } = await api.request((client) => client.POST('/sync/push', { body: { ops } }));
    store.clock.setServerTime(serverTime);
    await store.write((transaction) => settleOps(transaction, batch, results));
  } catch (error) {
    await store.write((transaction) => recordFailedAttempt(transaction, batch));
    throw error;
  }
}

async function pushBatchesOnce(store: Store, api: Api): Promise<void> {
  let batch = await store.read((db) => listNextBatch(db, 0));
  while (batch.length > 0) {
    await pushBatch(store, api, batch);
    const lastSequence = batch.at(-1)!.sequence;
    batch = await store.read((db) => listNextBatch(db, lastSequence));
  }
}

/** Sends the queue in order. Makes no request when it is empty. */
export async function pushQueue(store: Store, api: Api): Promise<void> {
  let hasOvertakenOps = (await store.read(listOvertakenOps)).length > 0;
  do {
    if (hasOvertakenOps) await store.write(dropOvertakenOps);
    await pushBatchesOnce(store, api);
    hasOvertakenOps = (await store.read(listOvertakenOps)).length > 0;
  } while (hasOvertakenOps);
}
