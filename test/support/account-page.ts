import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import { expect } from '@playwright/test';

export function getSignInDialog(page) {
  return page.getByRole('dialog', { name: 'Sign in or register' });
}

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitCredentials(page, { email, password }, buttonName = 'Sign in') {
  const dialog = getSignInDialog(page);
  await dialog.getByLabel('E-mail').fill(email);
  await dialog.getByLabel('Password', { exact: true }).fill(password);
  await dialog.getByRole('button', { name: buttonName }).click();
}

/** Signs in through the form, and ends in the personal area. */
export async function signIn(page, user) {
  await page.goto('/personal');
  await page.getByRole('link', { name: 'Sign in or register' }).click();
  await submitCredentials(page, user);
  await expect(page.getByRole('tab', { name: 'Favourites' })).toBeVisible();
}

/** Adds a user who has each of `lots` as a favourite. */
export async function addUserWithFavourites(server, lots) {
  const user = await server.addUser();
  for (const { id } of lots) await user.call(addFavourite, { params: { id } });
  return user;
}

export async function listFavouriteIds(user) {
  return (await user.call(listFavourites)).items.map(({ property_id }) => property_id);
}

export function listCacheKeys(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('aste'));
    return waitForResult(database.transaction('cache_entry').objectStore('cache_entry').getAllKeys());
  });
}

/** Cuts the network once the service worker can serve the app. The test needs `serviceWorkers: 'allow'`. */
export async function goOffline(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await page.context().setOffline(true);
}
