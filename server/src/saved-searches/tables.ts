import type { Point } from '@aste/domain/geometry';
import type { Filters } from '@aste/domain/search';
import type { JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';
import type { Criteria } from '../search/criteria.ts';

interface SavedSearchTable {
  id: string;
  user_id: string;
  name: string;
  filters: JSONColumnType<Filters>;
  polygon: JSONColumnType<Point[]> | null;
  criteria: JSONColumnType<Criteria>;
  alerts_on: boolean;
  baseline_change_id: number;
  last_alert_at: Timestamp | null;
  created_at: Timestamp;
}

export interface SavedSearchTables {
  saved_search: SavedSearchTable;
}
