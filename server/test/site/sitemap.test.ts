import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { registerSitemapRoutes } from '../../src/site/sitemap.ts';
import { createTestContext } from '../support/test-context.ts';

const URLS_PER_FILE = 2;
const RANGE_EDGE_IDS = [
  '00000000-0000-0000-0000-000000000000',
  '7fffffff-ffff-ffff-ffff-ffffffffffff',
  '80000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
];

function extractLocations(sitemap) {
  return sitemap.match(/(?<=<loc>)[^<]+/g) ?? [];
}

test('the sitemap lists upcoming lots only', async () => {
  const { addLots, url } = await createTestContext();
  const [upcomingLot] = await addLots([{}, { status: 'withdrawn' }, { auction_at: '2027-02-15T07:00:00Z' }]);

  const sitemap = await (await fetch(`${url}/sitemap.xml`)).text();

  expect(extractLocations(sitemap)).toEqual([`${url}/property/${upcomingLot.id}`]);
});

test('past the limit of one file, the sitemap is an index of files that list each lot once', async () => {
  const { addLots, services, url } = await createTestContext();
  const lots = await addLots(RANGE_EDGE_IDS.map((id) => ({ id })));
  const app = fastify();
  registerSitemapRoutes(app, services, URLS_PER_FILE);
  const fetchLocations = async (sitemapUrl) => extractLocations((await app.inject(sitemapUrl)).body);

  const fileUrls = await fetchLocations(`${url}/sitemap.xml`);
  const lotUrls = await Promise.all(fileUrls.map(fetchLocations));

  expect(lotUrls.flat().sort()).toEqual(lots.map((lot) => `${url}/property/${lot.id}`).sort());
});

test.for(['0-of-0', '2-of-2'])('the sitemap has no file %s', async (name) => {
  const { url } = await createTestContext();

  expect((await fetch(`${url}/sitemap-${name}.xml`)).status).toBe(404);
});

test('robots.txt points at the sitemap', async () => {
  const { url } = await createTestContext();

  expect(await (await fetch(`${url}/robots.txt`)).text()).toContain(`Sitemap: ${url}/sitemap.xml`);
});
