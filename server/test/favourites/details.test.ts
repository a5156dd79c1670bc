import { deleteAccount } from '@aste/domain/api/account';
import { exportAccount } from '@aste/domain/api/account-settings';
import {
  addFavourite,
  EMPTY_FAVOURITE_DETAILS,
  exportFavourites,
  removeFavourite,
  updateFavourite,
} from '@aste/domain/api/favourites';
import { updateWatchSettings } from '@aste/domain/api/watch-settings';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { pruneRemovedDetails } from '../../src/favourites/favourite-details.ts';
import { mergeDuplicate } from '../../src/staff/catalogue/merge-duplicate.ts';
import { addFavouriteUser, createFavouriteContext } from './favourite-context.ts';

const DETAILS = {
  note: 'Bagno da rifare',
  target_price_eur: 100_000.5,
  offer_limit_eur: 142_000,
  plan_ticks: { visit: true },
};

async function createContextWithDetails(lotFields) {
  const context = await createFavouriteContext(lotFields);
  await context.saveDetails(DETAILS);
  return context;
}

test('an update keeps the fields and steps that it omits', async () => {
  const { saveDetails } = await createContextWithDetails();

  const favourite = await saveDetails({ note: ' ', plan_ticks: { deposit: true } });

  expect(favourite).toMatchObject({ ...DETAILS, note: null, plan_ticks: { visit: true, deposit: true } });
});

test('an empty update stores no details', async () => {
  const { saveDetails, db } = await createFavouriteContext();

  expect(await saveDetails({})).toMatchObject(EMPTY_FAVOURITE_DETAILS);
  expect(await db.selectFrom('favourite_details').selectAll().execute()).toEqual([]);
});

test('invalid details are refused and change nothing', async () => {
  const { user, lot, listItems } = await createContextWithDetails();

  for (const body of [
    { note: 'a'.repeat(2001) },
    { note: 'a\0' },
    { target_price_eur: 0.001 },
    { plan_ticks: { x: true } },
  ]) {
    expect((await user.send(updateFavourite, { params: lot, body })).status).toBe(400);
  }
  expect(await listItems()).toMatchObject([DETAILS]);
});

test('adding a favourite again keeps the details', async () => {
  const { user, lot, listItems } = await createContextWithDetails();

  await user.call(addFavourite, { params: lot });

  expect(await listItems()).toMatchObject([DETAILS]);
});

test('undoing a removal restores the details for good', async () => {
  const { user, lot, listItems, setTime, services } = await createContextWithDetails();
  await user.call(removeFavourite, { params: lot });

  await user.call(addFavourite, { params: lot });
  setTime('2027-03-01');
  await pruneRemovedDetails(services);

  setTime('2027-02-15T08:00:00Z');
  expect(await listItems()).toMatchObject([DETAILS]);
});

test('the details of a removed favourite are deleted after a week', async () => {
  const { user, lot, db, setTime, services } = await createContextWithDetails();
  await user.call(removeFavourite, { params: lot });

  setTime('2027-02-23');
  await pruneRemovedDetails(services);

  expect(await db.selectFrom('favourite_details').selectAll().execute()).toEqual([]);
});

test("another user does not see the first user's details", async () => {
  const context = await createContextWithDetails();

  const { listItems } = await addFavouriteUser(context, context.lot);

  expect(await listItems()).toEqual([expect.objectContaining(EMPTY_FAVOURITE_DETAILS)]);
});

test('merging two favourite lots keeps both notes and every tick', async () => {
  const { user, lot, addLot, db, services, listItems } = await createContextWithDetails();
  const duplicate = await addLot();
  const body = { note: 'Vista sul parco', offer_limit_eur: 140_000, plan_ticks: { visit: false, deposit: true } };
  await user.call(updateFavourite, { params: duplicate, body });

  await db.transaction().execute((trx) => mergeDuplicate(trx, lot.id, duplicate.id, services.now()));

  expect((await listItems()).find((item) => item.property_id === lot.id)).toMatchObject({
    note: 'Bagno da rifare\n\nVista sul parco',
    target_price_eur: DETAILS.target_price_eur,
    offer_limit_eur: 140_000,
    plan_ticks: { visit: true, deposit: true },
  });
});

test('the CSV file has Rome times, empty unknowns and no formula', async () => {
  const { user, saveDetails } = await createContextWithDetails({ auction_at: '2027-06-17T08:30:00Z' });
  await saveDetails({ note: '=1+1;\n"più" luce' });

  const { data } = Papa.parse(await user.call(exportFavourites), { header: true, skipEmptyLines: true });

  expect(data).toMatchObject([
    {
      'Auction (Rome time)': '2027-06-17 10:30',
      'Offer deadline (Rome time)': '',
      'Target price (€)': '100000,5',
      Note: `'=1+1;\n"più" luce`,
    },
  ]);
});

test('the account export holds the details, those of removed favourites and the switches', async () => {
  const { user, addLot } = await createContextWithDetails();
  const removedLot = await addLot();
  await user.call(updateFavourite, { params: removedLot, body: { note: 'Troppo buio' } });
  await user.call(removeFavourite, { params: removedLot });
  await user.call(updateWatchSettings, { body: { mail_on: false, calendar_on: true } });

  expect(await user.call(exportAccount)).toMatchObject({
    favourites: [DETAILS],
    removed_favourites: [{ note: 'Troppo buio' }],
    watch_settings: { mail_on: false, calendar_on: true },
  });
});

test('deleting the account deletes the details and the switches', async () => {
  const { user, db } = await createContextWithDetails();
  await user.call(updateWatchSettings, { body: { calendar_on: true } });

  await user.call(deleteAccount);

  expect(await db.selectFrom('favourite_details').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('watch_settings').selectAll().execute()).toEqual([]);
});
