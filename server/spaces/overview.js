import { openIntervals } from '../../domain/availability.js';
import { BOOKING_HORIZON } from '../../domain/stay.js';
import { addDays, osloDate, osloInstant, toIso, toMs } from '../../domain/time.js';
import { personJson } from '../accounts/present.js';
import { listPage } from '../http/paging.js';
import { presentListing } from './present.js';
import { presentVisit } from './visits.js';

const CARDS = {
  name: 'my spaces',
  text: `
    select s.*, state.hidden_reason, m.name as marketplace_name, first_taken.*, ahead.*, next.*,
      coalesce(earned.ore, 0) as month_earnings_ore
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
    left join lateral (
      select lower(run) as taken_from, upper(run) as taken_until
      from unnest((
        select range_agg(during) from slots_against($1, $4)
        where space_id = s.id and during && tstzrange($4, null)
      )) run limit 1
    ) first_taken on true
    cross join lateral (
      select count(*) as upcoming_count from bookings
      where space_id = s.id and end_at > $4 and status in ('pending', 'confirmed', 'active')
    ) ahead
    left join lateral (
      select b.id as booking_id, b.status, b.start_at as start, b.end_at as end, b.plate,
        b.length_cm, b.height_cm, (select ${personJson('d')} from users d where d.id = b.driver_id) as driver
      from bookings b
      where b.space_id = s.id and b.end_at > $4 and b.status in ('pending', 'confirmed', 'active')
      order by b.end_at limit 1
    ) next on true
    order by s.seq desc`,
};

function osloMonth(now) {
  const firstOf = (date) => `${date.slice(0, 8)}01`;
  const first = firstOf(osloDate(now));
  return [first, firstOf(addDays(first, 31))].map((date) => new Date(osloInstant(date)));
}

/** What a space is doing now, and until when; `until` is null when no change is in sight. */
function stateOf(space, now) {
  const takenFrom = space.takenFrom ? toMs(space.takenFrom) : Infinity;
  if (takenFrom <= now) return { kind: 'taken', until: space.takenUntil };

  const horizon = now + BOOKING_HORIZON;
  const [open] = openIntervals(space, { start: now, end: horizon });
  const isOpen = open?.start === now;
  const change = isOpen ? Math.min(open.end, takenFrom) : (open?.start ?? horizon);
  return { kind: isOpen ? 'free' : 'closed', until: change < horizon ? toIso(change) : null };
}

const presentCard = (row, now) => ({
  ...presentListing(row),
  marketplaceName: row.marketplaceName,
  hiddenReason: row.hiddenReason,
  state: stateOf(row, toMs(now)),
  nextBooking: row.bookingId && presentVisit(row, now),
  upcomingCount: row.upcomingCount,
  monthEarningsOre: row.monthEarningsOre,
});

/** A page of an owner's spaces, newest first, in one query. */
export const mySpaces = (db, ownerId, query, now) =>
  listPage(query, {
    key: { seq: 'integer' },
    fetch: (limit, before) =>
      db.query(CARDS, [ownerId, before ?? Number.MAX_SAFE_INTEGER, limit, now, ...osloMonth(now)]),
    present: (row) => presentCard(row, now),
  });
