-- For the overview's count of new lots by day. The lots of one import share a key, so this index is very small.
create index on property (created_at) where deleted_at is null;
