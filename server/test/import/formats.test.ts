import { readFileSync, truncateSync } from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { normalizeRow } from '../../src/import/normalize/normalize-row.ts';
import { HEADER_NAMES } from '../../src/import/read/header-names.ts';
import { openListingFile } from '../../src/import/read/listing-file.ts';
import { mapColumns } from '../../src/import/read/map-columns.ts';
import { buildWorkbook } from './build-workbook.ts';
import { createRow, createRows, formatCsv, writeTemporaryFile } from './import-context.ts';

const CSV = readFileSync(new URL('fixtures/lots.csv', import.meta.url), 'utf8');
const TABLE = Papa.parse(CSV, { dynamicTyping: true, skipEmptyLines: true }).data;
const RECORDS = Papa.parse(CSV, { dynamicTyping: true, skipEmptyLines: true, header: true }).data;
const JSON_LINES = RECORDS.map((record) => JSON.stringify(record)).join('\n');
const ITALIAN_TABLE = TABLE.map((cells) => cells.map((cell) => cell?.toLocaleString('de-DE')));
const HEADER = 'id;comune;prezzo base;data asta;descrizione\n';

async function readRows(fileName, content, options = {}) {
  const file = await openListingFile(await writeTemporaryFile(fileName, content));
  const ignore = () => {};
  const context = { encoding: 'utf-8', columnMapping: {}, onColumns: ignore, onPage: ignore, onIgnoredSheet: ignore };
  return Array.fromAsync(file.readRows({ ...context, ...options }));
}

async function readListings(fileName, content, options) {
  return (await readRows(fileName, content, options)).map((row) => normalizeRow(row, new Date('2027-02-15')));
}

test('a plain CSV file gives its values', async () => {
  const [first] = await readListings('lots.csv', CSV);

  expect(first.listing).toMatchObject({
    lot: { city: 'Cantù', area_m2: 74.5, exact_lat: 45.739, court: 'Tribunale di Como', case_code: 'RGE 88/2024' },
    sale: { starting_price_eur: 121_500.5, minimum_offer_eur: 91_125.38, auction_at: '2028-03-14T09:30:00.000Z' },
  });
});

