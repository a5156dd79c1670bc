import { userInfo } from 'node:os';
import pg from 'pg';

/** Names the operating system's user where psql would. pg only reads USER, which a service manager may leave unset. */
export function addDefaultRole(databaseUrl: string): string {
  // This client never connects. It only resolves the URL and its defaults.
  if (new pg.Client(databaseUrl).user) return databaseUrl;
  return `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}user=${encodeURIComponent(userInfo().username)}`;
}
