import { createIssue, type ImportIssue } from '@aste/domain/import-issues';
import type { Listing } from '../listing.ts';
import type { SourceRow } from '../read/source-row.ts';
import { containsPersonName } from './detect-person.ts';
import { parseHttpUrl } from './parse-links.ts';
import { readLot } from './read-lot.ts';
import { readTown } from './read-place.ts';
import { readBasePrice, readSale, readSaleDate } from './read-sale.ts';
import { RowReader } from './row-reader.ts';

/** Keeps a key under the size limit of a B-tree index entry. */
const MAX_KEY_BYTES = 2000;
const FREE_TEXT_FIELDS = ['title', 'description', 'address'] as const;

export type NormalizedRow =
  | { outcome: 'accepted'; listing: Listing; warnings: ImportIssue[] }
  | { outcome: 'held'; listing: Listing; issue: ImportIssue }
  | { outcome: 'rejected'; sourceKey: string | null; issue: ImportIssue };

function readSourceKey(reader: RowReader): string | null {
  if (reader.getText('id') === null && reader.getText('official_url') !== null)
    return reader.readRequired('official_url', parseHttpUrl);
  // A data frame with one empty id writes the others as "4711.0".
  return reader.readRequired('id', (text) =>
    Buffer.byteLength(text) <= MAX_KEY_BYTES ? text.replace(/^(\d+)\.0$/, '$1') : null,
  );
}

function findHoldReason({ lot, sale }: Listing): ImportIssue | null {
  const field = FREE_TEXT_FIELDS.find((name) => lot[name] !== null && containsPersonName(lot[name]));
  if (field) return createIssue('names_person', { town: lot.city }, { field });

  const { starting_price_eur: base, minimum_offer_eur: minimumOffer } = sale;
  const appraisal = lot.appraised_value_eur;
  if (minimumOffer !== null && base < minimumOffer / 2) {
    return createIssue(
      'base_below_minimum_offer',
      { base, minimum_offer: minimumOffer },
      { field: 'starting_price_eur' },
    );
  }
  if (appraisal !== null && base < appraisal / 100) {
    return createIssue('base_below_appraisal', { base, appraisal }, { field: 'starting_price_eur' });
  }
  return null;
}

/** Turns the cells of a row into a listing, and decides whether it can be published. */
export function normalizeRow({ values, fault }: Pick<SourceRow, 'values' | 'fault'>, now: Date): NormalizedRow {
  const reader = new RowReader(values);
  const sourceKey = readSourceKey(reader);
  const town = readTown(reader);
  const basePrice = readBasePrice(reader);
  const saleDate = readSaleDate(reader, now);
  if (fault || sourceKey === null || !town || basePrice === null || !saleDate) {
    return { outcome: 'rejected', sourceKey, issue: fault ?? reader.rejection ?? createIssue('missing_value') };
  }

  const sale = readSale(reader, saleDate, basePrice);
  const listing = { source_key: sourceKey, sale_day: saleDate.day, lot: readLot(reader, town), sale };
  const holdReason = findHoldReason(listing);
  if (holdReason) return { outcome: 'held', listing, issue: holdReason };

  if (sale.minimum_offer_eur !== null && sale.minimum_offer_eur > basePrice) {
    reader.warn('minimum_offer_eur', 'minimum_offer_dropped', {
      base: basePrice,
      minimum_offer: sale.minimum_offer_eur,
    });
    sale.minimum_offer_eur = null;
  }
  return { outcome: 'accepted', listing, warnings: reader.warnings };
}
