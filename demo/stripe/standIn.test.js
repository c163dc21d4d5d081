import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { requestFault, stripeReference } from '../../testing/stripeSchemas.js';
import { createDemoClock } from '../clock.js';
import { connectStandIn } from './index.js';

const clock = createDemoClock();
const standIn = await connectStandIn({ clock });
const stripe = standIn.client;
after(() => standIn.close());
beforeEach(() => standIn.setFault({ fault: 'none' }));

const RETURN = { refresh_url: 'http://127.0.0.1/again', return_url: 'http://127.0.0.1/back' };

const intentFor = (amount, options) =>
  stripe.paymentIntents.create({ amount, currency: 'nok', transfer_group: 'group' }, options);

async function paid(amount = 6600) {
  const { id, client_secret: clientSecret } = await intentFor(amount);
  await standIn.pay({ clientSecret, outcome: 'success' });
  return stripe.paymentIntents.retrieve(id);
}

async function account(state = 'active') {
  const { id } = await stripe.v2.core.accounts.create({
    dashboard: 'express',
    identity: { country: 'no' },
    defaults: {
      responsibilities: { fees_collector: 'application', losses_collector: 'application' },
    },
    configuration: {
      recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
    },
  });
  const useCase = { type: 'account_onboarding', account_onboarding: RETURN };
  await stripe.v2.core.accountLinks.create({ account: id, use_case: useCase });
  await standIn.setAccount({ id, state });
  return id;
}

const refund = ({ id }, amount, options) =>
  stripe.refunds.create({ payment_intent: id, amount }, options);
const refundsOf = async ({ id }) => (await stripe.refunds.list({ payment_intent: id })).data;
const transfer = (intent, amount, destination) =>
  stripe.transfers.create({
    amount,
    currency: 'nok',
    destination,
    source_transaction: intent.latest_charge,
  });

describe('refusals', () => {
  test('a charge under 3 kr or over the greatest', async () => {
    await assert.rejects(intentFor(299), { code: 'amount_too_small' });
    await assert.rejects(intentFor(100_000_000), { code: 'amount_too_large' });
    assert.equal((await intentFor(300)).status, 'requires_payment_method');
  });

  test('cancelling an intent that has been paid', async () => {
    await assert.rejects(stripe.paymentIntents.cancel((await paid()).id), {
      code: 'payment_intent_unexpected_state',
    });
  });

  test('a refund of nothing paid, beyond the charge, or of a disputed one', async () => {
    await assert.rejects(refund(await intentFor(6600), 600), { statusCode: 400 });
    const intent = await paid();
    await refund(intent, 600);
    await assert.rejects(refund(intent, 6001), { code: 'amount_too_large' });
    const { id } = await standIn.openDispute({ intentId: intent.id });
    await assert.rejects(refund(intent, 6000), { code: 'charge_disputed' });
    await standIn.closeDispute({ id, status: 'won' });
    await refund(intent, 6000);
    await assert.rejects(refund(intent, 1), { code: 'charge_already_refunded' });
  });

  test('a transfer beyond the charge or to a paused account, and a reversal beyond it', async () => {
    const [intent, active, paused] = [await paid(), await account(), await account('paused')];
    await assert.rejects(transfer(intent, 6000, paused), {
      code: 'insufficient_capabilities_for_transfer',
    });
    const { id } = await transfer(intent, 6000, active);
    await assert.rejects(transfer(intent, 601, active), { code: 'amount_too_large' });
    await assert.rejects(stripe.transfers.createReversal(id, { amount: 6001 }), {
      statusCode: 400,
    });
    await stripe.transfers.createReversal(id);
    assert.equal((await stripe.transfers.retrieve(id)).reversed, true);
  });
});

describe('idempotency keys', () => {
  test('replay the first answer, refuse other parameters and lapse after a day', async () => {
    clock.stopAt(Date.now());
    const key = { idempotencyKey: 'one' };
    const first = await intentFor(6600, key);
    await stripe.paymentIntents.cancel(first.id);
    clock.stopAt(+clock.now() + DAY - 1000);
    assert.deepEqual(await intentFor(6600, key), first);
    await assert.rejects(intentFor(6601, key), { type: 'StripeIdempotencyError' });
    clock.stopAt(+clock.now() + 1000);
    assert.notEqual((await intentFor(6600, key)).id, first.id);
  });

  for (const [fault, type, madeAtOnce, repeatWorks] of [
    ['error', 'StripeAPIError', 0, true],
    ['error_kept', 'StripeAPIError', 0, false],
    ['error_after', 'StripeAPIError', 1, false],
    ['timeout_before', 'StripeConnectionError', 0, true],
    ['timeout_after', 'StripeConnectionError', 1, true],
  ]) {
    test(`after ${fault} a repeat ${repeatWorks ? 'refunds once' : 'fails again'}`, async () => {
      const intent = await paid();
      const send = () => refund(intent, 600, { idempotencyKey: fault });
      await standIn.setFault({ fault, only: 'POST /v1/refunds', times: 1 });
      await assert.rejects(send(), { type });
      assert.equal((await refundsOf(intent)).length, madeAtOnce);
      await (repeatWorks ? send() : assert.rejects(send(), { type }));
      assert.equal((await refundsOf(intent)).length, repeatWorks ? 1 : madeAtOnce);
    });
  }
});

