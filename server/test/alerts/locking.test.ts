import { deleteSavedSearch } from '@aste/domain/api/saved-searches';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { matchCatalogueChanges } from '../../src/alerts/match-changes.ts';
import { waitForBlockedQuery } from '../support/locks.ts';
import { createAlertContext } from './alert-context.ts';

const SEARCH_IDS = [1, 2, 3].map((index) => `00000000-0000-4000-8000-00000000000${index}`);

/** Matches a new lot against three searches, one per batch, and runs `action` while the second batch is blocked. */
async function runDuringMatching(action) {
  const context = await createAlertContext();
  const { db, services } = context;
  for (const id of SEARCH_IDS) await context.putSearch({ id });
  const lot = await context.addLot();

  const { matching } = await db.transaction().execute(async (trx) => {
    await sql`select from saved_search where id = ${SEARCH_IDS[1]} for update`.execute(trx);
    const matching = Promise.allSettled([matchCatalogueChanges(db, services.now(), 1)]);
    await waitForBlockedQuery(db);
    await action(context);
    return { matching };
  });
  const [{ status }] = await matching;
  return { ...context, lot, status };
}

test('a search that is already matched can be deleted while matching goes on', async () => {
  const { lot, collectAnnouncedIds } = await runDuringMatching(({ user }) =>
    user.call(deleteSavedSearch, { params: { id: SEARCH_IDS[0] } }),
  );

  expect(await collectAnnouncedIds()).toEqual([lot.id, lot.id]);
});

test('a search that is edited before its batch is not told of earlier changes', async () => {
  const { lot, collectAnnouncedIds } = await runDuringMatching(({ putSearch }) =>
    putSearch({ id: SEARCH_IDS[2], filters: { price_max: 900_000 } }),
  );

  expect(await collectAnnouncedIds()).toEqual([lot.id, lot.id]);
});

test('after matching fails between batches, the next run tells every search once', async () => {
  const { lot, status, collectAnnouncedIds } = await runDuringMatching(({ db }) =>
    sql`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(db),
  );

  expect(status).toBe('rejected');
  expect(await collectAnnouncedIds()).toEqual([lot.id, lot.id, lot.id]);
});

test('a run that loses its lock starts no further mail', async () => {
  const { db, putSearch, addLot, runJob, listAlertLogs } = await createAlertContext();
  for (let count = 0; count < 10; count++) await putSearch();
  await addLot();
  const terminateLockHolder = sql`
    select pg_terminate_backend(pid, 10000) from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and objid = hashtext('alerts')::oid and datname = current_database()`;

  await expect(runJob({ mailer: { send: () => terminateLockHolder.execute(db) } })).rejects.toThrow();

  expect((await listAlertLogs()).length).toBeLessThanOrEqual(4);
});
