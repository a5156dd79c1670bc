import { buildPath } from '@aste/domain/api/contract';
import { unsubscribeFromAlerts } from '@aste/domain/api/saved-searches';
import { InvalidTokenError } from '../accounts/link-tokens.ts';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { createSignedToken, readSignedToken, type TokenPurpose } from './signed-token.ts';

const PAGE_PATH = '/unsubscribe#token=';
const FAVOURITES_ALERT_NAMES = { it: 'Preferiti', en: 'Favourites' };

/** Returns the name of the search, or null if it no longer exists. */
async function disableSearchAlerts(db: Database, searchId: string): Promise<string | null> {
  const search = await db
    .updateTable('saved_search')
    .set({ alerts_on: false })
    .where('id', '=', searchId)
    .returning('name')
    .executeTakeFirst();
  return search?.name ?? null;
}

/** Returns the display name of the favourites mail, or null if the account no longer exists. */
async function disableFavouritesMail(db: Database, userId: string): Promise<string | null> {
  const account = await db.selectFrom('account').select('language').where('id', '=', userId).executeTakeFirst();
  if (!account) return null;
  await db
    .insertInto('watch_settings')
    .values({ user_id: userId, mail_on: false })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ mail_on: false }))
    .execute();
  return FAVOURITES_ALERT_NAMES[account.language];
}

export function buildUnsubscribeUrls(
  { appSecret, site }: Pick<Services, 'appSecret' | 'site'>,
  purpose: TokenPurpose,
  id: string,
): { url: string; oneClickUrl: string } {
  const token = createSignedToken(appSecret, purpose, id);
  return {
    url: site.public_url + PAGE_PATH + token,
    oneClickUrl: site.public_url + buildPath(unsubscribeFromAlerts, { token }),
  };
}

export function registerUnsubscribeRoutes(api: Api, { db, appSecret }: Pick<Services, 'db' | 'appSecret'>): void {
  api.register((scope: Api, _options, done) => {
    // A mail provider posts a fixed form, URL-encoded or multipart, whose content is not needed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, callback) => callback(null));

    scope.route({
      ...unsubscribeFromAlerts,
      async handler({ params }) {
        const searchId = readSignedToken(appSecret, 'unsubscribe_search', params.token);
        if (searchId) return { name: await disableSearchAlerts(db, searchId) };
        const userId = readSignedToken(appSecret, 'unsubscribe_favourites', params.token);
        if (userId) return { name: await disableFavouritesMail(db, userId) };
        throw new InvalidTokenError();
      },
    });

    // A mail client without one-click support opens the URL, and so do link scanners: GET must change nothing.
    scope.get<{ Params: { token: string } }>(unsubscribeFromAlerts.url, ({ params }, reply) =>
      reply.redirect(PAGE_PATH + encodeURIComponent(params.token)),
    );
    done();
  });
}
