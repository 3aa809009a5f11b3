import fc from 'fast-check';
import { listRecentDeletions } from '@/storage/sync-reports/recently-deleted';
import { getSharedApiServer } from '../../support/api-server';
import { closeSyncDevices, type SyncDevice } from '../../support/sync-device';
import { history, MODEL_ENTITIES } from './actions';
import { runHistory } from './run-history';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS_PER_HISTORY = 20_000;

async function readState(device: SyncDevice) {
  const dueDates = (await device.listDueHorses()).map(({ id, nextDueDate }) => `${id} ${nextDueDate}`).sort();
  const rows = await Promise.all([...MODEL_ENTITIES, 'syncConflict' as const].map(device.listRows));
  return { rows, dueDates, pendingCount: (await device.getSummary()).pendingCount };
}

/** Returns the notes that the app shows, or can bring back from Recently deleted or Replaced edits. */
async function listReachableNotes(device: SyncDevice) {
  const { store } = device.getAccount();
  const deletions = await store.read((db) => listRecentDeletions(db, store.clock.now()));
  const restorableDeletionIds = deletions.map(({ subject }) => subject.record.deletionId);
  const rows = (await Promise.all(MODEL_ENTITIES.map(device.listRows))).flat();
  const reachableRows = rows.filter((row) => !row.deleted || restorableDeletionIds.includes(row.deletionId));
  const { replacedEdits } = await device.getReport();
  return [...reachableRows, ...replacedEdits.map((edit) => edit.replacedPayload)].map(({ notes }) => notes);
}

test(
  'after any history, all devices agree and no saved edit is lost',
  async () => {
    const property = fc.asyncProperty(history, async (actions) => {
      const { devices, newDevice, log } = await runHistory(getSharedApiServer().apiUrl, actions);

      const serverState = await readState(newDevice);
      for (const device of devices) expect(await readState(device)).toEqual(serverState);

      const reachableNotes = await listReachableNotes(newDevice);
      const lostNotes = log.savedNotes.filter(
        (notes) => !reachableNotes.includes(notes) && !log.overwrittenNotes.has(notes),
      );
      expect(lostNotes).toEqual([]);
    });

    await fc.assert(property.afterEach(closeSyncDevices), {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      includeErrorInReport: true,
    });
  },
  HISTORY_COUNT * TIMEOUT_MS_PER_HISTORY,
);
