import { getAccount } from '@aste/domain/api/account';
import { changePassword, logIn, requestPasswordReset, resetPassword } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { createUserClient } from '../support/users.ts';
import { shareTestServer } from './shared-server.ts';

const NEW_PASSWORD = 'quattro cani in cortile';

const server = shareTestServer();

async function createResetContext() {
  const user = await server.addUser();
  await server.call(requestPasswordReset, { body: { email: user.email } });
  const token = await server.waitForLinkToken(user.email, '/reset-password');
  return {
    ...server,
    user,
    sendReset: (password = NEW_PASSWORD) => server.send(resetPassword, { body: { token, password } }),
    sendLogIn: (password) => server.send(logIn, { body: { email: user.email, password } }),
  };
}

test('a reset replaces the password and ends every session', async () => {
  const { user, sendReset, sendLogIn } = await createResetContext();

  await sendReset();

  expect((await user.send(getAccount)).status).toBe(401);
  expect((await sendLogIn(user.password)).status).toBe(401);
  expect((await sendLogIn(NEW_PASSWORD)).status).toBe(200);
});

test('a reset link works once, even for concurrent requests', async () => {
  const { sendReset } = await createResetContext();

  const responses = await Promise.all([sendReset(), sendReset(), sendReset()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400, 400]);
});

test('a refused password does not use up the link', async () => {
  const { sendReset } = await createResetContext();

  expect((await sendReset('password')).status).toBe(400);
  expect((await sendReset()).status).toBe(204);
});

test('a reset link expires after an hour', async () => {
  const { sendReset, setTime } = await createResetContext();

  setTime('2027-02-15T09:00:00Z');

  expect((await sendReset()).body.code).toBe('invalid_token');
});

test('a confirmation token cannot reset a password', async () => {
  const { user, send, waitForLinkToken } = await createResetContext();
  const token = await waitForLinkToken(user.email, '/verify-email');

  expect((await send(resetPassword, { body: { token, password: NEW_PASSWORD } })).body.code).toBe('invalid_token');
});

test('a reset lifts the block that failed sign-ins caused', async () => {
  const { sendReset, sendLogIn } = await createResetContext();
  await Promise.all(Array.from({ length: 11 }, () => sendLogIn('incorrect')));

  await sendReset();

  expect((await sendLogIn(NEW_PASSWORD)).status).toBe(200);
});

test('reset requests get the same responses for known and unknown addresses', async () => {
  const { addUser, send } = server;
  const user = await addUser();

  for (const email of [user.email, 'nobody@example.test']) {
    const statuses = [];
    for (let count = 0; count < 4; count++)
      statuses.push((await send(requestPasswordReset, { body: { email } })).status);
    expect(statuses).toEqual([204, 204, 204, 429]);
  }
});

test('changing the password keeps this session, and ends other sessions and reset links', async () => {
  const { user, url, sendReset, sendLogIn } = await createResetContext();
  const otherDevice = createUserClient(url, (await sendLogIn(user.password)).body);

  await user.call(changePassword, { body: { current_password: user.password, password: NEW_PASSWORD } });

  expect((await user.send(getAccount)).status).toBe(200);
  expect((await otherDevice.send(getAccount)).status).toBe(401);
  expect((await sendReset()).status).toBe(400);
  expect((await sendLogIn(NEW_PASSWORD)).status).toBe(200);
});

test('changing the password requires the current one', async () => {
  const user = await server.addUser();

  const { body } = await user.send(changePassword, { body: { current_password: 'incorrect', password: NEW_PASSWORD } });

  expect(body).toMatchObject({ status: 400, errors: [{ field: 'current_password', code: 'password_incorrect' }] });
});

test('a password matches in either Unicode form of its accents', async () => {
  const { addUser, send } = server;
  const { email, password } = await addUser({ password: 'caffè in città'.normalize('NFC') });

  expect((await send(logIn, { body: { email, password: password.normalize('NFD') } })).status).toBe(200);
});
