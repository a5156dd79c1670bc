import type { Site } from '@aste/domain/api/client-config';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';

/** What an entry point hands to routes, jobs and commands. Each picks the members that it uses. */
export interface Services {
  db: Database;
  /** The pool behind `db`, for COPY. */
  pool: Pool;
  logger: Logger;
  now: () => Date;
  site: Site;
}
