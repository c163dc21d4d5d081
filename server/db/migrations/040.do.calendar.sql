-- A space's calendar, and its bookings still to come.
create index bookings_by_space_and_end on bookings (space_id, end_at) include (status);
