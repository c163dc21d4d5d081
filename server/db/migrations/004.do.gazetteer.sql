-- `town` is the post town. The letter is '' where a house has none.
create table addresses (
  town text collate "C" not null,
  street text collate "C" not null,
  number integer not null,
  letter text collate "C" not null,
  postcode text not null,
  municipality text,
  neighbourhood text,
  settlement text,
  lat float8 not null,
  lon float8 not null,
  primary key (town, street, number, letter)
);

-- Everything that has a name. Rows with a `town` are derived from that post town's addresses;
-- the others are the bundled towns. `size` counts addresses. Boxes have longitude as x.
create table places (
  id bigint generated always as identity primary key,
  kind text not null check (kind in ('town', 'neighbourhood', 'postcode', 'street')),
  name text collate "C" not null,
  town text collate "C",
  municipality text,
  size integer not null,
  lat float8 not null,
  lon float8 not null,
  bounds box,
  lines jsonb
);
create index on places (town);
create index on places using gist (bounds) where kind = 'street';
create index on places using gist (point(lon, lat)) where kind in ('town', 'neighbourhood');

-- One row. Writers lock it, and a new number tells each server to read the names again.
create table gazetteer_state (
  revision integer not null,
  has_towns boolean not null
);
insert into gazetteer_state values (0, false);
