import { getPhotoPath } from '@aste/dev/photos/scenes';
import { listContactRequests } from '@aste/domain/api/contact-requests';
import { expect } from '@playwright/test';
import { listFavouriteIds } from '../support/account-page.ts';
import { MID_FEBRUARY, MONZA_FLAT } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';
import { getApplyButton, getCards } from '../support/search-page.ts';

const MAX_TAB_COUNT = 60;

test.use(MID_FEBRUARY);

function containsFocus(locator) {
  return locator.evaluate((element) => element.contains(document.activeElement));
}

async function tabTo(control) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await containsFocus(control)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${control}`);
}

async function activateControl(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function typeInField(page, label, text) {
  await tabTo(page.getByLabel(label, { exact: true }));
  await page.keyboard.insertText(text);
}

async function typeCredentials(page, { email, password }) {
  await typeInField(page, 'E-mail', email);
  await typeInField(page, 'Password', password);
  await page.keyboard.press('Enter');
}

test('the keyboard filters, opens a sheet, and saves it through the sign-in', async ({ page, server }) => {
  const [lot] = await server.addLots([MONZA_FLAT, { category: 'land', subtype: 'land' }, { city: 'Palermo' }]);
  const user = await server.addUser();
  await page.goto('/');

  await activateControl(page.getByRole('link', { name: /^Filters/ }));
  await typeInField(page, 'City, province or region', 'Monza');
  await activateControl(page.getByRole('button', { name: 'Monza (MB) · City' }));
  await activateControl(page.getByRole('checkbox', { name: 'Residential' }), 'Space');
  await activateControl(getApplyButton(page));
  await expect(getCards(page)).toHaveCount(1);
  await activateControl(getCards(page));
  await expect(page.getByRole('heading', { name: MONZA_FLAT.title })).toBeVisible();
  await activateControl(page.getByRole('button', { name: 'Add to favourites' }));
  await typeCredentials(page, user);

  await expect.poll(() => listFavouriteIds(user)).toEqual([lot.id]);
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeFocused();
});

test('the keyboard sends a request from a desktop sheet', async ({ page, server }) => {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(`/property/${lot.id}`);

  await activateControl(page.getByRole('link', { name: 'Contact a specialist' }));
  await typeInField(page, 'Message', 'Is the flat vacant?');
  await activateControl(page.getByRole('button', { name: 'Send request' }));
  await typeCredentials(page, user);

  await expect(page.getByText('Request sent')).toBeVisible();
  expect((await user.call(listContactRequests)).items).toMatchObject([{ message: 'Is the flat vacant?' }]);
});

test('the keyboard finds the highest offer', async ({ page, server }) => {
  await page.goto(`/property/${(await server.addLot(MONZA_FLAT)).id}`);

  await activateControl(page.getByRole('link', { name: 'What will it really cost?' }));
  await activateControl(page.getByRole('tab', { name: 'Highest offer' }), 'Space');
  await typeInField(page, 'Your cash', '150000');
  await activateControl(page.getByRole('button', { name: /^Buying as/ }));
  await activateControl(page.getByRole('radio', { name: 'First home' }), 'Space');

  await expect(page.getByRole('main')).toContainText('up to€145,000');
});

for (const { name, role, width } of [
  { name: 'Sort by', role: 'button', width: 390 },
  { name: 'Add to favourites', role: 'button', width: 390 },
  { name: 'Filters', role: 'link', width: 820 },
]) {
  test(`the dialog of "${name}" holds the focus until Escape returns it, at ${width} px`, async ({ page, server }) => {
    await server.addLot();
    await page.setViewportSize({ width, height: 844 });
    await page.goto('/');
    const opener = page.getByRole(role, { name });
    const dialog = page.getByRole('dialog');

    await activateControl(opener);
    await expect.poll(() => containsFocus(dialog)).toBe(true);
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Shift+Tab');
    expect(await containsFocus(dialog)).toBe(true);
    await page.keyboard.press('Escape');

    await expect(opener).toBeFocused();
  });
}

test('the focus ring shows on a photo, on a disc and on a filled button', async ({ page, server }) => {
  await page.goto(`/property/${(await server.addLot({ photos: [getPhotoPath('villa', 0)] })).id}`);

  for (const label of ['Share', 'Open photo 1/1', 'Contact a specialist']) {
    const control = page.getByLabel(label);
    const { x, y, height } = await control.boundingBox();
    const leftEdge = { x: Math.max(0, x - 4), y: y + height / 2, width: 12, height: 1 };
    await tabTo(control);
    await expect(control).toHaveCSS('outline-width', '2px');
    const focusedPixels = await page.screenshot({ clip: leftEdge });
    await control.blur();

    expect.soft(focusedPixels.equals(await page.screenshot({ clip: leftEdge })), label).toBe(false);
  }
});
