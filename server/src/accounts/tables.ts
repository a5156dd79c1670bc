import type { Language } from '@aste/domain/language';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

export type LinkPurpose = 'verify_email' | 'reset_password';

interface AccountTable {
  id: Generated<string>;
  email: string;
  email_verified_at: Timestamp | null;
  password_hash: string;
  phone: string | null;
  language: Language;
  created_at: Timestamp;
}

interface SessionTable {
  id: Generated<string>;
  user_id: string;
  client: string | null;
  system: string | null;
  created_at: Timestamp;
  last_used_at: Timestamp;
}

interface SessionTokenTable {
  token_hash: Buffer;
  session_id: string;
  kind: 'access' | 'refresh';
  expires_at: Timestamp;
  rotated_at: Timestamp | null;
}

interface LinkTokenTable {
  token_hash: Buffer;
  user_id: string;
  purpose: LinkPurpose;
  expires_at: Timestamp;
}

export interface AccountTables {
  account: AccountTable;
  session: SessionTable;
  session_token: SessionTokenTable;
  link_token: LinkTokenTable;
}
