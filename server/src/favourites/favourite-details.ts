import type { FavouriteDetails } from '@aste/domain/api/favourites';
import { ROUND_STEPS } from '@aste/domain/plan';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';

export interface FavouriteKey {
  user_id: string;
  property_id: string;
}

/** The plan_ticks of a favourite_details row, without the steps that were completed for an earlier or deleted round. */
export const CURRENT_PLAN_TICKS = sql<FavouriteDetails['plan_ticks'] | null>`
  case when exists (
    select from auction planned join auction later using (property_id)
    where planned.id = plan_auction_id and get_rome_day(later.auction_at) > get_rome_day(planned.auction_at)
  ) or (plan_auction_id is not null and not exists (select from auction where id = plan_auction_id))
  then plan_ticks - ${ROUND_STEPS}::text[] else plan_ticks end`;

/** Makes the plans that match `filter` refer to the latest round of `lotId`. */
async function movePlansToLatestRound(db: Database, filter: Partial<FavouriteKey>, lotId: string): Promise<void> {
  await db
    .updateTable('favourite_details')
    .set({
      plan_ticks: sql`${CURRENT_PLAN_TICKS}`,
      plan_auction_id: sql`(select id from auction where property_id = ${lotId} order by auction_at desc limit 1)`,
    })
    .where((query) => query.and(filter))
    .execute();
}

/** Changes only the given fields and plan steps, so that edits from two devices do not overwrite each other. */
export async function saveFavouriteDetails(
  db: Database,
  key: FavouriteKey,
  { plan_ticks = {}, ...fields }: Partial<FavouriteDetails>,
): Promise<void> {
  await db
    .insertInto('favourite_details')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await movePlansToLatestRound(db, key, key.property_id);
  await db
    .updateTable('favourite_details')
    .set({ ...fields, plan_ticks: sql`plan_ticks || ${JSON.stringify(plan_ticks)}::jsonb` })
    .where((query) => query.and(key))
    .execute();
}

/** Starts the retention period of a removed favourite's details. */
export async function markDetailsRemoved(db: Database, key: FavouriteKey, now: Date): Promise<void> {
  await db
    .updateTable('favourite_details')
    .set({ removed_at: now })
    .where((query) => query.and(key))
    .execute();
}

/** True for a favourite_details row whose lot is not a favourite at present. */
export const HAS_NO_FAVOURITE = sql<boolean>`not exists (
  select from favourite
  where (favourite.user_id, favourite.property_id) = (favourite_details.user_id, favourite_details.property_id)
)`;

export async function pruneRemovedDetails({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await sql`
    delete from favourite_details
    where removed_at < ${now()}::timestamptz - interval '7 days' and ${HAS_NO_FAVOURITE}`.execute(db);
}

/**
 * Moves every user's details from `duplicateId` to `lotId`. A user with both keeps both notes, every completed step,
 * the target that is reached first and the lower limit. Call it after the rounds have moved.
 */
export async function mergeFavouriteDetails(trx: Database, lotId: string, duplicateId: string): Promise<void> {
  for (const property_id of [lotId, duplicateId]) await movePlansToLatestRound(trx, { property_id }, lotId);
  await sql`
    with moved as (delete from favourite_details where property_id = ${duplicateId} returning *)
    insert into favourite_details as kept
      (user_id, property_id, note, target_price_eur, offer_limit_eur, plan_ticks, plan_auction_id, removed_at)
    select user_id, ${lotId}, note, target_price_eur, offer_limit_eur, plan_ticks, plan_auction_id, removed_at from moved
    on conflict (user_id, property_id) do update set
      note = nullif(concat_ws(${'\n\n'}::text, kept.note, nullif(excluded.note, kept.note)), ''),
      target_price_eur = greatest(kept.target_price_eur, excluded.target_price_eur),
      offer_limit_eur = least(kept.offer_limit_eur, excluded.offer_limit_eur),
      plan_ticks = kept.plan_ticks || coalesce(
        (select jsonb_object_agg(key, value) from jsonb_each(excluded.plan_ticks) where value = 'true'), '{}'
      ),
      removed_at = greatest(kept.removed_at, excluded.removed_at)`.execute(trx);
}
