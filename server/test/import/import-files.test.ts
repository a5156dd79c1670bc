import { getClientConfig } from '@aste/domain/api/client-config';
import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { saveSource } from '../../src/import/sources.ts';
import { createImportContext, createRow, createRows, formatCsv, LATER_DAY } from './import-context.ts';

const NAMING_TEXT = "Abitato dall'esecutato Evaristo Zampirone.";

test("a row under the API's field names comes back from the API unchanged", async () => {
  const { importContents, getLot } = await createImportContext();
  const fields = {
    title: 'Bilocale \\ con "vista"',
    description: 'Prima riga.\nSeconda riga.',
    category: 'residential',
    subtype: 'apartment',
    city: 'Monza',
    province: 'MB',
    region: 'Lombardia',
    lat: 45.59,
    lng: 9.28,
    area_m2: 61.5,
    rooms: 2,
    occupancy: 'being_vacated',
    right_sold: 'bare_ownership',
    appraised_value_eur: 150_000,
    court: 'Tribunale di Monza',
    case_code: 'RGE 77/2025',
    lot_number: '2',
    photos: ['https://img.example/1.jpg', '/images/2.webp'],
    documents: [{ kind: 'notice', url: 'https://aste.example/a.pdf' }],
    status: 'scheduled',
    auction_at: '2027-06-18T08:30:00.000Z',
    offer_deadline_at: '2027-06-17T10:00:00.000Z',
    starting_price_eur: 112_500.01,
    minimum_offer_eur: 84_375.01,
    minimum_raise_eur: 2000,
    sale_type: 'sealed_offers',
    sale_mode: 'timed_online',
    round_number: 2,
    official_url: 'https://aste.example/1',
  };

  await importContents({ 'lots.json': JSON.stringify([{ id: 'K1', ...fields }]) });

  expect(await getLot()).toMatchObject(fields);
});

test('a bad row is rejected with its number, field and reason, and the rest are searchable', async () => {
  const { importRows, call } = await createImportContext();

  const report = await importRows([createRow(), createRow({ id: 'K2', city: 'Livo' }), createRow({ id: 'K3' })]);

  expect(report.rejected).toMatchObject([{ row: 3, field: 'city', reason: expect.stringContaining('Livo (TN)') }]);
  expect((await call(searchProperties, { body: {} })).total).toBe(2);
});

test('loading a file twice changes nothing', async () => {
  const { importRows, listTable, setTime } = await createImportContext();
  const listCatalogue = () => Promise.all(['property', 'auction', 'catalogue_change'].map(listTable));
  await importRows(createRows(3));
  const before = await listCatalogue();
  setTime('2027-02-16');

  const report = await importRows(createRows(3));

  expect(report).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  expect(await listCatalogue()).toEqual(before);
});

test('a repeated file gets the same report whether or not it is read again', async () => {
  const { importRows } = await createImportContext();
  const rows = [
    createRow({ area_m2: 'ampia' }),
    createRow({ id: 'K2', city: '' }),
    createRow({ id: 'K3', description: NAMING_TEXT }),
  ];
  await importRows(rows);

  expect(await importRows(rows)).toEqual(await importRows(rows, { isComplete: true }));
});

test('a new file counts and publishes only what changed', async () => {
  const { importRows, listTable, db } = await createImportContext();
  await importRows(createRows(2));
  await db.deleteFrom('catalogue_change').execute();

  const report = await importRows(createRows(3).with(0, createRow({ area_m2: 70 })), { shouldAlert: false });

  expect(report).toMatchObject({ created: 1, updated: 1, unchanged: 1 });
  expect(await listTable('catalogue_change')).toMatchObject([{ should_alert: false }, { should_alert: false }]);
});

test('a dry run reports the counts of the real load and saves nothing', async () => {
  const { importRows, listTable } = await createImportContext();
  await importRows(createRows(2));
  const rows = [
    ...createRows(3).with(0, createRow({ area_m2: 70 })),
    createRow({ id: 'K4', description: NAMING_TEXT }),
  ];

  const report = await importRows(rows, { isDryRun: true });

  expect(await listTable('import_run')).toHaveLength(1);
  expect(await importRows(rows)).toEqual(report);
});

test('one unusable file refuses the whole load, which is recorded as failed', async () => {
  const { importContents, listTable } = await createImportContext();

  const load = importContents({ 'good.csv': formatCsv(createRows(500)), 'bad.json': '[{"id":' });

  await expect(load).rejects.toThrow(/^bad\.json: Invalid JSON/);
  expect(await listTable('property')).toEqual([]);
  expect(await listTable('import_run')).toMatchObject([{ status: 'failed', failure: { code: 'invalid_json' } }]);
});

test.each([
  ['auction_at', ['06/07/2027', '06/15/2027'], /month first/],
  ['starting_price_eur', ['500.000', '135000.000'], /at most two decimals/],
])('a file whose other rows show that %s would be misread is refused', async (field, values, message) => {
  const { importRows } = await createImportContext();

  await expect(importRows(values.map((value) => createRow({ id: value, [field]: value })))).rejects.toThrow(message);
});

