import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getButton } from '../support/map.ts';

test('check 5: a marker opens a preview card, which opens the property sheet', async ({ page, server }) => {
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
