import type { Site } from '@aste/domain/api/client-config';
import type { Pool } from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PhotoSettings } from './photos/photo-settings.ts';

/** What an entry point hands to routes, jobs and commands. Each picks the members that it uses. */
export interface Services {
  db: Database;
  /** The pool behind `db`, for COPY. */
  pool: Pool;
  queue: PgBoss;
  mailer: Mailer;
  logger: Logger;
  now: () => Date;
  site: Site;
  photos: PhotoSettings;
  /** The key for signed links, keyed hashes and the encryption of TOTP secrets. */
  appSecret: string;
}
