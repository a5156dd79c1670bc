import { logIn, refreshSession } from '@aste/domain/api/auth';
import { listMembers } from '@aste/domain/api/staff/members';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { shareTestServer } from './shared-server.ts';

const logEntries = [];
const server = shareTestServer({
  logger: createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
});

function listEvents({ id }) {
  return logEntries.filter(({ userId, staffId }) => userId === id || staffId === id);
}

test("a registration, a failed sign-in and a successful one are logged with the user's id", async () => {
  const user = await server.addUser();

  for (const password of ['incorrect', user.password])
    await server.send(logIn, { body: { email: user.email, password } });

  expect(listEvents(user).map(({ event }) => event)).toEqual(['registered', 'credentials_refused', 'signed_in']);
});

test('events from one IP address share a hash, and do not hold the address', async () => {
  const user = await server.addUser();
  const body = { email: user.email, password: 'incorrect' };

  for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.2'])
    await server.send(logIn, { body, headers: { 'x-forwarded-for': address } });

  const [, first, second, third] = listEvents(user).map(({ addressHash }) => addressHash);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
  expect(JSON.stringify(logEntries)).not.toContain('192.0.2.');
});

test('the reuse of a refresh token is logged', async () => {
  const user = await server.addUser();
  const body = { refresh_token: user.session.refresh_token };
  await server.call(refreshSession, { body });
  server.setTime('2027-02-15T08:02:00Z');

  await server.send(refreshSession, { body });

  expect(listEvents(user).at(-1).event).toBe('refresh_token_reused');
});

test("a refused admin call is logged with the member's id", async () => {
  const member = await server.addStaff();

  await member.send(listMembers);

  expect(listEvents(member)).toMatchObject([{ event: 'request_refused', code: 'forbidden' }]);
});
