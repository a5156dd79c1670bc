import { readFile } from 'node:fs/promises';
import { getWatchSettings } from '@aste/domain/api/watch-settings';
import { expect } from '@playwright/test';
import { addUserWithFavourites, signIn } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';

test.use(MID_FEBRUARY);

async function openFavourites(page, server) {
  const user = await addUserWithFavourites(server, [await server.addLot(MONZA_FLAT)]);
  await signIn(page, user);
  return user;
}

test('a note and a target appear on the favourite and in its CSV export', async ({ page, server }) => {
  await openFavourites(page, server);

  await page.getByRole('link', { name: /^Note and target/ }).click();
  await fillField(page, 'Your note', 'Più luce del previsto');
  await fillField(page, 'Target price (€)', '110.000');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('main')).toContainText('Più luce del previstoTarget price€110,000');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffTitle;.*;110000;;Più luce del previsto;/s);
});

test('the calendar link works until it is revoked', async ({ page, server }) => {
  const user = await openFavourites(page, server);
  const calendarSwitch = page.getByRole('switch', { name: 'Calendar of deadlines' });

  await calendarSwitch.click();
  await expect(calendarSwitch).toBeChecked();
  const { calendar_url } = await user.call(getWatchSettings);
  expect((await fetch(calendar_url)).status).toBe(200);

  await calendarSwitch.click();
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(calendarSwitch).not.toBeChecked();
  expect((await fetch(calendar_url)).status).toBe(404);
});
