import { addFavourite } from '@aste/domain/api/favourites';
import { expect } from '@playwright/test';
import { signIn } from '../support/account-page.ts';
import { clickButton, submitDialog, test } from '../support/staff-page.ts';

const GREY_BADGE_COLOR = 'rgb(238, 235, 229)';

test('a user sends a request, staff take it and reply, and the user reads the reply', async ({ page, server }) => {
  await signIn(page, await server.addUser());
  await page.goto('/contact');
  await page.getByRole('textbox', { name: 'Message' }).fill('How do I pay the deposit?');
  await clickButton(page, 'Send request');
  await expect(page.getByText('Request sent')).toBeVisible();

  await page.goto('/staff/requests');
  await page.getByRole('link', { name: 'General question' }).click();
  await clickButton(page, 'Take request');
  await expect(page.getByText('In progress')).toBeVisible();
  await page.getByLabel('Your reply').fill('By bank transfer, before the deadline.');
  await clickButton(page, 'Send reply');
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await page.getByRole('link', { name: 'Back' }).click();
  await clickButton(page, 'Answered');
  await expect(page.getByRole('link', { name: 'General question' })).toBeVisible();

  await page.goto('/requests');
  await page.getByRole('link', { name: /Answered/ }).click();
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toBeVisible();
  await expect(page.getByText('By bank transfer, before the deadline.').last()).toBeVisible();
});

test('a lot that staff mark as sold turns grey in Favourites', async ({ page, server }) => {
  const [user, { id }] = [await server.addUser(), await server.addLot()];
  await user.call(addFavourite, { params: { id } });
  await signIn(page, user);

  await page.goto(`/staff/lots/${id}`);
  await clickButton(page, 'Record outcome');
  await page.getByRole('combobox', { name: 'Outcome' }).click();
  await page.getByRole('option', { name: 'Sold' }).click();
  await page.getByLabel('Sale price').fill('142.500');
  await submitDialog(page, 'Save');
  await expect(page.getByText('€142,500')).toBeVisible();

  await page.goto('/personal');
  await expect(page.getByText('Sold', { exact: true }).locator('..')).toHaveCSS('background-color', GREY_BADGE_COLOR);
});
