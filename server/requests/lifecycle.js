import { requestStatus } from './status.js';

const BATCH = 200;

/** How offers and requests end. A request's row is locked before any of its offers. */
export function createLifecycle({ db, notifications }) {
  async function setStatus(tx, status, condition, params) {
    const changed = await tx.query(`update offers set status = $1 where ${condition} returning *`, [
      status,
      ...params,
    ]);
    for (const { id, driverId, ownerId } of changed) {
      notifications.notify(tx, [driverId, ownerId], 'offer:status', { offerId: id, status });
    }
    return changed;
  }

  /** For a caller that holds the offer's lock and has checked its status. */
  const endOffer = (tx, offerId, status) => setStatus(tx, status, 'id = $2', [offerId]);

  const expireSent = (tx, condition, params) =>
    setStatus(tx, 'expired', `status = 'sent' and ${condition}`, params);

  async function closeRequest(tx, requestId, status) {
    await tx.query('update parking_requests set status = $2 where id = $1', [requestId, status]);
    await expireSent(tx, 'request_id = $2', [requestId]);
  }

  return {
    endOffer,
    closeRequest,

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
      await expireSent(tx, 'driver_id = any($2) and owner_id = any($2)', [pair]);
    },

    expireOffers: (now) =>
      db.tx(async (tx) => {
        const due = `id = any(array(select id from offers where status = 'sent' and expires_at <= $2
          limit ${BATCH} for no key update skip locked))`;
        return (await expireSent(tx, due, [now])).length;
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
