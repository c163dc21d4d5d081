// What Confirm does in the database: a booking for a free stay, a hold for a paid one.
import { HOLD_TIME } from '../../domain/booking.js';
import { Refusal } from '../../domain/refusal.js';
import { insertRow } from '../db/columns.js';
import { lockOffer, orderFromOffer, readOffer } from '../requests/offers.js';
import { clearHours, endHolds, holdSlot, lockSale } from './holds.js';
import { assessOrder } from './quotes.js';

const checkoutRow = (order, { space, quote, vehicle }, now) => ({
  spaceId: space.id,
  driverId: order.driverId,
  ownerId: space.ownerId,
  offerId: order.offerId,
  extendsBookingId: order.extendsBookingId,
  status: 'held',
  startAt: order.start,
  endAt: order.end,
  needsApproval: !space.instantBook && !order.offerId,
  quoteVersion: quote.quoteVersion,
  priceOrePerHour: quote.priceOrePerHour,
  rentOre: quote.rentOre,
  feeOre: quote.feeOre,
  totalOre: quote.totalOre,
  cancellationHours: quote.cancellationHours,
  rules: quote.rules,
  spaceTitle: space.title,
  spaceAddress: space.address,
  spaceLat: space.lat,
  spaceLon: space.lon,
  vehicleId: vehicle.id,
  plate: vehicle.plate,
  lengthCm: vehicle.lengthCm,
  heightCm: vehicle.heightCm,
  expiresAt: new Date(+now + HOLD_TIME),
  createdAt: now,
});

const isSameStay = (checkout, order) =>
  +checkout.startAt === +order.start &&
  +checkout.endAt === +order.end &&
  checkout.vehicleId === order.vehicleId &&
  checkout.offerId === (order.offerId ?? null);

export function createOpening({ db, clock, stripe }, book) {
  async function lockOrder(tx, input) {
    const { driverId, offerId } = input;
    // One checkout at a time for each driver, so that the limits hold.
    await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [driverId]);
    const { spaceId } = offerId ? await readOffer(tx, driverId, offerId) : input;
    await lockSale(tx, { driverId, spaceId });
    if (!offerId) return input;
    const offer = await lockOffer(tx, driverId, offerId);
    return { ...input, ...orderFromOffer(offer, driverId, clock.now()) };
  }

  async function hold(tx, checkout) {
    const { id: checkoutId, driverId, ownerId, totalOre: amountOre, createdAt } = checkout;
    await holdSlot(tx, checkout);
    await insertRow(tx, 'payments', { checkoutId, driverId, ownerId, amountOre, createdAt });
  }

  /** Gives the checkout's `id`, and the `replacedId` of a hold that made way for it. */
  return (input) =>
    db.tx(async (tx) => {
      const order = await lockOrder(tx, input);
      const now = clock.now();
      const held = await tx.one(
        `select * from checkouts
         where driver_id = $1 and space_id = $2 and status = 'held' and expires_at > $3`,
        [order.driverId, order.spaceId, now],
      );
      const isRepeat = held && isSameStay(held, order);
      if (isRepeat && held.quoteVersion === order.quoteVersion) return { id: held.id };

      const assessed = await assessOrder(tx, order, { now, takesCards: Boolean(stripe) });
      const { quote } = assessed;
      if (quote.quoteVersion !== order.quoteVersion) {
        throw new Refusal('quote_changed', 'the price or the terms have changed', { quote });
      }
      // A hold keeps its price when the owner raises it.
      if (isRepeat && held.totalOre < quote.totalOre) return { id: held.id };

      if (held) await endHolds(tx, [held], 'replaced', now);
      const checkout = await insertRow(tx, 'checkouts', checkoutRow(order, assessed, now));
      await clearHours(tx, checkout, now);
      if (quote.totalOre > 0) await hold(tx, checkout);
      else await book(tx, checkout, { conversationId: order.conversationId });
      return { id: checkout.id, replacedId: held?.id };
    });
}
