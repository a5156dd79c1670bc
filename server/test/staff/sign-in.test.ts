import { getProfile, logInStaff, logOutStaff, renewCredentials } from '@aste/domain/api/staff/auth';
import { expect, test } from 'vitest';
import { shareTestServer } from '../accounts/shared-server.ts';
import { createTestContext } from '../support/test-context.ts';

const MINUTE_MS = 60_000;

const server = shareTestServer();

async function addMember() {
  return { ...server, member: await server.addStaff() };
}

async function getSignInStatus({ send, member }, fields = {}) {
  const { email, password, generateCode } = member;
  return (await send(logInStaff, { body: { email, password, code: generateCode(), ...fields } })).status;
}

test('signing in needs both the password and a current code', async () => {
  const context = await addMember();

  expect(await getSignInStatus(context, { password: 'wrong password' })).toBe(401);
  expect(await getSignInStatus(context, { code: context.member.generateCode(2) })).toBe(401);
  expect(await getSignInStatus(context)).toBe(200);
});

test('a TOTP code works once, also under concurrent calls', async () => {
  const context = await addMember();

  const statuses = await Promise.all(Array.from({ length: 3 }, () => getSignInStatus(context)));

  expect(statuses.toSorted()).toEqual([200, 401, 401]);
});

test('a recovery code works once, in any case', async () => {
  const context = await addMember();
  const [code] = context.member.recoveryCodes;

  expect(await getSignInStatus(context, { code: code.toLowerCase() })).toBe(200);
  expect(await getSignInStatus(context, { code })).toBe(401);
});

test('under another APP_SECRET the TOTP secret is unreadable and recovery codes still work', async () => {
  const { member, databaseUrl } = await addMember();
  const { send } = await createTestContext({ sharedDatabaseUrl: databaseUrl, appSecret: 'another-secret'.repeat(3) });

  expect(await getSignInStatus({ send, member })).toBe(401);
  expect(await getSignInStatus({ send, member }, { code: member.recoveryCodes[0] })).toBe(200);
});

test('ten wrong codes block the address', async () => {
  const context = await addMember();
  for (let attempt = 0; attempt < 10; attempt++) await getSignInStatus(context, { code: 'wrong' });

  expect(await getSignInStatus(context)).toBe(429);
});

test('a session ends after an idle hour', async () => {
  const { member, setTime, services } = await addMember();

  setTime(services.now().getTime() + 60 * MINUTE_MS);

  expect((await member.send(getProfile)).status).toBe(401);
});

test('a session in use ends after twelve hours', async () => {
  const { member, setTime, services } = await addMember();
  const statuses = [];

  for (let callCount = 0; callCount < 16; callCount++) {
    setTime(services.now().getTime() + 45 * MINUTE_MS);
    statuses.push((await member.send(getProfile)).status);
  }

  expect(statuses).toEqual([...Array(15).fill(200), 401]);
});

test('signing out ends the session', async () => {
  const { member } = await addMember();

  await member.call(logOutStaff);

  expect((await member.send(getProfile)).status).toBe(401);
});

test('signing in again ends the session of the replaced cookie', async () => {
  const { member } = await addMember();

  expect(await getSignInStatus({ send: member.send, member })).toBe(200);

  expect((await member.send(getProfile)).status).toBe(401);
});

test('renewing credentials revokes the old password, recovery codes and sessions', async () => {
  const context = await addMember();
  const { member } = context;
  const password = 'una frase tutta nuova';

  const {
    recovery_codes: [code],
  } = await member.call(renewCredentials, {
    body: { current_password: member.password, password, code: member.generateCode() },
  });

  expect((await member.send(getProfile)).status).toBe(401);
  expect(await getSignInStatus(context, { code })).toBe(401);
  expect(await getSignInStatus(context, { password, code: member.recoveryCodes[0] })).toBe(401);
  expect(await getSignInStatus(context, { password, code })).toBe(200);
});
