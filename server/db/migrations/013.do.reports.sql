create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  reporter_id uuid not null references users,
  marketplace_id uuid references marketplaces,
  target_type text not null check (target_type in ('user', 'space', 'message')),
  target_id uuid not null,
  reason text not null check (reason in ('spam', 'offensive', 'fraud', 'wrong_info', 'other')),
  text text not null default '',
  status text not null default 'open' check (status in ('open', 'resolved')),
  created_at timestamptz not null
);
