import type { Town } from '@aste/domain/places/place';
import type { RightSold } from '@aste/domain/property';
import type { LotFacts } from '../listing.ts';
import { toPlainText } from './cell-text.ts';
import { parseRight, parseShare } from './extract-right.ts';
import { parseArea, parseHectares, parseRooms } from './parse-numbers.ts';
import { parseMainSubtype, parseSubtype } from './parse-subtype.ts';
import { parseCategory, parseOccupancy } from './parse-terms.ts';
import { readCase } from './read-case.ts';
import { readPosition } from './read-place.ts';
import { readLinks, readOptionalMoney } from './read-sale.ts';
import type { RowReader } from './row-reader.ts';

const MAX_TEXT_LENGTHS = { title: 300, description: 20_000, address: 300 };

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
  return reader.readOptional('ownership_share', parseShare) === 'share' ? 'share' : right;
}

export function readLot(reader: RowReader, town: Town): LotFacts {
  const position = readPosition(reader, town);
  return {
    title: readFreeText(reader, 'title'),
    description: readFreeText(reader, 'description'),
    address: readFreeText(reader, 'address'),
    town_code: town.code,
    city: town.name,
    province: town.province,
    region: town.region,
    region_code: town.region_code,
    town_lng: town.lng,
    town_lat: town.lat,
    exact_lng: position?.[0] ?? null,
    exact_lat: position?.[1] ?? null,
    // Zero is a placeholder for an unknown area or room count.
    area_m2: reader.readOptional('area_m2', parseArea) || reader.readOptional('area_ha', parseHectares) || null,
    rooms: reader.readOptional('rooms', parseRooms) || null,
    occupancy: reader.readOptional('occupancy', parseOccupancy),
    right_sold: readRight(reader),
    appraised_value_eur: readOptionalMoney(reader, 'appraised_value_eur'),
    source_photos: readLinks(reader, 'photos').map((link) => link.url),
    ...readAssetType(reader),
    ...readCase(reader),
  };
}
