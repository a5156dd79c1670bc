import { randomUUID } from 'node:crypto';
import type { Filters } from '@aste/domain/search';
import { hashNewPassword } from '@aste/server/accounts/passwords';
import type { Database } from '@aste/server/db/database';
import { saveFavouriteDetails } from '@aste/server/favourites/favourite-details';
import { findFavourites } from '@aste/server/favourites/find-favourites';
import { buildCriteria } from '@aste/server/search/criteria';
import { buildMatchCondition, buildUpcomingCondition } from '@aste/server/search/match-condition';
import type { Services } from '@aste/server/services';
import { sql } from 'kysely';

export const DEMO_USER = { email: 'demo@aste.example', password: 'casa-in-asta' };

const FILTERS: Filters = {
  places: [{ level: 'region', name: 'Lombardia', code: '03' }],
  categories: ['residential'],
  price_max: 200_000,
};

async function addFavourites(trx: Database, userId: string, now: Date): Promise<void> {
  for (const [status, count] of Object.entries({ scheduled: 3, sold: 1 })) {
    await sql`
      insert into favourite (user_id, property_id, created_at)
      select ${userId}, entry.property_id, ${now}
      from search_entry entry
      join auction on auction.id = entry.auction_id
      join property on property.id = entry.property_id
      where status = ${status}
      order by photos = '{}', entry.subtype is distinct from 'apartment', entry.auction_at desc
      limit ${count}`.execute(trx);
  }
}

async function addFavouriteDetails(trx: Database, userId: string): Promise<void> {
  const lots = (await findFavourites(trx, userId)).map((favourite) => favourite.property);
  const [plannedLot, watchedLot] = lots.filter((lot) => lot.status === 'scheduled');
  if (plannedLot) {
    await saveFavouriteDetails(
      trx,
      { user_id: userId, property_id: plannedLot.id },
      {
        note: 'Buona luce, infissi da cambiare. Chiedere al custode quanto è l’arretrato di condominio.',
        offer_limit_eur: Math.round(plannedLot.starting_price_eur * 1.1),
        plan_ticks: { appraisal: true, visit: true },
      },
    );
  }
  if (watchedLot) {
    const details = { target_price_eur: Math.round(watchedLot.starting_price_eur * 0.8) };
    await saveFavouriteDetails(trx, { user_id: userId, property_id: watchedLot.id }, details);
  }
}

async function addSavedSearch(trx: Database, userId: string, now: Date): Promise<void> {
  const id = randomUUID();
  const criteria = buildCriteria({ filters: FILTERS });
  await trx
    .insertInto('saved_search')
    .values({
      id,
      user_id: userId,
      name: 'Case in Lombardia',
      filters: JSON.stringify(FILTERS),
      criteria: JSON.stringify(criteria),
      alerts_on: true,
      baseline_change_id: 0,
      created_at: now,
    })
    .execute();

  // Gives the first alert run something to send.
  await sql`
    insert into alert_match (saved_search_id, property_id, auction_id, starting_price_eur)
    select ${id}, property_id, auction_id, starting_price_eur
    from search_entry entry
    where ${buildUpcomingCondition(now)} and ${buildMatchCondition(criteria)}
    order by created_at desc limit 5`.execute(trx);
}

/** Creates the demo user with favourites and a saved search, unless it exists. Call it after the catalogue is loaded. */
export async function addDemoUser({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const passwordHash = await hashNewPassword(DEMO_USER.password);
  await db.transaction().execute(async (trx) => {
    const account = await trx
      .insertInto('account')
      .values({
        email: DEMO_USER.email,
        email_verified_at: now(),
        password_hash: passwordHash,
        phone: '+393331234567',
        language: 'it',
        created_at: now(),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) return;
    await addFavourites(trx, account.id, now());
    await addFavouriteDetails(trx, account.id);
    await addSavedSearch(trx, account.id, now());
  });
}
