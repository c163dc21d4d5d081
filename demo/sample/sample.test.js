import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OSLO_CENTRE } from '../../domain/geo.js';
import { startTestServer } from '../../testing/server.js';
import { startSignIn } from '../../testing/signIn.js';
import { stay } from '../../testing/world.js';
import { createClient } from '../client.js';
import { SAMPLE_ACCOUNTS, seedSample } from './index.js';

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

test('each sample account opens on something to read or do', async () => {
  const [driver, owner, admin] = await Promise.all(
    SAMPLE_ACCOUNTS.map(async ({ email, password }) =>
      createClient(world.url, await startSignIn(world.url).token('authorize', { email, password })),
    ),
  );
  for (const person of [driver, owner]) {
    const { items } = await person.get('/api/conversations');
    assert.ok(items.length > 5 && items.every(({ lastMessage }) => lastMessage));
    assert.equal((await person.get('/api/badges')).unreadMessages, 1);
  }
  const { items } = await admin.get('/api/marketplaces', { scope: 'admin' });
  const total = (count) => items.reduce((sum, marketplace) => sum + marketplace[count], 0);
  assert.deepEqual(['pendingCount', 'openReportCount', 'openClaimCount'].map(total), [2, 1, 1]);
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
