import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

const CLAIMS = `
  select c.*, b.seq, b.space_title, b.start_at, b.end_at, b.rent_ore, b.total_ore, s.marketplace_id,
    ${personJson('driver')} as driver, ${personJson('owner')} as owner
  from claims c
  join bookings b on b.id = c.booking_id
  join spaces s on s.id = b.space_id
  join users driver on driver.id = b.driver_id
  join users owner on owner.id = b.owner_id`;

const DECIDERS = `select from marketplace_admins a
  where a.marketplace_id = s.marketplace_id and a.user_id not in (b.driver_id, b.owner_id)`;

export const claimsForAdmin = (db, { marketplaceId, adminId }, limit, after) =>
  db.query(
    `${CLAIMS} where c.status = 'open' and s.marketplace_id = $1 and b.seq > $3
       and exists (${DECIDERS} and a.user_id = $2)
     order by b.seq limit $4`,
    [marketplaceId, adminId, after ?? 0, limit],
  );

/** The open claims that no admin can decide or, with `all`, every one. */
export const claimsForOperator = (db, { all, limit }) =>
  db.query(
    `${CLAIMS} where c.status = 'open' and ($1 or not exists (${DECIDERS})) order by b.seq limit $2`,
    [all, limit],
  );

export const requireDecider = async (db, { bookingId, adminId }) =>
  found(
    await db.one(`${CLAIMS} where b.id = $1 and exists (${DECIDERS} and a.user_id = $2)`, [
      bookingId,
      adminId,
    ]),
  );
