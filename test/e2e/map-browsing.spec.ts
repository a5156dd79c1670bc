import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getButton, getLotMarkers, getMapStatus, IN_MONZA, MONZA } from '../support/map.ts';
import { applyFilters, getCards, selectPlace } from '../support/search-page.ts';

const MONZA_LOT = { lng: MONZA.longitude, lat: MONZA.latitude };
const ROME_LOT = { city: 'Roma', starting_price_eur: 320_000 };

test('a marker opens a preview card, which opens the property sheet', async ({ page, server }) => {
  const lot = await server.addLot({
    court: 'Tribunale di Monza',
    case_code: 'RGE 412/2023',
    appraised_value_eur: 180_000,
  });
  await page.goto('/map');

  await getButton(page, 'Auction from €135,000 · nearby · Approximate position').click();
  await page.getByRole('link', { name: /Apartment · Monza/ }).click();

  await expect(page).toHaveURL(`/property/${lot.id}`);
  for (const text of ['Tribunale di Monza', 'RGE 412/2023', '€135,000', '€180,000', /\d+d \d+h/]) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
});

test('above 500 lots the clusters add up to the total, and pressing one zooms in', async ({ page, server }) => {
  await server.addLots(Array.from({ length: 600 }, (_, index) => ({ lng: 9 + index / 100, lat: 45.5 - index / 130 })));
  const clusters = getButton(page, /auctions: zoom in$/);
  await page.goto('/map');

  await expect(getMapStatus(page)).toHaveText('600 auctions · Zoom in to see all');
  await expect(clusters.first()).toBeVisible();
  const counts = await clusters.allTextContents();
  expect(counts.reduce((sum, count) => sum + Number(count), 0)).toBe(600);

  await clusters.first().click();
  await expect(getMapStatus(page)).toHaveText(/^\d+ auctions$/);
});

test('lots on one spot open as a list that scrolls past its first page', async ({ page, server }) => {
  await server.addLots(Array.from({ length: 23 }, () => MONZA_LOT));
  await page.goto('/map');

  await getButton(page, '23 lots on this spot').click();

  await expect(async () => {
    await getCards(page).last().scrollIntoViewIfNeeded();
    expect(await getCards(page).count()).toBe(23);
  }).toPass({ intervals: [100] });
});

test('a marker and its preview work by keyboard', async ({ page, server }) => {
  await server.addLot(MONZA_LOT);
  await page.goto('/map');

  await getLotMarkers(page).press('Enter');
  await expect(getCards(page)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getCards(page)).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(getCards(page)).toBeHidden();
  await expect(getLotMarkers(page)).toBeFocused();
});

test('the map fits a place that was chosen while its tab was hidden', async ({ page, server }) => {
  await server.addLots([MONZA_LOT, ROME_LOT]);
  await page.goto('/map');
  await expect(getLotMarkers(page)).toHaveCount(2);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('link', { name: 'Filters' }).click();
  await selectPlace(page, 'Monza', 'Monza (MB)');
  await applyFilters(page);
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(getLotMarkers(page)).toHaveCount(1);
  // In the national view Monza is near the left edge.
  await expect.poll(async () => (await getLotMarkers(page).boundingBox()).x).toBeGreaterThan(120);
});

test('with location denied, the map shows Italy and has no location button', async ({ page, context, server }) => {
  await server.addLots([MONZA_LOT, ROME_LOT]);
  await context.grantPermissions([]);

  await page.goto('/map');

  await expect(getLotMarkers(page)).toHaveCount(2);
  await expect(getButton(page, 'My location')).toBeHidden();
});

test.describe('from a view of Monza', () => {
  test.use(IN_MONZA);

  test('the location button returns to the position of the user', async ({ page, server }) => {
    await server.addLot(ROME_LOT);
    await page.goto('/map');
    await getButton(page, 'Show all').click();
    await expect(getMapStatus(page)).toHaveText('1 auction');

    await getButton(page, 'My location').click();

    await expect(getMapStatus(page)).toContainText('No auctions around here');
  });

  test('dragging the map away from every lot offers to show them all', async ({ page, server }) => {
    await server.addLots([MONZA_LOT, ROME_LOT]);
    await page.goto('/map');
    await expect(getLotMarkers(page)).toHaveCount(1);

    await page.mouse.move(20, 300);
    await page.mouse.down();
    await page.mouse.move(370, 300, { steps: 5 });
    await page.mouse.up();
    await getButton(page, 'Show all').click();

    await expect(getLotMarkers(page)).toHaveCount(2);
  });

  test('going back from a sheet keeps the view and the preview', async ({ page, server }) => {
    await server.addLots([MONZA_LOT, ROME_LOT]);
    await page.goto('/map');
    await expect(getLotMarkers(page)).toHaveCount(1);
    await getLotMarkers(page).click();
    await expect(getCards(page)).toBeVisible();
    const markerBox = await getLotMarkers(page).boundingBox();

    await getCards(page).click();
    await expect(page).toHaveURL(/property/);
    await page.goBack();

    await expect(getCards(page)).toBeVisible();
    await expect.poll(() => getLotMarkers(page).boundingBox()).toEqual(markerBox);
  });
});
