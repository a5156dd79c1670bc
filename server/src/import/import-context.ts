import type { AuctionChange } from '@aste/domain/api/staff/uploads';
import type { Database } from '../db/database.ts';
import type { ListingFile } from './read/listing-file.ts';
import type { ReportBuilder } from './report-builder.ts';

export interface ImportProgress {
  stage: 'reading' | 'merging' | 'publishing';
  rowCount: number;
}

export type ChangedAuction = Omit<AuctionChange, 'changed_fields'> & { changedColumns: string[] };

export interface LoadFile extends ListingFile {
  /** The run that already loaded this file with the same options, or null for a new file. */
  earlierRunId: number | null;
}

/** What every stage of one load shares. */
export interface ImportContext {
  /** Holds the catalogue lock. */
  trx: Database;
  sourceId: number;
  runId: number;
  now: Date;
  photoHosts: string[];
  report: ReportBuilder;
  /** The lots to publish at the end of the transaction. */
  changedPropertyIds: Set<string>;
  onProgress?: (progress: ImportProgress) => void;
  /** Called with each auction that the load creates, updates or withdraws. */
  onChange?: (change: ChangedAuction) => void;
}
