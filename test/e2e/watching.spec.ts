import { readFile } from 'node:fs/promises';
import { listFavourites } from '@aste/domain/api/favourites';
import { getWatchSettings } from '@aste/domain/api/watch-settings';
import { expect } from '@playwright/test';
import { addUserWithFavourites, signIn } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

test.use(MID_FEBRUARY);

async function openFavourites({ page, server }, lots = [MONZA_FLAT]) {
  const user = await addUserWithFavourites(server, await server.addLots(lots));
  await signIn(page, user);
  return user;
}

test('a note and a target appear on the favourite and in its CSV export', async ({ page, server }) => {
  await openFavourites({ page, server });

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

test('the note screen waits for the favourites before it offers to save the lot', async ({ page, server }) => {
  const lot = await server.addLot();
  const favouritesRelease = Promise.withResolvers();
  await page.route('**/api/v1/favourites', (route) => favouritesRelease.promise.then(() => route.continue()));
  await signIn(page, await addUserWithFavourites(server, [lot]));

  await page.goto(`/note/${lot.id}`);
  await expect(page.getByRole('main')).toContainText('Appartamento a Monza');
  await expect(page.getByRole('progressbar')).toBeVisible();
  favouritesRelease.resolve();

  await expect(page.getByLabel('Your note')).toBeVisible();
});

test('a tick is saved, and one that cannot be saved reverts and says so', async ({ page, server }) => {
  const user = await openFavourites({ page, server });
  await page.getByRole('link', { name: /^Plan 0\/8/ }).click();

  await page.getByRole('checkbox', { name: /^Visit/ }).click();
  await expect.poll(async () => (await user.call(listFavourites)).items[0].plan_ticks).toEqual({ visit: true });

  await page.route('**/api/v1/favourites/*', (route) => route.abort());
  await page.getByRole('checkbox', { name: /^Pay the deposit/ }).click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(page.getByRole('heading', { name: '1 of 8 steps done' })).toBeVisible();
});

test('favourites sort by deadline or by price, with closed sales last', async ({ page, server }) => {
  const laterLot = { starting_price_eur: 90_000, auction_at: '2027-06-17T08:30:00Z' };
  await openFavourites({ page, server }, [MONZA_FLAT, laterLot, { starting_price_eur: 50_000, status: 'sold' }]);
  await expect(getCards(page)).toHaveText([/135,000/, /90,000/, /50,000/]);

  await page.getByRole('button', { name: /^Sort favourites/ }).click();
  await page.getByRole('radio', { name: 'Price' }).click();

  await expect(getCards(page)).toHaveText([/90,000/, /135,000/, /50,000/]);
});

test('the calendar link works until it is revoked', async ({ page, server }) => {
  const user = await openFavourites({ page, server });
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
