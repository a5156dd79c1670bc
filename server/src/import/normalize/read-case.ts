import { expandCaseYear } from '@aste/domain/case-reference';
import { normalizeCourtName } from '@aste/domain/court';
import type { LotFacts } from '../listing.ts';
import { memoize } from '../memoize.ts';
import { createTermParser } from './parse-terms.ts';
import type { RowReader } from './row-reader.ts';

const MAX_COURT_LENGTH = 100;
const YEAR = String.raw`(?:19|20)\d{2}|\d{2}`;
const CASE_PATTERNS = [
  new RegExp(String.raw`^\D*?0*(?<number>\d{1,6})(?:\.0|\s*(?:[-/\\_]|del|anno)\s*(?<year>${YEAR}))?\D*$`, 'i'),
  /^\D*(?<year>(?:19|20)\d{2})\s*\/\s*0*(?<number>\d{1,6})$/,
  // The name of the procedure may hold a number of its own: "post legge 80 n. 12/2021".
  /^\D*legge \d+\D+0*(?<number>\d{1,6}) ?\/ ?(?<year>(?:19|20)\d{2})\D*$/i,
];
/** A spreadsheet turns the case 7/2022 into the month "lug-22". */
const MONTH_AND_YEAR = /^(?!rge)[a-z]{3}-\d{2}$/i;
const YEAR_PATTERN = new RegExp(String.raw`^(${YEAR})(?:[.,]0+)?$`);

const parseRegister = createTermParser([
  ['RGE', /esecuzion|espropriazion|\br ?g ?e\b|^e ?i\b/],
  ['Fall.', /\bfall|^r ?f\b/],
  ['LG', /liquidazione giudiziale|^l ?g\b/],
  ['LCA', /liquidazione coatta|^l ?c ?a\b/],
  ['LC', /liquidazione controllata|^l ?c\b/],
  ['CP', /concordato preventivo|^c ?p\b/],
  ['RG', /contenzios|division|volontaria|concorsual|liquidazion|concordat|sovraindebit|^r ?g\b/],
]);

const parseCourt = memoize((text) => {
  // What follows the court's name is its section or its judge.
  const [name = ''] = text.split(/[-–,(] ?(?:sez|giudice|g\.e\.|dott|esecuzion|fallimen)| sez(?:\.|ione)/i);
  return name.length <= MAX_COURT_LENGTH && !/\d/.test(name) ? normalizeCourtName(name) || null : null;
});

function parseCaseYear(text: string): number | null {
  const year = YEAR_PATTERN.exec(text)?.[1];
  return year === undefined ? null : expandCaseYear(Number(year));
}

function parseCaseReference(text: string): { number: string; year: number | null; register: string | null } | null {
  const { number, year = '' } = CASE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)?.groups ?? {};
  if (number === undefined || MONTH_AND_YEAR.test(text)) return null;
  return { number, year: parseCaseYear(year), register: parseRegister(text.replace(/\d/g, '')) };
}

/** Returns "1" for "Lotto n. 001", and "unico" for "LOTTO UNICO". */
const parseLotNumber = memoize((text) => {
  if (/\bunico\b/i.test(text)) return 'unico';
  const label = text.replace(/^(lotto|lot)?[ _:]*(n(r|um|umero)?[.°º ]+)?0*(?=.)/i, '').replace(/[.,]0$/, '');
  return /^([\p{L}\d./-]{1,15}|\d+ \p{L}{1,6})$/u.test(label) ? label.toUpperCase() : null;
});

export function readCase(
  reader: RowReader,
): Pick<LotFacts, 'court' | 'case_code' | 'case_number' | 'case_year' | 'lot_number'> {
  const court = reader.readOptional('court', parseCourt);
  const lotNumber = reader.readOptional('lot_number', parseLotNumber);
  const reference = reader.readOptional('case_code', parseCaseReference);
  if (!reference) return { court, case_code: null, case_number: null, case_year: null, lot_number: lotNumber };

  const year = reference.year ?? reader.readOptional('case_year', parseCaseYear);
  const register = reference.register ?? reader.readOptional('case_register', (text) => parseRegister(text) ?? 'RG');
  const caseCode =
    year === null ? `${register ?? 'n.'} ${reference.number}` : `${register ?? 'RGE'} ${reference.number}/${year}`;
  return { court, case_code: caseCode, case_number: reference.number, case_year: year, lot_number: lotNumber };
}
