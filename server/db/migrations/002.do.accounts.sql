create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  password_hash text,
  display_name text,
  phone text,
  language text not null default 'nb' check (language in ('nb', 'en')),
  stripe_customer_id text unique,
  stripe_account_id text unique,
  payouts_enabled boolean not null default false,
  push_token text,
  suspended boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table authorization_codes (
  code_hash bytea primary key,
  user_id uuid not null references users,
  redirect_uri text not null,
  code_challenge text not null,
  expires_at timestamptz not null
);
create index on authorization_codes (expires_at);

create table password_resets (
  token_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on password_resets (expires_at);

-- Whom each token lets in.
create view session_users as
select s.token_hash, u.id, u.display_name is not null and u.phone is not null as has_profile
from sessions s
join users u on u.id = s.user_id
where not u.deleted and not u.suspended;

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  plate text not null,
  length_cm integer not null,
  height_cm integer not null,
  is_ev boolean not null default false,
  unique (user_id, plate)
);
