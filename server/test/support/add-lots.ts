import { randomUUID } from 'node:crypto';
import { findTowns } from '@aste/domain/places/resolve-place';
import { lockCatalogue, publishCatalogueChanges } from '../../src/catalogue/publish.ts';

const DAY_MS = 86_400_000;
const INSERT_BATCH_SIZE = 500;
const AUCTION_FIELDS = new Set([
  'status',
  'status_changed_at',
  'auction_at',
  'auction_has_time',
  'offer_deadline_at',
  'offer_deadline_has_time',
  'starting_price_eur',
  'minimum_offer_eur',
  'minimum_raise_eur',
  'sale_price_eur',
  'sale_type',
  'sale_mode',
  'round_number',
  'documents',
  'official_url',
]);

function splitFields(fields) {
  const { auction = [], property = [] } = Object.groupBy(Object.entries(fields), ([name]) =>
    AUCTION_FIELDS.has(name) ? 'auction' : 'property',
  );
  return { auction: Object.fromEntries(auction), property: Object.fromEntries(property) };
}

function buildRows({ city = 'Monza', province = null, lng = null, lat = null, earlier_auctions = [], ...fields }, now) {
  const [town] = findTowns({ name: city, province });
  const { auction, property } = splitFields(fields);
  const propertyRow = {
    id: randomUUID(),
    title: `Appartamento a ${town.name}`,
    category: 'residential',
    subtype: 'apartment',
    town_code: town.code,
    city: town.name,
    province: town.province,
    region: town.region,
    region_code: town.region_code,
    town_lng: town.lng,
    town_lat: town.lat,
    exact_lng: lng,
    exact_lat: lat,
    created_at: now,
    updated_at: now,
    ...property,
  };
  const auctionRows = [...earlier_auctions, auction].map(({ documents = [], ...terms }) => ({
    property_id: propertyRow.id,
    source_key: randomUUID(),
    status: 'scheduled',
    status_changed_at: now,
    auction_at: new Date(now.getTime() + 30 * DAY_MS),
    auction_has_time: true,
    offer_deadline_has_time: terms.offer_deadline_at != null,
    starting_price_eur: 135_000,
    documents: JSON.stringify(documents),
    ...terms,
  }));
  return { propertyRow, auctionRows };
}

/**
 * Writes lots straight into the catalogue and returns them with their ids. A lot takes any column of `property` or
 * `auction`, plus `lng` and `lat` for an exact position and `earlier_auctions` for its previous rounds.
 */
export function addLots({ db, now }, lots, { shouldAlert = true, beforeCommit } = {}) {
  return db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    const source = await trx
      .insertInto('source')
      .values({ name: 'fixtures' })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'fixtures' }))
      .returning('id')
      .executeTakeFirstOrThrow();

    const rows = lots.map((lot) => buildRows(lot, now()));
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
      const auctionRows = batch.flatMap((row) => row.auctionRows).map((row) => ({ ...row, source_id: source.id }));
      await trx
        .insertInto('property')
        .values(batch.map((row) => row.propertyRow))
        .execute();
      await trx.insertInto('auction').values(auctionRows).execute();
    }

    const propertyIds = rows.map((row) => row.propertyRow.id);
    await publishCatalogueChanges(trx, propertyIds, { now: now(), shouldAlert });
    await beforeCommit?.();
    return lots.map((lot, index) => ({ ...lot, id: propertyIds[index] }));
  });
}

/** Changes columns of a lot and of its auctions, and publishes the change. */
export function updateLot({ db, now }, id, fields, { shouldAlert = true } = {}) {
  const { auction, property } = splitFields(fields);
  return db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    await trx
      .updateTable('property')
      .set({ updated_at: now(), ...property })
      .where('id', '=', id)
      .execute();
    await trx
      .updateTable('auction')
      .set({ property_id: id, ...auction })
      .where('property_id', '=', id)
      .execute();
    await publishCatalogueChanges(trx, [id], { now: now(), shouldAlert });
  });
}
