import {
  downloadRejectedRows,
  downloadTemplate,
  getImportRun,
  listImportRuns,
  type ImportRun,
} from '@aste/domain/api/staff/import-runs';
import { IMPORT_FIELDS, type ImportField } from '@aste/domain/import-fields';
import { explainIssue, FIELD_LABELS } from '@aste/domain/import-labels';
import type { Language } from '@aste/domain/language';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { NotFoundError } from '../../http/problem.ts';
import { sendCsv } from '../../http/send-csv.ts';
import type { Services } from '../../services.ts';
import { readPage } from '../read-page.ts';
import { selectRuns } from './select-runs.ts';

const BATCH_SIZE = 2000;
const TEMPLATE_FIELDS: ImportField[] = [
  'id',
  'city',
  'starting_price_eur',
  'auction_at',
  'auction_time',
  'province',
  'subtype',
  'title',
  'description',
  'address',
  'coordinates',
  'area_m2',
  'rooms',
  'occupancy',
  'right_sold',
  'appraised_value_eur',
  'minimum_offer_eur',
  'minimum_raise_eur',
  'offer_deadline_at',
  'offer_deadline_time',
  'court',
  'case_code',
  'case_year',
  'lot_number',
  'sale_type',
  'sale_mode',
  'official_url',
  'photos',
  'documents',
];
const TEXTS = {
  it: { template: 'modello-aste', rejectedRows: 'righe-scartate', headers: ['Riga del file', 'Motivo dello scarto'] },
  en: { template: 'auction-template', rejectedRows: 'rejected-rows', headers: ['File row', 'Rejection reason'] },
};

async function* readRejectedRows(db: Database, runId: number): AsyncGenerator<Selectable<Tables['rejected_row']>[]> {
  let lastOrdinal = 0;
  while (true) {
    const rows = await db
      .selectFrom('rejected_row')
      .selectAll()
      .where('run_id', '=', runId)
      .where('ordinal', '>', lastOrdinal)
      .orderBy('ordinal')
      .limit(BATCH_SIZE)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows;
    lastOrdinal = lastRow.ordinal;
  }
}

async function* generateRejectedTable(db: Database, runId: number, language: Language): AsyncGenerator<unknown[][]> {
  const usedFields = new Set<string>();
  for await (const rows of readRejectedRows(db, runId)) {
    for (const field of rows.flatMap((row) => Object.keys(row.cells))) usedFields.add(field);
  }
  const fields = IMPORT_FIELDS.filter((field) => usedFields.has(field));

  yield [[...TEXTS[language].headers, ...fields.map((field) => FIELD_LABELS[field][language])]];
  for await (const rows of readRejectedRows(db, runId))
    yield rows.map(({ issue, cells }) => [
      issue.row,
      explainIssue(issue, language),
      ...fields.map((field) => cells[field]),
    ]);
}

export function registerRunRoutes(api: Api, { db }: Pick<Services, 'db'>): void {
  function readRun(id: number): Promise<ImportRun> {
    return selectRuns(db)
      .where('import_run.id', '=', id)
      .executeTakeFirstOrThrow(() => new NotFoundError('import run', id));
  }

  api.route({ ...listImportRuns, handler: ({ query }) => readPage(selectRuns(db), query) });

  api.route({ ...getImportRun, handler: ({ params }) => readRun(params.id) });

  api.route({
    ...downloadRejectedRows,
    async handler({ params, query: { language } }, reply) {
      const { id } = await readRun(params.id);
      return sendCsv(reply, `${TEXTS[language].rejectedRows}-${id}.csv`, generateRejectedTable(db, id, language));
    },
  });

  api.route({
    ...downloadTemplate,
    handler({ query: { language } }, reply) {
      const headers = TEMPLATE_FIELDS.map((field) => FIELD_LABELS[field][language]);
      return sendCsv(reply, `${TEXTS[language].template}.csv`, [[headers]]);
    },
  });
}
