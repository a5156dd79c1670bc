import { timingSafeEqual } from 'node:crypto';
import { buildPath } from '@aste/domain/api/contract';
import { unsubscribeFromAlerts } from '@aste/domain/api/saved-searches';
import { InvalidTokenError } from '../accounts/link-tokens.ts';
import { hashToken, signValue } from '../accounts/tokens.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';

const PAGE_PATH = '/unsubscribe#token=';

/** The token is signed instead of stored, so the link in every earlier alert keeps working. */
function createToken(appSecret: string, searchId: string): string {
  return `${searchId}_${signValue(appSecret, 'unsubscribe', searchId)}`;
}

/** Returns the id of the search that `token` was signed for. */
function verifyToken(appSecret: string, token: string): string {
  const [searchId = ''] = token.split('_');
  if (!timingSafeEqual(hashToken(token), hashToken(createToken(appSecret, searchId)))) throw new InvalidTokenError();
  return searchId;
}

export function buildUnsubscribeUrls(
  { appSecret, site }: Pick<Services, 'appSecret' | 'site'>,
  searchId: string,
): { url: string; oneClickUrl: string } {
  const token = createToken(appSecret, searchId);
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
        const search = await db
          .updateTable('saved_search')
          .set({ alerts_on: false })
          .where('id', '=', verifyToken(appSecret, params.token))
          .returning('name')
          .executeTakeFirst();
        return { name: search?.name ?? null };
      },
    });

    // A mail client without one-click support opens the URL, and so do link scanners: GET must change nothing.
    scope.get<{ Params: { token: string } }>(unsubscribeFromAlerts.url, ({ params }, reply) =>
      reply.redirect(PAGE_PATH + encodeURIComponent(params.token)),
    );
    done();
  });
}
