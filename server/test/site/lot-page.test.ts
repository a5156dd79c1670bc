import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { registerLotPage } from '../../src/site/lot-page.ts';
import { createTestContext } from '../support/test-context.ts';

const INDEX_HTML = '<head><title>Aste</title><meta name="description" content="Generic"></head><div id="root"></div>';

function createPageContext() {
  return createTestContext({ extendApp: (app, services) => registerLotPage(app, services, async () => INDEX_HTML) });
}

async function fetchLotPage(lot) {
  const { addLot, url } = await createPageContext();
  const { id } = await addLot(lot);
  return { url, html: await (await fetch(`${url}/property/${id}`)).text() };
}

test('the title of the page names the lot and its price', async () => {
  const { html } = await fetchLotPage({ title: 'Trilocale con balcone' });

  expect(html).toContain('<title>Trilocale con balcone · 135.000\u00a0€</title>');
});

test('the price of a partial right says what it buys', async () => {
  const { html } = await fetchLotPage({ title: 'Villa', right_sold: 'share' });

  expect(html).toContain('<title>Villa · 135.000\u00a0€ · Solo una quota</title>');
});

test('the only description of the page gives the facts of the lot, in Rome time', async () => {
  const { html } = await fetchLotPage({ area_m2: 82, auction_at: '2027-06-17T08:30:00Z', court: 'Tribunale di Monza' });

  expect(html.match(/(?<=name="description" content=")[^"]*/g)).toEqual([
    'Prezzo base 135.000\u00a0€ · Monza (MB) · 82\u00a0m² · Asta di giovedì 17 giugno 2027, 10:30 · Tribunale di Monza',
  ]);
});

test.each([
  [['/photos/abc/full.webp'], '/photos/abc/full.webp'],
  [[], '/preview.png'],
])('with the photos %j the preview picture is %s', async (photos, expectedPath) => {
  const { html, url } = await fetchLotPage({ photos });

  expect(html).toContain(`<meta property="og:image" content="${url}${expectedPath}">`);
});

test.each([
  ['index', {}],
  ['noindex', { status: 'sold' }],
  ['noindex', { auction_at: '2027-02-01T09:00:00Z' }],
])('search engines are told %s for %j', async (directive, lot) => {
  const { html } = await fetchLotPage(lot);

  expect(html).toContain(`<meta name="robots" content="${directive}">`);
});

test('markup and replacement patterns in a title stay text', async () => {
  const { html } = await fetchLotPage({ title: '"></title><script>$`' });

  expect(html).toContain('<title>&quot;&gt;&lt;/title&gt;&lt;script&gt;$` ·');
});

test.each([randomUUID(), 'not-an-id'])('an id that names no lot gets the app with a 404 (%#)', async (id) => {
  const { url } = await createPageContext();

  const response = await fetch(`${url}/property/${id}`);

  expect([response.status, await response.text()]).toEqual([404, INDEX_HTML]);
});
