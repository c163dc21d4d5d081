import { Refusal, found } from '../../domain/refusal.js';

/**
 * A space with its marketplace's name and fee, and with `hiddenReason` and `isOffered` as they
 * stand to this user. Refuses with `not_found` a space that they may not know of.
 */
export async function visibleSpace(db, viewerId, spaceId) {
  const space = await db.one(
    `select s.*, a.hidden_reason, a.is_offered, m.name as marketplace_name, m.platform_fee_pct
     from spaces s
     join space_access($1) a on a.space_id = s.id
     join marketplaces m on m.id = s.marketplace_id
     where s.id = $2 and a.is_visible`,
    [viewerId, spaceId],
  );
  return found(space);
}

/** As `visibleSpace`, for the owner alone. */
export async function ownSpace(db, userId, spaceId) {
  const space = await visibleSpace(db, userId, spaceId);
  if (space.ownerId !== userId) throw new Refusal('forbidden', 'only its owner may do that');
  return space;
}

/** Whatever sells or edits a space's hours takes this lock first, and reads afterwards. */
export const lockSpace = (tx, spaceId) =>
  tx.query('select 1 from spaces where id = $1 for no key update', [spaceId]);
