import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { clickMap, createSquare, getButton, getLotMarkers } from '../support/map.ts';
import { applyFilters, getCards, openFilters, selectPlace } from '../support/search-page.ts';

const MONZA_URL = '/?city=Monza_108033';
const LOTS = [{ city: 'Monza' }, { city: 'Monza', category: 'land' }, { city: 'Roma', category: 'land' }];

test('Back and Forward step through the searches, also after a reload', async ({ page, server }) => {
  await server.addLots(LOTS);
  const heading = page.getByRole('heading');
  await openFilters(page);
  await selectPlace(page, 'Monza', 'Monza (MB)');
  await applyFilters(page);
  await expect(page).toHaveURL(MONZA_URL);
  await getButton(page, 'Land').click();
  await expect(page).toHaveURL(`${MONZA_URL}&category=land`);

  await page.goBack();
  await expect(heading).toHaveText('2 auctions');
  await page.goBack();
  await expect(heading).toHaveText('3 auctions');
  await page.goForward();
  await expect(heading).toHaveText('2 auctions');
  await page.reload();
  await expect(heading).toHaveText('2 auctions');
  await page.goForward();
  await expect(heading).toHaveText('1 auction');
});

test('the search stays in the URL across the tabs', async ({ page, server }) => {
  await server.addLots(LOTS);
  await page.goto('/?category=land&sort=newest');

  await page.getByRole('link', { name: 'Map' }).click();
  await expect(page).toHaveURL('/map?category=land&sort=newest');
  await page.getByRole('tab', { name: 'Personal area' }).click();
  await expect(page).toHaveURL('/personal');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL('/?category=land&sort=newest');
});

test('a drawn area survives a reload of the map', async ({ page, server }) => {
  await server.addLots(LOTS);
  await page.goto('/map');
  await getButton(page, 'Draw area').click();
  await clickMap(page, createSquare(60));
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL(/\/map\?polygon=[\d._-]+$/);

  await page.reload();

  await expect(getButton(page, 'Remove area')).toBeVisible();
  await expect(getLotMarkers(page)).toHaveCount(1);
});

for (const invalidParam of ['price_max=cheap', 'city=Atlantis_999999']) {
  test(`a link with ${invalidParam} opens the rest of its search, with a notice`, async ({ page, server }) => {
    await server.addLots(LOTS);

    await page.goto(`${MONZA_URL}&${invalidParam}`);

    await expect(page.getByText('Some filters in the link are not valid')).toBeVisible();
    await expect(page).toHaveURL(MONZA_URL);
    await expect(page.getByRole('heading')).toHaveText('2 auctions');
  });
}

test('the document title follows the screen', async ({ page, server }) => {
  await server.addLot({ title: 'Trilocale con box' });
  await page.goto(MONZA_URL);
  await expect(page).toHaveTitle('Monza · Court property auctions · Aste');

  await getCards(page).click();
  await expect(page).toHaveTitle('Trilocale con box · €135,000 · Aste');

  await page.goBack();
  await page.getByRole('link', { name: /^Filters/ }).click();
  await expect(page).toHaveTitle('Filters · Aste');
});
