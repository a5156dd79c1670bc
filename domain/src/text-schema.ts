import { z } from 'zod';

// With the u flag, the surrogate range matches only a surrogate that has no partner.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Creates a schema for trimmed user text that PostgreSQL can store as text or jsonb. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Expected text without NUL or unpaired surrogate characters');
}
