import { createId } from '@/domain/ids';
import type { Entity } from '@/domain/records';
import { pullRecords, requestJson, type Account } from '../../dev/api-client';
import { getDevTime } from '../../dev/clock';

/** Deletes a record as another device would. */
export async function pushDeletion(account: Account, entity: Entity, entityId: string) {
  const records = Object.values(await pullRecords(account)).flat();
  const baseVersionId = records.find(({ id }) => id === entityId)?.versionId;
  const op = {
    id: createId(),
    entity,
    entityId,
    op: 'delete',
    payload: null,
    baseVersionId,
    createdAt: getDevTime(),
  };
  await requestJson(account, 'POST', '/sync/push', { ops: [op] });
}
