import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

const OPEN_CLAIMS = `
  select c.*, b.space_title, b.start_at, b.end_at, b.rent_ore, b.total_ore,
    ${personJson('driver')} as driver, ${personJson('owner')} as owner
  from claims c
  join bookings b on b.id = c.booking_id
  join users driver on driver.id = b.driver_id
  join users owner on owner.id = b.owner_id
  where c.status = 'open'`;

const DECIDERS = 'select from claim_deciders where booking_id = c.booking_id';

// OFFSET 0 has the decider checked a claim at a time, until the page is full.
export const claimsForAdmin = (db, { marketplaceId, viewerId }, limit, after) =>
  db.query(
    `${OPEN_CLAIMS} and c.marketplace_id = $1 and c.seq > $3
       and exists (${DECIDERS} and user_id = $2 offset 0)
     order by c.seq limit $4`,
    [marketplaceId, viewerId, after ?? 0, limit],
  );

/** The open claims that no admin can decide or, with `all`, every one. */
export const claimsForOperator = (db, { all, limit }) =>
  db.query(`${OPEN_CLAIMS} and ($1 or not exists (${DECIDERS})) order by c.seq limit $2`, [
    all,
    limit,
  ]);

export const requireDecider = async (db, { bookingId, adminId }) =>
  found(
    await db.one('select from claim_deciders where booking_id = $1 and user_id = $2', [
      bookingId,
      adminId,
    ]),
  );
