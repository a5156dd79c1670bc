import { updateAccount } from '@aste/domain/api/account-settings';
import { randomUUID } from 'node:crypto';
import { listContactRequests, MAX_REQUESTS_PER_HOUR, sendContactRequest } from '@aste/domain/api/contact-requests';
import { replyToRequest } from '@aste/domain/api/staff/requests';
import { addStaff } from '@aste/server/test/support/staff';
import { expect } from '@playwright/test';
import { openSignedIn, submitCredentials } from '../support/account-page.ts';
import { test } from '../support/fixtures.ts';

const MESSAGE = 'How does the deposit work?';

function addRequest(user) {
  return user.call(sendContactRequest, { params: { id: randomUUID() }, body: { message: MESSAGE } });
}

async function typeQuestion(page) {
  await page.getByRole('link', { name: 'Ask an expert' }).click();
  await page.getByLabel('Message').fill(MESSAGE);
}

test('a 20-character message from a sheet appears in My requests as sent', async ({ page, server }) => {
  const [lot, user] = await Promise.all([server.addLot(), server.addUser()]);
  await user.call(updateAccount, { body: { phone: '333 123 4567' } });
  await openSignedIn(page, user, `/property/${lot.id}`);

  await page.getByRole('link', { name: 'Contact a specialist' }).click();
  await expect(page.getByLabel('Phone (optional)')).toHaveValue('+393331234567');
  await page.getByLabel('Message').fill('Is the flat vacant ?');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('link', { name: 'My requests' }).click();

  await expect(page.getByRole('link', { name: /^Sent.*Monza \(MB\)/ })).toContainText('Is the flat vacant ?');
});

for (const width of [390, 1280]) {
  test(`a visitor's message is sent once after the sign-in, at ${width} px`, async ({ page, server }) => {
    const user = await server.addUser();
    await page.setViewportSize({ width, height: 844 });
    await page.goto('/personal');
    await typeQuestion(page);
    await page.getByLabel('Phone (optional)').fill('333 123 4567');

    await page.getByRole('button', { name: 'Send request' }).click();
    await submitCredentials(page, user);

    await expect(page.getByText('Request sent')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    const { items } = await user.call(listContactRequests);
    expect(items).toMatchObject([{ message: MESSAGE, phone: '+393331234567', property_id: null }]);
  });
}

test('a short message and a wrong phone number get an error each', async ({ page }) => {
  await page.goto('/contact');
  await page.getByLabel('Message').fill('Hello');
  await page.getByLabel('Phone (optional)').fill('12');

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('alert')).toHaveText(['At least 10 characters', /^Enter a number/]);
});

test('a send that times out keeps the text, and its retry creates no duplicate', async ({ page, server }) => {
  const user = await server.addUser();
  await page.clock.install();
  await openSignedIn(page, user, '/personal?section=requests');
  await typeQuestion(page);
  // The server stores the request, but its response does not arrive within the timeout.
  const dropResponse = (route) => route.fetch().then(() => page.clock.fastForward('00:10'));
  await page.route('**/contact_requests/*', dropResponse, { times: 1 });

  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach server, retry");
  await expect(page.getByLabel('Message')).toHaveValue(MESSAGE);
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Request sent')).toBeVisible();
  expect((await user.call(listContactRequests)).items).toHaveLength(1);
});

test('a sixth request in an hour shows "Too many requests" and keeps the text', async ({ page, server }) => {
  const user = await server.addUser();
  await Promise.all(Array.from({ length: MAX_REQUESTS_PER_HOUR }, () => addRequest(user)));
  await openSignedIn(page, user, '/personal?section=requests');
  await typeQuestion(page);

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('alert')).toContainText('Too many requests');
  await expect(page.getByLabel('Message')).toHaveValue(MESSAGE);
});

test("/requests shows a specialist's reply, and the user answers it", async ({ page, server }) => {
  const user = await server.addUser();
  const { id } = await addRequest(user);
  const member = await addStaff(server.services);
  await member.call(replyToRequest, { params: { id, reply_id: randomUUID() }, body: { message: 'It is 10%.' } });
  await page.goto('/requests');
  await page.getByRole('link', { name: 'Sign in or register' }).click();
  await submitCredentials(page, user);

  await page
    .getByRole('link', { name: /^Answered.*General question/ })
    .getByText('It is 10%.')
    .click();
  await page.getByLabel('Write a message').fill('Thank you');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByLabel('Write a message')).toHaveValue('');
  const [{ replies }] = (await user.call(listContactRequests)).items;
  expect(replies.at(-1)).toMatchObject({ author: 'user', message: 'Thank you' });
});
