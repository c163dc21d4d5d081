-- A booking keeps the price, terms, place and vehicle that were accepted, whatever changes later.
create table bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  offer_id uuid unique references offers,
  conversation_id uuid not null references conversations,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  status text not null
    check (status in ('pending', 'confirmed', 'active', 'completed', 'cancelled', 'rejected')),
  due_at timestamptz,
  price_ore_per_hour integer not null,
  rent_ore integer not null,
  fee_ore integer not null,
  total_ore integer not null check (total_ore = rent_ore + fee_ore),
  cancellation_hours integer not null,
  space_title text not null,
  space_address text not null,
  rules text not null,
  vehicle_id uuid not null,
  plate text,
  length_cm integer not null,
  height_cm integer not null,
  terms_accepted_at timestamptz not null,
  created_at timestamptz not null
);
create index on bookings (driver_id, start_at, seq);
create index on bookings (owner_id, start_at, seq);
create index on bookings (space_id, driver_id);
create index on bookings (due_at) where due_at is not null;

create table checkouts (
  id uuid primary key default gen_random_uuid(),
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  booking_id uuid unique references bookings,
  status text not null check (status in ('held', 'booked', 'expired')),
  expires_at timestamptz not null,
  created_at timestamptz not null
);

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
