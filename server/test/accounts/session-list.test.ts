import { getAccount } from '@aste/domain/api/account';
import { logIn, refreshSession } from '@aste/domain/api/auth';
import { endOtherSessions, listSessions } from '@aste/domain/api/sessions';
import { expect, test } from 'vitest';
import { parseUserAgent } from '../../src/accounts/user-agent.ts';
import { createUserClient } from '../support/users.ts';
import { shareTestServer } from './shared-server.ts';

const CHROME_ON_WINDOWS =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';
const SAFARI_ON_IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1';

const server = shareTestServer();

async function addDevice({ email, password }) {
  const session = await server.call(logIn, { body: { email, password }, headers: { 'user-agent': CHROME_ON_WINDOWS } });
  const client = createUserClient(server.url, session);
  const [{ id }] = (await client.call(listSessions)).items;
  return { ...client, session, sessionId: id };
}

function getStatuses(clients) {
  return Promise.all(clients.map(async (client) => (await client.send(getAccount)).status));
}

test.each([
  [CHROME_ON_WINDOWS, 'Chrome', 'Windows'],
  [SAFARI_ON_IPHONE, 'Safari', 'iOS'],
  ['okhttp/4.12.0', 'Aste', 'Android'],
  ['Aste/1 CFNetwork/3826.500.111 Darwin/24.4.0', 'Aste', 'iOS'],
  ['Call 333 123 4567/1.0 (now)', null, null],
  [undefined, null, null],
])('the User-Agent %s is stored as %s on %s', (userAgent, client, system) => {
  expect(parseUserAgent(userAgent)).toEqual({ client, system });
});

test('the list has the current session first, and the device and last refresh of the others', async () => {
  const user = await server.addUser();
  const { session, sessionId } = await addDevice(user);
  server.setTime('2027-02-15T08:10:00Z');
  await server.call(refreshSession, { body: { refresh_token: session.refresh_token } });

  expect((await user.call(listSessions)).items).toEqual([
    expect.objectContaining({ is_current: true }),
    {
      id: sessionId,
      client: 'Chrome',
      system: 'Windows',
      created_at: '2027-02-15T08:00:00.000Z',
      last_used_at: '2027-02-15T08:10:00.000Z',
      is_current: false,
    },
  ]);
});

test('the list omits an expired session that is not yet pruned', async () => {
  const user = await server.addUser();
  server.setTime('2027-06-01T08:00:00Z');

  const device = await addDevice(user);

  expect((await device.call(listSessions)).items).toHaveLength(1);
});

test('ending one session leaves the others', async () => {
  const user = await server.addUser();
  const devices = [await addDevice(user), await addDevice(user)];

  await user.call(endOtherSessions, { body: { current_password: user.password, session_id: devices[0].sessionId } });

  expect(await getStatuses([user, ...devices])).toEqual([200, 401, 200]);
});

test('ending all other sessions leaves the current one', async () => {
  const user = await server.addUser();
  const devices = [await addDevice(user), await addDevice(user)];

  await user.call(endOtherSessions, { body: { current_password: user.password } });

  expect(await getStatuses([user, ...devices])).toEqual([200, 401, 401]);
});

test("another user's session cannot be ended", async () => {
  const user = await server.addUser();
  const otherUser = await addDevice(await server.addUser());

  await user.call(endOtherSessions, { body: { current_password: user.password, session_id: otherUser.sessionId } });

  expect(await getStatuses([otherUser])).toEqual([200]);
});

test('a wrong password ends no session', async () => {
  const user = await server.addUser();
  const device = await addDevice(user);

  const { body } = await user.send(endOtherSessions, { body: { current_password: 'incorrect' } });

  expect(body.errors).toMatchObject([{ field: 'current_password', code: 'password_incorrect' }]);
  expect(await getStatuses([device])).toEqual([200]);
});

test('ten wrong passwords block the session that sent them, and no other', async () => {
  const user = await server.addUser();
  const device = await addDevice(user);
  const sendPassword = (client, password) => client.send(endOtherSessions, { body: { current_password: password } });

  await Promise.all(Array.from({ length: 10 }, () => sendPassword(device, 'incorrect')));

  expect((await sendPassword(device, user.password)).status).toBe(429);
  expect((await sendPassword(user, user.password)).status).toBe(204);
});
