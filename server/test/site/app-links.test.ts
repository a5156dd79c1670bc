import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { appLinkSettingsSchema, registerAppLinkRoutes } from '../../src/site/app-links.ts';

const buildFingerprint = (pair) => Array(32).fill(pair).join(':');

function fetchWellKnownFile(fileName, environment) {
  const app = fastify();
  registerAppLinkRoutes(app, appLinkSettingsSchema.parse(environment));
  return app.inject(`/.well-known/${fileName}`);
}

test('iOS is told which app opens links to lots', async () => {
  const response = await fetchWellKnownFile('apple-app-site-association', { APPLE_TEAM_ID: 'ABCDE12345' });

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.it.aste.app'], components: expect.arrayContaining([{ '/': '/property/*' }]) },
  ]);
});

test('Android is told every signing certificate', async () => {
  const ANDROID_CERT_FINGERPRINTS = `${buildFingerprint('ab')}, ${buildFingerprint('01')}`;

  const [statement] = (await fetchWellKnownFile('assetlinks.json', { ANDROID_CERT_FINGERPRINTS })).json();

  expect(statement.target).toEqual({
    namespace: 'android_app',
    package_name: 'it.aste.app',
    sha256_cert_fingerprints: [buildFingerprint('AB'), buildFingerprint('01')],
  });
});

test.each(['apple-app-site-association', 'assetlinks.json'])('%s is a 404 until it is configured', async (fileName) => {
  expect((await fetchWellKnownFile(fileName, {})).statusCode).toBe(404);
});
