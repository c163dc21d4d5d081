-- Who may see a space is decided here and nowhere else.

-- Every space, with the reason that it is out of search; null when it is listed.
create view space_states as
select s.id as space_id,
  case
    when s.removed_by = 'owner' or o.deleted then 'removed'
    when s.removed_by = 'admin' then 'removed_by_admin'
    when o.suspended then 'suspended'
    when ms.status is distinct from 'approved' then 'not_member'
    when not s.active then 'paused'
    when s.price_ore_per_hour > 0 and not o.payouts_enabled then 'payouts_lapsed'
  end as hidden_reason
from spaces s
join users o on o.id = s.owner_id
left join memberships ms on ms.marketplace_id = s.marketplace_id and ms.user_id = s.owner_id;

-- Every space, as it stands to one user: whether they may open it, and whether it is on offer.
create function space_access(viewer uuid)
returns table (space_id uuid, hidden_reason text, is_offered boolean, is_visible boolean)
language sql stable as $$
  select s.id, state.hidden_reason,
    state.hidden_reason is null and reach.in_reach,
    (s.owner_id = viewer and s.removed_by is distinct from 'owner')
      or (reach.in_reach and coalesce(state.hidden_reason in ('paused', 'payouts_lapsed'), true))
      or exists (select from bookings b where b.space_id = s.id and b.driver_id = viewer)
  from spaces s
  join space_states state on state.space_id = s.id
  cross join lateral (
    select exists (select from usable_marketplaces(viewer) m where m.id = s.marketplace_id)
      and not exists (select from blocked_pairs where user_id = viewer and other_id = s.owner_id)
      as in_reach
  ) reach
$$;

-- `is_offered` again, in the two halves that search keeps apart: a space is on offer to a user
-- when it is listed, is public or in one of their marketplaces, and its owner is not blocked.
create view listed_spaces as
select s.id as space_id,
  exists (select from usable_marketplaces(null) m where m.id = s.marketplace_id) as is_public
from spaces s
join space_states state on state.space_id = s.id
where state.hidden_reason is null;

create function viewer_reach(viewer uuid)
returns table (marketplace_ids uuid[], blocked_ids uuid[])
language sql stable as $$
  select
    array(
      select m.id from memberships ms
      join usable_marketplaces(viewer) m on m.id = ms.marketplace_id
      where ms.user_id = viewer
    ),
    array(select other_id from blocked_pairs where user_id = viewer)
$$;
