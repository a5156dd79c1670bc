import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Without it, Excel reads a CSV file as windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's default pattern misses a cell that holds a line break. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r\0])/;

type RowBatches = AsyncIterable<unknown[][]> | unknown[][][];

function formatCell(value: unknown): string {
  if (value == null) return '';
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return String(value).replace('.', ',');
  return Array.isArray(value) ? value.map(formatCell).join('\n') : JSON.stringify(value);
}

async function* generateCsv(batches: RowBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of batches) {
    const textRows = rows.map((cells) => cells.map(formatCell));
    yield `${Papa.unparse(textRows, { delimiter: ';', escapeFormulae: FORMULA_START })}\r\n`;
  }
}

/** Streams a table in the form that Italian Excel opens: semicolons, decimal commas, and no cell read as a formula. */
export function sendCsv(reply: FastifyReply, fileName: string, batches: RowBatches): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(generateCsv(batches)));
}
