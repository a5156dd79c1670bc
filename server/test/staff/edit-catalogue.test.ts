import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { lockCatalogue } from '../../src/catalogue/publish.ts';
import { editCatalogue } from '../../src/staff/catalogue/edit-catalogue.ts';
import { createTestContext } from '../support/test-context.ts';

test('edits that wait for an import leave the connections to searches, and run after it', async () => {
  const { db, services, send } = await createTestContext();
  const editCount = services.pool.options.max + 1;

  const { edits, search } = await db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    const edits = Promise.all(Array.from({ length: editCount }, () => editCatalogue(db, async () => 'saved')));
    return { edits, search: await send(searchProperties) };
  });

  expect(search.status).toBe(200);
  expect(await edits).toEqual(Array(editCount).fill('saved'));
});

test('an edit is refused when an import outlasts its timeout', async () => {
  const { db } = await createTestContext();

  await db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);

    await expect(editCatalogue(db, async () => 'saved', 50)).rejects.toMatchObject({ code: 'catalogue_busy' });
  });
});
