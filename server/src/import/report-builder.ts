import { MAX_LISTED_ROWS, type ReportSummary } from '@aste/domain/api/staff/import-runs';
import { createIssue, type ImportIssue } from '@aste/domain/import-issues';
import type { ImportReport } from '@aste/domain/import-report';

const MAX_WARNINGS_PER_KIND = 1000;

export class ReportBuilder {
  readonly counts = { created: 0, updated: 0, unchanged: 0, withdrawn: 0, skipped: 0, held: 0 };
  readonly rejected: ImportIssue[] = [];
  readonly holds: ImportIssue[] = [];
  readonly files: ImportReport['files'] = [];
  readonly #warnings: ImportIssue[] = [];
  readonly #warningCounts = new Map<string, number>();
  #omittedWarningCount = 0;

  addWarning(warning: ImportIssue): void {
    const kind = `${warning.code} ${warning.field}`;
    const count = (this.#warningCounts.get(kind) ?? 0) + 1;
    this.#warningCounts.set(kind, count);
    if (count <= MAX_WARNINGS_PER_KIND) this.#warnings.push(warning);
    else this.#omittedWarningCount++;
  }

  build(): ImportReport {
    const fileIndexes = new Map<string | null, number>(this.files.map((file, index) => [file.name, index]));
    const compareIssues = (first: ImportIssue, second: ImportIssue): number =>
      (fileIndexes.get(first.file) ?? 0) - (fileIndexes.get(second.file) ?? 0) || (first.row ?? 0) - (second.row ?? 0);
    const warnings = this.#warnings.toSorted(compareIssues);
    if (this.#omittedWarningCount > 0)
      warnings.push(createIssue('warnings_omitted', { count: this.#omittedWarningCount }));
    return {
      ...this.counts,
      rejected: this.rejected.toSorted(compareIssues),
      holds: this.holds,
      warnings,
      files: this.files,
    };
  }
}

export function summarizeReport({ rejected, holds, warnings, files, ...counts }: ImportReport): ReportSummary {
  return {
    counts: { ...counts, rejected: rejected.length },
    rejected: rejected.slice(0, MAX_LISTED_ROWS),
    holds: holds.slice(0, MAX_LISTED_ROWS),
    warnings: warnings.slice(0, MAX_LISTED_ROWS),
  };
}
