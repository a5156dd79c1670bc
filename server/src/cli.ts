import { Command } from 'commander';
import { createDatabase, createPool } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './run-entry-point.ts';
import type { Services } from './services.ts';
import { parseSettings, settingsSchema } from './settings.ts';

type CommandServices = Pick<Services, 'db' | 'pool' | 'logger' | 'now'>;

async function runWithDatabase(action: (services: CommandServices) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger('warn', process.stderr);
  const pool = createPool(DATABASE_URL, logger);
  await using db = createDatabase(pool);
  await action({ db, pool, logger, now: () => new Date() });
}

const program = new Command('npm run cli --');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDatabase(async ({ db }) => {
      const migrationNames = await migrateDatabase(db);
      console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date');
    }),
  );

await runEntryPoint(() => program.parseAsync());
