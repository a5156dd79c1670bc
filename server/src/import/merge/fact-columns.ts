import type { Lot, Round } from './lot.ts';

export const LOT_COLUMN_TYPES = {
  title: 'text',
  description: 'text',
  category: 'text',
  subtype: 'text',
  town_code: 'text',
  city: 'text',
  province: 'text',
  region: 'text',
  region_code: 'text',
  town_lat: 'float8',
  town_lng: 'float8',
  exact_lat: 'float8',
  exact_lng: 'float8',
  address: 'text',
  area_m2: 'numeric',
  rooms: 'numeric',
  occupancy: 'text',
  right_sold: 'text',
  appraised_value_eur: 'numeric',
  court: 'text',
  case_code: 'text',
  case_number: 'text',
  case_year: 'integer',
  lot_number: 'text',
  source_photos: 'text[]',
  inferred_fields: 'text[]',
} satisfies Record<keyof Lot['facts'], string>;

export const SALE_COLUMN_TYPES = {
  status: 'text',
  auction_at: 'timestamptz',
  auction_has_time: 'boolean',
  offer_deadline_at: 'timestamptz',
  offer_deadline_has_time: 'boolean',
  starting_price_eur: 'numeric',
  minimum_offer_eur: 'numeric',
  minimum_raise_eur: 'numeric',
  sale_price_eur: 'numeric',
  sale_type: 'text',
  sale_mode: 'text',
  round_number: 'integer',
  official_url: 'text',
  documents: 'jsonb',
} satisfies Record<keyof Round['facts'], string>;

export const LOT_COLUMNS = Object.keys(LOT_COLUMN_TYPES) as (keyof Lot['facts'])[];
export const SALE_COLUMNS = Object.keys(SALE_COLUMN_TYPES) as (keyof Round['facts'])[];
