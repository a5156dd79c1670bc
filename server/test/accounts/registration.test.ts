import { getAccount } from '@aste/domain/api/account';
import { updateAccount } from '@aste/domain/api/account-settings';
import { logIn, registerAccount, resendVerification, verifyEmail } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

const CREDENTIALS = { email: 'anna@example.test', password: 'tre gatti sul tetto' };

test('a new user is signed in before confirming the address', async () => {
  const { addUser } = await createTestContext();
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
  const { addUser } = await createTestContext();
  const user = await addUser({ isVerified: false });

  await user.confirmEmail();
  await user.confirmEmail();

  expect((await user.call(getAccount)).email_verified_at).toBe('2027-02-15T08:00:00.000Z');
});

test('a confirmation link expires after 7 days', async () => {
  const { addUser, setTime } = await createTestContext();
  const user = await addUser({ isVerified: false });

  setTime('2027-02-22T08:00:00Z');

  await expect(user.confirmEmail()).rejects.toThrow('returned 400');
});

test('a resent link confirms the address', async () => {
  const { addUser, call, waitForLinkToken } = await createTestContext();
  const user = await addUser({ isVerified: false });

  await user.call(resendVerification);
  await call(verifyEmail, { body: { token: await waitForLinkToken(user.email, '/verify-email', 1) } });

  expect((await user.call(getAccount)).email_verified_at).not.toBeNull();
});

test('addresses ignore case and surrounding spaces', async () => {
  const { call, send } = await createTestContext();
  await call(registerAccount, { body: { ...CREDENTIALS, email: ' Anna@Example.TEST ' } });

  expect((await send(registerAccount, { body: CREDENTIALS })).body.code).toBe('email_taken');
  expect((await send(logIn, { body: { ...CREDENTIALS, email: 'ANNA@example.test' } })).status).toBe(200);
});

test('short and common passwords are refused', async () => {
  const { send } = await createTestContext();
  const getErrorCode = async (password) =>
    (await send(registerAccount, { body: { ...CREDENTIALS, password } })).body.errors?.[0].code;

  expect(await getErrorCode('k9$vQ2x')).toBe('too_small');
  for (const password of [
    'password',
    'Password123',
    '12345678',
    'juventus',
    'qwertyuiop',
    'aaaaaaaaaaaa',
    'Aste2027!',
  ]) {
    expect(await getErrorCode(password), password).toBe('password_too_common');
  }
});

test('without a language, the mail follows Accept-Language', async () => {
  const { call, mailbox, waitForLinkToken } = await createTestContext();

  await call(registerAccount, { body: CREDENTIALS, headers: { 'accept-language': 'it-IT,it;q=0.9' } });
  await waitForLinkToken(CREDENTIALS.email, '/verify-email');

  expect(mailbox.mails.map((mail) => mail.subject)).toEqual(['Conferma la tua e-mail']);
});

test('registration is limited per IP address', async () => {
  const { send } = await createTestContext({ publicRateLimit: 100 });

  const responses = await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      send(registerAccount, { body: { ...CREDENTIALS, email: `user${index}@example.test` } }),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('a profile update changes only the fields that it names', async () => {
  const { addUser } = await createTestContext();
  const user = await addUser();
  const updateProfile = (body) => user.call(updateAccount, { body });

  expect(await updateProfile({ phone: '333 123 4567' })).toMatchObject({ phone: '+393331234567', language: 'en' });
  expect(await updateProfile({ language: 'it' })).toMatchObject({ phone: '+393331234567', language: 'it' });
  expect(await updateProfile({})).toMatchObject({ phone: '+393331234567', language: 'it' });
  expect(await updateProfile({ phone: '' })).toMatchObject({ phone: null, language: 'it' });
});
