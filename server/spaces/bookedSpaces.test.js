import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { covers, toInterval, toIsoInterval } from '../../domain/intervals.js';
import { HOUR, MINUTE, toMs } from '../../domain/time.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { oslo, stay } from '../../testing/world.js';

const world = await startTestServer();
beforeEach(() => world.setClock('2027-02-01 12:00'));

const FEBRUARY = { from: oslo('2027-02-01 00:00'), to: oslo('2027-03-01 00:00') };
const MORNING = stay('2027-02-08 10:00', '2027-02-08 13:00');

async function scene(fields) {
  const [owner, driver] = [await world.owner(), await world.driver('Dina')];
  const space = await world.space(owner, fields);
  const path = `/api/spaces/${space.id}`;
  return {
    owner,
    driver,
    space,
    path,
    edit: (changes) => owner.patch(path, changes),
    calendar: () => owner.get(`/api/my-spaces/${space.id}/calendar`, FEBRUARY),
    card: async () => (await owner.get('/api/my-spaces')).items[0],
    quote: (times) =>
      driver.send('POST', '/api/quotes', {
        spaceId: space.id,
        vehicleId: driver.vehicle.id,
        ...times,
      }),
  };
}

test('a space open on weekday 1 can be had on Monday, and not on the days beside it', async () => {
  const { quote } = await scene({ windows: [{ weekday: 1, startMinute: 0, endMinute: 1440 }] });
  const on = async (day) => (await quote(stay(`${day} 10:00`, `${day} 12:00`))).status;
  assert.deepEqual(
    [await on('2027-02-07'), await on('2027-02-08'), await on('2027-02-09')],
    [409, 200, 409],
  );
});

test('a stay is quoted exactly when availability shows it free', async () => {
  const { driver, space, path, quote } = await scene({
    instantBook: false,
    windows: [1, 2].map((weekday) => ({ weekday, startMinute: 600, endMinute: 240 })),
    openPeriods: [stay('2027-02-03 02:00', '2027-02-05 08:00')],
    blockedDates: ['2027-02-04'],
  });
  await world.book(await world.driver(), space, stay('2027-02-02 18:00', '2027-02-02 23:00'));
  await world.checkout(await world.driver(), space, stay('2027-02-03 09:00', '2027-02-03 11:00'));
  await world.checkout(driver, space, stay('2027-02-03 14:00', '2027-02-03 20:00'));
  const free = (await driver.get(`${path}/availability`, FEBRUARY)).free.map(toInterval);

  const first = toMs(oslo('2027-02-01 11:00'));
  const stays = fc.tuple(fc.nat(200), fc.integer({ min: 1, max: 16 })).map(([at, length]) => ({
    start: first + (at * HOUR) / 2,
    end: first + (at * HOUR) / 2 + length * 15 * MINUTE,
  }));
  const agrees = async (times) =>
    ((await quote(toIsoInterval(times))).status === 200) === covers(free, times);
  await fc.assert(fc.asyncProperty(stays, agrees), { seed: 1, numRuns: 120 });
});

test('a price raised before Confirm is shown again, and one raised after the hold is not', async () => {
  const { driver, space, edit, quote } = await scene();
  const shown = await world.order(driver, space, MORNING);
  await edit({ priceOrePerHour: 3000 });
  await assertRefused(driver.send('POST', '/api/checkouts', shown), 409, 'quote_changed');
  assert.equal((await quote(MORNING)).body.totalOre, 9900);

  await edit({ priceOrePerHour: 2000 });
  const held = await world.checkout(driver, space, MORNING);
  await edit({ priceOrePerHour: 3000 });
  await world.pay(held);
  const { items } = await driver.get('/api/bookings');
  assert.deepEqual(
    items.map((booking) => booking.totalOre),
    [6600],
  );
});

test('an edit names the bookings and holds that it newly clashes with, and changes none', async () => {
  const { owner, driver, space, path, edit, calendar } = await scene();
  const booking = await world.book(driver, space, stay('2027-02-08 18:00', '2027-02-09 09:00'));
  await world.book(driver, space, stay('2027-02-10 00:00', '2027-02-10 09:00'));
  const held = await world.checkout(driver, space, stay('2027-02-09 12:00', '2027-02-09 13:00'));
  const named = ({ clashes }) =>
    clashes.map(({ bookingId, status, clash }) => [bookingId ?? status, clash]);

  const block = { blockedDates: ['2027-02-09'] };
  const expected = [
    [booking.id, 'closed'],
    ['held', 'closed'],
  ];
  assert.deepEqual(named(await owner.post(`/api/my-spaces/${space.id}/clashes`, block)), expected);
  assert.deepEqual((await owner.get(path)).blockedDates, []);
  assert.deepEqual(named(await edit(block)), expected);
  assert.deepEqual(named(await edit({ title: 'Ny' })), []);
  assert.deepEqual(
    (await calendar()).visits.map((visit) => visit.clash),
    ['closed', 'closed', null],
  );

  await world.pay(held);
  assert.equal((await driver.get(`/api/checkouts/${held.id}`)).status, 'booked');
  for (const [changes, clash] of [
    [{ maxHeightCm: 150 }, 'vehicle_too_high'],
    [{ address: 'Storgata 3, Oslo' }, 'moved'],
    [{ active: false }, 'paused'],
  ]) {
    assert.deepEqual(named(await edit(changes))[0], [booking.id, clash]);
  }
  await owner.delete(path);
  const after = await driver.get(`/api/bookings/${booking.id}`);
  for (const field of ['status', 'start', 'end', 'totalOre'])
    assert.equal(after[field], booking[field]);
});

