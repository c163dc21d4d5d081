// "I could not park" and the owner's refund. Callers hold the booking's lock.
import { CLAIM_DECISION_TIME } from '../../domain/booking.js';
import { Refusal } from '../../domain/refusal.js';
import { insertRow } from '../db/columns.js';
import { lockPayment } from '../payments/books.js';
import { reviewRent } from '../payments/rent.js';
import { paymentIdOf } from './life.js';
import { lockBooking, withStay } from './queries.js';

const BATCH = 100;

export function createClaims({ db, clock, sweep, payments }, life) {
  /** Gives the payment's id, or refuses if the rent left while this request waited. */
  async function lockHeldRent(tx, booking) {
    const { id } = await lockPayment(tx, await paymentIdOf(tx, booking.id));
    const transfer = await reviewRent(tx, id, clock.now());
    if (transfer.status !== 'scheduled') throw new Refusal('wrong_state', 'the rent has been sent');
    return id;
  }

  async function open(tx, booking, event, text) {
    const paymentId = await lockHeldRent(tx, booking);
    const decideBy = new Date(+event.at + CLAIM_DECISION_TIME);
    await insertRow(tx, 'claims', { bookingId: booking.id, text, decideBy, createdAt: event.at });
    await reviewRent(tx, paymentId, event.at);
    await life.note(tx, booking, event);
  }

  async function object(tx, booking, event, text) {
    await tx.query('update claims set objection = $2 where booking_id = $1', [booking.id, text]);
    await life.note(tx, booking, event);
  }

  async function decide(tx, booking, decision, { actor, actorId, at }) {
    const status = decision === 'refund' ? 'refunded' : 'paid';
    const { id: paymentId } = await lockPayment(tx, await paymentIdOf(tx, booking.id));
    const closed = await tx.one(
      `update claims set status = $2, decided_at = $3
       where booking_id = $1 and status = 'open' returning status`,
      [booking.id, status, at],
    );
    if (!closed) throw new Refusal('wrong_state', 'there is no open claim');
    await life.note(tx, booking, { action: `claim_${status}`, actor, actorId, at });
    if (status === 'paid') await reviewRent(tx, paymentId, at);
    else await payments.oweRefund(tx, paymentId, { reason: 'claim', atOnce: actor !== 'system' });
  }

  async function refundByOwner(tx, booking, event) {
    if (booking.claim?.status === 'open') return decide(tx, booking, 'refund', event);
    const paymentId = await lockHeldRent(tx, booking);
    await payments.oweRefund(tx, paymentId, { reason: 'by_owner', atOnce: true });
    await life.note(tx, booking, event);
  }

  /** Settles the booking's claim if nobody has in time. */
  async function catchUp(tx, booking, now) {
    const overdue = await tx.one(
      "select * from claims where booking_id = $1 and status = 'open' and decide_by <= $2",
      [booking.id, now],
    );
    if (!overdue) return;
    const decision = overdue.objection === null ? 'refund' : 'pay_owner';
    await decide(tx, booking, decision, { actor: 'system', at: overdue.decideBy });
  }

  sweep.add('settle undecided claims', (now) =>
    db.tx(async (tx) => {
      const due = await tx.query(
        `select b.* from claims c join bookings b on b.id = c.booking_id
         where c.status = 'open' and c.decide_by <= $1
         order by c.decide_by limit ${BATCH} for no key update of b skip locked`,
        [now],
      );
      for (const row of due) await catchUp(tx, await life.catchUp(tx, withStay(row), now), now);
      return due.length;
    }),
  );

  /** An admin's or the operator's decision. The caller has checked their right to make it. */
  async function decideClaim(tx, { bookingId, decision, actor, actorId }) {
    const booking = await lockBooking(tx, bookingId);
    await decide(tx, booking, decision, { actor, actorId, at: clock.now() });
  }

  return { open, object, refundByOwner, catchUp, decideClaim };
}
