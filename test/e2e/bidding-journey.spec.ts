import { expect } from '@playwright/test';
import { submitCredentials } from '../support/account-page.ts';
import { fillField, MID_FEBRUARY, MONZA_FLAT, selectFirstHome } from '../support/bidding.ts';
import { test } from '../support/fixtures.ts';
import { applyFilters, getCards, openFilters, selectPlace } from '../support/search-page.ts';

test.use(MID_FEBRUARY);

test('a buyer with 150,000 gets from "near Monza" to a dated plan', async ({ page, server }) => {
  const user = await server.addUser();
  await server.addLots([{ ...MONZA_FLAT, city: 'Lissone' }, { starting_price_eur: 400_000 }, { city: 'Palermo' }]);

  await openFilters(page);
  await selectPlace(page, 'Monza', 'Monza (MB) · City');
  await page.getByRole('checkbox', { name: '10 km' }).click();
  await page.getByRole('textbox', { name: /max.*price|price.*max/i }).fill('150000');
  await applyFilters(page);
  await expect(getCards(page)).toHaveCount(1);
  await getCards(page).click();

  await page.getByRole('link', { name: 'What will it really cost?' }).click();
  await page.getByRole('tab', { name: 'Highest offer' }).click();
  await fillField(page, 'Your cash', '42000');
  await fillField(page, 'Mortgage', '108000');
  await fillField(page, 'To keep aside', '5000');
  await selectFirstHome(page);
  await expect(page.getByRole('main')).toContainText('up to€142,0007 raises of €1,000');

  await page.getByRole('button', { name: 'Save this limit' }).click();
  await submitCredentials(page, user);

  await expect(page.getByRole('link', { name: 'Limit €142,000' })).toBeVisible();
  for (const name of [
    'Pay the deposit · Tuesday 9 March · At least €13,500',
    'Send your offer · Tuesday 16 March · Court date · By 13:00',
    'If you win, pay the balance · Friday 16 July · At the latest',
  ]) {
    await expect(page.getByRole('checkbox', { name })).toBeVisible();
  }
});
