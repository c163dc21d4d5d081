create table marketplaces (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat double precision not null,
  lon double precision not null,
  radius_km double precision not null check (radius_km > 0),
  visibility text not null check (visibility in ('open', 'private')),
  requires_approval boolean not null,
  platform_fee_pct numeric(4, 2) not null default 10 check (platform_fee_pct between 0 and 30),
  created_by uuid not null references users,
  created_at timestamptz not null
);

create table memberships (
  marketplace_id uuid not null references marketplaces,
  user_id uuid not null references users,
  role text not null default 'member' check (role in ('member', 'admin')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'removed')),
  note text not null default '',
  requested_at timestamptz not null,
  decided_at timestamptz,
  primary key (marketplace_id, user_id)
);
create index on memberships (user_id);

-- The marketplaces in which a user may view and book.
create function usable_marketplaces(viewer uuid) returns setof marketplaces
language sql stable as $$
  select * from marketplaces m
  where m.visibility = 'open' or exists (
    select from memberships
    where marketplace_id = m.id and user_id = viewer and status = 'approved'
  )
$$;
