import type { ImportField } from '@aste/domain/import-fields';
import type { AuctionDocument } from '@aste/domain/property';
import type { SaleFacts } from '../listing.ts';
import { addTime, parseDate, type RomeDate } from './parse-date.ts';
import { parseHttpUrl, parseLinks } from './parse-links.ts';
import { parseCount, parseMoney } from './parse-numbers.ts';
import { parseSaleMode, parseSaleType, parseStatus } from './parse-terms.ts';
import type { RowReader } from './row-reader.ts';

/** Portals write 0 or 1 for an amount that is not stated. */
const MAX_PLACEHOLDER_EUR = 1;
const MIN_SALE_YEAR = 1990;
const MAX_YEARS_AHEAD = 15;

export function readOptionalMoney(reader: RowReader, field: ImportField): number | null {
  const amount = reader.readOptional(field, parseMoney);
  return amount !== null && amount > MAX_PLACEHOLDER_EUR ? amount : null;
}

export function readBasePrice(reader: RowReader): number | null {
  const price = reader.readRequired('starting_price_eur', parseMoney);
  return price !== null && price <= MAX_PLACEHOLDER_EUR ? reader.reject('starting_price_eur', 'missing_value') : price;
}

export function readLinks(reader: RowReader, field: 'photos' | 'documents'): AuctionDocument[] {
  if (!reader.values[field]) return [];
  const { links, hasInvalidLink } = parseLinks(reader.values[field]);
  if (hasInvalidLink) reader.warn(field, 'invalid_link');
  return links;
}

function readTime(reader: RowReader, field: ImportField, date: RomeDate): RomeDate {
  return date.hasTime ? date : (reader.readOptional(field, (text) => addTime(date, text)) ?? date);
}

function getYear(date: RomeDate): number {
  return Number(date.day.slice(0, 4));
}

export function readSaleDate(reader: RowReader, now: Date): RomeDate | null {
  const date = reader.readRequired('auction_at', parseDate);
  if (!date) return null;
  const year = getYear(date);
  if (year < MIN_SALE_YEAR || year > now.getUTCFullYear() + MAX_YEARS_AHEAD)
    return reader.reject('auction_at', 'impossible_year', { year });
  return readTime(reader, 'auction_time', date);
}

function readDeadline(reader: RowReader, saleDate: RomeDate): RomeDate | null {
  const date = reader.readOptional('offer_deadline_at', parseDate);
  if (!date) return null;
  if (getYear(date) < getYear(saleDate) - 1)
    return reader.warn('offer_deadline_at', 'impossible_year', { year: getYear(date) });
  const deadline = readTime(reader, 'offer_deadline_time', date);
  const isAfterSale = saleDate.hasTime ? deadline.instant > saleDate.instant : deadline.day > saleDate.day;
  return isAfterSale ? reader.warn('offer_deadline_at', 'deadline_dropped') : deadline;
}

function readRoundNumber(reader: RowReader): number | null {
  const earlierRoundCount = reader.readOptional('earlier_round_count', parseCount);
  return reader.readOptional('round_number', parseCount) || (earlierRoundCount === null ? null : earlierRoundCount + 1);
}

export function readSale(reader: RowReader, saleDate: RomeDate, basePrice: number): SaleFacts {
  const deadline = readDeadline(reader, saleDate);
  return {
    status: reader.readOptional('status', parseStatus),
    auction_at: saleDate.instant,
    auction_has_time: saleDate.hasTime,
    offer_deadline_at: deadline?.instant ?? null,
    offer_deadline_has_time: deadline?.hasTime ?? false,
    starting_price_eur: basePrice,
    minimum_offer_eur: readOptionalMoney(reader, 'minimum_offer_eur'),
    minimum_raise_eur: readOptionalMoney(reader, 'minimum_raise_eur'),
    sale_price_eur: readOptionalMoney(reader, 'sale_price_eur'),
    sale_type: reader.readOptional('sale_type', parseSaleType),
    sale_mode: reader.readOptional('sale_mode', parseSaleMode),
    round_number: readRoundNumber(reader),
    official_url: reader.readOptional('official_url', parseHttpUrl),
    documents: readLinks(reader, 'documents'),
  };
}
