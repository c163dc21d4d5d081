-- The schedule is on the row, so the lock that a checkout takes also orders it against edits.
create table spaces (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  marketplace_id uuid not null references marketplaces,
  title text not null,
  address text not null,
  lat double precision not null,
  lon double precision not null,
  rules text not null default '',
  access_note text not null default '',
  max_length_cm integer,
  max_height_cm integer,
  has_charger boolean not null default false,
  price_ore_per_hour integer not null
    check (price_ore_per_hour = 0 or price_ore_per_hour between 300 and 100000),
  instant_book boolean not null,
  cancellation_hours integer not null check (cancellation_hours >= 0),
  windows jsonb not null default '[]',
  open_periods jsonb not null default '[]',
  blocked_dates date[] not null default '{}',
  photo_ids uuid[] not null default '{}' check (cardinality(photo_ids) <= 6),
  active boolean not null default true,
  removed_by text check (removed_by in ('owner', 'admin')),
  version integer not null default 1,
  created_at timestamptz not null
);
create index on spaces (owner_id, seq);
create index on spaces (marketplace_id, seq);

-- A photo without a space is an upload that waits for its form to be saved.
create table space_photos (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  space_id uuid references spaces,
  image bytea not null,
  thumb bytea not null,
  created_at timestamptz not null
);
create index on space_photos (owner_id, seq);
create index on space_photos (space_id);
create index on space_photos (created_at) where space_id is null;
