import {
  createIssue,
  formatIssue,
  type ImportIssue,
  type IssueCode,
  type IssueLocation,
  type IssueParams,
} from '@aste/domain/import-issues';

/** Refuses a whole load. The catalogue is left unchanged. */
export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(code: IssueCode, params?: IssueParams, location?: Partial<IssueLocation>) {
    const issue = createIssue(code, params, location);
    super(formatIssue(issue));
    this.issue = issue;
  }
}

/** Returns the code of a system or database error. Its message is left out, since it can quote a row or a URL. */
export function getErrorCode(error: unknown): string {
  const { code, name } = error as NodeJS.ErrnoException;
  return code ?? name;
}

export function describeFailure(error: unknown): ImportIssue {
  return error instanceof ImportError ? error.issue : createIssue('unexpected_error', { cause: getErrorCode(error) });
}

/** Returns `error` as a refusal that names the file, if reading that file caused it. */
export function attachFileName(error: unknown, file: string): unknown {
  if (error instanceof ImportError) {
    const { code, params, reason, ...location } = error.issue;
    return new ImportError(code, params, { ...location, file });
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError ? new ImportError('file_unreadable', { cause: getErrorCode(error) }, { file }) : error;
}
