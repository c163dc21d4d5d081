// Decides what becomes of the owner's rent. transfers.js makes the calls.
import { randomUUID } from 'node:crypto';
import { rentReleaseAt } from '../../domain/booking.js';
import { updateRow } from '../db/columns.js';
import { standingOf } from './books.js';

export const scheduleRent = (tx, booking, now) =>
  tx.query(
    `insert into transfers
       (payment_id, booking_id, owner_id, space_id, amount_ore, release_at, due_at, created_at)
     select id, booking_id, owner_id, $2, $3, $4, $4, $5 from payments where booking_id = $1`,
    [booking.id, booking.spaceId, booking.rentOre, new Date(rentReleaseAt(booking)), now],
  );

export const lockTransfer = (tx, paymentId) =>
  tx.one('select * from transfers where payment_id = $1 for no key update', [paymentId]);

function obstacleTo({ isDisputed, isClaimed, hasFailedRefund }) {
  if (isDisputed) return 'dispute';
  if (isClaimed) return 'claim';
  return hasFailedRefund ? 'refund' : null;
}

function changesToUnsent(transfer, standing) {
  if (standing.isChargedBack || standing.keptOre <= 0) {
    return { status: 'cancelled', waitingFor: null, dueAt: null };
  }
  const amountOre = Math.min(standing.rentOre, standing.keptOre);
  const changes =
    amountOre === transfer.amountOre ? {} : { amountOre, idempotencyKey: randomUUID() };
  if (transfer.status === 'failed') return changes;

  const waitingFor = obstacleTo(standing);
  if (waitingFor) return { ...changes, waitingFor, dueAt: null };
  return transfer.dueAt ? changes : { ...changes, waitingFor, dueAt: transfer.releaseAt };
}

/**
 * Brings a payment's transfer, if it has one, in line with its refunds, claim and disputes, and
 * gives it. One that is `sending` is reviewed when its outcome is known.
 */
export async function reviewRent(tx, paymentId, now) {
  const transfer = await lockTransfer(tx, paymentId);
  if (!['scheduled', 'failed', 'paid'].includes(transfer?.status)) return transfer;
  const standing = await standingOf(tx, paymentId);
  if (transfer.status !== 'paid') {
    return updateRow(tx, 'transfers', transfer.id, changesToUnsent(transfer, standing));
  }
  if (!standing.isChargedBack) return transfer;
  const reversal = { status: 'reversing', idempotencyKey: randomUUID(), dueAt: now };
  return updateRow(tx, 'transfers', transfer.id, reversal);
}
