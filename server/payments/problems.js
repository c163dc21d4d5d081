// The operator's side: what needs a person, and trying it again.
import { found } from '../../domain/refusal.js';
import { findPayment, lockPayment } from './books.js';
import { reviewRent } from './rent.js';

export function createProblems({ db, clock }, { outcomes, oweRefund }) {
  const list = () =>
    db.query(
      `select problem.*, p.booking_id, p.processor_intent_id
       from payment_problems problem join payments p on p.id = problem.payment_id
       order by since`,
    );

  /** Catches up with Stripe, then owes each failed refund, transfer and reversal anew. */
  async function retry(paymentId) {
    const payment = await findPayment(db, paymentId);
    await outcomes.inquire(found(payment?.paidAt && payment));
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
           status = case status when 'failed' then 'scheduled' else 'reversing' end
         where payment_id = $1 and status in ('failed', 'reversal_failed')`,
        [paymentId, clock.now()],
      );
      await reviewRent(tx, paymentId, clock.now());
    });
  }

  return { list, retry };
}
