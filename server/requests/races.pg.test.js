import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptance, offerScene, sendOffer } from '../../testing/offers.js';
import { startTestServer } from '../../testing/server.js';

const ROUNDS = 8;
const TOTAL_ORE = 6600;

const world = await startTestServer();

async function keptOre() {
  await world.product.sweep.settle();
  const { chargedOre, refundedOre } = await world.money();
  return chargedOre - refundedOre;
}

async function confirmAndPay(driver, order) {
  const { status, body } = await driver.send('POST', '/api/checkouts', order);
  assert.ok(status < 300 || status === 409, JSON.stringify(body));
  if (body.status === 'held') await world.pay(body);
}

const bookingsOf = async (...drivers) =>
  (await Promise.all(drivers.map((d) => d.get('/api/bookings')))).flatMap((page) => page.items);

/** Runs a race several times, on paid and on free spaces, and checks the money after each. */
async function race(run) {
  for (let round = 0; round < ROUNDS; round += 1) {
    const priceOrePerHour = round % 4 === 3 ? 0 : 2000;
    const before = await keptOre();
    const bookings = await run(await offerScene(world, { priceOrePerHour }));
    assert.equal((await keptOre()) - before, priceOrePerHour && bookings.length * TOTAL_ORE);
  }
}

test('two offers on one request, accepted at once, give one booking and one charge kept', () =>
  race(async ({ driver, space, request, offer }) => {
    const rival = await world.owner();
    const rivalSpace = await world.space(rival, { priceOrePerHour: space.priceOrePerHour });
    const offers = [offer, await sendOffer(rival, request, rivalSpace)];
    await Promise.all(offers.map((each) => confirmAndPay(driver, acceptance(each))));

    const bookings = await bookingsOf(driver);
    assert.equal(bookings.length, 1);
    const { items } = await driver.get('/api/offers');
    assert.deepEqual(items.map((each) => each.status).sort(), ['accepted', 'expired']);
    assert.equal(items.find((each) => each.status === 'accepted').bookingId, bookings[0].id);
    return bookings;
  }));

test('an offer racing a direct booking gives one booking and one charge kept', () =>
  race(async ({ driver, space, request, offer }) => {
    const other = await world.driver();
    const order = await world.order(other, space, { start: request.start, end: request.end });
    await Promise.all([confirmAndPay(driver, acceptance(offer)), confirmAndPay(other, order)]);

    const bookings = await bookingsOf(driver, other);
    assert.equal(bookings.length, 1);
    const { status } = await driver.get(`/api/requests/${request.id}`);
    assert.equal(status, bookings[0].driverId === driver.id ? 'fulfilled' : 'open');
    return bookings;
  }));

test('an offer withdrawn while it is being paid is either booked or costs nothing', () =>
  race(async ({ owner, driver, offer }) => {
    const checkout = await driver.post('/api/checkouts', acceptance(offer));
    const [withdrawal] = await Promise.all([
      owner.send('POST', `/api/offers/${offer.id}/withdraw`),
      checkout.status === 'held' && world.pay(checkout),
    ]);
    const bookings = await bookingsOf(driver);
    assert.equal(bookings.length, withdrawal.status === 200 ? 0 : 1);
    return bookings;
  }));
