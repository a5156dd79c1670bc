import pg from 'pg';
import { runOnServer, runStatement } from './database-server.ts';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';
const MISSING_EXTENSION = '0A000';

type ConnectionTarget = Pick<pg.Client, 'host' | 'port' | 'user' | 'database'>;

function parseDatabaseUrl(databaseUrl: string): ConnectionTarget {
  try {
    // This client never connects. It only resolves the URL and its defaults.
    return new pg.Client(databaseUrl);
  } catch (error) {
    throw new Error('DATABASE_URL is invalid. Expected a URL such as postgresql://user:password@host/aste_dev', {
      cause: error,
    });
  }
}

async function enablePostgis(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'create extension if not exists postgis');
}

function describeFailure(error: unknown, { host, port, user }: ConnectionTarget): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code === MISSING_EXTENSION) {
    return 'The PostgreSQL server has no PostGIS. Install it (on Debian 12: postgresql-15-postgis-3) and start again.';
  }
  // When the server asks for a password and there is none, the driver fails with a SASL error of its own.
  if (code === INSUFFICIENT_PRIVILEGE || code.startsWith(AUTHORIZATION_ERROR_CLASS) || message.startsWith('SASL')) {
    return (
      `PostgreSQL refused the role "${user}": ${message}.\n` +
      `Development needs a superuser. Create one with "sudo -u postgres createuser --superuser $USER", or name one in DATABASE_URL.`
    );
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL reported: ${message}`;
  return `No PostgreSQL server answers at ${host}, port ${port} (${code || message}). Start one, or set DATABASE_URL in .env.`;
}

/** Creates the database if it is missing, and enables PostGIS. A failure's message says what to do. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const target = parseDatabaseUrl(databaseUrl);
  try {
    await enablePostgis(databaseUrl).catch(async (error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
      const name = pg.escapeIdentifier(target.database ?? '');
      await runOnServer(databaseUrl, `create database ${name} template template0 encoding 'UTF8'`);
      await enablePostgis(databaseUrl);
    });
  } catch (error) {
    throw new Error(describeFailure(error, target), { cause: error });
  }
}
