import { endOtherSessions } from '@aste/domain/api/sessions';
import { expect } from '@playwright/test';
import {
  addUserWithFavourites,
  listCacheKeys,
  listFavouriteIds,
  signIn,
  submitCredentials,
} from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

/** Signs in, and opens the list with one lot on it. */
async function openListSignedIn(page, server) {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Search', exact: true }).click();
  await expect(getCards(page)).toBeVisible();
  return { lot, user };
}

async function openSecondTab(context) {
  const tab = await context.newPage();
  await Promise.all([tab.waitForResponse('**/api/v1/favourites'), tab.goto('/personal')]);
  await expect(tab.getByText('No favourites yet')).toBeVisible();
  return tab;
}

test('a refresh that gets no response signs nobody out', async ({ page, server }) => {
  await signIn(page, await addUserWithFavourites(server, [await server.addLot()]));
  await expect(getCards(page)).toBeVisible();
  await page.route('**/auth/refresh', (route) => route.abort());

  await page.reload();
  // One for the list, and one for the settings under it.
  await expect(page.getByText("Can't reach server, retry")).toHaveCount(2);
  await expect(page.getByText(/^Saved on/)).toBeVisible();
  await page.unroute('**/auth/refresh');
  await page.getByRole('button', { name: 'Retry' }).first().click();

  await expect(page.getByText(/^Saved on/)).toBeHidden();
  await expect(getCards(page)).toBeVisible();
});

test('a heart queued before the session ended is sent when the same user signs in', async ({ page, server }) => {
  const { lot, user } = await openListSignedIn(page, server);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await user.call(endOtherSessions, { body: { current_password: user.password } });
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has expired')).toBeVisible();

  await submitCredentials(page, user);

  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);
});

test('a second tab shares hearts and the sign-out', async ({ page, context, server }) => {
  const { lot, user } = await openListSignedIn(page, server);
  const secondTab = await openSecondTab(context);

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(getCards(secondTab)).toBeVisible();
  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);

  await secondTab.getByRole('link', { name: 'Account and settings' }).click();
  await secondTab.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  await expect.poll(() => listCacheKeys(page)).toEqual([]);
  expect(await context.cookies()).toEqual([]);
});

test('two tabs refresh the session one at a time', async ({ page, context, server }) => {
  await signIn(page, await server.addUser());
  const secondTab = await openSecondTab(context);
  await context.setOffline(true);
  for (const tab of [page, secondTab]) await expect(tab.getByText('Offline – showing saved data')).toBeVisible();
  await server.db.deleteFrom('session_token').where('kind', '=', 'access').execute();
  const heldRoutes = [];
  await context.route('**/auth/refresh', (route) => heldRoutes.push(route));

  await context.setOffline(false);

  const listWaitingLocks = () =>
    page.evaluate(async () => (await navigator.locks.query()).pending.map(({ name }) => name));
  await expect.poll(listWaitingLocks).toContain('tokens');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect.poll(() => heldRoutes.length).toBe(2);
});
