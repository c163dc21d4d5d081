alter table checkouts drop constraint checkouts_end_reason_check,
  add check (end_reason in ('lapsed', 'replaced', 'given_up', 'offer_ended', 'refunded'));

-- The offers for which a running hold may still be paid. One that has merely run out of time counts,
-- since it was accepted while it stood.
create function honoured_offers(at_time timestamptz) returns setof offers
language sql stable as $$
  select o.* from offers o
  join parking_requests r on r.id = o.request_id
  where r.status in ('open', 'expired') and r.vehicle_id is not null
    and (o.status = 'sent' or (o.status = 'expired' and o.expires_at <= at_time))
$$;

-- For reconciling from a date on, and for finding what is overdue.
create index on ledger (kind, created_at, seq);
create index on refunds (created_at) where status = 'owed';
create index on transfers (release_at) where status in ('scheduled', 'sending');
create index on disputes (created_at) where status = 'open';
