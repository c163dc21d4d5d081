create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- One row: whether this is a demo's database or a live one.
create table installation (
  mode text not null check (mode in ('demo', 'live')),
  only_row boolean primary key default true check (only_row)
);

-- The first answer to each write that carried an Idempotency-Key. A null status is still running.
create table idempotent_answers (
  fingerprint bytea primary key,
  user_id uuid not null,
  status smallint,
  sealed_body bytea,
  expires_at timestamptz not null
);
create index on idempotent_answers (expires_at);

-- The columns are those that rate-limiter-flexible expects.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Socket.IO's PostgreSQL adapter passes events too large for NOTIFY through this table.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
