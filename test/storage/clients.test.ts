import { deleteClient, findClientDetail, listClientSummaries, restoreClient } from '@/storage/clients';
import { buildAppointment, buildClient, buildHorse, buildVisit } from '../support/factories';
import { openTestStore } from '../support/store';

const DAY = { today: '2027-01-11', timeZone: 'Europe/London' };
const client = buildClient();
const horse = buildHorse(client.id);

test("a summary counts a horse as overdue from its last visit's date", async () => {
  const store = await openTestStore({
    client: [client],
    horse: [horse],
    visit: [buildVisit(horse.id, { date: '2026-11-01' })],
  });

  expect(await store.read((db) => listClientSummaries(db, DAY))).toMatchObject([
    { name: 'Hannah Price', overdueCount: 1 },
  ]);
});

test('the detail lists only booked appointments from the start of today', async () => {
  const appointment = [
    buildAppointment(client.id, [horse.id], { start: '2027-01-10T23:00:00.000Z' }),
    buildAppointment(client.id, [horse.id], { start: '2027-01-11T07:00:00.000Z' }),
    buildAppointment(client.id, [horse.id], { start: '2027-01-12T09:00:00.000Z', status: 'cancelled' }),
  ];
  const store = await openTestStore({ client: [client], horse: [horse], appointment });

  const detail = await store.read((db) => findClientDetail(db, client.id, DAY));

  expect(detail?.upcomingStops.map((stop) => stop.appointment.start)).toEqual(['2027-01-11T07:00:00.000Z']);
});

test('a deleted client has no detail until restored with its horses', async () => {
  const store = await openTestStore({ client: [client], horse: [horse] });
  const readDetail = () => store.read((db) => findClientDetail(db, client.id, DAY));

  await store.write((transaction) => deleteClient(transaction, client.id));
  expect(await readDetail()).toBeNull();

  await store.write((transaction) => restoreClient(transaction, client.id));
  expect(await readDetail()).toMatchObject({ horses: [{ name: 'Bramble' }] });
});
