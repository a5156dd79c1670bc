import { buildPath } from '@aste/domain/api/contract';
import { getCalendarFeed } from '@aste/domain/api/watch-settings';
import { createSignedToken, readSignedToken } from '../alerts/signed-token.ts';
import { findFavourites } from '../favourites/find-favourites.ts';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { renderCalendar } from './render-calendar.ts';

export function buildCalendarUrl({ appSecret, site }: Pick<Services, 'appSecret' | 'site'>, feedId: string): string {
  return site.public_url + buildPath(getCalendarFeed, { token: createSignedToken(appSecret, 'calendar_feed', feedId) });
}

export function registerCalendarFeedRoute(
  api: Api,
  { db, site, appSecret }: Pick<Services, 'db' | 'site' | 'appSecret'>,
): void {
  function findOwner(feedId: string) {
    return db
      .selectFrom('watch_settings')
      .innerJoin('account', 'account.id', 'user_id')
      .select(['id', 'language'])
      .where('calendar_feed_id', '=', feedId)
      .executeTakeFirst();
  }

  api.route({
    ...getCalendarFeed,
    async handler({ params }, reply) {
      const feedId = readSignedToken(appSecret, 'calendar_feed', params.token);
      const owner = feedId ? await findOwner(feedId) : undefined;
      if (!owner) throw new ProblemError(404, 'not_found', 'The calendar feed does not exist or was revoked');

      const lots = (await findFavourites(db, owner.id)).map((favourite) => favourite.property);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(renderCalendar(lots, owner.language, site.public_url));
    },
  });
}
