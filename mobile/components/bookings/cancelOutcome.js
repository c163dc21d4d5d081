const hasGoneBack = ({ kind, state }) => kind === 'refund' || state === 'lost';

/** Which text under `bookings.cancel` explains a refund of `refundOre`. */
export function cancelOutcome({ role, totalOre, feeOre, money }, refundOre) {
  const isDriver = role === 'driver';
  if (!totalOre) return isDriver ? 'ownerTold' : 'driverTold';
  if (refundOre === totalOre) return isDriver ? 'inFull' : 'driverGets';
  return isDriver && refundOre === feeOre && !money.some(hasGoneBack) ? 'feeOnly' : 'remainder';
}
