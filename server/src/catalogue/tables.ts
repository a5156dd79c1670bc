import type {
  AuctionDocument,
  AuctionStatus,
  Category,
  Occupancy,
  RightSold,
  SaleMode,
  SaleType,
  Subtype,
} from '@aste/domain/property';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface SourceTable {
  id: Generated<number>;
  name: string;
  last_imported_at: Timestamp | null;
}

interface PropertyTable {
  id: Generated<string>;
  title: string;
  description: string | null;
  category: Category | null;
  subtype: Subtype | null;
  town_code: string;
  city: string;
  province: string;
  region: string;
  region_code: string;
  town_lat: number;
  town_lng: number;
  exact_lat: number | null;
  exact_lng: number | null;
  address: string | null;
  area_m2: number | null;
  rooms: number | null;
  occupancy: Occupancy | null;
  right_sold: RightSold | null;
  appraised_value_eur: number | null;
  court: string | null;
  case_code: string | null;
  case_number: string | null;
  case_year: number | null;
  lot_number: string | null;
  photos: Generated<string[]>;
  created_at: Timestamp;
  updated_at: Timestamp;
  deleted_at: Timestamp | null;
}

interface AuctionTable {
  id: Generated<string>;
  property_id: string;
  source_id: number;
  source_key: string;
  round_index: Generated<number>;
  round_number: number | null;
  status: AuctionStatus;
  status_changed_at: Timestamp;
  auction_at: Timestamp;
  auction_has_time: boolean;
  offer_deadline_at: Timestamp | null;
  offer_deadline_has_time: Generated<boolean>;
  starting_price_eur: number;
  minimum_offer_eur: number | null;
  minimum_raise_eur: number | null;
  sale_price_eur: number | null;
  sale_type: SaleType | null;
  sale_mode: SaleMode | null;
  documents: JSONColumnType<AuctionDocument[], string | undefined>;
  official_url: string | null;
}

interface CatalogueChangeTable {
  property_id: string;
  should_alert: boolean;
  changed_at: Timestamp;
}

export interface CatalogueTables {
  source: SourceTable;
  property: PropertyTable;
  auction: AuctionTable;
  catalogue_change: CatalogueChangeTable;
}
