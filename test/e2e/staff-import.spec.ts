import { buildWorkbook } from '@aste/server/test/import/build-workbook';
import { expect } from '@playwright/test';
import { getCards } from '../support/search-page.ts';
import { clickButton, test } from '../support/staff-page.ts';

test('a spreadsheet with unfamiliar headers is mapped, previewed and confirmed, and its lot is in the app', async ({
  page,
}) => {
  const saleDate = `15/06/${new Date().getFullYear() + 1} 10:30`;
  const buffer = Buffer.from(
    buildWorkbook({
      Aste: [
        ['Pratica', 'Dove', 'Quanto', 'Quando'],
        ['P1', 'Forlì', '85.000,50', saleDate],
        ['P2', 'Atlantide', '40.000', saleDate],
      ],
    }),
  );
  await page.goto('/staff/uploads');
  await page.getByLabel('Drop a file here').setInputFiles({ name: 'giugno.xlsx', mimeType: 'application/zip', buffer });
  await page.getByRole('combobox', { name: 'Source' }).fill('Studio Bianchi');
  await clickButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('These columns are needed');
  for (const [header, label] of Object.entries({
    Pratica: 'Listing ID',
    Dove: 'Town',
    Quanto: 'Starting price',
    Quando: 'Auction date',
  }))
    await page.getByLabel(header).selectOption({ label });
  await clickButton(page, 'Update preview');

  await expect(page.getByRole('table', { name: 'New' })).toContainText('€85,000.50');
  await expect(page.getByRole('table', { name: 'Rejected' })).toContainText('No Italian town has this name');
  await clickButton(page, 'Confirm and import');
  await expect(page.getByRole('link', { name: 'Download rejected rows' })).toBeVisible();

  await page.goto('/');
  await expect(getCards(page)).toHaveText([/€85,000\.50.*Forlì.*10:30/]);
});
