import { personJson } from '../accounts/present.js';

/** Blocks do not count here, or an owner could escape order by blocking the admins. */
export const listingsForAdmin = (db, { marketplaceId }, limit, after) =>
  db.query(
    `select s.*, state.hidden_reason, ${personJson('owner')} as owner
     from spaces s
     join space_states state on state.space_id = s.id
     join users owner on owner.id = s.owner_id
     where s.marketplace_id = $1 and s.removed_by is null and s.seq > $2
     order by s.seq limit $3`,
    [marketplaceId, after ?? 0, limit],
  );
