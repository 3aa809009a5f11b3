import { findRecord } from '@/storage/records/find';
import { buildClient, buildPhoto } from '../support/factories';
import { openTestStore } from '../support/store';

test.each(['He said "steady"\\n\n\tO\'Neill', 'Zoë 🐴', 'null', '007', '{"a": 1}'])(
  'the text %j is stored unchanged',
  async (notes) => {
    const client = buildClient({ notes });
    const store = await openTestStore({ client: [client] });

    expect(await store.read((db) => findRecord(db, 'client', client.id))).toMatchObject({ notes });
  },
);

test('nulls, booleans, integers and nested JSON keep their values', async () => {
  const points = [{ x: 0.1234567890123456, y: 1e-7 }];
  const photo = buildPhoto({ width: 1536, markup: [{ tool: 'text', colour: 'red', points, text: 'A "crack"' }] });
  const store = await openTestStore({ photo: [photo] });

  expect(await store.read((db) => findRecord(db, 'photo', photo.id))).toMatchObject({ ...photo, deleted: false });
});
