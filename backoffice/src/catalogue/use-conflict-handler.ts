import type { AuditChange } from '@aste/domain/api/staff/audit';
import { getLot, type StaffLot, type StaffRound } from '@aste/domain/api/staff/lots';
import { useQueryClient } from '@tanstack/react-query';
import { callApi, hasErrorCode } from '../api/call-api.ts';
import { describeChanges } from '../i18n/describe-change.ts';
import { LocalizedError, useI18n } from '../i18n/use-i18n.ts';

function listNewValues(before: Record<string, unknown>, after: Record<string, unknown>): AuditChange[] {
  return Object.entries(after)
    .filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field] ?? null))
    .map(([field, to]) => ({ field, to }));
}

function flattenRound(round?: StaffRound): Record<string, unknown> {
  return { ...round?.round, status: round?.status, sale_price_eur: round?.sale_price_eur };
}

/** Returns a rejection handler for a write to `lot`. On a conflict, it loads the current lot and says what changed. */
export function useConflictHandler(lot: StaffLot): (error: unknown) => Promise<never> {
  const i18n = useI18n();
  const queryClient = useQueryClient();

  return async (error) => {
    if (!hasErrorCode(error, 'edit_conflict')) throw error;
    const current = await callApi(getLot, { params: { id: lot.id } });
    queryClient.setQueriesData({ queryKey: [getLot.url], type: 'active' }, current);
    const changes = [
      ...listNewValues(lot.lot, current.lot),
      ...current.rounds.flatMap((round) =>
        listNewValues(flattenRound(lot.rounds.find(({ id }) => id === round.id)), flattenRound(round)),
      ),
    ];
    throw new LocalizedError([i18n.translate('lots.conflict'), ...describeChanges(changes, i18n)].join('\n• '));
  };
}
