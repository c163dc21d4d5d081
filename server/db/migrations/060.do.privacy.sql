-- When Stripe is next asked to remove a deleted user's customer.
alter table users add column customer_retry_at timestamptz;
create index on users (customer_retry_at) where deleted and stripe_customer_id is not null;

-- For deletion and export.
create index on checkouts (owner_id);
create index on marketplaces (created_by) where closed;

-- A request that passed sign-in just before its account was deleted must store nothing after it.
-- The lock waits for a deletion under way. The client is told to try again, and then gets a 401.
-- The argument names the row's column that holds the user.
create function refuse_deleted_user() returns trigger
language plpgsql as $$
begin
  if (select deleted from users where id = (to_jsonb(new) ->> tg_argv[0])::uuid for key share) then
    raise serialization_failure using message = 'the account has been deleted';
  end if;
  return new;
end
$$;

create trigger refuse_deleted_user before update of email, display_name, phone, password_hash on users
for each row when (old.deleted) execute function refuse_deleted_user('id');
create trigger refuse_deleted_user before insert on vehicles
for each row execute function refuse_deleted_user('user_id');
create trigger refuse_deleted_user before insert on memberships
for each row execute function refuse_deleted_user('user_id');
create trigger refuse_deleted_user before insert on spaces
for each row execute function refuse_deleted_user('owner_id');
create trigger refuse_deleted_user before insert on parking_requests
for each row execute function refuse_deleted_user('driver_id');
create trigger refuse_deleted_user before insert on reports
for each row execute function refuse_deleted_user('reporter_id');
