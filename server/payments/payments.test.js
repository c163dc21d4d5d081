import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { movedAtStripe } from '../../testing/stripeBooks.js';
import { stay } from '../../testing/world.js';

const world = await startTestServer();
const { db, standIn, product } = world;
const FAULTS = ['error', 'error_kept', 'error_after', 'timeout_before', 'timeout_after'];
const LATE = '2027-06-15 09:00';
const RENT_DUE = '2027-06-16 13:00';

let owner, driver, booking;
beforeEach(async () => {
  await world.setStripeFault('none');
  await standIn.setWebhooks({ mode: 'once' });
  await standIn.setRefunds({ status: 'succeeded' });
  // Settles what earlier tests left, so that it cannot use up a fault meant for this one.
  await world.setClock(RENT_DUE);
  await world.setClock('2027-06-10 12:00');
  [owner, driver] = [await world.owner(), await world.driver()];
  const times = stay('2027-06-15 10:00', '2027-06-15 13:00');
  booking = await world.book(driver, await world.space(owner), times);
});

const cancel = () => driver.post(`/api/bookings/${booking.id}/cancel`);
const atStripe = () => movedAtStripe(standIn, booking);
const dispute = () => standIn.openDispute({ intentId: booking.payment.processorIntentId });
const refundInDashboard = (amount) =>
  standIn.client.refunds.create({ payment_intent: booking.payment.processorIntentId, amount });
const lastRefund = async () => (await standIn.books()).refunds.at(-1);
const column = async (sql) =>
  (await db.query(sql, [booking.payment.id])).map((row) => Object.values(row)[0]);
const ledger = () => column('select kind from ledger where payment_id = $1 order by seq');
const problems = () => column('select problem from payment_problems where payment_id = $1');

async function states(kind) {
  const { money } = await owner.get(`/api/bookings/${booking.id}`);
  return money.filter((line) => line.kind === kind).map(({ state }) => state);
}

async function retry() {
  await product.features.payments.retry(booking.payment.id);
  await product.sweep.settle();
}

for (const fault of FAULTS) {
  test(`a refund and a transfer each happen once through ${fault}, with no webhook`, async () => {
    await standIn.setWebhooks({ mode: 'never' });
    await world.setClock(LATE);
    await world.setStripeFault(fault);
    assert.equal((await cancel()).status, 'cancelled');
    assert.deepEqual(await states('refund'), ['on_its_way']);
    await standIn.setFault({ fault, only: 'POST /v1/transfers' });
    await world.setClock(RENT_DUE);
    await world.setStripeFault('none');
    assert.deepEqual(await atStripe(), { refunds: [600], transfers: [6000] });
    assert.deepEqual((await ledger()).sort(), ['charge', 'refund', 'transfer']);
  });
}

test('a refund whose key has lapsed in a long outage is not made again', async () => {
  await standIn.setWebhooks({ mode: 'never' });
  await world.setClock(LATE);
  await world.setStripeFault('timeout_after');
  await cancel();
  await world.setClock('2027-06-20 12:00');
  await world.setStripeFault('none');
  assert.deepEqual(await atStripe(), { refunds: [600], transfers: [6000] });
});

test('a pending refund is on its way until Stripe settles it, webhook or not', async () => {
  await standIn.setRefunds({ status: 'pending' });
  await standIn.setWebhooks({ mode: 'never' });
  await cancel();
  await standIn.settleRefund({ id: (await lastRefund()).id, status: 'succeeded' });
  assert.deepEqual(await states('refund'), ['on_its_way']);
  await world.setClock('2027-06-10 13:00');
  assert.deepEqual(await states('refund'), ['done']);
});

test('a refund that fails stops the rent until the operator retries it', async () => {
  await world.setClock(LATE);
  await standIn.setWebhooks({ mode: 'held' });
  await cancel();
  await standIn.settleRefund({ id: (await lastRefund()).id, status: 'failed' });
  await standIn.releaseWebhooks({ order: 'reversed' });
  await world.setClock(RENT_DUE);
  const [payment] = (await driver.get('/api/payments')).items;
  assert.deepEqual(
    [payment.refundedOre, await states('refund'), await states('payout'), await problems()],
    [0, ['failed'], ['waiting'], ['refund_failed']],
  );
  await retry();
  await retry();
  assert.deepEqual([await states('refund'), await problems()], [['failed', 'done'], []]);
  assert.deepEqual(await ledger(), ['charge', 'refund', 'refund_failure', 'refund', 'transfer']);
});

