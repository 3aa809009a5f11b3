import type { Schemas } from '@/api/client';
import { toInstant } from '@/domain/dates';
import type { Entity, RecordMetadata, Settings } from '@/domain/records';
import type { Clock } from '@/platform/clock';
import { ENTITIES, getInitialServerFields, listEditableFieldNames, RELATIONS } from '@/storage/records/entities';

type Op = Schemas['PushOp'] & { payload: Record<string, unknown> };
type Outcome = Pick<Schemas['PushResult'], 'status' | 'code'>;
type StoredRecord = RecordMetadata & Record<string, unknown>;

const PAGE_SIZE = 2_000;

function pickPayload(entity: Entity, source: object) {
  return Object.fromEntries(listEditableFieldNames(entity).map((fieldName) => [fieldName, source[fieldName]]));
}

/**
 * Returns a request handler for `/sync/push` and `/sync/pull` that keeps one account in memory. It has no
 * authentication, entitlement or purge, and validates only that a record has every field.
 */
export function createInMemorySyncServer(farrier: Settings, clock: Clock) {
  const entries = new Map<string, { entity: Entity; record: StoredRecord; sequence: number }>();
  const outcomesByOpId = new Map<string, Outcome>();
  let lastSequence = 0;

  const getNow = () => toInstant(clock.now());
  const findRecord = (id: unknown) => entries.get(String(id))?.record ?? null;

  function putRecord(entity: Entity, record: StoredRecord) {
    lastSequence += 1;
    entries.set(record.id, { entity, record, sequence: lastSequence });
  }

  function listChildren(entity: Entity, id: string) {
    return RELATIONS.filter(({ parent }) => parent === entity).flatMap(({ child, parentIdColumn }) =>
      [...entries.values()].filter((entry) => entry.entity === child && entry.record[parentIdColumn.name] === id),
    );
  }

  /** Moves `record`, and the descendants in its present deletion set, to the set `deletionId`. Null means live. */
  function moveToDeletionSet(entity: Entity, record: StoredRecord, deletionId: string | null) {
    putRecord(entity, { ...record, deleted: deletionId !== null, deletionId, deletedAt: deletionId && getNow() });
    if (record.deletionId === deletionId) return;
    for (const child of listChildren(entity, record.id)) {
      if (child.record.deletionId === record.deletionId) moveToDeletionSet(child.entity, child.record, deletionId);
    }
  }

  function keepLosingVersion({ id, entity, entityId }: Op, loser: object, winner: object) {
    const replacedPayload = pickPayload(entity, loser);
    if (entity === 'loadoutItem' || JSON.stringify(replacedPayload) === JSON.stringify(pickPayload(entity, winner)))
      return;
    const metadata = { id, versionId: id, updatedAt: getNow(), deleted: false, deletionId: null, deletedAt: null };
    putRecord('syncConflict', { ...metadata, entity, entityId, replacedPayload, replacedAt: getNow() });
  }

  function applyUpsert(op: Op, stored: StoredRecord | null, version: object): Outcome {
    const fields = pickPayload(op.entity, { ...stored, ...op.payload });
    if (!stored && op.baseVersionId) return { status: 'rejected', code: 'record_purged' };
    if (Object.values(fields).includes(undefined)) return { status: 'rejected', code: 'invalid_payload' };

    const parentIds = RELATIONS.filter(({ child }) => child === op.entity).map(
      ({ parentIdColumn }) => fields[parentIdColumn.name],
    );
    const parents = parentIds.filter((id) => id !== null).map(findRecord);
    const isOrphan = parents.includes(null);
    if (isOrphan && op.entity !== 'photo') return { status: 'rejected', code: 'parent_missing' };

    const deletionId = isOrphan ? null : (parents.find((parent) => parent.deleted)?.deletionId ?? null);
    const detachedFields = isOrphan ? { horseId: null, visitId: null } : {};
    const record = {
      ...getInitialServerFields(op.entity),
      deletionId: null,
      ...stored,
      ...fields,
      ...detachedFields,
      ...version,
    };
    moveToDeletionSet(op.entity, record as StoredRecord, deletionId);
    return { status: 'applied', code: isOrphan ? 'parent_missing' : deletionId && 'parent_deleted' };
  }

  function applyOp(op: Op): Outcome {
    const stored = findRecord(op.entityId);
    const isConditional = stored !== null && op.payload.onlyIfEmpty === true;
    const [updatedAt] = [isConditional ? stored.updatedAt : String(op.payload.updatedAt), getNow()].sort();
    const isConcurrent = stored !== null && stored.versionId !== op.baseVersionId;
    if (isConditional && (isConcurrent || listChildren(op.entity, op.entityId).some(({ record }) => !record.deleted))) {
      return { status: 'superseded', code: null };
    }
    if (isConcurrent && updatedAt + op.id < stored.updatedAt + stored.versionId) {
      if (op.op === 'upsert') keepLosingVersion(op, op.payload, stored);
      return { status: 'superseded', code: null };
    }

    const version = { id: op.entityId, versionId: op.id, updatedAt };
    if (isConcurrent && !stored.deleted) keepLosingVersion(op, stored, op.payload);
    if (op.op === 'upsert') return applyUpsert(op, stored, version);
    if (stored) moveToDeletionSet(op.entity, { ...stored, ...version }, op.id);
    return { status: 'applied', code: null };
  }

  function push(ops: Op[]) {
    const outcomes = ops.map((op) => {
      const outcome = outcomesByOpId.get(op.id) ?? applyOp(op);
      if (outcome.status !== 'rejected') outcomesByOpId.set(op.id, outcome);
      return outcome;
    });
    const results = ops.map(({ id, entityId }, index) => ({
      id,
      ...outcomes[index],
      message: null,
      record: findRecord(entityId),
    }));
    return { results, serverTime: getNow() };
  }

  function pull(since: number) {
    const changed = [...entries.values()].filter(({ sequence }) => sequence > since);
    const page = changed.sort((left, right) => left.sequence - right.sequence).slice(0, PAGE_SIZE);
    const cursor = page.at(-1)?.sequence ?? since;
    const changes = Object.fromEntries(
      ENTITIES.map((entity) => [
        entity === 'settings' ? entity : `${entity}s`,
        page.filter((entry) => entry.entity === entity).map(({ record }) => record),
      ]),
    );
    return {
      changes,
      cursor: String(cursor),
      changeSequence: cursor,
      hasMore: cursor < lastSequence,
      progress: cursor / lastSequence,
      serverTime: getNow(),
    };
  }

  putRecord('settings', { ...farrier });

  return async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    if (pathname === '/sync/push') return Response.json(push((await request.json()).ops));
    if (pathname === '/sync/pull') return Response.json(pull(Number(searchParams.get('since'))));
    return Response.json({ code: 'not_found', message: `no route ${pathname}` }, { status: 404 });
  };
}
