import { found } from '../../domain/refusal.js';
import { personJson } from '../accounts/present.js';

const fetchSpaces =
  (condition) =>
  (db, { marketplaceId, viewerId }, limit, after) =>
    db.query(
      `select s.*, a.hidden_reason, ${personJson('owner')} as owner
     from spaces s
     join space_access($2) a on a.space_id = s.id
     join users owner on owner.id = s.owner_id
     where s.marketplace_id = $1 and ${condition} and s.seq > $3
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
