import type { ImportField } from '@aste/domain/import-fields';
import { createIssue, type ImportIssue, type IssueCode, type IssueParams } from '@aste/domain/import-issues';
import type { RowValues } from '../read/source-row.ts';
import { getCellText, isNoValue } from './cell-text.ts';

const MAX_VALUE_LENGTH = 2000;
/** Short text with no word in it, which therefore names nobody. */
const QUOTABLE_VALUE = /^(?!.*\p{L}{2}).{1,30}$/u;
/** A source's own "other", which is not a fault. */
const OTHER_VALUE = /^(altr[oaie]|other)(\b|_)/i;

type Parser<Value> = (text: string, cell: unknown) => Value | null;

/** Parses the cells of one row, and collects what is wrong with them. */
export class RowReader {
  readonly values: RowValues;
  readonly warnings: ImportIssue[] = [];
  /** The first fault that makes the row unusable. */
  rejection: ImportIssue | null = null;

  constructor(values: RowValues) {
    this.values = values;
  }

  warn(field: ImportField, code: IssueCode, params?: IssueParams): null {
    this.warnings.push(createIssue(code, params, { field }));
    return null;
  }

  reject(field: ImportField, code: IssueCode, params?: IssueParams): null {
    this.rejection ??= createIssue(code, params, { field });
    return null;
  }

  /** Returns null for a cell that holds no value. */
  getText(field: ImportField): string | null {
    const text = getCellText(this.values[field]);
    return isNoValue(text) ? null : text;
  }

  /** An unreadable value becomes null, with a warning. */
  readOptional<Value>(field: ImportField, parse: Parser<Value>): Value | null {
    const text = this.getText(field);
    if (text === null) return null;
    const value = text.length <= MAX_VALUE_LENGTH ? parse(text, this.values[field]) : null;
    if (value !== null || OTHER_VALUE.test(text)) return value;
    return this.warn(field, getInvalidValueCode(field), describeValue(text));
  }

  /** A missing or unreadable value rejects the row. */
  readRequired<Value>(field: ImportField, parse: Parser<Value>): Value | null {
    const text = this.getText(field);
    if (text === null) return this.reject(field, 'missing_value');
    const value = text.length <= MAX_VALUE_LENGTH ? parse(text, this.values[field]) : null;
    return value ?? this.reject(field, getInvalidValueCode(field), describeValue(text));
  }
}

/** Returns the code whose message shows the form that `field` takes. */
function getInvalidValueCode(field: ImportField): IssueCode {
  if (field.endsWith('_at')) return 'invalid_date';
  if (field.endsWith('_time')) return 'invalid_time';
  if (field.endsWith('_eur')) return 'invalid_amount';
  if (field.startsWith('area_')) return 'invalid_area';
  return field === 'official_url' ? 'invalid_url' : 'invalid_value';
}

function describeValue(text: string): IssueParams {
  return { value: QUOTABLE_VALUE.test(text) ? JSON.stringify(text) : '' };
}
