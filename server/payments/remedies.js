// What the operator can do about money that is stuck.
import { Refusal } from '../../domain/refusal.js';
import { announceMoney, findPayment, lockPayment } from './books.js';
import { reviewRent } from './rent.js';

async function catchUpWithStripe({ db, outcomes }, paymentId) {
  const payment = await findPayment(db, paymentId);
  if (!payment?.paidAt) throw new Refusal('not_found', 'No paid payment has that id.');
  await outcomes.inquire(payment);
}

/** Closes a failed refund that the operator has paid outside Stripe, which frees the rent. */
export async function markRepaid({ db, clock, notifications, outcomes }, paymentId) {
  await catchUpWithStripe({ db, outcomes }, paymentId);
  await db.tx(async (tx) => {
    const payment = await lockPayment(tx, paymentId);
    const repaid = await tx.query(
      `update refunds set status = 'paid_by_hand', settled_at = $2
       where payment_id = $1 and status = 'failed' and not retried returning id`,
      [paymentId, clock.now()],
    );
    if (repaid.length === 0) throw new Refusal('wrong_state', 'That payment has no failed refund.');
    await reviewRent(tx, paymentId, clock.now());
    await announceMoney(tx, notifications, payment);
  });
}

/** Owes anew what has failed for good. */
export async function retryPayment({ db, clock, outcomes, oweRefund }, paymentId) {
  await catchUpWithStripe({ db, outcomes }, paymentId);
  await db.tx(async (tx) => {
    await lockPayment(tx, paymentId);
    const failedRefunds = await tx.query(
      `update refunds set retried = true
       where payment_id = $1 and status = 'failed' and not retried returning amount_ore, reason`,
      [paymentId],
    );
    for (const refund of failedRefunds) await oweRefund(tx, paymentId, refund);
    await tx.query(
      `update transfers set failure = null, due_at = $2,
         status = case status when 'reversal_failed' then 'reversing' else 'scheduled' end
       where payment_id = $1
         and (status in ('failed', 'reversal_failed') or waiting_for = 'payouts')`,
      [paymentId, clock.now()],
    );
    await reviewRent(tx, paymentId, clock.now());
  });
}
