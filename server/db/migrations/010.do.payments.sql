-- One for each paid checkout. It gets its booking when the payment has succeeded.
create table payments (
  id uuid primary key default gen_random_uuid(),
  checkout_id uuid not null unique references checkouts,
  booking_id uuid unique references bookings,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  processor_intent_id text unique,
  amount_ore integer not null check (amount_ore > 0),
  refunded_ore integer not null default 0 check (refunded_ore between 0 and amount_ore),
  status text not null default 'requires_payment' check (
    status in ('requires_payment', 'succeeded', 'failed', 'refunded', 'partially_refunded')
  ),
  created_at timestamptz not null
);
