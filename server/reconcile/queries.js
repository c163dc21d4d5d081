import { DAY } from '../../domain/time.js';

/** The ledger's entries of one kind under these Stripe ids, less whatever has undone them. */
export async function entriesFor(db, kind, processorIds) {
  const rows = await db.query(
    `select l.seq, l.processor_id, l.payment_id, p.processor_intent_id, p.processor_charge_id,
       u.stripe_account_id,
       l.amount_ore - (
         select coalesce(sum(undo.amount_ore), 0) from ledger undo
         where undo.payment_id = l.payment_id and case l.kind
           when 'refund' then undo.kind = 'refund_failure' and undo.processor_id = l.processor_id
           when 'transfer' then undo.kind = 'reversal'
         end
       ) as net_ore
     from ledger l
     join payments p on p.id = l.payment_id
     join users u on u.id = p.owner_id
     where l.kind = $1 and l.processor_id = any($2)`,
    [kind, processorIds],
  );
  return new Map(rows.map((row) => [row.processorId, row]));
}

/** A page of the ledger's entries of one kind, oldest first, after the entry `seq` or from `since`. */
export const entriesAfter = (db, kind, since, seq, limit) =>
  db.query(
    `select seq, processor_id from ledger
     where kind = $1
       and (created_at, seq) > (coalesce((select created_at from ledger where seq = $3), $2), $3)
     order by created_at, seq limit $4`,
    [kind, since, seq, limit],
  );

export async function paymentIdFor(db, intentId) {
  const payment = await db.one('select id from payments where processor_intent_id = $1', [
    intentId,
  ]);
  return payment?.id ?? null;
}

/** Those of these disputes at Stripe that are not recorded here. */
export async function unrecordedAmong(db, disputes) {
  const known = await db.query(
    'select processor_dispute_id as id from disputes where processor_dispute_id = any($1)',
    [disputes.map(({ id }) => id)],
  );
  return disputes.filter((dispute) => !known.some(({ id }) => id === dispute.id));
}

/**
 * Payments whose refund or earnings line, as users see it, is not what the ledger adds up to.
 * It takes those whose money has moved from `since` on.
 */
export const misshownPayments = (db, since) =>
  db.query(
    `select 'shown_otherwise' as problem, line.*, p.id as payment_id
     from payments p
     left join transfers t on t.payment_id = p.id
     cross join lateral (
       select
         sum(case kind when 'refund' then amount_ore when 'refund_failure' then -amount_ore end)
           as refunded_ore,
         sum(case kind when 'transfer' then amount_ore when 'reversal' then -amount_ore end)
           as transferred_ore
       from ledger where payment_id = p.id
     ) l,
     lateral (values
       ('refund', p.refunded_ore, coalesce(l.refunded_ore, 0)),
       ('transfer',
        case when t.status in ('paid', 'reversing', 'reversal_failed') then t.amount_ore else 0 end,
        coalesce(l.transferred_ore, 0))
     ) as line (kind, shown_ore, ledger_ore)
     where line.shown_ore <> line.ledger_ore and p.id in (
       select payment_id from ledger where created_at >= $1
         and kind in ('charge', 'refund', 'refund_failure', 'transfer', 'reversal')
     )
     order by p.seq`,
    [since],
  );

/** What no retry will put right, and what retries have not put right in a day. */
export const problemsAt = (db, now) =>
  db.query(
    `select x.*, p.booking_id, p.processor_intent_id
     from (
       select * from payment_problems
       union all
       select payment_id, 'refund_overdue', amount_ore, null, created_at
       from refunds where status = 'owed' and created_at < $1
       union all
       select payment_id, 'transfer_overdue', amount_ore, waiting_for, release_at
       from transfers
       where status in ('scheduled', 'sending') and release_at < $1
         and (waiting_for is null or waiting_for = 'payouts')
     ) x
     join payments p on p.id = x.payment_id
     order by x.since, p.seq`,
    [new Date(now - DAY)],
  );
