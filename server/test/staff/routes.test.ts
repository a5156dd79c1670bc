import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

const ADMIN_PATH = /\/staff\/(members|users|audit_entries)/;

/** Lists every staff operation in the OpenAPI document, except those that sign in. */
async function listStaffOperations(url) {
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const operations = Object.entries(paths)
    .filter(([path]) => path.startsWith('/api/v1/staff/') && !path.startsWith('/api/v1/staff/auth/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => ({
        name: `${method} ${path}`,
        async getStatus(headers) {
          return (await fetch(url + path.replaceAll(/{\w+}/g, randomUUID()), { method: method.toUpperCase(), headers }))
            .status;
        },
      })),
    );
  expect(operations.length).toBeGreaterThanOrEqual(40);
  return operations;
}

test('every staff route refuses a visitor', async () => {
  const { url } = await createTestContext();

  for (const { name, getStatus } of await listStaffOperations(url))
    expect(await getStatus({ origin: url }), name).toBe(401);
});

test("every staff route refuses a user's token, also as a cookie and for a member's address", async () => {
  const { url, addUser, addStaff } = await createTestContext();
  const { session } = await addUser({ email: (await addStaff({ role: 'admin' })).email });
  const headers = {
    origin: url,
    authorization: `Bearer ${session.access_token}`,
    cookie: `aste_staff_session=${session.access_token}`,
  };

  for (const { name, getStatus } of await listStaffOperations(url)) expect(await getStatus(headers), name).toBe(401);
});

test('the staff role is refused exactly the routes for members, users and the audit trail', async () => {
  const { url, addStaff } = await createTestContext();
  const [member, admin] = [await addStaff(), await addStaff({ role: 'admin' })];

  for (const { name, getStatus } of await listStaffOperations(url)) {
    expect((await getStatus(member.headers)) === 403, name).toBe(ADMIN_PATH.test(name));
    expect([200, 400, 404], name).toContain(await getStatus(admin.headers));
  }
});

test('every staff write refuses a session cookie that another site sends', async () => {
  const { url, addStaff } = await createTestContext();
  const headers = { ...(await addStaff({ role: 'admin' })).headers, origin: 'https://other.example' };
  const writes = (await listStaffOperations(url)).filter(({ name }) => !name.startsWith('get'));

  for (const { name, getStatus } of writes) expect(await getStatus(headers), name).toBe(403);
});
