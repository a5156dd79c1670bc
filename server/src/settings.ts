import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const publicUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'Expected the public origin, such as https://aste.example' })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname),
    'Expected https, except on loopback',
  )
  .refine((url) => url.pathname === '/', 'Expected an origin with no path')
  .transform((url) => url.origin);

/** Every setting of the server. A command picks the ones that it uses. */
export const settingsSchema = z.object({
  DATABASE_URL: z.string({ error: 'Expected a PostgreSQL URL, such as postgresql://user:password@host/aste' }),
  PUBLIC_URL: publicUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_RATE_LIMIT: z.coerce.number().int().positive().default(1200),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MAP_STYLE_URL: z.url().default('https://tiles.openfreemap.org/styles/positron'),
  MAP_STYLE_DARK_URL: z.url().default('https://tiles.openfreemap.org/styles/dark'),
});

/** Parses environment variables, treating an empty one as unset. Throws one error that names every invalid setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Missing or invalid settings:', ...lines].join('\n'));
}
