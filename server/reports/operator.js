import { Refusal, found } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { feeSchema } from '../../domain/schemas/marketplace.js';
import { claimDecisionSchema } from '../../domain/schemas/report.js';
import { updateRow } from '../db/columns.js';
import { claimsForOperator } from './claims.js';
import { presentClaim, presentForAdmin } from './present.js';
import { reportsForOperator, resolveReport } from './queue.js';

/** What the operator's commands do. None of it has a route. */
export function createOperator({ db, clock, accounts, spaces, bookings }) {
  return {
    async listReports(filter) {
      const rows = await reportsForOperator(db, filter);
      return rows.map((row) => ({ ...presentForAdmin(row), reporterId: row.reporterId }));
    },

    resolveReport: (reportId, { removeListing }) =>
      db.tx(async (tx) => {
        const report = await resolveReport(tx, { reportId, now: clock.now() });
        if (!removeListing) return;
        if (report.targetType !== 'space') {
          throw new Refusal('wrong_state', `this report is about a ${report.targetType}`);
        }
        await spaces.removeByAdmin(tx, report.targetId);
      }),

    listClaims: async (filter) => (await claimsForOperator(db, filter)).map(presentClaim),

    decideClaim(bookingId, input) {
      const { decision } = parse(claimDecisionSchema, input);
      return db.tx((tx) =>
        bookings.decideClaim(tx, { bookingId, decision, actor: 'operator', actorId: null }),
      );
    },

    /** Takes a user's id or e-mail address. */
    setSuspended: (who, suspended) =>
      db.tx(async (tx) => {
        const user = await tx.one(
          `update users set suspended = $2 where (id::text = $1 or email = $1) and not deleted
           returning id`,
          [who.trim().toLowerCase(), suspended],
        );
        if (!user) throw new Refusal('not_found', 'no user has that id or e-mail address');
        if (suspended) await accounts.sessions.endAll(tx, user.id);
        return user.id;
      }),

    async setFee(marketplaceId, input) {
      return found(await updateRow(db, 'marketplaces', marketplaceId, parse(feeSchema, input)));
    },

    findMarketplaces: (name, { limit }) =>
      db.query(
        `select id, name, visibility, platform_fee_pct from marketplaces
         where not closed and strpos(folded_name, fold_marketplace_name($1)) > 0
         order by folded_name, id limit $2`,
        [name.normalize(), limit],
      ),
  };
}
