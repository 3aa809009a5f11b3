import { screen, userEvent, render } from '@testing-library/react-native';
import { App } from '@/app/App';
import { createId } from '@/domain/ids';
import { createFakeClock } from '../../fakes/clock';
import { createFakeDevice } from '../../fakes/device';
import { createFakeNetwork } from '../../fakes/network';
import { createInMemorySyncServer } from '../../fakes/sync-server';
import { pressButton } from '../../support/controls';
import { buildClient, buildFarrier, buildHorse } from '../../support/factories';

const client = buildClient();
const horse = buildHorse(client.id);

/** Returns an op with no base version, so that a second one for the same record is a conflict. */
function buildUpsert(entity, { id: entityId, ...fields }, updatedAt = '2026-01-05T09:00:00.000Z') {
  return { id: createId(), entity, entityId, op: 'upsert', payload: { ...fields, updatedAt }, baseVersionId: null };
}

async function renderNewDevice(ops, wrapServer = (handleRequest) => handleRequest) {
  const farrier = buildFarrier();
  const handleRequest = createInMemorySyncServer(farrier, createFakeClock());
  await handleRequest(
    new Request('https://api.pritchel.test/sync/push', { method: 'POST', body: JSON.stringify({ ops }) }),
  );
  const device = createFakeDevice({ network: createFakeNetwork(wrapServer(handleRequest)) });
  await device.credentials.write({ farrierId: farrier.id, token: 'token' });
  render(<App device={device} />);
}

describe('a replaced edit', () => {
  beforeEach(async () => {
    await renderNewDevice([
      buildUpsert('client', client),
      buildUpsert('horse', { ...horse, notes: 'Thin soles' }),
      buildUpsert('horse', { ...horse, intervalWeeks: 8 }, '2026-01-05T10:00:00.000Z'),
    ]);
    await pressButton('Sync: Needs a look');
  });

  test('shows both versions of each field that differs', async () => {
    expect(await screen.findByText('Now: 8 weeks')).toBeOnTheScreen();
    expect(screen.getByText('Replaced: 6 weeks')).toBeOnTheScreen();
    expect(screen.getByText('Replaced: Thin soles')).toBeOnTheScreen();
  });

  test('restores one field and keeps the other on offer', async () => {
    await pressButton('Restore Notes');

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(screen.getByText('Now: 8 weeks')).toBeOnTheScreen();
    expect(screen.queryByText('Replaced: Thin soles')).toBeNull();
  });

  test('leaves the list when the current version is kept', async () => {
    await pressButton('Keep as is');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('an unfinished first sync shows progress, not the empty Hub', async () => {
  await renderNewDevice([], (handleRequest) => async (request) => {
    if (request.url.includes('since')) throw new TypeError('Network request failed');
    return Response.json({ ...(await (await handleRequest(request)).json()), hasMore: true, progress: 0.4 });
  });

  expect(await screen.findByRole('button', { name: 'Sync: Offline' }, { timeout: 10_000 })).toBeOnTheScreen();
  expect(await screen.findByRole('progressbar', { name: 'Download progress' })).toHaveAccessibilityValue({ now: 40 });
  expect(screen.queryByText('Add your first client')).toBeNull();
});

test('a refused change shows its reason and can be discarded', async () => {
  await renderNewDevice([], (handleRequest) => async (request) => {
    if (request.method !== 'POST') return handleRequest(request);
    const results = (await request.json()).ops.map(({ id }) => ({
      id,
      status: 'rejected',
      code: 'invalid_payload',
      record: null,
    }));
    return Response.json({ results, serverTime: '2027-01-11T09:00:00.000Z' });
  });
  await pressButton('Add your first client');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Hannah Price');
  await pressButton('Save client');
  await pressButton('Back');
  await pressButton('Sync: Needs a look');
  expect(await screen.findByText(/couldn't be accepted/)).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
