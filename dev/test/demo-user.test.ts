import { exportAccount } from '@aste/domain/api/account-settings';
import { logIn } from '@aste/domain/api/auth';
import { createTestContext } from '@aste/server/test/support/test-context';
import { createUserClient } from '@aste/server/test/support/users';
import { expect, test } from 'vitest';
import { addDemoUser, DEMO_USER } from '../demo-user.ts';
import { MAILBOX_PATH, registerMailboxRoutes } from '../mailbox/mailbox-routes.ts';

async function createDemoContext() {
  const server = await createTestContext({
    extendApp: (app, services) => registerMailboxRoutes(app, services.mailer, services),
  });
  await server.addLots([{}, { status: 'sold' }], { shouldAlert: false });
  await addDemoUser(server.services);
  return server;
}

test('adding the demo user twice leaves one confirmed account with its favourites and search', async () => {
  const { services, url, call } = await createDemoContext();

  await addDemoUser(services);

  const data = await createUserClient(url, await call(logIn, { body: DEMO_USER })).call(exportAccount);
  expect(data.account.email_verified_at).not.toBeNull();
  expect(data.favourites.map(({ property }) => property.status).sort()).toEqual(['scheduled', 'sold']);
  expect(data.saved_searches).toHaveLength(1);
});

test("running the alert job from the mailbox page shows the demo user's first alert", async () => {
  const { url } = await createDemoContext();

  await fetch(`${url}${MAILBOX_PATH}/alerts`, { method: 'POST' });

  expect(await (await fetch(url + MAILBOX_PATH)).text()).toContain('Nuove aste per &#39;Case in Lombardia&#39;');
});
