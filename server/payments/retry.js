import { Refusal } from '../../domain/refusal.js';
import { findPayment, lockPayment } from './books.js';
import { reviewRent } from './rent.js';

/** The operator's retry: catches up with Stripe, then owes what has failed for good anew. */
export async function retryPayment({ db, clock, outcomes, oweRefund }, paymentId) {
  const payment = await findPayment(db, paymentId);
  if (!payment?.paidAt) throw new Refusal('not_found', 'No paid payment has that id.');
  await outcomes.inquire(payment);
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
