import express from 'express';
import { Refusal, invalid } from '../../domain/refusal.js';
import { createRouter } from '../http/router.js';

const rawBody = express.raw({ type: () => true, limit: '1mb' });

export function webhookRoutes({ db, stripe, settings, payments }, complete) {
  function verifiedEvent(req) {
    try {
      const signature = req.get('Stripe-Signature');
      return stripe.webhooks.constructEvent(req.body, signature, settings.stripe.webhookSecret);
    } catch {
      throw invalid({ signature: 'invalid' });
    }
  }

  async function recordOutcome(payment, outcome) {
    if (!payment.paidAt) {
      // This event has overtaken the payment's own.
      const intent = await payments.intents.retrieve(payment.processorIntentId).catch(() => null);
      if (intent?.status !== 'succeeded') throw new Refusal('try_again');
      await complete(payment, intent);
    }
    await payments.outcomes.record(payment.id, outcome);
  }

  const onRefund = (payment, refund) => recordOutcome(payment, { refunds: [refund] });
  const onDispute = (payment, dispute) => recordOutcome(payment, { disputes: [dispute] });

  const handlers = {
    'payment_intent.succeeded': (payment, intent) => payment.paidAt ?? complete(payment, intent),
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
    if (payment) await handlers[type](payment, data.object);
    res.json({ received: true });
  });
}
