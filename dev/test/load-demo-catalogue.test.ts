import { createTestContext } from '@aste/server/test/support/test-context';
import { expect, test } from 'vitest';
import { generateListings } from '../catalogue/generate-listings.ts';
import { loadDemoCatalogue } from '../catalogue/load-demo-catalogue.ts';

const market = { seed: 3, upcomingLotCount: 1000, pastAuctionCount: 2000 };
const smallMarket = { ...market, upcomingLotCount: 100, pastAuctionCount: 200 };

const getLotId = (listingId: string) => listingId.replace(/-\d+$/, '');

async function listAuctions(db) {
  return db
    .selectFrom('auction')
    .innerJoin('property', 'property.id', 'auction.property_id')
    .selectAll()
    .orderBy('source_key')
    .execute();
}

/** Counts the generated lots, the stored properties and their pairs. All three agree only if the rounds are linked right. */
function countLinks(auctions) {
  return {
    lotCount: new Set(auctions.map((row) => getLotId(row.source_key))).size,
    propertyCount: new Set(auctions.map((row) => row.property_id)).size,
    pairCount: new Set(auctions.map((row) => getLotId(row.source_key) + row.property_id)).size,
  };
}

test('the importer stores every listing with its facts', async () => {
  const { db, services } = await createTestContext();

  await loadDemoCatalogue(services, market);

  const auctionsByKey = new Map((await listAuctions(db)).map((row) => [row.source_key, row]));
  for (const { id, lat, lng, auction_at, offer_deadline_at, ...facts } of generateListings({
    ...market,
    now: services.now(),
  })) {
    expect(auctionsByKey.get(id)).toMatchObject({ ...facts, exact_lat: lat, exact_lng: lng });
  }
});

test('the importer links the rounds of each lot, also across a top-up', async () => {
  const { db, services, setTime } = await createTestContext();
  await loadDemoCatalogue(services, market);
  setTime('2027-04-01T08:00Z');

  await loadDemoCatalogue(services, market);

  const { lotCount, ...counts } = countLinks(await listAuctions(db));
  expect(counts).toEqual({ propertyCount: lotCount, pairCount: lotCount });
});

test('a top-up adds auctions and keeps the ids of existing lots', async () => {
  const { db, services, setTime } = await createTestContext();
  await loadDemoCatalogue(services, smallMarket);
  const before = await listAuctions(db);
  setTime('2027-02-22T08:00Z');

  await loadDemoCatalogue(services, smallMarket);

  const propertyIdsByKey = new Map((await listAuctions(db)).map((row) => [row.source_key, row.property_id]));
  expect(propertyIdsByKey.size).toBeGreaterThan(before.length);
  expect(before.filter((row) => propertyIdsByKey.get(row.source_key) !== row.property_id)).toEqual([]);
});

test('a second load on the same day changes nothing', async () => {
  const { db, services, setTime } = await createTestContext();
  await loadDemoCatalogue(services, smallMarket);
  const before = await listAuctions(db);
  setTime('2027-02-15T20:00Z');

  await loadDemoCatalogue(services, smallMarket);

  expect(await listAuctions(db)).toEqual(before);
});

test("a database with only another source's lots gets no demo lots", async () => {
  const { db, services, addLot } = await createTestContext();
  await addLot();

  expect(await loadDemoCatalogue(services, smallMarket)).toBe(false);
  expect(await listAuctions(db)).toHaveLength(1);
});
