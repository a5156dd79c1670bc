import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function readMigrations(directory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(directory);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(path.join(directory, fileName), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction, under a lock, and returns their names. */
export async function migrateDatabase(db: Database, directory = MIGRATIONS_DIRECTORY): Promise<string[]> {
  const provider = { getMigrations: () => readMigrations(directory) };
  const { error, results = [] } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}
