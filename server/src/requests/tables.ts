import type { ContactRequest } from '@aste/domain/api/contact-requests';
import type { InboxItem } from '@aste/domain/api/staff/requests';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface ContactRequestTable {
  id: string;
  user_id: string | null;
  property_id: string | null;
  message: string | null;
  phone: string | null;
  status: Generated<ContactRequest['status']>;
  assignee_id: string | null;
  is_closed: Generated<boolean>;
  inbox_status: GeneratedAlways<InboxItem['status']>;
  /** A trigger on contact_reply sets it. */
  last_reply_at: GeneratedAlways<string | null>;
  last_message_at: GeneratedAlways<string>;
  created_at: Timestamp;
}

interface ContactReplyTable {
  id: string;
  request_id: string;
  ordinal: Generated<number>;
  staff_id: string | null;
  message: string;
  created_at: Timestamp;
}

export interface RequestTables {
  contact_request: ContactRequestTable;
  contact_reply: ContactReplyTable;
}
