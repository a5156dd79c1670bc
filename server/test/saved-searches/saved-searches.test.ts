import { randomUUID } from 'node:crypto';
import { deleteSavedSearch, listSavedSearches, saveSearch } from '@aste/domain/api/saved-searches';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

async function createUser() {
  const user = await (await createTestContext()).addUser();
  return { ...user, putSearch: (body, id = randomUUID()) => user.send(saveSearch, { params: { id }, body }) };
}

test('a search is listed as it was saved, once for a repeated call', async () => {
  const { call, putSearch } = await createUser();
  const id = randomUUID();
  const search = {
    name: 'Milano',
    filters: { places: [{ level: 'province', name: 'MI' }], price_max: 200_000 },
    polygon: [
      [9.2, 45.5],
      [9.4, 45.5],
      [9.2, 45.7],
    ],
    alerts_on: false,
  };

  await putSearch(search, id);
  await putSearch(search, id);

  expect((await call(listSavedSearches)).items).toEqual([
    { ...search, id, last_alert_at: null, created_at: '2027-02-15T08:00:00.000Z' },
  ]);
});

test('30 simultaneous saves leave 20 searches', async () => {
  const { call, putSearch } = await createUser();

  const responses = await Promise.all(Array.from({ length: 30 }, () => putSearch({ name: 'Casa' })));

  expect(responses.filter(({ body }) => body.code === 'saved_search_limit_reached')).toHaveLength(10);
  expect((await call(listSavedSearches)).items).toHaveLength(20);
});

test('a search can be renamed at the limit', async () => {
  const { putSearch } = await createUser();
  const [{ body: search }] = await Promise.all(Array.from({ length: 20 }, () => putSearch({ name: 'Casa' })));

  const { body } = await putSearch({ ...search, name: 'Villa' }, search.id);

  expect(body).toEqual({ ...search, name: 'Villa' });
});

test('deleting a search twice succeeds', async () => {
  const { call, putSearch } = await createUser();
  const { body: search } = await putSearch({ name: 'Casa' });

  await call(deleteSavedSearch, { params: search });
  await call(deleteSavedSearch, { params: search });

  expect((await call(listSavedSearches)).items).toEqual([]);
});

test('an invalid search is refused with the name of its field', async () => {
  const { putSearch } = await createUser();
  const getInvalidField = async (body) => (await putSearch({ name: 'Casa', ...body })).body.errors[0].field;

  expect(await getInvalidField({ name: '  ' })).toBe('name');
  expect(await getInvalidField({ name: 'a'.repeat(61) })).toBe('name');
  expect(await getInvalidField({ name: 'a\0b' })).toBe('name');
  expect(await getInvalidField({ filters: { price_min: 2, price_max: 1 } })).toBe('filters.price_min');
  expect(await getInvalidField({ filters: { places: [{ level: 'city', name: 'Castro' }] } })).toBe('filters.places.0');
});
