import { refundableOre } from './books.js';

/** SQL for all that is shown of the `payments` row under this alias. */
export const paymentJson = (p) => `json_build_object(
  'id', ${p}.id, 'bookingId', ${p}.booking_id, 'processorIntentId', ${p}.processor_intent_id,
  'amountOre', ${p}.amount_ore, 'refundedOre', ${p}.refunded_ore, 'status', ${p}.status,
  'paidAt', ${p}.paid_at, 'refundableOre', ${refundableOre(p)},
  'refunds', array(
    select json_build_object('id', id, 'amountOre', amount_ore, 'status', status,
      'reason', reason, 'at', coalesce(settled_at, created_at))
    from refunds where payment_id = ${p}.id and status <> 'void' order by seq),
  'disputes', array(
    select json_build_object('id', processor_dispute_id, 'amountOre', amount_ore,
      'status', status, 'at', coalesce(closed_at, created_at))
    from disputes where payment_id = ${p}.id),
  'transfer', (
    select json_build_object('id', id, 'amountOre', amount_ore, 'status', status,
      'reason', waiting_for, 'at', coalesce(paid_at, release_at))
    from transfers where payment_id = ${p}.id))`;

export function presentPayment({ id, bookingId, processorIntentId, ...payment }) {
  const { amountOre, refundedOre, status } = payment;
  return { id, bookingId, processorIntentId, amountOre, refundedOre, status };
}

const REFUND_STATE = {
  owed: 'on_its_way',
  pending: 'on_its_way',
  succeeded: 'done',
  failed: 'failed',
  paid_by_hand: 'done',
};

const PAYOUT_STATE = {
  scheduled: 'scheduled',
  sending: 'on_its_way',
  paid: 'done',
  cancelled: 'cancelled',
  failed: 'failed',
  reversing: 'done',
  reversal_failed: 'done',
  reversed: 'reversed',
};

const line = (kind, state, { id, amountOre, reason = null, at }) => ({
  id,
  kind,
  amountOre,
  state,
  reason,
  at: new Date(at),
});

/** Where a payment's money is. The payout is the owner's business alone. */
export function moneyLines(payment, role) {
  const { refunds, disputes, transfer } = payment;
  const lines = [
    line('charge', 'done', { ...payment, at: payment.paidAt }),
    ...refunds.map((refund) => line('refund', REFUND_STATE[refund.status], refund)),
    ...disputes.map((dispute) => line('dispute', dispute.status, dispute)),
  ];
  if (transfer && role === 'owner') {
    lines.push(
      line('payout', transfer.reason ? 'waiting' : PAYOUT_STATE[transfer.status], transfer),
    );
  }
  return lines.sort((a, b) => a.at - b.at);
}
