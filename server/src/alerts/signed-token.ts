import { timingSafeEqual } from 'node:crypto';
import { hashToken, signValue } from '../accounts/tokens.ts';

export type TokenPurpose = 'unsubscribe_search' | 'unsubscribe_favourites' | 'calendar_feed';

/** The token is signed instead of stored, so it can be issued again and every earlier link keeps working. */
export function createSignedToken(appSecret: string, purpose: TokenPurpose, id: string): string {
  return `${id}_${signValue(appSecret, purpose, id)}`;
}

/** Returns the id in `token`, or undefined if it was not signed for `purpose`. */
export function readSignedToken(appSecret: string, purpose: TokenPurpose, token: string): string | undefined {
  const [id = ''] = token.split('_');
  return timingSafeEqual(hashToken(token), hashToken(createSignedToken(appSecret, purpose, id))) ? id : undefined;
}
