import { z } from 'zod';
import { IMPORT_FIELDS } from '../../import-fields.ts';
import { createTextSchema } from '../../text-schema.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, pageQuerySchema } from './common.ts';
import { serialParamsSchema } from './import-runs.ts';

/** The source of the lots that staff create. No file can be loaded into it. */
export const STAFF_SOURCE_NAME = '(staff)';

export const readSettingsSchema = z.object({
  encoding: z.string().regex(/^[\w-]{1,30}$/),
  column_mapping: z.record(createTextSchema(500), z.enum(IMPORT_FIELDS).nullable()),
  is_complete: z.boolean().describe('A file lists every upcoming auction of the source.'),
});

const sourceSettingsSchema = readSettingsSchema.extend({
  weekdays: z.array(z.int().min(1).max(7)).max(7).describe('When the daily job reads the source; 1 is Monday.'),
});

const sourceSchema = sourceSettingsSchema.extend({
  id: z.int(),
  name: z.string(),
  location: z.string().nullable().describe('Set only from the command line, and shown without credentials.'),
  last_imported_at: z.iso.datetime().nullable(),
});
export type StaffSource = z.infer<typeof sourceSchema>;

export const listSources = {
  method: 'GET',
  url: '/staff/sources',
  config: { access: 'staff' },
  schema: {
    summary: 'List the sources',
    tags: ['Staff'],
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(sourceSchema) },
  },
} as const satisfies Contract;

export const updateSource = {
  method: 'PUT',
  url: '/staff/sources/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Change when and how a source is read',
    tags: ['Staff'],
    params: serialParamsSchema,
    body: sourceSettingsSchema,
    response: { 204: z.undefined() },
  },
} as const satisfies Contract;
