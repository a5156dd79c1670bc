import { randomUUID } from 'node:crypto';
import { listSavedSearches, saveSearch } from '@aste/domain/api/saved-searches';
import { expect } from '@playwright/test';
import { signIn } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { getCards } from '../support/search-page.ts';

async function openSavedSearch(page, server) {
  const user = await server.addUser();
  const body = { name: 'Plots', filters: { categories: ['land'] } };
  await user.call(saveSearch, { params: { id: randomUUID() }, body });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Searches' }).click();
  return user;
}

test('a saved search shows its summary and runs on a tap', async ({ page, server }) => {
  await server.addLots([{ category: 'land', subtype: 'land', city: 'Lissone' }, {}]);
  await openSavedSearch(page, server);

  await page.getByRole('link', { name: 'Plots' }).getByText('All of Italy · Land').click();

  await expect(getCards(page)).toHaveText([/Lissone/]);
});

test('switching alerts off and renaming keep the rest of a search', async ({ page, server }) => {
  const user = await openSavedSearch(page, server);

  await page.getByRole('switch', { name: 'E-mail alerts' }).click();
  await page.getByRole('button', { name: 'Rename or delete Plots' }).click();
  await page.getByLabel('Search name').fill('<b>Orti</b>');
  await page.getByRole('button', { name: 'Rename', exact: true }).click();

  await expect(page.getByRole('link', { name: '<b>Orti</b>' })).toBeVisible();
  const { items } = await user.call(listSavedSearches);
  expect(items).toMatchObject([{ name: '<b>Orti</b>', alerts_on: false, filters: { categories: ['land'] } }]);
});

test('deleting the last search leaves a prompt to save one from Filters', async ({ page, server }) => {
  const user = await openSavedSearch(page, server);

  await page.getByRole('button', { name: 'Rename or delete Plots' }).click();
  await page.getByRole('button', { name: 'Delete search' }).click();

  await expect(page.getByRole('link', { name: 'Open Filters' })).toBeVisible();
  expect((await user.call(listSavedSearches)).items).toEqual([]);
});
