import type { Language } from './language.ts';

// de-DE writes numbers and euro amounts as it-IT does, but also groups four-digit numbers ("9.500 €").
const NUMBER_LOCALES = { it: 'de-DE', en: 'en-GB' };

function createFormats(options: Intl.NumberFormatOptions): Record<Language, Intl.NumberFormat> {
  return {
    it: new Intl.NumberFormat(NUMBER_LOCALES.it, options),
    en: new Intl.NumberFormat(NUMBER_LOCALES.en, options),
  };
}

const EURO = { style: 'currency', currency: 'EUR' } as const;
const decimalFormats = createFormats({ maximumFractionDigits: 2 });
const wholeEuroFormats = createFormats({ ...EURO, minimumFractionDigits: 0, maximumFractionDigits: 0 });
const euroAndCentFormats = createFormats(EURO);

export function formatNumber(value: number, language: Language): string {
  return decimalFormats[language].format(value);
}

/** Formats an amount exactly, with cents only when it has any. */
export function formatEuro(amount: number, language: Language): string {
  const formats = Number.isInteger(amount) ? wholeEuroFormats : euroAndCentFormats;
  return formats[language].format(amount);
}

export function formatEuroWithCents(amount: number, language: Language): string {
  return euroAndCentFormats[language].format(amount);
}

export function formatArea(squareMetres: number, language: Language): string {
  return `${formatNumber(squareMetres, language)}\u00a0m²`;
}

const AMOUNT_PATTERN =
  /^(?<integer>\d+|[1-9]\d{0,2}(?<groupSeparator>[.,'’\s])\d{3}(?:\k<groupSeparator>\d{3})*)(?:(?<decimalSeparator>[.,])(?<fraction>\d{1,2}))?$/;

/**
 * Parses a price or an area in Italian or English notation, or returns null if `text` is not one.
 * An amount has at most two decimals, so a separator before three digits always groups thousands.
 */
export function parseAmount(text: string): number | null {
  const { integer, fraction, groupSeparator, decimalSeparator } = AMOUNT_PATTERN.exec(text.trim())?.groups ?? {};
  if (integer === undefined) return null;
  if (groupSeparator !== undefined && groupSeparator === decimalSeparator) return null;
  return Number(`${integer.replace(/\D/g, '')}.${fraction ?? '0'}`);
}
