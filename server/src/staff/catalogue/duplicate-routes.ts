import { keepLotsApart, listDuplicates, mergeLots } from '@aste/domain/api/staff/duplicates';
import { publishCatalogueChanges } from '../../catalogue/publish.ts';
import { resolvePropertyId } from '../../catalogue/resolve-property-id.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { editCatalogue } from './edit-catalogue.ts';
import { findDuplicates } from './find-duplicates.ts';
import { mergeDuplicate } from './merge-duplicate.ts';

export function registerDuplicateRoutes(api: Api, { db, now }: Pick<Services, 'db' | 'now'>): void {
  api.route({ ...listDuplicates, handler: ({ query }) => findDuplicates(db, query) });

  api.route({
    ...mergeLots,
    async handler({ actor, body: { lot_id, duplicate_id } }, reply) {
      await editCatalogue(db, async (trx) => {
        await mergeDuplicate(trx, lot_id, duplicate_id, now());
        await recordAudit(trx, actor, 'lots_merged', lot_id, [{ field: 'id', from: duplicate_id, to: lot_id }]);
        // Both lots were public, so nothing here is new to a saved search.
        await publishCatalogueChanges(trx, [lot_id, duplicate_id], { now: now(), shouldAlert: false });
      });
      return reply.code(204).send();
    },
  });

  api.route({
    ...keepLotsApart,
    async handler({ actor, body: { lot_id, duplicate_id } }, reply) {
      await db.transaction().execute(async (trx) => {
        await trx
          .insertInto('distinct_lot_pair')
          .values({
            first_id: await resolvePropertyId(trx, lot_id),
            second_id: await resolvePropertyId(trx, duplicate_id),
          })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await recordAudit(trx, actor, 'lots_kept_apart', lot_id, [{ field: 'id', to: duplicate_id }]);
      });
      return reply.code(204).send();
    },
  });
}
