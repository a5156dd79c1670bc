import { getProperty, listCourts } from '@aste/domain/api/catalogue';
import { getClientConfig } from '@aste/domain/api/client-config';
import { sql } from 'kysely';
import type { Api } from '../http/api.ts';
import { NotFoundError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { findProperty } from './find-properties.ts';

export function registerCatalogueRoutes(api: Api, { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>): void {
  api.route({
    ...getProperty,
    async handler({ params }) {
      const property = await findProperty(db, params.id);
      if (!property) throw new NotFoundError('property', params.id);
      return property;
    },
  });

  api.route({
    ...listCourts,
    async handler() {
      // The recursion reads one index entry per court, where SELECT DISTINCT would read one per lot.
      const { rows } = await sql<{ name: string }>`
        with recursive court (name) as (
          select min(court) from search_entry
          union all
          select (select min(entry.court) from search_entry entry where entry.court > court.name)
          from court where name is not null
        )
        select name from court where name is not null order by name`.execute(db);
      return { items: rows.map((court) => court.name) };
    },
  });

  api.route({
    ...getClientConfig,
    async handler() {
      const { catalogue_refreshed_at } = await db
        .selectFrom('source')
        .select((query) => query.fn.max('last_imported_at').as('catalogue_refreshed_at'))
        .executeTakeFirstOrThrow();
      return { ...site, catalogue_refreshed_at, server_time: now().toISOString() };
    },
  });
}
