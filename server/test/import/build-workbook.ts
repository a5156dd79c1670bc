import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${NAMESPACE}/officeDocument/2006/relationships`;
const MAIN = `xmlns="${NAMESPACE}/spreadsheetml/2006/main"`;
const UNIX_EPOCH_SERIAL = 25_569;

function formatCell(value, reference) {
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value ?? ''}</t></is></c>`;
}

function formatSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, index) =>
      formatCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return cells.length === 0 ? '' : `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal XLSX file from `{ sheetName: rows }`, with at most 26 columns. A Date is written as its UTC time. */
export function buildWorkbook(sheets) {
  const names = Object.keys(sheets);
  const sheetElements = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`);
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${NAMESPACE}/package/2006/relationships">${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, index) => [`xl/worksheets/sheet${index + 1}.xml`, formatSheet(sheets[name])]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
