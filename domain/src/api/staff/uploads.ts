import { z } from 'zod';
import { IMPORT_FIELDS } from '../../import-fields.ts';
import { createTextSchema } from '../../text-schema.ts';
import type { Contract } from '../contract.ts';
import { FILE_CONTENT_TYPE, fileBodySchema, idParamsSchema } from './common.ts';
import { issueSchema, reportSummarySchema } from './import-runs.ts';
import { readSettingsSchema, STAFF_SOURCE_NAME } from './sources.ts';

export const MAX_UPLOAD_MB = 50;
const MAX_FILE_NAME_BYTES = 255;

export const sourceNameSchema = createTextSchema(100)
  .min(1)
  .refine((name) => name !== STAFF_SOURCE_NAME, 'Expected a name that is not reserved');

const fileNameSchema = createTextSchema(MAX_FILE_NAME_BYTES)
  .regex(/^(?!\.+$)[^/\\]+$/)
  .refine((name) => new TextEncoder().encode(name).length <= MAX_FILE_NAME_BYTES, 'Expected a shorter name');

const uploadSettingsSchema = readSettingsSchema.extend({
  is_confirmed: z.boolean().describe('Accepts a complete file that lacks many auctions.'),
});
export type UploadSettings = z.infer<typeof uploadSettingsSchema>;

const auctionChangeSchema = z.object({
  outcome: z.enum(['created', 'updated', 'withdrawn']),
  source_key: z.string(),
  title: z.string(),
  city: z.string(),
  auction_at: z.string(),
  auction_has_time: z.boolean(),
  starting_price_eur: z.number(),
  changed_fields: z.array(z.enum(IMPORT_FIELDS)),
});
export type AuctionChange = z.infer<typeof auctionChangeSchema>;

const uploadSchema = z.object({
  id: z.guid(),
  file_name: z.string(),
  source_name: z.string(),
  status: z.enum(['previewing', 'ready', 'refused', 'importing', 'imported']),
  settings: uploadSettingsSchema,
  progress: z.object({ stage: z.enum(['reading', 'merging', 'publishing']), row_count: z.int() }).nullable(),
  result: z
    .object({
      columns: z.array(z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS).nullable(), example: z.string() })),
      changes: z.array(auctionChangeSchema).describe('The first auctions of each outcome.'),
      summary: reportSummarySchema.nullable(),
      failure: issueSchema.nullable(),
    })
    .nullable(),
  run_id: z.int().nullable().describe('Set once the file is imported.'),
});
export type Upload = z.infer<typeof uploadSchema>;
export type UploadResult = NonNullable<Upload['result']>;

export const uploadFile = {
  method: 'POST',
  url: '/staff/uploads',
  config: { access: 'staff' },
  schema: {
    summary: 'Upload a listing file and start its preview',
    tags: ['Staff'],
    querystring: z.object({ source_name: sourceNameSchema, file_name: fileNameSchema }),
    consumes: [FILE_CONTENT_TYPE],
    body: fileBodySchema,
    response: { 200: uploadSchema },
  },
} as const satisfies Contract;

export const getUpload = {
  method: 'GET',
  url: '/staff/uploads/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Get the progress or result of an upload',
    tags: ['Staff'],
    params: idParamsSchema,
    response: { 200: uploadSchema },
  },
} as const satisfies Contract;

export const previewUpload = {
  method: 'PUT',
  url: '/staff/uploads/:id/settings',
  config: { access: 'staff' },
  schema: {
    summary: 'Preview again with other settings (409 upload_not_ready)',
    tags: ['Staff'],
    params: idParamsSchema,
    body: uploadSettingsSchema,
    response: { 200: uploadSchema },
  },
} as const satisfies Contract;

export const confirmUpload = {
  method: 'POST',
  url: '/staff/uploads/:id/confirm',
  config: { access: 'staff' },
  schema: {
    summary: 'Import a previewed file (409 upload_not_ready)',
    tags: ['Staff'],
    params: idParamsSchema,
    body: z.object({ should_alert: z.boolean() }),
    response: { 200: uploadSchema },
  },
} as const satisfies Contract;
