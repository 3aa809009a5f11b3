import type { SqlConnection } from '@/platform/sql';
import migrations from '@/storage/migrations/statements.json';
import { listPhotoUploads } from '@/storage/photos/photo-uploads';
import { listPendingIds } from '@/storage/queue/read-queue';
import { openStore } from '@/storage/store';
import { createFakeClock } from '../fakes/clock';
import { createFakeSqlDriver } from '../fakes/sql';

const FIRST_VERSION_WITH_UPLOADS = 4;
const earlierVersions = [...migrations.keys()].slice(1);

/** Returns a database as a release with the first `version` migrations left it. */
async function openDatabaseAtVersion(version: number): Promise<SqlConnection> {
  const connection = await createFakeSqlDriver().open('test');
  for (const statement of migrations.slice(0, version).flat()) await connection.execute(statement, []);
  await connection.execute(`PRAGMA user_version = ${version}`, []);
  return connection;
}

test.each(earlierVersions)('a queued op survives an upgrade from version %i', async (version) => {
  const connection = await openDatabaseAtVersion(version);
  await connection.execute(
    `insert into syncOps (id, entity, entityId, op, payload, createdAt, changesDeletion, attempts)
    values ('op-id', 'client', 'client-id', 'delete', '{}', '2027-01-11T09:00:00.000Z', 1, 0)`,
    [],
  );

  const store = await openStore(connection, createFakeClock());

  expect(await store.read((db) => listPendingIds(db, 'client'))).toEqual(['client-id']);
});

test.each(earlierVersions.filter((version) => version >= FIRST_VERSION_WITH_UPLOADS))(
  'a waiting upload stays queued after an upgrade from version %i',
  async (version) => {
    const connection = await openDatabaseAtVersion(version);
    await connection.execute(
      "insert into photoUploads (photoId, isCompressed, failureCount) values ('photo-id', 1, 2)",
      [],
    );

    const store = await openStore(connection, createFakeClock());

    expect(await store.read(listPhotoUploads)).toEqual([
      { photoId: 'photo-id', isCompressed: true, failureCount: 2, rejectionCode: null },
    ]);
  },
);
