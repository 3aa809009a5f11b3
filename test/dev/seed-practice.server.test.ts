import { createAccount, pullRecords, pushRecords } from '../../dev/api-client';
import { seedPractice } from '../../dev/seed/seed-practice';
import { getSharedApiServer } from '../support/api-server';

const size = { clientCount: 2, horseCount: 3, appointmentCount: 6, visitCount: 5, photoCount: 7, yearCount: 1 };

async function createSeededAccount() {
  const account = await createAccount(getSharedApiServer().apiUrl);
  await seedPractice(account, size);
  return account;
}

describe('seedPractice', () => {
  test('uploads a file for every photo', async () => {
    const { photos } = await pullRecords(await createSeededAccount());

    expect(photos.filter((photo) => photo.remotePath !== null)).toHaveLength(7);
  });

  test('changes nothing when it runs again after an edit', async () => {
    const account = await createSeededAccount();
    const { clients } = await pullRecords(account);
    await pushRecords(account, { client: [{ ...clients[0], name: 'Hannah Hartley' }] });
    const recordsBefore = await pullRecords(account);

    await seedPractice(account, size);

    expect(await pullRecords(account)).toEqual(recordsBefore);
  });
});
