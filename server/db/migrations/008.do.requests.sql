create table parking_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  driver_id uuid not null references users,
  lat double precision not null,
  lon double precision not null,
  radius_km double precision not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  vehicle_id uuid references vehicles on delete set null,
  note text not null default '',
  status text not null default 'open'
    check (status in ('open', 'fulfilled', 'expired', 'cancelled')),
  created_at timestamptz not null
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  request_id uuid not null references parking_requests,
  space_id uuid not null references spaces,
  owner_id uuid not null references users,
  conversation_id uuid not null references conversations,
  price_ore_per_hour integer not null,
  rent_ore integer not null,
  fee_ore integer not null,
  total_ore integer not null check (total_ore = rent_ore + fee_ore),
  status text not null default 'sent'
    check (status in ('sent', 'accepted', 'declined', 'withdrawn', 'expired')),
  expires_at timestamptz not null,
  created_at timestamptz not null
);
