import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { registerWebApp } from '../../src/site/web-app.ts';
import { registerStaffSite } from '../../src/staff/site.ts';
import { createTemporaryDirectory } from '../import/import-context.ts';
import { createTestContext } from '../support/test-context.ts';

const PAGE_PATHS = ['/', '/property/unknown', '/staff', '/api/docs'];
const OTHER_PATHS = ['/healthz', '/api/v1/account', '/api/unknown', '/photos/unknown', '/sitemap.xml'];

/** Returns the response headers for each path, from a server that also serves an empty web app and back office. */
async function fetchHeaders(paths) {
  const buildDirectory = await createTemporaryDirectory();
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'index.html'), '<title></title>');
  const { url } = await createTestContext({
    async extendApp(app, services) {
      await registerStaffSite(app, buildDirectory);
      await registerWebApp(app, services, buildDirectory);
    },
  });
  return Promise.all(paths.map(async (urlPath) => [urlPath, Object.fromEntries((await fetch(url + urlPath)).headers)]));
}

test('every response has the security headers', async () => {
  for (const [urlPath, headers] of await fetchHeaders([...PAGE_PATHS, ...OTHER_PATHS])) {
    expect(headers, urlPath).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  }
});

test('every page allows scripts only from our own origin', async () => {
  for (const [urlPath, { 'content-security-policy': policy }] of await fetchHeaders(PAGE_PATHS)) {
    const [, scriptSources] = /script-src ([^;]*)/.exec(policy) ?? /default-src ([^;]*)/.exec(policy);
    expect(scriptSources, urlPath).toBe("'self'");
  }
});

test('X-Forwarded-For from a peer that is not a trusted proxy does not lift the rate limit', async () => {
  const { call, send } = await createTestContext({ publicRateLimit: 1, trustedProxies: '192.0.2.100' });
  await call(searchProperties, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  const response = await send(searchProperties, { headers: { 'x-forwarded-for': '192.0.2.2' } });

  expect(response.status).toBe(429);
});

test('the HTTP server has the timeouts that Fastify turns off by default', async () => {
  let httpServer;
  await createTestContext({ extendApp: (app) => (httpServer = app.server) });

  expect([httpServer.requestTimeout, httpServer.timeout]).toEqual([300_000, 120_000]);
});
