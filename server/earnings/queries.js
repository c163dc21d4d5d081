import { addMonths, boundsOf, osloYear } from '../../domain/periods.js';
import { DAY } from '../../domain/time.js';

const STATES = ['upcoming', 'waiting', 'transferred', 'refunded'];

const SUMS = STATES.map(
  (state) => `coalesce(sum(amount_ore) filter (where state = '${state}'), 0) as ${state}_ore`,
);

/** The sum in each state over these rows, and what the owner gets in all. */
export function amountsOf(rows) {
  const sum = (field) => rows.reduce((total, row) => total + row[field], 0);
  const amounts = Object.fromEntries(STATES.map((state) => [`${state}Ore`, sum(`${state}Ore`)]));
  return {
    ...amounts,
    earnedOre: amounts.upcomingOre + amounts.waitingOre + amounts.transferredOre,
  };
}

/** The twelve months of a year. */
export async function monthsOf(db, { ownerId, now, year }) {
  const months = Array.from({ length: 12 }, (_, i) => addMonths(`${year}-01`, i));
  const bounds = months.map(boundsOf);
  const rows = await db.query(
    `select m.month, sums.*
     from unnest($3::text[], $4::timestamptz[], $5::timestamptz[]) as m (month, from_time, to_time),
     lateral (select ${SUMS} from earnings_between($1, m.from_time, m.to_time, $2)) sums
     order by m.month`,
    [ownerId, now, months, bounds.map(([from]) => from), bounds.map(([, to]) => to)],
  );
  return rows.map((row) => ({ month: row.month, ...amountsOf([row]) }));
}

/** Every year from the owner's first stay to their last, and this one. */
export async function yearsOf(db, { ownerId, now }) {
  const { first, last } = await db.one(
    'select min(release_at) as first, max(release_at) as last from transfers where owner_id = $1',
    [ownerId],
  );
  const known = [now, ...(first ? [first - DAY - 1, last - DAY - 1] : [])].map(osloYear);
  const latest = Math.max(...known);
  return Array.from({ length: latest - Math.min(...known) + 1 }, (_, i) => latest - i);
}

/** The spaces that had a paid stay in the period, the best earner first. */
export const spacesIn = (db, { ownerId, now, period }, limit, earnedOre, seq) =>
  db.query(
    `select ranked.*, sums.*, (select title from spaces where id = ranked.space_id)
     from (
       select space_id, earned_ore, seq from space_earnings
       where owner_id = $1 and period = $5 and (earned_ore, seq) < ($7, $8)
       order by earned_ore desc, seq desc
       limit $6
     ) ranked,
     lateral (select ${SUMS} from earnings_between($1, $3, $4, $2) where space_id = ranked.space_id) sums
     order by earned_ore desc, seq desc`,
    [
      ownerId,
      now,
      ...boundsOf(period),
      period,
      limit,
      earnedOre ?? Number.MAX_SAFE_INTEGER,
      seq ?? 0,
    ],
  );

/** The period's lines past a key, latest first unless `oldestFirst`. */
export function linesIn(db, { ownerId, now, period, spaceId, oldestFirst }, limit, releaseAt, seq) {
  const [order, past, outset] = oldestFirst ? ['asc', '>', '-infinity'] : ['desc', '<', 'infinity'];
  return db.query(
    `select e.*, b.space_title, b.start_at, b.end_at
     from (
       select * from earnings_between($1, $3, $4, $2)
       where ($5::uuid is null or space_id = $5)
         and (release_at, seq) ${past} (coalesce($7::timestamptz, '${outset}'), $8::bigint)
       order by release_at ${order}, seq ${order}
       limit $6
     ) e
     join bookings b on b.id = e.booking_id
     order by e.release_at ${order}, e.seq ${order}`,
    [ownerId, now, ...boundsOf(period), spaceId ?? null, limit, releaseAt, seq ?? 0],
  );
}
