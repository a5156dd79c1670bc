import { downloadRejectedRows, downloadTemplate, listImportRuns } from '@aste/domain/api/staff/import-runs';
import { listSources, updateSource } from '@aste/domain/api/staff/sources';
import { confirmUpload, previewUpload, uploadFile } from '@aste/domain/api/staff/uploads';
import { IMPORT_FIELDS } from '@aste/domain/import-fields';
import { ENGLISH_ISSUE_TEXTS } from '@aste/domain/import-issue-texts-en';
import { createIssue } from '@aste/domain/import-issues';
import { explainIssue, FIELD_LABELS } from '@aste/domain/import-labels';
import { LANGUAGES } from '@aste/domain/language';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { importSources } from '../../src/import/daily/import-sources.ts';
import { mapColumns } from '../../src/import/read/map-columns.ts';
import { saveSource } from '../../src/import/sources.ts';
import { buildWorkbook } from '../import/build-workbook.ts';
import { createRow, createRows, createTemporaryDirectory, formatCsv } from '../import/import-context.ts';
import { confirmFile, previewFile, waitForUpload } from '../support/staff.ts';
import { createStaffContext } from './staff-context.ts';

const UNFAMILIAR_CSV = 'Elenco di aprile\nPratica,Dove,Quanto,Quando\nP1,Forlì,85000,20/04/2027\n';
const MAPPING = { Pratica: 'id', Dove: 'city', Quanto: 'starting_price_eur', Quando: 'auction_at' };

async function changeSettings(member, { id, settings }, changes) {
  return waitForUpload(member, await member.call(previewUpload, { params: { id }, body: { ...settings, ...changes } }));
}

async function downloadLastRejectedRows(member) {
  const [{ id }] = (await member.call(listImportRuns)).items;
  return member.call(downloadRejectedRows, { params: { id } });
}

test('unfamiliar headers below a title are offered for mapping, with an example each', async () => {
  const { member } = await createStaffContext();

  const { status, result } = await previewFile(member, UNFAMILIAR_CSV);

  expect([status, result.failure.code]).toEqual(['refused', 'missing_columns']);
  expect(result.columns.map(({ header, example }) => `${header}=${example}`)).toEqual([
    'Pratica=P1',
    'Dove=Forlì',
    'Quanto=85000',
    'Quando=20/04/2027',
  ]);
});

test("a confirmed encoding and mapping load the file, and apply to the source's next one", async () => {
  const { member, getLot } = await createStaffContext();
  const content = Buffer.from(UNFAMILIAR_CSV, 'latin1');
  const upload = await previewFile(member, content);
  expect(upload.result.failure.code).toBe('invalid_encoding');

  await confirmFile(
    member,
    await changeSettings(member, upload, { encoding: 'windows-1252', column_mapping: MAPPING }),
  );

  expect((await getLot('P1')).city).toBe('Forlì');
  expect((await previewFile(member, content)).status).toBe('ready');
});

test('a preview lists what would be created, changed, withdrawn and rejected, and changes nothing', async () => {
  const { member, importRows, listTable } = await createStaffContext();
  await importRows(createRows(2));
  await importRows(createRows(1), { isComplete: true, isConfirmed: true });
  const auctionsBefore = await listTable('auction');
  const csv = formatCsv([
    createRow({ starting_price_eur: 90_000 }),
    createRow({ id: 'K3' }),
    createRow({ id: 'K4', city: 'Atlantide' }),
  ]);

  const { result } = await changeSettings(member, await previewFile(member, csv), {
    is_complete: true,
    is_confirmed: true,
  });

  expect(
    result.changes.map((change) => [change.source_key, change.outcome, ...change.changed_fields]).toSorted(),
  ).toEqual([
    ['K1', 'updated', 'starting_price_eur'],
    ['K2', 'withdrawn'],
    ['K3', 'created'],
  ]);
  expect(result.summary.rejected).toMatchObject([{ row: 4, code: 'unknown_town' }]);
  expect(await listTable('auction')).toEqual(auctionsBefore);
});

