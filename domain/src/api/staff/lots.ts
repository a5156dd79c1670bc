import { z } from 'zod';
import { IMPORT_FIELDS } from '../../import-fields.ts';
import { propertySummarySchema } from '../../property.ts';
import { createTextSchema } from '../../text-schema.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, FILE_CONTENT_TYPE, fileBodySchema, idParamsSchema, pageQuerySchema } from './common.ts';
import { lotInputSchema, newLotSchema, storedLotSchema, storedRoundSchema } from './lot-input.ts';

export const MAX_PHOTO_MB = 20;

const { status, sale_price_eur } = propertySummarySchema.shape;
const correctionsSchema = z.array(z.enum(IMPORT_FIELDS)).describe('The fields that imports leave alone.');

export const versionSchema = z.object({
  version: z.string().max(100).describe('A write that names an outdated version is refused with 409 edit_conflict.'),
});

const staffRoundSchema = z.object({
  id: z.guid(),
  round: storedRoundSchema,
  status,
  sale_price_eur,
  source_name: z.string().nullable().describe('Null for a round that staff added.'),
  corrections: correctionsSchema,
});
export type StaffRound = z.infer<typeof staffRoundSchema>;

export const staffLotSchema = versionSchema.extend({
  id: z.guid(),
  lot: storedLotSchema,
  corrections: correctionsSchema,
  rounds: z.array(staffRoundSchema).describe('Latest first.'),
  favourite_count: z.int(),
});
export type StaffLot = z.infer<typeof staffLotSchema>;

export const listLots = {
  method: 'GET',
  url: '/staff/lots',
  config: { access: 'staff' },
  schema: {
    summary: 'Search lots by words, case number, id or source id; newest first',
    tags: ['Staff'],
    querystring: pageQuerySchema.extend({
      q: createTextSchema(200).optional(),
      period: z.enum(['all', 'upcoming', 'past']).default('all'),
    }),
    response: { 200: createPageSchema(propertySummarySchema) },
  },
} as const satisfies Contract;

export const getLot = {
  method: 'GET',
  url: '/staff/lots/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Get a lot for editing',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const createLot = {
  method: 'PUT',
  url: '/staff/lots/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Create a lot with its first round, under an id that the client generates (409 lot_exists)',
    tags: ['Staff'],
    params: idParamsSchema,
    body: newLotSchema,
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const updateLot = {
  method: 'PATCH',
  url: '/staff/lots/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Edit a lot; each changed field becomes a correction',
    tags: ['Staff'],
    params: idParamsSchema,
    body: versionSchema.extend({ lot: lotInputSchema }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const deleteLot = {
  method: 'DELETE',
  url: '/staff/lots/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Delete a lot; no import creates it again',
    tags: ['Staff'],
    params: idParamsSchema,
    querystring: versionSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;

export const releaseCorrection = {
  method: 'POST',
  url: '/staff/lots/:id/release',
  config: { access: 'staff' },
  schema: {
    summary: 'Let the next import overwrite a corrected field of the lot or of a round',
    tags: ['Staff'],
    params: idParamsSchema,
    body: versionSchema.extend({ field: z.enum(IMPORT_FIELDS), round_id: z.guid().optional() }),
    response: { 200: staffLotSchema },
  },
} as const satisfies Contract;

export const uploadPhoto = {
  method: 'POST',
  url: '/staff/photos',
  config: { access: 'staff' },
  schema: {
    summary: 'Store a photo for use in the photos of a lot (400 invalid_photo)',
    tags: ['Staff'],
    consumes: [FILE_CONTENT_TYPE],
    body: fileBodySchema,
    response: { 200: z.object({ url: z.string() }) },
  },
} as const satisfies Contract;
