import { updateAccount } from '@aste/domain/api/account-settings';
import { expect } from '@playwright/test';
import { signIn } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';

test('a 20-character message from a sheet appears in My requests as sent', async ({ page, server }) => {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await user.call(updateAccount, { body: { phone: '333 123 4567' } });
  await signIn(page, user);
  await page.goto(`/property/${lot.id}`);

  await page.getByRole('link', { name: 'Contact a specialist' }).click();
  await expect(page.getByLabel('Phone (optional)')).toHaveValue('+393331234567');
  await page.getByLabel('Message').fill('Is the flat vacant ?');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('link', { name: 'My requests' }).click();

  await expect(page.getByRole('link', { name: /^Sent.*Monza \(MB\)/ })).toContainText('Is the flat vacant ?');
});
