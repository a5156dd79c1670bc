import { randomUUID } from 'node:crypto';
import { getPhotoPath } from '@aste/dev/photos/scenes';
import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { saveSearch } from '@aste/domain/api/saved-searches';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility.ts';
import { addUserWithFavourites, signIn } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';

const LOT = {
  ...MONZA_FLAT,
  description: 'Appartamento al secondo piano, con balcone e cantina.',
  photos: [getPhotoPath('villa', 0), getPhotoPath('villa', 1)],
  documents: [{ kind: 'notice', url: 'https://court.example/notice.pdf' }],
};

test.use(MID_FEBRUARY);

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query reports its change in the next frame, and React renders after it.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function checkBothThemes(page, description) {
  await expectAccessible(page, { description });
  await setColorScheme(page, 'dark');
  await expectAccessible(page, { description: `${description}, dark`, runOnly: ['color-contrast'] });
  await setColorScheme(page, 'light');
}

async function checkScreen(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeAttached();
  await checkBothThemes(page, path);
}

/** Changes the route without loading the app again, which takes longer than the checks of a screen. */
async function checkNextScreen(page, path) {
  const previousTitle = await page.title();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page).not.toHaveTitle(previousTitle);
  await checkBothThemes(page, path);
}

/** Clicks a control, and checks the state that it leads to. */
async function checkAfterClick(page, role, name) {
  await page.getByRole(role, { name }).last().click();
  await checkBothThemes(page, `after "${name}"`);
}

async function checkDialog(page, buttonName) {
  await checkAfterClick(page, 'button', buttonName);
  await page.getByRole('button', { name: 'Close' }).last().click();
}

test('the list, the filters and the map pass axe', async ({ page, server }) => {
  await server.addLot(LOT);

  await checkScreen(page, '/');
  await checkDialog(page, 'Sort by');
  await page.getByRole('link', { name: /^Filters/ }).click();
  await fillField(page, 'Minimum price', 'abc');
  await fillField(page, 'City, province or region', 'Monza');
  await checkAfterClick(page, 'button', 'More filters');
  await page.goto('/map');
  await checkAfterClick(page, 'button', 'Draw area');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await checkAfterClick(page, 'button', 'Auction from');
});

test('a map of lots that are close together passes axe', async ({ page, server }) => {
  await server.addLots(Array.from({ length: 40 }, (_, index) => ({ lng: 9 + index / 8, lat: 45.5 - index / 10 })));
  await page.goto('/map');
  await expect(page.getByRole('button', { name: /zoom in$/ }).first()).toBeVisible();

  await checkBothThemes(page, 'clusters');
});

test('the sheet and its dialogs pass axe', async ({ page, server }) => {
  const lot = await server.addLot(LOT);

  await checkScreen(page, `/property/${lot.id}`);
  await checkDialog(page, 'Open photo 1');
  await checkDialog(page, 'What does it mean?');
});

test('the desktop layouts pass axe, as does a dialog over a dialog', async ({ page, server }) => {
  await server.addLot(LOT);
  await page.setViewportSize({ width: 1440, height: 900 });

  await checkScreen(page, '/');
  await checkAfterClick(page, 'link', 'Starting price');
  await page.getByRole('link', { name: 'Contact a specialist' }).click();
  await fillField(page, 'Message', 'Hello');
  await checkDialog(page, 'Close');
});

test('the calculator and the plan pass axe', async ({ page, server }) => {
  const lot = await server.addLot(LOT);

  await checkScreen(page, `/costs/${lot.id}`);
  await checkDialog(page, 'Buying as');
  await checkDialog(page, 'Change the assumptions');
  await page.getByRole('tab', { name: 'Highest offer' }).click();
  await fillField(page, 'Your cash', '160000');
  await checkBothThemes(page, 'highest offer');
  await checkScreen(page, `/plan/${lot.id}`);
});

test("a visitor's forms pass axe, with their errors", async ({ page }) => {
  await checkScreen(page, '/personal');
  await checkAfterClick(page, 'link', 'Sign in or register');
  await checkAfterClick(page, 'button', 'Forgot your password?');
  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await page.getByRole('tab', { name: 'Register' }).click();
  await checkAfterClick(page, 'button', 'Create account');
  await checkDialog(page, 'How we handle your data');
  await page.goto('/contact');
  await checkAfterClick(page, 'button', 'Send request');
});

test('the reading pages, mailed links and not-found page pass axe', async ({ page }) => {
  const mailedPaths = ['/verify-email', '/reset-password', '/unsubscribe'].map((path) => `${path}#token=expired`);

  await checkScreen(page, '/guide');
  for (const path of ['/privacy', '/about', ...mailedPaths]) await checkNextScreen(page, path);
  await checkScreen(page, '/unknown');
});

test('the personal area passes axe, online and offline', async ({ page, server }) => {
  const lot = await server.addLot(LOT);
  const user = await addUserWithFavourites(server, [lot]);
  const params = { id: randomUUID() };
  await user.call(saveSearch, { params, body: { name: 'Plots', filters: { categories: ['land'] } } });
  await user.call(sendContactRequest, { params, body: { property_id: lot.id, message: 'Is the flat vacant?' } });
  await signIn(page, user);

  for (const path of ['/save-search', '/requests', `/requests/${params.id}`, `/note/${lot.id}`, '/personal']) {
    await checkNextScreen(page, path);
  }
  const calendarSwitch = page.getByRole('switch', { name: 'Calendar of deadlines' });
  await calendarSwitch.click();
  await expect(calendarSwitch).toBeChecked();
  await checkAfterClick(page, 'switch', 'Calendar of deadlines');
  await page.getByRole('button', { name: 'Close' }).click();
  await checkAfterClick(page, 'tab', 'Searches');
  await checkDialog(page, 'Rename or delete');
  await page.context().setOffline(true);
  await checkAfterClick(page, 'tab', /^Search$/);
});

test('the account screens pass axe', async ({ page, server }) => {
  await signIn(page, await server.addUser({ isVerified: false }));

  await checkScreen(page, '/account');
  for (const buttonName of ['Phone', 'Change password']) await checkDialog(page, buttonName);
  await checkScreen(page, '/delete-account');
});
