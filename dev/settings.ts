import { parseSettings, settingsSchema } from '@aste/server/settings';
import { getDevelopmentDatabaseUrl } from './database-server.ts';

const developmentSchema = settingsSchema.pick({
  DATABASE_URL: true,
  APP_SECRET: true,
  PORT: true,
  LOG_LEVEL: true,
  PUBLIC_RATE_LIMIT: true,
  PHOTO_DIRECTORY: true,
  PHOTO_HOSTS: true,
});
export type DevelopmentSettings = ReturnType<typeof developmentSchema.parse>;

/** Reads the server settings that apply in development, where none is required. */
export function parseDevelopmentSettings(environment: NodeJS.ProcessEnv): DevelopmentSettings {
  return parseSettings(developmentSchema, {
    ...environment,
    DATABASE_URL: getDevelopmentDatabaseUrl(environment),
    APP_SECRET: environment.APP_SECRET || 'development-secret-with-at-least-32-characters',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
}
