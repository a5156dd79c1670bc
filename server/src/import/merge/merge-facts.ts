import { getRomeDay } from '@aste/domain/rome-time';
import type { LotFacts, SaleFacts } from '../listing.ts';
import { endsWithEllipsis } from '../normalize/cell-text.ts';
import { inferFacts, type CompleteLotFacts } from '../normalize/infer-facts.ts';
import type { Lot } from './lot.ts';

/** Returns `older` with every value that `newer` states. */
function overlayKnownValues<Facts extends object>(older: Facts, newer: Facts): Facts {
  const merged = { ...older };
  for (const field in newer) {
    const value = newer[field];
    if (Array.isArray(value) ? value.length > 0 : value !== null) merged[field] = value;
  }
  return merged;
}

/** Returns `merged` with the values that staff corrected in `current`. */
export function keepCorrections<Facts extends object>(merged: Facts, current: Facts, correctedFields: string[]): Facts {
  if (correctedFields.length === 0) return merged;
  return {
    ...merged,
    ...Object.fromEntries(Object.entries(current).filter(([field]) => correctedFields.includes(field))),
  };
}

/** Search results cut a description short, with an ellipsis or in the middle of a sentence. */
function isExcerpt(text: string | null, fullText: string | null): boolean {
  if (text === null || fullText === null) return false;
  if (endsWithEllipsis(text)) return !endsWithEllipsis(fullText) || text.length < fullText.length;
  return fullText.startsWith(text) && !text.endsWith('.');
}

/** Search results carry only the cover photo, whose query may name another version or size. */
function isCoverOf([coverUrl, otherUrl]: string[], galleryUrls: string[]): boolean {
  if (coverUrl === undefined || otherUrl !== undefined || galleryUrls.length < 2) return false;
  return galleryUrls.some((url) => url.split('?')[0] === coverUrl.split('?')[0]);
}

export function mergeLotFacts(older: LotFacts, newer: LotFacts): LotFacts {
  const merged = overlayKnownValues(older, newer);
  if (isExcerpt(newer.description, older.description)) merged.description = older.description;
  if (isCoverOf(newer.source_photos, older.source_photos)) merged.source_photos = older.source_photos;
  if (newer.town_code !== older.town_code) {
    Object.assign(merged, { exact_lat: newer.exact_lat, exact_lng: newer.exact_lng, address: newer.address });
  }
  if (newer.case_number !== null && newer.case_year === null) {
    if (newer.case_number === older.case_number) merged.case_code = older.case_code;
    else merged.case_year = null;
  }
  return merged;
}

/** Merges two statements about a sale on one day. */
export function mergeSaleFacts(older: SaleFacts, newer: SaleFacts): SaleFacts {
  const { auction_at, auction_has_time } = older.auction_has_time && !newer.auction_has_time ? older : newer;
  const keepsDeadline =
    newer.offer_deadline_at === null || (!newer.offer_deadline_has_time && haveSameDeadlineDay(older, newer));
  const { offer_deadline_at, offer_deadline_has_time } = keepsDeadline ? older : newer;
  const merged = {
    ...overlayKnownValues(older, newer),
    auction_at,
    auction_has_time,
    offer_deadline_at,
    offer_deadline_has_time,
  };
  // A minimum offer holds only for the base price that it was stated with.
  if (newer.starting_price_eur !== older.starting_price_eur) merged.minimum_offer_eur = newer.minimum_offer_eur;
  return merged;
}

export function haveSameDeadlineDay(
  { offer_deadline_at: first }: SaleFacts,
  { offer_deadline_at: second }: SaleFacts,
): boolean {
  return first !== null && second !== null && (first === second || getRomeDay(first) === getRomeDay(second));
}

export function getStatedFacts({ inferred_fields: inferredFields, ...facts }: CompleteLotFacts): LotFacts {
  return { ...facts, ...Object.fromEntries(inferredFields.map((field) => [field, null])) };
}

/** The facts of the latest round replace the lot's. Those of an earlier round only fill its gaps. */
export function updateLotFacts(lot: Lot, facts: LotFacts, isLatestRound: boolean): void {
  const statedFacts = keepCorrections(getStatedFacts(lot.facts), lot.facts, lot.correctedFields);
  const merged = isLatestRound ? mergeLotFacts(statedFacts, facts) : mergeLotFacts(facts, statedFacts);
  // Corrections apply before inference, which builds on them, and after it, since staff may have cleared a value.
  const inferred = inferFacts(keepCorrections(merged, statedFacts, lot.correctedFields));
  lot.facts = keepCorrections(inferred, lot.facts, lot.correctedFields);
}
