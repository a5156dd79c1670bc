import { normalizeText } from '../text.ts';
import type { Place } from './place.ts';
import { listPlaceRecords } from './place-records.ts';

export interface PlaceName {
  place: Place;
  text: string;
  kind: 'official' | 'alias' | 'hamlet';
  /** `normalizeText(text)`. */
  key: string;
  /** `key` without spaces, so that "San Remo" equals "Sanremo". */
  compactKey: string;
}

const SAINT_WORDS = ['san', 'santa', 'santo', 'sant', 'santi', 'santu'];
const SAINT_ABBREVIATION = /\bss?(?= )/g;

export function removeSpaces(key: string): string {
  return key.replace(/ /g, '');
}

/** Returns the comparison key of `text` and, where it has "S.", one more key for each word that this abbreviates. */
export function listQueryKeys(text: string): string[] {
  const key = normalizeText(text);
  return [...new Set([key, ...SAINT_WORDS.map((word) => key.replace(SAINT_ABBREVIATION, word))])];
}

function createPlaceName(place: Place, text: string, kind: PlaceName['kind']): PlaceName {
  const key = normalizeText(text);
  return { place, text, kind, key, compactKey: removeSpaces(key) };
}

let placeNames: PlaceName[] | undefined;

export function listPlaceNames(): readonly PlaceName[] {
  placeNames ??= listPlaceRecords().flatMap(({ place, aliases, hamlets }) => [
    createPlaceName(place, place.name, 'official'),
    ...aliases.map((alias) => createPlaceName(place, alias, 'alias')),
    ...hamlets.map((hamlet) => createPlaceName(place, hamlet, 'hamlet')),
  ]);
  return placeNames;
}
