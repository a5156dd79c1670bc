import { listSavedSearches } from '@aste/domain/api/saved-searches';
import { runAlerts } from '@aste/server/alerts/run-alerts';
import { expect } from '@playwright/test';
import { submitCredentials } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';
import { openFilters } from '../support/search-page.ts';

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

  await test.step('check 8: a matching lot is announced', async () => {
    const [match, other] = await server.addLots([{ starting_price_eur: 150_000 }, { starting_price_eur: 250_000 }]);
    await runAlerts(server.services);

    expect(listAlerts()).toMatchObject([{ recipient: user.email, text: expect.stringContaining(match.id) }]);
    expect(listAlerts()[0].text).not.toContain(other.id);
    expect((await user.call(listSavedSearches)).items).toMatchObject([{ last_alert_at: expect.any(String) }]);
  });

  await test.step('check 9: a run with no new lot sends nothing', async () => {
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
