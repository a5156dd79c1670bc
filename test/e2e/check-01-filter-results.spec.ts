import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { applyFilters, getCards, openFilters, selectPlace } from '../support/search-page.ts';

const getFutureDate = (dayCount) => new Date(Date.now() + dayCount * 86_400_000);

test('province MI and residential list only those lots, soonest auction first', async ({ page, server }) => {
  await server.addLots([
    { city: 'Milano', auction_at: getFutureDate(20) },
    { city: 'Legnano', auction_at: getFutureDate(10) },
    { city: 'Rho', category: 'commercial', subtype: 'shop', auction_at: getFutureDate(2) },
    { city: 'Monza', auction_at: getFutureDate(3) },
  ]);
  await openFilters(page);

  await selectPlace(page, 'MI', 'Milano (MI) · Province');
  await page.getByRole('checkbox', { name: 'Residential' }).click();
  await applyFilters(page);

  await expect(page.getByRole('heading', { name: '2 auctions' })).toBeVisible();
  await expect(getCards(page)).toHaveText([/Legnano \(MI\)/, /Milano \(MI\)/]);
});
