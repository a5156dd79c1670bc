import type { Point } from '@aste/domain/geometry';
import type { Language } from '@aste/domain/language';
import { formatNumber, parseAmount } from '@aste/domain/numbers';
import { filtersSchema, type Filters } from '@aste/domain/search';
import type { CurrentSearch } from '../search/search-slice.ts';

type AmountField = 'price_min' | 'price_max' | 'area_min' | 'area_max';

/** A search while it is being edited. Amounts are the text that the user typed. */
export type FilterDraft = Omit<Filters, AmountField> & Record<AmountField, string> & { polygon: Point[] | null };

export type FilterErrors = Partial<Record<keyof Filters, 'Invalid' | 'Inverted'>>;

export interface FilterSectionProps {
  draft: FilterDraft;
  errors: FilterErrors;
  onChange: (patch: Partial<FilterDraft>) => void;
}

function mapAmounts<Input, Output>(source: Partial<Record<AmountField, Input>>, convert: (value?: Input) => Output) {
  return {
    price_min: convert(source.price_min),
    price_max: convert(source.price_max),
    area_min: convert(source.area_min),
    area_max: convert(source.area_max),
  };
}

function isSet(value: unknown): boolean {
  return Array.isArray(value) ? value.length > 0 : value != null && value !== false && value !== '';
}

export function createDraft({ filters, polygon }: CurrentSearch, language: Language): FilterDraft {
  return {
    ...filters,
    ...mapAmounts(filters, (amount) => (amount == null ? '' : formatNumber(amount, language))),
    polygon,
  };
}

/** Returns the search that `draft` describes, without its unset filters, or null and the error of each field. */
export function parseDraft({ polygon, ...fields }: FilterDraft): {
  search: CurrentSearch | null;
  errors: FilterErrors;
} {
  // The schema rejects NaN, so text that is not an amount becomes an issue of its field.
  const amounts = mapAmounts(fields, (text) => (text?.trim() ? (parseAmount(text) ?? NaN) : null));
  const result = filtersSchema.safeParse({ ...fields, ...amounts });
  if (result.success) {
    const filters = Object.fromEntries(Object.entries(result.data).filter(([, value]) => isSet(value)));
    return { search: { filters, polygon }, errors: {} };
  }

  const errors: FilterErrors = {};
  for (const issue of result.error.issues) {
    const isInverted = issue.code === 'custom' && issue.params?.code === 'range_inverted';
    errors[issue.path[0] as keyof Filters] ??= isInverted ? 'Inverted' : 'Invalid';
  }
  return { search: null, errors };
}

export function toggleValue<Value>(values: Value[] | null | undefined, value: Value): Value[] {
  return values?.includes(value) ? values.filter((other) => other !== value) : [...(values ?? []), value];
}
