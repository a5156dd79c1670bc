import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createCatalogueStateReader } from '../../src/search/catalogue-state.ts';
import { createTestContext } from '../support/test-context.ts';

const FIRST_SALE = new Date('2027-03-01T09:00:00Z');
const SECOND_SALE = new Date('2027-03-02T09:00:00Z');
const BEFORE_SALES = new Date('2027-02-20T09:00:00Z');

async function createReaderContext() {
  const { services, addLots } = await createTestContext();
  await addLots([FIRST_SALE, SECOND_SALE].map((time) => ({ auction_at: time.toISOString() })));
  const query = vi.fn((statement) => services.pool.query(statement));
  return { query, readState: createCatalogueStateReader({ query }) };
}

test('simultaneous reads share one query', async () => {
  const { query, readState } = await createReaderContext();

  await Promise.all([readState(BEFORE_SALES), readState(BEFORE_SALES)]);

  expect(query).toHaveBeenCalledOnce();
});

test('a read never shares a query that started before it', async () => {
  const { query, readState } = await createReaderContext();
  const firstRead = readState(BEFORE_SALES);
  await setImmediate();

  await Promise.all([firstRead, readState(BEFORE_SALES)]);

  expect(query).toHaveBeenCalledTimes(2);
});

test('simultaneous reads for different instants each get their own next sale', async () => {
  const { readState } = await createReaderContext();

  const states = await Promise.all([FIRST_SALE, BEFORE_SALES, SECOND_SALE].map((asOf) => readState(asOf)));

  expect(states.map((state) => state.nextSaleEndMs)).toEqual([SECOND_SALE.getTime(), FIRST_SALE.getTime(), Infinity]);
});
