import { Refusal } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { feeSchema } from '../../domain/schemas/marketplace.js';
import { claimDecisionSchema } from '../../domain/schemas/report.js';
import { userNamed } from '../accounts/lookup.js';
import { updateRow } from '../db/columns.js';
import { claimsForOperator } from './claims.js';
import { presentClaim, presentForAdmin } from './present.js';
import { reportsForOperator, resolveReport } from './queue.js';

async function requireRow(db, table, id) {
  if (await db.one(`select from ${table} where id = $1`, [id])) return;
  throw new Refusal('not_found', `none of the ${table} has that id`);
}

/** What the operator's commands do. None of it has a route. */
export function createOperator({ db, clock, accounts, spaces, bookings }) {
  return {
    async listReports(filter) {
      const rows = await reportsForOperator(db, filter);
      return rows.map((row) => ({ ...presentForAdmin(row), reporterId: row.reporterId }));
    },

    resolveReport: (reportId, { removeListing }) =>
      db.tx(async (tx) => {
        await requireRow(tx, 'reports', reportId);
        const report = await resolveReport(tx, { reportId, now: clock.now() });
        if (!removeListing) return;
        if (report.targetType !== 'space') {
          throw new Refusal('wrong_state', `this report is about a ${report.targetType}`);
        }
        await spaces.removeByAdmin(tx, report.targetId);
      }),

    listClaims: async (filter) => (await claimsForOperator(db, filter)).map(presentClaim),

    async decideClaim(bookingId, input) {
      const { decision } = parse(claimDecisionSchema, input);
      await requireRow(db, 'bookings', bookingId);
      return db.tx((tx) =>
        bookings.decideClaim(tx, { bookingId, decision, actor: 'operator', actorId: null }),
      );
    },

    setSuspended: (who, suspended) =>
      db.tx(async (tx) => {
        const user = await userNamed(tx, who);
        await updateRow(tx, 'users', user.id, { suspended });
        if (suspended) await accounts.sessions.endAll(tx, user.id);
        return user.id;
      }),

    async setFee(marketplaceId, input) {
      await requireRow(db, 'marketplaces', marketplaceId);
      return updateRow(db, 'marketplaces', marketplaceId, parse(feeSchema, input));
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
