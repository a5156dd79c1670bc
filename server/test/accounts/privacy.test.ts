import { randomUUID } from 'node:crypto';
import { deleteAccount, getAccount } from '@aste/domain/api/account';
import { exportAccount, updateAccount } from '@aste/domain/api/account-settings';
import { logIn, requestPasswordReset } from '@aste/domain/api/auth';
import { listContactRequests, sendContactRequest } from '@aste/domain/api/contact-requests';
import { addFavourite, listFavourites, removeFavourite } from '@aste/domain/api/favourites';
import { deleteSavedSearch, listSavedSearches, saveSearch } from '@aste/domain/api/saved-searches';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestContext } from '../support/test-context.ts';

const PHONE = '3331234567';
const MESSAGE = 'Vorrei visitare la mansarda';
const SEARCH_NAME = 'Vicino alla nonna';

/** Creates a user with a row in every personal table, and a queued mail whose delivery failed. */
async function createPersonalData() {
  const logLines = [];
  const server = await createTestContext({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });
  const user = await server.addUser();
  await user.call(updateAccount, { body: { phone: PHONE } });
  const search = await user.call(saveSearch, { params: { id: randomUUID() }, body: { name: SEARCH_NAME } });
  const lot = await server.addLot();
  await user.call(addFavourite, { params: lot });
  const request = await user.call(sendContactRequest, {
    params: { id: randomUUID() },
    body: { property_id: lot.id, message: MESSAGE, phone: PHONE },
  });
  await runAlerts(server.services);

  vi.spyOn(server.mailbox, 'send').mockRejectedValueOnce(new Error(`550 <${user.email}> is unknown`));
  // A successful retry would erase the error from the job.
  await server.services.queue.updateQueue('send-mail', { retryLimit: 0 });
  await server.call(requestPasswordReset, { body: { email: user.email } });
  const failedJobs = sql`select from pgboss.job where output::text like '%Mail delivery failed%'`;
  await expect.poll(async () => (await failedJobs.execute(server.db)).rows, { timeout: 60_000 }).toHaveLength(1);
  return { ...server, user, search, lot, request, logLines };
}

/** Returns every row of every table as text, including the job queue's. */
async function dumpDatabase(db) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'spatial_ref_sys'`.execute(db);
  const selects = tables.map((table) => sql`select t::text from ${sql.id(table.schemaname, table.tablename)} t`);
  return JSON.stringify((await sql.join(selects, sql` union all `).execute(db)).rows);
}

function listSecrets({ user, mailbox }) {
  const linkTokens = mailbox.mails.map((mail) => /#token=(\S+)/.exec(mail.text)[1]);
  return [user.password, user.session.access_token, user.session.refresh_token, ...linkTokens];
}

test('after deletion the user is signed out and cannot sign in', async () => {
  const { user, send } = await createPersonalData();

  await user.call(deleteAccount);

  expect((await user.send(getAccount)).status).toBe(401);
  expect((await send(logIn, { body: { email: user.email, password: user.password } })).status).toBe(401);
});

test('after deletion no table or job holds the id, address, phone or words of the user', async () => {
  const { user, db, search, request } = await createPersonalData();
  const personalValues = [user.id, user.email, PHONE, MESSAGE, SEARCH_NAME, search.id];
  const dumpBefore = await dumpDatabase(db);

  await user.call(deleteAccount);

  const dumpAfter = await dumpDatabase(db);
  expect(personalValues.filter((value) => dumpBefore.includes(value))).toEqual(personalValues);
  expect(personalValues.filter((value) => dumpAfter.includes(value))).toEqual([]);
  expect(dumpAfter).toContain(request.id);
});

test('the database holds passwords and tokens only as hashes', async () => {
  const context = await createPersonalData();
  const secrets = listSecrets(context).flatMap((secret) => [secret, Buffer.from(secret).toString('hex')]);

  const dump = await dumpDatabase(context.db);

  expect(dump).toContain('$argon2id$');
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test('logs hold no address, token or message', async () => {
  const context = await createPersonalData();
  await fetch(context.mailbox.mails.find((mail) => mail.unsubscribeUrl).unsubscribeUrl, { method: 'POST' });
  const personalValues = [context.user.email, PHONE, MESSAGE, SEARCH_NAME, ...listSecrets(context)];

  const log = context.logLines.join('');

  expect(log).toContain('Mail delivery failed');
  expect(personalValues.filter((value) => log.includes(value))).toEqual([]);
});

test('the export holds every kind of personal data', async () => {
  const { user, lot, search } = await createPersonalData();

  expect(await user.call(exportAccount)).toMatchObject({
    account: { email: user.email, phone: `+39${PHONE}` },
    sessions: [{ created_at: '2027-02-15T08:00:00.000Z', last_used_at: '2027-02-15T08:00:00.000Z', client: null }],
    favourites: [{ property_id: lot.id }],
    saved_searches: [{ name: SEARCH_NAME }],
    contact_requests: [{ message: MESSAGE }],
    alert_matches: [{ property_id: lot.id, starting_price_eur: 135_000 }],
    alert_logs: [{ saved_search_id: search.id, property_ids: [lot.id], result: 'sent' }],
  });
});

test("no call reads another user's rows", async () => {
  const otherUser = await (await createPersonalData()).addUser();

  for (const contract of [listFavourites, listSavedSearches, listContactRequests]) {
    expect(await otherUser.call(contract)).toEqual({ items: [] });
  }
  expect(await otherUser.call(exportAccount)).toMatchObject({
    sessions: [{}],
    favourites: [],
    saved_searches: [],
    contact_requests: [],
    alert_matches: [],
    alert_logs: [],
  });
});

test("no call changes another user's rows", async () => {
  const { user, addUser, lot, search, request } = await createPersonalData();
  const otherUser = await addUser();
  const exportBefore = await user.call(exportAccount);

  const responses = [
    await otherUser.send(saveSearch, { params: search, body: { name: 'Replaced' } }),
    await otherUser.send(deleteSavedSearch, { params: search }),
    await otherUser.send(sendContactRequest, { params: request, body: { message: 'A replaced message' } }),
  ];
  await otherUser.call(removeFavourite, { params: lot });
  await otherUser.call(updateAccount, { body: { phone: null } });
  await otherUser.call(deleteAccount);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await user.call(exportAccount)).toEqual(exportBefore);
});

test('every personal route declares its access in OpenAPI and refuses a visitor', async () => {
  const { url } = await createTestContext();
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const personalPaths = Object.keys(paths).filter((path) =>
    /v1\/(account|favourites|saved_searches|contact_requests)/.test(path),
  );

  expect(personalPaths.length).toBeGreaterThanOrEqual(8);
  for (const path of personalPaths) {
    for (const [method, { security }] of Object.entries(paths[path])) {
      const { status } = await fetch(url + path.replace('{id}', randomUUID()), { method: method.toUpperCase() });
      expect({ security, status }, `${method} ${path}`).toEqual({ security: [{ user: [] }], status: 401 });
    }
  }
});
