import { EARTH_RADIUS_M } from '../../domain/geo.js';
import { found } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { marketplaceFilterSchema } from '../../domain/schemas/marketplace.js';
import { listPage } from '../http/paging.js';
import { presentMarketplace } from './present.js';

const members = (status) => `memberships where marketplace_id = m.id and status = '${status}'`;
const countTo100 = (rows) => `(select count(*) from (select from ${rows} limit 100) capped)`;

// `offset 0` keeps each check a look-up for its row, so that the count can stop early.
const ADMIN_WORK = `case when ms.role = 'admin' then json_build_object(
  'pendingCount', ${countTo100(members('pending'))},
  'openReportCount', ${countTo100(`reports r where marketplace_id = m.id and status = 'open'
    and exists (select from report_handlers where report_id = r.id and user_id = $1 offset 0)`)},
  'openClaimCount', ${countTo100(`claims c where marketplace_id = m.id and status = 'open'
    and exists (select from claim_deciders where booking_id = c.booking_id and user_id = $1 offset 0)`)}
) end`;

const COLUMNS = `m.*, ms.marketplace_id, ms.user_id, ms.role, ms.status, ms.note, ms.requested_at,
  ms.decided_at, (select count(*) from ${members('approved')}) as member_count,
  ${ADMIN_WORK} as admin_work`;

const WITH_MEMBERSHIP = `marketplaces m
  left join memberships ms on ms.marketplace_id = m.id and ms.user_id = $1`;

const CHORD = '(on_sphere(m.lat, m.lon) <-> on_sphere($2, $3))';
const DISTANCE_M = `2 * ${EARTH_RADIUS_M} * asin(least(${CHORD} / 2, 1))`;
const COVERS = `box_around(m.lat, m.lon, m.radius_km) @> on_sphere($2, $3)
  and ${DISTANCE_M} <= m.radius_km * 1000`;

const SCOPES = {
  all: 'true',
  mine: "ms.status = 'approved'",
  mine_or_pending: "ms.status in ('approved', 'pending')",
  admin: "ms.status = 'approved' and ms.role = 'admin'",
};

const NEAREST_FIRST = { rank: CHORD, type: 'float8', kind: 'number' };
const BY_NAME = { rank: 'm.folded_name', type: 'text', kind: 'text' };

// An index gives the nearest first only when nothing else is ordered by, so ties are cut afterwards.
const listSql = ({ rank, type }, scope) => `
  with page as (
    select m.id, ${rank} as rank from ${WITH_MEMBERSHIP}
    where not m.closed
      and strpos(m.folded_name, fold_marketplace_name($4)) > 0
      and ${SCOPES[scope]}
      and (not $5 or ${COVERS})
      and ($7::${type} is null or (${rank}, m.id) > ($7, $8::uuid))
    order by rank
    fetch first ($6) rows with ties
  )
  select ${COLUMNS}, page.rank, case when $2 is not null then ${DISTANCE_M} end as distance_m
  from ${WITH_MEMBERSHIP} join page on page.id = m.id
  order by page.rank, m.id
  limit $6`;

export function listMarketplaces(db, viewerId, query) {
  const filter = parse(marketplaceFilterSchema, query);
  const { lat = null, lon = null, q = '', scope = 'all', covers = false } = filter;
  const order = lat === null ? BY_NAME : NEAREST_FIRST;
  return listPage(query, {
    key: { rank: order.kind, id: 'id' },
    fetch: (...page) => db.query(listSql(order, scope), [viewerId, lat, lon, q, covers, ...page]),
    present: presentMarketplace,
  });
}

export async function showMarketplace(db, viewerId, id) {
  const row = await db.one(
    `select ${COLUMNS} from ${WITH_MEMBERSHIP} where m.id = $2 and not m.closed`,
    [viewerId, id],
  );
  return presentMarketplace(found(row));
}
