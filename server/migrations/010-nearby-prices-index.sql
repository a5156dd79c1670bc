-- Every sheet compares its lot with those of its subtype nearby. This index answers that without reading their rows.
create index on search_entry (subtype, province, town_code) include (auction_at, price_per_m2, property_id)
  where is_whole_ownership and price_per_m2 < 'Infinity';
