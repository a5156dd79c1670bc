import { randomUUID } from 'node:crypto';
import { refreshSession } from '@aste/domain/api/auth';
import { listContactRequests, sendContactRequest } from '@aste/domain/api/contact-requests';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';
import { createUserClient } from '../support/users.ts';

const MESSAGE = 'Posso vedere la casa';

function putRequest(client, body = {}, id = randomUUID()) {
  return client.send(sendContactRequest, { params: { id }, body: { message: MESSAGE, ...body } });
}

test('a request about a lot is listed with status sent', async () => {
  const { addUser, addLot } = await createTestContext();
  const [user, lot] = [await addUser(), await addLot()];

  await putRequest(user, { property_id: lot.id, phone: '333 123 4567' });

  expect((await user.call(listContactRequests)).items).toMatchObject([
    { message: MESSAGE, phone: '+393331234567', status: 'sent', property: { id: lot.id, city: 'Monza' } },
  ]);
});

test('a general request needs only a message', async () => {
  const user = await (await createTestContext()).addUser();

  expect((await putRequest(user)).body).toMatchObject({ status: 'sent', property_id: null, phone: null });
});

test('retries create one request and do not count towards the limit', async () => {
  const user = await (await createTestContext()).addUser();
  const id = randomUUID();

  const responses = await Promise.all(Array.from({ length: 7 }, () => putRequest(user, {}, id)));

  expect(responses.map(({ status }) => status)).toEqual(Array(7).fill(200));
  expect((await user.call(listContactRequests)).items).toHaveLength(1);
});

test('another message under the same id is a conflict', async () => {
  const user = await (await createTestContext()).addUser();
  const { id } = (await putRequest(user)).body;

  expect((await putRequest(user, { message: 'Un altro messaggio' }, id)).body.code).toBe('request_already_sent');
});

test('concurrent requests stop at 5 an hour', async () => {
  const user = await (await createTestContext()).addUser();

  const responses = await Promise.all(Array.from({ length: 8 }, () => putRequest(user)));

  const refusals = responses.filter(({ status }) => status === 429);
  expect(refusals.map(({ headers }) => headers.get('retry-after'))).toEqual(['3600', '3600', '3600']);
});

test('the limit lifts after an hour', async () => {
  const { addUser, call, setTime, url } = await createTestContext();
  const user = await addUser();
  await Promise.all(Array.from({ length: 5 }, () => putRequest(user)));

  setTime('2027-02-15T09:00:00Z');
  const session = await call(refreshSession, { body: { refresh_token: user.session.refresh_token } });

  expect((await putRequest(createUserClient(url, session))).status).toBe(200);
});

test('the message length, the phone number and the lot are validated', async () => {
  const user = await (await createTestContext()).addUser();
  const getStatus = async (body) => (await putRequest(user, body)).status;

  expect(await getStatus({ message: ` ${'a'.repeat(9)} ` })).toBe(400);
  expect(await getStatus({ message: 'a'.repeat(10) })).toBe(200);
  expect(await getStatus({ message: 'a'.repeat(1000) })).toBe(200);
  expect(await getStatus({ message: 'a'.repeat(1001) })).toBe(400);
  expect(await getStatus({ phone: '123' })).toBe(400);
  expect(await getStatus({ property_id: randomUUID() })).toBe(404);
});
