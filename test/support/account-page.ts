import { logIn } from '@aste/domain/api/auth';
import { buildPath } from '@aste/domain/api/contract';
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

/** Opens `path` in a browser where `user` signed in earlier. */
export async function openSignedIn(page, { email, password }, path) {
  // With this header the server puts the refresh token in a cookie, which `page` shares.
  const headers = { 'sec-fetch-site': 'same-origin' };
  const response = await page.request.post(buildPath(logIn), { headers, data: { email, password } });
  await page.addInitScript(
    (account) => (localStorage.account ??= JSON.stringify(account)),
    (await response.json()).account,
  );
  await page.goto(path);
}

/** Opens the personal area of `user`, and waits for the favourites. */
export async function signIn(page, user) {
  await openSignedIn(page, user, '/personal');
  await expect(page.getByRole('heading', { name: /^(No|\d+) favourite/ })).toBeVisible();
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
