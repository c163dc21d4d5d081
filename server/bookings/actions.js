import { allowedActions } from '../../domain/booking.js';
import { cancellationRefundOre } from '../../domain/refund.js';
import { Refusal, found } from '../../domain/refusal.js';
import { cancelSchema, claimSchema } from '../../domain/schemas/booking.js';
import { parse } from '../../domain/schemas/fields.js';
import { roleIn } from './present.js';
import { lockBooking, ownBooking } from './queries.js';

/** What the parties can do to a booking, as `{name: async (userId, bookingId, body)}`. */
export function createActions({ db, clock }, life, claims) {
  function cancel(tx, booking, event, { expectedRefundOre }) {
    const refundOre = cancellationRefundOre(booking, event.actor, event.at);
    if ((expectedRefundOre ?? refundOre) !== refundOre) {
      throw new Refusal('refund_changed', 'the refund is not the one shown', { refundOre });
    }
    return life.transition(tx, booking, event);
  }

  const withText = (change) => (tx, booking, event, input) =>
    change(tx, booking, event, input.text);

  /** The booking under its lock, as it stands at this instant and not at the last sweep. */
  async function lockCurrent(tx, userId, bookingId) {
    const locked = await lockBooking(tx, bookingId);
    found([locked.driverId, locked.ownerId].includes(userId));
    const now = clock.now();
    await claims.catchUp(tx, await life.catchUp(tx, locked, now), now);
    return { booking: await ownBooking(tx, userId, bookingId), now };
  }

  const define = (action, { onlyBy, schema, change }) => ({
    async [action](userId, bookingId, body) {
      const input = schema && parse(schema, body);
      await db.tx(async (tx) => {
        const { booking, now } = await lockCurrent(tx, userId, bookingId);
        const actor = roleIn(booking, userId);
        if (onlyBy && onlyBy !== actor) throw new Refusal('forbidden', `only the ${onlyBy} may`);
        if (!allowedActions(booking, actor, now).includes(action)) throw new Refusal('wrong_state');
        await change(tx, booking, { action, actor, actorId: userId, at: now }, input);
      });
    },
  });

  return {
    ...define('accept', { onlyBy: 'owner', change: life.transition }),
    ...define('reject', { onlyBy: 'owner', change: life.transition }),
    ...define('cancel', { schema: cancelSchema, change: cancel }),
    ...define('refund', { onlyBy: 'owner', change: claims.refundByOwner }),
    ...define('claim', { onlyBy: 'driver', schema: claimSchema, change: withText(claims.open) }),
    ...define('object', { onlyBy: 'owner', schema: claimSchema, change: withText(claims.object) }),
  };
}
