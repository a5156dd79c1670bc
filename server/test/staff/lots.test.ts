import { randomUUID } from 'node:crypto';
import { getProperty } from '@aste/domain/api/catalogue';
import { searchProperties } from '@aste/domain/api/search';
import { createLot, deleteLot, listLots, updateLot, uploadPhoto } from '@aste/domain/api/staff/lots';
import { addRound, deleteRound } from '@aste/domain/api/staff/rounds';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createRow, createTemporaryDirectory, LATER_DAY, PAST_DAY } from '../import/import-context.ts';
import { createStaffContext } from './staff-context.ts';

test('a created lot is public, with its time read as Rome time and its references normalised', async () => {
  const { member, importLot, readLot, call } = await createStaffContext();
  const { lot, rounds } = await readLot(await importLot(createRow()));
  const params = { id: randomUUID() };

  await member.call(createLot, {
    params,
    body: {
      lot: { ...lot, town_code: '015146', court: 'milano', case_code: '12/24' },
      round: { ...rounds[0].round, sale_day: '2027-06-17', sale_time: '10:30' },
    },
  });

  expect(await call(getProperty, { params })).toMatchObject({
    city: 'Milano',
    court: 'Tribunale di Milano',
    case_code: 'RGE 12/2024',
    auction_at: '2027-06-17T08:30:00.000Z',
  });
});

test('of two edits to one version, the second is a conflict and changes nothing', async () => {
  const { member, importLot, readLot } = await createStaffContext();
  const { id, version, lot } = await readLot(await importLot(createRow()));

  const responses = await Promise.all(
    [3, 4].map((rooms) => member.send(updateLot, { params: { id }, body: { version, lot: { ...lot, rooms } } })),
  );

  const [accepted, refused] = responses.toSorted((first, second) => first.status - second.status);
  expect(refused.body.code).toBe('edit_conflict');
  expect(await readLot(id)).toEqual(accepted.body);
});

test('an edit that started before an import changed the lot is a conflict', async () => {
  const { member, importLot, readLot } = await createStaffContext();
  const { id, version, lot } = await readLot(await importLot(createRow()));

  await importLot(createRow({ rooms: 5 }));

  expect((await member.send(updateLot, { params: { id }, body: { version, lot } })).body.code).toBe('edit_conflict');
});

test('a deleted lot stays deleted when its source lists it again', async () => {
  const { importLot, importRows, sendWrite, call } = await createStaffContext();
  await sendWrite(deleteLot, await importLot(createRow()));

  const report = await importRows([createRow({ starting_price_eur: 90_000 })]);

  expect(report).toMatchObject({ created: 0, skipped: 1 });
  expect((await call(searchProperties, { body: {} })).total).toBe(0);
});

test('a round that staff added is not repeated when the source lists it', async () => {
  const { importLot, sendWrite, getLot } = await createStaffContext();
  const id = await importLot(createRow({ auction_at: PAST_DAY }));
  await sendWrite(addRound, id, ({ rounds }) => ({
    round: { ...rounds[0].round, sale_day: LATER_DAY, starting_price_eur: 75_000 },
  }));

  await importLot(createRow({ auction_at: LATER_DAY, starting_price_eur: 75_000, minimum_offer_eur: 56_250 }));

  expect((await getLot()).auctions).toMatchObject([
    { starting_price_eur: 100_000 },
    { starting_price_eur: 75_000, minimum_offer_eur: 56_250 },
  ]);
});

test('staff can delete a round that they added, but not an imported one', async () => {
  const { importLot, sendWrite } = await createStaffContext();
  const id = await importLot(createRow());
  await sendWrite(addRound, id, ({ rounds }) => ({ round: { ...rounds[0].round, sale_day: LATER_DAY } }));

  expect((await sendWrite(deleteRound, id)).body.rounds).toHaveLength(1);
  expect((await sendWrite(deleteRound, id)).body.code).toBe('round_required');
});

test('contradictory or unreadable values are refused at their field', async () => {
  const { importLot, editLot, editRound } = await createStaffContext();
  const id = await importLot(createRow());
  const listErrors = async (response) => (await response).body.errors.map(({ field, code }) => `${field} ${code}`);

  expect(await listErrors(editRound(id, { deadline_day: LATER_DAY }))).toEqual([
    'round.deadline_day deadline_after_sale',
  ]);
  expect(await listErrors(editRound(id, { minimum_offer_eur: 100_001 }))).toEqual([
    'round.minimum_offer_eur offer_above_base',
  ]);
  expect(await listErrors(editRound(id, { official_url: 'javascript:alert(1)' }))).toEqual([
    'round.official_url invalid_format',
  ]);
  expect(await listErrors(editLot(id, { coordinates: '41.9, 12.5' }))).toEqual(['lot.coordinates outside_town']);
  expect(await listErrors(editLot(id, { description: 'Di Mario Rossi, nato a Monza il 01/01/1960' }))).toEqual([
    'lot.description names_person',
  ]);
  expect(await listErrors(editLot(id, { photos: ['https://other.example/1.jpg'] }))).toEqual([
    'lot.photos invalid_value',
  ]);
});

test('uploaded photos are public in the order that staff chose', async () => {
  const { member, importLot, editLot, getLot, url } = await createStaffContext({
    photos: { directory: await createTemporaryDirectory(), hosts: [] },
  });
  const photos = [];
  for (const background of ['red', 'blue']) {
    const body = await sharp({ create: { width: 30, height: 20, channels: 3, background } })
      .jpeg()
      .toBuffer();
    photos.unshift((await member.call(uploadPhoto, { body })).url);
  }

  await editLot(await importLot(createRow()), { photos });

  expect((await getLot()).photos).toEqual(photos);
  expect((await fetch(url + photos[0])).headers.get('content-type')).toBe('image/webp');
});

test('an SVG file is refused as a photo', async () => {
  const { member } = await createStaffContext();

  expect((await member.send(uploadPhoto, { body: Buffer.from('<svg width="9" height="9"/>') })).body.code).toBe(
    'invalid_photo',
  );
});

test('a lot is found by its town, case, source id or link', async () => {
  const { member, importLot, url } = await createStaffContext();
  await importLot(createRow());
  const id = await importLot(createRow({ id: 'K2', city: 'Lecco', case_code: '412/2023', auction_at: PAST_DAY }));

  for (const q of ['lecco', '412/2023', 'K2', `${url}/property/${id}`])
    expect(await member.call(listLots, { querystring: { q } }), q).toMatchObject({ total: 1, items: [{ id }] });
});

test.for([
  ['all', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
  ['upcoming', [1, 2, 4, 5, 7, 8, 10]],
  ['past', [0, 3, 6, 9]],
])('the pages of %s lots list each once, newest first', async ([period, expectedIndexes]) => {
  const { member, addLots } = await createStaffContext();
  const lots = await addLots(
    Array.from({ length: 11 }, (_, index) => ({
      created_at: new Date(Date.UTC(2027, 0, 20 - index)),
      status: index % 3 === 0 ? 'withdrawn' : 'scheduled',
    })),
  );

  const pages = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((page) => member.call(listLots, { querystring: { period, page, per_page: 2 } })),
  );

  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
    expectedIndexes.map((index) => lots[index].id),
  );
  expect(new Set(pages.map(({ total }) => total))).toEqual(new Set([expectedIndexes.length]));
});
