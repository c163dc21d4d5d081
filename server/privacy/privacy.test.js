import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../demo/client.js';
import { DETAILS, NEXT_WEEK, SCENE_TIME, privateScene } from '../../testing/privateScene.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { startSignIn } from '../../testing/signIn.js';

const IDENTITY = {
  owner: { displayName: 'Oddvar Utleiersen', email: 'oddvar@example.com' },
  driver: { displayName: 'Dagny Bilistad', email: 'dagny@example.com' },
};
const PASSWORD = 'a long password';

const detailsOf = (role) => Object.values({ ...IDENTITY[role], ...DETAILS[role] }).map(String);

async function register(world, { displayName, email }) {
  const token = await startSignIn(world.url).token('register', { email, password: PASSWORD });
  const client = createClient(world.url, token);
  const { id } = await client.patch('/api/me', { displayName, phone: '40000000' });
  await world.product.features.accounts.resetLinkFor(email);
  return { ...client, id, token };
}

/** The details that stand in any row of any table, each with its table. */
async function scan(db, details) {
  const tables = await db.query(`select tablename from pg_tables where schemaname = 'public'`);
  const hits = [];
  for (const { tablename } of tables) {
    const rows = await db.query(
      `with rows as materialized (select t::text from "${tablename}" t)
       select distinct detail from rows, unnest($1::text[]) detail where strpos(t, detail) > 0`,
      [details],
    );
    hits.push(...rows.map(({ detail }) => ({ table: tablename, detail })));
  }
  return hits;
}

async function assertLedgerBalances(world) {
  const books = await world.db.one(
    `select coalesce(sum(amount_ore) filter (where kind = 'charge'), 0) as charged_ore,
       coalesce(sum(amount_ore) filter (where kind = 'refund'), 0) as refunded_ore,
       coalesce(sum(amount_ore) filter (where kind = 'transfer'), 0) as transferred_ore
     from ledger`,
  );
  assert.deepEqual(books, await world.money());
  return books;
}

async function assertScreensOpen(user, { booking, claimed, offer, space }, deletedRole) {
  const lists = ['bookings', 'conversations', 'offers', 'requests', 'payments', 'my-spaces'];
  const paths = [
    ...lists,
    ...['badges', 'booking-changes', 'earnings/lines', 'me/export', 'offers?role=owner'],
    `bookings/${claimed.id}`,
    `offers/${offer.id}`,
    `spaces/${space.id}`,
    `conversations/${booking.conversationId}/messages`,
    ...(deletedRole === 'owner' ? [`bookings/${booking.id}/receipt`] : []),
  ];
  for (const path of paths) await user.get(`/api/${path}`);
  const { [deletedRole]: gone, payment } = await user.get(`/api/bookings/${booking.id}`);
  assert.deepEqual([gone.displayName, gone.deleted], ['Slettet bruker', true]);
  assert.equal(payment.amountOre, 6600);
  assert.equal((await user.get(`/api/offers/${offer.id}`)).status, 'expired');
}

for (const [role, otherRole] of [
  ['owner', 'driver'],
  ['driver', 'owner'],
]) {
  test(`a deleted ${role} leaves no detail in any table, and the money still settles`, async () => {
    const world = await startTestServer({ now: SCENE_TIME });
    const owner = await register(world, IDENTITY.owner);
    await world.standIn.enablePayouts(owner.id);
    const scene = await privateScene(world, {
      owner,
      driver: await register(world, IDENTITY.driver),
    });
    const [user, details] = [scene[role], detailsOf(role)];
    await assertRefused(user.send('DELETE', '/api/me'), 409, 'has_bookings');
    await world.setClock('2027-02-01 15:00');

    const exported = JSON.stringify(await user.get('/api/me/export'));
    assert.deepEqual(
      details.filter((detail) => !exported.includes(detail)),
      [],
    );
    const { phone, plate, accessNote, message, report = message } = DETAILS[otherRole];
    for (const theirs of [phone, plate ?? accessNote, message, report]) {
      assert.ok(!exported.includes(theirs), `the export holds ${theirs}`);
    }
    const stored = (await scan(world.db, details)).map(({ detail }) => detail);
    assert.deepEqual(new Set(stored), new Set(details));

    await user.delete('/api/me');

    assert.deepEqual(await scan(world.db, details), []);
    const personal = /^(sessions|authorization_codes|password_resets|space_photos|memberships)$/;
    assert.deepEqual(
      (await scan(world.db, [user.id])).filter((hit) => personal.test(hit.table)),
      [],
    );
    await assertRefused(user.send('GET', '/api/me'), 401, 'unauthenticated');
    await assertScreensOpen(scene[otherRole], scene, role);
    for (const list of ['reports', 'claims', 'listings', 'members']) {
      await scene.admin.get(`/api/marketplaces/${scene.marketplace.id}/${list}`);
    }

    // The owner objected to the claim, so both rents are paid in the end.
    await world.setClock('2027-02-08 12:00');
    assert.deepEqual(await assertLedgerBalances(world), {
      chargedOre: 13_200,
      refundedOre: 0,
      transferredOre: 12_000,
    });
    assert.notEqual((await register(world, IDENTITY[role])).id, user.id);
  });
}

test('the Stripe customer is removed after a deletion, once Stripe answers', async () => {
  const world = await startTestServer({ now: SCENE_TIME });
  const driver = await world.driver();
  const { customerId } = await world.checkout(
    driver,
    await world.space(await world.owner()),
    NEXT_WEEK,
  );
  const isGone = async () =>
    (await world.product.stripe.customers.list()).data.every(({ id }) => id !== customerId);

  await world.setStripeFault('error');
  await driver.delete('/api/me');
  await world.setClock('2027-02-01 12:01');
  await world.setStripeFault('none');
  assert.equal(await isGone(), false);

  await world.setClock('2027-02-01 12:11');
  assert.equal(await isGone(), true);
  assert.deepEqual(await scan(world.db, [customerId]), []);
});
