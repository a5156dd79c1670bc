import type { Language } from '@aste/domain/language';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface StaffMemberTable {
  id: Generated<string>;
  email: string;
  role: 'staff' | 'admin';
  language: Language;
  password_hash: string | null;
  totp_secret: Buffer;
  last_totp_step: Generated<number>;
  recovery_code_hashes: Generated<Buffer[]>;
  invitation_hash: Buffer | null;
  invitation_expires_at: Timestamp | null;
  is_disabled: Generated<boolean>;
  created_at: Timestamp;
  last_signed_in_at: Timestamp | null;
}

export interface StaffTables {
  staff_member: StaffMemberTable;
}
