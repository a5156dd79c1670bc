-- The lot's latest round when plan_ticks was last saved.
alter table favourite_details add column plan_auction_id uuid;

update favourite_details set plan_auction_id = entry.auction_id
from search_entry entry where entry.property_id = favourite_details.property_id;
