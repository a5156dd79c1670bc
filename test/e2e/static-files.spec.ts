import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

for (const pagePath of ['/', '/staff/']) {
  test(`the script of ${pagePath} is compressed, and may be cached for good`, async ({ server }) => {
    const html = await (await fetch(server.url + pagePath)).text();
    const [, scriptPath] = /<script[^>]* src="([^"]+)"/.exec(html);

    const { headers } = await fetch(server.url + scriptPath, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });
}
