import { statSync } from 'node:fs';
import { IMPORT_FIELDS, type ColumnMapping } from '@aste/domain/import-fields';
import { formatIssue } from '@aste/domain/import-issues';
import { InvalidArgumentError, type Command } from 'commander';
import type { Database } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createDecoder } from '../import/read/read-text.ts';
import { formatLocation, saveSource, type Source } from '../import/sources.ts';
import { isSecureUrl } from '../settings.ts';
import { parseSourceName, resolveUserPath } from './arguments.ts';
import { formatCounts } from './import-command.ts';
import { runWithDatabase } from './run-with-database.ts';

interface SourceFlags {
  location?: string | false;
  encoding?: string;
  complete?: boolean;
  map?: ColumnMapping | false;
}

function parseLocation(text: string): string {
  const url = text.includes('://') ? URL.parse(text) : null;
  if (url && isSecureUrl(url)) return url.href;
  const directory = resolveUserPath(text);
  if (!url && statSync(directory, { throwIfNoEntry: false })?.isDirectory()) return directory;
  throw new InvalidArgumentError('Expected an existing directory or an https address.');
}

function parseMappingEntry(text: string, mapping?: ColumnMapping | false): ColumnMapping {
  const [, header, fieldName] = /^(.+)=(\w+)$/.exec(text) ?? [];
  const field = fieldName === 'ignore' ? null : IMPORT_FIELDS.find((name) => name === fieldName);
  if (header === undefined || field === undefined) {
    throw new InvalidArgumentError(
      `Expected HEADER=FIELD, where FIELD is ignore or one of: ${IMPORT_FIELDS.join(', ')}.`,
    );
  }
  return { ...mapping, [header]: field };
}

async function printSource(db: Database, source: Source): Promise<void> {
  const run = await db
    .selectFrom('import_run')
    .selectAll()
    .where('source_id', '=', source.id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  console.log(source.name);
  console.log(`  location: ${source.location === null ? 'none (loaded by hand)' : formatLocation(source.location)}`);
  console.log(`  encoding: ${source.encoding}`);
  console.log(`  complete: ${source.is_complete ? 'yes' : 'no'}`);
  for (const [header, field] of Object.entries(source.column_mapping))
    console.log(`  column:   ${header}=${field ?? 'ignore'}`);
  console.log(`  last run: ${run ? `${run.finished_at}, ${run.status}` : 'never'}`);
  if (run?.report) console.log(`            ${formatCounts(run.report)}`);
  if (run?.failure) console.log(`            ${formatIssue(run.failure)}`);
}

export function registerSourceCommand(program: Command): void {
  const command = program.command('source').description('manage the sources of listings');

  command
    .command('set')
    .description('create a source or change its settings; omitted settings stay as they are')
    .argument('<name>', 'name of the source', parseSourceName)
    .option('--location <location>', 'directory or https address that the daily job reads', parseLocation)
    .option('--no-location', 'stop the daily job for this source')
    .option('--encoding <name>', 'text encoding of its files', (name) => createDecoder(name).encoding)
    .option('--complete', 'each daily delivery lists all of its upcoming auctions')
    .option('--no-complete', 'a daily delivery may list only some')
    .option(
      '--map <header=field>',
      'meaning of a column; repeatable, and replaces the saved mapping',
      parseMappingEntry,
    )
    .option('--no-map', 'clear the saved mapping')
    .action((name: string, { location, encoding, complete, map }: SourceFlags) =>
      runWithDatabase(async ({ db }) => {
        await migrateDatabase(db);
        const source = await saveSource(db, name, {
          location: location === false ? null : location,
          encoding,
          is_complete: complete,
          column_mapping: map === undefined ? undefined : JSON.stringify(map || {}),
        });
        await printSource(db, source);
      }),
    );

  command
    .command('list')
    .description('show every source with its settings and last run')
    .action(() =>
      runWithDatabase(async ({ db }) => {
        await migrateDatabase(db);
        const sources = await db.selectFrom('source').selectAll().orderBy('name').execute();
        if (sources.length === 0) console.log('No sources yet');
        for (const source of sources) await printSource(db, source);
      }),
    );
}
