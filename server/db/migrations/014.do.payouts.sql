-- What Stripe last said of an owner's account. users.payouts_enabled follows `state`.
create table payout_states (
  user_id uuid primary key references users,
  state text not null check (state in ('details_needed', 'active', 'paused')),
  needs text check (needs in ('details', 'review', 'support')),
  ticket bigint not null
);

-- Drawn before Stripe is asked, so that a slow, older answer never replaces a newer one.
create sequence payout_tickets;
