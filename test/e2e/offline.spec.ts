import { expect } from '@playwright/test';
import {
  addUserWithFavourites,
  goOffline,
  listCacheKeys,
  listFavouriteIds,
  openSignedIn,
  signIn,
} from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

test.use({ serviceWorkers: 'allow' });

test('reopened offline, the app shows the banner, opens favourites and disables search', async ({ page, server }) => {
  const lot = await server.addLot({ description: 'Terzo piano con ascensore.' });
  await signIn(page, await addUserWithFavourites(server, [lot]));
  await expect(getCards(page)).toBeVisible();

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search is unavailable offline' })).toBeDisabled();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('The map is unavailable offline')).toBeVisible();
  await page.getByRole('button', { name: 'Open favourites' }).click();
  await getCards(page).click();
  await expect(page.getByText('Terzo piano con ascensore.').first()).toBeVisible();
  await expect(page.getByText('Dates and prices may have changed since.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Contact a specialist' })).toBeDisabled();
});

test('a heart set offline survives a restart and is sent on reconnection', async ({ page, context, server }) => {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await openSignedIn(page, user, `/property/${lot.id}`);
  await expect(page.getByRole('heading', { name: 'Appartamento a Monza' })).toBeVisible();
  await goOffline(page);

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect.poll(() => listCacheKeys(page)).toContain(`heart_queue:${user.id}`);
  await page.goto('/');

  await expect(page.getByText('Recently viewed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  expect(await listFavouriteIds(user)).toEqual([]);
  await context.setOffline(false);
  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);
});

test('the service worker leaves the paths of the server alone', async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await page.context().setOffline(false);

  for (const path of ['/healthz', '/api/v1/courts', '/dev/map/light.json']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
});
