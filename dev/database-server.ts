import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { addDefaultRole } from '@aste/server/db/database-url';
import pg from 'pg';

// Where Debian, and then most other builds, put the Unix socket that psql uses by default.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 20_000;

/** Returns DATABASE_URL, or else the URL of the database aste_dev on the server that psql would reach. */
export function getDevelopmentDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const port = environment.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  const host = environment.PGHOST ?? socketDirectory ?? 'localhost';
  const user = environment.PGUSER ?? userInfo().username;
  return `postgresql:///aste_dev?host=${host}&port=${port}&user=${encodeURIComponent(user)}`;
}

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  // The URL class rejects "postgresql://user@/name", which PostgreSQL clients accept.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: addDefaultRole(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement such as CREATE DATABASE on the server of `databaseUrl`. */
export function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
