import { randomUUID } from 'node:crypto';
import { getProperty } from '@aste/domain/api/catalogue';
import { sendContactRequest } from '@aste/domain/api/contact-requests';
import { addFavourite, listFavourites, removeFavourite, updateFavourite } from '@aste/domain/api/favourites';
import { saveSearch } from '@aste/domain/api/saved-searches';
import { searchProperties } from '@aste/domain/api/search';
import { keepLotsApart, listDuplicates, mergeLots } from '@aste/domain/api/staff/duplicates';
import { listLots } from '@aste/domain/api/staff/lots';
import { expect, test } from 'vitest';
import { matchCatalogueChanges } from '../../src/alerts/match-changes.ts';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { extractLotIds } from '../alerts/alert-context.ts';
import { createRow, LATER_DAY, PAST_DAY } from '../import/import-context.ts';
import { createStaffContext } from './staff-context.ts';

const CASE = { court: 'Monza', case_code: '412/2023' };
const DUPLICATE_ROW = createRow({ ...CASE, id: 'B1', rooms: 3, auction_at: '2027-04-20 11:00' });

async function createPairContext() {
  const context = await createStaffContext();
  const pair = {
    lot_id: await context.importLot(createRow(CASE)),
    duplicate_id: await context.importLot(DUPLICATE_ROW, 'agency'),
  };
  return { ...context, pair, mergePair: () => context.member.call(mergeLots, { body: pair }) };
}

test.for([0, 1])('the same case in two sources is suggested until staff keep lot %i apart', async (index) => {
  const { member, pair } = await createPairContext();
  const ids = Object.values(pair).sort();
  expect((await member.call(listDuplicates)).total).toBe(1);

  await member.call(keepLotsApart, { body: { lot_id: ids[index], duplicate_id: ids[1 - index] } });

  expect((await member.call(listDuplicates)).total).toBe(0);
});

test('an unlinked earlier round is suggested, and another lot of the case is not', async () => {
  const { member, importRows, getLot } = await createStaffContext();

  await importRows([
    createRow({ ...CASE, lot_number: 1 }),
    createRow({ ...CASE, id: 'K2', lot_number: 1, auction_at: PAST_DAY }),
    createRow({ ...CASE, id: 'K3', lot_number: 2 }),
  ]);

  const { items } = await member.call(listDuplicates);
  expect(items.map(({ lots }) => new Set(lots.map(({ id }) => id)))).toEqual([
    new Set([(await getLot('K1')).id, (await getLot('K2')).id]),
  ]);
});

test('lots with no case are suggested by town, price and day, but never within one source', async () => {
  const { member, importLot } = await createStaffContext();
  await importLot(createRow());
  await importLot(createRow({ id: 'K2' }));
  expect((await member.call(listDuplicates)).total).toBe(0);

  await importLot(createRow(), 'agency');

  expect((await member.call(listDuplicates)).total).toBe(2);
});

test.for([
  ['no year', { case_code: '412' }, 1],
  ['no lot number', { lot_number: '' }, 1],
  ['another year', { case_code: '412/2021' }, 0],
  ['another lot number', { lot_number: 2 }, 0],
])('a lot of the same case number with %s is suggested only if it can be the same', async ([, fields, total]) => {
  const { member, importLot } = await createStaffContext();
  await importLot(createRow({ ...CASE, lot_number: 1 }));

  await importLot(createRow({ ...CASE, lot_number: 1, auction_at: LATER_DAY, ...fields }), 'agency');

  expect((await member.call(listDuplicates)).total).toBe(total);
});

test('lots with one price are suggested within a Rome day, also when the clocks change', async () => {
  const { member, importLot } = await createStaffContext();
  await importLot(createRow({ auction_at: '2027-10-30 23:59' }), 'previous-day');
  await importLot(createRow({ auction_at: '2027-11-01 00:01' }), 'next-day');

  const sameDayIds = [
    await importLot(createRow({ auction_at: '2027-10-31 00:01' }), 'morning'),
    await importLot(createRow({ auction_at: '2027-10-31 23:59' }), 'evening'),
  ];

  expect((await member.call(listDuplicates)).items).toMatchObject([{ id: sameDayIds.sort().join() }]);
});

test('a merged pair is no longer suggested', async () => {
  const { member, mergePair } = await createPairContext();

  await mergePair();

  expect((await member.call(listDuplicates)).total).toBe(0);
});

test("the duplicate's link opens the merged lot, with one round and the facts of both", async () => {
  const { pair, mergePair, call } = await createPairContext();

  await mergePair();

  expect(await call(getProperty, { params: { id: pair.duplicate_id } })).toMatchObject({
    id: pair.lot_id,
    rooms: 3,
    auction_at: '2027-04-20T08:00:00.000Z',
    auctions: [{ status: 'scheduled' }],
  });
});

test('a merge leaves one favourite to each user who saved either lot', async () => {
  const { pair, mergePair, addUser } = await createPairContext();
  const users = [await addUser(), await addUser()];
  for (const user of users) await user.call(addFavourite, { params: { id: pair.duplicate_id } });
  await users[0].call(addFavourite, { params: { id: pair.lot_id } });

  await mergePair();

  for (const user of users)
    expect((await user.call(listFavourites)).items).toMatchObject([{ property_id: pair.lot_id }]);
});

