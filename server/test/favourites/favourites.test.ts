import { randomUUID } from 'node:crypto';
import { getProperty } from '@aste/domain/api/catalogue';
import { addFavourite, listFavourites, removeFavourite } from '@aste/domain/api/favourites';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

async function createUserWithFavourites(count) {
  const server = await createTestContext();
  const user = await server.addUser();
  const lots = await server.addLots(Array(count).fill({ description: 'Trilocale con balcone' }));
  const rows = lots.map((lot) => ({ user_id: user.id, property_id: lot.id, created_at: server.services.now() }));
  await server.db.insertInto('favourite').values(rows).execute();
  return { ...server, user, lot: lots[0], listItems: async () => (await user.call(listFavourites)).items };
}

test('the list holds the full sheet of each favourite, newest first', async () => {
  const { user, lot, addLot, call, setTime, listItems } = await createUserWithFavourites(1);
  const newerLot = await addLot();
  setTime('2027-02-15T08:01:00Z');

  await user.call(addFavourite, { params: newerLot });

  expect((await listItems()).map((item) => item.property)).toEqual([
    await call(getProperty, { params: newerLot }),
    await call(getProperty, { params: lot }),
  ]);
});

test('removing a favourite twice succeeds', async () => {
  const { user, lot, listItems } = await createUserWithFavourites(1);

  await user.call(removeFavourite, { params: lot });
  await user.call(removeFavourite, { params: lot });

  expect(await listItems()).toEqual([]);
});

test('a sold favourite stays in the list with its status', async () => {
  const { lot, updateLot, listItems } = await createUserWithFavourites(1);

  await updateLot(lot.id, { status: 'sold' });

  expect(await listItems()).toMatchObject([{ property: { status: 'sold' } }]);
});

test('an unknown lot cannot be a favourite', async () => {
  const { user } = await createUserWithFavourites(1);

  expect((await user.send(addFavourite, { params: { id: randomUUID() } })).status).toBe(404);
});

test('concurrent additions stop at 500 favourites', async () => {
  const { user, addLots, listItems } = await createUserWithFavourites(495);
  const lots = await addLots(Array(12).fill({}));

  const responses = await Promise.all(lots.map((lot) => user.send(addFavourite, { params: lot })));

  expect(responses.filter(({ body }) => body?.code === 'favourite_limit_reached')).toHaveLength(7);
  expect(await listItems()).toHaveLength(500);
});

test('adding an existing favourite succeeds at the limit', async () => {
  const { user, lot } = await createUserWithFavourites(500);

  expect((await user.send(addFavourite, { params: lot })).status).toBe(204);
});

test('a deleted lot leaves the list and does not count towards the limit', async () => {
  const { user, lot, addLot, updateLot, listItems } = await createUserWithFavourites(500);

  await updateLot(lot.id, { deleted_at: '2027-02-15T08:00:00Z' });

  expect(await listItems()).toHaveLength(499);
  expect((await user.send(addFavourite, { params: await addLot() })).status).toBe(204);
});
