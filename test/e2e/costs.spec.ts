import { expect } from '@playwright/test';
import { goOffline } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT, selectFirstHome } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';

test.use(MID_FEBRUARY);

async function openLotScreen({ page, server }, screenName) {
  const lot = await server.addLot(MONZA_FLAT);
  await page.goto(`/${screenName}/${lot.id}`);
  return page.getByRole('main');
}

test('the sheet charts the rounds and the prices nearby', async ({ page, server }) => {
  await server.addLots(Array(10).fill({ right_sold: 'whole', area_m2: 100, starting_price_eur: 187_000 }));

  const sheet = await openLotScreen({ page, server }, 'property');

  await expect(sheet.getByRole('img', { name: 'Starting prices, oldest first: €180,000; €135,000' })).toBeVisible();
  await expect(sheet).toContainText('as low as €101,250');
  await expect(sheet.getByRole('img', { name: 'This lot: €1,646/m². Median: €1,870/m².' })).toBeVisible();
  await expect(sheet).toContainText(/10 whole-ownership lots.*in Monza.*not market values/);
});

test('the calculator says what cash is due when', async ({ page, server }) => {
  const screen = await openLotScreen({ page, server }, 'costs');

  await selectFirstHome(page);
  await fillField(page, 'Mortgage', '108.000');

  await expect(screen).toContainText('Cash needed€29,818.76By 16 Mar, 13:00€13,516.00');
  await expect(screen).toContainText('16 Jul at the latest€16,302.76');
  await expect(screen).toContainText('€523.45 a month');
  await expect(screen).toContainText('rates of November 2026');
});

test('the slider answers the keyboard and the pointer', async ({ page, server }) => {
  const screen = await openLotScreen({ page, server }, 'costs');
  const slider = page.getByRole('slider', { name: 'Your offer' });
  await expect(screen).toContainText('it must be accepted');

  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '€134,000');
  await expect(screen).toContainText('it may be refused');

  await slider.dragTo(slider, { targetPosition: { x: 10, y: 24 } });
  await expect(screen).toContainText('This offer is void');
});

test.describe('on an offline touch screen', () => {
  test.use({ serviceWorkers: 'allow', hasTouch: true });

  test('a lot that was opened before still gets its costs', async ({ page, server }) => {
    const screen = await openLotScreen({ page, server }, 'property');
    await expect(screen).toContainText('Auction history');
    await goOffline(page);

    await page.getByRole('link', { name: 'What will it really cost?' }).tap();
    await page.getByRole('slider').tap({ position: { x: 47, y: 24 } });

    await expect(screen).toContainText('Price offered€101,250.00');
  });
});
