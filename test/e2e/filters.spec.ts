import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { applyFilters, getApplyButton, getCards, openFilters, selectPlace } from '../support/search-page.ts';
import { waitForFrames } from '../support/wait-for-frames.ts';

// 00:30 on 15 February in Rome, and still the 14th in the zone of the browser.
test.use({ serverOptions: { now: () => new Date('2027-02-14T23:30:00Z') } });

test('province MI and residential list only those lots, soonest auction first', async ({ page, server }) => {
  await server.addLots([
    { city: 'Milano', auction_at: '2027-03-07T09:00:00Z' },
    { city: 'Legnano', auction_at: '2027-02-25T09:00:00Z' },
    { city: 'Rho', category: 'commercial', subtype: 'shop', auction_at: '2027-02-17T09:00:00Z' },
    { city: 'Monza', auction_at: '2027-02-18T09:00:00Z' },
  ]);
  await openFilters(page);

  await selectPlace(page, 'MI', 'Milano (MI) · Province');
  await page.getByRole('checkbox', { name: 'Residential' }).click();
  await applyFilters(page);

  await expect(page.getByRole('heading', { name: '2 auctions' })).toBeVisible();
  await expect(getCards(page)).toHaveText([/Legnano \(MI\)/, /Milano \(MI\)/]);
});

test('a minimum price above the maximum shows an error and disables Apply until it is corrected', async ({ page }) => {
  await openFilters(page);

  await page.getByLabel('Minimum price').fill('200000');
  await page.getByLabel('Maximum price').fill('100000');
  await expect(page.getByRole('alert')).toHaveText('Minimum price exceeds the maximum');
  await expect(getApplyButton(page)).toBeDisabled();

  await page.getByLabel('Maximum price').fill('200000');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(getApplyButton(page)).toBeEnabled();
});

test('"200.000" and "200000" give the same live count', async ({ page, server }) => {
  await server.addLots([150, 200_000, 200_001].map((price) => ({ starting_price_eur: price })));
  await openFilters(page);

  for (const price of ['200.000', '200000']) {
    await page.getByRole('button', { name: 'Reset' }).click();
    await expect(getApplyButton(page)).toHaveText('Apply · 3 auctions');
    await page.getByLabel('Maximum price').fill(price);
    await expect(getApplyButton(page)).toHaveText('Apply · 2 auctions');
  }
});

test('a start date after the end date shows an error', async ({ page }) => {
  await openFilters(page);

  await page.getByLabel('From date').fill('2027-04-02');
  await page.getByLabel('To date').fill('2027-04-01');

  await expect(page.getByRole('alert')).toHaveText('The start date is after the end date');
  await expect(getApplyButton(page)).toBeDisabled();
});

test('a date preset counts from the current day in Rome', async ({ page }) => {
  await openFilters(page);

  await page.getByRole('checkbox', { name: 'Next 7 days' }).click();

  await expect(page.getByText('22/02/2027')).toBeVisible();
});

test('a radius extends a town to its neighbours', async ({ page, server }) => {
  await server.addLots([{ city: 'Forlì' }, { city: 'Forlimpopoli' }, { city: 'Bologna' }]);
  await openFilters(page);

  await selectPlace(page, 'FORLI', 'Forlì (FC) · City');
  await expect(getApplyButton(page)).toHaveText('Apply · 1 auction');

  await page.getByRole('checkbox', { name: '25 km' }).click();
  await expect(getApplyButton(page)).toHaveText('Apply · 2 auctions');
});

test('the secondary filters combine', async ({ page, server }) => {
  const match = {
    subtype: 'villa',
    occupancy: 'vacant',
    right_sold: 'whole',
    court: 'Tribunale di Monza',
    case_number: '412',
    case_year: 2023,
    minimum_offer_eur: 101_250,
  };
  const differences = [
    {},
    { subtype: 'garage' },
    { occupancy: 'occupied' },
    { right_sold: 'share' },
    { court: 'Tribunale di Lodi' },
    { case_number: '7' },
    { minimum_offer_eur: 120_000 },
  ];
  const [expectedLot] = await server.addLots(differences.map((difference) => ({ ...match, ...difference })));
  await openFilters(page);

  await page.getByLabel('Maximum price').fill('110000');
  await page.getByRole('button', { name: 'More filters' }).click();
  await page.getByLabel('Keywords or case number').fill('412/2023');
  await page.getByRole('checkbox', { name: 'Vacant' }).click();
  await page.getByRole('switch', { name: 'Whole ownership only' }).click();
  await page.getByRole('switch', { name: 'Price on the minimum offer' }).click();
  await page.getByLabel('Search for a court').fill('mon');
  await page.getByRole('button', { name: 'Tribunale di Monza' }).click();
  await page.getByRole('checkbox', { name: 'Villa' }).click();
  await applyFilters(page);

  await expect(page.getByRole('heading', { name: '1 auction' })).toBeVisible();
  await expect(getCards(page)).toHaveAttribute('href', `/property/${expectedLot.id}`);
});

test('past auctions show with their status until their chip is removed', async ({ page, server }) => {
  await server.addLot({ status: 'sold', auction_at: '2027-02-01T09:00:00Z' });
  await openFilters(page);

  await page.getByRole('switch', { name: 'Show past auctions' }).click();
  await applyFilters(page);
  await expect(getCards(page)).toContainText('Sold');

  await page.getByRole('button', { name: 'Remove Past auctions too' }).click();
  await expect(page.getByRole('heading', { name: '0 auctions' })).toBeVisible();
});

test('typed text survives a rotation of the screen', async ({ page }) => {
  await openFilters(page);
  await page.getByLabel('City, province or region').fill('Monza');

  await page.setViewportSize({ width: 844, height: 390 });
  await waitForFrames(page);

  await expect(page.getByLabel('City, province or region')).toHaveValue('Monza');
});

for (const width of [390, 1440]) {
  test.describe(`at ${width} px`, () => {
    test.use({ viewport: { width, height: 844 } });

    test('closing with unapplied changes asks before it discards them', async ({ page, server }) => {
      await server.addLot();
      await openFilters(page);
      await page.getByLabel('Maximum price').fill('100');

      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Keep editing' }).click();
      await expect(page.getByLabel('Maximum price')).toHaveValue('100');

      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Discard' }).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(getCards(page)).toHaveCount(1);
    });

    test('the keyboard applies a filter, and the focus returns to the filter button', async ({ page }) => {
      await page.goto('/');

      await page.getByRole('link', { name: 'Filters' }).press('Enter');
      await page.getByRole('checkbox', { name: 'Land' }).press('Space');
      await getApplyButton(page).press('Enter');

      await expect(page.getByRole('link', { name: 'Filters, 1 active' })).toBeFocused();
    });
  });
}

test('"Draw area" applies the filters and opens the map in drawing mode', async ({ page }) => {
  await openFilters(page);
  await page.getByRole('checkbox', { name: 'Land' }).click();

  await page.getByRole('button', { name: 'Draw area' }).click();

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Filters, 1 active' })).toBeVisible();
});
