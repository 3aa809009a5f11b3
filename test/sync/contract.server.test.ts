import { createApi } from '@/api/client';
import { toInstant } from '@/domain/dates';
import { createId } from '@/domain/ids';
import { createAccount } from '../../dev/api-client';
import { devClock } from '../../dev/clock';
import { createFakeNetwork } from '../fakes/network';
import { createInMemorySyncServer } from '../fakes/sync-server';
import { getSharedApiServer } from '../support/api-server';
import { buildClient, buildFarrier, buildHorse, buildPhoto, buildVisit } from '../support/factories';
import { createServerNetwork } from '../support/server-network';

const SERVERS = {
  'the in-memory server': async () =>
    createApi(createFakeNetwork(createInMemorySyncServer(buildFarrier(), devClock)), null),
  async 'the real server'() {
    const { apiUrl, token } = await createAccount(getSharedApiServer().apiUrl);
    return createApi(createServerNetwork(apiUrl), { token, onExpired: () => undefined });
  },
};

/** `hour` is the op's time on one day in the past. */
function buildUpsert(entity, { id: entityId, ...fields }, { hour = 8, base = null } = {}) {
  const updatedAt = toInstant(Date.UTC(2026, 0, 5, hour));
  const payload = { ...fields, updatedAt };
  return {
    id: createId(),
    entity,
    entityId,
    op: 'upsert',
    payload,
    baseVersionId: base?.id ?? null,
    createdAt: updatedAt,
  };
}

function buildDelete(base, hour = 9) {
  return { ...buildUpsert(base.entity, { id: base.entityId }, { hour, base }), op: 'delete' };
}

function buildConditionalDelete(base, hour = 9) {
  const deletion = buildDelete(base, hour);
  return { ...deletion, payload: { ...deletion.payload, onlyIfEmpty: true } };
}