test('an upload is imported only once', async () => {
  const { member } = await createStaffContext();
  const { id } = await confirmFile(member, await previewFile(member, formatCsv(createRows(1))));

  expect((await member.send(confirmUpload, { params: { id }, body: { should_alert: true } })).body.code).toBe(
    'upload_not_ready',
  );
});

test('a file name cannot be a path', async () => {
  const { member } = await createStaffContext();

  for (const file_name of ['../lots.csv', '..', 'a\0.csv'])
    expect(
      (await member.send(uploadFile, { querystring: { source_name: 'portal', file_name }, body: Buffer.from('a') }))
        .status,
    ).toBe(400);
});

test('rejected rows download for Italian Excel, with known columns only and formulas as text', async () => {
  const { member, importContents } = await createStaffContext();
  const rows = [
    ['Codice', 'Comune', 'Prezzo base', 'Data asta', 'Titolo', 'Descrizione', 'Debitore'],
    [
      '=1+1',
      'Città perduta',
      1234.5,
      '20/04/2027',
      '@SUM(A1)\nseconda riga',
      'Di Mario Rossi, nato a Monza',
      'Mario Rossi',
    ],
  ];
  await importContents({ 'lots.xlsx': buildWorkbook({ Aste: rows }) });

  const csv = await downloadLastRejectedRows(member);

  expect(csv).toBe(
    '\ufeffRiga del file;Motivo dello scarto;Codice;Titolo;Comune;Data della vendita;Prezzo base\r\n' +
      `2;Comune: Nessun comune italiano ha questo nome;"'=1+1";"'@SUM(A1)\nseconda riga";Città perduta;20/04/2027;1234,5\r\n`,
  );
});

test('downloaded rejected rows load once they are corrected', async () => {
  const { member, importRows, importContents, getLot } = await createStaffContext();
  await importRows([createRow({ city: 'Atlantide', area_m2: 82.5 })]);

  await importContents({ 'corrected.csv': (await downloadLastRejectedRows(member)).replace('Atlantide', 'Lecco') });

  expect(await getLot()).toMatchObject({ city: 'Lecco', area_m2: 82.5, starting_price_eur: 100_000 });
});

test('a row added to the template loads without a warning', async () => {
  const { member, importContents } = await createStaffContext();
  const row = Papa.unparse([['K1', 'Monza', '135.000,00', '20/04/2027']], { delimiter: ';' });

  const report = await importContents({ 'lots.csv': `${await member.call(downloadTemplate)}${row}\r\n` });

  expect(report).toMatchObject({ created: 1, warnings: [] });
});

test.for(LANGUAGES)('each field label in %s is understood as a header', (language) => {
  const headers = IMPORT_FIELDS.map((field) => FIELD_LABELS[field][language]);

  expect(mapColumns(headers, {}).map(({ field }) => field)).toEqual(IMPORT_FIELDS);
});

test.for(LANGUAGES)('no explanation in %s quotes a command-line option', (language) => {
  for (const code of Object.keys(ENGLISH_ISSUE_TEXTS))
    expect(explainIssue(createIssue(code), language)).not.toContain('--');
});

test('the daily job skips a source on a weekday that staff switched off', async () => {
  const { member, db, services, setTime, listTable } = await createStaffContext();
  const source = await saveSource(db, 'portal', { location: await createTemporaryDirectory() });
  await member.call(updateSource, { params: { id: source.id }, body: { ...source, weekdays: [2] } });

  for (const day of ['2027-02-15', '2027-02-16']) {
    setTime(`${day}T06:00:00Z`);
    await importSources(services);
  }

  expect(await listTable('import_run')).toMatchObject([{ started_at: '2027-02-16T06:00:00.000Z' }]);
});

test("a source's address is shown without its credentials", async () => {
  const { member, db } = await createStaffContext();
  await saveSource(db, 'portal', { location: 'https://user:secret@feed.example/lots.csv?key=secret' });

  expect((await member.call(listSources)).items).toMatchObject([{ location: 'https://feed.example/lots.csv' }]);
});
