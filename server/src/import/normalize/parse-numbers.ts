import { parseAmount } from '@aste/domain/numbers';
import { removeFootnoteMark, toPlainText } from './cell-text.ts';

/** Below the capacity of numeric(14, 2), and far above any real price or area. */
const MAX_AMOUNT = 1e10;
const MAX_ROOM_COUNT = 999;
const SQUARE_METRES_PER_HECTARE = 10_000;
const SQUARE_METRES_PER_ARE = 100;

/** The form of most amounts, which needs none of the clean-up below. */
const PLAIN_AMOUNT = /^\d{1,9}(\.\d\d?)?$/;
const CURRENCY = /€\.?|(?<![a-z])euro?(?![a-z])\.?|[.,]?[-=]{1,2}$|^'/gi;
const PRICE_LABEL = /^(prezzo base|base)( d['’]asta)?:?|(\+|oltre( ad?)?|più) ?(i\.?v\.?a|oneri|imposte)\D*$/gi;
/** More than two decimals, where the separator cannot be one of thousands: "46037.109999" or "34527,8325". */
const LONG_DECIMAL = /^(\d+[.,]\d{4,}|(\d{4,}|0)[.,]\d{3})$/;
const SCIENTIFIC_NOTATION = /^\d[.,](\d+)e\+?(\d+)$/i;
const SQUARE_METRE_UNIT = /m\.?q\.?|m\^?2(?![\d.,])|m²|sq\.? ?m|metri quadr(at)?i/gi;
const HECTARE_UNIT = /(?<![a-z])(ha|ettar[io]|hectares?)(?![a-z])\.?/i;
const AREA_QUALIFIER = /circa|about|approx\.?|c\.?a\b\.?|~|commerciali|catastali|complessivi|totali|lordi/gi;
/** The land registry's hectares, ares and centiares: "1.20.50" or "1 ha 20 a 50 ca". */
const CADASTRAL_AREA = /^(\d+)[. ]\s*(\d{2})(?:[. ]|\s*a\s*)(\d{2})(?:\s*ca)?$/i;
/** The same units in words, before or after their numbers: "ettari 1 are 20 ca 50", "20 are e 50 centiare". */
const WORDED_CADASTRAL_AREAS = [
  /(?<![\d.,])(?:(\d+) ?(?:ha|ettar[io]),? (?:e )?)?(\d+) ?are\b(?:,? (?:e )?(\d\d?) ?(?:ca|centiare)\b)?(?! ?\d)/gi,
  /\b(?:(?:ha|ettari)\.? ?(\d+),? (?:e )?)?are ?(\d+)(?:(?:[.,](?=\d\d)|,? (?:e )?(?:ca|centiare)\.? ?)(\d\d?))?(?![., ]?\d)/gi,
];

function roundToCents(value: number | null): number | null {
  return value !== null && value >= 0 && value < MAX_AMOUNT ? Math.round(Number((value * 100).toFixed(4))) / 100 : null;
}

/** A numeric cell is taken as it is, since its text, such as "82.125", would read as thousands. */
function parseQuantity(text: string, cell: unknown): number | null {
  if (typeof cell === 'number') return roundToCents(cell);
  const digits = removeFootnoteMark(text.trim());
  const [, fraction, exponent] = SCIENTIFIC_NOTATION.exec(digits) ?? [];
  // A spreadsheet's "1,25E+06" is rounded for display, so only a mantissa with every digit is read.
  if (fraction && fraction.length >= Number(exponent)) return roundToCents(Number(digits.replace(',', '.')));
  return roundToCents(LONG_DECIMAL.test(digits) ? parseDecimal(digits) : parseAmount(digits));
}

/** Parses a number that never has a thousands separator, such as a coordinate. */
export function parseDecimal(text: string): number | null {
  const digits = /^([-+]?\d+(?:[.,]\d+)?)\s?°?\s?[NE]?$/.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

export function parseCount(text: string): number | null {
  const digits = /^(?:n\.? ?)?(\d{1,2})(?:[.,]0+|[°ºª^])?(?: (?:asta|esperimento|tentativo))?$/i.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

export function parseMoney(text: string, cell?: unknown): number | null {
  if (PLAIN_AMOUNT.test(text)) return Number(text);
  return parseQuantity(
    removeFootnoteMark(toPlainText(text)).replace(PRICE_LABEL, '').trim().replace(CURRENCY, ''),
    cell,
  );
}

/** Returns square metres. */
export function parseHectares(text: string): number | null {
  const digits = text.replace(HECTARE_UNIT, '').trim();
  const [, hectares, ares, centiares] = CADASTRAL_AREA.exec(digits) ?? [];
  if (hectares !== undefined) return roundToCents(Number(`${hectares}${ares}${centiares}`));
  const value = parseDecimal(digits.replace(AREA_QUALIFIER, '').trim());
  return value === null ? null : roundToCents(value * SQUARE_METRES_PER_HECTARE);
}

/** Rewrites each area that `text` gives in ares as square metres. */
export function convertAres(text: string): string {
  if (!/(?<![a-z])are(?![a-z])/i.test(text)) return text;
  const formatArea = (_match: string, hectares = '0', ares = '0', centiares = '0'): string =>
    `mq ${Number(hectares) * SQUARE_METRES_PER_HECTARE + Number(ares) * SQUARE_METRES_PER_ARE + Number(centiares)}`;
  return WORDED_CADASTRAL_AREAS.reduce((result, pattern) => result.replace(pattern, formatArea), text);
}

/** Returns square metres, which is also the unit of a bare number. */
export function parseArea(text: string, cell?: unknown): number | null {
  const area = convertAres(removeFootnoteMark(text));
  if (HECTARE_UNIT.test(area)) return parseHectares(area);
  return parseQuantity(area.replace(SQUARE_METRE_UNIT, '').replace(AREA_QUALIFIER, ''), cell);
}

export function parseRooms(text: string): number | null {
  const roomCount = parseDecimal(text.replace(/van[io]|local[ie]|rooms?/i, '').trim());
  return roomCount !== null && roomCount >= 0 && roomCount <= MAX_ROOM_COUNT ? Math.round(roomCount * 10) / 10 : null;
}
