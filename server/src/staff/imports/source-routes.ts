import { listSources, STAFF_SOURCE_NAME, updateSource } from '@aste/domain/api/staff/sources';
import type { Api } from '../../http/api.ts';
import { NotFoundError } from '../../http/problem.ts';
import { formatLocation } from '../../import/sources.ts';
import type { Services } from '../../services.ts';
import { listChanges, recordAudit } from '../audit/record-audit.ts';
import { editCatalogue } from '../catalogue/edit-catalogue.ts';
import { readPage } from '../read-page.ts';

// No route sets a location: it would let a browser session make the server read any directory or internal address.
export function registerSourceRoutes(api: Api, { db }: Pick<Services, 'db'>): void {
  api.route({
    ...listSources,
    async handler({ query }) {
      const sources = db.selectFrom('source').selectAll().where('name', '<>', STAFF_SOURCE_NAME).orderBy('name');
      const { items, total } = await readPage(sources, query);
      return {
        items: items.map((source) => ({ ...source, location: source.location && formatLocation(source.location) })),
        total,
      };
    },
  });

  api.route({
    ...updateSource,
    async handler({ actor, params: { id }, body }, reply) {
      await editCatalogue(db, async (trx) => {
        const source = await trx
          .selectFrom('source')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow(() => new NotFoundError('source', id));
        await trx
          .updateTable('source')
          .set({ ...body, column_mapping: JSON.stringify(body.column_mapping) })
          .where('id', '=', id)
          .execute();
        await recordAudit(trx, actor, 'source_updated', source.name, listChanges(source, body));
      });
      return reply.code(204).send();
    },
  });
}
