import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { io } from 'socket.io-client';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { movedAtStripe } from '../../testing/stripeBooks.js';
import { oslo, stay } from '../../testing/world.js';

const world = await startTestServer();
const JUNE_15 = stay('2027-06-15 10:00', '2027-06-15 13:00');

let owner, driver;
beforeEach(async () => {
  await world.setStripeFault('none');
  await world.setClock('2027-06-10 12:00');
  [owner, driver] = [await world.owner(), await world.driver()];
});

const book = async (fields, times = JUNE_15) =>
  world.book(driver, await world.space(owner, fields), times);
const read = (by, { id }) => by.get(`/api/bookings/${id}`);
const act = (by, { id }, action, body) => by.post(`/api/bookings/${id}/${action}`, body);
const attempt = (by, { id }, action, body) =>
  by.send('POST', `/api/bookings/${id}/${action}`, body);
const lines = ({ money }) => money.map(({ kind, amountOre, state }) => [kind, amountOre, state]);
const steps = ({ timeline }) => timeline.map(({ action, actor }) => `${actor} ${action}`);
const atStripe = (booking) => movedAtStripe(world.standIn, booking);

test('a booking is active for exactly its hours, and the rent goes a day later', async () => {
  const booking = await book();
  const statuses = [];
  for (const now of ['07:59:59', '08:00:00', '10:59:59', '11:00:00']) {
    await world.visitor.post('/demo/clock', { now: `2027-06-15T${now}Z` });
    statuses.push((await read(driver, booking)).status);
  }
  assert.deepEqual(statuses, ['confirmed', 'active', 'active', 'completed']);
  await world.setClock('2027-06-16 12:59:59');
  assert.deepEqual(await atStripe(booking), { refunds: [], transfers: [] });
  await world.setClock('2027-06-16 13:00');
  assert.deepEqual(await atStripe(booking), { refunds: [], transfers: [6000] });
  assert.deepEqual(lines(await read(owner, booking)).at(-1), ['payout', 6000, 'done']);
  assert.deepEqual(lines(await read(driver, booking)), [['charge', 6600, 'done']]);
});

test('a jump of weeks dates each change when it fell due', async () => {
  const [confirmed, unanswered] = [await book(), await book({ instantBook: false })];
  await world.setClock('2027-08-01 12:00');
  const times = async (booking) => (await read(driver, booking)).timeline.map(({ at }) => at);
  assert.deepEqual(await times(confirmed), [confirmed.createdAt, JUNE_15.start, JUNE_15.end]);
  assert.deepEqual(await times(unanswered), [confirmed.createdAt, oslo('2027-06-11 12:00')]);
  assert.deepEqual(await atStripe(confirmed), { refunds: [], transfers: [6000] });
  assert.deepEqual(await atStripe(unanswered), { refunds: [6600], transfers: [] });
});

test('cancelling at the deadline gives all back; a second later, the fee', async () => {
  const [early, late] = [await book(), await book()];
  await world.setClock('2027-06-14 10:00:00');
  const cancelled = await act(driver, early, 'cancel', { expectedRefundOre: 6600 });
  assert.deepEqual(
    [cancelled.status, cancelled.payment.status, cancelled.payment.refundedOre],
    ['cancelled', 'refunded', 6600],
  );
  await world.setClock('2027-06-14 10:00:01');
  const { body } = await attempt(driver, late, 'cancel', { expectedRefundOre: 6600 });
  assert.deepEqual([body.error.code, body.error.refundOre], ['refund_changed', 600]);
  assert.equal((await read(driver, late)).cancelRefundOre, 600);
  assert.equal((await act(driver, late, 'cancel')).payment.status, 'partially_refunded');
  await assertRefused(attempt(driver, late, 'cancel'), 409, 'wrong_state');

  await world.setClock('2027-06-16 13:00');
  assert.deepEqual(await atStripe(early), { refunds: [6600], transfers: [] });
  assert.deepEqual(await atStripe(late), { refunds: [600], transfers: [6000] });
});

test('late, all comes back if the owner cancels or never accepted', async () => {
  await world.setClock('2027-06-15 08:00');
  const [confirmed, pending] = [await book(), await book({ instantBook: false })];
  assert.equal((await act(owner, confirmed, 'cancel')).payment.refundedOre, 6600);
  assert.equal((await act(driver, pending, 'cancel')).payment.refundedOre, 6600);
});

