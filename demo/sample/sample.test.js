import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OSLO_CENTRE } from '../../domain/geo.js';
import { startTestServer } from '../../testing/server.js';
import { stay } from '../../testing/world.js';
import { seedSample } from './index.js';

// The night of a clock change is the hardest day to be relative to.
const world = await startTestServer({ now: '2027-03-28 03:10' });
await seedSample(world);
await world.setClock('2027-03-28 03:10');

test('the sample has 60 spaces, both kinds of marketplace and bookings in every state', async () => {
  const distinct = async (column, table) =>
    (await world.db.query(`select distinct ${column} as value from ${table} order by 1`)).map(
      (row) => row.value,
    );
  assert.equal((await distinct('id', 'spaces')).length, 60);
  assert.deepEqual(await distinct('visibility', 'marketplaces'), ['open', 'private']);
  assert.deepEqual(await distinct('status', 'bookings'), [
    'active',
    'cancelled',
    'completed',
    'confirmed',
    'pending',
    'rejected',
  ]);
  assert.deepEqual(
    (await distinct('display_name', 'users')).filter((name) => !name.endsWith('Eksempel')),
    [],
  );
});

test("a newcomer finds spaces by night in the centre, and the sample's addresses", async () => {
  const user = await world.driver();
  const { items } = await user.get('/api/spaces', {
    ...OSLO_CENTRE,
    ...stay('2027-03-28 04:00', '2027-03-28 06:00'),
  });
  assert.ok(items.length >= 25 && items[0].distanceM < 400);
  const places = await user.get('/api/places', { q: 'karl johans gt 22' });
  assert.equal(places.items[0].label, 'Karl Johans gate 22, Oslo');
});
