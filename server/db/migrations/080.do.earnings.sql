-- An owner's rent for the stays that end after `from_time`, up to and including `to_time`.
-- Rent is released 24 hours after the end. It counts as transferred for as long as the owner has it.
create function earnings_between(
  owner uuid, from_time timestamptz, to_time timestamptz, at_time timestamptz
) returns table (
  seq bigint, booking_id uuid, space_id uuid, amount_ore integer, status text, waiting_for text,
  release_at timestamptz, paid_at timestamptz, state text
)
language sql stable as $$
  select seq, booking_id, space_id, amount_ore, status, waiting_for, release_at, paid_at,
    case
      when status in ('paid', 'reversing', 'reversal_failed') then 'transferred'
      when status in ('cancelled', 'reversed') then 'refunded'
      when release_at > at_time + interval '24 hours' then 'upcoming'
      else 'waiting'
    end
  from transfers
  where owner_id = owner
    and release_at > from_time + interval '24 hours'
    and release_at <= to_time + interval '24 hours'
$$;
