import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

const MIDNIGHT_IN_ROME = '2027-02-14T23:00:00Z';

test.use({ serverOptions: { now: () => new Date('2027-02-15T08:00:00Z') } });

async function openSheet({ page, server }, fields) {
  const lot = await server.addLot(fields);
  await page.goto(`/property/${lot.id}`);
  return page.getByRole('main');
}

test('the sheet shows the prices, dates in Rome time, court, documents and earlier rounds', async ({
  page,
  server,
}) => {
  const sheet = await openSheet(
    { page, server },
    {
      appraised_value_eur: 200_000,
      minimum_offer_eur: 101_250.5,
      auction_at: '2027-06-17T08:30:00Z',
      offer_deadline_at: '2027-06-16T11:00:00Z',
      court: 'Tribunale di Monza',
      case_code: 'RGE 412/2023',
      official_url: 'https://court.example/lot',
      documents: [{ kind: 'notice', url: 'https://court.example/notice.pdf' }],
      earlier_auctions: [{ status: 'deserted', auction_at: '2026-10-15T08:00:00Z', starting_price_eur: 180_000 }],
    },
  );

  for (const text of [
    '€135,000',
    '€200,000',
    '€101,250.50',
    '17 June, 10:30',
    '16 June, 13:00',
    'Rome time',
    '122d 0h',
    'Tribunale di Monza',
    'RGE 412/2023',
    '15 Oct 2026',
    '€180,000',
  ]) {
    await expect(sheet).toContainText(text);
  }
  await expect(sheet.getByRole('link', { name: 'Sale notice' })).toHaveAttribute(
    'href',
    'https://court.example/notice.pdf',
  );
  await expect(sheet.getByRole('link', { name: 'Official listing' })).toHaveAttribute('target', '_blank');
});

test('unknown values read "n/a", and an unknown occupancy is a warning', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, {});

  await expect(sheet.getByRole('button', { name: /^Appraised value n\/a/ })).toBeVisible();
  await expect(sheet).toContainText(/Floor area\s*n\/a/);
  await expect(sheet).toContainText('It may be occupied');
  await expect(sheet).toContainText('Approximate position');
});

test('an occupied share warns about both risks', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, { occupancy: 'occupied', right_sold: 'share' });

  await expect(sheet).toContainText('The property is occupied');
  await expect(sheet).toContainText('You are buying only a share');
});

test('a past deadline reads "Offers closed" while the sale still counts down', async ({ page, server }) => {
  const sheet = await openSheet(
    { page, server },
    { offer_deadline_at: '2027-02-15T07:00:00Z', auction_at: '2027-02-17T09:30:00Z' },
  );

  await expect(sheet).toContainText('Offers closed');
  await expect(sheet.getByRole('timer')).toHaveText('2d 1h');
});

test('a sale with no time reads "Today, see the notice" on its day, with no time shown', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, { auction_at: MIDNIGHT_IN_ROME, auction_has_time: false });

  await expect(sheet).toContainText('Today, see the notice');
  await expect(sheet).not.toContainText('00:00');
});

test('a withdrawn lot past its date never reads "Auction held"', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, { status: 'withdrawn', auction_at: '2027-02-10T09:00:00Z' });

  await expect(sheet).toContainText('This sale is no longer scheduled');
  await expect(sheet).not.toContainText('Auction held');
  await expect(sheet.getByRole('button', { name: 'Add to calendar' })).toBeHidden();
});

test('a redacted lot says why its details are gone', async ({ page, server }) => {
  const soldAt = '2026-06-01T09:00:00Z';
  const sheet = await openSheet({ page, server }, { status: 'sold', auction_at: soldAt, status_changed_at: soldAt });

  await expect(sheet).toContainText('Archived listing');
});

test('markup in a title or description stays text', async ({ page, server }) => {
  const markup = '<b>Casa</b> {{count}} $t(back)';
  const sheet = await openSheet({ page, server }, { title: markup, description: markup });

  await expect(sheet.getByText(markup, { exact: true })).toHaveCount(2);
});

test('a long description is folded until "Read more"', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, { description: 'Cucina abitabile.\n'.repeat(10).trim() });
  const description = sheet.getByText('Cucina abitabile.');
  await expect(description).toHaveCSS('height', `${6 * 24}px`);

  await sheet.getByRole('button', { name: 'Read more' }).click();

  await expect(description).toHaveCSS('height', `${10 * 24}px`);
});

test('a cold link has a way back to the list', async ({ page, server }) => {
  const sheet = await openSheet({ page, server }, {});
  await expect(sheet).toContainText('€135,000');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: '1 auction' })).toBeVisible();
});

test('a card opens its sheet before the details arrive', async ({ page, server }) => {
  await server.addLot({ title: 'Trilocale con balcone' });
  await page.route('**/api/v1/properties/*', () => {});
  await page.goto('/');

  await getCards(page).click();

  await expect(page.getByRole('heading', { name: 'Trilocale con balcone' })).toBeVisible();
});

for (const id of ['7c1e0000-0000-4000-8000-000000000000', '7c1e']) {
  test(`the unknown id ${id} leads back to the list`, async ({ page }) => {
    await page.goto(`/property/${id}`);
    await expect(page.getByText('Listing not found')).toBeVisible();

    await page.getByRole('button', { name: 'Browse auctions' }).click();

    await expect(page.getByRole('heading', { name: '0 auctions' })).toBeVisible();
  });
}
