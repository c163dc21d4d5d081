import { Refusal } from '../../domain/refusal.js';
import { leave } from '../marketplaces/memberships.js';
import { ERASURE } from './erasure.js';

const lockMarketplacesOf = (tx, userId) =>
  tx.query(
    `select * from marketplaces
     where id in (select marketplace_id from memberships where user_id = $1)
     order by id for no key update`,
    [userId],
  );

async function requireNoLiveBookings(tx, userId) {
  const live = await tx.one(
    `select from bookings
     where (driver_id = $1 or owner_id = $1) and phase in ('upcoming', 'active') limit 1`,
    [userId],
  );
  if (live) throw new Refusal('has_bookings', 'there are bookings that have not ended');
}

/**
 * A checkout shares the lock on its parties' rows, so it either makes its booking before the
 * check here or finds the account deleted. Those who join lock a marketplace before a user, so
 * the marketplaces are locked first here too, and read again once no more can be joined.
 */
export async function deleteAccount(tx, { sessions }, userId) {
  await lockMarketplacesOf(tx, userId);
  if (!(await tx.one('select from users where id = $1 and not deleted for update', [userId]))) {
    throw new Refusal('unauthenticated');
  }
  await requireNoLiveBookings(tx, userId);
  for (const marketplace of await lockMarketplacesOf(tx, userId)) {
    await leave(tx, marketplace, userId);
  }
  await tx.query('delete from memberships where user_id = $1', [userId]);
  for (const statement of ERASURE) await tx.query(statement, [userId]);
  await sessions.endAll(tx, userId);
}
