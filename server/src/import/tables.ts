import type { ReportSummary } from '@aste/domain/api/staff/import-runs';
import type { ColumnMapping } from '@aste/domain/import-fields';
import type { ImportIssue } from '@aste/domain/import-issues';
import type { ImportReport } from '@aste/domain/import-report';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/column-types.ts';
import type { Listing } from './listing.ts';
import type { RowValues } from './read/source-row.ts';

interface SourceColumns {
  location: string | null;
  encoding: Generated<string>;
  column_mapping: JSONColumnType<ColumnMapping, string | undefined>;
  is_complete: Generated<boolean>;
  weekdays: Generated<number[]>;
}

interface PropertyColumns {
  source_photos: Generated<string[]>;
  inferred_fields: Generated<string[]>;
  corrected_fields: Generated<string[]>;
}

interface AuctionColumns {
  corrected_fields: Generated<string[]>;
  listing_hash: number | null;
  previous_days: Generated<string[]>;
  first_run_id: number | null;
  missing_from_load: string | null;
  is_withdrawn_for_absence: Generated<boolean>;
}

interface ImportRunTable {
  id: Generated<number>;
  source_id: number;
  status: 'succeeded' | 'failed' | 'no_file';
  file_names: string[];
  started_at: Timestamp;
  finished_at: Timestamp;
  report: JSONColumnType<ImportReport | null, string | undefined>;
  summary: JSONColumnType<ReportSummary | null, string | undefined>;
  failure: JSONColumnType<ImportIssue | null, string | undefined>;
}

interface HeldListingTable {
  id: Generated<string>;
  source_id: number;
  source_key: string;
  sale_day: string;
  listing: JSONColumnType<Listing>;
  issue: JSONColumnType<ImportIssue>;
  held_at: Timestamp;
  resolved_at: Timestamp | null;
}

/** The importer's tables, and the columns that it adds to the catalogue's. */
export interface ImportTables {
  source: SourceColumns;
  property: PropertyColumns;
  auction: AuctionColumns;
  import_run: ImportRunTable;
  delivered_file: { source_id: number; fingerprint: string };
  held_listing: HeldListingTable;
  rejected_row: { run_id: number; ordinal: number; issue: ImportIssue; cells: RowValues };
  photo: { source_url: string; content_hash: string | null; attempt_count: number; attempted_at: Timestamp };
}
