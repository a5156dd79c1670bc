import { sql } from 'kysely';
import { findProperties } from '../catalogue/find-properties.ts';
import type { Database } from '../db/database.ts';
import { findFavouriteChanges, storeKnownStates, type FavouriteChange } from '../favourites/lot-state.ts';
import type { AlertServices, AlertSource, PreparedAlert } from './alert-source.ts';
import { composeFavouritesMail, type ChangedLot } from './favourite-mail.ts';
import { detectNews } from './favourite-news.ts';

function shouldMail(change: FavouriteChange): boolean {
  return change.mail_on && detectNews(change).length > 0;
}

/** Reads from one snapshot, so that the news and the figures beside it agree during an import. */
function findChangedLots(db: Database, now: Date, userId: string): Promise<ChangedLot[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const changes = (await findFavouriteChanges(trx, now, userId)).filter(shouldMail);
      const changesById = new Map(changes.map((change) => [change.property_id, change]));
      const lots = await findProperties(trx, [...changesById.keys()]);
      return lots.flatMap((lot) => {
        const change = changesById.get(lot.id);
        return change ? [{ lot, change }] : [];
      });
    });
}

async function prepareFavouritesAlert(services: AlertServices, userId: string): Promise<PreparedAlert | undefined> {
  const { db, now } = services;
  const changedLots = await findChangedLots(db, now(), userId);
  const user = await db
    .selectFrom('account')
    .select(['id', 'email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || changedLots.length === 0) return undefined;

  const changes = changedLots.map(({ change }) => change);
  return {
    recipient: user,
    content: composeFavouritesMail(services, user, changedLots),
    async recordResult(_alertId, result) {
      if (result === 'sent') await storeKnownStates(db, changes);
    },
  };
}

/** Records the changes that need no mail as known, and returns a source for each user with news. */
export async function collectFavouriteAlerts(services: AlertServices): Promise<AlertSource[]> {
  const { db, now } = services;
  const changes = await findFavouriteChanges(db, now());
  const { mailed = [], silent = [] } = Object.groupBy(changes, (change) => (shouldMail(change) ? 'mailed' : 'silent'));
  await storeKnownStates(db, silent);

  const users = await db
    .selectFrom('account')
    .select(['id', 'email_verified_at'])
    .where('id', '=', sql<string>`any(${mailed.map((change) => change.user_id)})`)
    .execute();
  return users.map((user) => ({
    isAddressConfirmed: user.email_verified_at !== null,
    prepareAlert: () => prepareFavouritesAlert(services, user.id),
  }));
}
