import type { Town } from '@aste/domain/places/place';
import type { RightSold, Subtype } from '@aste/domain/property';
import type { LotFacts } from '../listing.ts';
import { toPlainText } from './cell-text.ts';
import { extractRight, parseRight, parseShare } from './extract-right.ts';
import { parseArea, parseHectares, parseRooms } from './parse-numbers.ts';
import { parseMainSubtype, parseSubtype } from './parse-subtype.ts';
import { parseCategory, parseOccupancy } from './parse-terms.ts';
import { readCase } from './read-case.ts';
import { readPosition } from './read-place.ts';
import { readLinks, readOptionalMoney } from './read-sale.ts';
import type { RowReader } from './row-reader.ts';

const MAX_STATED_APARTMENT_AREA_M2 = 20_000;
const MAX_TEXT_LENGTHS = { title: 300, description: 20_000, address: 300 };
const STREET = /^(via|viale|vicolo|corso|piazza|piazzale|largo|strada|contrada) /i;

function readFreeText(reader: RowReader, field: keyof typeof MAX_TEXT_LENGTHS): string | null {
  const text = toPlainText(reader.getText(field) ?? '');
  const limit = MAX_TEXT_LENGTHS[field];
  if (text.length <= limit) return text || null;
  reader.warn(field, 'text_truncated', { limit });
  return `${text.slice(0, limit - 1).toWellFormed()}…`;
}

/** Files put categories under "Tipologia" and asset types under "Categoria", so each column may give either. */
function readAssetType(reader: RowReader): Pick<LotFacts, 'category' | 'subtype'> {
  const categoryText = reader.getText('category') ?? '';
  const categoryInSubtypeColumn = parseCategory(reader.getText('subtype') ?? '');
  const category = parseCategory(categoryText) ?? categoryInSubtypeColumn;
  const subtype = categoryInSubtypeColumn
    ? parseMainSubtype(reader.values.subtype, category)
    : reader.readOptional('subtype', (_, cell) => parseMainSubtype(cell, category));
  return { category, subtype: subtype ?? parseSubtype(categoryText) };
}

function readRight(reader: RowReader): RightSold | null {
  const right = reader.readOptional('right_sold', parseRight);
  const share = reader.readOptional('ownership_share', parseShare);
  if (share === 'share') return 'share';
  if (right !== 'whole' || share === 'whole' || reader.values.right_sold === 'whole') return right;
  // "Piena proprietà" names the kind of right, not how much of it is sold.
  if (reader.getText('ownership_share') !== null) return null;
  return extractRight(reader.getText('description')?.slice(0, MAX_TEXT_LENGTHS.description) ?? '') === 'share'
    ? 'share'
    : 'whole';
}

function readArea(reader: RowReader, subtype: Subtype | null): number | null {
  // Zero is a placeholder for an unknown area.
  const area = reader.readOptional('area_m2', parseArea) || reader.readOptional('area_ha', parseHectares) || null;
  if (area === null || subtype !== 'apartment' || area <= MAX_STATED_APARTMENT_AREA_M2) return area;
  return reader.warn('area_m2', 'implausible_area', { area });
}

export function readLot(reader: RowReader, town: Town): LotFacts {
  const assetType = readAssetType(reader);
  const position = readPosition(reader, town);
  const title = readFreeText(reader, 'title');
  // Some portals title a lot with its street address, which is not public.
  const street = STREET.test(title ?? '') ? title : null;
  return {
    title: street === null ? title : null,
    description: readFreeText(reader, 'description'),
    address: readFreeText(reader, 'address') ?? street,
    town_code: town.code,
    city: town.name,
    province: town.province,
    region: town.region,
    region_code: town.region_code,
    town_lng: town.lng,
    town_lat: town.lat,
    exact_lng: position?.[0] ?? null,
    exact_lat: position?.[1] ?? null,
    area_m2: readArea(reader, assetType.subtype),
    rooms: reader.readOptional('rooms', parseRooms) || null,
    occupancy: reader.readOptional('occupancy', parseOccupancy),
    right_sold: readRight(reader),
    appraised_value_eur: readOptionalMoney(reader, 'appraised_value_eur'),
    source_photos: readLinks(reader, 'photos').map((link) => link.url),
    ...assetType,
    ...readCase(reader),
  };
}
