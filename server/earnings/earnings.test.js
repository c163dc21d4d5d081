import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse as parseCsv } from 'csv-parse/sync';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { oslo, stay } from '../../testing/world.js';

const world = await startTestServer({ now: '2026-12-20 12:00' });
const [owner, driver] = [await world.owner(), await world.driver()];
const garage = await world.space(owner, { title: '=1+1' });
const yard = await world.space(owner, { title: 'Gårdsplass; "bak"', priceOrePerHour: 1995 });
const free = await world.space(owner, { priceOrePerHour: 0 });
const asked = await world.space(owner, { instantBook: false });

const book = (space, start, end) => world.book(driver, space, stay(start, end));
const cancel = (booking) => driver.post(`/api/bookings/${booking.id}/cancel`, {});

const newYearsEve = await book(garage, '2026-12-31 22:00', '2027-01-01 00:00');
const intoTheYear = await book(yard, '2026-12-31 23:30', '2027-01-01 00:30');
const refunded = await book(garage, '2027-01-05 10:00', '2027-01-05 14:00');
const cancelledLate = await book(garage, '2027-01-10 10:00', '2027-01-10 15:00');
const claimed = await book(yard, '2027-01-29 10:00', '2027-01-29 12:00');
const justEnded = await book(garage, '2027-02-01 08:00', '2027-02-01 11:00');
const upcoming = await book(garage, '2027-03-01 10:00', '2027-03-01 17:00');
await book(free, '2027-01-12 10:00', '2027-01-12 12:00');
await cancel(refunded);
await world.setClock('2027-01-10 09:00');
await cancel(cancelledLate);
await world.setClock('2027-01-29 11:00');
await driver.post(`/api/bookings/${claimed.id}/claim`, { text: 'Det sto en bil der.' });
await world.setClock('2027-02-01 12:00');
await book(asked, '2027-02-10 10:00', '2027-02-10 12:00');

const amounts = (upcomingOre, waitingOre, transferredOre, refundedOre) => ({
  upcomingOre,
  waitingOre,
  transferredOre,
  refundedOre,
  earnedOre: upcomingOre + waitingOre + transferredOre,
});

async function csvOf(user, year) {
  const response = await fetch(`${world.url}/api/earnings/csv?year=${year}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  assert.equal(response.headers.get('Content-Type'), 'text/csv; charset=utf-8');
  return Buffer.from(await response.arrayBuffer()).toString('utf8');
}

test('rent is counted by state in the Oslo month in which its stay ends', async () => {
  const { months, ...year } = await owner.get('/api/earnings');
  assert.deepEqual(year, { year: 2027, years: [2027, 2026], ...amounts(14000, 9990, 11995, 8000) });
  assert.equal(months.length, 12);
  assert.deepEqual(months.slice(0, 4), [
    { month: '2027-01', ...amounts(0, 3990, 11995, 8000) },
    { month: '2027-02', ...amounts(0, 6000, 0, 0) },
    { month: '2027-03', ...amounts(14000, 0, 0, 0) },
    { month: '2027-04', ...amounts(0, 0, 0, 0) },
  ]);
  const before = await owner.get('/api/earnings', { year: 2026 });
  assert.deepEqual(before.months[11], { month: '2026-12', ...amounts(0, 0, 4000, 0) });
  assert.equal(before.transferredOre + year.transferredOre, (await world.money()).transferredOre);
});

test('spaces come best first, and agree with the cards of My spaces', async () => {
  const first = await owner.get('/api/earnings/spaces', { month: '2027-01', limit: 1 });
  const rest = await owner.get('/api/earnings/spaces', {
    month: '2027-01',
    cursor: first.nextCursor,
  });
  assert.deepEqual(
    [...first.items, ...rest.items],
    [
      { spaceId: garage.id, title: garage.title, ...amounts(0, 0, 10000, 8000) },
      { spaceId: yard.id, title: yard.title, ...amounts(0, 3990, 1995, 0) },
    ],
  );
  const { items: cards } = await owner.get('/api/my-spaces');
  const { items } = await owner.get('/api/earnings/spaces', { month: '2027-02' });
  assert.equal(cards.find(({ id }) => id === garage.id).monthEarningsOre, items[0].earnedOre);
});

test('lines come latest first, page by page, and say what they wait for', async () => {
  const lines = [];
  let cursor = '';
  do {
    const page = await owner.get('/api/earnings/lines', { limit: 2, cursor });
    lines.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(
    lines.map(({ bookingId, state, waitingFor }) => [bookingId, state, waitingFor]),
    [
      [upcoming.id, 'upcoming', null],
      [justEnded.id, 'waiting', null],
      [claimed.id, 'waiting', 'claim'],
      [cancelledLate.id, 'transferred', null],
      [refunded.id, 'refunded', null],
      [intoTheYear.id, 'transferred', null],
    ],
  );
  assert.equal(lines[1].releaseAt, oslo('2027-02-02 11:00'));
  const { items } = await owner.get('/api/earnings/lines', { month: '2027-01', spaceId: yard.id });
  assert.deepEqual(
    items.map(({ bookingId }) => bookingId),
    [claimed.id, intoTheYear.id],
  );
});

test('the CSV suits Norwegian Excel, and keeps a title that looks like a formula as text', async () => {
  assert.equal(
    await csvOf(owner, 2026),
    '\ufeffPlass;Fra;Til;Status;Leiebeløp (kr);Overført (kr);Overført dato;Bestilling\r\n' +
      `'=1+1;31.12.2026 22:00;01.01.2027 00:00;Overført;40,00;40,00;10.01.2027;${newYearsEve.id}\r\n`,
  );
  const rows = parseCsv(await csvOf(owner, 2027), { bom: true, delimiter: ';', columns: true });
  assert.deepEqual(
    rows.map((row) => [row.Plass, row['Leiebeløp (kr)'], row['Overført (kr)']]).slice(0, 2),
    [
      ['Gårdsplass; "bak"', '19,95', '19,95'],
      ["'=1+1", '80,00', '0,00'],
    ],
  );
  assert.equal(rows.length, 6);
});

