import { updateRow } from '../db/columns.js';
import { announceMoney, enterInLedger, findPayment, lockPayment } from './books.js';
import { callWithKey, isRefusedByStripe, pursue } from './calls.js';
import { nextInquiry } from './outcomes.js';
import { lockTransfer, reviewRent } from './rent.js';

const UNPAID = ['scheduled', 'sending', 'cancelled', 'failed'];

/** Sends rent that is due to its owner, and takes it back after a lost dispute. */
export function pursueTransfers(services, outcomes) {
  const { db, clock, stripe, payouts, notifications } = services;

  /** Ends an attempt, unless another worker has already moved the transfer on from `from`. */
  const conclude = ({ paymentId }, from, changes, entries = []) =>
    db.tx(async (tx) => {
      const payment = await lockPayment(tx, paymentId);
      const transfer = await lockTransfer(tx, paymentId);
      if (!from.includes(transfer.status)) return;
      await updateRow(tx, 'transfers', transfer.id, { ...changes, waitingFor: null, dueAt: null });
      for (const entry of entries) await enterInLedger(tx, { ...entry, paymentId }, clock.now());
      await reviewRent(tx, paymentId, clock.now());
      await announceMoney(tx, notifications, payment);
    });

  const recordPaid = (transfer, { id, amount }) =>
    conclude(
      transfer,
      UNPAID,
      { status: 'paid', amountOre: amount, processorTransferId: id, paidAt: clock.now() },
      [{ kind: 'transfer', processorId: id, amountOre: amount }],
    );

  const recordReversed = (transfer, reversals) =>
    conclude(
      transfer,
      ['reversing', 'reversal_failed'],
      { status: 'reversed' },
      reversals.map(({ id, amount }) => ({ kind: 'reversal', processorId: id, amountOre: amount })),
    );

  /** Gives what Stripe made, or nothing once a refusal has been left for the operator. */
  async function call(transfer, failedStatus, request) {
    try {
      return await callWithKey(db, 'transfers', transfer, request);
    } catch (error) {
      if (!isRefusedByStripe(error)) throw error;
      const failure = error.code ?? error.message;
      await conclude(transfer, [transfer.status], { status: failedStatus, failure });
    }
  }

  async function findAtStripe({ id, paymentId }) {
    const { data } = await stripe.transfers.list({ transfer_group: paymentId });
    return data.find(({ metadata }) => metadata.transferId === id);
  }

  /** The last word before money moves. Gives the transfer as `sending`, or nothing. */
  const clear = (due, canBePaid) =>
    db.tx(async (tx) => {
      await lockPayment(tx, due.paymentId);
      const current = await lockTransfer(tx, due.paymentId);
      // Another worker has taken over, and knows of calls that this one's search could not see.
      if (current.attempts !== due.attempts) return;
      if (!['scheduled', 'sending'].includes(current.status)) return;
      await updateRow(tx, 'transfers', due.id, { status: 'scheduled' });
      if (!(await reviewRent(tx, due.paymentId, clock.now())).dueAt) return;
      if (canBePaid) {
        return updateRow(tx, 'transfers', due.id, { status: 'sending', waitingFor: null });
      }
      const dueAt = nextInquiry(clock.now());
      await updateRow(tx, 'transfers', due.id, { waitingFor: 'payouts', dueAt });
    });

  async function pay(due) {
    const earlier = due.attempts > 1 && (await findAtStripe(due));
    if (earlier) return recordPaid(due, earlier);

    const payment = await findPayment(db, due.paymentId);
    // The webhook of a dispute or a failed refund may have been lost.
    const [account] = await Promise.all([payouts.refresh(due.ownerId), outcomes.inquire(payment)]);
    const transfer = await clear(due, account.state === 'active');
    if (!transfer) return;

    const params = {
      amount: transfer.amountOre,
      currency: 'nok',
      destination: account.accountId,
      source_transaction: payment.processorChargeId,
      transfer_group: payment.id,
      metadata: { transferId: transfer.id, bookingId: transfer.bookingId },
    };
    const { idempotencyKey } = transfer.amountOre === due.amountOre ? due : transfer;
    const made = await call({ ...transfer, idempotencyKey }, 'failed', (options) =>
      stripe.transfers.create(params, options),
    );
    if (made) await recordPaid(transfer, made);
  }

  /** Takes back what is left: an earlier attempt, or the operator, may have taken some or all. */
  async function reverse(transfer) {
    const { id, reversed, reversals } = await findAtStripe(transfer);
    if (reversed) return recordReversed(transfer, reversals.data);
    const params = { metadata: { transferId: transfer.id } };
    const made = await call(transfer, 'reversal_failed', (options) =>
      stripe.transfers.createReversal(id, params, options),
    );
    if (made) await recordReversed(transfer, [...reversals.data, made]);
  }

  pursue(services, 'transfers', async (due) => {
    await (due.status === 'reversing' ? reverse(due) : pay(due));
  });
}
