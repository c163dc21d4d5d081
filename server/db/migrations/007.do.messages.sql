-- One for each booking or offer. An accepted offer's conversation carries on as the booking's.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  space_id uuid not null references spaces,
  driver_id uuid not null references users,
  owner_id uuid not null references users,
  created_at timestamptz not null
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  sender_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
