import { SUBTYPE_LABELS } from '@aste/domain/labels';
import { SUBTYPE_CATEGORIES, type Subtype } from '@aste/domain/property';
import type { LotFacts } from '../listing.ts';
import { extractArea } from './extract-area.ts';
import { extractRight } from './extract-right.ts';
import { extractSubtype } from './parse-subtype.ts';

const INFERABLE_FIELDS = ['title', 'subtype', 'category', 'area_m2', 'right_sold'] as const;

export type CompleteLotFacts = LotFacts & { title: string; inferred_fields: string[] };

function createTitle(subtype: Subtype | null, city: string): string {
  return `${SUBTYPE_LABELS[subtype ?? 'other'].it} ${city.startsWith('A') ? 'ad' : 'a'} ${city}`;
}

/** Fills in what the source did not state but its other facts imply, and lists those fields. */
export function inferFacts(lot: LotFacts): CompleteLotFacts {
  const { description } = lot;
  const subtype =
    lot.subtype ??
    extractSubtype(lot.title ?? '', lot.city) ??
    extractSubtype(description ?? '', lot.city) ??
    (lot.category === 'land' ? 'land' : null);
  const facts = {
    subtype,
    title: lot.title ?? createTitle(subtype, lot.city),
    category: lot.category ?? (subtype && SUBTYPE_CATEGORIES[subtype]),
    area_m2: lot.area_m2 ?? (description === null ? null : extractArea(description, subtype)),
    right_sold:
      lot.right_sold ??
      extractRight(description ?? '') ??
      (description === null ? extractRight(lot.title ?? '') : null),
  };
  return { ...lot, ...facts, inferred_fields: INFERABLE_FIELDS.filter((field) => lot[field] !== facts[field]) };
}
