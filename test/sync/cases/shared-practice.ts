import { createAccount, requestJson, type Account } from '../../../dev/api-client';
import { getSharedApiServer } from '../../support/api-server';
import { buildClient, buildHorse, buildPhoto, buildShoeConfig, buildVisit } from '../../support/factories';
import { openSyncDevice, syncInOrder } from '../../support/sync-device';

/** Returns two devices of a new account. Both hold one record of each kind, written a day ago. */
export async function openSharedPractice({ clockSkewMsOfA = 0 } = {}) {
  const account = await createAccount(getSharedApiServer().apiUrl);
  const deviceA = await openSyncDevice(account, { clockSkewMs: clockSkewMsOfA });
  const deviceB = await openSyncDevice(account);
  const client = buildClient();
  const horse = buildHorse(client.id);
  const shoeConfig = buildShoeConfig(horse.id, { size: '0' });
  const visit = buildVisit(horse.id);
  const photo = buildPhoto({ horseId: horse.id, visitId: visit.id });

  deviceA.backdateEdits(24);
  await deviceA.save({ client: [client], horse: [horse], shoeConfig: [shoeConfig], visit: [visit], photo: [photo] });
  await syncInOrder(deviceA, deviceB);
  return { account, deviceA, deviceB, client, horse, shoeConfig, visit, photo };
}

/** Ages the account's tombstones by `days`, then runs the purge job. */
export function purgeAfterDays({ apiUrl, email }: Account, days: number) {
  return requestJson({ apiUrl }, 'POST', '/dev/purge', { email, days });
}
