import { StripeRefusal, lookUp, readRoutes } from '../protocol.js';
import { paidCharge } from './intents.js';

export function disputes({ books, webhooks, stamp }) {
  function openDispute({ intentId }) {
    const charge = paidCharge(books, { payment_intent: intentId });
    if (charge.disputed) throw new StripeRefusal('wrong_state', 'The charge is already disputed.');
    books.put(charge, { disputed: true });
    const dispute = books.put({
      ...stamp('dp', 'dispute'),
      amount: charge.amount,
      charge: charge.id,
      currency: charge.currency,
      is_charge_refundable: false,
      livemode: false,
      payment_intent: intentId,
      reason: 'general',
      status: 'needs_response',
    });
    webhooks.emit('charge.dispute.created', dispute);
    return dispute;
  }

  function closeDispute({ id, status }) {
    const dispute = lookUp(books, 'dispute', id);
    if (dispute.status !== 'needs_response') {
      throw new StripeRefusal('wrong_state', 'The dispute is already closed.');
    }
    books.put(dispute, { status, is_charge_refundable: status === 'won' });
    webhooks.emit('charge.dispute.closed', dispute);
    return dispute;
  }

  return {
    routes: readRoutes(books, 'dispute', ['charge', 'payment_intent']),
    controls: { openDispute, closeDispute },
  };
}
