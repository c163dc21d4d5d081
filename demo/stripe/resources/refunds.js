import { StripeRefusal, lookUp, positiveInteger, readRoutes } from '../protocol.js';
import { paidCharge } from './intents.js';

const NEXT_STATUSES = { pending: ['succeeded', 'failed', 'canceled'], succeeded: ['failed'] };

export function refunds({ books, webhooks, stamp }) {
  let firstStatus = 'succeeded';

  function addRefunded(charge, amount) {
    const total = charge.amount_refunded + amount;
    books.put(charge, { amount_refunded: total, refunded: total === charge.amount });
  }

  function refundableAmount(charge, params) {
    const [dispute] = books.all('dispute', { charge: charge.id });
    if (dispute && dispute.status !== 'won') {
      throw new StripeRefusal('charge_disputed', `Charge ${charge.id} has been charged back.`);
    }
    const left = charge.amount - charge.amount_refunded;
    if (left === 0) {
      throw new StripeRefusal('charge_already_refunded', `Charge ${charge.id} is refunded.`);
    }
    const amount = positiveInteger(params.amount ?? left, 'amount');
    if (amount <= left) return amount;
    throw new StripeRefusal('amount_too_large', 'Refund is greater than the unrefunded amount.', {
      param: 'amount',
    });
  }

  function create(params) {
    const charge = paidCharge(books, params);
    const refund = books.put({
      ...stamp('re', 'refund', params),
      amount: refundableAmount(charge, params),
      charge: charge.id,
      currency: charge.currency,
      payment_intent: charge.payment_intent,
      reason: params.reason ?? null,
      status: firstStatus,
    });
    addRefunded(charge, refund.amount);
    webhooks.emit('refund.created', refund);
    return refund;
  }

  function settleRefund({ id, status }) {
    const refund = lookUp(books, 'refund', id);
    if (!NEXT_STATUSES[refund.status]?.includes(status)) {
      throw new StripeRefusal('wrong_state', `A ${refund.status} refund cannot become ${status}.`);
    }
    books.put(refund, { status });
    if (status === 'failed') books.put(refund, { failure_reason: 'expired_or_canceled_card' });
    if (status !== 'succeeded') addRefunded(books.get(refund.charge), -refund.amount);
    webhooks.emit('refund.updated', refund);
    if (status === 'failed') webhooks.emit('refund.failed', refund);
    return refund;
  }

  return {
    routes: {
      'POST /v1/refunds': create,
      ...readRoutes(books, 'refund', ['charge', 'payment_intent']),
    },
    controls: {
      settleRefund,
      setRefunds({ status }) {
        firstStatus = status;
      },
    },
  };
}
