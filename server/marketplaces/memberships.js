// Each function that writes is called with the marketplace's row locked.
import { canDecide, isAdmin, isMember, reapplyTime } from '../../domain/membership.js';
import { Refusal, found } from '../../domain/refusal.js';
import { toIso } from '../../domain/time.js';
import { personJson } from '../accounts/present.js';
import { insertRow } from '../db/columns.js';

// A subquery, unlike a join, runs only for the rows that are left when the page has been cut.
const MEMBERS = `select ms.*, (select ${personJson('u')} from users u where u.id = ms.user_id) as person
  from memberships ms where ms.marketplace_id = $1`;

const findMember = (db, marketplaceId, userId) =>
  db.one(`${MEMBERS} and ms.user_id = $2`, [marketplaceId, userId]);

export const fetchMembers = (db, { marketplaceId, status = null }, limit, after) =>
  db.query(
    `${MEMBERS} and ($2::text is null or ms.status = $2) and ms.seq > $3 order by ms.seq limit $4`,
    [marketplaceId, status, after ?? 0, limit],
  );

const forget = (tx, marketplaceId, userId) =>
  tx.query('delete from memberships where marketplace_id = $1 and user_id = $2', [
    marketplaceId,
    userId,
  ]);

async function requireAnotherAdmin(tx, marketplace, userId) {
  const another = await tx.one(
    'select from marketplace_admins where marketplace_id = $1 and user_id <> $2 limit 1',
    [marketplace.id, userId],
  );
  if (another) return;
  throw new Refusal('last_admin', 'name another admin first', {
    marketplace: { id: marketplace.id, name: marketplace.name },
  });
}

/** Asking again while pending replaces the note, if one is given. */
export async function join(tx, marketplace, { userId, note, now }) {
  const earlier = await findMember(tx, marketplace.id, userId);
  if (isMember(earlier)) return earlier;
  const reapplyAt = earlier && reapplyTime(earlier);
  if (reapplyAt > now) {
    throw new Refusal('too_soon', 'wait before applying again', { reapplyAt: toIso(reapplyAt) });
  }
  const waiting = earlier?.status === 'pending' ? earlier : {};
  await forget(tx, marketplace.id, userId);
  return insertRow(tx, 'memberships', {
    marketplaceId: marketplace.id,
    userId,
    note: note ?? waiting.note,
    requestedAt: waiting.requestedAt ?? now,
    ...(marketplace.requiresApproval
      ? { status: 'pending' }
      : { status: 'approved', decidedAt: now }),
  });
}

async function close(tx, marketplaceId) {
  await tx.query('update marketplaces set closed = true where id = $1', [marketplaceId]);
  await tx.query('delete from memberships where marketplace_id = $1', [marketplaceId]);
}

/** Also withdraws a request. A rejection or removal stays, or leaving would cut its wait short. */
export async function leave(tx, marketplace, userId) {
  const membership = await findMember(tx, marketplace.id, userId);
  if (!membership || reapplyTime(membership)) return;
  if (isAdmin(membership)) {
    const another = await tx.one(
      `select from memberships
       where marketplace_id = $1 and user_id <> $2 and status = 'approved' limit 1`,
      [marketplace.id, userId],
    );
    if (!another) return close(tx, marketplace.id);
    await requireAnotherAdmin(tx, marketplace, userId);
  }
  await forget(tx, marketplace.id, userId);
}

export async function changeMember(tx, marketplace, { userId, now, ...change }) {
  const before = found(await findMember(tx, marketplace.id, userId));
  const status = change.status ?? before.status;
  const isIn = status === 'approved';
  if (!canDecide(before.status, status) || (change.role === 'admin' && !isIn)) {
    throw new Refusal('wrong_state', `the membership is ${before.status}`);
  }
  const after = {
    ...before,
    status,
    role: isIn ? (change.role ?? before.role) : 'member',
    decidedAt: status === before.status ? before.decidedAt : now,
  };
  if (isAdmin(before) && !isAdmin(after)) await requireAnotherAdmin(tx, marketplace, userId);
  await tx.query(
    `update memberships set status = $3, role = $4, decided_at = $5
     where marketplace_id = $1 and user_id = $2`,
    [marketplace.id, userId, after.status, after.role, after.decidedAt],
  );
  return after;
}
