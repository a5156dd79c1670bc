import { expect, test } from 'vitest';
import { runOnServer } from '../../../dev/database-server.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestContext } from '../support/test-context.ts';

test('/healthz succeeds while the database answers', async () => {
  const { url } = await createTestContext();

  expect(await (await fetch(`${url}/healthz`)).json()).toEqual({ status: 'ok' });
});

test('/healthz is a 503 while the database refuses connections', async () => {
  const { url, databaseUrl } = await createTestContext({ logger: createLogger('silent') });
  const [databaseName] = /aste_test_\w+/.exec(databaseUrl);
  await runOnServer(databaseUrl, `alter database ${databaseName} allow_connections false`);
  await runOnServer(
    databaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );

  const { status } = await fetch(`${url}/healthz`);
  await runOnServer(databaseUrl, `alter database ${databaseName} allow_connections true`);

  expect(status).toBe(503);
});

test('the OpenAPI document describes the request, response and errors of a search', async () => {
  const { url } = await createTestContext();

  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();

  const { requestBody, responses } = paths['/api/v1/search_properties'].post;
  expect(JSON.stringify(requestBody)).toContain('price_min');
  expect(JSON.stringify(responses[200])).toContain('starting_price_eur');
  expect(responses.default.content).toHaveProperty('application/problem+json');
});

test('/api/docs serves the API reference', async () => {
  const { url } = await createTestContext();

  expect(await (await fetch(`${url}/api/docs`)).text()).toContain('swagger-ui');
});
