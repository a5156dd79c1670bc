import type { Site } from '@aste/domain/api/client-config';
import addressparser from 'nodemailer/lib/addressparser';
import pg from 'pg';
import { z } from 'zod';
import { photoSettingsShape } from './photos/photo-settings.ts';
import { appLinkSettingsSchema } from './site/app-links.ts';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1', '[::1]'];
const DATABASE_URL_ERROR = 'Expected a PostgreSQL URL, such as postgresql://user:password@host/aste';
const DATABASE_TLS_ERROR =
  'Expected ?sslmode=verify-full for a database on another machine, or ?sslmode=disable if the network is trusted';
const SECRET_ERROR = 'Expected at least 32 random characters, such as the output of "openssl rand -base64 32"';
const SENDER_ERROR = 'Expected a sender, such as "Aste <avvisi@aste.example>"';

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTS.includes(url.hostname);
}

export function isSecureUrl(url: URL): boolean {
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopbackUrl(url));
}

function extractAddress(sender: string): string {
  return addressparser(sender, { flatten: true })[0]?.address ?? '';
}

/** Without `sslmode`, pg sends everything in clear text, where psql would try TLS. */
function checkDatabaseUrl(databaseUrl: string, context: z.RefinementCtx): void {
  try {
    // This client never connects. It only resolves the URL and the PG* variables.
    const { host, ssl } = new pg.Client(databaseUrl);
    const isLocal = host.startsWith('/') || LOOPBACK_HOSTS.includes(host);
    if (!isLocal && !ssl && !databaseUrl.includes('sslmode=disable')) context.addIssue(DATABASE_TLS_ERROR);
  } catch (error) {
    context.addIssue(`${DATABASE_URL_ERROR} (${(error as Error).message})`);
  }
}

const databaseUrlSchema = z
  .string({ error: DATABASE_URL_ERROR })
  .regex(/^postgres(ql)?:\/\//, { error: DATABASE_URL_ERROR, abort: true })
  .superRefine(checkDatabaseUrl);

const publicUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'Expected the public origin, such as https://aste.example' })
  .transform((text) => new URL(text))
  .refine(isSecureUrl, 'Expected https, except on loopback')
  .refine((url) => url.pathname === '/', 'Expected an origin with no path')
  .transform((url) => url.origin);

const portSchema = z.coerce.number().int().min(0).max(65535);
const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'Expected addresses or CIDR ranges separated by commas, such as loopback,10.0.0.0/8',
  );

/** Every setting of the server. A command picks the ones that it uses. */
export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: publicUrlSchema,
  APP_SECRET: z.string({ error: SECRET_ERROR }).min(32, SECRET_ERROR),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'Expected an SMTP URL, such as smtps://user:password@host',
  }),
  MAIL_FROM: z.string({ error: SENDER_ERROR }).refine((sender) => extractAddress(sender).includes('@'), SENDER_ERROR),
  OPERATOR_NAME: z.string().default('Aste'),
  OPERATOR_EMAIL: z.email().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_RATE_LIMIT: z.coerce.number().int().positive().default(1200),
  TRUSTED_PROXIES: proxyListSchema.default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MAP_STYLE_URL: z.url().default('https://tiles.openfreemap.org/styles/positron'),
  MAP_STYLE_DARK_URL: z.url().default('https://tiles.openfreemap.org/styles/dark'),
  ...photoSettingsShape,
  ...appLinkSettingsSchema.shape,
});

/** The settings of a command that sends mail. */
export const mailSettingsSchema = settingsSchema.pick({
  PUBLIC_URL: true,
  APP_SECRET: true,
  SMTP_URL: true,
  MAIL_FROM: true,
  OPERATOR_NAME: true,
  OPERATOR_EMAIL: true,
  MAP_STYLE_URL: true,
  MAP_STYLE_DARK_URL: true,
});

export function buildSite(settings: z.output<typeof mailSettingsSchema>): Site {
  return {
    public_url: settings.PUBLIC_URL,
    is_demo: false,
    map_style_urls: { light: settings.MAP_STYLE_URL, dark: settings.MAP_STYLE_DARK_URL },
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL ?? extractAddress(settings.MAIL_FROM) },
  };
}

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
