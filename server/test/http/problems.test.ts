import { searchProperties } from '@aste/domain/api/search';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createTestContext } from '../support/test-context.ts';

test.each([
  ['malformed JSON', 'application/json', '{"filters":', 400, 'invalid_request'],
  ['a body over 64 KB', 'application/json', JSON.stringify({ cursor: 'x'.repeat(70_000) }), 413, 'body_too_large'],
  ['an XML body', 'application/xml', '<search/>', 415, 'unsupported_media_type'],
])('%s gets a problem document', async (_name, contentType, body, status, code) => {
  const { url } = await createTestContext();

  const response = await fetch(`${url}/api/v1/search_properties`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code });
});

test('a database error does not reach the client', async () => {
  const { db, send } = await createTestContext({ logger: createLogger('silent') });
  await sql`drop table search_entry cascade`.execute(db);

  const { body } = await send(searchProperties);

  expect(body).toMatchObject({
    status: 500,
    code: 'internal_error',
    detail: 'The server failed to handle the request',
  });
});

test('calls over the rate limit get a 429 with Retry-After', async () => {
  const { call, send } = await createTestContext({ publicRateLimit: 1 });
  await call(searchProperties);

  const response = await send(searchProperties);

  expect(response.body).toMatchObject({ status: 429, code: 'too_many_requests' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('clients behind a trusted proxy have separate rate limits', async () => {
  const { call, send } = await createTestContext({ publicRateLimit: 1 });
  await call(searchProperties, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  const response = await send(searchProperties, { headers: { 'x-forwarded-for': '192.0.2.2' } });

  expect(response.status).toBe(200);
});
