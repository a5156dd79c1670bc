import type { SessionDetails } from '@aste/domain/api/sessions';
import Bowser from 'bowser';

/** Bounds the work of the parser's regular expressions. */
const MAX_PARSED_LENGTH = 300;
const BROWSER_NAMES = new Set(Object.values(Bowser.BROWSER_MAP));

/** Reduces a User-Agent header to the names by which users recognise their devices. */
export function parseUserAgent(userAgent: string | undefined): Pick<SessionDetails, 'client' | 'system'> {
  if (!userAgent) return { client: null, system: null };
  // The phone app sends the default header of each system's HTTP client.
  if (userAgent.startsWith('okhttp/')) return { client: 'Aste', system: 'Android' };
  if (userAgent.includes(' CFNetwork/')) return { client: 'Aste', system: 'iOS' };

  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_PARSED_LENGTH));
  // For a client that it does not know, Bowser returns a part of the header as the name.
  return { client: browser.name && BROWSER_NAMES.has(browser.name) ? browser.name : null, system: os.name ?? null };
}
