import { IMPORT_FIELDS, type ColumnMapping, type ImportColumn, type ImportField } from '@aste/domain/import-fields';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { normalizeText } from '@aste/domain/text';
import { ImportError } from '../import-error.ts';
import { memoize } from '../memoize.ts';
import { parseDocumentKind } from '../normalize/parse-terms.ts';
import { HEADER_NAMES } from './header-names.ts';
import type { RowValues } from './source-row.ts';

const FILLER_WORDS = /\b(di|del|dell|della|delle|dei|il|la|e|ed|in|of|the|and)\b|\bd\b(?= )/g;
const NUMBER_WORDS = /\b(numero|num|nr|no|nro|number)\b/g;
/** Notes that leave a column's meaning as it is. Any other, such as "(migliaia)" or "(precedente)", may change it. */
const NOTE_WORDS =
  / (iva esclusa|oltre iva|circa|approx|ctu|ora (locale|italiana)|local time|obbligatorio|required)\b/g;
const UNIT_SUFFIX =
  / (eur|euro|mq|m2|sq ?m|metri quadr(at)?i|gg mm aa(aa)?( hh mm)?|dd mm yy(yy)?( hh mm)?|yyyy mm dd|hh mm|wgs84)$/;
/** "Prezzo €/mq" and "Prezzo (mq)" are rates, not prices. */
const PRICE_PER_AREA = /\b(prezzo|price|valore|base|stima)\b.* (mq|m2|sq ?m|metri quadr(at)?i)$/;
/** Fields that can take several columns, such as "Foto 1" and "Foto 2". */
const LIST_FIELDS = new Set<ImportField | null>(['photos', 'documents']);

/** Each requirement is met by any one of its fields. */
const REQUIRED_COLUMNS: { label: string; fields: ImportField[] }[] = [
  { label: 'id (Codice, or URL)', fields: ['id', 'official_url'] },
  { label: 'city (Comune)', fields: ['city', 'town_code', 'address'] },
  { label: 'starting_price_eur (Prezzo base)', fields: ['starting_price_eur'] },
  { label: 'auction_at (Data asta)', fields: ['auction_at'] },
];

/** Rows copied from one object share its shape. V8 would store a row built key by key as a slower hash table. */
const EMPTY_VALUES: RowValues = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, undefined]));

const getHeaderKey = memoize((header) => {
  const words = normalizeText(
    header
      .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1')
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .replace(/\(\d\)|\[\d\]/g, ''),
  ).replace(NOTE_WORDS, '');
  const name = PRICE_PER_AREA.test(words) ? words : words.replace(UNIT_SUFFIX, '');
  return name.replace(FILLER_WORDS, '').replace(NUMBER_WORDS, 'n').replaceAll(' ', '');
});

interface HeaderMatch {
  field: ImportField | null;
  /** The lowest rank wins among the columns that match one field. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeaderMatch>(
  IMPORT_FIELDS.flatMap((field) =>
    [field, ...HEADER_NAMES[field].split(',').filter(Boolean), ...Object.values(FIELD_LABELS[field])].map(
      (name, rank) => [getHeaderKey(name), { field, rank }] as const,
    ),
  )
    // Of two names with one key the map keeps the last, which must have the lower rank.
    .toReversed(),
);

function matchHeader(header: string, columnMapping: ColumnMapping): HeaderMatch {
  const override = Object.entries(columnMapping).find(([name]) => normalizeText(name) === normalizeText(header));
  if (override) return { field: override[1], rank: -1 };
  const key = getHeaderKey(header);
  const numberedMatch = MATCHES_BY_KEY.get(key.replace(/\d+$/, ''));
  if (numberedMatch && LIST_FIELDS.has(numberedMatch.field)) return numberedMatch;
  return MATCHES_BY_KEY.get(key) ?? { field: null, rank: 0 };
}

/** Returns the meaning of each header, in order. */
export function mapColumns(headers: string[], columnMapping: ColumnMapping): ImportColumn[] {
  const matches = headers.map((header) => ({ header: header.trim(), ...matchHeader(header, columnMapping) }));
  const bestMatches = new Map<ImportField | null, HeaderMatch>();
  for (const match of matches) {
    if (match.rank < (bestMatches.get(match.field)?.rank ?? Infinity)) bestMatches.set(match.field, match);
  }
  return matches.map((match) => {
    const isUsed = LIST_FIELDS.has(match.field) || bestMatches.get(match.field) === match;
    return { header: match.header, field: isUsed ? match.field : null };
  });
}

export function listMissingColumns(columns: ImportColumn[]): string[] {
  return REQUIRED_COLUMNS.filter(({ fields }) => !columns.some(({ field }) => field && fields.includes(field))).map(
    ({ label }) => label,
  );
}

/** Refuses a file that lacks a required column, or whose price or date could come from either of two. */
export function assertRequiredColumns(columns: ImportColumn[]): void {
  const missingColumns = listMissingColumns(columns);
  if (missingColumns.length > 0) throw new ImportError('missing_columns', { fields: missingColumns.join(', ') });
  for (const { header, field } of columns) {
    if (field !== 'starting_price_eur' && field !== 'auction_at') continue;
    if (columns.filter((column) => column.header === header).length > 1)
      throw new ImportError('duplicate_column', { header });
  }
}

export function pickValues(columns: ImportColumn[], cells: unknown[]): RowValues {
  const values = { ...EMPTY_VALUES };
  columns.forEach(({ header, field }, index) => {
    if (!field) return;
    let cell = cells[index];
    // A header such as "Link perizia" gives the kind of an unlabelled document.
    if (field === 'documents' && typeof cell === 'string' && cell.startsWith('http'))
      cell = `${parseDocumentKind(header) ?? 'other'}: ${cell}`;
    values[field] = values[field] === undefined ? cell : [values[field], cell].flat();
  });
  return values;
}
