import { SUBTYPE_CATEGORIES, type PropertySummary, type Subtype } from '../property.ts';

/** `annex` is a garage, parking space or cellar bought without a home. */
export type TaxRegime = 'first_home' | 'other_home' | 'annex' | 'business' | 'farmland' | 'building_plot';

const ANNEX_SUBTYPES: (Subtype | null)[] = ['garage', 'parking_space', 'cellar'];

/** Lists the regimes that can apply to a lot. The first is the default, and no other is taxed more. */
export function listTaxRegimes({
  category,
  subtype,
}: Pick<PropertySummary, 'category' | 'subtype'>): [TaxRegime, ...TaxRegime[]] {
  // A source's category can contradict the main asset. Either one is enough to rule out a home.
  const categories = [category, subtype && SUBTYPE_CATEGORIES[subtype]];

  if (subtype === 'farmland' || subtype === 'building_plot') return [subtype];
  if (categories.includes('land')) return ['farmland', 'building_plot'];
  if (ANNEX_SUBTYPES.includes(subtype)) return ['annex'];
  if (categories.includes('commercial') || categories.includes('industrial')) return ['business'];
  if (categories.includes('residential')) return ['other_home', 'first_home'];
  return subtype === 'building' ? ['other_home', 'business'] : ['farmland', 'building_plot', 'other_home', 'business'];
}

export function isHomeRegime(regime: TaxRegime): boolean {
  return regime === 'first_home' || regime === 'other_home';
}

export function canChargeVat(regime: TaxRegime): boolean {
  return regime !== 'farmland';
}
