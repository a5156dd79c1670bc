import { z } from 'zod';
import type { Contract } from '../contract.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from './common.ts';
import { issueSchema } from './import-runs.ts';
import { newLotSchema, storedLotSchema, storedRoundSchema } from './lot-input.ts';
import { staffLotSchema } from './lots.ts';

const heldRowSchema = z.object({
  id: z.guid(),
  source_name: z.string(),
  source_key: z.string(),
  held_at: z.iso.datetime(),
  issue: issueSchema,
  lot: storedLotSchema,
  round: storedRoundSchema,
});
export type HeldRow = z.infer<typeof heldRowSchema>;

export const listHeldRows = {
  method: 'GET',
  url: '/staff/held_rows',
  config: { access: 'staff' },
  schema: {
    summary: 'List the rows that imports held, soonest upcoming sale first',
    tags: ['Staff'],
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(heldRowSchema) },
  },
} as const satisfies Contract;

export const getHeldRow = {
  method: 'GET',
  url: '/staff/held_rows/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Get a held row',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: heldRowSchema },
  },
} as const satisfies Contract;

export const publishHeldRow = {
  method: 'POST',
  url: '/staff/held_rows/:id/publish',
  config: { access: 'staff' },
  schema: {
    summary: 'Publish a held row with corrections (409 edit_conflict, lot_deleted)',
    tags: ['Staff'],
    params: idParamsSchema,
    body: newLotSchema.extend({ held_at: z.iso.datetime().describe('Identifies the version that was corrected.') }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const discardHeldRow = {
  method: 'DELETE',
  url: '/staff/held_rows/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Discard a held row until its source changes it',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
