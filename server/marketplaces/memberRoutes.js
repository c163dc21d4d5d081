import { parse } from '../../domain/schemas/fields.js';
import {
  joinSchema,
  memberChangeSchema,
  memberFilterSchema,
} from '../../domain/schemas/marketplace.js';
import { requireProfile } from '../accounts/index.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { lockAsAdmin, lockMarketplace, requireAdmin } from './access.js';
import { changeMember, fetchMembers, join, leave } from './memberships.js';
import { presentMember, presentMembership } from './present.js';

export function memberRoutes({ db, clock }) {
  return createRouter()
    .post('/marketplaces/:id/join', async (req, res) => {
      requireProfile(req.user);
      const request = { ...parse(joinSchema, req.body), userId: req.user.id, now: clock.now() };
      const membership = await db.tx(async (tx) =>
        join(tx, await lockMarketplace(tx, req.params.id), request),
      );
      res.status(201).json(presentMembership(membership));
    })
    .post('/marketplaces/:id/leave', async (req, res) => {
      await db.tx(async (tx) => leave(tx, await lockMarketplace(tx, req.params.id), req.user.id));
      res.status(204).end();
    })
    .get('/marketplaces/:id/members', async (req, res) => {
      await requireAdmin(db, req.user.id, req.params.id);
      const filter = { ...parse(memberFilterSchema, req.query), marketplaceId: req.params.id };
      const fetch = (...page) => fetchMembers(db, filter, ...page);
      res.json(
        await listPage(req.query, { key: { seq: 'integer' }, fetch, present: presentMember }),
      );
    })
    .patch('/marketplaces/:id/members/:userId', async (req, res) => {
      const { id, userId } = req.params;
      const change = { ...parse(memberChangeSchema, req.body), userId, now: clock.now() };
      const member = await db.tx(async (tx) =>
        changeMember(tx, await lockAsAdmin(tx, req.user.id, id), change),
      );
      res.json(presentMember(member));
    });
}