test('a dispute stops the rent until it is won, though both its webhooks are lost', async () => {
  await standIn.setWebhooks({ mode: 'never' });
  const { id } = await dispute();
  await world.setClock(RENT_DUE);
  assert.deepEqual([(await atStripe()).transfers, await problems()], [[], ['dispute_open']]);
  await standIn.closeDispute({ id, status: 'won' });
  await world.setClock('2027-06-16 14:00');
  assert.deepEqual([(await atStripe()).transfers, await problems()], [[6000], []]);
});

test('a lost dispute reverses a transfer already made, once', async () => {
  await world.setClock(RENT_DUE);
  const { id } = await dispute();
  await standIn.setFault({ fault: 'error_after', only: 'reversals' });
  await standIn.closeDispute({ id, status: 'lost' });
  await world.setStripeFault('none');
  assert.deepEqual(await ledger(), ['charge', 'transfer', 'chargeback', 'reversal']);
  assert.deepEqual([await states('payout'), await states('dispute')], [['reversed'], ['lost']]);
});

for (const [status, refunds] of Object.entries({ won: [6600], lost: [] })) {
  test(`a refund waits for a dispute, and the driver gets the money once if it is ${status}`, async () => {
    await standIn.setWebhooks({ mode: 'never' });
    const { id } = await dispute();
    await cancel();
    assert.deepEqual(await states('refund'), ['on_its_way']);
    await standIn.setWebhooks({ mode: 'once' });
    await standIn.closeDispute({ id, status });
    await world.setClock(RENT_DUE);
    assert.deepEqual([await atStripe(), await problems()], [{ refunds, transfers: [] }, []]);
  });
}

test('a refund that was refused unheard during a dispute is made once that is won', async () => {
  await standIn.setWebhooks({ mode: 'never' });
  const { id } = await dispute();
  await standIn.setFault({ fault: 'timeout_after', only: 'POST /v1/refunds', times: 1 });
  await cancel();
  await product.sweep.settle();
  await standIn.closeDispute({ id, status: 'won' });
  await world.setClock('2027-06-10 13:00');
  assert.deepEqual([(await atStripe()).refunds, await problems()], [[6600], []]);
});

test('rent waits while the owner cannot be paid', async () => {
  const { accountId: id } = await product.features.payouts.refresh(owner.id);
  await standIn.setAccount({ id, state: 'paused' });
  await world.setClock(RENT_DUE);
  assert.deepEqual(await states('payout'), ['waiting']);
  await standIn.setAccount({ id, state: 'active' });
  await world.setClock('2027-06-16 14:00');
  assert.deepEqual((await atStripe()).transfers, [6000]);
});

test('a transfer that Stripe refuses is left for the operator', async () => {
  const setCharge = (id) =>
    db.query('update payments set processor_charge_id = $2 where id = $1', [
      booking.payment.id,
      id,
    ]);
  const [chargeId] = await column('select processor_charge_id from payments where id = $1');
  await setCharge('ch_unknown');
  await world.setClock(RENT_DUE);
  assert.deepEqual([await states('payout'), await problems()], [['failed'], ['transfer_failed']]);
  await setCharge(chargeId);
  await retry();
  assert.deepEqual([(await atStripe()).transfers, await problems()], [[6000], []]);
});

test('a refund made at Stripe is recorded, and nothing is refunded beyond the charge', async () => {
  await refundInDashboard(1000);
  await product.sweep.settle();
  const path = `/api/bookings/${booking.id}`;
  assert.equal((await driver.get(path)).cancelRefundOre, 5600);
  const cancelled = await driver.post(`${path}/cancel`, { expectedRefundOre: 5600 });
  assert.equal(cancelled.payment.refundedOre, 6600);
  assert.deepEqual((await atStripe()).refunds, [1000, 5600]);
});

for (const [givenOre, refundOre, rentOre] of [
  [200, 400, 6000],
  [600, 0, 6000],
  [1000, 0, 5600],
]) {
  test(`a late cancellation after ${givenOre} øre back at Stripe takes nothing from the rent`, async () => {
    await refundInDashboard(givenOre);
    await world.setClock(LATE);
    const { cancelRefundOre } = await driver.get(`/api/bookings/${booking.id}`);
    await cancel();
    await world.setClock(RENT_DUE);
    assert.deepEqual(
      { cancelRefundOre, ...(await atStripe()) },
      {
        cancelRefundOre: refundOre,
        refunds: [givenOre, refundOre].filter(Boolean),
        transfers: [rentOre],
      },
    );
  });
}

