import assert from 'node:assert/strict';
import { test } from 'node:test';
import { osloInstant } from '../../domain/time.js';
import { startTestServer } from '../../testing/server.js';
import { createStreets, titles } from '../../testing/streets.js';
import { stay } from '../../testing/world.js';
import { hashToken } from '../accounts/sessions.js';
import { findSpaces } from './find.js';
import { KEPT_TRANSACTIONS, createMirror } from './mirror.js';
import { forgetChanges } from './queries.js';

const world = await startTestServer();
const newStreet = createStreets(world);
const driver = await world.driver();
const MORNING = stay('2027-02-08 10:00', '2027-02-08 12:00');

/** Another server's search of a street, which catches up only when it is asked. */
function otherServer(street, db = world.db) {
  const mirror = createMirror({ db, sweep: { add() {} } });
  const search = {
    start: new Date(MORNING.start),
    end: new Date(MORNING.end),
    now: osloInstant('2027-02-01'),
    centre: street.centre,
    radiusKm: 10,
    limit: 50,
  };
  return async () => {
    const { catalogue, viewer } = await mirror.consult(hashToken(driver.token), null);
    const { items } = findSpaces(catalogue, { ...search, viewer });
    return titles(items.map(({ row }) => JSON.parse(`${row.card}}`)));
  };
}

const retitle = (db, space, title) =>
  db.query('update spaces set title = $2 where id = $1', [space.id, title]);

test('a change that commits after a later one is still seen', async () => {
  const street = await newStreet();
  const [slow, quick] = [await street.space(10, { title: 'a' }), await street.space(20)];
  const find = otherServer(street);
  await find();
  await world.db.tx(async (tx) => {
    await retitle(tx, slow, 'slow');
    await retitle(world.db, quick, 'quick');
    assert.deepEqual(await find(), ['a', 'quick']);
    assert.deepEqual(await find(), ['a', 'quick']);
  });
  assert.deepEqual(await find(), ['slow', 'quick']);
});

test('a price set while payouts lapse hides the space, though neither writer saw the other', async () => {
  const street = await newStreet();
  const space = await street.space(10, { title: 'a', priceOrePerHour: 0 });
  const find = otherServer(street);
  await world.db.tx(async (tx) => {
    await tx.query('update spaces set price_ore_per_hour = 2000 where id = $1', [space.id]);
    await world.db.query('update users set payouts_enabled = false where id = $1', [
      street.owner.id,
    ]);
    assert.deepEqual(await find(), ['a']);
  });
  assert.deepEqual(await find(), []);
});

test('under many writers and searches, each writer finds its own change on both servers', async () => {
  const street = await newStreet();
  const find = otherServer(street);
  const write = async (_, writer) => {
    const space = await street.space(writer);
    for (let round = 0; round < 25; round += 1) {
      const title = `${writer} ${round}`;
      await retitle(world.db, space, title);
      for (const found of await Promise.all([find(), street.find(driver, MORNING)])) {
        assert.deepEqual(
          found.filter((other) => other.startsWith(`${writer} `)),
          [title],
        );
      }
    }
  };
  await Promise.all(Array.from({ length: 8 }, write));
});

test('a change whose reading fails is read by the next search', async () => {
  const street = await newStreet();
  const space = await street.space(10);
  let isDown = false;
  const query = (...args) => (isDown ? Promise.reject(new Error('down')) : world.db.query(...args));
  const find = otherServer(street, { ...world.db, query });
  await find();
  await retitle(world.db, space, 'new');
  isDown = true;
  await assert.rejects(find(), /down/);
  isDown = false;
  assert.deepEqual(await find(), ['new']);
});

const BREAKS = {
  'has fallen behind the log': (news) => ({
    ...news,
    snapshot: `${Number.parseInt(news.snapshot, 10) + KEPT_TRANSACTIONS + 1000}`,
  }),
  'meets a restarted database': (news) => ({ ...news, databaseStart: news.databaseStart + 1 }),
};
for (const [situation, alter] of Object.entries(BREAKS)) {
  test(`a server that ${situation} reads everything again`, async () => {
    const street = await newStreet();
    const space = await street.space(10);
    let isBroken = false;
    const one = async (...args) => {
      const row = await world.db.one(...args);
      return isBroken && row.news ? { news: alter(row.news) } : row;
    };
    const find = otherServer(street, { ...world.db, one });
    await find();
    await retitle(world.db, space, 'new');
    await world.db.query('delete from search_changes where space_id = $1', [space.id]);
    isBroken = true;
    assert.deepEqual(await find(), ['new']);
  });
}

test('the log forgets old transactions and keeps recent ones', async () => {
  const { id } = await (await newStreet()).space(10);
  await world.db.query('insert into search_changes (xact, space_id) values ($1, $2)', [
    -KEPT_TRANSACTIONS,
    id,
  ]);
  await forgetChanges(world.db, KEPT_TRANSACTIONS);
  const left = await world.db.query(
    'select distinct xact > 0 as is_recent from search_changes where space_id = $1',
    [id],
  );
  assert.deepEqual(left, [{ isRecent: true }]);
});
