import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

const NOW_MS = Date.parse('2027-03-18T09:29:55Z');

test.use({ serverOptions: { now: () => new Date(NOW_MS) } });

test('a sale 5 seconds away counts down and then shows "Auction held"', async ({ page, server }) => {
  const lot = await server.addLot({ auction_at: new Date(NOW_MS + 5000) });
  await page.clock.setFixedTime(NOW_MS);
  await page.goto(`/property/${lot.id}`, { waitUntil: 'networkidle' });
  await expect(page.getByRole('timer')).toHaveText('00:00:05');

  await page.clock.setFixedTime(NOW_MS + 4000);
  await expect(page.getByRole('timer')).toHaveText('00:00:01');

  await page.clock.setFixedTime(NOW_MS + 5000);
  await expect(page.getByText('Auction held', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getCards(page)).not.toContainText('Auction in');
});