describe.each(Object.entries(SERVERS))('%s', (_, connect) => {
  const client = buildClient();
  const horse = buildHorse(client.id);
  const visit = buildVisit(horse.id);
  const creations = [buildUpsert('client', client), buildUpsert('horse', horse), buildUpsert('visit', visit)];
  const [clientCreation, horseCreation, visitCreation] = creations;
  let api;

  const pushOps = async (...ops) => (await api.request((http) => http.POST('/sync/push', { body: { ops } }))).results;
  const pullPage = (since?: string) => api.request((http) => http.GET('/sync/pull', { params: { query: { since } } }));
  const editHorse = (notes, hour) => buildUpsert('horse', { ...horse, notes }, { hour, base: horseCreation });

  beforeEach(async () => {
    api = await connect();
    await pushOps(...creations);
  });

  test('returns a pushed record with its metadata', async () => {
    const metadata = { versionId: clientCreation.id, deleted: false, deletionId: null, deletedAt: null };

    expect((await pullPage()).changes.clients).toEqual([
      { ...client, ...metadata, updatedAt: '2026-01-05T08:00:00.000Z' },
    ]);
  });

  test('returns only the changes after the cursor', async () => {
    const { cursor } = await pullPage();
    await pushOps(editHorse('Thin soles', 9));

    expect(await pullPage(cursor)).toMatchObject({
      hasMore: false,
      changes: { clients: [], horses: [{ notes: 'Thin soles' }] },
    });
  });

  test('changes nothing when an op is replayed', async () => {
    await pushOps(editHorse('Thin soles', 9));

    expect(await pushOps(horseCreation)).toMatchObject([{ status: 'applied', record: { notes: 'Thin soles' } }]);
  });

  test('keeps the stored value of a field that the payload omits', async () => {
    const results = await pushOps(
      buildUpsert('horse', { id: horse.id, notes: 'Thin soles' }, { hour: 9, base: horseCreation }),
    );

    expect(results).toMatchObject([{ record: { name: 'Bramble', notes: 'Thin soles' } }]);
  });

  test.each([
    ['first', [editHorse('Earlier', 9), editHorse('Later', 10)]],
    ['last', [editHorse('Later', 10), editHorse('Earlier', 9)]],
  ])('keeps the earlier of two concurrent edits as a conflict when it arrives %s', async (_, edits) => {
    for (const edit of edits) await pushOps(edit);

    expect((await pullPage()).changes).toMatchObject({
      horses: [{ notes: 'Later' }],
      syncConflicts: [{ entity: 'horse', entityId: horse.id, replacedPayload: { notes: 'Earlier' } }],
    });
  });

  test('makes no conflict of two equal concurrent edits', async () => {
    await pushOps(editHorse('Same', 9), editHorse('Same', 10));

    expect((await pullPage()).changes.syncConflicts).toEqual([]);
  });

  test("clamps a future updatedAt to the server's time", async () => {
    const [{ record }] = await pushOps(editHorse('From the future', 100_000));

    expect(Date.parse(record.updatedAt)).toBeLessThanOrEqual(devClock.now());
  });

  test('rejects an invalid op alone', async () => {
    const results = await pushOps(buildUpsert('client', { id: createId() }), editHorse('Thin soles', 9));

    expect(results).toMatchObject([
      { status: 'rejected', code: 'invalid_payload', record: null },
      { status: 'applied' },
    ]);
  });

  test('rejects an edit of a record that it does not have', async () => {
    const results = await pushOps(buildUpsert('client', buildClient(), { base: clientCreation }));

    expect(results).toMatchObject([{ status: 'rejected', code: 'record_purged' }]);
  });

  test('rejects a visit whose horse it does not have', async () => {
    expect(await pushOps(buildUpsert('visit', buildVisit(createId())))).toMatchObject([
      { status: 'rejected', code: 'parent_missing' },
    ]);
  });

  test('unassigns a photo whose horse it does not have', async () => {
    const results = await pushOps(buildUpsert('photo', buildPhoto({ horseId: createId() })));

    expect(results).toMatchObject([{ status: 'applied', code: 'parent_missing', record: { horseId: null } }]);
  });

  test("cascades a delete under the op's id", async () => {
    const deletion = buildDelete(clientCreation);
    await pushOps(deletion);

    expect((await pullPage()).changes.visits).toMatchObject([{ deleted: true, deletionId: deletion.id }]);
  });

  test("puts a record that arrives under a deleted parent in the parent's set", async () => {
    const deletion = buildDelete(horseCreation);

    const [, result] = await pushOps(deletion, buildUpsert('visit', buildVisit(horse.id)));

    expect(result).toMatchObject({ status: 'applied', code: 'parent_deleted', record: { deletionId: deletion.id } });
  });

  test('revives the deletion set when an upsert wins over its root', async () => {
    await pushOps(buildDelete(horseCreation, 9), editHorse('Thin soles', 10));

    expect((await pullPage()).changes.visits).toMatchObject([{ deleted: false, deletionId: null }]);
  });

  describe('a delete with onlyIfEmpty', () => {
    const visitEdit = buildUpsert('visit', { ...visit, notes: 'Toe crack' }, { hour: 9, base: visitCreation });

    test('applies to a record whose descendants are all deleted', async () => {
      const [, result] = await pushOps(buildDelete(visitCreation), buildConditionalDelete(horseCreation));

      expect(result).toMatchObject({ status: 'applied', record: { deleted: true } });
    });

    test('is superseded by a live descendant', async () => {
      expect(await pushOps(buildConditionalDelete(horseCreation))).toMatchObject([
        { status: 'superseded', record: { deleted: false } },
      ]);
    });

    test.each([
      ['first', [visitEdit, buildConditionalDelete(visitCreation, 10)]],
      ['last', [buildConditionalDelete(visitCreation, 10), visitEdit]],
    ])('loses to an earlier concurrent edit that arrives %s, with no conflict', async (_, ops) => {
      for (const op of ops) await pushOps(op);

      expect((await pullPage()).changes).toMatchObject({
        visits: [{ deleted: false, notes: 'Toe crack' }],
        syncConflicts: [],
      });
    });
  });
});
