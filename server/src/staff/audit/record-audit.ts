import { isDeepStrictEqual } from 'node:util';
import type { AuditChange, AuditEntry } from '@aste/domain/api/staff/audit';
import type { Database } from '../../db/database.ts';

/** Staff edit these to remove a person's name, which must not live on in the audit trail. */
const UNRECORDED_FIELDS = ['title', 'description', 'address', 'photos'];

/** Who makes a change, and when. */
export interface Actor {
  /** Null for the command line. */
  id: string | null;
  time: Date;
}

/** Lists the fields of `after` whose value differs in `before`. */
export function listChanges(before: object, after: object): AuditChange[] {
  const previousValues = new Map<string, unknown>(Object.entries(before));
  return Object.entries(after)
    .map(([field, to]: [string, unknown]) => ({ field, from: previousValues.get(field) ?? null, to }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

/** Call it in the transaction that makes the change. */
export async function recordAudit(
  trx: Database,
  actor: Actor,
  action: AuditEntry['action'],
  targetId: string,
  changes: AuditChange[] = [],
): Promise<void> {
  const recordedChanges = changes.map((change) =>
    UNRECORDED_FIELDS.includes(change.field) ? { field: change.field } : change,
  );
  await trx
    .insertInto('audit_entry')
    .values({
      staff_id: actor.id,
      action,
      target_id: targetId,
      changes: JSON.stringify(recordedChanges),
      created_at: actor.time,
    })
    .execute();
}
