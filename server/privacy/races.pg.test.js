import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { NEXT_WEEK } from '../../testing/privateScene.js';
import { startTestServer } from '../../testing/server.js';
import { createLog } from '../log.js';

const ROUNDS = 8;

// The loser of a race is refused by the database, which the server logs.
const world = await startTestServer({ log: createLog('silent') });

/** Each round starts the deletion a little later, so that it meets every step of its rival. */
async function deleteDuring(user, rival, round) {
  const deletion = pause(round * 3).then(() => user.send('DELETE', '/api/me'));
  const [{ status, body }] = await Promise.all([deletion, rival]);
  assert.ok(status === 204 || body.error.code === 'has_bookings', JSON.stringify(body));
  return status === 204;
}

async function keptOre() {
  await world.product.sweep.settle();
  const { chargedOre, refundedOre } = await world.money();
  return chargedOre - refundedOre;
}

for (const leaver of ['driver', 'owner']) {
  for (const [kind, priceOrePerHour, totalOre] of [
    ['free', 0, 0],
    ['paid', 2000, 6600],
  ]) {
    test(`a ${kind} checkout racing its ${leaver}'s deletion gives a booking or a deletion`, async () => {
      for (let round = 0; round < ROUNDS; round += 1) {
        const parties = { driver: await world.driver(), owner: await world.owner() };
        const { driver, owner } = parties;
        const space = await world.space(owner, { priceOrePerHour });
        const order = await world.order(driver, space, NEXT_WEEK);
        const before = await keptOre();
        const confirm = () => driver.send('POST', '/api/checkouts', order);
        const held = totalOre && (await confirm()).body;

        const deleted = await deleteDuring(
          parties[leaver],
          held ? world.pay(held) : confirm(),
          round,
        );

        assert.equal((await keptOre()) - before, deleted ? 0 : totalOre);
        const { items } = await (leaver === 'driver' ? owner : driver).get('/api/bookings');
        assert.equal(items.length, deleted ? 0 : 1);
      }
    });
  }
}

test('what a user saves while their account is being deleted does not outlive it', async () => {
  const { id: marketplaceId } = await world.marketplace(await world.user());
  for (let round = 0; round < ROUNDS; round += 1) {
    const user = await world.user();
    const saves = Promise.all([
      user.send('PATCH', '/api/me', { displayName: 'Sent Navn' }),
      user.send('POST', '/api/vehicles', { plate: 'SENT1', lengthCm: 400, heightCm: 150 }),
      user.send('POST', `/api/marketplaces/${marketplaceId}/join`, { note: 'H0101' }),
    ]);
    assert.ok(await deleteDuring(user, saves, round % 2));
    const left = await world.db.one(
      `select display_name, (select count(*) from vehicles where user_id = $1) as vehicles,
         (select count(*) from memberships where user_id = $1) as memberships
       from users where id = $1`,
      [user.id],
    );
    assert.deepEqual(left, { displayName: null, vehicles: 0, memberships: 0 });
  }
});
