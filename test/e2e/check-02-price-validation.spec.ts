import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getApplyButton, openFilters } from '../support/search-page.ts';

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
