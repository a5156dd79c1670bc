import {
  discardHeldRow,
  getHeldRow,
  listHeldRows,
  publishHeldRow,
  type HeldRow,
} from '@aste/domain/api/staff/held-rows';
import { getRomeDay } from '@aste/domain/rome-time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { NotFoundError, ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { readPage } from '../read-page.ts';
import { editCatalogue } from './edit-catalogue.ts';
import { assertNoPersonNamed, toLotInput } from './lot-columns.ts';
import { getHeldColumns, publishListing, type HeldListing } from './publish-listing.ts';
import { toRoundInput } from './round-columns.ts';
import { readStaffLot } from './stored-lot.ts';

function describeHeldRow(row: HeldListing & { source_name: string }): HeldRow {
  return { ...row, lot: toLotInput(getHeldColumns(row)), round: toRoundInput(row.listing.sale) };
}

function resolveHeldRow(trx: Database, id: string, now: Date): Promise<HeldListing> {
  return trx
    .updateTable('held_listing')
    .set({ resolved_at: now })
    .where('id', '=', id)
    .where('resolved_at', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new NotFoundError('held row', id));
}

export function registerHeldRowRoutes(api: Api, services: Pick<Services, 'db' | 'now' | 'photos'>): void {
  const { db, now } = services;
  const heldRows = db
    .selectFrom('held_listing')
    .innerJoin('source', 'source.id', 'source_id')
    .selectAll('held_listing')
    .select('source.name as source_name')
    .where('resolved_at', 'is', null);

  api.route({
    ...listHeldRows,
    async handler({ query }) {
      const orderedRows = heldRows
        .orderBy(sql`sale_day < ${getRomeDay(now())}`)
        .orderBy('sale_day')
        .orderBy('held_listing.id');
      const { items, total } = await readPage(orderedRows, query);
      return { items: items.map(describeHeldRow), total };
    },
  });

  api.route({
    ...getHeldRow,
    async handler({ params: { id } }) {
      const row = await heldRows
        .where('held_listing.id', '=', id)
        .executeTakeFirstOrThrow(() => new NotFoundError('held row', id));
      return describeHeldRow(row);
    },
  });

  api.route({
    ...publishHeldRow,
    handler({ actor, params, body }) {
      assertNoPersonNamed(body.lot);
      return editCatalogue(db, async (trx) => {
        const row = await resolveHeldRow(trx, params.id, now());
        if (row.held_at !== body.held_at)
          throw new ProblemError(409, 'edit_conflict', `The source changed held row ${row.id}`);
        const { propertyId, changes } = await publishListing(trx, services, row, body);
        await recordAudit(trx, actor, 'held_row_published', propertyId, changes);
        return readStaffLot(trx, propertyId);
      });
    },
  });

  api.route({
    ...discardHeldRow,
    async handler({ actor, params }, reply) {
      await db.transaction().execute(async (trx) => {
        await resolveHeldRow(trx, params.id, now());
        await recordAudit(trx, actor, 'held_row_discarded', params.id);
      });
      return reply.code(204).send();
    },
  });
}
