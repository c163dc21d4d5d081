-- The subject is the user reported, or the owner or sender of what was. A report without a
-- marketplace is the operator's.
create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  reporter_id uuid not null references users,
  subject_id uuid not null references users,
  marketplace_id uuid references marketplaces,
  target_type text not null check (target_type in ('user', 'space', 'message')),
  target_id uuid not null,
  reason text not null check (reason in ('spam', 'offensive', 'fraud', 'wrong_info', 'other')),
  text text not null default '',
  status text not null default 'open' check (status in ('open', 'resolved')),
  resolved_at timestamptz,
  resolved_by uuid references users,
  created_at timestamptz not null
);
create index on reports (marketplace_id, seq) where status = 'open';
create index on reports (seq) where status = 'open';
create index on reports (reporter_id, created_at);
create index on reports (subject_id);

-- Who may read and resolve each report, besides the operator.
create view report_handlers as
select r.id as report_id, a.user_id
from reports r
join marketplace_admins a on a.marketplace_id = r.marketplace_id and a.user_id <> r.subject_id;

-- A claim carries its marketplace, so that an admin's queue is read from an index.
alter table claims add column marketplace_id uuid not null references marketplaces;
create index on claims (marketplace_id, seq) where status = 'open';

create function place_claim() returns trigger
language plpgsql as $$
begin
  select s.marketplace_id into new.marketplace_id
  from bookings b join spaces s on s.id = b.space_id where b.id = new.booking_id;
  return new;
end
$$;
create trigger place_claim before insert on claims for each row execute function place_claim();

-- Who may decide each "I could not park", besides the operator.
create view claim_deciders as
select c.booking_id, c.status, a.marketplace_id, a.user_id
from claims c
join bookings b on b.id = c.booking_id
join marketplace_admins a
  on a.marketplace_id = c.marketplace_id and a.user_id not in (b.driver_id, b.owner_id);
