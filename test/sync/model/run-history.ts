import { addDays } from '@/domain/dates';
import { createAccount, setEntitlement } from '../../../dev/api-client';
import { buildClient, buildHorse, buildVisit } from '../../support/factories';
import {
  dropRequest,
  dropResponse,
  openSyncDevice,
  syncInOrder,
  type Interceptor,
  type SyncDevice,
} from '../../support/sync-device';
import { DEVICE_COUNT, type Action, type MODEL_ENTITIES } from './actions';

type ModelEntity = (typeof MODEL_ENTITIES)[number];

/** Every saved edit writes notes that no other edit writes, so the notes identify it. */
export interface EditLog {
  savedNotes: string[];
  /** Notes that a device was showing when it wrote over them. */
  overwrittenNotes: Set<string>;
}

async function chooseRecord(device: SyncDevice, entity: ModelEntity, index: number, isDeleted = false) {
  const rows = (await device.listRows(entity)).filter((row) => row.deleted === isDeleted);
  return rows[index % rows.length] as { id: string; notes: string } | undefined;
}

function logEdit(log: EditLog): string {
  log.savedNotes.push(`edit ${log.savedNotes.length}`);
  return log.savedNotes.at(-1);
}

async function createRecord(
  device: SyncDevice,
  log: EditLog,
  entity: ModelEntity,
  parentIndex: number,
  dayIndex: number,
) {
  if (entity === 'client') return device.save({ client: [buildClient({ notes: logEdit(log) })] });
  const parent = await chooseRecord(device, entity === 'horse' ? 'client' : 'horse', parentIndex);
  if (!parent) return;
  if (entity === 'horse') return device.save({ horse: [buildHorse(parent.id, { notes: logEdit(log) })] });
  return device.save({
    visit: [buildVisit(parent.id, { notes: logEdit(log), date: addDays('2026-11-01', dayIndex) })],
  });
}

async function editRecord(device: SyncDevice, log: EditLog, entity: ModelEntity, recordIndex: number) {
  const record = await chooseRecord(device, entity, recordIndex);
  if (!record) return;
  log.overwrittenNotes.add(record.notes);
  await device.update(entity, { id: record.id, notes: logEdit(log) });
}

async function syncIgnoringFailure(device: SyncDevice) {
  await device.sync().catch(() => undefined);
  device.network.clearInterceptors();
}

async function runAction(device: SyncDevice, log: EditLog, action: Action) {
  switch (action.type) {
    case 'create':
      return createRecord(device, log, action.entity, action.recordIndex, action.dayIndex);
    case 'edit':
      return editRecord(device, log, action.entity, action.recordIndex);
    case 'moveHorse': {
      const horse = await chooseRecord(device, 'horse', action.recordIndex);
      const client = await chooseRecord(device, 'client', action.clientIndex);
      return horse && client && device.update('horse', { id: horse.id, clientId: client.id });
    }
    case 'delete':
    case 'restore': {
      const record = await chooseRecord(device, action.entity, action.recordIndex, action.type === 'restore');
      return record && device[action.type](action.entity, record.id);
    }
    case 'sync':
      return syncIgnoringFailure(device);
    case 'syncWithFault': {
      const interceptors: Record<typeof action.fault, Interceptor> = {
        lostRequest: dropRequest,
        lostResponse: dropResponse,
        kill: (forward) => forward().finally(device.restart),
        editInFlight: (forward) => forward().finally(() => editRecord(device, log, 'horse', 0)),
      };
      device.network.interceptNext(action.path, interceptors[action.fault]);
      return syncIgnoringFailure(device);
    }
    case 'setOnline':
      return device.device.connectivity.setOnline(action.isOnline);
    case 'skewClock':
      device.clock.skewMs = action.skewMs;
      return;
    case 'restart':
      return device.restart();
  }
}

/** Runs `actions` on the devices of a new account, then lets every device sync until nothing is left to exchange. */
export async function runHistory(apiUrl: string, actions: Action[]) {
  const account = await createAccount(apiUrl);
  await setEntitlement(account, { trialEndsAt: '2099-01-01T00:00:00.000Z', entitlementExpiresAt: null });
  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => openSyncDevice(account)));
  const log: EditLog = { savedNotes: [], overwrittenNotes: new Set() };
  for (const entity of ['client', 'client', 'horse', 'visit'] as const)
    await createRecord(devices[0], log, entity, 0, 0);
  await syncInOrder(...devices);

  for (const action of actions) await runAction(devices[action.deviceIndex], log, action);

  devices.forEach(({ device }) => device.connectivity.setOnline(true));
  await syncInOrder(...devices, ...devices);
  return { devices, newDevice: await openSyncDevice(account), log };
}
