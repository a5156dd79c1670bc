import { hash } from 'node:crypto';
import { staffLotSchema, type StaffLot } from '@aste/domain/api/staff/lots';
import type { Selectable } from 'kysely';
import { publishCatalogueChanges } from '../../catalogue/publish.ts';
import type { Database, Tables } from '../../db/database.ts';
import { NotFoundError, ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { listFields } from './corrections.ts';
import { editCatalogue } from './edit-catalogue.ts';
import { toLotInput } from './lot-columns.ts';
import { toRoundInput } from './round-columns.ts';

export interface StoredLot {
  property: Selectable<Tables['property']>;
  /** Latest first, including hidden duplicates. */
  auctions: (Selectable<Tables['auction']> & { source_name: string })[];
}

const lotContentSchema = staffLotSchema.omit({ version: true, favourite_count: true });

export async function readStoredLot(db: Database, id: string): Promise<StoredLot> {
  const property = await db
    .selectFrom('property')
    .selectAll()
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('property', id));
  const auctions = await db
    .selectFrom('auction')
    .innerJoin('source', 'source.id', 'source_id')
    .selectAll('auction')
    .select('source.name as source_name')
    .where('property_id', '=', id)
    .orderBy('auction_at', 'desc')
    .orderBy('auction.id')
    .execute();
  return { property, auctions };
}

/** The version is a hash of what staff see, so a change by an import outdates it as a colleague's does. */
function describeLot({ property, auctions }: StoredLot): Omit<StaffLot, 'favourite_count'> {
  const content = lotContentSchema.decode({
    id: property.id,
    lot: toLotInput(property),
    corrections: listFields(property.corrected_fields),
    rounds: auctions
      .filter((auction) => !auction.is_duplicate)
      .map((auction) => ({
        ...auction,
        round: toRoundInput(auction),
        source_name: isAddedByStaff(auction) ? null : auction.source_name,
        corrections: listFields(auction.corrected_fields),
      })),
  });
  return { ...content, version: hash('sha256', JSON.stringify(content), 'base64url') };
}

/** True for a round that no import has listed. */
export function isAddedByStaff(auction: Selectable<Tables['auction']>): boolean {
  return auction.first_run_id === null && auction.listing_hash === null;
}

export async function readStaffLot(db: Database, id: string): Promise<StaffLot> {
  const { count } = await db
    .selectFrom('favourite')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('property_id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...describeLot(await readStoredLot(db, id)), favourite_count: count };
}

/** Applies and publishes `change`. Throws a 409 if the lot is no longer at `version`. */
export function changeLot(
  { db, now }: Pick<Services, 'db' | 'now'>,
  id: string,
  version: string,
  change: (trx: Database, lot: StoredLot) => Promise<void>,
): Promise<void> {
  return editCatalogue(db, async (trx) => {
    const lot = await readStoredLot(trx, id);
    if (describeLot(lot).version !== version)
      throw new ProblemError(409, 'edit_conflict', `Property ${id} changed after the given version was read`);
    await change(trx, lot);
    await trx.updateTable('property').set({ updated_at: now() }).where('id', '=', id).execute();
    await publishCatalogueChanges(trx, [id], { now: now(), shouldAlert: true });
  });
}
