import { API_PREFIX } from '@aste/domain/api/contract';
import { searchProperties } from '@aste/domain/api/search';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
  await server.addLots(Array(20).fill({}));
});
afterAll(() => server.stop());

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts "%s" gets a page of results with the encoding %s', async (acceptedEncodings, encoding) => {
  const response = await fetch(server.url + API_PREFIX + searchProperties.url, {
    method: 'POST',
    headers: { 'accept-encoding': acceptedEncodings },
  });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect((await response.json()).items).toHaveLength(20);
});
