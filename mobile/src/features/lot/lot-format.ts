import { SUBTYPE_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import type { PropertySummary } from '@aste/domain/property';

export function formatTown({ city, province }: Pick<PropertySummary, 'city' | 'province'>): string {
  return `${city} (${province})`;
}

/** Returns, for example, "Appartamento · Monza (MB)". */
export function formatHeadline(lot: PropertySummary, language: Language): string {
  return `${SUBTYPE_LABELS[lot.subtype ?? 'other'][language]} · ${formatTown(lot)}`;
}

export function getLotPath({ id }: Pick<PropertySummary, 'id'>): string {
  return `/property/${id}`;
}

/** Returns how far `price` is below `referencePrice` as a whole percentage from 1 to 99, or null if it is not. */
export function getDiscountPercent(price: number, referencePrice: number | null): number | null {
  if (!referencePrice) return null;
  const percent = Math.round((1 - price / referencePrice) * 100);
  return percent >= 1 ? Math.min(percent, 99) : null;
}
