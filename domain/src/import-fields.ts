/** What a column of a listing file can mean. Most are the API's field names; the others are parts of one. */
export const IMPORT_FIELDS = [
  'id',
  'official_url',
  'title',
  'description',
  'category',
  'subtype',
  'city',
  'province',
  'region',
  'town_code',
  'address',
  'lat',
  'lng',
  'coordinates',
  'position',
  'area_m2',
  'area_ha',
  'rooms',
  'occupancy',
  'right_sold',
  'ownership_share',
  'appraised_value_eur',
  'court',
  'case_code',
  'case_year',
  'case_register',
  'lot_number',
  'photos',
  'documents',
  'status',
  'auction_at',
  'auction_time',
  'offer_deadline_at',
  'offer_deadline_time',
  'starting_price_eur',
  'minimum_offer_eur',
  'minimum_raise_eur',
  'sale_price_eur',
  'sale_type',
  'sale_mode',
  'round_number',
  'earlier_round_count',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Overrides the meaning of columns, by header. Null ignores a column. */
export type ColumnMapping = Record<string, ImportField | null>;

/** How one column of a file was understood. A column with no field is never stored. */
export interface ImportColumn {
  header: string;
  field: ImportField | null;
}
