import path from 'node:path';
import { loadDemoCatalogue } from '@aste/dev/catalogue/load-demo-catalogue';
import { addDemoUser } from '@aste/dev/demo-user';
import { addDemoRequests } from '@aste/dev/staff/demo-requests';
import { addDemoStaff } from '@aste/dev/staff/demo-staff';
import { createSearchParams, DEFAULT_SORT, formatSearchQuery } from '@aste/domain/search-url';
import { expect } from '@playwright/test';
import { MID_FEBRUARY } from '../support/bidding.ts';
import { test } from '../support/staff-page.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const HOMES_SEARCH = {
  filters: {
    places: [{ level: 'province', name: 'Monza e della Brianza', code: 'MB' }],
    categories: ['residential'],
    price_min: 100_000,
    date_from: '2027-03-18',
  },
  polygon: null,
};
const STABLE_INTERVAL_MS = 3000;
const PHONE_ROW_STYLE = `
  body { display: flex; gap: 32px; width: max-content; margin: 0; padding: 40px; background: #e2ded6 }
  img { width: 390px; border-radius: 28px; box-shadow: 0 4px 24px rgb(16 21 23 / 0.15) }`;

// The demo catalogue follows the date, so a fixed date gives the same lots on each run.
test.use(MID_FEBRUARY);

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left } = image.getBoundingClientRect();
    return image.complete || top >= innerHeight || left >= innerWidth;
  });
}

/** The map signals nothing to the page when its tiles are drawn, so this waits for the pixels to stop changing. */
async function captureScreen(page, options) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(areVisibleImagesLoaded);
  let previousImage;
  let image = await page.screenshot(options);
  do {
    await page.waitForTimeout(STABLE_INTERVAL_MS);
    previousImage = image;
    image = await page.screenshot(options);
  } while (!image.equals(previousImage));
  await expect(page.getByRole('alert')).toHaveCount(0);
  return image;
}

function getOutputOptions(name) {
  return { path: path.join(OUTPUT_DIRECTORY, `${name}.webp`), quality: 82 };
}

function getCards(page) {
  return page.getByRole('link', { name: /Prezzo base/ });
}

async function searchHomes(page) {
  await page.goto(`/${formatSearchQuery(createSearchParams({ search: HOMES_SEARCH, sort: DEFAULT_SORT }))}`);
  await expect(getCards(page).first()).toContainText('(MB)');
}

/** On a busy machine the map's request can time out while the server draws the demo photos. */
async function waitForMarkers(page) {
  const retryButton = page.getByRole('button', { name: 'Riprova' });
  const marker = page.getByRole('button', { name: /^Asta da|aste: ingrandisci/ }).first();
  await expect(marker.or(retryButton)).toBeAttached();
  if (await retryButton.isVisible()) await retryButton.click();
  await expect(marker).toBeAttached();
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