test('only its owner answers a pending booking, and the driver is told', async (t) => {
  const booking = await book({ instantBook: false });
  assert.deepEqual([booking.status, booking.answerBy], ['pending', oslo('2027-06-11 12:00')]);
  assert.deepEqual((await read(owner, booking)).actions, ['accept', 'reject', 'cancel', 'message']);
  await assertRefused(attempt(driver, booking, 'accept'), 403, 'forbidden');
  await assertRefused(attempt(await world.user(), booking, 'accept'), 404, 'not_found');

  const socket = io(world.url, { auth: { token: driver.token }, transports: ['websocket'] });
  t.after(() => socket.close());
  await once(socket, 'connect');
  const [[event], accepted] = await Promise.all([
    once(socket, 'booking:status'),
    act(owner, booking, 'accept'),
  ]);
  assert.deepEqual(event, {
    bookingId: booking.id,
    status: 'confirmed',
    action: 'accept',
    actorId: owner.id,
  });
  assert.deepEqual(steps(accepted), ['driver book', 'owner accept']);
  await assertRefused(attempt(owner, booking, 'reject'), 409, 'wrong_state');
});

const ENDINGS = {
  'is rejected': ['2027-06-10 12:00', (booking) => act(owner, booking, 'reject')],
  'is unanswered for a day': ['2027-06-10 12:00', () => world.setClock('2027-06-11 12:00')],
  'reaches its start': ['2027-06-15 08:00', () => world.setClock('2027-06-15 10:00')],
};

for (const [ending, [bookedAt, end]] of Object.entries(ENDINGS)) {
  test(`a pending booking that ${ending} while Stripe times out is refunded once`, async () => {
    for (const fault of ['timeout_before', 'timeout_after']) {
      await world.setClock(bookedAt);
      const booking = await book({ instantBook: false });
      await world.setStripeFault(fault);
      await end(booking);
      const order = { spaceId: booking.spaceId, vehicleId: driver.vehicle.id };
      await driver.post('/api/quotes', {
        ...order,
        start: oslo('2027-06-15 11:00'),
        end: JUNE_15.end,
      });
      await world.setStripeFault('none');
      assert.deepEqual(await atStripe(booking), { refunds: [6600], transfers: [] });
      assert.deepEqual(lines(await read(driver, booking)).at(-1), ['refund', 6600, 'done']);
    }
  });
}

test('the note, the plate and the phone are each shown only in their time', async () => {
  const booking = await book({ instantBook: false, accessNote: 'Kode 1234' });
  async function shown(reading) {
    await world.setClock(reading);
    const [mine, theirs] = [await read(driver, booking), await read(owner, booking)];
    const { accessNote: note } = mine;
    const details = { note, plate: theirs.plate, phone: mine.owner.phone && theirs.driver.phone };
    assert.equal(theirs.accessNote, undefined);
    return Object.keys(details).filter((name) => details[name]);
  }
  assert.deepEqual(await shown('2027-06-10 13:00'), []);
  await act(owner, booking, 'accept');
  assert.equal((await read(driver, booking)).accessNoteFrom, oslo('2027-06-14 10:00'));
  assert.deepEqual(await shown('2027-06-14 09:59'), ['plate']);
  assert.deepEqual(await shown('2027-06-14 10:00'), ['note', 'plate', 'phone']);
  assert.equal((await driver.get('/api/bookings')).items[0].accessNote, 'Kode 1234');
  assert.deepEqual(await shown('2027-06-15 13:00'), ['plate', 'phone']);
  assert.deepEqual(await shown('2027-06-16 13:00'), []);
});

test('a booking survives an edit, a removal and a block, and can still be cancelled', async () => {
  const booking = await book();
  await owner.patch(`/api/spaces/${booking.spaceId}`, { title: 'Ny', cancellationHours: 168 });
  await owner.delete(`/api/spaces/${booking.spaceId}`);
  await owner.put(`/api/blocks/${driver.id}`);
  assert.deepEqual(await read(driver, booking), { ...booking, actions: ['cancel', 'receipt'] });
  assert.equal((await act(driver, booking, 'cancel')).payment.refundedOre, 6600);
});

test('bookings are listed by role and time, page by page', async () => {
  const on = (day, fields) =>
    book({ priceOrePerHour: 0, ...fields }, stay(`2027-06-${day} 10:00`, `2027-06-${day} 13:00`));
  const made = [await on(11), await on(12), await on(14), await on(13), await on(13)];
  await world.setClock('2027-06-12 11:00');
  made.push(await on(20, { instantBook: false }));
  async function listed(by, filter, cursor = '') {
    const { items, nextCursor } = await by.get('/api/bookings', { ...filter, limit: 2, cursor });
    const places = items.map((item) => made.findIndex(({ id }) => id === item.id));
    return nextCursor ? [...places, ...(await listed(by, filter, nextCursor))] : places;
  }
  assert.deepEqual(await listed(driver, {}), [5, 2, 4, 3, 1, 0]);
  assert.deepEqual(await listed(driver, { when: 'upcoming' }), [3, 4, 2, 5]);
  assert.deepEqual(await listed(owner, { role: 'owner', when: 'active' }), [1]);
  assert.deepEqual(await listed(owner, { when: 'past' }), [0]);
  assert.deepEqual(await listed(owner, { status: 'pending' }), [5]);
  assert.deepEqual(await listed(driver, { role: 'owner' }), []);
  await assertRefused(driver.send('GET', '/api/bookings?when=soon'), 400, 'invalid');
});