test('a card can be declined, need 3-D Secure and then pay, once', async () => {
  const { client_secret: clientSecret } = await intentFor(6600);
  const before = await standIn.money();
  const statuses = [];
  for (const outcome of ['decline', 'timeout', 'requires_action', 'success', 'success']) {
    statuses.push((await standIn.pay({ clientSecret, outcome })).status);
  }
  const open = 'requires_payment_method';
  assert.deepEqual(statuses, [open, open, 'requires_action', 'succeeded', 'succeeded']);
  assert.equal((await standIn.money()).chargedOre - before.chargedOre, 6600);
  await assert.rejects(standIn.pay({ clientSecret: `${clientSecret}0`, outcome: 'success' }), {
    code: 'not_found',
  });
});

test('a pending refund that fails can be made again', async (t) => {
  const intent = await paid();
  await standIn.setRefunds({ status: 'pending' });
  t.after(() => standIn.setRefunds({ status: 'succeeded' }));
  const { id } = await refund(intent, 6600);
  await assert.rejects(refund(intent, 6600), { code: 'charge_already_refunded' });
  await standIn.settleRefund({ id, status: 'failed' });
  assert.equal((await refund(intent, 6600)).status, 'pending');
});

test('lists are newest first, and page both ways within their filter', async () => {
  const intent = await paid();
  for (let amount = 1; amount <= 5; amount += 1) {
    await refund(intent, amount);
    await refund(await paid(), 99);
  }
  const list = (params) => stripe.refunds.list({ payment_intent: intent.id, limit: 2, ...params });
  const amounts = (refunds) => refunds.map(({ amount }) => amount);
  const all = await list().autoPagingToArray({ limit: 100 });
  assert.deepEqual(amounts(all), [5, 4, 3, 2, 1]);
  const earlier = await list({ ending_before: all[3].id });
  assert.deepEqual([amounts(earlier.data), earlier.has_more], [[4, 3], true]);
  assert.deepEqual((await list({ created: { gt: all[0].created } })).data, []);
});

test('random faults are the same for the same seed', async () => {
  async function outcomes() {
    await standIn.setFault({ rates: { error: 0.3, timeout_before: 0.3 }, seed: 7 });
    const seen = [];
    while (seen.length < 20)
      seen.push(
        await intentFor(300).then(
          () => 'ok',
          ({ type }) => type,
        ),
      );
    return seen;
  }
  const first = await outcomes();
  assert.equal(new Set(first).size, 3);
  assert.deepEqual(await outcomes(), first);
});

const fixtures = stripeReference('fixtures')?.resources;

describe("Stripe's reference", { skip: !fixtures && '../shared/stripe is absent' }, () => {
  const READ_BY_THE_PRODUCT = {
    payment_intent: 'id status amount client_secret latest_charge last_payment_error metadata',
    charge: 'id status amount_captured currency payment_intent',
    refund: 'id status amount currency payment_intent metadata',
    transfer:
      'id amount amount_reversed currency destination source_transaction reversals metadata',
    transfer_reversal: 'id amount',
    dispute: 'id status amount currency reason payment_intent',
    customer: 'id',
    customer_session: 'client_secret',
    login_link: 'url',
  };

  async function oneOfEach() {
    const [intent, destination] = [await paid(), await account()];
    const sent = await transfer(intent, 6000, destination);
    const customer = await stripe.customers.create({ name: 'Kari' });
    const components = { payment_element: { enabled: true } };
    return [
      intent,
      sent,
      customer,
      await stripe.charges.retrieve(intent.latest_charge),
      await refund(intent, 600),
      await stripe.transfers.createReversal(sent.id),
      await standIn.openDispute({ intentId: intent.id }),
      await stripe.customerSessions.create({ customer: customer.id, components }),
      await stripe.accounts.createLoginLink(destination),
    ];
  }

  test('replies have the fields that we read, and only fields and types that Stripe has', async () => {
    const replies = await oneOfEach();
    const kinds = replies.map(({ object }) => object);
    assert.deepEqual(kinds.sort(), Object.keys(READ_BY_THE_PRODUCT).sort());
    for (const reply of replies) {
      const sample = fixtures[reply.object];
      for (const field of READ_BY_THE_PRODUCT[reply.object].split(' ')) {
        assert.ok(field in reply, `${reply.object}.${field} is missing`);
      }
      for (const [field, value] of Object.entries(reply)) {
        assert.ok(field in sample, `${reply.object}.${field} is not Stripe's`);
        if (value === null || sample[field] === null) continue;
        assert.equal(typeof value, typeof sample[field], `${reply.object}.${field}`);
      }
    }
  });

  test('the check on requests finds an unknown, missing or mistyped parameter', () => {
    const fault = (params) => requestFault({ operation: 'POST /v1/payment_intents', params });
    assert.equal(fault({ amount: '300', currency: 'nok' }), null);
    assert.match(fault({ amount: '300', currency: 'nok', colour: 'red' }), /colour/);
    assert.match(fault({ amount: '300' }), /currency/);
    assert.match(fault({ amount: 'many', currency: 'nok' }), /must be number/);
  });
});
