import { createId } from '@/domain/ids';
import type { Entity } from '@/domain/records';
import { pullRecords, requestJson, type Account } from '../../dev/api-client';
import { getDevTime } from '../../dev/clock';

export async function pushDeleteOp(
  account: Account,
  entity: Entity,
  entityId: string,
  baseVersionId: string | null,
): Promise<void> {
  const op = { id: createId(), entity, entityId, op: 'delete', payload: null, baseVersionId, createdAt: getDevTime() };
  await requestJson(account, 'POST', '/sync/push', { ops: [op] });
}

/** Deletes a record as another device would that has its latest version. */
export async function pushDeletion(account: Account, entity: Entity, entityId: string): Promise<void> {
  const records = Object.values(await pullRecords(account)).flat();
  await pushDeleteOp(account, entity, entityId, records.find(({ id }) => id === entityId)?.versionId ?? null);
}
