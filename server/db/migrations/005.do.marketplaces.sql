-- Lower case whatever the database's locale, for finding and ordering by name.
create function fold_marketplace_name(name text) returns text
language sql immutable as $$
  select translate(lower(name), 'ÆØÅÄÖÜÉÁČĐŊŠŦŽ', 'æøåäöüéáčđŋšŧž')
$$;

create table marketplaces (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  folded_name text collate "C" generated always as (fold_marketplace_name(name)) stored,
  lat double precision not null,
  lon double precision not null,
  area_name text,
  radius_km double precision not null check (radius_km > 0),
  visibility text not null check (visibility in ('open', 'private')),
  requires_approval boolean not null,
  platform_fee_pct numeric(4, 2) not null default 10 check (platform_fee_pct between 0 and 30),
  -- Set when its last member leaves. The row stays for the bookings that were made in it.
  closed boolean not null default false,
  created_by uuid not null references users,
  created_at timestamptz not null
);
create index on marketplaces (folded_name, id);

create table memberships (
  marketplace_id uuid not null references marketplaces,
  user_id uuid not null references users,
  seq bigint generated always as identity,
  role text not null default 'member' check (role in ('member', 'admin')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'removed')),
  note text not null default '',
  requested_at timestamptz not null,
  decided_at timestamptz,
  primary key (marketplace_id, user_id)
);
create index on memberships (user_id);
create index on memberships (marketplace_id, seq);
create index on memberships (marketplace_id, status, seq);

-- The admins who can act.
create view marketplace_admins as
select ms.marketplace_id, ms.user_id
from memberships ms
join users u on u.id = ms.user_id
where ms.role = 'admin' and ms.status = 'approved' and not u.suspended;

-- The marketplaces in which a user may view and book.
create function usable_marketplaces(viewer uuid) returns setof marketplaces
language sql stable as $$
  select * from marketplaces m
  where m.visibility = 'open' or exists (
    select from memberships
    where marketplace_id = m.id and user_id = viewer and status = 'approved'
  )
$$;
