// Every change of a booking's status, with what follows from it. Callers hold the booking's lock.
import { LIVE_STATUSES, findTransition, nextTimedChange } from '../../domain/booking.js';
import { keptRentOre } from '../../domain/refund.js';
import { insertRow, updateRow } from '../db/columns.js';
import { lockPayment } from '../payments/books.js';
import { reviewRent, scheduleRent } from '../payments/rent.js';
import { withStay } from './queries.js';

const BATCH = 100;

/** What a booking takes over from its checkout. */
const AGREED = [
  ...['spaceId', 'driverId', 'ownerId', 'offerId', 'extendsBookingId', 'startAt', 'endAt'],
  ...['priceOrePerHour', 'rentOre', 'feeOre', 'totalOre', 'cancellationHours', 'rules'],
  ...['spaceTitle', 'spaceAddress', 'spaceLat', 'spaceLon'],
  ...['vehicleId', 'plate', 'lengthCm', 'heightCm'],
];

const REFUND_REASONS = { cancel: 'cancelled', reject: 'rejected', lapse: 'unanswered' };

function dueAtOf(booking) {
  const change = nextTimedChange(booking);
  return change && new Date(change.at);
}

export async function paymentIdOf(tx, bookingId) {
  return (await tx.one('select id from payments where booking_id = $1', [bookingId])).id;
}

/** The payment may have been refunded or disputed while the owner made up their mind. */
async function scheduleAcceptedRent(tx, booking, now) {
  const { id } = await lockPayment(tx, await paymentIdOf(tx, booking.id));
  await scheduleRent(tx, booking, now);
  await reviewRent(tx, id, now);
}

export function createLife({ db, clock, sweep, messages, notifications, payments }) {
  /** Adds to the timeline and tells both parties. */
  async function note(tx, booking, { action, actor, actorId = null, at }) {
    const { id: bookingId, status, driverId, ownerId } = booking;
    await insertRow(tx, 'booking_events', { bookingId, action, actor, actorId, createdAt: at });
    const change = { bookingId, status, action, actorId };
    notifications.notify(tx, [driverId, ownerId], 'booking:status', change);
    if (action === 'start' || action === 'end') return;
    const others = [driverId, ownerId].filter((id) => id !== actorId);
    await messages.flagBookingChange(tx, bookingId, others);
  }

  async function refundOnEnding(tx, booking, { action, actor, at }) {
    const keepOre = keptRentOre(booking, actor, at);
    const reason = keepOre > 0 ? 'late_cancellation' : REFUND_REASONS[action];
    const atOnce = actor !== 'system';
    await payments.oweRefund(tx, await paymentIdOf(tx, booking.id), { keepOre, reason, atOnce });
  }

  /** Makes one of the transitions in domain/booking.js, and gives the booking after it. */
  async function transition(tx, booking, event) {
    const { action, actor, at } = event;
    const status = findTransition(booking.status, action, actor).to;
    const changes = {
      status,
      dueAt: dueAtOf({ ...booking, status }),
      ...(status === 'cancelled' && { cancelledBy: actor, cancelledAt: at }),
    };
    const changed = withStay(await updateRow(tx, 'bookings', booking.id, changes));
    await note(tx, changed, event);
    if (!LIVE_STATUSES.includes(status)) {
      await tx.query('delete from slots where booking_id = $1', [booking.id]);
    }
    if (booking.totalOre > 0) {
      if (status === 'confirmed') await scheduleAcceptedRent(tx, booking, at);
      if (action in REFUND_REASONS) await refundOnEnding(tx, booking, event);
    }
    return changed;
  }

  /** Makes the changes that the clock has brought, each dated when it fell due. */
  async function catchUp(tx, booking, now) {
    const change = nextTimedChange(booking);
    if (!change || change.at > +now) return booking;
    const at = new Date(Math.max(change.at, booking.createdAt));
    const event = { action: change.action, actor: 'system', at };
    return catchUp(tx, await transition(tx, booking, event), now);
  }

  /** Books a checkout's stay. The caller holds the space's lock and has cleared the hours. */
  async function create(tx, checkout, { conversationId, paid }) {
    const now = clock.now();
    const fields = {
      ...Object.fromEntries(AGREED.map((name) => [name, checkout[name]])),
      conversationId,
      status: checkout.needsApproval ? 'pending' : 'confirmed',
      termsAcceptedAt: checkout.createdAt,
      createdAt: now,
    };
    const dueAt = dueAtOf(withStay(fields));
    const booking = withStay(await insertRow(tx, 'bookings', { ...fields, dueAt }));
    await tx.query(
      `insert into slots (space_id, during, driver_id, booking_id)
       values ($1, tstzrange($2, $3), $4, $5)`,
      [booking.spaceId, booking.start, booking.end, booking.driverId, booking.id],
    );
    await note(tx, booking, {
      action: 'book',
      actor: 'driver',
      actorId: booking.driverId,
      at: now,
    });
    if (paid) {
      await payments.intents.markPaid(tx, paid.paymentId, paid.intent, booking.id);
      if (booking.status === 'confirmed') await scheduleRent(tx, booking, now);
    }
    return catchUp(tx, booking, now);
  }

  sweep.add('move bookings on', (now) =>
    db.tx(async (tx) => {
      const due = await tx.query(
        `select * from bookings where due_at <= $1
         order by due_at limit ${BATCH} for no key update skip locked`,
        [now],
      );
      for (const row of due) await catchUp(tx, withStay(row), now);
      return due.length;
    }),
  );

  return { create, transition, catchUp, note };
}
