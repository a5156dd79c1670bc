import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { AccountTables } from '../accounts/tables.ts';
import type { AlertTables } from '../alerts/tables.ts';
import type { CatalogueTables } from '../catalogue/tables.ts';
import type { FavouriteTables } from '../favourites/tables.ts';
import type { ImportTables } from '../import/tables.ts';
import type { RequestTables } from '../requests/tables.ts';
import type { SavedSearchTables } from '../saved-searches/tables.ts';
import type { StaffTables } from '../staff/tables.ts';
import { addDefaultRole } from './database-url.ts';

export type Tables = CatalogueTables &
  ImportTables &
  AccountTables &
  FavouriteTables &
  SavedSearchTables &
  AlertTables &
  RequestTables &
  StaffTables;
export type Database = Kysely<Tables>;

/** Also bounds the wait for a free connection. */
const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection loads PostGIS and fills its catalog caches before its first search. */
const IDLE_TIMEOUT_MS = 10 * 60_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_SETTINGS = [
  // PostGIS functions declare high costs, which trigger JIT compilation that takes longer than the query.
  'jit=off',
  // Starting parallel workers also costs more than these queries take.
  'max_parallel_workers_per_gather=0',
  // PostgreSQL then releases the locks of a machine that lost power within two minutes, instead of two hours.
  'tcp_keepalives_idle=60',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=6',
];

function createTypeParsers(): pg.TypeOverrides {
  const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  // Counts and numeric(14, 2) amounts have at most 15 digits, so they survive conversion to a double.
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

/** Without `statementTimeoutMs` a statement may run for any time, as migrations and jobs need. */
export function createPool(databaseUrl: string, logger: Logger, statementTimeoutMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: addDefaultRole(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // Detects a database host that disappears without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // An 'error' event with no listener ends the process. The pool listens only while a connection is idle.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn(`Database connection lost: ${error.message}`)),
  );
  pool.on('error', () => logger.debug('Removed a broken idle connection from the pool'));
  return pool;
}

/** Destroying the returned database ends `pool` only if the database has run a query. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
