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

/** Returns the table to search, as `entry`. A query is planned faster if it names the partition of upcoming sales. */
export function getEntryTable({ showPast }: Pick<SearchScope, 'showPast'>): RawBuilder<unknown> {
  return showPast ? sql`search_entry entry` : sql`search_entry_live entry`;
}

export function buildScopeCondition({ criteria, showPast, asOf }: SearchScope): RawBuilder<unknown> {
  const matchCondition = buildMatchCondition(criteria);
  return showPast ? matchCondition : sql`${matchCondition} and ${buildUpcomingCondition(asOf)}`;
}
