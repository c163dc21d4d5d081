create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);
create index on blocks (blocker_id, seq);

-- A block works both ways: each one is two rows here.
create view blocked_pairs as
select blocker_id as user_id, blocked_id as other_id from blocks
union all
select blocked_id, blocker_id from blocks;
