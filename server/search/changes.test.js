import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { createStreets } from '../../testing/streets.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer();
const newStreet = createStreets(world);
const MORNING = stay('2027-02-08 10:00', '2027-02-08 12:00');

async function scene(spaceFields, marketplaceFields) {
  const street = await newStreet(marketplaceFields);
  const space = await street.space(10, spaceFields);
  const driver = await world.driver();
  const itemFor = async (times = MORNING) => (await street.search(driver, times)).items[0];
  const finds = async (times) => Boolean(await itemFor(times));
  return { ...street, space, driver, itemFor, finds };
}

describe('the hours that search finds', () => {
  async function assertFound({ finds }, expectations) {
    for (const [times, isFound] of expectations) {
      assert.equal(await finds(times), isFound, JSON.stringify(times));
    }
  }

  test('windows join across midnight', async () => {
    const place = await scene({
      windows: [
        { weekday: 5, startMinute: 1080, endMinute: 1440 },
        { weekday: 6, startMinute: 0, endMinute: 540 },
      ],
    });
    const night = stay('2027-02-05 18:00', '2027-02-06 09:00');
    const longer = stay('2027-02-05 18:00', '2027-02-06 09:15');
    await assertFound(place, [
      [night, true],
      [longer, false],
    ]);
    await assertRefused(
      place.driver.send('POST', '/api/quotes', {
        spaceId: place.space.id,
        vehicleId: place.driver.vehicle.id,
        ...longer,
      }),
      409,
      'unavailable',
    );
    assert.equal((await world.book(place.driver, place.space, night)).status, 'confirmed');
  });

  test('weekday 1 is Monday', async () => {
    const place = await scene({ windows: [{ weekday: 1, startMinute: 0, endMinute: 1440 }] });
    const on = (day) => stay(`2027-02-${day} 10:00`, `2027-02-${day} 12:00`);
    await assertFound(place, [
      [on('07'), false],
      [on('08'), true],
      [on('09'), false],
    ]);
  });

  test('a booking over two nights takes all of the day between, in the calendar too', async () => {
    const place = await scene();
    await world.book(
      await world.driver(),
      place.space,
      stay('2027-02-08 18:00', '2027-02-10 09:00'),
    );
    const { start: from, end: to } = stay('2027-02-09 00:00', '2027-02-10 00:00');
    const calendar = await place.driver.get(`/api/spaces/${place.space.id}/availability`, {
      from,
      to,
    });
    assert.deepEqual(calendar.free, []);
    assert.equal(await place.finds(stay('2027-02-09 10:00', '2027-02-09 11:00')), false);
  });

  test('a stay may touch a booking, but not overlap it', async () => {
    const place = await scene();
    await world.book(await world.driver(), place.space, MORNING);
    const between = (start, end) => stay(`2027-02-08 ${start}`, `2027-02-08 ${end}`);
    await assertFound(place, [
      [between('08:00', '10:00'), true],
      [between('12:00', '14:00'), true],
      [between('11:45', '13:00'), false],
      [between('10:30', '11:00'), false],
      [between('09:00', '13:00'), false],
    ]);
  });

  test("a window follows Oslo's clocks on the days that they change", async (t) => {
    t.after(() => world.setClock('2027-02-01 12:00'));
    const place = await scene({ windows: [{ weekday: 0, startMinute: 480, endMinute: 960 }] });
    for (const [date, opens, closes] of [
      ['2027-03-28', 6, 14],
      ['2027-10-31', 7, 15],
    ]) {
      await world.setClock(`${date} 00:00`);
      const utc = (hours) => new Date(Date.parse(date) + hours * 3_600_000).toISOString();
      await assertFound(place, [
        [{ start: utc(opens), end: utc(closes) }, true],
        [{ start: utc(opens - 0.25), end: utc(closes) }, false],
        [{ start: utc(opens), end: utc(closes + 0.25) }, false],
      ]);
    }
  });
});

describe('the very next search', () => {
  const setOwner =
    (assignment) =>
    ({ owner }) =>
      world.db.query(`update users set ${assignment} where id = $1`, [owner.id]);
  const editSpace =
    (changes) =>
    ({ owner, space }) =>
      owner.patch(`/api/spaces/${space.id}`, changes);
  const editMarketplace =
    (changes) =>
    ({ owner, marketplace }) =>
      owner.patch(`/api/marketplaces/${marketplace.id}`, changes);

  const HIDING = {
    'a pause': editSpace({ active: false }),
    'a blocked date': editSpace({ blockedDates: ['2027-02-08'] }),
    'its removal': ({ owner, space }) => owner.delete(`/api/spaces/${space.id}`),
    "the owner's block": ({ owner, driver }) => owner.put(`/api/blocks/${driver.id}`),
    "the driver's block": ({ owner, driver }) => driver.put(`/api/blocks/${owner.id}`),
    "another's hold": async ({ space }) => world.checkout(await world.driver(), space, MORNING),
    'lapsed payouts': setOwner('payouts_enabled = false'),
    'a suspension': setOwner('suspended = true'),
    "the owner's deletion": setOwner('deleted = true'),
    'the owner leaves': ({ owner, marketplace }) =>
      owner.post(`/api/marketplaces/${marketplace.id}/leave`),
    'its marketplace turns private': editMarketplace({ visibility: 'private' }),
  };
  for (const [change, apply] of Object.entries(HIDING)) {
    test(`omits a space after ${change}`, async () => {
      const place = await scene();
      assert.equal(await place.finds(), true);
      await apply(place);
      assert.equal(await place.finds(), false);
    });
  }

  test('shows a new price, fee and marketplace name', async () => {
    const place = await scene();
    assert.equal((await place.itemFor()).totalOre, 4400);
    await editSpace({ priceOrePerHour: 3000 })(place);
    assert.equal((await place.itemFor()).totalOre, 6600);
    await world.db.query('update marketplaces set platform_fee_pct = 12.25 where id = $1', [
      place.marketplace.id,
    ]);
    assert.equal((await place.itemFor()).totalOre, 6735);
    await editMarketplace({ name: 'Løkka' })(place);
    assert.equal((await place.itemFor()).marketplaceName, 'Løkka');
  });

  test("keeps a space on the driver's own hold, and has it back after a cancellation", async () => {
    const place = await scene();
    await world.checkout(place.driver, place.space, MORNING);
    assert.equal(await place.finds(), true);
    const booking = await world.book(place.driver, place.space, MORNING);
    assert.equal(await place.finds(), false);
    await place.driver.post(`/api/bookings/${booking.id}/cancel`, {});
    assert.equal(await place.finds(), true);
  });

  test('shows private spaces from approval until removal', async () => {
    const place = await scene({}, { visibility: 'private' });
    const path = `/api/marketplaces/${place.marketplace.id}`;
    await place.driver.post(`${path}/join`, {});
    assert.equal(await place.finds(), false);
    for (const status of ['approved', 'removed']) {
      await place.owner.patch(`${path}/members/${place.driver.id}`, { status });
      assert.equal(await place.finds(), status === 'approved');
    }
  });
});
