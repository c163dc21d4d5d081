create table parking_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  driver_id uuid not null references users,
  lat double precision not null,
  lon double precision not null,
  radius_km double precision not null,
  -- A box in degrees, a little larger than the circle, for the index.
  bounds box not null generated always as (
    box(
      point(lon - radius_km / 100 / cos(radians(lat)), lat - radius_km / 100),
      point(lon + radius_km / 100 / cos(radians(lat)), lat + radius_km / 100)
    )
  ) stored,
  area_name text,
  start_at timestamptz not null,
  end_at timestamptz not null,
  vehicle_id uuid references vehicles on delete set null,
  note text not null default '',
  status text not null default 'open'
    check (status in ('open', 'fulfilled', 'expired', 'cancelled')),
  created_at timestamptz not null
);
create index on parking_requests (driver_id, seq);
create index on parking_requests (driver_id) where status = 'open';
create index on parking_requests (vehicle_id);
create index on parking_requests (start_at, seq) where status = 'open';
create index on parking_requests (id) where status = 'open' and vehicle_id is null;
create index on parking_requests using gist (bounds) include (start_at, seq, id) where status = 'open';

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  request_id uuid not null references parking_requests,
  space_id uuid not null references spaces,
  owner_id uuid not null references users,
  driver_id uuid not null references users,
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
create index on offers (request_id, seq);
create index on offers (driver_id, seq);
create index on offers (owner_id, seq);
create index on offers (conversation_id);
create index on offers (driver_id, seq) where status = 'sent';
create index on offers (owner_id, seq) where status = 'sent';
create index on offers (expires_at) where status = 'sent';
