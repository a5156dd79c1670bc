-- With the year and the lot number, the search for duplicates reads every lot's reference from this index alone.
drop index property_town_code_case_number_idx;
create index on property (town_code, case_number, case_year, lot_number) where case_number is not null;
