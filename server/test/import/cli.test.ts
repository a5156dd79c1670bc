import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/test-database.ts';
import { createImportContext, createRow, createRows, formatCsv, writeTemporaryFile } from './import-context.ts';

const CLI_PATH = path.join(import.meta.dirname, '../../src/cli.ts');

/** Writes `content` to lots.csv, and returns a function that runs the CLI as if npm had started in its directory. */
async function createCliRunner(databaseUrl, content) {
  const directory = path.dirname(await writeTemporaryFile('lots.csv', content));
  const env = { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: directory };
  return (commandLine) => promisify(execFile)(process.execPath, [CLI_PATH, ...commandLine.split(' ')], { env });
}

async function createDatabaseUrl(templateName) {
  const database = await createTestDatabase(templateName);
  onTestFinished(database.drop);
  return database.url;
}

test('a first import works on an empty database, and --json prints only JSON', async () => {
  const runCli = await createCliRunner(await createDatabaseUrl('template0'), formatCsv(createRows(2)));

  const { stdout } = await runCli('import lots.csv --source portal --json');

  expect(JSON.parse(stdout)).toMatchObject({ created: 2, updated: 0, held: 0, rejected: [], warnings: [] });
});

test('a dry run lists the rows as read with the mapping saved by "source set"', async () => {
  const runCli = await createCliRunner(await createDatabaseUrl(), formatCsv([createRow({ Ampiezza: 70 })]));
  await runCli('source set portal --location . --map Ampiezza=area_m2');
  await runCli('source set portal --complete');

  const { stdout } = await runCli('import lots.csv --source portal --json --dry-run');

  expect(JSON.parse(stdout).listings).toMatchObject([{ row: 2, id: 'K1', title: 'Appartamento a Monza', area_m2: 70 }]);
});

test('an unusable file exits non-zero with its cause', async () => {
  const runCli = await createCliRunner(await createDatabaseUrl(), 'id,comune,prezzo\nK1,Como,9000\n');

  await expect(runCli('import lots.csv --source portal')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('lots.csv: Required columns are missing: auction_at'),
  });
});

test('an import killed after it has written lots leaves the old catalogue whole', async () => {
  const { databaseUrl, db, importRows, listTable } = await createImportContext();
  const listCatalogue = () => Promise.all(['property', 'auction', 'search_entry'].map(listTable));
  await importRows(createRows(2));
  const before = await listCatalogue();
  const changedRows = createRows(3).map((row) => ({ ...row, starting_price_eur: 5000 }));
  const runCli = await createCliRunner(databaseUrl, formatCsv(changedRows));

  await db.transaction().execute(async (trx) => {
    // The import blocks on this table in its last stage.
    await sql`lock table catalogue_change`.execute(trx);
    const run = runCli('import lots.csv --source portal');
    const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
    await expect.poll(async () => (await blockedQueries.execute(db)).rows, { timeout: 60_000 }).toHaveLength(1);
    run.child.kill('SIGKILL');
    await expect(run).rejects.toMatchObject({ signal: 'SIGKILL' });
  });

  expect(await listCatalogue()).toEqual(before);
  expect(await importRows(changedRows)).toMatchObject({ created: 1, updated: 2 });
});
