import { expect, test } from 'vitest';
import { registerSitemapRoutes } from '../../src/site/sitemap.ts';
import { createTestContext } from '../support/test-context.ts';

const URLS_PER_FILE = 2;

function createSitemapContext() {
  return createTestContext({ extendApp: (app, services) => registerSitemapRoutes(app, services, URLS_PER_FILE) });
}

async function fetchLocations(sitemapUrl) {
  return (await (await fetch(sitemapUrl)).text()).match(/(?<=<loc>)[^<]+/g);
}

test('the sitemap lists upcoming lots only', async () => {
  const { addLots, url } = await createSitemapContext();
  const [upcomingLot] = await addLots([{}, { status: 'withdrawn' }, { auction_at: '2027-02-15T07:00:00Z' }]);

  expect(await fetchLocations(`${url}/sitemap.xml`)).toEqual([`${url}/property/${upcomingLot.id}`]);
});

test('past the limit of one file, the sitemap is an index of files that list each lot once', async () => {
  const { addLots, url } = await createSitemapContext();
  const lots = await addLots([{}, {}, {}]);

  const fileUrls = await fetchLocations(`${url}/sitemap.xml`);
  const lotUrls = await Promise.all(fileUrls.map(fetchLocations));

  expect(lotUrls.flat().sort()).toEqual(lots.map((lot) => `${url}/property/${lot.id}`).sort());
});

test('robots.txt points at the sitemap', async () => {
  const { url } = await createSitemapContext();

  expect(await (await fetch(`${url}/robots.txt`)).text()).toContain(`Sitemap: ${url}/sitemap.xml`);
});
