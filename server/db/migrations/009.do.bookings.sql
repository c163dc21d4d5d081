-- A booking keeps the price, terms, place and vehicle that were accepted, whatever changes later.
create table bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  offer_id uuid unique references offers,
  extends_booking_id uuid references bookings,
  conversation_id uuid not null references conversations,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  status text not null
    check (status in ('pending', 'confirmed', 'active', 'completed', 'cancelled', 'rejected')),
  phase text not null generated always as (
    case
      when status in ('pending', 'confirmed') then 'upcoming'
      when status = 'active' then 'active'
      else 'past'
    end
  ) stored,
  due_at timestamptz,
  cancelled_by text check (cancelled_by in ('driver', 'owner', 'system')),
  cancelled_at timestamptz,
  price_ore_per_hour integer not null,
  rent_ore integer not null,
  fee_ore integer not null,
  total_ore integer not null check (total_ore = rent_ore + fee_ore),
  cancellation_hours integer not null,
  space_title text not null,
  space_address text not null,
  space_lat double precision,
  space_lon double precision,
  rules text not null,
  vehicle_id uuid not null,
  plate text,
  length_cm integer not null,
  height_cm integer not null,
  terms_accepted_at timestamptz not null,
  created_at timestamptz not null
);
create index on bookings (driver_id, phase, start_at, seq);
create index on bookings (owner_id, phase, start_at, seq);
create index on bookings (space_id, driver_id);
create index on bookings (due_at) where due_at is not null;
create index on bookings (driver_id, cancelled_at) where cancelled_by = 'driver';
create index on bookings (extends_booking_id) where extends_booking_id is not null;

-- The timeline: who did what, and when.
create table booking_events (
  seq bigint generated always as identity,
  booking_id uuid not null references bookings,
  action text not null,
  actor text not null check (actor in ('driver', 'owner', 'system', 'admin', 'operator')),
  actor_id uuid references users,
  created_at timestamptz not null,
  primary key (booking_id, seq)
);

-- "I could not park". While one is open, the rent waits.
create table claims (
  booking_id uuid primary key references bookings,
  seq bigint generated always as identity,
  text text not null,
  objection text,
  status text not null default 'open' check (status in ('open', 'refunded', 'paid')),
  decide_by timestamptz not null,
  decided_at timestamptz,
  created_at timestamptz not null
);
create index on claims (decide_by) where status = 'open';

-- What a driver accepted on Confirm. The booking is made from this row.
create table checkouts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  offer_id uuid references offers,
  extends_booking_id uuid references bookings,
  booking_id uuid unique references bookings,
  status text not null check (status in ('held', 'booked', 'expired')),
  end_reason text check (end_reason in ('lapsed', 'replaced', 'given_up', 'refunded')),
  start_at timestamptz not null,
  end_at timestamptz not null,
  needs_approval boolean not null,
  quote_version text not null,
  price_ore_per_hour integer not null,
  rent_ore integer not null,
  fee_ore integer not null,
  total_ore integer not null,
  cancellation_hours integer not null,
  space_title text not null,
  space_address text not null,
  space_lat double precision not null,
  space_lon double precision not null,
  rules text not null,
  vehicle_id uuid not null,
  plate text,
  length_cm integer not null,
  height_cm integer not null,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on checkouts (driver_id, status, expires_at);
create index on checkouts (expires_at) where status = 'held';

-- Holds and live bookings. The constraint is why no space is ever sold twice.
create table slots (
  space_id uuid not null references spaces,
  during tstzrange not null,
  driver_id uuid not null,
  booking_id uuid unique references bookings,
  checkout_id uuid unique references checkouts,
  held_until timestamptz,
  check ((booking_id is null) = (held_until is not null)),
  exclude using gist (space_id with =, during with &&)
);

-- The slots that stand in a driver's way: all bookings, and the running holds of others.
create function slots_against(viewer uuid, at_time timestamptz) returns setof slots
language sql stable as $$
  select * from slots
  where held_until is null or (held_until > at_time and driver_id <> viewer)
$$;
