import { z } from 'zod';
import type { Contract } from '../contract.ts';
import { createPageSchema, pageQuerySchema } from './common.ts';

export const AUDIT_ACTIONS = [
  'signed_in',
  'recovery_code_used',
  'credentials_renewed',
  'member_invited',
  'member_joined',
  'member_updated',
  'member_reset',
  'request_taken',
  'request_replied',
  'request_closed',
  'lot_created',
  'lot_updated',
  'lot_deleted',
  'lots_merged',
  'lots_kept_apart',
  'round_added',
  'round_updated',
  'round_deleted',
  'correction_released',
  'held_row_published',
  'held_row_discarded',
  'import_confirmed',
  'source_updated',
  'user_exported',
  'user_signed_out',
  'user_erased',
] as const;

const changeSchema = z.object({ field: z.string(), from: z.unknown().optional(), to: z.unknown().optional() });
export type AuditChange = z.infer<typeof changeSchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  staff_email: z.string().nullable().describe('Null for the command line.'),
  action: z.enum(AUDIT_ACTIONS),
  target_id: z.string(),
  target_name: z.string().nullable(),
  changes: z.array(changeSchema).describe('Free text and photos are listed without their values.'),
  created_at: z.iso.datetime(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditEntries = {
  method: 'GET',
  url: '/staff/audit_entries',
  config: { access: 'admin' },
  schema: {
    summary: 'List what members did, newest first',
    tags: ['Staff'],
    querystring: pageQuerySchema.extend({ action: z.enum(AUDIT_ACTIONS).optional(), target_id: z.guid().optional() }),
    response: { 200: createPageSchema(auditEntrySchema) },
  },
} as const satisfies Contract;
