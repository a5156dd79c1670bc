import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { unpackWorkbook } from '../../src/import/read/unpack-workbook.ts';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

function packSheet(xml) {
  return Buffer.from(zipSync({ [SHEET_PATH]: strToU8(xml) }));
}

function declareUnpackedSize(archive, byteCount) {
  archive.writeUInt32LE(byteCount, archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + UNPACKED_SIZE_OFFSET);
  return archive;
}

function unpackSheet(archive) {
  return strFromU8(unzipSync(unpackWorkbook(archive))[SHEET_PATH]);
}

test('a workbook with over 10,000 entries is refused', () => {
  const entries = Object.fromEntries(Array.from({ length: 10_001 }, (_, index) => [`${index}.png`, new Uint8Array()]));

  expect(() => unpackWorkbook(zipSync(entries, { level: 0 }))).toThrow('not a readable XLSX workbook');
});

test('a workbook that declares over 200 MB is refused', () => {
  const archive = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array() }, { level: 0 }));

  expect(() => unpackWorkbook(declareUnpackedSize(archive, 201e6))).toThrow('limit of 200 MB');
});

test('an entry is not unpacked past the size that it declares', () => {
  const archive = declareUnpackedSize(packSheet(' '.repeat(1e6)), 100);

  expect(unpackSheet(archive)).toHaveLength(100);
});

test.each([
  ['values in opposite corners', '<c r="XFD1"><v>1</v></c><c r="A1048576"><v>1</v></c>'],
  ['a huge row number', '<row r="99999999999"/>'],
  ['a huge column', '<c r="ZZZZZZZ1"><v>1</v></c>'],
])('a sheet with %s is refused', (_description, xml) => {
  expect(() => unpackWorkbook(packSheet(xml))).toThrow('limit of 200 MB');
});

test('formatted empty cells in the last row and column do not count towards the limit', () => {
  const xml = '<c r="Z5000"><v>1</v></c><c r="XFD5000" s="1"/><row r="1048576"><c r="XFD1048576" s="1"></c></row>';

  expect(unpackSheet(packSheet(xml))).toBe(xml);
});
