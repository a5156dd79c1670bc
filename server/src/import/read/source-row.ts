import type { ColumnMapping, ImportColumn, ImportField } from '@aste/domain/import-fields';
import type { ImportIssue } from '@aste/domain/import-issues';

export type RowValues = Partial<Record<ImportField, unknown>>;

/** The known columns of one row, as the file wrote them. */
export interface SourceRow {
  row: number;
  sheet?: string;
  values: RowValues;
  /** A structural fault, which rejects the row. */
  fault?: ImportIssue;
  /** True for a sale of something other than real estate. */
  isSkipped?: boolean;
}

/** One page of a paged PVP search reply. */
export interface ReplyPage {
  index: number;
  totalCount: number;
}

export interface ReadOptions {
  encoding: string;
  columnMapping: ColumnMapping;
}

export interface ReadContext extends ReadOptions {
  /** Also called for a file that lacks a required column. */
  onColumns: (columns: ImportColumn[], firstRow?: unknown[]) => void;
  onPage: (page: ReplyPage) => void;
  onIgnoredSheet: (sheet: string, missingColumns: string[]) => void;
}
