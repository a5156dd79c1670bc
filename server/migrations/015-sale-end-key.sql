-- With ends_at as a key, a scan by date skips the sales that have just ended without reading their rows.
drop index search_entry_live_auction_at_property_id_ends_at_idx;
create index on search_entry_live (auction_at, property_id, ends_at) where is_live;
