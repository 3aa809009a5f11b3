import { groupBy, indexById } from '@/domain/collections';
import type { Entity, RecordByEntity } from '@/domain/records';
import type { Database } from '@/storage/database';
import type { RecordKey } from '@/storage/records/entities';
import { listStoredRecords } from '@/storage/records/find';

/** A record, deleted or not, with what it takes to name it. */
export type RecordSubject = {
  [E in Entity]: {
    entity: E;
    record: RecordByEntity[E];
    /** The name of the record's client or horse; null when it has none or that one was purged. */
    parentName: string | null;
  };
}[Entity];

interface References {
  clientId?: string;
  horseId?: string | null;
  horseIds?: string[];
}

/** Returns the names of the clients and horses that `records` refer to, by id. */
export async function getReferencedNames(db: Database, records: readonly object[]): Promise<Record<string, string>> {
  const clientIds = records.flatMap((record: References) => record.clientId ?? []);
  const horseIds = records.flatMap((record: References) => record.horseId ?? record.horseIds ?? []);
  const referencedRecords = [
    ...(await listStoredRecords(db, 'client', clientIds)),
    ...(await listStoredRecords(db, 'horse', horseIds)),
  ];
  return Object.fromEntries(referencedRecords.map(({ id, name }) => [id, name]));
}

/** Adds its record to each of `items`, in order. An item whose record is not stored is left out. */
export async function attachSubjects<Item extends RecordKey>(
  db: Database,
  items: readonly Item[],
): Promise<(Item & { subject: RecordSubject })[]> {
  if (items.length === 0) return [];
  const records: RecordByEntity[Entity][] = [];
  for (const [entity, entityItems] of groupBy(items, (item) => item.entity)) {
    const ids = entityItems.map(({ entityId }) => entityId);
    records.push(...(await listStoredRecords(db, entity, ids)));
  }
  const recordsById = indexById(records);
  const names = await getReferencedNames(db, records);

  return items.flatMap((item) => {
    const record = recordsById.get(item.entityId);
    if (!record) return [];
    const { clientId, horseId } = record as References;
    const parentName = names[clientId ?? horseId ?? ''] ?? null;
    return [{ ...item, subject: { entity: item.entity, record, parentName } as RecordSubject }];
  });
}
