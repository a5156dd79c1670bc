import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

const NOW_MS = Date.parse('2027-02-15T08:00:00Z');
const COUNTDOWN = /\d\d:\d\d:\d\d/;

test.use({ serverOptions: { now: () => new Date(NOW_MS) } });

test('a sale 5 seconds away counts down and then shows "Auction held"', async ({ page, server }) => {
  const lot = await server.addLot({ auction_at: new Date(NOW_MS + 5000) });
  await page.clock.setFixedTime(NOW_MS);
  await page.goto(`/property/${lot.id}`, { waitUntil: 'networkidle' });
  await expect(page.getByRole('timer')).toHaveText('00:00:05');

  await page.clock.setFixedTime(NOW_MS + 4000);
  await expect(page.getByRole('timer')).toHaveText('00:00:01');

  await page.clock.setFixedTime(NOW_MS + 5000);
  await expect(page.getByText('Auction held', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getCards(page)).not.toContainText('Auction in');
});

test('a tick of the clock changes only the text of the countdowns', async ({ page, server }) => {
  await server.addLots([{ auction_at: '2027-02-15T15:00:00Z' }, { auction_at: '2027-02-15T16:00:00Z' }]);
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(getCards(page).first()).toContainText(COUNTDOWN);

  const changedTexts = await page.evaluate(async () => {
    const { promise, resolve } = Promise.withResolvers();
    new MutationObserver((records) => {
      if (records.some(({ type }) => type === 'characterData')) resolve(records);
    }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    return (await promise).map(({ target }) => target.textContent);
  });

  const countdown = expect.stringMatching(/^Auction in [\d:]+$/);
  expect(changedTexts).toEqual([countdown, countdown]);
});

test("a countdown of seconds is in no live region and no link's name", async ({ page, server }) => {
  const lot = await server.addLot({ auction_at: '2027-02-15T15:00:00Z' });
  const liveRegions = page.locator('[aria-live], [role=alert], [role=status]');

  for (const path of ['/', `/property/${lot.id}`]) {
    await page.goto(path);
    await expect(page.getByText(COUNTDOWN).first()).toBeVisible();
    await expect(liveRegions.filter({ hasText: COUNTDOWN })).toHaveCount(0);
    await expect(page.getByRole('link', { name: COUNTDOWN })).toHaveCount(0);
  }
});
