import { getAccount } from '@aste/domain/api/account';
import { updateAccount } from '@aste/domain/api/account-settings';
import { logIn, registerAccount, resendVerification, verifyEmail } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';
import { shareTestServer } from './shared-server.ts';

const CREDENTIALS = { email: 'anna@example.test', password: 'tre gatti sul tetto' };

const server = shareTestServer();

test('a new user is signed in before confirming the address', async () => {
  const { addUser } = server;
  const user = await addUser({ isVerified: false });

  expect(await user.call(getAccount)).toEqual({
    id: user.id,
    email: user.email,
    email_verified_at: null,
    phone: null,
    language: 'en',
    created_at: '2027-02-15T08:00:00.000Z',
  });
});

test('the mailed link confirms the address, also when opened twice', async () => {
  const { addUser } = server;
  const user = await addUser({ isVerified: false });

  await user.confirmEmail();
  await user.confirmEmail();

  expect((await user.call(getAccount)).email_verified_at).toBe('2027-02-15T08:00:00.000Z');
});

test('a confirmation link expires after 7 days', async () => {
  const { addUser, setTime } = server;
  const user = await addUser({ isVerified: false });

  setTime('2027-02-22T08:00:00Z');

  await expect(user.confirmEmail()).rejects.toThrow('returned 400');
});

test('a resent link confirms the address', async () => {
  const { addUser, call, waitForLinkToken } = server;
  const user = await addUser({ isVerified: false });

  await user.call(resendVerification);
  await call(verifyEmail, { body: { token: await waitForLinkToken(user.email, '/verify-email', 1) } });

  expect((await user.call(getAccount)).email_verified_at).not.toBeNull();
});

test('addresses ignore case and surrounding spaces', async () => {
  const { call, send } = server;
  await call(registerAccount, { body: { ...CREDENTIALS, email: ' Anna@Example.TEST ' } });

  expect((await send(registerAccount, { body: CREDENTIALS })).body.code).toBe('email_taken');
  expect((await send(logIn, { body: { ...CREDENTIALS, email: 'ANNA@example.test' } })).status).toBe(200);
});

test.each([
  ['k9$vQ2x', 'too_small'],
  ['password', 'password_too_common'],
  ['Password123', 'password_too_common'],
  ['12345678', 'password_too_common'],
  ['juventus', 'password_too_common'],
  ['qwertyuiop', 'password_too_common'],
  ['aaaaaaaaaaaa', 'password_too_common'],
  ['Aste2027!', 'password_too_common'],
])('the password %s is refused as %s', async (password, code) => {
  const { body } = await server.send(registerAccount, { body: { ...CREDENTIALS, password } });

  expect(body.errors).toMatchObject([{ field: 'password', code }]);
});

test('without a language, the mail follows Accept-Language', async () => {
  const { call, mailbox, waitForLinkToken } = server;
  const email = 'giulia@example.test';

  await call(registerAccount, { body: { ...CREDENTIALS, email }, headers: { 'accept-language': 'it-IT,it;q=0.9' } });
  await waitForLinkToken(email, '/verify-email');

  expect(mailbox.mails.find((mail) => mail.recipient === email).subject).toBe('Conferma la tua e-mail');
});

test('registration is limited per IP address', async () => {
  const { send } = await createTestContext({ publicRateLimit: 100 });
  // A common password is counted, and then refused without the cost of a hash.
  const body = { ...CREDENTIALS, password: 'password' };

  const responses = await Promise.all(Array.from({ length: 22 }, () => send(registerAccount, { body })));

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('a profile update changes only the fields that it names', async () => {
  const { addUser } = server;
  const user = await addUser();
  const updateProfile = (body) => user.call(updateAccount, { body });

  expect(await updateProfile({ phone: '333 123 4567' })).toMatchObject({ phone: '+393331234567', language: 'en' });
  expect(await updateProfile({ language: 'it' })).toMatchObject({ phone: '+393331234567', language: 'it' });
  expect(await updateProfile({})).toMatchObject({ phone: '+393331234567', language: 'it' });
  expect(await updateProfile({ phone: '' })).toMatchObject({ phone: null, language: 'it' });
});
