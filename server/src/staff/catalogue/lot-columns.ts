import type { LotInput } from '@aste/domain/api/staff/lot-input';
import { findTownByCode } from '@aste/domain/places/place-list';
import { InvalidRequestError } from '../../http/problem.ts';
import type { LotFacts } from '../../import/listing.ts';
import { containsPersonName } from '../../import/normalize/detect-person.ts';
import { readCase } from '../../import/normalize/read-case.ts';
import { readPosition } from '../../import/normalize/read-place.ts';
import { RowReader } from '../../import/normalize/row-reader.ts';

const STORED_PHOTO_URL = /^\/photos\/[0-9a-f]{32}\/full\.webp$/;

export type LotColumns = Omit<LotFacts, 'source_photos'> & { title: string; photos: string[] };

function rejectField(field: keyof LotInput, code: string, message: string): never {
  throw new InvalidRequestError({ field: `lot.${field}`, code, message });
}

/** Refuses text that seems to name a person, unless staff checked it or it is already public in `published`. */
export function assertNoPersonNamed(input: LotInput, published?: LotColumns): void {
  if (input.is_text_checked) return;
  for (const field of ['title', 'description', 'address'] as const) {
    const text = input[field];
    if (text && text !== published?.[field] && containsPersonName(text))
      rejectField(field, 'names_person', 'Expected text that names no person, or is_text_checked');
  }
}

/** Normalises `input` as an import would. A photo must be an upload or one of `currentPhotos`. */
export function toLotColumns(input: LotInput, currentPhotos: string[] = []): LotColumns {
  const { coordinates, court, case_code, lot_number, is_text_checked, ...facts } = input;
  const town = findTownByCode(input.town_code) ?? rejectField('town_code', 'invalid_value', 'Expected an ISTAT code');
  if (!input.photos.every((url) => currentPhotos.includes(url) || STORED_PHOTO_URL.test(url)))
    rejectField('photos', 'invalid_value', 'Expected uploaded photos');

  const reader = new RowReader({ coordinates, court, case_code, lot_number });
  const position = readPosition(reader, town);
  if (coordinates && !position) rejectField('coordinates', 'outside_town', `Expected a position in ${town.name}`);
  const courtCase = readCase(reader);
  for (const field of ['court', 'case_code', 'lot_number'] as const) {
    if (input[field] && !courtCase[field]) rejectField(field, 'invalid_value', `Expected a readable ${field}`);
  }

  return {
    ...facts,
    ...courtCase,
    description: facts.description || null,
    address: facts.address || null,
    town_code: town.code,
    city: town.name,
    province: town.province,
    region: town.region,
    region_code: town.region_code,
    town_lat: town.lat,
    town_lng: town.lng,
    exact_lng: position?.[0] ?? null,
    exact_lat: position?.[1] ?? null,
  };
}

export function toLotInput(columns: LotColumns): LotInput {
  return { ...columns, coordinates: columns.exact_lat === null ? null : `${columns.exact_lat}, ${columns.exact_lng}` };
}
