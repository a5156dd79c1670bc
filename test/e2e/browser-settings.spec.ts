import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';
import { waitForFrames } from '../support/wait-for-frames.ts';

test.describe('with the font size at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test.beforeEach(async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  });

  test('text doubles, and a price grows only as far as it fits on one line', async ({ page, server }) => {
    await server.addLot({ starting_price_eur: 12_345_678.91 });
    await page.goto('/');

    await expect(getCards(page).getByText('Apartment · Monza')).toHaveCSS('font-size', '32px');
    const lineCount = await page.getByText('€12,345,678.91').evaluate((price) => {
      const range = document.createRange();
      range.selectNodeContents(price);
      return range.getClientRects().length;
    });
    const { x, width } = await page.getByText('€12,345,678.91').boundingBox();
    expect(lineCount).toBe(1);
    expect(x + width).toBeLessThan(304);
  });
});

test('a change of theme together with a change of size reaches the whole screen', async ({ page, server }) => {
  await server.addLots(Array.from({ length: 8 }, () => ({})));
  await page.goto('/');
  await expect(getCards(page).first()).toBeVisible();

  await Promise.all([page.setViewportSize({ width: 820, height: 1000 }), page.emulateMedia({ colorScheme: 'dark' })]);

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(16, 21, 23)');
  await expect(getCards(page).first()).toHaveCSS('background-color', 'rgb(26, 33, 36)');
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`with prefers-reduced-motion: ${reducedMotion}, a dialog runs ${expectedCount} animation`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await page.evaluate(() => {
      window.animationCount = 0;
      document.addEventListener('animationstart', () => (window.animationCount += 1));
    });

    await page.getByRole('button', { name: /^Sort by/ }).click();

    await expect(page.getByRole('dialog')).toBeVisible();
    await waitForFrames(page);
    await expect.poll(() => page.evaluate(() => window.animationCount)).toBe(expectedCount);
  });
}
