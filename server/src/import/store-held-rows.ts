import { sql } from 'kysely';
import type { ImportContext } from './import-context.ts';

/** Queues the held rows for staff, and removes from the queue those that the source has since corrected. */
export async function storeHeldRows({ trx, sourceId, now, report }: ImportContext): Promise<void> {
  await sql`
    delete from held_listing
    where source_id = ${sourceId} and (source_key, sale_day) in (
      select source_key, sale_day from staged_row
      where listing_hash is not null and source_key in (select source_key from held_listing where source_id = ${sourceId})
      group by source_key, sale_day having every(outcome = 'accepted')
    )`.execute(trx);
  if (report.holds.length === 0) return;

  await sql`
    insert into held_listing (source_id, source_key, sale_day, listing, issue, held_at)
    select distinct on (source_key, sale_day)
      ${sourceId}::integer, source_key, sale_day, listing::jsonb, issue::jsonb, ${now}::timestamptz
    from staged_row where outcome = 'held' and listing is not null
    order by source_key, sale_day, ordinal desc
    on conflict (source_id, source_key, sale_day) do update
      set listing = excluded.listing, issue = excluded.issue, held_at = excluded.held_at, resolved_at = null
      where held_listing.listing <> excluded.listing`.execute(trx);
  const { rows } = await sql<{ count: number }>`
    select count(distinct (source_key, sale_day)) from staged_row where outcome = 'held'`.execute(trx);
  report.counts.held = rows[0]?.count ?? 0;
}
