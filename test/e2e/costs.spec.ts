import { expect } from '@playwright/test';
import { goOffline } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT, selectFirstHome } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';

test.use(MID_FEBRUARY);

async function openLotScreen({ page, server }, screenName, fields = {}) {
  const lot = await server.addLot({ ...MONZA_FLAT, ...fields });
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

test('an unreadable amount hides the result instead of counting as zero', async ({ page, server }) => {
  const screen = await openLotScreen({ page, server }, 'costs');

  await fillField(page, 'Mortgage', '100k');

  await expect(screen).toContainText('To see the result, correct: Mortgage');
  await expect(screen).not.toContainText('Cash needed');
});

test('a shop cannot be bought as a first home', async ({ page, server }) => {
  const screen = await openLotScreen({ page, server }, 'costs', { category: 'commercial', subtype: 'shop' });

  await expect(screen).toContainText('Purchase taxes€12,250.00');
  await expect(page.getByRole('button', { name: /^Buying as/ })).toBeHidden();
});

test('a small budget is told how much is missing', async ({ page, server }) => {
  const screen = await openLotScreen({ page, server }, 'costs');

  await page.getByRole('tab', { name: 'Highest offer' }).click();
  await fillField(page, 'Your cash', '100000');

  await expect(screen).toContainText(/This lot is out of reach.*€11,525.76 short/);
  await expect(page.getByRole('button', { name: 'Save this limit' })).toBeHidden();
});

test('a plan with no stated deadline links to the notice and dates no advice', async ({ page, server }) => {
  const url = 'https://court.example/notice.pdf';
  await openLotScreen({ page, server }, 'plan', { offer_deadline_at: null, documents: [{ kind: 'notice', url }] });

  await expect(page.getByRole('link', { name: 'Open the sale notice' })).toHaveAttribute('href', url);
  await expect(page.getByRole('checkbox', { name: /February|March/ })).toHaveAccessibleName(
    /^Take part in the auction/,
  );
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
