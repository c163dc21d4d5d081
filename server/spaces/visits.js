// A visit is a booking or a running hold, as the space's owner sees it.
import { isDisclosed } from '../../domain/booking.js';
import { MAX_STAY } from '../../domain/stay.js';
import { toMs } from '../../domain/time.js';
import { personJson, presentPerson } from '../accounts/present.js';
import { refundableOre } from '../payments/books.js';

/** The visits that overlap a range, in order. A hold has the status `held` and nobody's name. */
export const visitsDuring = (db, { spaceId, start, end, now }) =>
  db.query(
    `select b.id as booking_id, b.status, b.start_at as start, b.end_at as end, b.plate,
       b.total_ore, b.length_cm, b.height_cm, b.space_address, ${personJson('d')} as driver,
       ${refundableOre('p')} as refundable_ore
     from bookings b
     join users d on d.id = b.driver_id
     left join payments p on p.booking_id = b.id
     where b.space_id = $1 and b.start_at < $3 and b.end_at > $2 and b.end_at < $4
       and b.status not in ('cancelled', 'rejected')
     union all
     select null, 'held', lower(during), upper(during), null, null, null, null, null, null, null
     from slots where space_id = $1 and during && tstzrange($2, $3) and held_until > $5
     order by start`,
    [spaceId, start, end, new Date(toMs(end) + MAX_STAY), now],
  );

export function presentVisit(visit, now) {
  const { bookingId, status, start, end, totalOre, driver, plate, lengthCm, heightCm } = visit;
  if (!bookingId) return { status, start, end };
  return {
    bookingId,
    status,
    start,
    end,
    totalOre,
    refundableOre: visit.refundableOre,
    driver: presentPerson(driver),
    vehicle: { lengthCm, heightCm, ...(isDisclosed(visit, 'plate', now) && { plate }) },
  };
}
