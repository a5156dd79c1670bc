import path from 'node:path';
import { loadDemoCatalogue } from '@aste/dev/catalogue/load-demo-catalogue';
import { addDemoUser } from '@aste/dev/demo-user';
import { addDemoRequests } from '@aste/dev/staff/demo-requests';
import { addDemoStaff } from '@aste/dev/staff/demo-staff';
import { expect } from '@playwright/test';
import { MID_FEBRUARY } from '../support/bidding.ts';
import { test } from '../support/staff-page.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
/** Map tiles and photos fade in after their requests end, and signal nothing to the page. */
const FADE_DURATION_MS = 2500;
const PHONE_ROW_STYLE = `
  body { display: flex; gap: 32px; width: max-content; margin: 0; padding: 40px; background: #e2ded6 }
  img { width: 390px; border-radius: 28px; box-shadow: 0 4px 24px rgb(16 21 23 / 0.15) }`;

// The demo catalogue follows the date, so a fixed date gives the same lots on each run.
test.use(MID_FEBRUARY);

async function captureScreen(page, options) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(FADE_DURATION_MS);
  return page.screenshot(options);
}

function getOutputOptions(name) {
  return { path: path.join(OUTPUT_DIRECTORY, `${name}.webp`), quality: 82 };
}

function getCards(page) {
  return page.getByRole('link', { name: /Prezzo base/ });
}

async function searchHomes(page) {
  await page.goto('/');
  await page.getByRole('link', { name: /^Filtri/ }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Comune, provincia o regione').fill('Monza');
  await dialog.getByRole('button', { name: /^Monza.*Provincia/ }).click();
  for (const name of ['Residenziale', 'Oltre 30 giorni']) await dialog.getByRole('checkbox', { name }).click();
  await dialog.getByLabel('Prezzo minimo').fill('100000');
  await dialog.getByRole('button', { name: /^Applica/ }).click();
  await expect(getCards(page).first()).toContainText('(MB)');
}

async function waitForMarkers(page) {
  await expect(page.getByRole('button', { name: /^Asta da|aste: ingrandisci/ }).first()).toBeAttached();
}

async function capturePhoneScreens(page) {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.goto('/map');
  await waitForMarkers(page);
  const map = await captureScreen(page);

  await searchHomes(page);
  const list = await captureScreen(page);

  await getCards(page).filter({ hasText: 'sulla stima', hasNotText: 'Nessuna foto' }).first().click();
  const costsLink = page.getByRole('link', { name: 'Quanto ti costa davvero?' });
  await expect(costsLink).toBeAttached();
  const sheet = await captureScreen(page);

  await costsLink.click();
  await expect(page.getByRole('slider')).toBeVisible();
  return [list, map, sheet, await captureScreen(page)];
}

test("writes the README's screenshots", async ({ page, server }) => {
  for (const addRecords of [loadDemoCatalogue, addDemoUser, addDemoStaff, addDemoRequests]) {
    await addRecords(server.services);
  }
  server.services.site.is_demo = true;

  const images = (await capturePhoneScreens(page)).map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(`<!doctype html><style>${PHONE_ROW_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot(getOutputOptions('phone'));

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await searchHomes(page);
  await waitForMarkers(page);
  await captureScreen(page, getOutputOptions('desktop'));

  await page.goto('/staff/lots');
  await expect(page.getByRole('row').nth(10)).toBeVisible();
  await captureScreen(page, getOutputOptions('back-office'));
});
