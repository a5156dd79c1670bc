import { expect } from '@playwright/test';
import {
  addUserWithFavourites,
  getSignInDialog,
  listFavouriteIds,
  signIn,
  submitCredentials,
} from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

test('a swipe removes a favourite, and Undo restores it', async ({ page, server }) => {
  const lot = await server.addLot();
  const user = await addUserWithFavourites(server, [lot]);
  await signIn(page, user);

  await getCards(page).hover();
  await page.mouse.wheel(200, 0);
  await expect.poll(() => listFavouriteIds(user)).toEqual([]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getCards(page)).toBeVisible();
  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);
});

test("a visitor's heart asks for a sign-in, and is in Favourites afterwards", async ({ page, server }) => {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await page.goto('/');

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await submitCredentials(page, user);

  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await page.getByRole('tab', { name: 'Personal area' }).click();
  await expect(page.getByRole('heading', { name: '1 favourite' })).toBeVisible();
  await expect(getCards(page)).toContainText('Monza');
  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);
});

test('a cancelled sign-in drops its heart', async ({ page, server }) => {
  const [, user] = await Promise.all([server.addLot(), server.addUser()]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await getSignInDialog(page).getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Personal area' }).click();
  await page.getByRole('link', { name: 'Sign in or register' }).click();
  await submitCredentials(page, user);

  await expect(page.getByText('Tap the heart on any property')).toBeVisible();
});
