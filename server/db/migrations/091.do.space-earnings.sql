create function is_rent_refunded(transfer_status text) returns boolean
language sql immutable as $$
  select transfer_status in ('cancelled', 'reversed')
$$;

-- An owner's rent for the stays that end after `from_time`, up to and including `to_time`.
-- Rent is released 24 hours after the end. It counts as transferred for as long as the owner has it.
create or replace function earnings_between(
  owner uuid, from_time timestamptz, to_time timestamptz, at_time timestamptz
) returns table (
  seq bigint, booking_id uuid, space_id uuid, amount_ore integer, status text, waiting_for text,
  release_at timestamptz, paid_at timestamptz, state text
)
language sql stable as $$
  select seq, booking_id, space_id, amount_ore, status, waiting_for, release_at, paid_at,
    case
      when status in ('paid', 'reversing', 'reversal_failed') then 'transferred'
      when is_rent_refunded(status) then 'refunded'
      when release_at > at_time + interval '24 hours' then 'upcoming'
      else 'waiting'
    end
  from transfers
  where owner_id = owner
    and release_at > from_time + interval '24 hours'
    and release_at <= to_time + interval '24 hours'
$$;

create index on transfers (owner_id, space_id, release_at, seq) include (status, amount_ore);

-- What each space has earned in each Oslo year (`2027`) and month (`2027-02`) in which it had a
-- paid stay, so that the best earners are read off an index.
create table space_earnings (
  space_id uuid not null references spaces,
  period text not null,
  owner_id uuid not null references users,
  seq bigint generated always as identity,
  earned_ore bigint not null,
  primary key (space_id, period)
);
create index on space_earnings (owner_id, period, earned_ore, seq);

-- A transfer's part in those rows. A stay that ends at midnight belongs to the day before.
create function earnings_shares(transfer transfers) returns table (period text, earned_ore integer)
language sql stable as $$
  select to_char((transfer.release_at - interval '24 hours 1 microsecond') at time zone 'Europe/Oslo', pattern),
    case when is_rent_refunded(transfer.status) then 0 else transfer.amount_ore end
  from (values ('YYYY'), ('YYYY-MM')) periods (pattern)
$$;

create function add_to_space_earnings() returns trigger
language plpgsql as $$
begin
  insert into space_earnings as kept (space_id, period, owner_id, earned_ore)
  select new.space_id, period, new.owner_id, sum(earned_ore)
  from (
    select * from earnings_shares(new)
    union all
    select period, -earned_ore from earnings_shares(old) where tg_op = 'UPDATE'
  ) change
  group by period
  having tg_op = 'INSERT' or sum(earned_ore) <> 0
  order by period
  on conflict (space_id, period) do update set earned_ore = kept.earned_ore + excluded.earned_ore;
  return null;
end
$$;

-- It runs at commit, so these rows are locked after all others and stay out of the lock order.
create constraint trigger add_to_space_earnings
after insert or update of status, amount_ore, release_at on transfers
deferrable initially deferred
for each row execute function add_to_space_earnings();

-- For transfers that were written while the trigger was absent or off.
create procedure recount_space_earnings()
language sql as $$
  delete from space_earnings;
  insert into space_earnings (space_id, period, owner_id, earned_ore)
  select space_id, period, owner_id, sum(earned_ore)
  from transfers, earnings_shares(transfers)
  group by space_id, period, owner_id;
$$;
call recount_space_earnings();
