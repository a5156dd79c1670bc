import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { importSources } from '../../src/import/daily/import-sources.ts';
import { saveSource } from '../../src/import/sources.ts';
import { startHttpServer } from './http-server.ts';
import { createImportContext, createRow, createRows, createTemporaryDirectory, formatCsv } from './import-context.ts';

async function createDailyContext(sourceSettings = {}) {
  const context = await createImportContext();
  const directory = await createTemporaryDirectory();
  await saveSource(context.db, 'portal', { location: directory, ...sourceSettings });
  async function deliverFile(name, content, modifiedAt = new Date('2027-02-15T03:00:00Z')) {
    await writeFile(path.join(directory, name), content);
    await utimes(path.join(directory, name), modifiedAt, modifiedAt);
  }
  return { ...context, deliverFile };
}

test('a run is recorded with its counts and rejected rows, and mails nobody', async () => {
  const { services, deliverFile, listTable, mailbox } = await createDailyContext();
  await deliverFile('a.csv', formatCsv([createRow(), createRow({ id: 'K2', city: '' })]));

  await importSources(services);

  expect(await listTable('import_run')).toMatchObject([
    { status: 'succeeded', report: { created: 1, rejected: [{ row: 3 }] } },
  ]);
  expect(mailbox.mails).toEqual([]);
});

test('only new files are taken', async () => {
  const { services, deliverFile, listTable } = await createDailyContext();
  await deliverFile('a.csv', formatCsv(createRows(1)));
  await importSources(services);
  await deliverFile('b.csv', formatCsv(createRows(2)));
  await deliverFile('c.csv.part', formatCsv(createRows(3)));

  await importSources(services);

  expect((await listTable('import_run')).map((run) => run.file_names).sort()).toEqual([['a.csv'], ['b.csv']]);
});

test('a file that is still being written is left for the next run', async () => {
  const { services, deliverFile, listTable, setTime } = await createDailyContext();
  await deliverFile('a.csv', formatCsv(createRows(1)), services.now());

  await importSources(services, async () => {
    setTime('2027-02-15T08:01:00Z');
    await deliverFile('a.csv', formatCsv(createRows(2)), services.now());
  });
  expect(await listTable('property')).toHaveLength(0);

  setTime('2027-02-16T06:00:00Z');
  await importSources(services);
  expect(await listTable('property')).toHaveLength(2);
});

test('staff get a mail when no file arrives', async () => {
  const { services, listTable, mailbox } = await createDailyContext();

  await importSources(services);

  expect(await listTable('import_run')).toMatchObject([{ status: 'no_file' }]);
  expect(mailbox.mails).toMatchObject([
    { recipient: 'operator@example.test', text: expect.stringContaining('nessun file nuovo') },
  ]);
});

test('a refused file is named in the mail and does not block the others', async () => {
  const { services, deliverFile, listTable, mailbox } = await createDailyContext();
  await deliverFile('bad.csv', 'a;b\n1;2\n');
  await deliverFile('good.csv', formatCsv(createRows(1)));

  await importSources(services);

  expect(mailbox.mails[0].text).toContain('bad.csv: Servono almeno queste colonne');
  expect(await listTable('property')).toHaveLength(1);
});

test('the deliveries of a complete source withdraw what they lack', async () => {
  const { services, deliverFile, getLot } = await createDailyContext({ is_complete: true });

  for (const [index, rows] of [createRows(9), createRows(10).slice(1), createRows(11).slice(1)].entries()) {
    await deliverFile(`${index}.csv`, formatCsv(rows));
    await importSources(services);
  }

  expect((await getLot('K1')).status).toBe('withdrawn');
});

test('an address is loaded only when its content changes', async () => {
  const { origin } = await startHttpServer((_request, response) =>
    response.setHeader('content-type', 'application/json').end(JSON.stringify(createRows(2))),
  );
  const { services, listTable } = await createDailyContext({ location: `${origin}/export?key=1` });

  await importSources(services);
  await importSources(services);

  expect(await listTable('import_run')).toMatchObject([{ report: { created: 2 } }, { status: 'no_file' }]);
});

test('an address that goes back to earlier content is loaded again', async () => {
  const prices = [100_000, 10_000, 100_000];
  const { origin } = await startHttpServer((_request, response) =>
    response.end(formatCsv([createRow({ starting_price_eur: prices.shift() })])),
  );
  const { services, getLot } = await createDailyContext({ location: `${origin}/lots.csv` });
  await importSources(services);
  await importSources(services);

  await importSources(services);

  expect(await getLot()).toMatchObject({ starting_price_eur: 100_000 });
});

test('a failing address is reported, and the next source still loads', async () => {
  const { origin } = await startHttpServer((_request, response) => response.writeHead(503).end());
  const { services, db, deliverFile, listTable, mailbox } = await createDailyContext();
  await saveSource(db, 'broken', { location: origin });
  await deliverFile('a.csv', formatCsv(createRows(1)));

  await importSources(services);

  expect(mailbox.mails).toMatchObject([
    { subject: expect.stringContaining('broken'), text: expect.stringContaining('HTTP 503') },
  ]);
  expect(await listTable('property')).toHaveLength(1);
});
