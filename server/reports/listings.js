import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

// OFFSET 0 has access checked a space at a time, in order, until the page is full.
const fetchSpaces =
  (condition) =>
  (db, { marketplaceId, viewerId }, limit, after) =>
    db.query(
      `select s.*, a.hidden_reason, ${personJson('owner')} as owner
     from (select * from spaces where marketplace_id = $1 and seq > $3 order by seq offset 0) s
     cross join lateral (select * from space_access($2) where space_id = s.id offset 0) a
     join users owner on owner.id = s.owner_id
     where ${condition}
     order by s.seq limit $4`,
      [marketplaceId, viewerId, after ?? 0, limit],
    );

export const spacesOnOffer = fetchSpaces('a.is_offered');

/** Blocks do not count here, or an owner could escape order by blocking the admins. */
export const listingsForAdmin = fetchSpaces('s.removed_by is null');

export const requireUsable = async (db, viewerId, marketplaceId) =>
  found(
    await db.one('select from usable_marketplaces($1) where id = $2', [viewerId, marketplaceId]),
  );
