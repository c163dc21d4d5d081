import { Refusal, found } from '../../domain/refusal.js';

/** Whatever changes a marketplace or its members takes this lock first, and reads afterwards. */
export const lockMarketplace = async (tx, id) =>
  found(
    await tx.one('select * from marketplaces where id = $1 and not closed for no key update', [id]),
  );

export async function requireAdmin(db, userId, marketplaceId) {
  const marketplace = await db.one(
    `select exists (
       select from marketplace_admins where marketplace_id = m.id and user_id = $2
     ) as is_admin
     from marketplaces m where m.id = $1 and not m.closed`,
    [marketplaceId, userId],
  );
  if (!found(marketplace).isAdmin) throw new Refusal('forbidden');
}

export async function lockAsAdmin(tx, userId, marketplaceId) {
  const marketplace = await lockMarketplace(tx, marketplaceId);
  await requireAdmin(tx, userId, marketplaceId);
  return marketplace;
}
