import { expect } from '@playwright/test';
import { addUserWithFavourites, listFavouriteIds, signIn } from '../support/account-page.ts';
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

test('sold and withdrawn favourites stay with a badge, and a deleted one goes quietly', async ({ page, server }) => {
  const [sold, withdrawn, deleted] = await server.addLots([{}, {}, {}]);
  const user = await addUserWithFavourites(server, [sold, withdrawn, deleted]);
  await server.updateLot(sold.id, { status: 'sold' });
  await server.updateLot(withdrawn.id, { status: 'withdrawn' });
  await server.updateLot(deleted.id, { deleted_at: new Date() });

  await signIn(page, user);

  await expect(getCards(page)).toHaveCount(2);
  await expect(getCards(page).getByText('Sold')).toBeVisible();
  await expect(getCards(page).getByText('Withdrawn')).toBeVisible();
});

test('a heart that the server refuses is rolled back with a notice', async ({ page, server }) => {
  const lot = await server.addLot();
  await signIn(page, await server.addUser());
  await page.getByRole('tab', { name: 'Search', exact: true }).click();
  await expect(getCards(page)).toBeVisible();
  await server.updateLot(lot.id, { deleted_at: new Date() });

  await page.getByRole('button', { name: 'Add to favourites' }).click();

  await expect(page.getByText('Favourite not saved: the listing is no longer available')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
});
