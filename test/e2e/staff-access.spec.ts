import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { expectAccessible } from '../support/accessibility.ts';
import { clickButton, submitDialog, test } from '../support/staff-page.ts';

test('a link opened without a session leads there after sign-in', async ({ page, member }) => {
  await page.context().clearCookies();
  await page.goto('/staff/requests');
  await page.getByLabel('E-mail').fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await page.getByLabel('Verification code').fill('wrong');
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail, password or code');

  await page.getByLabel('Verification code').fill(member.generateCode());
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('an invited member enrols, gets recovery codes and has no admin pages', async ({ page, server }) => {
  await page.goto('/staff/members');
  await clickButton(page, 'Invite');
  await page.getByLabel('E-mail').fill('luca@example.test');
  await submitDialog(page, 'Invite');
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await page.goto(`/staff/invitation#token=${await server.waitForLinkToken('luca@example.test', '/staff/invitation')}`);
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('New password').fill('una frase lunga e mia');
  await page
    .getByLabel('Verification code')
    .fill(new TOTP({ secret: await page.getByRole('code').innerText() }).generate());
  await clickButton(page, 'Activate');
  await expect(page.getByRole('listitem')).toHaveCount(10);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'I have saved them' }).click();

  await expect(page.getByRole('link', { name: 'luca@example.test' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Members' })).toBeHidden();
});
