import { getAccount } from '@aste/domain/api/account';
import { logIn, logOut, refreshSession } from '@aste/domain/api/auth';
import { describe, expect, test } from 'vitest';
import { pruneExpiredTokens } from '../../src/accounts/prune-tokens.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUserClient } from '../support/users.ts';
import { shareTestServer } from './shared-server.ts';

const server = shareTestServer();

test('a wrong password and an unknown address get the same response', async () => {
  const { addUser, send } = server;
  const { email } = await addUser();

  const wrongPassword = await send(logIn, { body: { email, password: 'incorrect' } });
  const unknownAddress = await send(logIn, { body: { email: 'nobody@example.test', password: 'incorrect' } });

  expect(wrongPassword.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test('successful sign-ins do not count towards the limit', async () => {
  const { addUser, send } = server;
  const { email, password } = await addUser();

  for (let count = 0; count < 12; count++) expect((await send(logIn, { body: { email, password } })).status).toBe(200);
});

test('a refresh replaces an access token that expired after 15 minutes', async () => {
  const { addUser, call, setTime, url } = server;
  const user = await addUser();
  setTime('2027-02-15T08:15:00Z');

  const session = await call(refreshSession, { body: { refresh_token: user.session.refresh_token } });

  expect((await user.send(getAccount)).status).toBe(401);
  expect((await createUserClient(url, session).send(getAccount)).status).toBe(200);
});

test('a rotated refresh token works for one more minute', async () => {
  const { addUser, call, send, setTime } = server;
  const { refresh_token } = (await addUser()).session;
  await call(refreshSession, { body: { refresh_token } });

  setTime('2027-02-15T08:01:00Z');

  expect((await send(refreshSession, { body: { refresh_token } })).status).toBe(200);
});

test('reusing a refresh token after the grace period ends its session', async () => {
  const { addUser, call, send, setTime } = server;
  const { refresh_token } = (await addUser()).session;
  const successor = await call(refreshSession, { body: { refresh_token } });

  setTime('2027-02-15T08:01:01Z');

  expect((await send(refreshSession, { body: { refresh_token } })).status).toBe(401);
  expect((await send(refreshSession, { body: { refresh_token: successor.refresh_token } })).status).toBe(401);
});

test('a session in regular use ends one year after the sign-in', async () => {
  const { addUser, call, send, setTime, url } = server;
  let { session } = await addUser();
  for (const time of ['2027-05-01', '2027-07-15', '2027-10-01', '2027-12-15', '2028-02-15T07:59:00Z']) {
    setTime(time);
    session = await call(refreshSession, { body: { refresh_token: session.refresh_token } });
  }

  setTime('2028-02-15T08:00:00Z');

  expect((await createUserClient(url, session).send(getAccount)).status).toBe(401);
  expect((await send(refreshSession, { body: { refresh_token: session.refresh_token } })).status).toBe(401);
});

test('access tokens and refresh tokens are not interchangeable', async () => {
  const { addUser, send, url } = server;
  const { access_token, refresh_token } = (await addUser()).session;

  expect((await send(refreshSession, { body: { refresh_token: access_token } })).status).toBe(401);
  expect((await createUserClient(url, { access_token: refresh_token }).send(getAccount)).status).toBe(401);
});

test('signing out ends that session and no other', async () => {
  const { addUser, call, send, url } = server;
  const user = await addUser();
  const otherSession = await call(logIn, { body: { email: user.email, password: user.password } });
  const body = { refresh_token: user.session.refresh_token };

  await call(logOut, { body });

  expect((await user.send(getAccount)).status).toBe(401);
  expect((await send(refreshSession, { body })).status).toBe(401);
  expect((await createUserClient(url, otherSession).send(getAccount)).status).toBe(200);
});

test('pruning deletes a session only after its refresh token expired', async () => {
  const { addUser, db, services, setTime } = await createTestContext();
  await addUser();
  setTime('2027-04-01T08:00:00Z');
  const recentUser = await addUser();

  setTime('2027-06-01T08:00:00Z');
  await pruneExpiredTokens(services);

  expect(await db.selectFrom('session').select('user_id').execute()).toEqual([{ user_id: recentUser.id }]);
});

describe('in a browser', () => {
  async function signInFromWebApp() {
    const { email, password } = await server.addUser();
    const response = await server.send(logIn, { body: { email, password }, headers: { origin: server.url } });
    return { ...server, response, cookie: response.headers.get('set-cookie').split(';')[0] };
  }

  test('the refresh token is in an HttpOnly cookie and not in the body', async () => {
    const { response } = await signInFromWebApp();

    expect(response.body).not.toHaveProperty('refresh_token');
    expect(response.headers.get('set-cookie')).toContain('Path=/api/v1/auth; HttpOnly; SameSite=Strict');
  });

  test('over HTTPS the cookie is Secure and has the matching prefix', async () => {
    const { send, services, addUser } = await createTestContext();
    const { email, password } = await addUser();
    const origin = 'https://aste.example';
    services.site.public_url = origin;

    const { headers } = await send(logIn, { body: { email, password }, headers: { origin } });

    expect(headers.get('set-cookie')).toMatch(/^__Secure-aste_refresh_token=.*; Secure/);
  });

  test('the cookie is honoured only from our origin', async () => {
    const { send, url, cookie } = await signInFromWebApp();

    expect((await send(refreshSession, { headers: { cookie } })).status).toBe(401);
    expect((await send(refreshSession, { headers: { cookie, origin: 'https://other.test' } })).status).toBe(401);
    expect((await send(refreshSession, { headers: { cookie, origin: url } })).status).toBe(200);
  });

  test('signing in again ends the session of the replaced cookie', async () => {
    const { addUser, call, send, url, cookie } = await signInFromWebApp();
    const { email, password } = await addUser();
    const headers = { cookie, origin: url };

    await call(logIn, { body: { email, password }, headers });

    expect((await send(refreshSession, { headers })).status).toBe(401);
  });

  test('signing out clears the cookie and ends its session', async () => {
    const { send, url, cookie } = await signInFromWebApp();
    const headers = { cookie, origin: url };

    expect((await send(logOut, { headers })).headers.get('set-cookie')).toContain('aste_refresh_token=;');
    expect((await send(refreshSession, { headers })).status).toBe(401);
  });
});
