import express from 'express';
import { Refusal, invalid } from '../../domain/refusal.js';
import { createRouter } from '../http/router.js';
import { ifStripeFails, tryAgain } from '../payouts/stripeFailures.js';

const rawBody = express.raw({ type: () => true, limit: '1mb' });

export function webhookRoutes({ db, log, stripe, settings, payments }, complete) {
  function verifiedEvent(req) {
    try {
      const signature = req.get('Stripe-Signature');
      return stripe.webhooks.constructEvent(req.body, signature, settings.stripe.webhookSecret);
    } catch {
      throw invalid({ signature: 'invalid' });
    }
  }

  /** A refund's or a dispute's event may have overtaken the payment's own. */
  async function ensurePaid(payment) {
    if (payment.paidAt) return;
    const intent = await payments.intents.retrieve(payment.processorIntentId);
    if (intent.status !== 'succeeded') throw new Refusal('try_again');
    await complete(payment, intent);
  }

  async function onRefund(payment, refund) {
    await ensurePaid(payment);
    // One made in Stripe's dashboard may repeat a refund whose failure we have not heard of.
    if (!refund.metadata?.refundId) return payments.outcomes.inquire(payment);
    await payments.outcomes.record(payment.id, { refunds: [refund] });
  }

  async function onDispute(payment, dispute) {
    await ensurePaid(payment);
    await payments.outcomes.record(payment.id, { disputes: [dispute] });
  }

  const handlers = {
    'payment_intent.succeeded': async (payment, intent) =>
      payment.paidAt ?? complete(payment, intent),
    'payment_intent.payment_failed': (payment) => payments.intents.markFailed(payment.id),
    'refund.created': onRefund,
    'refund.updated': onRefund,
    'refund.failed': onRefund,
    'charge.dispute.created': onDispute,
    'charge.dispute.closed': onDispute,
  };

  const paymentOf = (object) =>
    db.one('select * from payments where processor_intent_id = $1', [
      object.payment_intent ?? object.id,
    ]);

  return createRouter().post('/webhooks/stripe', rawBody, async (req, res) => {
    if (!stripe) throw new Refusal('not_found');
    const { type, data } = verifiedEvent(req);
    // The same Stripe account may take payments that are not ours.
    const payment = handlers[type] && (await paymentOf(data.object));
    if (payment) await handlers[type](payment, data.object).catch(ifStripeFails(log, tryAgain));
    res.json({ received: true });
  });
}
