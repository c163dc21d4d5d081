import { MINUTE } from '../../domain/time.js';
import { updateRow } from '../db/columns.js';
import { enterInLedger } from './books.js';
import { callWithKey } from './calls.js';

/** When to ask Stripe about an unpaid intent, in case its webhook is lost. */
export function nextIntentCheck(now, holdEnd) {
  const inAMinute = new Date(+now + MINUTE);
  return holdEnd > now && holdEnd < inAMinute ? holdEnd : inAMinute;
}

const SAVED_CARDS = {
  payment_method_save: 'enabled',
  payment_method_redisplay: 'enabled',
  payment_method_remove: 'enabled',
};

const CARD_SHEETS = {
  mobile_payment_element: { enabled: true, features: SAVED_CARDS },
  payment_element: {
    enabled: true,
    features: { ...SAVED_CARDS, payment_method_save_usage: 'on_session' },
  },
};

export function createIntents({ db, clock, stripe }) {
  // A customer that is made and never stored is empty, so this needs no key.
  async function customerOf(userId) {
    const user = await db.one('select stripe_customer_id from users where id = $1', [userId]);
    if (user.stripeCustomerId) return user.stripeCustomerId;
    const { id } = await stripe.customers.create({ metadata: { userId } });
    const stored = await db.one(
      `update users set stripe_customer_id = coalesce(stripe_customer_id, $2) where id = $1
       returning stripe_customer_id`,
      [userId, id],
    );
    return stored.stripeCustomerId;
  }

  const retrieve = (intentId) => stripe.paymentIntents.retrieve(intentId);

  async function createAtStripe(payment) {
    const params = {
      amount: payment.amountOre,
      currency: 'nok',
      customer: await customerOf(payment.driverId),
      allowed_payment_method_types: ['card'],
      transfer_group: payment.id,
      metadata: { paymentId: payment.id, checkoutId: payment.checkoutId },
    };
    try {
      return await callWithKey(db, 'payments', payment, (options) =>
        stripe.paymentIntents.create(params, options),
      );
    } catch (error) {
      // Removed in Stripe's dashboard. The driver's next try makes a new one.
      if (error.code === 'resource_missing' && error.param === 'customer') {
        await db.query(
          'update users set stripe_customer_id = null where id = $1 and stripe_customer_id = $2',
          [payment.driverId, params.customer],
        );
      }
      throw error;
    }
  }

  return {
    retrieve,

    /** Only the secret of the stored intent is ever given out, so no other can be paid. */
    async create(payment, holdEnd) {
      const intent = await createAtStripe(payment);
      const stored = await db.one(
        `update payments set processor_intent_id = coalesce(processor_intent_id, $2),
           due_at = coalesce(due_at, $3)
         where id = $1 returning processor_intent_id`,
        [payment.id, intent.id, nextIntentCheck(clock.now(), holdEnd)],
      );
      return stored.processorIntentId === intent.id ? intent : retrieve(stored.processorIntentId);
    },

    /** Gives the intent as it ends up, which is `succeeded` if the driver was quicker. */
    cancel: (intentId) =>
      stripe.paymentIntents.cancel(intentId).catch((error) => {
        if (error.code !== 'payment_intent_unexpected_state') throw error;
        return retrieve(intentId);
      }),

    async savedCardsOf({ customer }) {
      const session = await stripe.customerSessions.create({ customer, components: CARD_SHEETS });
      return { customerId: customer, customerSessionClientSecret: session.client_secret };
    },

    /** Not final: until it is cancelled, the same intent can succeed with another card. */
    markFailed: (paymentId) =>
      db.query("update payments set status = 'failed' where id = $1 and paid_at is null", [
        paymentId,
      ]),

    async markPaid(tx, paymentId, intent, bookingId) {
      const now = clock.now();
      const processorId = intent.latest_charge;
      const paid = { status: 'succeeded', processorChargeId: processorId, paidAt: now };
      await updateRow(tx, 'payments', paymentId, { ...paid, bookingId, dueAt: null });
      const amountOre = intent.amount_received;
      await enterInLedger(tx, { kind: 'charge', processorId, paymentId, amountOre }, now);
      if (bookingId) await tx.query('insert into receipts (payment_id) values ($1)', [paymentId]);
    },
  };
}
