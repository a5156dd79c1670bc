import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { RowLocation } from './listing.ts';
import { getCellText } from './normalize/cell-text.ts';
import { containsPersonName } from './normalize/detect-person.ts';
import type { NormalizedRow } from './normalize/normalize-row.ts';
import type { RowValues } from './read/source-row.ts';

const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
/** 52 bits, which a JavaScript number holds exactly. */
const HASH_HEX_LENGTH = 13;

interface StagedRow {
  ordinal: number;
  fileIndex: number;
  location: RowLocation;
  values: RowValues;
  result: NormalizedRow;
  isRepeatedFile: boolean;
}

export async function createStagingTable(trx: Database): Promise<void> {
  await sql`
    create temporary table staged_row (
      ordinal integer primary key,
      file_index integer not null,
      sheet text,
      row_number integer not null,
      outcome text not null,
      source_key text,
      sale_day text,
      town_code text,
      case_number text,
      case_year integer,
      -- Null, like listing, for a file that was loaded before: its rows only count as present.
      listing_hash bigint,
      listing text,
      issue text,
      rejected_cells text
    ) on commit drop`.execute(trx);
}

function formatCopyValue(value: string | number | null | undefined): string | number {
  if (typeof value === 'string') return value.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character] ?? '');
  return value ?? '\\N';
}

/** Keeps the rejected rows of a run, so that staff can download, correct and load them again. */
export async function storeRejectedRows(trx: Database, runId: number): Promise<void> {
  await sql`
    insert into rejected_row (run_id, ordinal, issue, cells)
    select ${runId}, ordinal, issue::json, rejected_cells::json from staged_row where outcome = 'rejected'
  `.execute(trx);
}

function omitPersonalCells(values: RowValues): RowValues {
  return Object.fromEntries(Object.entries(values).filter(([, cell]) => !containsPersonName(getCellText(cell))));
}

/** Returns one row of staged_row as a line in the text format of COPY. */
export function formatStagedRow({ ordinal, fileIndex, location, values, result, isRepeatedFile }: StagedRow): string {
  const listing = result.outcome === 'rejected' ? null : result.listing;
  const listingJson = listing && !isRepeatedFile ? JSON.stringify(listing) : null;
  const columns = [
    ordinal,
    fileIndex,
    location.sheet,
    location.row,
    result.outcome,
    result.outcome === 'rejected' ? result.sourceKey : result.listing.source_key,
    listing?.sale_day,
    listing?.lot.town_code,
    listing?.lot.case_number,
    listing?.lot.case_year,
    listingJson && Number.parseInt(hash('sha1', listingJson).slice(0, HASH_HEX_LENGTH), 16),
    listingJson,
    result.outcome === 'accepted' ? null : JSON.stringify({ ...result.issue, ...location }),
    result.outcome === 'rejected' ? JSON.stringify(omitPersonalCells(values)) : null,
  ];
  return `${columns.map(formatCopyValue).join('\t')}\n`;
}
