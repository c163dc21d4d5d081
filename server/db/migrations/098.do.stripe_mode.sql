-- Which kind of Stripe keys the ids in this database were made with.
alter table installation add column stripe_mode text check (stripe_mode in ('test', 'live'));
