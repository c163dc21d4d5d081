import { HOUR, toMs } from './time.js';

/** The last instant at which a driver's cancellation is refunded in full. */
export const freeCancelUntil = ({ start, cancellationHours }) =>
  toMs(start) - cancellationHours * HOUR;

/** What comes back when `actor` ends a booking that has not started. */
export function cancellationRefundOre(booking, actor, now) {
  const isLate =
    actor === 'driver' && booking.status === 'confirmed' && toMs(now) > freeCancelUntil(booking);
  return isLate ? booking.feeOre : booking.totalOre;
}
