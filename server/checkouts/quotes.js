import { Refusal, found, invalid } from '../../domain/refusal.js';
import { ownVehicle } from '../accounts/vehicles.js';
import { assessStay, requireValidStay } from '../spaces/stays.js';
import { requireWithinLimits } from './limits.js';

async function requireFollowing(db, { extendsBookingId, driverId, spaceId, start }) {
  const earlier = await db.one(
    'select status, end_at from bookings where id = $1 and driver_id = $2 and space_id = $3',
    [extendsBookingId, driverId, spaceId],
  );
  if (!['confirmed', 'active', 'completed'].includes(found(earlier).status)) {
    throw new Refusal('wrong_state', 'that booking cannot be extended');
  }
  if (+earlier.endAt !== +start) throw invalid({ start: 'not_following' });
}

/**
 * Every check that stands before a checkout. An order is the quote's input with `driverId`; one
 * made from an offer also has `offerId` and `amounts`. Gives `{space, quote, vehicle}`.
 */
export async function assessOrder(db, order, { now, takesCards }) {
  const { driverId, spaceId } = order;
  requireValidStay(order, now);
  const vehicle = await ownVehicle(db, driverId, order.vehicleId);
  if (order.extendsBookingId) await requireFollowing(db, order);
  const needsNotice = !order.offerId;
  const { space, quote } = await assessStay(db, { ...order, vehicle, now, needsNotice });
  const isPaid = quote.totalOre > 0;
  if (isPaid && !takesCards) throw new Refusal('unavailable', 'this server takes no payments');
  await requireWithinLimits(db, { driverId, spaceId, isPaid, now });
  return { space, quote, vehicle };
}
