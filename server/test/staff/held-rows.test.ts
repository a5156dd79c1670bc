import { discardHeldRow, listHeldRows, publishHeldRow } from '@aste/domain/api/staff/held-rows';
import { expect, test } from 'vitest';
import { createRow } from '../import/import-context.ts';
import { createStaffContext } from './staff-context.ts';

const NAMED_ROW = createRow({ description: 'Trilocale di Mario Rossi, nato a Monza il 01/01/1960' });

async function createHeldContext(row = NAMED_ROW) {
  const context = await createStaffContext();
  await context.importRows([row]);
  const [{ id, held_at, lot, round }] = (await context.member.call(listHeldRows)).items;
  return {
    ...context,
    id,
    publishRow: (lotFields, roundFields) =>
      context.member.send(publishHeldRow, {
        params: { id },
        body: { held_at, lot: { ...lot, ...lotFields }, round: { ...round, ...roundFields } },
      }),
  };
}

test('a corrected row is published, and the next file neither holds nor reverts it', async () => {
  const { member, publishRow, importRows, getLot } = await createHeldContext();

  await publishRow({ description: 'Trilocale' });
  await importRows([NAMED_ROW, createRow({ id: 'K2' })]);

  expect(await getLot()).toMatchObject({ description: 'Trilocale', status: 'scheduled' });
  expect((await member.call(listHeldRows)).total).toBe(0);
});

test('a corrected price is published as a correction', async () => {
  const { publishRow } = await createHeldContext(createRow({ starting_price_eur: 100, minimum_offer_eur: 75_000 }));

  const { body } = await publishRow({}, { starting_price_eur: 100_000 });

  expect(body).toMatchObject({
    corrections: [],
    rounds: [{ source_name: 'portal', round: { starting_price_eur: 100_000 }, corrections: ['starting_price_eur'] }],
  });
});

test('text that still seems to name a person is published only once staff have checked it', async () => {
  const { publishRow } = await createHeldContext();

  expect((await publishRow()).body.errors).toMatchObject([{ code: 'names_person' }]);
  expect((await publishRow({ is_text_checked: true })).status).toBe(200);
});

test('a row that the source changed during the review is a conflict', async () => {
  const { publishRow, importRows, setTime } = await createHeldContext();
  setTime('2027-02-15T08:05:00Z');
  await importRows([{ ...NAMED_ROW, starting_price_eur: 80_000 }]);

  expect((await publishRow({ description: 'Trilocale' })).body.code).toBe('edit_conflict');
});

test('a discarded row cannot be published', async () => {
  const { member, id, publishRow } = await createHeldContext();

  await member.call(discardHeldRow, { params: { id } });

  expect((await publishRow({ description: 'Trilocale' })).status).toBe(404);
});
