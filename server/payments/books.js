// The rows behind one payment. Whatever changes any of them takes `lockPayment` first.
import { insertRow } from '../db/columns.js';

export const findPayment = (db, id) => db.one('select * from payments where id = $1', [id]);

export const lockPayment = (tx, id) =>
  tx.one('select * from payments where id = $1 for no key update', [id]);

export const enterInLedger = (tx, { kind, processorId, paymentId, amountOre }, now) =>
  insertRow(tx, 'ledger', { kind, processorId, paymentId, amountOre, createdAt: now });

/** SQL for all that the driver has been promised back, whether or not it has arrived. */
const promisedOre = (payment) =>
  `(select coalesce(sum(amount_ore), 0) from refunds
    where payment_id = ${payment}.id and not retried and status <> 'void')`;

const isChargedBack = (payment) =>
  `exists (select from disputes where payment_id = ${payment}.id and status = 'lost')`;

/** SQL for what can still go back to the driver. It is 0 where an outer join finds no payment. */
export const refundableOre = (payment) =>
  `case when ${isChargedBack(payment)} then 0
   else greatest(0, ${payment}.amount_ore - ${promisedOre(payment)}) end`;

/** What is left of a payment, and what stands in the way of moving it. */
export const standingOf = (tx, paymentId) =>
  tx.one(
    `select p.amount_ore - ${promisedOre('p')} as kept_ore,
       (select rent_ore from bookings where id = p.booking_id) as rent_ore,
       exists (select from disputes where payment_id = p.id and status = 'open') as is_disputed,
       ${isChargedBack('p')} as is_charged_back,
       exists (select from claims where booking_id = p.booking_id and status = 'open') as is_claimed,
       exists (select from refunds where payment_id = p.id and status = 'failed' and not retried)
         as has_failed_refund
     from payments p where p.id = $1`,
    [paymentId],
  );

/** Cues both parties to read the money lines again. */
export async function announceMoney(tx, notifications, { bookingId, driverId, ownerId }) {
  if (!bookingId) return;
  const { status } = await tx.one('select status from bookings where id = $1', [bookingId]);
  const change = { bookingId, status, action: 'money', actorId: null };
  notifications.notify(tx, [driverId, ownerId], 'booking:status', change);
}
