import { requestStatus } from './status.js';

const BATCH = 200;

/** How offers and requests end. A request's row is locked before any of its offers. */
export function createLifecycle({ db, notifications }) {
  async function endOffers(tx, status, condition, params) {
    const ended = await tx.query(
      `update offers set status = $1 where status = 'sent' and ${condition} returning *`,
      [status, ...params],
    );
    for (const { id, driverId, ownerId } of ended) {
      notifications.notify(tx, [driverId, ownerId], 'offer:status', { offerId: id, status });
    }
    return ended;
  }

  const endOffer = (tx, offerId, status) => endOffers(tx, status, 'id = $2', [offerId]);

  async function closeRequest(tx, requestId, status) {
    await tx.query('update parking_requests set status = $2 where id = $1', [requestId, status]);
    await endOffers(tx, 'expired', 'request_id = $2', [requestId]);
  }

  return {
    endOffer,
    closeRequest,

    /** For a caller that holds the locks of `offerForCheckout`. */
    async fulfil(tx, offerId) {
      const [offer] = await endOffer(tx, offerId, 'accepted');
      await closeRequest(tx, offer.requestId, 'fulfilled');
    },

    async applyBlock(tx, { blockerId, blockedId, blocked }) {
      if (!blocked) return;
      const pair = [blockerId, blockedId];
      await tx.query(
        `select 1 from parking_requests where driver_id = any($1) and status = 'open'
         order by id for no key update`,
        [pair],
      );
      await endOffers(tx, 'expired', 'driver_id = any($2) and owner_id = any($2)', [pair]);
    },

    expireOffers: (now) =>
      db.tx(async (tx) => {
        const due = `id = any(array(select id from offers where status = 'sent' and expires_at <= $2
          limit ${BATCH} for no key update skip locked))`;
        return (await endOffers(tx, 'expired', due, [now])).length;
      }),

    closeDueRequests: (now) =>
      db.tx(async (tx) => {
        const due = await tx.query(
          `select * from parking_requests
           where status = 'open' and (start_at <= $1 or vehicle_id is null)
           limit ${BATCH} for no key update skip locked`,
          [now],
        );
        for (const request of due) await closeRequest(tx, request.id, requestStatus(request, now));
        return due.length;
      }),
  };
}
