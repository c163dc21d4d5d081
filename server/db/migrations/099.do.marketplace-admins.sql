create index on memberships (marketplace_id) where role = 'admin';
