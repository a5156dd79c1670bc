import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { unnestRows } from '../../src/db/unnest-rows.ts';
import { createTestContext } from '../support/test-context.ts';

const text = fc.string({ unit: fc.constantFrom('NULL', ...'"\\{},\' \n\tà€🏠a$&') });
const rowArbitrary = fc.record({
  title: fc.option(text),
  price: fc.option(fc.double({ min: 0, noNaN: true, noDefaultInfinity: true })),
  has_time: fc.option(fc.boolean()),
  photos: fc.array(text),
  documents: fc.array(fc.record({ url: text })),
});
const COLUMN_TYPES = { title: 'text', price: 'float8', has_time: 'boolean', photos: 'text[]', documents: 'jsonb' };

test('rows reach PostgreSQL unchanged, whatever their text', async () => {
  const { db } = await createTestContext();

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary), async (rows) => {
      const result = await sql`select * from ${unnestRows(rows, COLUMN_TYPES)} sent`.execute(db);

      expect(result.rows).toEqual(rows);
    }),
  );
});
