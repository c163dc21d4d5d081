import { Refusal } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { offerQuerySchema, offerSchema } from '../../domain/schemas/request.js';
import { requireProfile } from '../accounts/index.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import {
  insertOffer,
  listCandidateSpaces,
  listOffers,
  lockOffer,
  obstacleTo,
  readOffer,
  requireSent,
} from './offers.js';
import { presentCandidate, presentOffer } from './present.js';
import { visibleRequest } from './requests.js';

const key = { seq: 'integer' };

export function offerRoutes({ db, clock, messages, notifications, lifecycle }) {
  async function show(viewerId, offerId) {
    const now = clock.now();
    const offer = await readOffer(db, viewerId, offerId);
    const shown = presentOffer(offer, viewerId, now);
    const obstacle = shown.status === 'sent' ? await obstacleTo(db, offer, now) : null;
    return { ...shown, obstacle };
  }

  const endAs = (status, party) => async (req, res) => {
    await db.tx(async (tx) => {
      const offer = await lockOffer(tx, req.user.id, req.params.id);
      if (offer[party] !== req.user.id) throw new Refusal('forbidden');
      requireSent(offer, clock.now());
      await lifecycle.endOffer(tx, offer.id, status);
    });
    res.json(await show(req.user.id, req.params.id));
  };

  return createRouter()
    .get('/requests/:id/spaces', async (req, res) => {
      const [ownerId, now] = [req.user.id, clock.now()];
      const request = await visibleRequest(db, ownerId, req.params.id);
      const fetch = (limit, after) =>
        listCandidateSpaces(db, { requestId: request.id, ownerId, now, limit, after });
      const present = (space) => presentCandidate(space, request, now);
      res.json(await listPage(req.query, { key, fetch, present }));
    })
    .post('/requests/:id/offers', async (req, res) => {
      requireProfile(req.user);
      const { spaceId } = parse(offerSchema, req.body);
      const input = { requestId: req.params.id, ownerId: req.user.id, spaceId, now: clock.now() };
      const offerId = await db.tx(async (tx) => {
        const offer = await insertOffer(tx, messages, input);
        notifications.notify(tx, [offer.driverId], 'offer:new', { offerId: offer.id });
        return offer.id;
      });
      res.status(201).json(await show(req.user.id, offerId));
    })
    .get('/offers', async (req, res) => {
      const filter = { ...parse(offerQuerySchema, req.query), now: clock.now() };
      const fetch = (limit, before) => listOffers(db, req.user.id, { ...filter, limit, before });
      const present = (offer) => presentOffer(offer, req.user.id, filter.now);
      res.json(await listPage(req.query, { key, fetch, present }));
    })
    .get('/offers/:id', async (req, res) => {
      res.json(await show(req.user.id, req.params.id));
    })
    .post('/offers/:id/decline', endAs('declined', 'driverId'))
    .post('/offers/:id/withdraw', endAs('withdrawn', 'ownerId'));
}
