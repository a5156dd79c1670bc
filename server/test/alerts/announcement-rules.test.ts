import { describe, expect, test } from 'vitest';
import { pruneAlertRecords } from '../../src/alerts/prune-alerts.ts';
import { createAlertContext } from './alert-context.ts';

describe('a lot that was announced', () => {
  async function createAnnouncedLot() {
    const context = await createAlertContext();
    await context.putSearch();
    const lot = await context.addLot({ starting_price_eur: 135_000 });
    await context.runJob();
    return { ...context, lot };
  }

  test('is announced again when it gets cheaper', async () => {
    const { lot, updateLot, collectAnnouncedIds } = await createAnnouncedLot();
    await updateLot(lot.id, { starting_price_eur: 101_250 });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });

  test('is announced again when it starts a new round at the same price', async () => {
    const { lot, db, updateLot, collectAnnouncedIds } = await createAnnouncedLot();
    const { id, documents, ...firstRound } = await db.selectFrom('auction').selectAll().executeTakeFirstOrThrow();
    await db
      .insertInto('auction')
      .values({ ...firstRound, round_index: 1, auction_at: '2027-06-01T08:00Z' })
      .execute();
    await updateLot(lot.id, {});

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });

  test('is not announced for a new title, date or higher price', async () => {
    const { lot, updateLot, collectAnnouncedIds } = await createAnnouncedLot();
    await updateLot(lot.id, { title: 'Trilocale', auction_at: '2027-04-01T08:00Z', starting_price_eur: 140_000 });

    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('is not announced when it returns unchanged from a suspension', async () => {
    const { lot, services, updateLot, collectAnnouncedIds } = await createAnnouncedLot();
    await updateLot(lot.id, { status: 'suspended' });
    await pruneAlertRecords(services);
    await updateLot(lot.id, { status: 'scheduled' });

    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('has its records pruned after the sale', async () => {
    const { db, services, setTime, listAlertLogs } = await createAnnouncedLot();
    setTime('2027-06-01T08:00Z');

    await pruneAlertRecords(services);

    expect(await db.selectFrom('alert_match').selectAll().execute()).toEqual([]);
    expect(await listAlertLogs()).toEqual([]);
  });
});

describe('a lot that is older than the search', () => {
  async function createOlderLot(fields, filters) {
    const context = await createAlertContext();
    const lot = await context.addLot(fields);
    await context.putSearch({ filters });
    return { ...context, lot };
  }

  test('is not announced for a corrected title, before or after the next run', async () => {
    const { lot, updateLot, collectAnnouncedIds } = await createOlderLot();

    await updateLot(lot.id, { title: 'Trilocael' });
    expect(await collectAnnouncedIds()).toEqual([]);
    await updateLot(lot.id, { title: 'Trilocale' });
    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('is announced when its area arrives and makes it match', async () => {
    const { lot, updateLot, collectAnnouncedIds } = await createOlderLot({ area_m2: null }, { area_min: 80 });
    await updateLot(lot.id, { area_m2: 82 });
    await updateLot(lot.id, { title: 'Trilocale' });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });

  test('is announced when its price falls below the maximum', async () => {
    const context = await createOlderLot({ starting_price_eur: 285_000 }, { price_max: 250_000 });
    await context.updateLot(context.lot.id, { starting_price_eur: 214_000 });

    expect(await context.collectAnnouncedIds()).toEqual([context.lot.id]);
  });

  test('is not announced for a price cut that was reverted', async () => {
    const { lot, updateLot, collectAnnouncedIds } = await createOlderLot({ starting_price_eur: 135_000 });
    await updateLot(lot.id, { starting_price_eur: 13_500 });
    await updateLot(lot.id, { starting_price_eur: 135_000 });

    expect(await collectAnnouncedIds()).toEqual([]);
  });
});

describe('a change loaded without alerts', () => {
  test('is not announced through a later edit', async () => {
    const { putSearch, addLots, updateLot, collectAnnouncedIds } = await createAlertContext();
    await putSearch();
    const [lot] = await addLots([{}], { shouldAlert: false });
    await updateLot(lot.id, { title: 'Trilocale' });

    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('is not announced through an earlier edit', async () => {
    const { putSearch, addLot, updateLot, collectAnnouncedIds } = await createAlertContext();
    const lot = await addLot();
    await putSearch({ filters: { price_max: 100_000 } });
    await updateLot(lot.id, { title: 'Trilocale' });
    await updateLot(lot.id, { starting_price_eur: 90_000 }, { shouldAlert: false });

    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('does not suppress the announcement of a new lot', async () => {
    const { putSearch, addLot, updateLot, collectAnnouncedIds } = await createAlertContext();
    await putSearch();
    const lot = await addLot();
    await updateLot(lot.id, { title: 'Trilocale' }, { shouldAlert: false });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });
});

describe('a change to the search', () => {
  test('switching alerts on announces only later lots', async () => {
    const { putSearch, addLot, collectAnnouncedIds } = await createAlertContext();
    const search = await putSearch({ alerts_on: false });
    await addLot();
    await putSearch({ ...search, alerts_on: true });
    const laterLot = await addLot();

    expect(await collectAnnouncedIds()).toEqual([laterLot.id]);
  });

  test('editing the filters discards earlier lots, pending or not yet matched', async () => {
    const { user, putSearch, addLot, runJob, collectAnnouncedIds } = await createAlertContext({ isVerified: false });
    const search = await putSearch();
    await addLot();
    await runJob();
    await addLot();
    await putSearch({ ...search, filters: { price_max: 500_000 } });
    const laterLot = await addLot();
    await user.confirmEmail();

    expect(await collectAnnouncedIds()).toEqual([laterLot.id]);
  });

  test('renaming keeps the lots that arrived earlier', async () => {
    const { putSearch, addLot, collectAnnouncedIds } = await createAlertContext();
    const search = await putSearch({ filters: { near: { name: 'Monza', radius_km: 10 } } });
    const lot = await addLot();
    await putSearch({ ...search, name: 'Brianza' });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });
});

describe('an open import', () => {
  test('that spans a run is announced once, by the next run', async () => {
    const { putSearch, addLots, setTime, collectAnnouncedIds } = await createAlertContext();
    await putSearch();
    const [committedLot] = await addLots([{}]);

    const [lot] = await addLots([{}], {
      async beforeCommit() {
        setTime('2027-02-15T08:05:00Z');
        expect(await collectAnnouncedIds()).toEqual([committedLot.id]);
      },
    });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
    expect(await collectAnnouncedIds()).toEqual([]);
  });

  test('that commits after a search is saved is announced to that search', async () => {
    const { putSearch, addLots, setTime, collectAnnouncedIds } = await createAlertContext();
    await addLots([{}]);

    const [lot] = await addLots([{}], {
      async beforeCommit() {
        setTime('2027-02-15T08:05:00Z');
        await putSearch();
      },
    });

    expect(await collectAnnouncedIds()).toEqual([lot.id]);
  });
});
