import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { oslo, stay } from '../../testing/world.js';
import { describeReport } from './describe.js';
import { reconcile } from './index.js';

const world = await startTestServer();
const { db, product, standIn } = world;
const stripe = standIn.client;
const [owner, driver] = [await world.owner(), await world.driver()];
const space = await world.space(owner);

const book = (day) => world.book(driver, space, stay(`${day} 10:00`, `${day} 13:00`));
const cancel = (booking) => driver.post(`/api/bookings/${booking.id}/cancel`, {});
const intentOf = (booking) => booking.payment.processorIntentId;

const paidOut = [await book('2027-02-02'), await book('2027-02-03'), await book('2027-02-04')];
const refunded = await book('2027-02-20');
await cancel(refunded);
await world.setClock('2027-02-10 12:00');

async function strayCharge(outcome) {
  const intent = await stripe.paymentIntents.create({ amount: 5000, currency: 'nok' });
  await standIn.pay({ clientSecret: intent.client_secret, outcome, webhook: 'never' });
}

const summary = ({ problem, kind, stripeOre, ledgerOre, shownOre }) =>
  [problem, kind, stripeOre ?? shownOre, ledgerOre].join(' ');

/** The differences that `plant` adds to those already there. No webhook tells of it. */
async function differencesFrom(plant) {
  const before = new Set((await reconcile(product)).differences.map((it) => JSON.stringify(it)));
  await standIn.setWebhooks({ mode: 'never' });
  await plant();
  await standIn.setWebhooks({ mode: 'once' });
  const { differences } = await reconcile(product);
  return differences.filter((it) => !before.has(JSON.stringify(it))).map(summary);
}

test('charges, refunds, transfers and a lost dispute that went as they should agree', async () => {
  const { id } = await standIn.openDispute({ intentId: intentOf(paidOut[0]) });
  await standIn.closeDispute({ id, status: 'lost' });
  assert.deepEqual(await reconcile(product), {
    checked: { charges: 4, refunds: 1, transfers: 3, disputes: 1 },
    differences: [],
    problems: [],
  });
});

test('an open dispute, a failed refund and a stuck one need a person', async () => {
  const [failing, stuck] = [await book('2027-03-01'), await book('2027-03-02')];
  await standIn.openDispute({ intentId: intentOf(paidOut[1]) });
  await cancel(failing);
  const { refunds } = await standIn.books();
  await standIn.settleRefund({ id: refunds.at(-1).id, status: 'failed' });
  await standIn.setFault({ fault: 'error', only: 'POST /v1/refunds' });
  await cancel(stuck);
  await world.setClock('2027-02-11 12:01');

  const report = await reconcile(product);
  await world.setStripeFault('none');
  await world.setClock('2027-02-12 12:00');
  assert.deepEqual(report.differences, []);
  assert.deepEqual(
    report.problems.map(({ problem, bookingId }) => [problem, bookingId]),
    [
      ['dispute_open', paidOut[1].id],
      ['refund_failed', failing.id],
      ['refund_overdue', stuck.id],
    ],
  );
  assert.match(describeReport(report), /Needs a person: 3\n {2}dispute open pi_\w+ .*: 66\skr/);
});

test('a charge that the ledger lacks is found beyond the first page', async () => {
  const found = await differencesFrom(async () => {
    await strayCharge('success');
    for (let i = 0; i < 110; i += 1) await strayCharge('decline');
  });
  assert.deepEqual(found, ['not_in_ledger charge 5000 0']);
});

test('a refund, a failure and a reversal at Stripe alone are each found', async () => {
  const { refunds, transfers } = await standIn.books();
  const found = await differencesFrom(async () => {
    await stripe.refunds.create({ payment_intent: intentOf(paidOut[2]), amount: 100 });
    await standIn.settleRefund({ id: refunds[0].id, status: 'failed' });
    await stripe.transfers.createReversal(transfers.find(({ reversed }) => !reversed).id, {
      amount: 1,
    });
  });
  assert.deepEqual(found, [
    'not_in_ledger refund 100 0',
    'other_amount refund 0 6600',
    'other_amount transfer 5999 6000',
  ]);
});

test('a refund and a dispute that no webhook told of name the payment that records them', async () => {
  const { payment } = paidOut[2];
  const found = await differencesFrom(() =>
    standIn.openDispute({ intentId: intentOf(paidOut[2]) }),
  );
  assert.deepEqual(found, ['not_recorded dispute 6600 ']);
  const report = await reconcile(product);
  assert.match(describeReport(report), /dispute dp_\w+ \(payment [\w-]+\): 66\skr disputed at/);
  const missed = ({ differences }) =>
    differences
      .filter(({ problem, paymentId }) => problem.startsWith('not_') && paymentId === payment.id)
      .map(({ kind }) => kind);
  assert.deepEqual(missed(report), ['refund', 'dispute']);
  await product.features.payments.retry(payment.id);
  assert.deepEqual(missed(await reconcile(product)), []);
});

test('a ledger entry that Stripe lacks is found, with the earnings line it contradicts', async () => {
  const found = await differencesFrom(() =>
    db.query(
      `insert into ledger (kind, processor_id, payment_id, amount_ore, created_at)
       values ('transfer', 'tr_unknown', $1, 700, $2)`,
      [refunded.payment.id, product.clock.now()],
    ),
  );
  assert.deepEqual(found, ['not_at_stripe transfer 0 700', 'shown_otherwise transfer 0 700']);
  assert.match(
    describeReport(await reconcile(product)),
    /transfer tr_unknown \(payment [\w-]+\): 7\skr in the ledger, unknown to Stripe/,
  );
});

test('a charge that is booked under another payment is found', async () => {
  const found = await differencesFrom(() =>
    db.query(`update payments set processor_intent_id = 'pi_other' where id = $1`, [
      paidOut[1].payment.id,
    ]),
  );
  assert.deepEqual(found, ['other_payment charge 6600 6600']);
});

test('a start date leaves out what was made before it', async () => {
  const { checked, differences } = await reconcile(product, {
    since: new Date(oslo('2027-02-13 00:00')),
  });
  assert.deepEqual(checked, { charges: 0, refunds: 0, transfers: 0, disputes: 0 });
  assert.deepEqual(differences, []);
  const dayBefore = await reconcile(product, { since: new Date(oslo('2027-02-12 12:00')) });
  assert.deepEqual(dayBefore.differences.filter(({ kind }) => kind === 'transfer').map(summary), [
    'not_at_stripe transfer 0 700',
    'shown_otherwise transfer 0 700',
  ]);
});

test('no report is given when Stripe cannot be read', async (t) => {
  t.after(() => world.setStripeFault('none'));
  await standIn.setFault({ fault: 'error', only: 'GET /v1/disputes' });
  await assert.rejects(reconcile(product), { type: 'StripeAPIError' });
});
