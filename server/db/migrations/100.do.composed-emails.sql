-- Addresses are looked up with å as one code point. Where several accounts come to the same
-- address, the one that has it in that form keeps it, or else the oldest gets it.
update users set email = normalize(email)
where id in (
  select distinct on (normalize(email)) id from users u
  where email is not normalized
    and not exists (select from users where email = normalize(u.email))
  order by normalize(email), created_at
);
