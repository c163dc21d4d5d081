create index on bookings (conversation_id);
create index on bookings (owner_id) where status = 'pending';

-- Bookings that someone else, or the clock, changed since this user last opened them.
create table unseen_booking_changes (
  user_id uuid not null references users,
  booking_id uuid not null references bookings on delete cascade,
  seq bigint generated always as identity,
  primary key (booking_id, user_id)
);
create index on unseen_booking_changes (user_id, seq);

-- The spaces that could answer a request: inside its radius, and on offer to its driver.
create function spaces_answering(request parking_requests) returns setof spaces
language sql stable as $$
  select s.* from spaces s
  join space_access(request.driver_id) a on a.space_id = s.id
  where a.is_offered and s.owner_id <> request.driver_id
    and request.bounds @> point(s.lon, s.lat)
    and sin(radians(s.lat - request.lat) / 2) ^ 2
      + cos(radians(s.lat)) * cos(radians(request.lat)) * sin(radians(s.lon - request.lon) / 2) ^ 2
      <= sin(request.radius_km / 6371.0088 / 2) ^ 2
$$;

-- The offers that a driver has yet to answer.
create function waiting_offers(driver uuid, at_time timestamptz) returns setof offers
language sql stable as $$
  select o.* from offers o
  join space_access(driver) a on a.space_id = o.space_id
  where o.driver_id = driver and o.status = 'sent' and o.expires_at > at_time and a.is_offered
$$;

-- Finds one owner's spaces inside a request's area, for spaces_answering.
create index on spaces using gist (owner_id, point(lon, lat));
