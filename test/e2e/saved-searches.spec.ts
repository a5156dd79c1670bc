import { runAlerts } from '@aste/server/alerts/run-alerts';
import { randomUUID } from 'node:crypto';
import { listSavedSearches, saveSearch } from '@aste/domain/api/saved-searches';
import { expect } from '@playwright/test';
import { openSignedIn, submitCredentials } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { getCards, openFilters } from '../support/search-page.ts';

async function openSavedSearch(page, server) {
  const user = await server.addUser();
  const body = { name: 'Plots', filters: { categories: ['land'] } };
  await user.call(saveSearch, { params: { id: randomUUID() }, body });
  await openSignedIn(page, user, '/personal?section=searches');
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

test('a search saved from Filters gets one mail for a new match, and none without one', async ({ page, server }) => {
  const user = await server.addUser();
  const listAlerts = () => server.mailbox.mails.filter(({ subject }) => subject === "New auctions for 'First home'");
  await openFilters(page);
  await page.getByLabel('Maximum price').fill('200000');
  await page.getByRole('button', { name: 'Save this search' }).click();
  await submitCredentials(page, user);
  await page.getByLabel('Search name').fill('First home');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Max €200,000' })).toBeVisible();

  await test.step('a matching lot is announced', async () => {
    const [match, other] = await server.addLots([{ starting_price_eur: 150_000 }, { starting_price_eur: 250_000 }]);
    await runAlerts(server.services);

    expect(listAlerts()).toMatchObject([{ recipient: user.email, text: expect.stringContaining(match.id) }]);
    expect(listAlerts()[0].text).not.toContain(other.id);
    expect((await user.call(listSavedSearches)).items).toMatchObject([{ last_alert_at: expect.any(String) }]);
  });

  await test.step('a run with no new lot sends nothing', async () => {
    await runAlerts(server.services);

    expect(listAlerts()).toHaveLength(1);
  });

  await test.step('the link in the mail switches the alert off', async () => {
    await page.goto(`/unsubscribe#token=${await server.waitForLinkToken(user.email, '/unsubscribe')}`);
    await page.getByRole('button', { name: 'Turn off this alert' }).click();

    await expect(page.getByText('Alerts for “First home” are off')).toBeVisible();
    expect((await user.call(listSavedSearches)).items).toMatchObject([{ alerts_on: false }]);
  });
});
