import { insertRow, updateRow } from '../db/columns.js';
import { announceMoney, findPayment, lockPayment, standingOf } from './books.js';
import { callWithKey, isRefusedByStripe, leased, pursue } from './calls.js';
import { nextInquiry } from './outcomes.js';
import { reviewRent } from './rent.js';

export function createRefunds(services, outcomes) {
  const { db, clock, stripe, notifications } = services;

  /** The refund as it now stands. A disputed charge cannot be refunded, so that one waits. */
  const clear = ({ id, paymentId }) =>
    db.tx(async (tx) => {
      await lockPayment(tx, paymentId);
      const refund = await tx.one('select * from refunds where id = $1', [id]);
      if (refund.status !== 'owed') return refund;
      const { isDisputed, isChargedBack } = await standingOf(tx, paymentId);
      if (!isDisputed && !isChargedBack) return { ...refund, isClear: true };
      return updateRow(tx, 'refunds', id, { status: isChargedBack ? 'void' : 'owed', dueAt: null });
    });

  const fail = ({ id, paymentId }, error) =>
    db.tx(async (tx) => {
      const payment = await lockPayment(tx, paymentId);
      await tx.query(
        `update refunds set status = 'failed', failure = $2, settled_at = $3, due_at = null
         where id = $1 and status = 'owed'`,
        [id, error.code ?? error.message, clock.now()],
      );
      await reviewRent(tx, paymentId, clock.now());
      await announceMoney(tx, notifications, payment);
    });

  async function send(refund, payment) {
    const params = {
      payment_intent: payment.processorIntentId,
      amount: refund.amountOre,
      metadata: { refundId: refund.id },
    };
    try {
      const made = await callWithKey(db, 'refunds', refund, (options) =>
        stripe.refunds.create(params, options),
      );
      await outcomes.record(payment.id, { refunds: [made] });
    } catch (error) {
      if (!isRefusedByStripe(error)) throw error;
      // The cause may be a dispute that we have not heard of.
      await outcomes.inquire(payment);
      if ((await clear(refund)).isClear) await fail(refund, error);
    }
  }

  const attempt = pursue(services, 'refunds', async (due) => {
    const payment = await findPayment(db, due.paymentId);
    // An earlier attempt may have gone through, under a key that has since changed or lapsed.
    if (due.attempts > 1 || due.status === 'pending') await outcomes.inquire(payment);
    const refund = await clear(due);
    // The key is the one read before the inquiry: a newer one may hide a call that it missed.
    if (refund.isClear) await send(due, payment);
    return refund.status === 'pending' ? nextInquiry(clock.now()) : null;
  });

  /**
   * Promises the driver `amountOre`, or all that is left above `keepOre`, and never more than that.
   * With `atOnce` the first attempt follows the commit, and the caller waits for it.
   */
  return async function oweRefund(tx, paymentId, terms) {
    const { amountOre = Infinity, keepOre = 0, reason, atOnce } = terms;
    const now = clock.now();
    await lockPayment(tx, paymentId);
    const owedOre = Math.min(amountOre, (await standingOf(tx, paymentId)).keptOre - keepOre);
    if (owedOre > 0) {
      const timing = atOnce ? leased(now) : { dueAt: now };
      const row = { paymentId, amountOre: owedOre, reason, createdAt: now, ...timing };
      const refund = await insertRow(tx, 'refunds', row);
      if (atOnce) tx.afterCommit(() => attempt(refund));
    }
    await reviewRent(tx, paymentId, now);
  };
}
