import { readFile } from 'node:fs/promises';
import { uploadPhoto } from '@aste/domain/api/staff/lots';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ImportError } from '../../src/import/import-error.ts';
import { buildWorkbook } from '../import/build-workbook.ts';
import { createImportContext, createTemporaryDirectory } from '../import/import-context.ts';
import { createTestContext } from '../support/test-context.ts';

const CSV = await readFile(new URL('../import/fixtures/lots.csv', import.meta.url), 'utf8');
const TABLE = Papa.parse(CSV.trim(), { dynamicTyping: true }).data;
const ROWS = Papa.parse(CSV.trim(), { dynamicTyping: true, header: true }).data;
const PVP_ROW = {
  id: 9002,
  tipoLotto: 'IMMOBILI',
  categoriaBene: ['APPARTAMENTO'],
  indirizzo: { citta: 'Crema', provincia: 'Cremona', coordinate: { latitudine: 45.36, longitudine: 9.69 } },
  prezzoBaseAsta: 90_000,
  dataOraVendita: '2027-04-20T10:00',
  disponibilita: ['LIBER'],
  descLotto: 'Appartamento di 90 mq al terzo piano.',
};
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const INSERTIONS = [
  '',
  '\0',
  '"',
  ',',
  '\n',
  '\\',
  '\\u0000',
  '\\ud800',
  '&#0;',
  '9'.repeat(30),
  'e400',
  '-',
  '<',
  [0xff],
];

/** Generates `content` with a few bytes replaced, or with its end cut off. */
function damageBytes(content) {
  const bytes = Buffer.from(content);
  const offset = fc.noBias(fc.nat(bytes.length));
  const removedCount = fc.noBias(fc.constantFrom(0, 0, 0, 1, 8, bytes.length));
  return fc
    .tuple(offset, removedCount, fc.noBias(fc.constantFrom(...INSERTIONS)))
    .map(([start, count, insertion]) =>
      Buffer.concat([bytes.subarray(0, start), Buffer.from(insertion), bytes.subarray(start + count)]),
    );
}

function damageSheet(workbook) {
  const parts = unzipSync(workbook);
  return damageBytes(parts[SHEET_PATH]).map((sheet) => zipSync({ ...parts, [SHEET_PATH]: sheet }));
}

test.each([
  ['table.csv', damageBytes(CSV)],
  ['rows.json', damageBytes(JSON.stringify(ROWS))],
  ['rows.jsonl', damageBytes(ROWS.map((row) => JSON.stringify(row)).join('\n'))],
  ['pvp.json', damageBytes(JSON.stringify({ body: { content: [PVP_ROW] } }))],
  ['archive.xlsx', damageBytes(buildWorkbook({ Aste: TABLE }))],
  ['sheet.xlsx', damageSheet(buildWorkbook({ Aste: TABLE }))],
])('a damaged %s is imported, or refused with a reason', async (fileName, contents) => {
  const { importContents } = await createImportContext();
  let loadCount = 0;

  await fc.assert(
    fc.asyncProperty(contents, async (content) => {
      await importContents({ [fileName]: content }, { sourceName: `source-${loadCount++}` }).catch((error) =>
        expect(error, error.stack).toBeInstanceOf(ImportError),
      );
    }),
    { numRuns: 40, endOnFailure: true },
  );
});

test('a damaged photo is stored, or refused as invalid', async () => {
  const { addStaff } = await createTestContext({ photos: { directory: await createTemporaryDirectory(), hosts: [] } });
  const member = await addStaff();
  const image = sharp({ create: { width: 16, height: 16, channels: 3, background: 'teal' } });
  const files = await Promise.all(
    ['jpeg', 'png', 'gif', 'webp', 'avif'].map((format) => image.clone().toFormat(format).toBuffer()),
  );

  await fc.assert(
    fc.asyncProperty(fc.oneof(...files.map(damageBytes)), async (body) => {
      expect([200, 400]).toContain((await member.send(uploadPhoto, { body })).status);
    }),
  );
});