test('a driver who is blocked after booking no longer learns when the owner is away', async () => {
  const { owner, driver, space, path, edit } = await scene();
  await world.book(driver, space, MORNING);
  await edit({
    openPeriods: [stay('2027-03-01 08:00', '2027-03-22 08:00')],
    blockedDates: ['2027-02-20'],
  });
  async function scheduleSeenBy(viewer) {
    const { windows, openPeriods, blockedDates } = await viewer.get(path);
    return [windows.length, openPeriods.length, blockedDates.length];
  }
  assert.deepEqual(await scheduleSeenBy(driver), [7, 1, 1]);
  await owner.put(`/api/blocks/${driver.id}`);
  assert.deepEqual(await scheduleSeenBy(driver), [0, 0, 0]);
  await edit({ active: false });
  assert.deepEqual(await scheduleSeenBy(owner), [7, 1, 1]);
});

test('a booked space stays in its marketplace', async () => {
  const { owner, driver, space, path } = await scene();
  const move = { marketplaceId: (await world.marketplace(owner)).id };
  const booking = await world.book(driver, space, MORNING);
  await assertRefused(owner.send('PATCH', path, move), 409, 'has_bookings');
  await driver.post(`/api/bookings/${booking.id}/cancel`);
  assert.equal((await owner.patch(path, move)).marketplaceId, move.marketplaceId);
});

test('the calendar is the owner’s alone, with a plate from confirmation to a day after', async () => {
  const { owner, driver, space, calendar } = await scene({ instantBook: false });
  const { id } = await world.book(driver, space, MORNING);
  const path = `/api/my-spaces/${space.id}/calendar?${new URLSearchParams(FEBRUARY)}`;
  await assertRefused(driver.send('GET', path), 403, 'forbidden');
  await assertRefused(
    driver.send('POST', `/api/my-spaces/${space.id}/clashes`, { active: false }),
    403,
    'forbidden',
  );
  assert.deepEqual((await driver.get('/api/my-spaces')).items, []);

  assert.deepEqual((await calendar()).visits, [
    {
      ...MORNING,
      bookingId: id,
      status: 'pending',
      totalOre: 6600,
      refundableOre: 6600,
      driver: { id: driver.id, displayName: 'Dina' },
      vehicle: { lengthCm: 450, heightCm: 160 },
      clash: null,
    },
  ]);
  const plate = async () => (await calendar()).visits[0].vehicle.plate;
  await owner.post(`/api/bookings/${id}/accept`);
  assert.equal(await plate(), 'EL12345');
  await world.setClock('2027-02-09 13:00');
  assert.equal(await plate(), undefined);
});

test('a driver has the access note from a day before a confirmed stay until its end', async () => {
  const { owner, driver, space, path } = await scene({
    accessNote: 'Kode 1234',
    instantBook: false,
  });
  const noteAt = async (reading, user = driver) => {
    await world.setClock(reading);
    return (await user.get(path)).accessNote;
  };
  const tonight = await world.book(driver, space, stay('2027-02-01 18:00', '2027-02-01 20:00'));
  assert.equal(await noteAt('2027-02-01 12:00'), undefined);
  await owner.post(`/api/bookings/${tonight.id}/accept`);
  assert.equal(await noteAt('2027-02-01 12:00'), 'Kode 1234');
  await driver.post(`/api/bookings/${tonight.id}/cancel`);
  assert.equal(await noteAt('2027-02-01 12:00'), undefined);

  await owner.post(`/api/bookings/${(await world.book(driver, space, MORNING)).id}/accept`);
  assert.equal(await noteAt('2027-02-07 09:59'), undefined);
  assert.equal(await noteAt('2027-02-07 10:00'), 'Kode 1234');
  assert.equal(await noteAt('2027-02-08 12:59', await world.user()), undefined);
  assert.equal(await noteAt('2027-02-08 13:00'), undefined);
});

test('a card says what its space is doing, who is next and what the month brings', async () => {
  const { driver, space, card, edit } = await scene();
  assert.deepEqual((await card()).state, { kind: 'free', until: null });
  const first = await world.book(driver, space, MORNING);
  await world.book(driver, space, stay('2027-02-08 13:00', '2027-02-08 14:00'));
  await world.book(driver, space, stay('2027-03-08 13:00', '2027-03-08 14:00'));
  const { state, nextBooking, upcomingCount, monthEarningsOre } = await card();
  assert.deepEqual(
    [state, nextBooking.bookingId, upcomingCount, monthEarningsOre],
    [{ kind: 'free', until: MORNING.start }, first.id, 3, 8000],
  );

  await world.setClock('2027-02-08 10:00');
  assert.deepEqual((await card()).state, { kind: 'taken', until: oslo('2027-02-08 14:00') });
  await world.setClock('2027-02-08 14:00');
  await edit({ blockedDates: ['2027-02-08'] });
  assert.deepEqual((await card()).state, { kind: 'closed', until: oslo('2027-02-09 00:00') });
  await edit({ windows: [], active: false });
  const paused = await card();
  assert.deepEqual(
    [paused.state, paused.hiddenReason],
    [{ kind: 'closed', until: null }, 'paused'],
  );
});

test('cards are paged, newest first, without removed spaces', async () => {
  const { owner, path } = await scene();
  for (const title of ['A', 'B', 'C']) await world.space(owner, { title });
  await owner.delete(path);
  const first = await owner.get('/api/my-spaces', { limit: 2 });
  const second = await owner.get('/api/my-spaces', { limit: 2, cursor: first.nextCursor });
  const titles = [...first.items, ...second.items].map((item) => item.title);
  assert.deepEqual([titles, second.nextCursor], [['C', 'B', 'A'], null]);
});
