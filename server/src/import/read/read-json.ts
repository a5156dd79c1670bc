import type { ImportColumn } from '@aste/domain/import-fields';
import { createIssue } from '@aste/domain/import-issues';
import { ImportError } from '../import-error.ts';
import { isJsonObject, parseJson, toJsonObject, truncateNesting, type JsonObject } from './json-object.ts';
import { assertRequiredColumns, listMissingColumns, mapColumns, pickValues } from './map-columns.ts';
import { readPvpRow } from './pvp-rows.ts';
import { MAX_ROW_BYTES, readText } from './read-text.ts';
import type { ReadContext, RowValues, SourceRow } from './source-row.ts';

const MAX_WRAPPER_DEPTH = 3;
/** No parser reads deeper into a row, and copying a very deep one to a worker thread would overflow the stack. */
const MAX_ROW_DEPTH = 6;
/** Keys whose object describes where the lot is. Other nested objects, such as a custodian, have their own address. */
const LOCATION_KEY = /^(address|indirizzo|location|ubicazione|coordinates?|geo|position|posizione)$/i;
/** A portal may have one date key for each sale mode, and leave the others null. */
const SALE_DATE_KEY = /^data_?(ora_?)?(vendita|asta|inizio_?gara|udienza)$/i;

type NumberedRecord = [row: number, record: unknown];

function listEntries(record: JsonObject, depth = 1): [string, unknown][] {
  return Object.entries(record).flatMap(([key, value]): [string, unknown][] =>
    isJsonObject(value) && depth < MAX_WRAPPER_DEPTH && LOCATION_KEY.test(key)
      ? listEntries(value, depth + 1)
      : [[key, value]],
  );
}

function omitNullSaleDates(entries: [string, unknown][]): [string, unknown][] {
  const hasSaleDate = entries.some(([key, value]) => value !== null && SALE_DATE_KEY.test(key));
  return hasSaleDate ? entries.filter(([key, value]) => value !== null || !SALE_DATE_KEY.test(key)) : entries;
}

function findLists(value: unknown, depth = 0): unknown[][] {
  if (Array.isArray(value)) return value.some(isJsonObject) ? [value] : [];
  return depth < MAX_WRAPPER_DEPTH
    ? Object.values(toJsonObject(value)).flatMap((child) => findLists(child, depth + 1))
    : [];
}

/** Returns the sales of a PVP search reply, or null if `value` is not one. */
function unwrapSearchReply(value: unknown, context: ReadContext): unknown[] | null {
  const { content, number, totalPages } = toJsonObject(toJsonObject(value).body ?? value);
  if (!Array.isArray(content)) return null;
  if (totalPages != null) context.onPage({ index: Number(number), totalCount: Number(totalPages) });
  return content as unknown[];
}

function isListing(record: JsonObject, { columnMapping }: ReadContext): boolean {
  return listMissingColumns(mapColumns(Object.keys(record), columnMapping)).length <= 1 || readPvpRow(record) !== null;
}

function findRecords(document: unknown, context: ReadContext): unknown[] {
  const sales = unwrapSearchReply(document, context);
  if (sales) return sales;
  const record = toJsonObject(document);
  if (isListing(record, context)) return [record];
  const lists = findLists(document);
  // An export may also list its errors or filters.
  const [list, otherList] =
    lists.length > 1 ? lists.filter((items) => items.some((item) => isListing(toJsonObject(item), context))) : lists;
  if (!list || otherList) throw new ImportError('no_listings');
  return list.flatMap((item) => unwrapSearchReply(item, context) ?? [item]);
}

async function* readRecords(
  records: AsyncIterable<NumberedRecord> | NumberedRecord[],
  context: ReadContext,
): AsyncGenerator<SourceRow> {
  const seenColumns = new Map<string, ImportColumn>();
  let columns: ImportColumn[] = [];
  let hasPvpRows = false;

  for await (const [row, record] of records) {
    if (!isJsonObject(record)) {
      yield { row, values: {}, fault: createIssue(record === undefined ? 'invalid_json' : 'not_an_object') };
      continue;
    }
    const pvpRow = readPvpRow(record);
    if (pvpRow) {
      hasPvpRows = true;
      yield { row, ...pvpRow, values: truncateNesting(pvpRow.values, MAX_ROW_DEPTH) as RowValues };
      continue;
    }
    const entries = omitNullSaleDates(listEntries(record));
    if (entries.length !== columns.length || entries.some(([key], index) => key.trim() !== columns[index]?.header)) {
      columns = mapColumns(
        entries.map(([key]) => key),
        context.columnMapping,
      );
      for (const column of columns) if (!seenColumns.get(column.header)?.field) seenColumns.set(column.header, column);
    }
    const cells = entries.map(([, value]) => value);
    yield { row, values: truncateNesting(pickValues(columns, cells), MAX_ROW_DEPTH) as RowValues };
  }

  context.onColumns([...seenColumns.values()]);
  // Objects omit keys freely, so a column is missing only if no object has it.
  if (seenColumns.size > 0 && !hasPvpRows) assertRequiredColumns([...seenColumns.values()]);
}

async function* parseLines(filePath: string, encoding: string): AsyncGenerator<NumberedRecord> {
  let lineNumber = 1;
  let partialLine = '';
  for await (const text of readText(filePath, encoding)) {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (line.trim() !== '') yield [lineNumber, parseJson(line)];
      lineNumber++;
    }
    if (partialLine.length > MAX_ROW_BYTES) throw new ImportError('row_too_long', {}, { row: lineNumber });
  }
  if (partialLine.trim() !== '') yield [lineNumber, parseJson(partialLine)];
}

export async function* readJson(filePath: string, context: ReadContext): AsyncGenerator<SourceRow> {
  const text = (await Array.fromAsync(readText(filePath, context.encoding))).join('');
  const document = parseJson(text);
  if (document !== undefined) {
    yield* readRecords(
      findRecords(document, context).map((record, index): NumberedRecord => [index + 1, record]),
      context,
    );
    return;
  }
  // Several export tools write JSON Lines under the extension .json.
  const [firstLine = ''] = text.trimStart().split('\n', 1);
  if (!isJsonObject(parseJson(firstLine))) throw new ImportError('invalid_json');
  yield* readJsonLines(filePath, context);
}

export function readJsonLines(filePath: string, context: ReadContext): AsyncGenerator<SourceRow> {
  return readRecords(parseLines(filePath, context.encoding), context);
}
