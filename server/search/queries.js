import pLimit from 'p-limit';
import { toListing } from './listing.js';

const ROWS_PER_READ = 2000;
const READS_AT_ONCE = 2;

const ms = (column) => `date_part('epoch', ${column}) * 1000`;

const LISTINGS = `
  select s.id, s.seq, s.owner_id, s.marketplace_id, s.title, s.address, s.lat, s.lon, s.rules,
    s.max_length_cm, s.max_height_cm, s.has_charger, s.price_ore_per_hour, s.instant_book,
    s.cancellation_hours, s.active, s.windows::text as windows_json, s.open_periods,
    s.blocked_dates, to_json(s.photo_ids) as photo_ids, listed.is_public,
    m.name as marketplace_name, m.platform_fee_pct,
    to_json(array(
      select json_build_object(
        'start', ${ms('lower(during)')}, 'end', ${ms('upper(during)')},
        'heldUntil', round(${ms('held_until')}),
        'driverId', case when held_until is not null then driver_id end
      )
      from slots where space_id = s.id
    )) as slots
  from spaces s
  join listed_spaces listed on listed.space_id = s.id
  join marketplaces m on m.id = s.marketplace_id`;

// The subquery hides the number of ids from the planner, which then keeps one plan for all.
const LISTINGS_BY_ID = `${LISTINGS} where s.id = any((select $1::uuid[])::uuid[])`;

/** Runs `read(from, to)` over 0 to `count` in pieces, so the database works while we parse. */
async function readInPieces(count, read) {
  const inTurn = pLimit(READS_AT_ONCE);
  const pieces = [];
  for (let from = 0; from < count; from += ROWS_PER_READ) {
    pieces.push(inTurn(async () => (await read(from, from + ROWS_PER_READ)).map(toListing)));
  }
  return (await Promise.all(pieces)).flat();
}

/** Those of these spaces that are listed. */
export const loadListings = (db, ids) =>
  readInPieces(ids.length, (from, to) => db.query(LISTINGS_BY_ID, [ids.slice(from, to)]));

export async function loadAllListings(db) {
  const { last } = await db.one('select coalesce(max(seq), 0) as last from spaces');
  return readInPieces(last, (from, to) =>
    db.query(`${LISTINGS} where s.seq > $1 and s.seq <= $2`, [from, to]),
  );
}

const CATCH_UP = 'select search_catch_up($1::text::pg_snapshot, $2::text::json) as news';

/** `{snapshot, databaseStart, changedIds, viewers}`: see the function in the search migration. */
export const readNews = async (db, seenSnapshot, askers) =>
  (await db.one(CATCH_UP, [seenSnapshot, JSON.stringify(askers)])).news;

export const forgetChanges = (db, keptTransactions) =>
  db.query(
    `delete from search_changes
     where xact < (select pg_snapshot_xmin(pg_current_snapshot())::text::bigint - $1)`,
    [keptTransactions],
  );

/** The marketplace that was asked for if the viewer may use it, else the one they joined last. */
export async function homeMarketplace(db, viewerId, askedId) {
  const columns = 'select m.name, m.lat, m.lon from usable_marketplaces($1) m';
  const asked = askedId && (await db.one(`${columns} where m.id = $2`, [viewerId, askedId]));
  return (
    asked ??
    db.one(
      `${columns} join memberships ms on ms.marketplace_id = m.id
       where ms.user_id = $1 and ms.status = 'approved'
       order by ms.requested_at desc, m.id limit 1`,
      [viewerId],
    )
  );
}
