// What a successful payment leads to: the booking, or all of the money back.
import { Refusal, refusalCodeOf } from '../../domain/refusal.js';
import { updateRow } from '../db/columns.js';
import { lockPayment } from '../payments/books.js';
import { lockOffer, requireSent } from '../requests/offers.js';
import { assessStay } from '../spaces/stays.js';
import { clearHours, endHolds, isRunning, lockSale } from './holds.js';

/** A hold outlasts an edit or a pause, but not a removal, a block, a deletion or a withdrawn offer. */
async function requireStillWelcome(tx, { driverId, spaceId, offerId }, now) {
  const welcome = await tx.one(
    `select 1 from spaces s
     join space_states state on state.space_id = s.id
     join usable_marketplaces($1) m on m.id = s.marketplace_id
     join users driver on driver.id = $1 and not driver.deleted and not driver.suspended
     where s.id = $2 and coalesce(state.hidden_reason in ('paused', 'payouts_lapsed'), true)
       and not exists (select from blocked_pairs where user_id = $1 and other_id = s.owner_id)
       and ($3::uuid is null or exists (select from honoured_offers($4) where id = $3))`,
    [driverId, spaceId, offerId, now],
  );
  if (!welcome) throw new Refusal('unavailable');
}

async function requireStillAvailable(tx, checkout, offer, now) {
  if (checkout.endAt <= now) throw new Refusal('unavailable');
  await requireStillWelcome(tx, checkout, now);
  if (isRunning(checkout, now)) return;
  if (offer) requireSent(offer, now);
  await assessStay(tx, {
    ...checkout,
    start: checkout.startAt,
    end: checkout.endAt,
    vehicle: checkout,
    amounts: checkout,
    needsNotice: checkout.needsApproval,
    now,
  });
}

export function createCompletion({ db, clock, bookings, messages, payments, requests }) {
  /** The caller holds the sale's locks and has cleared the hours. */
  async function book(tx, checkout, { conversationId, paid }) {
    const booking = await bookings.create(tx, checkout, {
      conversationId: conversationId ?? (await messages.openConversation(tx, checkout)),
      paid,
    });
    const booked = { status: 'booked', endReason: null, bookingId: booking.id };
    await updateRow(tx, 'checkouts', checkout.id, booked);
    if (checkout.offerId) await requests.fulfil(tx, checkout.offerId);
  }

  async function refund(tx, checkout, { paymentId, intent }, now) {
    await endHolds(tx, [checkout], 'refunded', now);
    await updateRow(tx, 'checkouts', checkout.id, { endReason: 'refunded' });
    await payments.intents.markPaid(tx, paymentId, intent, null);
    await payments.oweRefund(tx, paymentId, { reason: 'not_booked', atOnce: true });
  }

  /** Safe to repeat: only the first call for a payment does anything. */
  const complete = ({ id: paymentId, checkoutId }, intent) =>
    db.tx(async (tx) => {
      const sale = await tx.one('select * from checkouts where id = $1', [checkoutId]);
      await lockSale(tx, sale);
      const offer = sale.offerId && (await lockOffer(tx, sale.driverId, sale.offerId));
      const checkout = await tx.one('select * from checkouts where id = $1 for no key update', [
        checkoutId,
      ]);
      if ((await lockPayment(tx, paymentId)).paidAt) return;

      const now = clock.now();
      const paid = { paymentId, intent };
      if (await refusalCodeOf(requireStillAvailable(tx, checkout, offer, now))) {
        return refund(tx, checkout, paid, now);
      }
      await tx.query('delete from slots where checkout_id = $1', [checkoutId]);
      if (!isRunning(checkout, now)) await clearHours(tx, checkout, now);
      await book(tx, checkout, { conversationId: offer?.conversationId, paid });
    });

  return { book, complete };
}
