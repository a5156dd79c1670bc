import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getButton, getLotMarkers } from '../support/map.ts';
import { applyFilters, getCards, openFilters, selectPlace } from '../support/search-page.ts';

const LOTS = [{ city: 'Monza' }, { city: 'Roma', starting_price_eur: 320_000 }];

test.use({ viewport: { width: 1440, height: 900 } });

test('a card and its marker highlight each other on hover and on focus', async ({ page, server }) => {
  await server.addLots(LOTS);
  const highlightedMarker = page.getByTestId('marker-highlight');
  const highlightedCard = page.getByTestId('card-highlight').locator('..');
  await page.goto('/');

  await getCards(page).filter({ hasText: 'Roma' }).hover();
  await expect(highlightedMarker).toContainText('€320,000');
  await getLotMarkers(page).filter({ hasText: '€135,000' }).hover();
  await expect(highlightedCard).toContainText('Monza');

  await page.mouse.move(0, 0);
  await expect(highlightedCard).toBeHidden();

  await getCards(page).filter({ hasText: 'Roma' }).focus();
  await expect(highlightedMarker).toContainText('€320,000');
  await getLotMarkers(page).filter({ hasText: '€135,000' }).focus();
  await expect(highlightedCard).toContainText('Monza');
});

test('a card highlights the cluster that holds its lot, when the server sends only cells', async ({ page, server }) => {
  const createLots = (count, lng, lat, fields) =>
    Array.from({ length: count }, (_, index) => ({ lng: lng + index / 3000, lat, ...fields }));
  await server.addLots([...createLots(400, 9.2, 45.5), ...createLots(120, 12.5, 41.9, { starting_price_eur: 9000 })]);
  await page.goto('/?sort=price_asc');

  await getCards(page).first().hover();

  await expect(page.getByTestId('marker-highlight')).toHaveText('120');
});

test("the cards do not wait for the map's code", async ({ page, server }) => {
  await server.addLots(LOTS);
  await page.route('**/maplibre-*.js', () => {});

  await Promise.all([page.waitForRequest('**/maplibre-*.js'), page.goto('/', { waitUntil: 'commit' })]);

  await expect(getCards(page)).toHaveCount(2);
});

test('a search from the top bar of the personal area opens its results', async ({ page, server }) => {
  await server.addLots(LOTS);
  await page.goto('/personal');

  await page.getByRole('link', { name: 'Search a location' }).click();
  await selectPlace(page, 'Monza', 'Monza (MB)');
  await applyFilters(page);

  await expect(page.getByRole('heading', { name: '1 auction in Monza' })).toBeVisible();
});

test('clearing the location shows every lot on the map again', async ({ page, server }) => {
  await server.addLots(LOTS);
  await page.goto('/?city=Monza');
  await expect(getLotMarkers(page)).toHaveCount(1);

  await getButton(page, 'Search all of Italy').click();

  await expect(getLotMarkers(page)).toHaveCount(2);
});

test('"Draw area" in Filters applies them and starts drawing beside the list', async ({ page, server }) => {
  await server.addLots([...LOTS, { category: 'land' }]);
  await openFilters(page);

  await page.getByRole('checkbox', { name: 'Land' }).click();
  await getButton(page.getByRole('dialog'), 'Draw area').click();

  await expect(page.getByText('Tap the map around the area')).toBeVisible();
  await expect(page).toHaveURL('/?category=land');
  await expect(getCards(page)).toHaveCount(1);
});
