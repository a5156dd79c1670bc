import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

const NOW = new Date('2027-02-15T08:00:00Z');
const SEARCH_URL = '**/search_properties';

test.use({ serverOptions: { now: () => NOW } });

/** Lot n costs n thousand euros and is the nth by date. */
function createLots(count) {
  return Array.from({ length: count }, (_, index) => ({
    starting_price_eur: (index + 1) * 1000,
    auction_at: new Date(Date.UTC(2027, 2, index + 1)),
  }));
}

async function scrollTo(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('a card shows the price, place, area, dates in Rome time and countdown, and links to its lot', async ({
  page,
  server,
}) => {
  const lot = await server.addLot({
    area_m2: 82,
    appraised_value_eur: 180_000,
    auction_at: '2027-03-18T09:30:00Z',
    offer_deadline_at: '2027-03-16T12:00:00Z',
  });
  await page.goto('/');

  for (const text of [
    '€135,000',
    '−25%',
    'Monza (MB)',
    'Residential · 82 m²',
    '16 Mar, 13:00',
    '18 Mar, 10:30',
    'Auction in 31d 1h',
  ]) {
    await expect(getCards(page)).toContainText(text);
  }
  await expect(getCards(page)).toHaveAttribute('href', `/property/${lot.id}`);
});

test('each sort puts its own lot first', async ({ page, server }) => {
  await server.addLots([
    { city: 'Lodi', auction_at: '2027-02-20T09:00:00Z', created_at: '2027-01-01' },
    { city: 'Como', starting_price_eur: 10_000, created_at: '2027-01-01' },
    { city: 'Pisa', starting_price_eur: 900_000, created_at: '2027-01-01' },
    { city: 'Bari', created_at: '2027-02-10' },
  ]);
  await page.goto('/');

  for (const [sort, town] of [
    ['Lowest price', 'Como'],
    ['Highest price', 'Pisa'],
    ['Newest', 'Bari'],
    ['Soonest first', 'Lodi'],
  ]) {
    await page.getByRole('button', { name: /^Sort by/ }).click();
    await page.getByRole('radio', { name: sort }).click();
    await expect(getCards(page).first()).toContainText(town);
  }
});

test('scrolling to the last of three pages keeps only a few cards in the document', async ({ page, server }) => {
  await server.addLots(createLots(45));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: '45 auctions' })).toBeVisible();

  await scrollTo(page, getCards(page).filter({ hasText: '€45,000' }));

  expect(await getCards(page).count()).toBeLessThan(20);
});

test('the list downloads neither the map nor the places', async ({ page, server }) => {
  await server.addLot();
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await page.goto('/');

  await expect(getCards(page)).toBeVisible();
  expect(urls.filter((url) => /(maplibre|place-chunk).*js$/.test(url))).toEqual([]);
});

test('going back from a sheet keeps the scroll position', async ({ page, server }) => {
  await server.addLots(createLots(30));
  await page.goto('/');
  const lastCard = getCards(page).filter({ hasText: '€30,000' });
  await scrollTo(page, lastCard);

  await lastCard.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(lastCard).toBeInViewport();
});

test('a failed next page keeps the cards and loads on retry', async ({ page, server }) => {
  await server.addLots(createLots(21));
  await page.goto('/');
  await expect(getCards(page).first()).toBeVisible();
  await page.route(SEARCH_URL, (route) => route.abort());

  await scrollTo(page, page.getByRole('button', { name: 'Retry' }));
  await expect(getCards(page).filter({ hasText: '€20,000' })).toBeVisible();

  await page.unroute(SEARCH_URL);
  await page.getByRole('button', { name: 'Retry' }).click();
  await scrollTo(page, getCards(page).filter({ hasText: '€21,000' }));
});

test('a search with no matches offers Reset', async ({ page, server }) => {
  await server.addLot();
  await page.goto('/');

  await page.getByRole('button', { name: 'Commercial' }).click();
  await expect(page.getByText('No auctions match; widen filters')).toBeVisible();

  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(getCards(page)).toHaveCount(1);
});

test('a request times out after 10 seconds and succeeds on retry', async ({ page, server }) => {
  await server.addLot();
  await page.clock.install();
  await page.route(SEARCH_URL, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(SEARCH_URL), page.goto('/')]);

  await page.clock.fastForward(10_000);
  await expect(page.getByText("Can't reach server, retry")).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getCards(page)).toHaveCount(1);
});

test('a 429 shows "Too many requests" and is not retried', async ({ page }) => {
  let requestCount = 0;
  await page.route(SEARCH_URL, (route) => {
    requestCount += 1;
    return route.fulfill({ status: 429 });
  });
  await page.goto('/');

  await expect(page.getByText('Too many requests')).toBeVisible();
  expect(requestCount).toBe(1);
});

test('changing the search aborts the request for the previous one', async ({ page }) => {
  await page.clock.install();
  await page.route(SEARCH_URL, () => {});
  const [staleRequest] = await Promise.all([page.waitForRequest(SEARCH_URL), page.goto('/')]);

  await page.getByRole('button', { name: 'Commercial' }).click();

  // Shorter than the request timeout, which would also abort it.
  await expect.poll(() => staleRequest.failure()?.errorText, { timeout: 8000 }).toBe('net::ERR_ABORTED');
});

test('a card requests the small rendition of a photo, and shows "No photo" when it fails', async ({ page, server }) => {
  await server.addLot({ photos: ['/photos/missing/full.webp'] });

  await Promise.all([page.waitForRequest(`${server.url}/photos/missing/card.webp`), page.goto('/')]);

  await expect(getCards(page)).toContainText('No photo');
});

test('a demo catalogue is labelled', async ({ page, server }) => {
  server.services.site.is_demo = true;
  await page.goto('/');

  await expect(page.getByText('Demo data')).toBeVisible();
});

test('the chosen language applies to amounts and survives a reload', async ({ page, server }) => {
  await server.addLot({ starting_price_eur: 9500 });
  await page.goto('/personal');

  await page.getByRole('radio', { name: 'Italiano' }).click();
  await page.reload();
  await page.getByRole('tab', { name: 'Cerca' }).click();

  await expect(page.getByText('9.500 €')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'it');
});