test('staying longer is a linked booking of the following hours', async () => {
  const first = await book();
  const following = { extendsBookingId: first.id, start: first.end, end: oslo('2027-06-15 15:00') };
  const withGap = { ...following, start: oslo('2027-06-15 14:00') };
  await assert.rejects(world.order(driver, first.space, withGap), /not_following/);
  const second = await world.book(driver, first.space, following);
  const { extendedByBookingId, actions } = await read(driver, first);
  assert.deepEqual(
    [second.extendsBookingId, second.totalOre, extendedByBookingId, actions.includes('extend')],
    [first.id, 4400, second.id, false],
  );
  await act(driver, second, 'cancel');
  assert.ok((await read(driver, first)).actions.includes('extend'));
});

test('the owner may refund from the start until the rent is due, once', async () => {
  const [booking, tooLate] = [await book(), await book()];
  await assertRefused(attempt(owner, booking, 'refund'), 409, 'wrong_state');
  await world.setClock('2027-06-16 12:59');
  await assertRefused(attempt(driver, booking, 'refund'), 403, 'forbidden');
  await act(owner, booking, 'refund');
  await assertRefused(attempt(owner, booking, 'refund'), 409, 'wrong_state');
  await world.setClock('2027-06-16 13:00');
  await assertRefused(attempt(owner, tooLate, 'refund'), 409, 'wrong_state');
  await assertRefused(attempt(driver, tooLate, 'claim', { text: 'Opptatt' }), 409, 'wrong_state');
  assert.deepEqual(await atStripe(booking), { refunds: [6600], transfers: [] });
});

test('a claim holds the rent for five days; then it goes back, unless the owner objected', async () => {
  const [ignored, contested, granted] = [await book(), await book(), await book()];
  await world.setClock('2027-06-15 10:10');
  await assertRefused(attempt(driver, ignored, 'claim', { text: ' ' }), 400, 'invalid');
  for (const each of [ignored, contested, granted])
    await act(driver, each, 'claim', { text: 'Opptatt' });
  await assertRefused(attempt(driver, ignored, 'claim', { text: 'Igjen' }), 409, 'wrong_state');
  await act(owner, contested, 'object', { text: 'Den var ledig' });

  await world.setClock('2027-06-20 10:09');
  const { state, reason } = (await read(owner, ignored)).money.at(-1);
  assert.deepEqual([state, reason], ['waiting', 'claim']);
  assert.deepEqual(await atStripe(contested), { refunds: [], transfers: [] });
  assert.equal(steps(await act(owner, granted, 'refund')).at(-1), 'owner claim_refunded');

  await world.setClock('2027-06-20 10:10');
  assert.deepEqual(await atStripe(ignored), { refunds: [6600], transfers: [] });
  assert.deepEqual(await atStripe(granted), { refunds: [6600], transfers: [] });
  assert.deepEqual(await atStripe(contested), { refunds: [], transfers: [6000] });
  assert.equal((await read(driver, contested)).claim.status, 'paid');
});

test('receipts are numbered without gaps, keep their number, and are the payer’s alone', async () => {
  const spaces = [await world.space(owner), await world.space(owner), await world.space(owner)];
  const booked = await Promise.all(spaces.map((space) => world.book(driver, space, JUNE_15)));
  const receiptOf = ({ id }) => driver.get(`/api/bookings/${id}/receipt`);
  const receipts = await Promise.all(booked.map(receiptOf));
  const { count, highest } = await world.db.one(
    'select count(*), max(number) as highest from receipts',
  );
  assert.equal(highest, count);
  assert.deepEqual(
    receipts.map(({ number }) => number).sort((a, b) => a - b),
    [count - 2, count - 1, count],
  );
  await act(driver, booked[0], 'cancel');
  const { number, totalOre, refundedOre } = await receiptOf(booked[0]);
  assert.deepEqual([number, totalOre, refundedOre], [receipts[0].number, 6600, 6600]);
  await assertRefused(owner.send('GET', `/api/bookings/${booked[0].id}/receipt`), 404, 'not_found');
});
