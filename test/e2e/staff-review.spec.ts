import { confirmFile, previewFile } from '@aste/server/test/support/staff';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility.ts';
import { clickButton, submitDialog, test } from '../support/staff-page.ts';

async function importLot(member, { description = 'Trilocale', source_name } = {}) {
  const csv = `Codice;Comune;Prezzo base;Data asta;Descrizione\nK1;Monza;135000;15/06/${new Date().getFullYear() + 1};${description}\n`;
  await confirmFile(member, await previewFile(member, csv, { source_name }));
}

test('a held row is published once the name is removed, and the correction can be released', async ({
  page,
  member,
}) => {
  await importLot(member, { description: 'Trilocale di Mario Rossi, nato a Monza' });
  await page.goto('/staff/held-rows');
  await page.getByRole('table').getByRole('link').click();
  await clickButton(page, 'Publish');
  await expect(page.getByLabel('I have checked')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Description').fill('Trilocale');
  await clickButton(page, 'Publish');
  await clickButton(page, 'Release');
  await submitDialog(page, 'Release');

  await expect(page.getByRole('heading', { name: 'Corrections' })).toBeHidden();
});

test('two likely duplicates are merged into one lot', async ({ page, member }) => {
  for (const source_name of ['portal', 'agency']) await importLot(member, { source_name });
  await page.goto('/staff/duplicates');

  await page.getByRole('button', { name: 'Merge and keep this one' }).first().click();
  await submitDialog(page, 'Merge');

  await page.getByRole('link', { name: 'Lots', exact: true }).click();
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(1);
});

test("a source's schedule is limited to working days", async ({ page, server }) => {
  await server.db.insertInto('source').values({ name: 'portal', location: '/srv/deliveries' }).execute();
  await page.goto('/staff/sources');

  await clickButton(page, 'Edit');
  for (const name of ['Sat', 'Sun']) await page.getByRole('checkbox', { name }).uncheck();
  await submitDialog(page, 'Save');

  await expect(page.getByText('Mon, Tue, Wed, Thu, Fri at 07:00')).toBeVisible();
});
