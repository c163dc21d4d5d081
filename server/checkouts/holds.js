import { lockSpace } from '../spaces/access.js';

const BATCH = 500;

const idsOf = (rows) => rows.map(({ id }) => id);

export const isRunning = (checkout, now) => checkout.status === 'held' && checkout.expiresAt > now;

/** Keeps both parties from being deleted meanwhile, then takes the space's lock. */
export async function lockSale(tx, { driverId, spaceId }) {
  await tx.query(
    'select 1 from users where id in ($1, (select owner_id from spaces where id = $2)) for share',
    [driverId, spaceId],
  );
  await lockSpace(tx, spaceId);
}

export const holdSlot = (tx, { id, spaceId, startAt, endAt, driverId, expiresAt }) =>
  tx.query(
    `insert into slots (space_id, during, driver_id, checkout_id, held_until)
     values ($1, tstzrange($2, $3), $4, $5, $6)`,
    [spaceId, startAt, endAt, driverId, id, expiresAt],
  );

/** Frees these holds' hours. Those whose time had not run out end for `reason`. */
export async function endHolds(tx, checkouts, reason, now) {
  if (checkouts.length === 0) return;
  const ended = await tx.query(
    `update checkouts set status = 'expired', expires_at = least(expires_at, $3),
       end_reason = case when expires_at <= $3 then 'lapsed' else $2 end
     where id = any($1) and status = 'held' returning id`,
    [idsOf(checkouts), reason, now],
  );
  await tx.query('delete from slots where checkout_id = any($1)', [idsOf(ended)]);
  await tx.query(
    `update payments set due_at = $2
     where checkout_id = any($1) and processor_intent_id is not null and due_at is not null`,
    [idsOf(ended), now],
  );
}

/** Ends the holds on a stay that has been found free: lapsed ones, and the driver's own. */
export async function clearHours(tx, { spaceId, startAt, endAt }, now) {
  const holds = await tx.query(
    `select checkout_id as id from slots
     where space_id = $1 and during && tstzrange($2, $3) and checkout_id is not null`,
    [spaceId, startAt, endAt],
  );
  await endHolds(tx, holds, 'replaced', now);
}

/** Ends the holds whose time is up, and those whose offer is gone, before anyone pays in vain. */
export const endDueHolds = (db, now) =>
  db.tx(async (tx) => {
    const due = await tx.query(
      `select id from checkouts c
       where status = 'held' and (expires_at <= $1 or offer_id is not null and not exists (
         select from honoured_offers($1) where id = c.offer_id offset 0
       ))
       order by expires_at limit ${BATCH} for no key update skip locked`,
      [now],
    );
    await endHolds(tx, due, 'offer_ended', now);
    return due.length;
  });
