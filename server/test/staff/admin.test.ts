import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getAccount } from '@aste/domain/api/account';
import { listAuditEntries } from '@aste/domain/api/staff/audit';
import { getProfile, logInStaff, openInvitation } from '@aste/domain/api/staff/auth';
import { inviteMember, resetMember, updateMember } from '@aste/domain/api/staff/members';
import { eraseUser, exportUser, findUser, signOutUser } from '@aste/domain/api/staff/users';
import { expect, test } from 'vitest';
import { createRow } from '../import/import-context.ts';
import { enrolMember } from '../support/staff.ts';
import { createTestContext } from '../support/test-context.ts';
import { createStaffContext } from './staff-context.ts';

const EMAIL = 'nuova@example.test';

async function inviteColleague({ member, waitForLinkToken }) {
  await member.call(inviteMember, { body: { email: EMAIL, role: 'staff', language: 'it' } });
  return waitForLinkToken(EMAIL, '/staff/invitation');
}

test('staff add prints a link that enrols the first admin', async () => {
  const { url, databaseUrl, services } = await createTestContext({ now: () => new Date() });

  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`${import.meta.dirname}/../../src/cli.ts`, 'staff', 'add', EMAIL],
    { env: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: url } },
  );

  const admin = await enrolMember(services, /#token=(\S+)/.exec(stdout)[1]);
  expect(await admin.call(getProfile)).toMatchObject({ email: EMAIL, role: 'admin', recovery_code_count: 10 });
});

test('a mailed invitation works once', async () => {
  const context = await createStaffContext({ role: 'admin' });
  const token = await inviteColleague(context);

  const colleague = await enrolMember(context.services, token);

  expect(await colleague.call(getProfile)).toMatchObject({ email: EMAIL, role: 'staff' });
  expect((await context.send(openInvitation, { body: { token } })).body.code).toBe('invalid_token');
});

test('an invitation expires after 48 hours', async () => {
  const context = await createStaffContext({ role: 'admin' });
  const token = await inviteColleague(context);

  context.setTime('2027-02-17T08:00:00Z');

  expect((await context.send(openInvitation, { body: { token } })).body.code).toBe('invalid_token');
});

test.for([
  ['disabling a member', updateMember, { is_disabled: true }],
  ['resetting access', resetMember, undefined],
])('%s ends the session and refuses the credentials', async ([, contract, body]) => {
  const { member: admin, addStaff, send } = await createStaffContext({ role: 'admin' });
  const colleague = await addStaff();
  const credentials = { email: colleague.email, password: colleague.password, code: colleague.recoveryCodes[0] };

  await admin.call(contract, { params: { id: colleague.id }, body });

  expect((await colleague.send(getProfile)).status).toBe(401);
  expect((await send(logInStaff, { body: credentials })).status).toBe(401);
});

test('an admin cannot demote themselves', async () => {
  const { member } = await createStaffContext({ role: 'admin' });

  expect(
    (await member.send(updateMember, { params: { id: member.id.toUpperCase() }, body: { role: 'staff' } })).status,
  ).toBe(403);
});

test('of two admins who disable each other at once, one remains', async () => {
  const { member: first, addStaff } = await createStaffContext({ role: 'admin' });
  const second = await addStaff({ role: 'admin' });
  const disableMember = (admin, { id }) => admin.send(updateMember, { params: { id }, body: { is_disabled: true } });

  const responses = await Promise.all([disableMember(first, second), disableMember(second, first)]);

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('an admin finds, exports and erases a user, and the audit trail says so', async () => {
  const { member, addUser } = await createStaffContext({ role: 'admin' });
  const user = await addUser();

  const { id } = await member.call(findUser, { body: { email: user.email.toUpperCase() } });
  const { account } = await member.call(exportUser, { params: { id } });
  await member.call(eraseUser, { params: { id } });

  expect(account.email).toBe(user.email);
  expect((await user.send(getAccount)).status).toBe(401);
  expect((await member.call(listAuditEntries, { querystring: { target_id: id } })).items).toMatchObject([
    { action: 'user_erased', staff_email: member.email },
    { action: 'user_exported', staff_email: member.email },
  ]);
});

test('an admin signs out one user, and the audit trail says so', async () => {
  const { member, addUser } = await createStaffContext({ role: 'admin' });
  const [user, otherUser] = [await addUser(), await addUser()];

  await member.call(signOutUser, { params: { id: user.id } });

  expect((await user.send(getAccount)).status).toBe(401);
  expect((await otherUser.send(getAccount)).status).toBe(200);
  expect((await member.call(listAuditEntries, { querystring: { target_id: user.id } })).items).toMatchObject([
    { action: 'user_signed_out', staff_email: member.email },
  ]);
});

test('the audit trail records changed figures, but no free text', async () => {
  const { member, importLot, editLot } = await createStaffContext({ role: 'admin' });
  const id = await importLot(createRow({ area_m2: 80, description: 'Casa di Mario' }));

  await editLot(id, { area_m2: 82.5, description: 'Casa' });

  const [entry] = (await member.call(listAuditEntries)).items;
  expect(entry).toMatchObject({ action: 'lot_updated', target_name: 'Appartamento a Monza' });
  expect(entry.changes).toEqual([{ field: 'description' }, { field: 'area_m2', from: 80, to: 82.5 }]);
});
