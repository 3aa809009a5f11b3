/** Shows that the write path refuses a lapsed farrier, and that no module changes a synced table around it. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SubscriptionRequiredError } from '@/domain/entitlement';
import { saveEntitlement } from '@/storage/account/entitlement';
import { ENTITIES, getEntityTable } from '@/storage/records/entities';
import * as writePath from '@/storage/records/write';
import * as syncedTables from '@/storage/schema/records';
import { syncOps } from '@/storage/schema/sync';
import type { Store, Transaction } from '@/storage/store';
import { buildClient, buildHorse } from '../support/factories';
import { openTestStore } from '../support/store';

const client = buildClient();
const deletedClient = buildClient();

// A function added to the write path has no entry here, which fails its test.
const WRITE_CALLS: Record<string, (transaction: Transaction) => Promise<void>> = {
  saveRecords: (transaction) => writePath.saveRecords(transaction, 'horse', [buildHorse(client.id)]),
  updateRecords: (transaction) => writePath.updateRecords(transaction, 'client', [{ id: client.id, name: 'Renamed' }]),
  deleteRecords: (transaction) => writePath.deleteRecords(transaction, 'client', [client.id]),
  restoreRecords: (transaction) => writePath.restoreRecords(transaction, 'client', [deletedClient.id]),
};

/** The write path itself, and the modules that store what the server sent. */
const SYNCED_TABLE_WRITERS = [
  /^storage\/records\/(write|cascade)\.ts$/,
  /^storage\/replica\//,
  /^storage\/queue\/(settle|rejected)-ops\.ts$/,
  /^storage\/account\/entitlement\.ts$/,
  /^sync\/account\.ts$/,
];

const SYNCED_TABLE = `(${Object.keys(syncedTables).join('|')}|table|getEntityTable)\\b`;
const UNGUARDED_WRITE_PATTERN = new RegExp(
  [
    `\\.(insert|update|delete)\\(\\s*${SYNCED_TABLE}`,
    `upsertRows\\(\\s*\\w+,\\s*${SYNCED_TABLE}`,
    `(insert into|update|delete from) \\$\\{${SYNCED_TABLE}`,
    `from '.*/(cascade|apply-records)'`,
  ].join('|'),
  'i',
);

function readAllRows(store: Store) {
  const tables = [...ENTITIES.map(getEntityTable), syncOps];
  return store.read((db) => Promise.all(tables.map((table) => db.select().from(table))));
}

test.each(Object.keys(writePath))('%s refuses a lapsed farrier and changes nothing', async (functionName) => {
  const store = await openTestStore({ client: [client, deletedClient], horse: [buildHorse(client.id)] });
  await store.write(async (transaction) => {
    await writePath.deleteRecords(transaction, 'client', [deletedClient.id]);
    await saveEntitlement(transaction, {
      entitlement: 'expired',
      entitlementExpiresAt: null,
      trialEndsAt: transaction.now,
    });
  });
  const expectedRows = await readAllRows(store);

  await expect(store.write(WRITE_CALLS[functionName])).rejects.toThrow(SubscriptionRequiredError);

  expect(await readAllRows(store)).toEqual(expectedRows);
});

test('no other module writes to a synced table', () => {
  const sourceDirectory = path.join(__dirname, '../../src');
  const writers = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .filter((file) => UNGUARDED_WRITE_PATTERN.test(readFileSync(path.join(sourceDirectory, file), 'utf8')));

  expect(writers).toContain('storage/records/write.ts');
  expect(writers.filter((file) => !SYNCED_TABLE_WRITERS.some((pattern) => pattern.test(file)))).toEqual([]);
});
