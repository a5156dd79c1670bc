import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    migrations[path.basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction, under a lock, and returns their names. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  const { error, results = [] } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}
