import { discardHeldRow } from '@aste/domain/api/staff/held-rows';
import { expect, test } from 'vitest';
import { pruneStaffRecords } from '../../src/staff/prune-staff-records.ts';
import { createRow } from '../import/import-context.ts';
import { previewFile } from '../support/staff.ts';
import { createStaffContext } from './staff-context.ts';

test('uploads, rejected rows and resolved held rows are pruned only once they are old', async () => {
  const { member, importRows, listTable, services, setTime } = await createStaffContext();
  await importRows([createRow({ city: 'Atlantide' }), createRow({ id: 'K2', minimum_offer_eur: 900_000 })]);
  await member.call(discardHeldRow, { params: (await listTable('held_listing'))[0] });
  await previewFile(member, 'a;b');
  async function countRowsAfterPruning() {
    await pruneStaffRecords(services);
    return Promise.all(
      ['import_upload', 'rejected_row', 'held_listing'].map(async (table) => (await listTable(table)).length),
    );
  }

  expect(await countRowsAfterPruning()).toEqual([1, 1, 1]);
  setTime('2027-08-01T00:00:00Z');
  expect(await countRowsAfterPruning()).toEqual([0, 0, 0]);
});
