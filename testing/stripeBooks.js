/** The amounts that the stand-in's own books show as refunded and transferred for a booking. */
export async function movedAtStripe(standIn, { payment }) {
  const { refunds, transfers } = await standIn.books();
  const amounts = (items, isOurs) => items.filter(isOurs).map(({ amount }) => amount);
  return {
    refunds: amounts(refunds, (refund) => refund.payment_intent === payment.processorIntentId),
    transfers: amounts(transfers, (transfer) => transfer.transfer_group === payment.id),
  };
}