test('a refund repeated at Stripe counts once, though the first one’s failure is unheard of', async () => {
  const { id } = await refundInDashboard(3300);
  await product.sweep.settle();
  await standIn.setWebhooks({ mode: 'never' });
  await standIn.settleRefund({ id, status: 'failed' });
  await standIn.setWebhooks({ mode: 'once' });
  await refundInDashboard(3300);
  await product.sweep.settle();
  await world.setClock(RENT_DUE);
  assert.deepEqual([(await atStripe()).transfers, await problems()], [[3300], []]);
});

test('a refund made, failed and repeated at Stripe with no webhook is not made a third time', async () => {
  await standIn.setWebhooks({ mode: 'never' });
  await standIn.settleRefund({ id: (await refundInDashboard(1000)).id, status: 'failed' });
  await refundInDashboard(1000);
  await retry();
  assert.deepEqual([(await atStripe()).refunds, await problems()], [[1000, 1000], []]);
});

async function failLateRefund(mode = 'once') {
  await world.setClock(LATE);
  await cancel();
  await standIn.setWebhooks({ mode });
  await standIn.settleRefund({ id: (await lastRefund()).id, status: 'failed' });
  await standIn.setWebhooks({ mode: 'once' });
}

for (const [mode, told] of Object.entries({ once: 'told', never: 'not told' })) {
  test(`a failed refund that is repeated at Stripe is not made again, if ${told} of the failure`, async () => {
    await failLateRefund(mode);
    await refundInDashboard(600);
    await world.setClock(RENT_DUE);
    await retry();
    const { payment } = await driver.get(`/api/bookings/${booking.id}`);
    assert.deepEqual([payment.refundedOre, (await atStripe()).transfers], [600, [6000]]);
  });
}

test('a stuck refund that is made at Stripe is not made again', async () => {
  await world.setClock(LATE);
  await standIn.setFault({ fault: 'error', only: 'POST /v1/refunds', times: 1 });
  await cancel();
  await refundInDashboard(600);
  await world.setClock(RENT_DUE);
  assert.deepEqual(await atStripe(), { refunds: [600], transfers: [6000] });
  assert.deepEqual(await states('refund'), ['done']);
});

test('a failed refund that the operator has paid by hand frees the rent', async () => {
  const markRepaid = () => product.features.payments.markRepaid(booking.payment.id);
  await failLateRefund();
  await world.setClock(RENT_DUE);
  await markRepaid();
  await assert.rejects(markRepaid(), { code: 'wrong_state' });
  await retry();
  assert.deepEqual([await states('refund'), await problems()], [['done'], []]);
  assert.deepEqual(await ledger(), ['charge', 'refund', 'refund_failure', 'transfer']);
  assert.deepEqual((await atStripe()).transfers, [6000]);
});

test('a lost dispute takes back the rest of a transfer that was partly reversed', async () => {
  await world.setClock(RENT_DUE);
  const [id] = await column('select processor_transfer_id from transfers where payment_id = $1');
  await standIn.client.transfers.createReversal(id, { amount: 1000 });
  await standIn.closeDispute({ id: (await dispute()).id, status: 'lost' });
  assert.deepEqual(
    await column(
      "select amount_ore from ledger where payment_id = $1 and kind = 'reversal' order by seq",
    ),
    [1000, 5000],
  );
});

test('no rent is promised for a booking that was refunded at Stripe before it was accepted', async () => {
  const space = await world.space(owner, { instantBook: false });
  booking = await world.book(driver, space, { start: booking.start, end: booking.end });
  await refundInDashboard(6600);
  await product.sweep.settle();
  await owner.post(`/api/bookings/${booking.id}/accept`);
  assert.deepEqual(await states('payout'), ['cancelled']);
});

test('rent still reaches an owner who has deleted their account', async () => {
  await world.setClock('2027-06-15 14:00');
  await owner.delete('/api/me');
  await world.setClock(RENT_DUE);
  assert.deepEqual((await atStripe()).transfers, [6000]);
});

test('payment history pages what its user paid, latest first', async () => {
  await cancel();
  const later = await world.book(driver, booking.space, { start: booking.start, end: booking.end });
  const first = await driver.get('/api/payments', { limit: 1 });
  const second = await driver.get('/api/payments', { limit: 1, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.items, ...second.items].map(({ bookingId, money }) => [bookingId, money.length]),
    [
      [later.id, 1],
      [booking.id, 2],
    ],
  );
  assert.deepEqual((await owner.get('/api/payments')).items, []);
});

test('the database refuses any change to the ledger', async () => {
  for (const sql of ['update ledger set amount_ore = 1', 'delete from ledger', 'truncate ledger']) {
    await assert.rejects(db.query(sql), /append-only/);
  }
});
