import type { ImportColumn } from './import-fields.ts';
import type { ImportIssue } from './import-issues.ts';

/** The result of one load. The counts are of auctions, each counted once however many rows describe it. */
export interface ImportReport {
  created: number;
  updated: number;
  unchanged: number;
  withdrawn: number;
  /** Sales of something other than real estate, and auctions of lots that staff deleted. */
  skipped: number;
  held: number;
  rejected: ImportIssue[];
  holds: ImportIssue[];
  warnings: ImportIssue[];
  files: { name: string; columns: ImportColumn[] }[];
}
