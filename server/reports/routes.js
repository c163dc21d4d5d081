import { found } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { claimDecisionSchema, reportSchema } from '../../domain/schemas/report.js';
import { listPage } from '../http/paging.js';
import { createRouter } from '../http/router.js';
import { requireAdmin } from '../marketplaces/access.js';
import { lockSpace } from '../spaces/access.js';
import { claimsForAdmin, requireDecider } from './claims.js';
import { fileReport } from './filing.js';
import { listingsForAdmin, requireUsable, spacesOnOffer } from './listings.js';
import { presentOwnedListing, presentClaim, presentForAdmin, presentOwnReport } from './present.js';
import { reportsForAdmin, resolveReport } from './queue.js';

export function reportRoutes({ db, clock, spaces, bookings }) {
  const listOf =
    (fetchRows, present, admit = requireAdmin) =>
    async (req, res) => {
      const scope = { marketplaceId: req.params.id, viewerId: req.user.id };
      await admit(db, scope.viewerId, scope.marketplaceId);
      const fetch = (...page) => fetchRows(db, scope, ...page);
      res.json(await listPage(req.query, { key: { seq: 'integer' }, fetch, present }));
    };

  return createRouter()
    .post('/reports', async (req, res) => {
      const input = parse(reportSchema, req.body);
      const report = await fileReport(db, { reporterId: req.user.id, input, now: clock.now() });
      res.status(201).json(presentOwnReport(report));
    })
    .get('/marketplaces/:id/reports', listOf(reportsForAdmin, presentForAdmin))
    .post('/reports/:id/resolve', async (req, res) => {
      await resolveReport(db, { reportId: req.params.id, adminId: req.user.id, now: clock.now() });
      res.status(204).end();
    })
    .get('/marketplaces/:id/claims', listOf(claimsForAdmin, presentClaim))
    .post('/claims/:id/decision', async (req, res) => {
      const [bookingId, adminId] = [req.params.id, req.user.id];
      const { decision } = parse(claimDecisionSchema, req.body);
      await db.tx(async (tx) => {
        await requireDecider(tx, { bookingId, adminId });
        await bookings.decideClaim(tx, { bookingId, decision, actor: 'admin', actorId: adminId });
      });
      res.status(204).end();
    })
    .get('/marketplaces/:id/spaces', listOf(spacesOnOffer, presentOwnedListing, requireUsable))
    .get('/marketplaces/:id/listings', listOf(listingsForAdmin, presentOwnedListing))
    .delete('/marketplaces/:id/listings/:spaceId', async (req, res) => {
      const { id, spaceId } = req.params;
      await db.tx(async (tx) => {
        await requireAdmin(tx, req.user.id, id);
        await lockSpace(tx, spaceId);
        found(
          await tx.one('select from spaces where id = $1 and marketplace_id = $2', [spaceId, id]),
        );
        await spaces.removeByAdmin(tx, spaceId);
      });
      res.status(204).end();
    });
}
