import type { Auction, AuctionStatus } from '@aste/domain/property';
import type { Selectable } from 'kysely';
import type { CatalogueTables } from '../catalogue/tables.ts';

/** What a source can state about a lot. Null and an empty list mean "not stated". */
export type LotFacts = Omit<
  Selectable<CatalogueTables['property']>,
  'id' | 'title' | 'photos' | 'created_at' | 'updated_at' | 'deleted_at'
> & { title: string | null; source_photos: string[] };

/** What a source can state about one auction. */
export type SaleFacts = Omit<Auction, 'id' | 'status'> & { status: AuctionStatus | null };

/** One normalised row: an auction and its lot. */
export interface Listing {
  source_key: string;
  /** The Rome day of the sale, as YYYY-MM-DD. */
  sale_day: string;
  lot: LotFacts;
  sale: SaleFacts;
}

export interface RowLocation {
  file: string;
  sheet?: string;
  row: number;
}

export interface LocatedListing {
  listing: Listing;
  location: RowLocation;
  /** Position of the file among those of the load. */
  fileIndex: number;
}
