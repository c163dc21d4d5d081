create sequence conversation_activity;

-- One for each booking or offer. An accepted offer's conversation carries on as the booking's.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  -- Renewed by each message, so that the liveliest conversation comes first.
  activity bigint not null default nextval('conversation_activity'),
  last_seq integer not null default 0,
  driver_unread integer not null default 0,
  owner_unread integer not null default 0,
  created_at timestamptz not null
);
create index on conversations (driver_id, activity);
create index on conversations (owner_id, activity);
create index on conversations (driver_id) where driver_unread > 0;
create index on conversations (owner_id) where owner_unread > 0;

-- Each conversation once for each party. A block hides it from both.
create view conversation_sides as
select * from (
  select c.*, driver_id as user_id, owner_id as other_id, driver_unread as unread
  from conversations c
  union all
  select c.*, owner_id, driver_id, owner_unread from conversations c
) side
where not exists (
  select from blocked_pairs b where b.user_id = side.user_id and b.other_id = side.other_id
);

-- seq counts 1, 2, 3 in each conversation, under its row's lock, so it is also the commit order.
create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  seq integer not null,
  sender_id uuid not null references users,
  client_id text,
  text text not null,
  created_at timestamptz not null,
  unique (conversation_id, seq),
  unique (sender_id, conversation_id, client_id)
);
