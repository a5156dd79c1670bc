import { z } from 'zod';
import { IMPORT_FIELDS } from '../../import-fields.ts';
import { ENGLISH_ISSUE_TEXTS } from '../../import-issue-texts-en.ts';
import type { IssueCode } from '../../import-issues.ts';
import { LANGUAGES } from '../../language.ts';
import type { Contract } from '../contract.ts';
import { createPageSchema, pageQuerySchema } from './common.ts';

export const MAX_LISTED_ROWS = 100;

export const serialParamsSchema = z.object({ id: z.coerce.number().pipe(z.int32().positive()) });
const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('it') });

export const issueSchema = z.object({
  file: z.string().nullable(),
  sheet: z.string().optional(),
  row: z.int().nullable(),
  field: z.enum(IMPORT_FIELDS).nullable(),
  code: z.enum(Object.keys(ENGLISH_ISSUE_TEXTS) as IssueCode[]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  reason: z.string(),
});

const countsSchema = z.object({
  created: z.int(),
  updated: z.int(),
  withdrawn: z.int(),
  rejected: z.int(),
  held: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
});
export type ImportCounts = z.infer<typeof countsSchema>;

/** A report whose lists hold at most MAX_LISTED_ROWS issues each. */
export const reportSummarySchema = z.object({
  counts: countsSchema,
  rejected: z.array(issueSchema),
  holds: z.array(issueSchema),
  warnings: z.array(issueSchema),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const importRunSchema = z.object({
  id: z.int(),
  source_name: z.string(),
  status: z.enum(['succeeded', 'failed', 'no_file']),
  file_names: z.array(z.string()),
  finished_at: z.iso.datetime(),
  summary: reportSummarySchema.nullable(),
  failure: issueSchema.nullable(),
  has_rejected_rows: z.boolean().describe('Rejected rows are kept for 90 days.'),
});
export type ImportRun = z.infer<typeof importRunSchema>;

export const listImportRuns = {
  method: 'GET',
  url: '/staff/import_runs',
  config: { access: 'staff' },
  schema: {
    summary: 'List imports, newest first',
    tags: ['Staff'],
    querystring: pageQuerySchema,
    response: { 200: createPageSchema(importRunSchema) },
  },
} as const satisfies Contract;

export const getImportRun = {
  method: 'GET',
  url: '/staff/import_runs/:id',
  config: { access: 'staff' },
  schema: {
    summary: 'Get the report of an import',
    tags: ['Staff'],
    params: serialParamsSchema,
    response: { 200: importRunSchema },
  },
} as const satisfies Contract;

export const downloadRejectedRows = {
  method: 'GET',
  url: '/staff/import_runs/:id/rejected_rows',
  config: { access: 'staff' },
  schema: {
    summary: 'Download the known columns of the rejected rows as CSV',
    tags: ['Staff'],
    params: serialParamsSchema,
    querystring: languageQuerySchema,
    response: { 200: z.unknown() },
  },
} as const satisfies Contract;

export const downloadTemplate = {
  method: 'GET',
  url: '/staff/import_template',
  config: { access: 'staff' },
  schema: {
    summary: 'Download an empty CSV file with headers that imports understand',
    tags: ['Staff'],
    querystring: languageQuerySchema,
    response: { 200: z.unknown() },
  },
} as const satisfies Contract;
