import { openIntervals } from '../../domain/availability.js';
import { boundsOf } from '../../domain/periods.js';
import { BOOKING_HORIZON } from '../../domain/stay.js';
import { osloDate, toIso, toMs } from '../../domain/time.js';
import { personJson } from '../accounts/present.js';
import { listPage } from '../http/paging.js';
import { presentListing } from './present.js';
import { presentVisit } from './visits.js';

const CARDS = `
    select s.id, s.seq, s.owner_id, s.marketplace_id, s.title, s.address, s.lat, s.lon,
      s.max_length_cm, s.max_height_cm, s.has_charger, s.price_ore_per_hour, s.instant_book,
      s.cancellation_hours, s.photo_ids, s.active, s.windows, s.open_periods, s.blocked_dates,
      state.hidden_reason, m.name as marketplace_name, ahead.*, next.*,
      coalesce(earned.ore, 0) as month_earnings_ore,
      case when next.start <= $4 then (
        select upper(run) from unnest((
          select range_agg(during) from slots_against($1, $4)
          where space_id = s.id and during && tstzrange($4, null)
        )) run limit 1
      ) end as taken_until
    from (
      select * from spaces
      where owner_id = $1 and seq < $2 and removed_by is distinct from 'owner'
      order by seq desc limit $3
    ) s
    join space_states state on state.space_id = s.id
    join marketplaces m on m.id = s.marketplace_id
    left join (
      select space_id, sum(amount_ore) as ore from earnings_between($1, $5, $6, $4)
      where state <> 'refunded' group by space_id
    ) earned on earned.space_id = s.id
    cross join lateral (
      select count(*) as upcoming_count from bookings
      where space_id = s.id and end_at > $4 and status in ('pending', 'confirmed', 'active')
    ) ahead
    left join lateral (
      select b.id as booking_id, b.status, b.start_at as start, b.end_at as end, b.plate,
        b.total_ore, b.length_cm, b.height_cm,
        (select ${personJson('d')} from users d where d.id = b.driver_id) as driver
      from bookings b
      where b.space_id = s.id and b.end_at > $4 and b.status in ('pending', 'confirmed', 'active')
      order by b.end_at limit 1
    ) next on true
    order by s.seq desc`;

/** What a space is doing now, and until when; `until` is null when no change is in sight. */
function stateOf(space, nextBooking, now) {
  if (space.takenUntil) return { kind: 'taken', until: space.takenUntil };

  const horizon = now + BOOKING_HORIZON;
  const firstOpenBefore = (end) => openIntervals(space, { start: now, end })[0];
  // Most spaces open or close before their next booking, which spares working out twelve weeks.
  const bookedFrom = nextBooking ? toMs(nextBooking.start) : horizon;
  const open = firstOpenBefore(bookedFrom) ?? firstOpenBefore(horizon);
  const isOpen = open?.start === now;
  const change = isOpen ? open.end : (open?.start ?? horizon);
  return { kind: isOpen ? 'free' : 'closed', until: change < horizon ? toIso(change) : null };
}

function presentCard(row, now) {
  const nextBooking = row.bookingId && presentVisit(row, now);
  return {
    ...presentListing(row),
    marketplaceName: row.marketplaceName,
    hiddenReason: row.hiddenReason,
    state: stateOf(row, nextBooking, toMs(now)),
    isBlockedToday: row.blockedDates.includes(osloDate(now)),
    nextBooking,
    upcomingCount: row.upcomingCount,
    monthEarningsOre: row.monthEarningsOre,
  };
}

/** A page of an owner's spaces, newest first, in one query. */
export const mySpaces = (db, ownerId, query, now) =>
  listPage(query, {
    key: { seq: 'integer' },
    fetch: (limit, before) =>
      db.query(CARDS, [
        ownerId,
        before ?? Number.MAX_SAFE_INTEGER,
        limit,
        now,
        ...boundsOf(osloDate(now).slice(0, 7)),
      ]),
    present: (row) => presentCard(row, now),
  });
