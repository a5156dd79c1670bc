import type { ImportField } from './import-fields.ts';
import { ENGLISH_ISSUE_TEXTS } from './import-issue-texts-en.ts';
import { ITALIAN_ISSUE_TEXTS } from './import-issue-texts-it.ts';
import type { Language } from './language.ts';

const TEXTS = {
  en: { issues: ENGLISH_ISSUE_TEXTS, sheet: 'sheet', row: 'row' },
  it: { issues: ITALIAN_ISSUE_TEXTS, sheet: 'foglio', row: 'riga' },
};

export type IssueCode = keyof typeof ENGLISH_ISSUE_TEXTS;
export type IssueParams = Record<string, string | number>;

export interface IssueLocation {
  file: string | null;
  sheet?: string;
  /** The row of a spreadsheet, the line of a JSON Lines file, or the position in a JSON list, all from 1. */
  row: number | null;
  field: ImportField | null;
}

/** A refusal, rejection, hold or warning. It never holds free text from a row, which could name a person. */
export interface ImportIssue extends IssueLocation {
  code: IssueCode;
  params: IssueParams;
  reason: string;
}

export function formatReason(code: IssueCode, params: IssueParams, language: Language): string {
  return TEXTS[language].issues[code]
    .replace(/{{(\w+)}}/g, (_, name: string) => String(params[name]))
    .replaceAll('  ', ' ')
    .trimEnd();
}

export function createIssue(
  code: IssueCode,
  params: IssueParams = {},
  location: Partial<IssueLocation> = {},
): ImportIssue {
  return { file: null, row: null, field: null, ...location, code, params, reason: formatReason(code, params, 'en') };
}

/** Formats an issue as one line, such as "lots.csv, row 9, city: No Italian town has this name". */
export function formatIssue({ file, sheet, row, field, code, params }: ImportIssue, language: Language = 'en'): string {
  const texts = TEXTS[language];
  const location = [file, sheet && `${texts.sheet} ${sheet}`, row && `${texts.row} ${row}`, field]
    .filter(Boolean)
    .join(', ');
  return [location, formatReason(code, params, language)].filter(Boolean).join(': ');
}
