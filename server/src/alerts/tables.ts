import type { Generated } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';

interface AlertMatchTable {
  saved_search_id: string;
  property_id: string;
  auction_id: string;
  starting_price_eur: number;
  is_pending: Generated<boolean>;
}

interface AlertLogTable {
  id: string;
  saved_search_id: string;
  property_ids: string[];
  sent_at: Timestamp;
  result: 'sent' | 'failed';
}

export interface AlertTables {
  alert_match: AlertMatchTable;
  alert_log: AlertLogTable;
}
