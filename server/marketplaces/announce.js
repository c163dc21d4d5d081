const standingOf = async (tx, marketplaceId, userId) =>
  (await tx.one('select status, role from memberships where marketplace_id = $1 and user_id = $2', [
    marketplaceId,
    userId,
  ])) ?? { status: null, role: null };

/** Runs `change` on a locked marketplace. If the membership differs after, its user and the admins hear. */
export async function announcing(tx, notifications, { marketplaceId, userId, actorId }, change) {
  const before = await standingOf(tx, marketplaceId, userId);
  const result = await change();
  const { status, role } = await standingOf(tx, marketplaceId, userId);
  if (status === before.status && role === before.role) return result;

  const admins = await tx.query(
    'select user_id from marketplace_admins where marketplace_id = $1',
    [marketplaceId],
  );
  notifications.notify(tx, [userId, ...admins.map((admin) => admin.userId)], 'membership:status', {
    marketplaceId,
    userId,
    status,
    was: before.status,
    actorId,
  });
  return result;
}
