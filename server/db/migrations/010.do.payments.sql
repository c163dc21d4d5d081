-- One for each paid checkout. It gets its booking when the payment has succeeded.
-- Its id is the transfer_group at Stripe. `due_at` is when Stripe is next asked about it.
create table payments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  checkout_id uuid not null unique references checkouts,
  booking_id uuid unique references bookings,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  processor_intent_id text unique,
  processor_charge_id text,
  amount_ore integer not null check (amount_ore > 0),
  refunded_ore integer not null default 0 check (refunded_ore between 0 and amount_ore),
  status text not null default 'requires_payment' check (
    status in ('requires_payment', 'succeeded', 'failed', 'refunded', 'partially_refunded')
  ),
  idempotency_key uuid not null default gen_random_uuid(),
  attempts integer not null default 0,
  due_at timestamptz,
  paid_at timestamptz,
  created_at timestamptz not null
);
create index on payments (driver_id, seq) where paid_at is not null;
create index on payments (due_at) where due_at is not null;

-- owed: Stripe has not taken it yet. pending, succeeded, failed: as Stripe says.
-- void: a lost dispute or the operator gave the driver the money first. A failed one is retried as
-- a new row, or is paid_by_hand outside Stripe.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  payment_id uuid not null references payments,
  amount_ore integer not null check (amount_ore > 0),
  reason text not null check (reason in (
    'cancelled', 'late_cancellation', 'rejected', 'unanswered', 'not_booked', 'by_owner', 'claim',
    'by_operator'
  )),
  status text not null default 'owed'
    check (status in ('owed', 'pending', 'succeeded', 'failed', 'void', 'paid_by_hand')),
  failure text,
  retried boolean not null default false,
  processor_refund_id text unique,
  idempotency_key uuid not null default gen_random_uuid(),
  attempts integer not null default 0,
  due_at timestamptz,
  settled_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (payment_id);
create index on refunds (due_at) where due_at is not null;
create index on refunds (seq) where status = 'failed' and not retried;

-- The owner's rent, from the moment a paid booking is confirmed.
-- scheduled: goes at `release_at`, unless `waiting_for` names what stops it. sending: Stripe may
-- have it. cancelled: the driver got the money back. reversing, reversed: a dispute was lost.
create table transfers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  payment_id uuid not null unique references payments,
  booking_id uuid not null unique references bookings,
  owner_id uuid not null references users,
  space_id uuid not null references spaces,
  amount_ore integer not null check (amount_ore > 0),
  status text not null default 'scheduled' check (status in (
    'scheduled', 'sending', 'paid', 'cancelled', 'failed', 'reversing', 'reversed', 'reversal_failed'
  )),
  waiting_for text check (waiting_for in ('claim', 'dispute', 'refund', 'payouts')),
  failure text,
  processor_transfer_id text unique,
  idempotency_key uuid not null default gen_random_uuid(),
  attempts integer not null default 0,
  release_at timestamptz not null,
  due_at timestamptz,
  paid_at timestamptz,
  created_at timestamptz not null
);
create index on transfers (owner_id, release_at, seq) include (status, amount_ore, space_id);
create index on transfers (due_at) where due_at is not null;
create index on transfers (seq) where status in ('failed', 'reversal_failed');

create table disputes (
  processor_dispute_id text primary key,
  payment_id uuid not null references payments,
  amount_ore integer not null,
  reason text not null,
  status text not null check (status in ('open', 'won', 'lost')),
  closed_at timestamptz,
  created_at timestamptz not null
);
create index on disputes (payment_id);

-- Numbers are given after the payment has committed, so they have no gaps and delay no checkout.
create table receipts (
  payment_id uuid primary key references payments,
  seq bigint generated always as identity,
  number bigint unique
);
create index on receipts (seq) where number is null;

-- Every movement of money that Stripe has confirmed, under Stripe's id for it. Amounts are
-- positive. refund_failure undoes a refund, reversal a transfer; chargeback is a lost dispute.
create table ledger (
  seq bigint generated always as identity primary key,
  kind text not null check (
    kind in ('charge', 'refund', 'refund_failure', 'transfer', 'reversal', 'chargeback')
  ),
  processor_id text not null,
  payment_id uuid not null references payments,
  amount_ore integer not null check (amount_ore > 0),
  created_at timestamptz not null,
  unique (processor_id, kind)
);
create index on ledger (payment_id);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append-only';
end
$$;
create trigger append_only before update or delete or truncate on ledger
  for each statement execute function refuse_ledger_change();

-- What no retry will put right.
create view payment_problems as
select payment_id, 'refund_failed' as problem, amount_ore, failure as detail, settled_at as since
from refunds where status = 'failed' and not retried
union all
select payment_id, case status when 'failed' then 'transfer_failed' else status end,
  amount_ore, failure, release_at
from transfers where status in ('failed', 'reversal_failed')
union all
select payment_id, 'dispute_open', amount_ore, reason, created_at
from disputes where status = 'open';
