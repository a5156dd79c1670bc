import type { AuctionStatus } from '@aste/domain/property';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { FavouriteKey } from './favourite-details.ts';

/** What the favourites mail watches in a lot. `favourite.known_state` stores it. */
interface LotState {
  auction_id: string;
  status: AuctionStatus;
  starting_price_eur: number;
  auction_at_ms: number;
  offer_deadline_at_ms: number | null;
  /** The reminder period that the offer deadline lies in. */
  reminder_days: 7 | 2 | null;
}

export interface FavouriteChange extends FavouriteKey {
  /** Null if the row was not written by the API. The next alert run fills it. */
  known_state: LotState | null;
  state: LotState;
  /** True if the sale dates of `state` and of `known_state` have both passed. */
  is_past: boolean;
  target_price_eur: number | null;
  mail_on: boolean;
}

const STATE_WITHOUT_REMINDER = sql`jsonb_build_object(
  'auction_id', auction.id,
  'status', auction.status,
  'starting_price_eur', auction.starting_price_eur,
  'auction_at_ms', extract(epoch from auction.auction_at) * 1000,
  'offer_deadline_at_ms', extract(epoch from auction.offer_deadline_at) * 1000,
  'reminder_days', null
)`;

/** Records the lot of a new favourite as known. A reminder that is already due still goes out. */
export async function initializeKnownState(trx: Database, { user_id, property_id }: FavouriteKey): Promise<void> {
  await sql`
    update favourite set known_state = ${STATE_WITHOUT_REMINDER}
    from search_entry entry join auction on auction.id = entry.auction_id
    where user_id = ${user_id} and favourite.property_id = ${property_id} and entry.property_id = ${property_id}
  `.execute(trx);
}

/** Returns the favourites, of everyone or of `userId`, whose lot is no longer in its known state. */
export async function findFavouriteChanges(db: Database, now: Date, userId?: string): Promise<FavouriteChange[]> {
  const { rows } = await sql<FavouriteChange>`
    select user_id, favourite.property_id, known_state, state, target_price_eur, mail_on is not false as mail_on,
      greatest(entry.ends_at, to_timestamp((known_state -> 'auction_at_ms')::float8 / 1000)) <= ${now} as is_past
    from favourite
    left join favourite_details using (user_id, property_id)
    left join watch_settings using (user_id)
    join search_entry entry using (property_id)
    join auction on auction.id = entry.auction_id
    cross join lateral (select get_rome_day(offer_deadline_at) - get_rome_day(${now}) as days_left) deadline
    cross join lateral (
      select ${STATE_WITHOUT_REMINDER} || jsonb_build_object('reminder_days', case
        when status <> 'scheduled' or days_left < 0 or (offer_deadline_has_time and offer_deadline_at <= ${now}) then null
        when days_left <= 2 then 2
        when days_left <= 7 then 7
      end) as state
    ) lot
    where known_state is distinct from state ${userId ? sql`and user_id = ${userId}` : sql``}`.execute(db);
  return rows;
}

/** Stores the states that were read, not the current ones, so that a concurrent import is reported by the next run. */
export async function storeKnownStates(db: Database, changes: FavouriteChange[]): Promise<void> {
  await sql`
    update favourite set known_state = change.state
    from jsonb_to_recordset(${JSON.stringify(changes)}) as change (user_id uuid, property_id uuid, state jsonb)
    where favourite.user_id = change.user_id and favourite.property_id = change.property_id`.execute(db);
}
