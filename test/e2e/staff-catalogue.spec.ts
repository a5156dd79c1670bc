import { getProperty } from '@aste/domain/api/catalogue';
import { searchProperties } from '@aste/domain/api/search';
import { expect } from '@playwright/test';
import { clickButton, submitDialog, test } from '../support/staff-page.ts';

test('a new lot takes Italian amounts, Rome time and ordered photos', async ({ page, server }, testInfo) => {
  server.services.photos.directory = testInfo.outputPath('photos');
  const year = new Date().getFullYear() + 1;
  await page.goto('/staff/lots/create');
  await page.getByLabel('Title').fill('Bilocale sul lago');
  await page.getByRole('combobox', { name: 'Town' }).fill('lecco');
  await page.getByRole('option', { name: 'Lecco (LC)', exact: true }).click();
  await page.getByLabel('Auction date').fill(`${year}-06-15`);
  await page.getByLabel('Auction time').fill('10:30');
  await page.getByLabel('Starting price').pressSequentially('135.000,50');
  const files = [];
  for (const width of [60, 90])
    files.push({
      name: `${width}.png`,
      mimeType: 'image/png',
      buffer: await page.screenshot({ caret: 'initial', clip: { x: 0, y: 0, width, height: 40 } }),
    });
  await page.getByLabel('Drop photos here').setInputFiles(files);
  const coverUrl = await page.getByRole('img', { name: 'Photo 2' }).getAttribute('src');
  await clickButton(page, 'Move photo 2 earlier');

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Bilocale sul lago' })).toBeVisible();
  expect((await server.call(searchProperties, { body: {} })).items).toMatchObject([
    {
      city: 'Lecco',
      starting_price_eur: 135_000.5,
      auction_at: `${year}-06-15T08:30:00.000Z`,
      photos: [coverUrl.replace('card', 'full'), expect.any(String)],
    },
  ]);
});

test('a refused value is marked at its field and can be corrected', async ({ page, server }) => {
  await page.goto(`/staff/lots/${(await server.addLot()).id}`);
  await clickButton(page, 'Edit');
  await page.getByLabel('Minimum offer').fill('200.000');
  await clickButton(page, 'Save');
  await expect(page.getByLabel('Minimum offer')).toHaveAccessibleDescription('Cannot exceed the starting price');
  await expect(page.getByLabel('Minimum offer')).toBeFocused();

  await page.getByLabel('Starting price').fill('250.000');
  await submitDialog(page, 'Save');

  await expect(page.getByText('€200,000')).toBeVisible();
});

test('a conflict shows the other change and keeps both edits', async ({ page, server }) => {
  const { id } = await server.addLot();
  await page.goto(`/staff/lots/${id}`);
  await page.getByLabel('Floor area').fill('82,5');
  await server.updateLot(id, { rooms: 4 });

  await clickButton(page, 'Save changes');
  await expect(page.getByRole('alert')).toContainText('Rooms: 4');
  await clickButton(page, 'Save changes');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await server.call(getProperty, { params: { id } })).toMatchObject({ area_m2: 82.5, rooms: 4 });
});

test('leaving an edited lot asks first', async ({ page, server }) => {
  await page.goto(`/staff/lots/${(await server.addLot()).id}`);
  await page.getByLabel('Title').fill('Titolo nuovo');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Inbox' }).click();
  await dismissal;

  await expect(page.getByLabel('Title')).toHaveValue('Titolo nuovo');
});

test('a lot is found and deleted', async ({ page, server }) => {
  await server.addLots([{ city: 'Lecco' }, { city: 'Lecco', status: 'sold' }, { city: 'Monza' }]);
  await page.goto('/staff/lots');
  await page.getByRole('searchbox').fill('lecco');
  await clickButton(page, 'On sale');
  await expect(page.getByRole('link', { name: /^Appartamento/ })).toHaveText(['Appartamento a Lecco']);
  await page.getByRole('link', { name: 'Appartamento a Lecco' }).click();

  await clickButton(page, 'Delete lot');
  await submitDialog(page, 'Delete lot');

  await expect(page.getByText('No lot found')).toBeVisible();
});
