-- A demo's one row; empty in a live database. `id` names the Stripe stand-in's books for this data.
create table demo_setup (
  id uuid not null default gen_random_uuid(),
  state text not null default 'new' check (state in ('new', 'seeding', 'sample', 'empty')),
  only_row boolean primary key default true check (only_row)
);
