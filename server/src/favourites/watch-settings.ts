import { randomUUID } from 'node:crypto';
import {
  getWatchSettings,
  updateWatchSettings,
  type WatchExport,
  type WatchSettings,
} from '@aste/domain/api/watch-settings';
import { runWithAccountLock } from '../accounts/account-queries.ts';
import { buildCalendarUrl } from '../calendar/feed-route.ts';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { HAS_NO_FAVOURITE } from './favourite-details.ts';

type WatchServices = Pick<Services, 'db' | 'site' | 'appSecret'>;

async function readStoredSettings(db: Database, userId: string) {
  const row = await db.selectFrom('watch_settings').selectAll().where('user_id', '=', userId).executeTakeFirst();
  return row ?? { mail_on: true, calendar_feed_id: null };
}

async function readWatchSettings(services: WatchServices, userId: string): Promise<WatchSettings> {
  const { mail_on, calendar_feed_id } = await readStoredSettings(services.db, userId);
  return { mail_on, calendar_url: calendar_feed_id && buildCalendarUrl(services, calendar_feed_id) };
}

/** Omits the feed's URL, because an exported file may be passed on and the URL is a credential. */
export async function exportWatchData(db: Database, userId: string): Promise<WatchExport> {
  const { mail_on, calendar_feed_id } = await readStoredSettings(db, userId);
  return {
    watch_settings: { mail_on, calendar_on: calendar_feed_id !== null },
    removed_favourites: await db
      .selectFrom('favourite_details')
      .selectAll()
      .where('user_id', '=', userId)
      .where(HAS_NO_FAVOURITE)
      .execute(),
  };
}

export function registerWatchSettingsRoutes(api: Api, services: WatchServices): void {
  api.route({ ...getWatchSettings, handler: ({ user }) => readWatchSettings(services, user.id) });

  api.route({
    ...updateWatchSettings,
    async handler({ user, body }) {
      await runWithAccountLock(services.db, user.id, async (trx) => {
        const stored = await readStoredSettings(trx, user.id);
        const isCalendarOn = body.calendar_on ?? stored.calendar_feed_id !== null;
        const settings = {
          mail_on: body.mail_on ?? stored.mail_on,
          calendar_feed_id: isCalendarOn ? (stored.calendar_feed_id ?? randomUUID()) : null,
        };
        await trx
          .insertInto('watch_settings')
          .values({ user_id: user.id, ...settings })
          .onConflict((conflict) => conflict.column('user_id').doUpdateSet(settings))
          .execute();
      });
      return readWatchSettings(services, user.id);
    },
  });
}
