import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';
import { paymentJson } from '../payments/present.js';

/** A row as the rules in domain/ read it. */
export const withStay = (row) => ({ ...row, start: row.startAt, end: row.endAt });

/** Bookings with all that present.js needs, from the rows that `source` selects. */
const detailed = (source) => `
  select b.*, ${personJson('d')} as driver, ${personJson('o')} as owner,
    d.phone as driver_phone, o.phone as owner_phone, s.access_note, s.photo_ids,
    exists (select from blocked_pairs where user_id = b.driver_id and other_id = b.owner_id)
      as is_blocked,
    (select id from bookings where extends_booking_id = b.id and cancelled_by is null
       and status <> 'rejected' limit 1) as extended_by_booking_id,
    (select ${paymentJson('p')} from payments p where p.booking_id = b.id) as payment,
    (select json_build_object('text', text, 'objection', objection, 'status', status,
       'createdAt', created_at, 'decideBy', decide_by) from claims where booking_id = b.id) as claim,
    array(select json_build_object('action', action, 'actor', actor, 'at', created_at)
      from booking_events where booking_id = b.id order by seq) as timeline
  from (${source}) b
  join users d on d.id = b.driver_id
  join users o on o.id = b.owner_id
  join spaces s on s.id = b.space_id`;

function readDetailed(row) {
  const refundableOre = row.payment?.refundableOre ?? 0;
  return { ...withStay(row), refundableOre, isRefundable: refundableOre > 0 };
}

const OWN_BOOKING = 'select * from bookings where id = $1 and $2 in (driver_id, owner_id)';

/** A booking to which the user is a party, or a `not_found` refusal. */
export async function ownBooking(db, userId, bookingId) {
  return readDetailed(found(await db.one(detailed(OWN_BOOKING), [bookingId, userId])));
}

export const lockBooking = async (tx, bookingId) =>
  withStay(
    found(await tx.one('select * from bookings where id = $1 for no key update', [bookingId])),
  );

/** One page. Each role and phase is a short walk along its index, however many there are. */
export async function listBookings(db, userId, filter, limit, [startAt, seq]) {
  const { role, status, when = status && 'upcoming' } = filter;
  const [direction, past, beginning] =
    when && when !== 'past' ? ['asc', '>', '-infinity'] : ['desc', '<', 'infinity'];
  const order = `order by start_at ${direction}, seq ${direction}`;
  const walks = (role ? [role] : ['driver', 'owner']).flatMap((party) =>
    (when ? [when] : ['upcoming', 'active', 'past']).map(
      (phase) => `(select * from bookings where ${party}_id = $1 and phase = '${phase}'
        ${status ? "and status = 'pending'" : ''}
        and (start_at, seq) ${past} (coalesce($2::timestamptz, '${beginning}'), $3)
        ${order} limit $4)`,
    ),
  );
  const page = `select * from (${walks.join(' union all ')}) walks ${order} limit $4`;
  const rows = await db.query(`${detailed(page)} ${order}`, [userId, startAt, seq ?? 0, limit]);
  return rows.map(readDetailed);
}
