import { isRunning } from './holds.js';

/** @param checkout a row with its `paymentStatus` */
export function presentCheckout(checkout, now) {
  // The sweep may be a moment behind the clock.
  const hasLapsed = checkout.status === 'held' && !isRunning(checkout, now);
  return {
    id: checkout.id,
    status: hasLapsed ? 'expired' : checkout.status,
    endReason: hasLapsed ? 'lapsed' : checkout.endReason,
    bookingId: checkout.bookingId,
    offerId: checkout.offerId,
    expiresAt: checkout.expiresAt,
    paymentStatus: checkout.paymentStatus,
    space: { id: checkout.spaceId, title: checkout.spaceTitle, address: checkout.spaceAddress },
    start: checkout.startAt,
    end: checkout.endAt,
    rentOre: checkout.rentOre,
    feeOre: checkout.feeOre,
    totalOre: checkout.totalOre,
  };
}
