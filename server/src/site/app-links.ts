import { APP_LINK_PATHS, DEFAULT_APPLICATION_ID } from '@aste/domain/app-links';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected a SHA-256 fingerprint: 32 hexadecimal pairs joined by colons');

export const appLinkSettingsSchema = z.object({
  APPLICATION_ID: z.string().default(DEFAULT_APPLICATION_ID),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'Expected 10 digits and capital letters')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

/** Publishes the files with which iOS and Android verify that the app may open this site's links. */
export function registerAppLinkRoutes(app: FastifyInstance, settings: z.output<typeof appLinkSettingsSchema>): void {
  const { APPLICATION_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;

  app.get('/.well-known/apple-app-site-association', (_request, reply) => {
    if (!APPLE_TEAM_ID) return reply.callNotFound();
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components }] } };
  });

  app.get('/.well-known/assetlinks.json', (_request, reply) => {
    if (!ANDROID_CERT_FINGERPRINTS) return reply.callNotFound();
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
