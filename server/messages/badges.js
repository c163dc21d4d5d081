import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';

/** Badges a booking for these users until they open it. The party who acted has seen it. */
export const flagBookingChange = (tx, bookingId, userIds) =>
  tx.query(
    `with seen as (delete from unseen_booking_changes where user_id <> all($2) and booking_id = $1)
     insert into unseen_booking_changes (user_id, booking_id) select unnest($2::uuid[]), $1
     on conflict (user_id, booking_id) do update set seq = default`,
    [bookingId, userIds],
  );

// A booking that waits for its owner has a badge of its own, and is not counted twice.
const UNSEEN_CHANGES = `unseen_booking_changes c join bookings b on b.id = c.booking_id
  where c.user_id = $1 and not (b.status = 'pending' and b.owner_id = $1)`;

const BADGES = `select
  (select coalesce(sum(unread), 0) from conversation_sides where user_id = $1 and unread > 0)
    as unread_messages,
  (select count(*) from waiting_offers($1, $2)) as waiting_offers,
  (select count(*) from bookings where owner_id = $1 and status = 'pending') as pending_bookings,
  (select count(*) from (select from ${UNSEEN_CHANGES} limit 100) capped) as changed_bookings`;

const presentChange = ({ bookingId, status, spaceTitle, startAt, endAt }) => ({
  bookingId,
  status,
  spaceTitle,
  start: startAt,
  end: endAt,
});

export function badgeRoutes({ db, clock }) {
  return createRouter()
    .get('/badges', async (req, res) => {
      res.json(await db.one(BADGES, [req.user.id, clock.now()]));
    })
    .get('/booking-changes', async (req, res) => {
      const fetch = (limit, before) =>
        db.query(
          `select c.*, b.status, b.space_title, b.start_at, b.end_at from ${UNSEEN_CHANGES}
           and c.seq < $3 order by c.seq desc limit $2`,
          [req.user.id, limit, before ?? Number.MAX_SAFE_INTEGER],
        );
      res.json(
        await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentChange }),
      );
    })
    .delete('/booking-changes', async (req, res) => {
      await db.query('delete from unseen_booking_changes where user_id = $1', [req.user.id]);
      res.status(204).end();
    })
    .delete('/booking-changes/:id', async (req, res) => {
      await db.query('delete from unseen_booking_changes where user_id = $1 and booking_id = $2', [
        req.user.id,
        req.params.id,
      ]);
      res.status(204).end();
    });
}
