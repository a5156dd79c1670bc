import type { ContactRequest } from '@aste/domain/api/contact-requests';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface ContactRequestTable {
  id: string;
  user_id: string | null;
  property_id: string | null;
  message: string | null;
  phone: string | null;
  status: Generated<ContactRequest['status']>;
  created_at: Timestamp;
}

export interface RequestTables {
  contact_request: ContactRequestTable;
}
