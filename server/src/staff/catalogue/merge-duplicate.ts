import { getRomeDay } from '@aste/domain/rome-time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { mergeFavouriteDetails } from '../../favourites/favourite-details.ts';
import { ProblemError } from '../../http/problem.ts';
import { readStoredLot, type StoredLot } from './stored-lot.ts';

type PropertyRow = StoredLot['property'];

function isUnknown(value: unknown): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

/** Gives `lot` what only `duplicate` knows, and what staff corrected only in `duplicate`. */
async function mergeFacts(trx: Database, lot: PropertyRow, duplicate: PropertyRow): Promise<void> {
  const { id, created_at, updated_at, deleted_at, merged_into_id, inferred_fields, corrected_fields, ...facts } =
    duplicate;
  const openColumns = (Object.keys(facts) as (keyof typeof facts)[]).filter(
    (column) => !lot.corrected_fields.includes(column),
  );
  const correctedColumns = openColumns.filter((column) => corrected_fields.includes(column));
  const copiedColumns = [...correctedColumns, ...openColumns.filter((column) => isUnknown(lot[column]))];
  // Correcting the town marks the position as corrected even if staff gave none.
  if (corrected_fields.includes('town_code')) {
    facts.exact_lat ??= lot.exact_lat;
    facts.exact_lng ??= lot.exact_lng;
  }
  await trx
    .updateTable('property')
    .set({
      ...Object.fromEntries(copiedColumns.map((column) => [column, facts[column]])),
      corrected_fields: [...lot.corrected_fields, ...correctedColumns],
    })
    .where('id', '=', lot.id)
    .execute();
}

/** Copies corrections between two records of a round, so that the corrected one cannot hide the other's suspension. */
async function copyRoundCorrections(trx: Database, from: StoredLot, to: StoredLot): Promise<void> {
  for (const target of to.auctions) {
    const origin = from.auctions.find(({ auction_at }) => getRomeDay(auction_at) === getRomeDay(target.auction_at));
    if (!origin) continue;
    const columns = origin.corrected_fields.filter((column) => !target.corrected_fields.includes(column));
    await trx
      .updateTable('auction')
      .set({
        ...Object.fromEntries(Object.entries(origin).filter(([column]) => columns.includes(column))),
        corrected_fields: [...target.corrected_fields, ...columns],
      })
      .where('id', '=', target.id)
      .execute();
  }
}

/** An index on property_id would slow the alert job, so the matches are found by one look-up for each saved search. */
async function moveAlertMatches(trx: Database, lotId: string, duplicateId: string): Promise<void> {
  await sql`
    update alert_match moved set property_id = ${lotId}
    where saved_search_id = any(array(select id from saved_search order by id)) and property_id = ${duplicateId}
      and not exists (select from alert_match where saved_search_id = moved.saved_search_id and property_id = ${lotId})
  `.execute(trx);
}

/** Moves everything that points at `duplicateId` to `lotId`, and deletes it. The caller holds the catalogue lock. */
export async function mergeDuplicate(trx: Database, lotId: string, duplicateId: string, now: Date): Promise<void> {
  const lot = await readStoredLot(trx, lotId);
  const duplicate = await readStoredLot(trx, duplicateId);
  if (lot.property.town_code !== duplicate.property.town_code)
    throw new ProblemError(409, 'edit_conflict', 'Expected two lots in the same town');
  await mergeFacts(trx, lot.property, duplicate.property);
  await copyRoundCorrections(trx, lot, duplicate);
  await copyRoundCorrections(trx, duplicate, lot);

  // Publishing reveals each of these rounds that the lot does not already have.
  await trx
    .updateTable('auction')
    .set({ property_id: lotId, is_duplicate: true })
    .where('property_id', '=', duplicateId)
    .execute();
  for (const table of ['contact_request', 'catalogue_change'] as const)
    await trx.updateTable(table).set({ property_id: lotId }).where('property_id', '=', duplicateId).execute();
  await sql`
    update favourite set property_id = ${lotId}
    where property_id = ${duplicateId}
      and user_id not in (select user_id from favourite where property_id = ${lotId})`.execute(trx);
  await moveAlertMatches(trx, lotId, duplicateId);
  await mergeFavouriteDetails(trx, lotId, duplicateId);

  await trx.updateTable('property').set({ updated_at: now }).where('id', '=', lotId).execute();
  await trx
    .updateTable('property')
    .set({ merged_into_id: lotId, deleted_at: now })
    .where((query) => query.or({ id: duplicateId, merged_into_id: duplicateId }))
    .execute();
}
