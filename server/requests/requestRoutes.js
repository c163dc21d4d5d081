import { found } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { requestQuerySchema, requestSchema } from '../../domain/schemas/request.js';
import { requireProfile } from '../accounts/index.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { presentRequest } from './present.js';
import {
  insertRequest,
  listAnswerableRequests,
  listOwnRequests,
  lockRequest,
  requireOpen,
  visibleRequest,
} from './requests.js';

export function requestRoutes({ db, clock, gazetteer, lifecycle }) {
  const show = async (viewerId, requestId) =>
    presentRequest(await visibleRequest(db, viewerId, requestId), viewerId, clock.now());

  const lists = {
    driver: (userId) => ({
      key: { seq: 'integer' },
      fetch: (...page) => listOwnRequests(db, userId, ...page),
    }),
    owner: (userId) => ({
      key: { startAt: 'instant', seq: 'integer' },
      fetch: (...page) => listAnswerableRequests(db, userId, clock.now(), ...page),
    }),
  };

  return createRouter()
    .get('/requests', async (req, res) => {
      const { role } = parse(requestQuerySchema, req.query);
      const present = (request) => presentRequest(request, req.user.id, clock.now());
      res.json(await listPage(req.query, { ...lists[role](req.user.id), present }));
    })
    .post('/requests', async (req, res) => {
      requireProfile(req.user);
      const input = parse(requestSchema, req.body);
      const areaName = await gazetteer.describeArea(input.centre);
      const { id } = await db.tx((tx) =>
        insertRequest(tx, { ...input, areaName, driverId: req.user.id, now: clock.now() }),
      );
      res.status(201).json(await show(req.user.id, id));
    })
    .get('/requests/:id', async (req, res) => {
      res.json(await show(req.user.id, req.params.id));
    })
    .post('/requests/:id/cancel', async (req, res) => {
      await db.tx(async (tx) => {
        await lockRequest(tx, req.params.id);
        const request = await visibleRequest(tx, req.user.id, req.params.id);
        found(request.driverId === req.user.id);
        requireOpen(request, clock.now());
        await lifecycle.closeRequest(tx, request.id, 'cancelled');
      });
      res.json(await show(req.user.id, req.params.id));
    });
}
