import { SORTS, type Sort } from '@aste/domain/search';
import { z } from 'zod';
import { InvalidRequestError } from '../http/problem.ts';

// Above every price per m² and every epoch time in milliseconds, and inside the range of timestamptz.
const boundedNumberSchema = z.number().min(0).max(1e14);

/** A lot that lacks the figure of these sorts has the key Infinity. */
const SORTS_WITH_UNKNOWN_KEYS: Sort[] = ['discount_desc', 'price_per_m2_asc'];

const cursorSchema = z.object({
  sort: z.enum(SORTS),
  /** When the first page was read, in epoch milliseconds. */
  startedAt: boundedNumberSchema,
  /** The number of matches at that time. */
  total: boundedNumberSchema,
  segment: z.enum(['upcoming', 'past']),
  /** Sort key and id of the last item returned. JSON writes Infinity as null. */
  key: boundedNumberSchema.nullable().transform((key) => key ?? Infinity),
  id: z.guid(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(encodedCursor: string, sort: Sort): Cursor {
  try {
    const cursor = cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
    if (cursor.sort === sort && (Number.isFinite(cursor.key) || SORTS_WITH_UNKNOWN_KEYS.includes(sort))) return cursor;
  } catch {
    // A malformed cursor gets the same error as one from another sort.
  }
  throw new InvalidRequestError({
    field: 'cursor',
    code: 'cursor_invalid',
    message: `Expected the next_cursor of a search with sort "${sort}"`,
  });
}
