import type { AuditChange, AuditEntry } from '@aste/domain/api/staff/audit';
import type { Member } from '@aste/domain/api/staff/members';
import type { Upload } from '@aste/domain/api/staff/uploads';
import type { Language } from '@aste/domain/language';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface StaffMemberTable {
  id: Generated<string>;
  email: string;
  role: Member['role'];
  language: Language;
  password_hash: string | null;
  totp_secret: Buffer | null;
  last_totp_step: Generated<number>;
  recovery_code_hashes: Generated<Buffer[]>;
  invitation_hash: Buffer | null;
  invitation_expires_at: Timestamp | null;
  is_disabled: Generated<boolean>;
  created_at: Timestamp;
  last_signed_in_at: Timestamp | null;
}

interface AuditEntryTable {
  id: Generated<number>;
  staff_id: string | null;
  action: AuditEntry['action'];
  target_id: string;
  changes: JSONColumnType<AuditChange[]>;
  created_at: Timestamp;
}

interface ImportUploadTable {
  id: Generated<string>;
  file_name: string;
  source_name: string;
  content: Uint8Array | null;
  status: Upload['status'];
  settings: JSONColumnType<Upload['settings']>;
  should_alert: Generated<boolean>;
  progress: JSONColumnType<Upload['progress'], undefined, string | null>;
  result: JSONColumnType<Upload['result'], undefined, string | null>;
  run_id: number | null;
  created_at: Timestamp;
}

export interface StaffTables {
  staff_member: StaffMemberTable;
  staff_session: { token_hash: Buffer; staff_id: string; created_at: Timestamp; last_used_at: Timestamp };
  audit_entry: AuditEntryTable;
  import_upload: ImportUploadTable;
  mail_failure: { job_id: string; kind: string; failed_at: Timestamp };
  alert_run: { id: Generated<number>; finished_at: Timestamp; sent_count: number; failed_count: number };
  likely_duplicate: { first_id: string; second_id: string };
  distinct_lot_pair: { first_id: string; second_id: string };
  property: { merged_into_id: string | null };
  auction: { is_duplicate: Generated<boolean> };
}
