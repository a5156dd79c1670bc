import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@aste/domain/api/account';
import { exportAccount } from '@aste/domain/api/account-settings';
import { listContactRequests, sendContactReply, sendContactRequest } from '@aste/domain/api/contact-requests';
import { closeRequest, listInbox, replyToRequest, takeRequest } from '@aste/domain/api/staff/requests';
import { expect, test, vi } from 'vitest';
import { createStaffContext } from './staff-context.ts';

const MESSAGE = 'Posso vedere la casa sabato';
const REPLY = 'La visita si prenota con il custode';

async function createRequestContext() {
  const context = await createStaffContext();
  const user = await context.addUser();
  const id = randomUUID();
  await user.call(sendContactRequest, { params: { id }, body: { message: MESSAGE, phone: '333 123 4567' } });
  const buildReply = (message, reply_id = randomUUID()) => ({ params: { id, reply_id }, body: { message } });
  return {
    ...context,
    user,
    id,
    buildReply,
    listRequests: async (status) => (await context.member.call(listInbox, { querystring: { status } })).items,
    waitForMail: (email, link) =>
      vi.waitUntil(
        () => context.mailbox.mails.find(({ recipient, text }) => recipient === email && text.includes(link)),
        { timeout: 60_000 },
      ),
  };
}

test("staff's mail about a request holds only a link", async () => {
  const { member, user, id, url, waitForMail } = await createRequestContext();

  const mail = await waitForMail(member.email, `${url}/staff/requests/${id}`);

  for (const personalText of [MESSAGE, user.email, '3331234567'])
    expect(JSON.stringify(mail)).not.toContain(personalText);
});

test('waiting requests are listed oldest first, with the contact', async () => {
  const { user, id, setTime, listRequests } = await createRequestContext();
  setTime('2027-02-15T08:01:00Z');
  await user.call(sendContactRequest, { params: { id: randomUUID() }, body: { message: 'Una seconda domanda' } });

  expect(await listRequests('sent')).toMatchObject([
    { id, email: user.email, phone: '+393331234567' },
    { message: 'Una seconda domanda' },
  ]);
});

test("a user's later message moves the request behind those that have waited longer", async () => {
  const { user, id, setTime, buildReply, listRequests } = await createRequestContext();
  setTime('2027-02-15T08:01:00Z');
  await user.call(sendContactRequest, { params: { id: randomUUID() }, body: { message: 'Una seconda domanda' } });

  setTime('2027-02-15T08:02:00Z');
  await user.call(sendContactReply, buildReply('Anche domenica'));

  expect(await listRequests('sent')).toMatchObject([
    { last_message_at: '2027-02-15T08:01:00.000Z' },
    { id, last_message_at: '2027-02-15T08:02:00.000Z' },
  ]);
});

test('a reply reaches the user once, however often it is sent', async () => {
  const { member, user, url, buildReply, waitForMail } = await createRequestContext();
  const reply = buildReply(REPLY);

  await Promise.all([member.call(replyToRequest, reply), member.call(replyToRequest, reply)]);

  expect((await user.call(listContactRequests)).items).toMatchObject([
    { status: 'answered', replies: [{ author: 'staff', message: REPLY }] },
  ]);
  expect((await waitForMail(user.email, `${url}/requests`)).subject).toBe('A specialist has replied');
});

test('only one of two members takes a request', async () => {
  const { member, addStaff, id } = await createRequestContext();
  const members = [member, await addStaff()];

  const responses = await Promise.all(
    members.map(({ send }) => send(takeRequest, { params: { id }, body: { assignee_email: null } })),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

test("the user's answer reopens a closed request for the member who replied", async () => {
  const { member, user, id, buildReply, listRequests } = await createRequestContext();
  await member.call(replyToRequest, buildReply(REPLY));
  expect((await member.call(closeRequest, { params: { id } })).status).toBe('closed');

  await user.call(sendContactReply, buildReply('Grazie'));

  expect(await listRequests('in_progress')).toMatchObject([{ id, assignee_email: member.email }]);
});

test("a user's retried reply is stored once, and other content under its id is a conflict", async () => {
  const { user, buildReply } = await createRequestContext();
  const replyId = randomUUID();
  await user.call(sendContactReply, buildReply('Grazie', replyId));

  expect((await user.call(sendContactReply, buildReply('Grazie', replyId))).replies).toHaveLength(1);
  expect((await user.send(sendContactReply, buildReply('Altro', replyId))).body.code).toBe('reply_already_sent');
});

test("a user's concurrent replies stop at 20 an hour", async () => {
  const { user, buildReply } = await createRequestContext();

  const responses = await Promise.all(
    Array.from({ length: 22 }, () => user.send(sendContactReply, buildReply('Ciao'))),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});

test("nobody can reply within another user's request", async () => {
  const { addUser, buildReply } = await createRequestContext();

  expect((await (await addUser()).send(sendContactReply, buildReply('Ciao'))).status).toBe(404);
});

test('the export holds the replies', async () => {
  const { member, user, buildReply } = await createRequestContext();
  await member.call(replyToRequest, buildReply(REPLY));

  expect((await user.call(exportAccount)).contact_requests[0].replies).toMatchObject([{ message: REPLY }]);
});

test("deleting the account erases both sides' replies and closes the request", async () => {
  const { member, user, buildReply, listRequests, listTable } = await createRequestContext();
  await member.call(replyToRequest, buildReply(REPLY));
  await user.call(sendContactReply, buildReply('Grazie'));

  await user.call(deleteAccount);

  expect((await member.send(replyToRequest, buildReply(REPLY))).body.code).toBe('account_deleted');
  expect(await listTable('contact_reply')).toEqual([]);
  expect(await listRequests('closed')).toMatchObject([{ email: null, phone: null, message: null }]);
});
