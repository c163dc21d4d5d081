// Records what Stripe says of a charge's refunds and disputes. States only move forward, so
// answers and webhooks may repeat and come in any order.
import { HOUR } from '../../domain/time.js';
import { insertRow, updateRow } from '../db/columns.js';
import { announceMoney, enterInLedger, lockPayment } from './books.js';
import { reviewRent } from './rent.js';

/** When to ask again about a pending refund or an open dispute, in case its webhook is lost. */
export const nextInquiry = (now) => new Date(+now + HOUR);

const REFUND_PROGRESS = ['void', 'owed', 'pending', 'succeeded', 'failed', 'paid_by_hand'];
const REFUND_STATUS = { succeeded: 'succeeded', failed: 'failed', canceled: 'failed' };
const DISPUTE_STATUS = { lost: 'lost', won: 'won', warning_closed: 'won', prevented: 'won' };

/** `open`, `won` or `lost`, for one of Stripe's disputes. */
export const disputeStatus = ({ status }) => DISPUTE_STATUS[status] ?? 'open';

/** Our row for one of Stripe's refunds. One made in Stripe's dashboard gets a row here. */
async function rowOfRefund(tx, paymentId, refund, now) {
  const known = await tx.one(
    `select * from refunds where payment_id = $1
       and (processor_refund_id = $2 or (processor_refund_id is null and id::text = $3))`,
    [paymentId, refund.id, refund.metadata?.refundId ?? null],
  );
  const adopted = { paymentId, amountOre: refund.amount, reason: 'by_operator', createdAt: now };
  return known ?? insertRow(tx, 'refunds', adopted);
}

async function recordRefund(tx, paymentId, refund, now) {
  const row = await rowOfRefund(tx, paymentId, refund, now);
  const status = REFUND_STATUS[refund.status] ?? 'pending';
  if (REFUND_PROGRESS.indexOf(status) <= REFUND_PROGRESS.indexOf(row.status)) return false;

  const entry = { processorId: refund.id, paymentId, amountOre: refund.amount };
  if (!row.processorRefundId) await enterInLedger(tx, { ...entry, kind: 'refund' }, now);
  if (status === 'failed') await enterInLedger(tx, { ...entry, kind: 'refund_failure' }, now);
  await updateRow(tx, 'refunds', row.id, {
    status,
    processorRefundId: refund.id,
    failure: refund.failure_reason,
    ...(status === 'pending' ? { dueAt: nextInquiry(now) } : { dueAt: null, settledAt: now }),
  });
  return true;
}

async function recordDispute(tx, paymentId, dispute, now) {
  const { id, amount, reason } = dispute;
  const status = disputeStatus(dispute);
  const changed = await tx.one(
    `insert into disputes
       (processor_dispute_id, payment_id, amount_ore, reason, status, closed_at, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (processor_dispute_id) do update set status = $5, closed_at = $6
     where disputes.status = 'open' and $5 <> 'open' returning status`,
    [id, paymentId, amount, reason, status, status === 'open' ? null : now, now],
  );
  if (!changed) return false;
  if (status === 'open') {
    await updateRow(tx, 'payments', paymentId, { dueAt: nextInquiry(now) });
    return true;
  }
  if (status === 'lost') {
    const entry = { kind: 'chargeback', processorId: id, paymentId, amountOre: amount };
    await enterInLedger(tx, entry, now);
  }
  // Stripe may have kept a refusal from during the dispute under the old key.
  await tx.query(
    `update refunds set due_at = $2, idempotency_key = default
     where payment_id = $1 and status = 'owed' and due_at is null`,
    [paymentId, now],
  );
  return true;
}

/** An operator who repeats a failed or stuck refund in Stripe's dashboard has thereby met it. */
async function matchOperatorRefunds(tx, paymentId) {
  const match = await tx.one(
    `select unmet.id, unmet.status, unmet.reason, made.id as made_id
     from refunds unmet join refunds made using (payment_id, amount_ore)
     where payment_id = $1 and unmet.status in ('owed', 'failed') and not unmet.retried
       and made.reason = 'by_operator' and made.status in ('pending', 'succeeded')
       and made.seq > unmet.seq
     order by unmet.seq, made.seq limit 1`,
    [paymentId],
  );
  if (!match) return;
  const met = match.status === 'owed' ? { status: 'void', dueAt: null } : { retried: true };
  await updateRow(tx, 'refunds', match.id, met);
  await updateRow(tx, 'refunds', match.madeId, { reason: match.reason });
  await matchOperatorRefunds(tx, paymentId);
}

async function sumUpRefunds(tx, { id, amountOre }) {
  const { refundedOre } = await tx.one(
    `select coalesce(sum(amount_ore), 0) as refunded_ore from refunds
     where payment_id = $1 and status in ('pending', 'succeeded')`,
    [id],
  );
  const whenRefunded = refundedOre === amountOre ? 'refunded' : 'partially_refunded';
  const status = refundedOre > 0 ? whenRefunded : 'succeeded';
  await updateRow(tx, 'payments', id, { refundedOre, status });
}

export function createOutcomes({ db, clock, stripe, notifications }) {
  /** Takes Stripe's own objects, for a payment that has been paid. */
  const record = (paymentId, { refunds = [], disputes = [] }) =>
    db.tx(async (tx) => {
      const payment = await lockPayment(tx, paymentId);
      const now = clock.now();
      const changes = [];
      for (const refund of refunds) changes.push(await recordRefund(tx, paymentId, refund, now));
      for (const item of disputes) changes.push(await recordDispute(tx, paymentId, item, now));
      if (!changes.includes(true)) return;
      await matchOperatorRefunds(tx, paymentId);
      await sumUpRefunds(tx, payment);
      await reviewRent(tx, paymentId, now);
      await announceMoney(tx, notifications, payment);
    });

  /** Asks Stripe for all of them. */
  async function inquire({ id, processorIntentId }) {
    const filter = { payment_intent: processorIntentId, limit: 100 };
    const [refunds, disputes] = await Promise.all([
      stripe.refunds.list(filter),
      stripe.disputes.list(filter),
    ]);
    // Stripe lists the newest first, and a repeat can only meet a refund recorded before it.
    await record(id, { refunds: refunds.data.toReversed(), disputes: disputes.data });
  }

  return { record, inquire };
}