test.each([
  ['semicolons and Italian numbers', 'a.csv', Papa.unparse(ITALIAN_TABLE, { delimiter: ';' })],
  ['tabs', 'a.tsv', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['a byte order mark and quoted cells', 'a.CSV', `\ufeff${Papa.unparse(TABLE, { quotes: true })}`],
  ['title rows', 'a.csv', `Aste, elenco; marzo\n\n${CSV}`],
  [
    'a repeated header and empty rows',
    'a.csv',
    Papa.unparse([...TABLE.slice(0, 3), ['', ' '], TABLE[0], ...TABLE.slice(3)]),
  ],
  [
    'reversed columns among unknown ones',
    'a.csv',
    Papa.unparse(TABLE.map((cells) => [...Array(300).fill('x'), ...cells.toReversed()])),
  ],
  ['carriage returns', 'a.txt', CSV.replaceAll('\n', '\r')],
  ['windows-1252', 'a.csv', Buffer.from(CSV, 'latin1'), { encoding: 'windows-1252' }],
  ['UTF-16', 'a.csv', Buffer.from(`\ufeff${CSV}`, 'utf16le'), { encoding: 'utf-16le' }],
  ['a JSON list', 'a.json', JSON.stringify(RECORDS)],
  ['a JSON list under a key', 'a.json', JSON.stringify({ total: 4, tags: ['x'], aste: RECORDS })],
  [
    'a separator after every data row',
    'a.csv',
    TABLE.map((cells, index) => Papa.unparse([cells]) + (index > 0 ? ',' : '')).join('\n'),
  ],
  ['a JSON list beside another list', 'a.json', JSON.stringify({ errors: [{ page: 3 }], aste: RECORDS })],
  ['JSON Lines', 'a.jsonl', JSON_LINES],
  ['JSON Lines named .json', 'a.json', JSON_LINES],
  ['a later sheet of a workbook', 'a.xlsx', buildWorkbook({ Note: [['Legenda']], Aste: [['Elenco'], [], ...TABLE] })],
  ['two sheets of a workbook', 'a.xlsx', buildWorkbook({ Nord: TABLE.slice(0, 2), Sud: TABLE.toSpliced(1, 1) })],
])('the same table with %s gives the same listings', async (_form, fileName, content, options = {}) => {
  expect(await readListings(fileName, content, options)).toEqual(await readListings('lots.csv', CSV));
});

test("a workbook's times are Rome's", async () => {
  const rows = [
    ['id', 'comune', 'prezzo', 'data asta', 'ora'],
    ['K1', 'Como', 9000, new Date('2028-07-14T10:20Z')],
    ['K2', 'Como', 9000, new Date('2028-07-14'), new Date('1899-12-30T10:20Z')],
  ];

  const results = await readListings('a.xlsx', buildWorkbook({ Aste: rows }));

  expect(results.map((result) => result.listing.sale.auction_at)).toEqual(Array(2).fill('2028-07-14T08:20:00.000Z'));
});

test.each([
  ['a.csv', `Titolo\n\n${HEADER}K1;Como;9000;1/3/2028;"due\nrighe"\n\nK2;Como;9000;1/3/2028;\n`],
  ['a.xlsx', buildWorkbook({ Aste: [[], [], TABLE[0], TABLE[1], [], TABLE[2]] })],
  ['a.jsonl', `\n\n\n${JSON.stringify(RECORDS[0])}\n\n${JSON.stringify(RECORDS[1])}\n`],
])('rows of %s have the numbers that the operator sees', async (fileName, content) => {
  expect((await readRows(fileName, content)).map(({ row }) => row)).toEqual([4, 6]);
});

test.each([
  ['an unquoted separator', 'a.csv', `${HEADER}K1;Como;9;000;1/3/2028;x\n`, 'cell_count_mismatch'],
  [
    'a comma in an unquoted price',
    'a.csv',
    'id,comune,data,prezzo,note\nK1,Como,1/3/2028,900,\nK2,Como,1/3/2028,85,000,\n',
    'cell_count_mismatch',
  ],
  ['a truncated last row', 'a.csv', `${HEADER}K1;Como;9000;1/3/20`, 'cell_count_mismatch'],
  ['an unclosed quote', 'a.csv', `${HEADER}K1;Como;9000;1/3/2028;"Casa co`, 'malformed_quotes'],
  ['a truncated JSON line', 'a.jsonl', JSON_LINES.slice(0, -5), 'invalid_json'],
])('%s rejects the row', async (_fault, fileName, content, code) => {
  expect((await readListings(fileName, content)).at(-1)).toMatchObject({ outcome: 'rejected', issue: { code } });
});

test.each([
  ['a.csv', '', /no rows/],
  ['a.csv', 'id;comune;data asta\nK1;Como;1/3/2028\n', /missing: starting_price_eur \(Prezzo base\)\./],
  ['a.json', '[{"id":1,"city":"Como","price":9000}]', /missing: auction_at/],
  ['a.csv', 'id;comune;prezzo;prezzo;data\n', /Two columns are named "prezzo"/],
  ['a.csv', Buffer.from(CSV, 'latin1'), /--encoding.*windows-1252/],
  ['a.csv', `${HEADER}K1;Como;9000;1/3/2028;"Casa\nK2;Como;9000;1/3/2028;\n`, /row 2: A quotation mark/],
  ['a.json', JSON.stringify(RECORDS).slice(0, -9), /Invalid JSON/],
  ['a.xlsx', CSV, /not a readable XLSX/],
  ['a.xls', CSV, /\.xls are not supported/],
])('unusable file %# (%s) is refused with its cause', async (fileName, content, message) => {
  await expect(readRows(fileName, content)).rejects.toThrow(message);
});

test.each([
  [" PREZZO BASE D'ASTA (€) ", 'starting_price_eur'],
  ['prezzoBaseAsta', 'starting_price_eur'],
  ['Starting price [EUR]', 'starting_price_eur'],
  ['Data della vendita (gg/mm/aaaa)', 'auction_at'],
  ['Superficie (m²)', 'area_m2'],
  ['Superficie (ha)', 'area_ha'],
  ['N° R.G.E.', 'case_code'],
  ['Città', 'city'],
  ['Foto 2', 'photos'],
  ['Prezzo base (in euro, IVA esclusa)', 'starting_price_eur'],
  ['Area (sq m)', 'area_m2'],
  ['Comune (Prov.)', 'city'],
  ['Prezzo base (asta precedente)', null],
  ['Prezzo (€/mq)', null],
  ['Prezzo (migliaia di €)', null],
  ['Data pubblicazione', null],
])('the header "%s" means %s', (header, field) => {
  expect(mapColumns([header], {})[0].field).toBe(field);
});

test('numbered photo columns and named document columns are collected', async () => {
  const links = { 'Foto 1': '/1.jpg', 'Foto 2': '/2.jpg', 'Link perizia': 'https://a.example/p.pdf' };

  const [{ listing }] = await readListings('a.csv', formatCsv([createRow(links)]));

  expect(listing.lot.source_photos).toEqual(['/1.jpg', '/2.jpg']);
  expect(listing.sale.documents).toEqual([{ kind: 'appraisal', url: 'https://a.example/p.pdf' }]);
});

test('a JSON object takes its sale date from the key that is not null', async () => {
  const record = { id: 1, comune: 'Como', prezzo: 9000, dataVendita: null, dataInizioGara: '2028-07-14T10:20' };

  const [{ listing }] = await readListings('a.json', JSON.stringify([record]));

  expect(listing.sale.auction_at).toBe('2028-07-14T08:20:00.000Z');
});

test('a file over the size limit is refused before it is read', async () => {
  const filePath = await writeTemporaryFile('a.csv', CSV);
  truncateSync(filePath, 500_000_001);

  await expect(openListingFile(filePath)).rejects.toThrow('limit of 500 MB');
});

test('a specific header wins over a generic one', () => {
  expect(mapColumns(['Prezzo', 'Prezzo base'], {}).map(({ field }) => field)).toEqual([null, 'starting_price_eur']);
});

test('no known header means two fields', () => {
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    for (const name of [field, ...names.split(',').filter(Boolean)])
      expect(mapColumns([name], {})[0].field, name).toBe(field);
  }
});

test('quoted text survives wherever a chunk of the file ends', async () => {
  const texts = fc.string({
    unit: fc.constantFrom('à', '€', '"', ',', ';', '\n', ' ', 'x'),
    minLength: 150,
    maxLength: 200,
  });
  await fc.assert(
    fc.asyncProperty(texts, async (description) => {
      const csv = formatCsv(createRows(3000).map((row) => createRow({ ...row, description }))).replaceAll('\n', '\r\n');
      const rows = await readRows('a.csv', csv);
      expect(rows.filter((row) => !row.fault && row.values.description === description)).toHaveLength(3000);
    }),
    { numRuns: 10 },
  );
});
