import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { ChangedAuction, ImportContext, LoadFile } from './import-context.ts';
import { ImportError } from './import-error.ts';
import type { ReplyPage } from './read/source-row.ts';

const MAX_MISSING_FRACTION = 1 / 5;

/** Refuses a complete load that holds only some pages of a PVP reply. */
export function assertAllPages(pages: ReplyPage[]): void {
  for (const [totalCount, replyPages] of Map.groupBy(pages, (page) => page.totalCount)) {
    const pageCount = new Set(replyPages.map((page) => page.index)).size;
    if (pageCount < totalCount)
      throw new ImportError('missing_pages', { page_count: pageCount, total_page_count: totalCount });
  }
}

/** Marks the upcoming auctions that a complete load lacks, and withdraws those that the previous one also lacked. */
export async function withdrawMissingAuctions(
  context: ImportContext,
  files: LoadFile[],
  isConfirmed: boolean,
): Promise<void> {
  const { trx, sourceId, runId, now } = context;
  const loadHash = hash('sha256', [...new Set(files.map((file) => file.contentHash))].sort().join());
  const latestRunId = files.reduce((latest, file) => Math.max(latest, file.earlierRunId ?? runId), 0);
  const newerFiles = await sql`
    select from imported_file where source_id = ${sourceId} and run_id > ${latestRunId} limit 1`.execute(trx);
  // A load that newer files have superseded is no evidence of what is on sale now.
  if (newerFiles.rows.length > 0) return;

  const { rows } = await sql<{ upcoming_count: number; missing_ids: string[] | null }>`
    select count(*) as upcoming_count, array_agg(id) filter (where present.source_key is null) as missing_ids
    from auction left join (select distinct source_key from staged_row) present using (source_key)
    where source_id = ${sourceId} and first_run_id is not null
      and status = 'scheduled' and 'status' <> all (corrected_fields)
      and auction_at >= case when auction_has_time then ${now} else date_trunc('day', ${now}::timestamptz, 'Europe/Rome') end`.execute(
    trx,
  );
  const upcomingCount = rows[0]?.upcoming_count ?? 0;
  const missingIds = rows[0]?.missing_ids ?? [];
  if (!isConfirmed && missingIds.length > upcomingCount * MAX_MISSING_FRACTION) {
    throw new ImportError('too_many_missing', { missing_count: missingIds.length, upcoming_count: upcomingCount });
  }

  const { rows: withdrawn } = await sql<Omit<ChangedAuction, 'outcome' | 'changedColumns'> & { property_id: string }>`
    update auction set status = 'withdrawn', is_withdrawn_for_absence = true, status_changed_at = ${now}
    from property
    where auction.id = any(${missingIds}) and missing_from_load <> ${loadHash} and property.id = property_id
    returning property_id, source_key, title, city, auction_at, auction_has_time, starting_price_eur`.execute(trx);
  for (const auction of withdrawn) context.onChange?.({ ...auction, outcome: 'withdrawn', changedColumns: [] });
  await sql`update auction set missing_from_load = ${loadHash} where id = any(${missingIds}) and missing_from_load is null`.execute(
    trx,
  );
  context.report.counts.withdrawn = withdrawn.length;
  await markPropertiesChanged(context, withdrawn);
}

/** A file that was loaded before is no evidence of what is on sale now, unless it is part of a new complete load. */
function listCurrentFileIndexes(files: LoadFile[], isComplete: boolean): number[] {
  const newFileIndexes = files.flatMap((file, index) => (file.earlierRunId === null ? index : []));
  return isComplete && newFileIndexes.length > 0 ? [...files.keys()] : newFileIndexes;
}

/** Clears the absence of every auction that the load lists, and returns the ids of those that it puts back on sale. */
export async function restorePresentAuctions(
  context: ImportContext,
  files: LoadFile[],
  isComplete: boolean,
): Promise<Set<string>> {
  const { trx, sourceId, now } = context;
  const isCurrentRow = sql`file_index = any(${listCurrentFileIndexes(files, isComplete)})`;
  // A withdrawn round whose day has passed stays withdrawn when its id returns for another round.
  const { rows: restored } = await sql<{ id: string; property_id: string }>`
    update auction set status = 'scheduled', is_withdrawn_for_absence = false, status_changed_at = ${now}
    where source_id = ${sourceId} and missing_from_load is not null
      and is_withdrawn_for_absence and status = 'withdrawn' and 'status' <> all (corrected_fields)
      and exists (
        select from staged_row
        where source_key = auction.source_key and ${isCurrentRow}
          and (auction_at > ${now} or sale_day = to_char(auction_at at time zone 'Europe/Rome', 'YYYY-MM-DD'))
      )
    returning id, property_id`.execute(trx);
  await sql`
    update auction set missing_from_load = null
    where source_id = ${sourceId} and missing_from_load is not null and not is_withdrawn_for_absence
      and source_key in (select source_key from staged_row where ${isCurrentRow})`.execute(trx);
  await markPropertiesChanged(context, restored);
  return new Set(restored.map((auction) => auction.id));
}

async function markPropertiesChanged(context: ImportContext, auctions: { property_id: string }[]): Promise<void> {
  const propertyIds = auctions.map((auction) => auction.property_id);
  await sql`update property set updated_at = ${context.now} where id = any(${propertyIds})`.execute(context.trx);
  for (const propertyId of propertyIds) context.changedPropertyIds.add(propertyId);
}
