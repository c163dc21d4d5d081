// Against hoarding and refund abuse.
import { HOLD_TIME } from '../../domain/booking.js';
import { Refusal } from '../../domain/refusal.js';
import { DAY } from '../../domain/time.js';

const MAX_HOLDS = 3;
const MAX_UPCOMING = 30;
const MAX_LAPSED_HOLDS = 5;
const MAX_CANCELLATIONS = 5;

// A hold that was replaced or given up counts as lapsed for the part of its time that it stood.
// One that never got a payment intent is not the driver's fault.
const USAGE = `select
    (select count(*) from checkouts
     where driver_id = $1 and status = 'held' and expires_at > $3 and space_id <> $2) as holds,
    (select count(*) from bookings where driver_id = $1 and phase = 'upcoming') as upcoming,
    (select coalesce(extract(epoch from sum(expires_at - created_at)) * 1000, 0) from checkouts c
     where driver_id = $1 and status in ('held', 'expired') and expires_at > $4 and expires_at <= $3
       and (select processor_intent_id is not null and paid_at is null
            from payments where checkout_id = c.id)) as lapsed_ms,
    (select count(*) from bookings
     where driver_id = $1 and cancelled_by = 'driver' and cancelled_at > $4 and total_ore > 0)
      as cancellations`;

/** A hold at the same space is about to be replaced, so it does not count. */
export async function requireWithinLimits(db, { driverId, spaceId, isPaid, now }) {
  const usage = await db.one(USAGE, [driverId, spaceId, now, new Date(now - DAY)]);
  const reached = {
    upcoming: usage.upcoming + usage.holds >= MAX_UPCOMING,
    holds: isPaid && usage.holds >= MAX_HOLDS,
    lapsed_holds: isPaid && usage.lapsedMs >= MAX_LAPSED_HOLDS * HOLD_TIME,
    cancellations: isPaid && usage.cancellations >= MAX_CANCELLATIONS,
  };
  const limit = Object.keys(reached).find((name) => reached[name]);
  if (limit) throw new Refusal('over_limit', `the limit on ${limit} is reached`, { limit });
}
