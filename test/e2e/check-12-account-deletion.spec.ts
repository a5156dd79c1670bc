import { expect } from '@playwright/test';
import { addUserWithFavourites, listCacheKeys, signIn, submitCredentials } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';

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
