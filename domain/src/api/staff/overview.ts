import { z } from 'zod';
import type { Contract } from '../contract.ts';
import { importRunSchema } from './import-runs.ts';

const overviewSchema = z.object({
  open_requests: z.object({ count: z.int(), oldest_at: z.iso.datetime().nullable() }),
  held_row_count: z.int(),
  last_import: importRunSchema.nullable(),
  last_alert_run: z.object({ finished_at: z.iso.datetime(), sent_count: z.int(), failed_count: z.int() }).nullable(),
  failed_mail: z
    .array(z.object({ kind: z.string(), count: z.int(), last_failed_at: z.iso.datetime() }))
    .describe('Undelivered mail of the last 7 days, by kind.'),
  days: z
    .array(z.object({ day: z.iso.date(), lot_count: z.int(), request_count: z.int() }))
    .describe('The last 30 Rome days.'),
});
export type Overview = z.infer<typeof overviewSchema>;

export const getOverview = {
  method: 'GET',
  url: '/staff/overview',
  config: { access: 'staff' },
  schema: {
    summary: 'Get the figures of the home page',
    tags: ['Staff'],
    response: { 200: overviewSchema },
  },
} as const satisfies Contract;
