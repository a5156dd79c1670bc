import type { ImportField } from '@aste/domain/import-fields';
import { createIssue, type IssueCode } from '@aste/domain/import-issues';
import type { Listing, LocatedListing, SaleFacts } from '../listing.ts';
import type { ReportBuilder } from '../report-builder.ts';
import { isSalePast, type MergeClock } from './lot.ts';
import { haveSameDeadlineDay, mergeLotFacts, mergeSaleFacts } from './merge-facts.ts';

const COMPARED_LOT_FIELDS = ['area_m2', 'appraised_value_eur', 'occupancy', 'right_sold', 'subtype'] as const;
const IDENTIFYING_FIELDS = ['town_code', 'lot_number'] as const;
const COMPARED_SALE_FIELDS = ['starting_price_eur', 'minimum_offer_eur'] as const;

function listConflicts<Facts, Field extends keyof Facts>(
  first: Facts,
  second: Facts,
  fields: readonly Field[],
): Field[] {
  return fields.filter((field) => first[field] !== null && second[field] !== null && first[field] !== second[field]);
}

/** Returns the sale with the earlier deadline, or null if the two deadlines do not contradict each other. */
function findEarlierDeadline(first: SaleFacts, second: SaleFacts): SaleFacts | null {
  if (!first.offer_deadline_at || !second.offer_deadline_at || first.offer_deadline_at === second.offer_deadline_at)
    return null;
  if (first.offer_deadline_has_time !== second.offer_deadline_has_time && haveSameDeadlineDay(first, second))
    return null;
  return first.offer_deadline_at < second.offer_deadline_at ? first : second;
}

function combineRows(earlierRow: LocatedListing, laterRow: LocatedListing, report: ReportBuilder): Listing {
  const [first, second] = [earlierRow.listing, laterRow.listing];
  const warn = (code: IssueCode, field: ImportField): void =>
    report.addWarning(createIssue(code, { other_row: earlierRow.location.row }, { ...laterRow.location, field }));

  const lot = mergeLotFacts(first.lot, second.lot);
  for (const field of listConflicts(first.lot, second.lot, COMPARED_LOT_FIELDS)) warn('conflicting_values', field);
  if (first.sale_day !== second.sale_day) {
    warn('conflicting_values', 'auction_at');
    return { ...second, lot };
  }

  const sale = mergeSaleFacts(first.sale, second.sale);
  for (const field of listConflicts(first.sale, second.sale, COMPARED_SALE_FIELDS)) warn('conflicting_values', field);
  if (first.sale.auction_has_time && first.sale.auction_at !== sale.auction_at)
    warn('conflicting_values', 'auction_at');
  // Portals write 0 earlier rounds, or "scheduled", where they do not know better.
  sale.round_number = Math.max(first.sale.round_number ?? 0, second.sale.round_number ?? 0) || null;
  if (sale.status === 'scheduled') sale.status = first.sale.status ?? sale.status;

  const earlierDeadline = findEarlierDeadline(first.sale, second.sale);
  if (earlierDeadline) {
    warn('conflicting_deadlines', 'offer_deadline_at');
    sale.offer_deadline_at = earlierDeadline.offer_deadline_at;
    sale.offer_deadline_has_time = earlierDeadline.offer_deadline_has_time;
  }
  return { ...second, lot, sale };
}

/** Reduces the rows that one file has under one id to a listing for each round, oldest first. */
export function combineRepeats(rows: LocatedListing[], clock: MergeClock, report: ReportBuilder): Listing[] {
  const [firstRow] = rows;
  const rowsByRound = new Map<string, LocatedListing>();
  for (const row of rows) {
    const { lot, sale, sale_day: saleDay } = row.listing;
    if (firstRow && listConflicts(firstRow.listing.lot, lot, IDENTIFYING_FIELDS).length > 0) {
      report.rejected.push(
        createIssue('id_reused', { other_row: firstRow.location.row }, { ...row.location, field: 'id' }),
      );
      continue;
    }
    // An id has at most one sale ahead.
    const roundKey = isSalePast(sale, saleDay, clock) ? saleDay : 'upcoming';
    const earlierRow = rowsByRound.get(roundKey);
    rowsByRound.set(roundKey, earlierRow ? { ...row, listing: combineRows(earlierRow, row, report) } : row);
  }
  return [...rowsByRound.values()]
    .map((row) => row.listing)
    .sort((first, second) => first.sale_day.localeCompare(second.sale_day));
}
