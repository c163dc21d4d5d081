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
import { announcing } from './announce.js';
import { changeMember, fetchMembers, join, leave } from './memberships.js';
import { presentMember, presentMembership } from './present.js';

export function memberRoutes({ db, clock, notifications }) {
  const writeOwn = ({ params, user }, write) =>
    db.tx(async (tx) => {
      const marketplace = await lockMarketplace(tx, params.id);
      const about = { marketplaceId: marketplace.id, userId: user.id, actorId: user.id };
      return announcing(tx, notifications, about, () => write(tx, marketplace));
    });

  return createRouter()
    .post('/marketplaces/:id/join', async (req, res) => {
      requireProfile(req.user);
      const request = { ...parse(joinSchema, req.body), userId: req.user.id, now: clock.now() };
      const membership = await writeOwn(req, (tx, marketplace) => join(tx, marketplace, request));
      res.status(201).json(presentMembership(membership));
    })
    .post('/marketplaces/:id/leave', async (req, res) => {
      await writeOwn(req, (tx, marketplace) => leave(tx, marketplace, req.user.id));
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
      const member = await db.tx(async (tx) => {
        const marketplace = await lockAsAdmin(tx, req.user.id, id);
        const about = { marketplaceId: marketplace.id, userId, actorId: req.user.id };
        return announcing(tx, notifications, about, () => changeMember(tx, marketplace, change));
      });
      res.json(presentMember(member));
    });
}