test("nobody else reads an owner's earnings", async () => {
  assert.equal((await driver.get('/api/earnings')).earnedOre, 0);
  for (const list of ['spaces', 'lines']) {
    assert.deepEqual((await driver.get(`/api/earnings/${list}`, { spaceId: garage.id })).items, []);
  }
  await driver.patch('/api/me', { language: 'en' });
  assert.match(await csvOf(driver, 2027), /^\ufeffSpace;[^\n]*\r\n$/);
  await assertRefused(world.visitor.send('GET', '/api/earnings/csv'), 401, 'unauthenticated');
});

test('a year or month that cannot be is refused', async () => {
  const ask = (query) => owner.send('GET', `/api/earnings/lines?${query}`);
  await assertRefused(ask('month=2027-13'), 400, 'invalid', { month: 'invalid' });
  await assertRefused(ask('year=27'), 400, 'invalid', { year: 'too_small' });
});

test('a lost dispute moves rent from transferred to refunded', async () => {
  const intentId = newYearsEve.payment.processorIntentId;
  const { id } = await world.standIn.openDispute({ intentId });
  await world.standIn.closeDispute({ id, status: 'lost' });
  const { months } = await owner.get('/api/earnings', { year: 2026 });
  assert.deepEqual(months[11], { month: '2026-12', ...amounts(0, 0, 0, 4000) });
});

test('the ranking follows refunds and lost disputes, and agrees with a recount', async () => {
  const later = await book(yard, '2027-03-02 10:00', '2027-03-02 11:00');
  const ranking = async (query) =>
    (await owner.get('/api/earnings/spaces', query)).items.map((item) => [
      item.spaceId,
      item.earnedOre,
    ]);
  assert.deepEqual(await ranking({ month: '2027-03' }), [
    [garage.id, 14000],
    [yard.id, 1995],
  ]);
  await cancel(upcoming);
  assert.deepEqual(await ranking({ month: '2027-03' }), [
    [yard.id, later.rentOre],
    [garage.id, 0],
  ]);
  assert.deepEqual(await ranking({ year: 2026 }), [[garage.id, 0]]);

  const { db } = world.product;
  const kept = () =>
    db.query('select space_id, period, earned_ore from space_earnings order by 1, 2');
  const followed = await kept();
  await db.script('call recount_space_earnings()');
  assert.deepEqual(await kept(), followed);
});
