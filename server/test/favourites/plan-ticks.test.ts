import { expect, test } from 'vitest';
import { mergeDuplicate } from '../../src/staff/catalogue/merge-duplicate.ts';
import { createImportContext, createRow, LATER_DAY, PAST_DAY } from '../import/import-context.ts';
import { addFavouriteUser } from './favourite-context.ts';

const TICKS = { visit: true, deposit: true, offer: true };

async function createPlanContext(rowFields) {
  const server = await createImportContext();
  await server.importRows([createRow(rowFields)]);
  const lot = await server.getLot();
  const { saveDetails, listItems } = await addFavouriteUser(server, lot);
  await saveDetails({ plan_ticks: TICKS });
  return { ...server, lot, saveDetails, getTicks: async () => (await listItems())[0].plan_ticks };
}

test('a moved sale keeps every tick', async () => {
  const { importRows, getTicks } = await createPlanContext();

  await importRows([createRow({ auction_at: LATER_DAY })]);

  expect(await getTicks()).toEqual(TICKS);
});

test('a new round needs its own deposit and offer', async () => {
  const { importRows, getTicks } = await createPlanContext({ auction_at: PAST_DAY });

  await importRows([createRow()]);

  expect(await getTicks()).toEqual({ visit: true });
});

test('a tick in a new round does not restore those of the earlier round', async () => {
  const { importRows, saveDetails, getTicks } = await createPlanContext({ auction_at: PAST_DAY });
  await importRows([createRow()]);

  await saveDetails({ plan_ticks: { deposit: true } });

  expect(await getTicks()).toEqual({ visit: true, deposit: true });
});

test('a merge into a lot with a later round counts as a new round', async () => {
  const { lot, addLot, db, services, getTicks } = await createPlanContext({ auction_at: PAST_DAY });
  const laterLot = await addLot();

  await db.transaction().execute((trx) => mergeDuplicate(trx, laterLot.id, lot.id, services.now()));

  expect(await getTicks()).toEqual({ visit: true });
});
