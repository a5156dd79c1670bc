import { sql, type RawBuilder } from 'kysely';
import type { Criteria } from './criteria.ts';
import { buildMatchCondition, buildUpcomingCondition } from './match-condition.ts';

/** The set of lots that a list or a map shows. */
export interface SearchScope {
  criteria: Criteria;
  showPast: boolean;
  /** The instant that separates upcoming sales from past ones. */
  asOf: Date;
}

export function buildScopeCondition({ criteria, showPast, asOf }: SearchScope): RawBuilder<unknown> {
  const matchCondition = buildMatchCondition(criteria);
  return showPast ? matchCondition : sql`${matchCondition} and ${buildUpcomingCondition(asOf)}`;
}
