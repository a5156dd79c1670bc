import { requestPasswordReset } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { getAddressKey } from '../../src/http/rate-limit.ts';
import { registerLotPage } from '../../src/site/lot-page.ts';
import { createTestContext } from '../support/test-context.ts';

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0000:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['fe80::1%br-0', 'fe80::2', true],
])('%s and %s share a limit: %s', (first, second, isShared) => {
  expect(getAddressKey(first) === getAddressKey(second)).toBe(isShared);
});

test.each([
  ['/api/v1/calendar/unknown/aste.ics', 2],
  ['/property/unknown', 2],
  ['/sitemap.xml', 20],
  ['/healthz', 25],
])('with a limit of 2 calls, %s answers %i of 25 requests from one IPv6 network', async (path, expectedCount) => {
  const { url } = await createTestContext({
    publicRateLimit: 2,
    extendApp: (app, services) => registerLotPage(app, services, async () => '<title></title>'),
  });

  const responses = await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      fetch(url + path, { headers: { 'x-forwarded-for': `2001:db8::${index}` } }),
    ),
  );

  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(expectedCount);
});

test('reset requests from one IPv6 network share a limit', async () => {
  const { send } = await createTestContext({ publicRateLimit: 100 });

  const responses = await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      send(requestPasswordReset, {
        body: { email: `user${index}@example.test` },
        headers: { 'x-forwarded-for': `2001:db8::${index}` },
      }),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
