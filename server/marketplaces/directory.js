import { EARTH_RADIUS_M } from '../../domain/geo.js';
import { found } from '../../domain/refusal.js';
import { parse } from '../../domain/schemas/fields.js';
import { marketplaceFilterSchema } from '../../domain/schemas/marketplace.js';
import { listPage } from '../http/paging.js';
import { presentMarketplace } from './present.js';

const countOf = (status) =>
  `(select count(*) from memberships where marketplace_id = m.id and status = '${status}')`;

const ADMIN_WORK = `case when ms.role = 'admin' then json_build_object(
  'pendingCount', ${countOf('pending')},
  'openReportCount', (
    select count(*) from reports r join report_handlers h on h.report_id = r.id
    where r.marketplace_id = m.id and r.status = 'open' and h.user_id = $1
  ),
  'openClaimCount', (
    select count(*) from claim_deciders
    where marketplace_id = m.id and status = 'open' and user_id = $1
  )
) end`;

const COLUMNS = `m.*, ms.marketplace_id, ms.user_id, ms.role, ms.status, ms.note, ms.requested_at,
  ms.decided_at, ${countOf('approved')} as member_count, ${ADMIN_WORK} as admin_work`;

const WITH_MEMBERSHIP = `marketplaces m
  left join memberships ms on ms.marketplace_id = m.id and ms.user_id = $1`;

const DISTANCE = `case when $2::float8 is not null then
  2 * ${EARTH_RADIUS_M} * asin(least(1, sqrt(
    sind((m.lat - $2) / 2) ^ 2 + cosd(m.lat) * cosd($2) * sind((m.lon - $3::float8) / 2) ^ 2
  ))) end`;

const NEAREST_FIRST = { column: 'distance_m', type: 'float8', key: { distanceM: 'number' } };
const BY_NAME = { column: 'folded_name', type: 'text', key: { foldedName: 'text' } };

const listSql = ({ column, type }) => `
  select ${COLUMNS}, distance_m
  from ${WITH_MEMBERSHIP} cross join lateral (select ${DISTANCE} as distance_m) measured
  where not m.closed
    and strpos(m.folded_name, fold_marketplace_name($4)) > 0
    and ($5::text is null or (ms.status = 'approved' and ($5 = 'mine' or ms.role = 'admin')))
    and (not $6 or distance_m <= m.radius_km * 1000)
    and ($8::${type} is null or (${column}, m.id) > ($8, $9::uuid))
  order by ${column}, m.id
  limit $7`;

export function listMarketplaces(db, viewerId, query) {
  const filter = parse(marketplaceFilterSchema, query);
  const { lat = null, lon = null, q = '', scope = null, covers = false } = filter;
  const order = lat === null ? BY_NAME : NEAREST_FIRST;
  return listPage(query, {
    key: { ...order.key, id: 'id' },
    fetch: (...page) => db.query(listSql(order), [viewerId, lat, lon, q, scope, covers, ...page]),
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
