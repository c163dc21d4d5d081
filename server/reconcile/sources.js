const UNDONE_REFUNDS = ['failed', 'canceled'];

const byIntent = (object, entry) => object.payment_intent === entry.processorIntentId;

/**
 * Stripe's objects that move money, by the ledger's name for them: where they are listed, how
 * much each has moved by now, and whether it belongs where the ledger has put it.
 */
export const SOURCES = {
  charge: {
    resource: 'charges',
    movedOre: (charge) => (charge.status === 'succeeded' ? charge.amount_captured : 0),
    belongsTo: byIntent,
  },
  refund: {
    resource: 'refunds',
    movedOre: (refund) => (UNDONE_REFUNDS.includes(refund.status) ? 0 : refund.amount),
    belongsTo: byIntent,
  },
  transfer: {
    resource: 'transfers',
    movedOre: (transfer) => transfer.amount - transfer.amount_reversed,
    belongsTo: (transfer, entry) =>
      transfer.source_transaction === entry.processorChargeId &&
      transfer.destination === entry.stripeAccountId,
  },
  chargeback: {
    resource: 'disputes',
    movedOre: (dispute) => (dispute.status === 'lost' ? dispute.amount : 0),
    belongsTo: byIntent,
  },
};

/** How Stripe's object and the ledger's entry differ, or null. Either may be absent. */
export function differenceBetween(kind, object, entry) {
  const source = SOURCES[kind];
  const stripeOre = object ? source.movedOre(object) : 0;
  const ledgerOre = entry?.netOre ?? 0;
  const difference = (problem) => ({
    problem,
    kind,
    processorId: object?.id ?? entry.processorId,
    paymentId: entry?.paymentId ?? null,
    stripeOre,
    ledgerOre,
  });
  if (!object) return difference('not_at_stripe');
  if (!entry) return stripeOre === 0 ? null : difference('not_in_ledger');
  if (stripeOre !== ledgerOre || object.currency !== 'nok') return difference('other_amount');
  return source.belongsTo(object, entry) ? null : difference('other_payment');
}