test.for([
  ['the duplicate', 90_000],
  ['both lots', 100_000],
])('an unsent alert about %s announces the merged lot once', async ([, price_max]) => {
  const { member, importLot, addUser, services, mailbox } = await createStaffContext();
  const user = await addUser();
  await user.call(saveSearch, { params: { id: randomUUID() }, body: { name: 'Monza', filters: { price_max } } });
  const lot_id = await importLot(createRow(CASE));
  const duplicate_id = await importLot(
    { ...DUPLICATE_ROW, auction_at: LATER_DAY, starting_price_eur: 75_000 },
    'agency',
  );
  await matchCatalogueChanges(services.db, services.now());

  await member.call(mergeLots, { body: { lot_id, duplicate_id } });

  await runAlerts(services, 0);
  expect(mailbox.mails.flatMap(extractLotIds)).toEqual([lot_id]);
});

test("the duplicate's id edits the favourite of the merged lot", async () => {
  const { pair, mergePair, addUser } = await createPairContext();
  const user = await addUser();
  await mergePair();

  const favourite = await user.call(updateFavourite, {
    params: { id: pair.duplicate_id },
    body: { note: 'Da visitare' },
  });

  expect(favourite).toMatchObject({ property_id: pair.lot_id, note: 'Da visitare' });
});

test('removing the duplicate from a stale list keeps the favourite of the merged lot', async () => {
  const { pair, mergePair, addUser } = await createPairContext();
  const user = await addUser();
  for (const id of Object.values(pair)) await user.call(addFavourite, { params: { id } });
  await mergePair();

  await user.call(removeFavourite, { params: { id: pair.duplicate_id } });

  expect((await user.call(listFavourites)).items).toMatchObject([{ property_id: pair.lot_id }]);
});

test("a new round after the merge clears the deposit step of the duplicate's plan", async () => {
  const { pair, mergePair, addUser, importLot } = await createPairContext();
  const user = await addUser();
  const body = { plan_ticks: { visit: true, deposit: true } };
  await user.call(updateFavourite, { params: { id: pair.duplicate_id }, body });
  await mergePair();

  await importLot({ ...DUPLICATE_ROW, status: 'deserted' }, 'agency');
  await importLot({ ...DUPLICATE_ROW, auction_at: LATER_DAY }, 'agency');

  expect((await user.call(listFavourites)).items[0].plan_ticks).toEqual({ visit: true });
});

test("a request with the duplicate's id is about the merged lot", async () => {
  const { pair, mergePair, addUser } = await createPairContext();
  const user = await addUser();
  const body = { property_id: pair.duplicate_id, message: 'Posso vedere la casa?' };
  await mergePair();

  const request = await user.call(sendContactRequest, { params: { id: randomUUID() }, body });

  expect(request.property_id).toBe(pair.lot_id);
});

test("staff find the merged lot by the duplicate's link", async () => {
  const { pair, mergePair, member, url } = await createPairContext();
  await mergePair();

  const { items } = await member.call(listLots, { querystring: { q: `${url}/property/${pair.duplicate_id}` } });

  expect(items).toMatchObject([{ id: pair.lot_id }]);
});

test("the duplicate's source cannot move the merged lot to a town that staff had corrected", async () => {
  const { member, importLot, editLot, getLot } = await createStaffContext();
  const misplacedRow = { ...DUPLICATE_ROW, city: 'Lecco', auction_at: LATER_DAY };
  const pair = {
    lot_id: await importLot(createRow({ ...CASE, lat: 45.584, lng: 9.274 })),
    duplicate_id: await importLot(misplacedRow, 'agency'),
  };
  await editLot(pair.duplicate_id, { town_code: '108033' });
  await member.call(mergeLots, { body: pair });

  await importLot({ ...misplacedRow, rooms: 4 }, 'agency');

  expect(await getLot()).toMatchObject({ rooms: 4, city: 'Monza', lat: 45.584, lng: 9.274 });
});

test('a suspension from either source reaches the merged lot', async () => {
  const { mergePair, importLot, getLot } = await createPairContext();
  await mergePair();

  await importLot({ ...DUPLICATE_ROW, status: 'suspended' }, 'agency');

  expect(await getLot()).toMatchObject({ status: 'suspended', auctions: [{ status: 'suspended' }] });
});

test("a price corrected before the merge does not hide the other source's suspension", async () => {
  const { pair, mergePair, editRound, importLot, getLot } = await createPairContext();
  await editRound(pair.lot_id, { starting_price_eur: 110_000 });
  await mergePair();

  await importLot({ ...DUPLICATE_ROW, status: 'suspended' }, 'agency');

  expect(await getLot()).toMatchObject({ status: 'suspended', starting_price_eur: 110_000 });
});

test("a later round from the duplicate's source joins the merged lot", async () => {
  const { pair, mergePair, importLot, setTime, call } = await createPairContext();
  await mergePair();
  setTime('2027-06-01T08:00:00Z');

  await importLot({ ...DUPLICATE_ROW, auction_at: LATER_DAY, starting_price_eur: 75_000 }, 'agency');

  expect((await call(searchProperties, { body: {} })).items).toMatchObject([
    { id: pair.lot_id, starting_price_eur: 75_000 },
  ]);
});
