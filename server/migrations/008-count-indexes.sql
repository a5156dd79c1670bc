-- With ends_at as a key, a count tests it inside the index, which is about twice as fast as reading an included column.
drop index search_entry_live_starting_price_eur_ends_at_idx;
create index on search_entry_live (starting_price_eur, ends_at) where is_live;
create index on search_entry_live (province, ends_at) where is_live;
