import { createDatabase, createPool } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import type { Services } from '../services.ts';
import { parseSettings, settingsSchema } from '../settings.ts';

export type CommandServices = Pick<Services, 'db' | 'pool' | 'logger' | 'now'>;

export async function runWithDatabase(action: (services: CommandServices) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger('warn', process.stderr);
  const pool = createPool(DATABASE_URL, logger);
  try {
    await action({ db: createDatabase(pool), pool, logger, now: () => new Date() });
  } finally {
    await pool.end();
  }
}