test('a held row waits for staff with its known columns only, and is not public', async () => {
  const { importRows, listTable } = await createImportContext();

  const report = await importRows([createRow({ description: NAMING_TEXT, Custode: 'Avv. Tiburzi' })]);

  const heldListings = await listTable('held_listing');
  expect(report).toMatchObject({ created: 0, held: 1, warnings: [{ reason: 'Ignored columns: Custode' }] });
  expect(heldListings).toMatchObject([{ listing: { lot: { description: NAMING_TEXT } }, issue: { row: 2 } }]);
  expect(JSON.stringify(heldListings)).not.toContain('Tiburzi');
  expect(await listTable('property')).toEqual([]);
});

test('a held row leaves the queue when the source corrects it', async () => {
  const { importRows, listTable } = await createImportContext();
  await importRows([createRow({ description: NAMING_TEXT })]);

  const report = await importRows([createRow({ description: 'Abitato.' })]);

  expect(report.created).toBe(1);
  expect(await listTable('held_listing')).toEqual([]);
});

test('a report never repeats a name, whichever cell holds it', async () => {
  const { importRows } = await createImportContext();
  const fields = ['description', 'city', 'starting_price_eur', 'auction_at', 'area_m2', 'sale_mode', 'photos'];

  const report = await importRows(fields.map((field) => createRow({ id: field, [field]: NAMING_TEXT })));

  expect([...report.rejected, ...report.holds, ...report.warnings]).toHaveLength(fields.length);
  expect(JSON.stringify(report)).not.toContain('Zampirone');
});

test('rows that repeat an id give one auction, with the known values and the earlier deadline', async () => {
  const { importRows, getLot } = await createImportContext();

  const report = await importRows([
    createRow({ occupancy: 'Libero', offer_deadline_at: '2027-04-16 12:00' }),
    createRow({ area_m2: 70, offer_deadline_at: '2027-04-19 12:00' }),
  ]);

  expect(report).toMatchObject({ created: 1, warnings: [{ row: 3, code: 'conflicting_deadlines' }] });
  expect(await getLot()).toMatchObject({
    occupancy: 'vacant',
    area_m2: 70,
    offer_deadline_at: '2027-04-16T10:00:00.000Z',
  });
});

test('a row that reuses the id of another lot is rejected', async () => {
  const { importRows } = await createImportContext();

  const report = await importRows([
    createRow({ lot_number: 1 }),
    createRow({ lot_number: 2 }),
    createRow({ city: 'Como' }),
  ]);

  expect(report.rejected).toMatchObject([
    { row: 3, code: 'id_reused' },
    { row: 4, code: 'id_reused' },
  ]);
});

test('a row with only the cover photo does not replace the gallery', async () => {
  const { importRows, getLot } = await createImportContext();
  await importRows([createRow({ photos: '/1.jpg | /2.jpg' })]);

  await importRows([createRow({ photos: '/1.jpg?size=small' })]);

  expect((await getLot()).photos).toEqual(['/1.jpg', '/2.jpg']);
});

test('a new base price drops the minimum offer of the old one', async () => {
  const { importRows, getLot } = await createImportContext();
  await importRows([createRow({ minimum_offer_eur: 75_000 })]);

  await importRows([createRow({ starting_price_eur: 60_000 })]);

  expect(await getLot()).toMatchObject({ starting_price_eur: 60_000, minimum_offer_eur: null });
});

test("a source's saved mapping and encoding apply to its files", async () => {
  const { importContents, getLot, db } = await createImportContext();
  await saveSource(db, 'portal', { encoding: 'windows-1252', column_mapping: '{"Cifra":"starting_price_eur"}' });

  await importContents({ 'a.csv': Buffer.from('id;comune;prezzo;CIFRA;data\nK1;Cantù;5;9000;1/3/2028\n', 'latin1') });

  expect(await getLot()).toMatchObject({ city: 'Cantù', starting_price_eur: 9000 });
});

test('a staff correction survives an import that updates other fields', async () => {
  const { importRows, getLot, db } = await createImportContext();
  await importRows([createRow({ area_m2: 700 })]);
  await db
    .updateTable('property')
    .set({ area_m2: 70, corrected_fields: ['area_m2'] })
    .execute();
  await db
    .updateTable('auction')
    .set({ starting_price_eur: 95_000, corrected_fields: ['starting_price_eur'] })
    .execute();

  await importRows([createRow({ area_m2: 700, rooms: 3 })]);

  expect(await getLot()).toMatchObject({ area_m2: 70, starting_price_eur: 95_000, rooms: 3 });
});

test('a lot that staff deleted stays deleted', async () => {
  const { importRows, call, db } = await createImportContext();
  await importRows([createRow()]);
  await db
    .updateTable('property')
    .set({ deleted_at: new Date(0) })
    .execute();

  const report = await importRows([createRow({ auction_at: LATER_DAY })]);

  expect(report).toMatchObject({ created: 0, skipped: 1 });
  expect((await call(searchProperties, { body: {} })).total).toBe(0);
});

test('the app is told when the catalogue was last refreshed', async () => {
  const { importRows, call } = await createImportContext();

  await importRows([createRow()]);

  expect((await call(getClientConfig)).catalogue_refreshed_at).toBe('2027-02-15T08:00:00.000Z');
});
