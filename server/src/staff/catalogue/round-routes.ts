import { addRound, deleteRound, recordOutcome, updateRound } from '@aste/domain/api/staff/rounds';
import { getRomeDay } from '@aste/domain/rome-time';
import { sql } from 'kysely';
import type { Api } from '../../http/api.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { listChanges, recordAudit } from '../audit/record-audit.ts';
import { addCorrections } from './corrections.ts';
import { toRoundColumns } from './round-columns.ts';
import { assertDayUnused, findRound, updateRoundRecords } from './rounds.ts';
import { changeLot, isAddedByStaff, readStaffLot } from './stored-lot.ts';

export function registerRoundRoutes(api: Api, services: Pick<Services, 'db' | 'now'>): void {
  const { db, now } = services;

  api.route({
    ...addRound,
    async handler({ actor, params: { id }, body }) {
      await changeLot(services, id, body.version, async (trx, lot) => {
        assertDayUnused(lot, body.round.sale_day);
        // Under the source's id, the round is recognised and not repeated when the source lists it.
        const key = await trx
          .selectFrom('auction')
          .select(['source_id', 'source_key', sql<number>`max(round_index) over () + 1`.as('round_index')])
          .where('property_id', '=', id)
          .orderBy('auction_at', 'desc')
          .executeTakeFirstOrThrow();
        const columns = toRoundColumns(body.round);
        const changes = listChanges({ offer_deadline_has_time: false }, columns);
        await trx
          .insertInto('auction')
          .values({
            ...key,
            ...columns,
            property_id: id,
            status: 'scheduled',
            status_changed_at: now(),
            corrected_fields: addCorrections([], changes),
          })
          .execute();
        await recordAudit(trx, actor, 'round_added', id, changes);
      });
      return readStaffLot(db, id);
    },
  });

  api.route({
    ...updateRound,
    async handler({ actor, params: { id, round_id }, body }) {
      await changeLot(services, id, body.version, async (trx, lot) => {
        const round = findRound(lot, round_id);
        const previousDay = getRomeDay(round.auction_at);
        const isMoved = body.round.sale_day !== previousDay;
        if (isMoved) assertDayUnused(lot, body.round.sale_day);
        const columns = toRoundColumns(body.round);
        const changes = listChanges(round, columns);
        if (changes.length === 0) return;
        await updateRoundRecords(trx, lot, round, {
          ...columns,
          corrected_fields: addCorrections(round.corrected_fields, changes),
          // Keeps an import from reading the source's old date as another round.
          previous_days: isMoved ? [...round.previous_days, previousDay] : undefined,
        });
        await recordAudit(trx, actor, 'round_updated', id, changes);
      });
      return readStaffLot(db, id);
    },
  });

  api.route({
    ...recordOutcome,
    async handler({ actor, params: { id, round_id }, body: { version, outcome } }) {
      await changeLot(services, id, version, async (trx, lot) => {
        const round = findRound(lot, round_id);
        const changes = listChanges(round, outcome);
        if (changes.length === 0) return;
        await updateRoundRecords(trx, lot, round, {
          ...outcome,
          corrected_fields: addCorrections(round.corrected_fields, changes),
          status_changed_at: outcome.status === round.status ? undefined : now(),
          is_withdrawn_for_absence: false,
        });
        await recordAudit(trx, actor, 'round_updated', id, changes);
      });
      return readStaffLot(db, id);
    },
  });

  api.route({
    ...deleteRound,
    async handler({ actor, params: { id, round_id }, query }) {
      await changeLot(services, id, query.version, async (trx, lot) => {
        const round = findRound(lot, round_id);
        if (!isAddedByStaff(round) || lot.auctions.length === 1)
          throw new ProblemError(409, 'round_required', `Round ${round_id} is imported, or the only one of its lot`);
        await trx.deleteFrom('auction').where('id', '=', round_id).execute();
        await recordAudit(trx, actor, 'round_deleted', id, [{ field: 'auction_at', from: round.auction_at, to: null }]);
      });
      return readStaffLot(db, id);
    },
  });
}
