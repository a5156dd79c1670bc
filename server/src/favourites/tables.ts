import type { FavouriteDetails } from '@aste/domain/api/favourites';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface FavouriteDetailsTable extends Omit<FavouriteDetails, 'plan_ticks'> {
  user_id: string;
  property_id: string;
  plan_ticks: JSONColumnType<FavouriteDetails['plan_ticks'], string | undefined>;
  plan_auction_id: string | null;
  removed_at: Timestamp | null;
}

export interface FavouriteTables {
  favourite: { user_id: string; property_id: string; created_at: Timestamp };
  favourite_details: FavouriteDetailsTable;
  watch_settings: { user_id: string; mail_on: Generated<boolean>; calendar_feed_id: string | null };
}
