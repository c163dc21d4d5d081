import { HOUR, toMs } from './time.js';

/** The last instant at which a driver's cancellation is refunded in full. */
export const freeCancelUntil = ({ start, cancellationHours }) =>
  toMs(start) - cancellationHours * HOUR;

/** What the owner keeps when `actor` ends a booking that has not started. */
export function keptRentOre(booking, actor, now) {
  const isLate =
    actor === 'driver' && booking.status === 'confirmed' && toMs(now) > freeCancelUntil(booking);
  return isLate ? booking.rentOre : 0;
}

/** What the driver then gets, of the `refundableOre` that has not gone back already. */
export function cancellationRefundOre(booking, actor, now) {
  const { totalOre, refundableOre = totalOre } = booking;
  return Math.max(0, refundableOre - keptRentOre(booking, actor, now));
}
