import { readFile } from 'node:fs/promises';
import { getAccount } from '@aste/domain/api/account';
import { logIn } from '@aste/domain/api/auth';
import { expect } from '@playwright/test';
import {
  addUserWithFavourites,
  listCacheKeys,
  openSignedIn,
  signIn,
  submitCredentials,
} from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';

const NEW_PASSWORD = 'quattro cani in giardino';

test('a new user registers, asks for another link and confirms the address with it', async ({ page, server }) => {
  const email = 'giulia@example.test';
  await page.goto('/personal');
  await page.getByRole('link', { name: 'Sign in or register' }).click();
  await page.getByRole('tab', { name: 'Register' }).click();
  await submitCredentials(page, { email, password: 'password123' }, 'Create account');
  await expect(page.getByRole('alert')).toContainText('too common');
  await submitCredentials(page, { email, password: NEW_PASSWORD }, 'Create account');

  await page.getByRole('button', { name: 'Resend the link' }).click();
  await page.goto(`/verify-email#token=${await server.waitForLinkToken(email, '/verify-email', 1)}`);

  await expect(page.getByText('Address confirmed')).toBeVisible();
  await page.getByRole('button', { name: 'Open the personal area' }).click();
  await expect(page.getByText('Tap the heart on any property')).toBeVisible();
  await expect(page.getByText('Confirm your e-mail')).toBeHidden();
});

test('a forgotten password is replaced through the mailed link', async ({ page, server }) => {
  const { email } = await server.addUser();
  await page.goto('/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();

  await page.goto(`/reset-password#token=${await server.waitForLinkToken(email, '/reset-password')}`);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitCredentials(page, { email, password: NEW_PASSWORD });

  await page.getByRole('tab', { name: 'Personal area' }).click();
  await expect(page.getByRole('tab', { name: 'Favourites' })).toBeVisible();
});

test('the account screen changes phone, password and language, and exports the data', async ({ page, server }) => {
  const user = await server.addUser();
  await openSignedIn(page, user, '/account');

  await test.step('language', async () => {
    await page.getByRole('radio', { name: 'Italiano' }).click();
    await expect.poll(() => user.call(getAccount)).toMatchObject({ language: 'it' });
    await page.getByRole('radio', { name: 'English' }).click();
  });

  await test.step('phone', async () => {
    await page.getByRole('button', { name: 'Phone' }).click();
    await page.getByLabel('Phone (optional)').fill('333 123 4567');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('button', { name: 'Phone · +393331234567' })).toBeVisible();
  });

  await test.step('password', async () => {
    await page.getByRole('button', { name: 'Change password' }).click();
    await page.getByLabel('Current password').fill(user.password);
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Password changed')).toBeVisible();
    expect((await server.send(logIn, { body: { email: user.email, password: NEW_PASSWORD } })).status).toBe(200);
  });

  await test.step('export', async () => {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export my data' }).click();
    const { account } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(account.email).toBe(user.email);
  });
});

test('deleting the account signs out, wipes the device and invalidates the credentials', async ({ page, server }) => {
  const user = await addUserWithFavourites(server, [await server.addLot()]);
  await signIn(page, user);
  await expect.poll(() => listCacheKeys(page)).toContain(`favourites:${user.id}`);
  await page.getByRole('link', { name: 'Account and settings' }).click();
  await page.getByRole('link', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete permanently' });
  await expect(deleteButton).toBeDisabled();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await deleteButton.click();

  await expect(page.getByRole('heading', { name: 'Personal area' })).toBeVisible();
  expect(await listCacheKeys(page)).toEqual([]);
  expect(JSON.stringify(await page.context().storageState())).not.toContain(user.email);
  await page.getByRole('link', { name: 'Sign in or register' }).click();
  await submitCredentials(page, user);
  await expect(page.getByRole('alert')).toHaveText('Incorrect e-mail or password');
});

test('/delete-account works as a plain address, and takes ELIMINA', async ({ page, server }) => {
  const user = await server.addUser();
  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Sign in to delete your account' }).click();
  await submitCredentials(page, user);

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('elimina');
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  expect(await server.db.selectFrom('account').select('id').execute()).toEqual([]);
});
