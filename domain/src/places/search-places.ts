import { normalizeText } from '../text.ts';
import type { Place, PlaceLevel } from './place.ts';
import { findPlaceByCode } from './place-list.ts';
import { listPlaceNames, listQueryKeys, removeSpaces, type PlaceName } from './place-names.ts';

export interface PlaceSuggestion {
  place: Place;
  /** The hamlet, former name or other-language name that matched; null when the official name did. */
  alias: string | null;
}

interface Match extends PlaceSuggestion {
  rank: number;
}

const RANKS = { provinceCode: 0, exact: 1, exactHamlet: 2, prefix: 3, word: 4, hamlet: 5, substring: 6 };

/** Scales populations so that a capital precedes its province, and a region competes with the large towns. */
const LEVEL_WEIGHTS: Record<PlaceLevel, number> = { city: 1, province: 0.05, region: 0.1 };

function rankName(name: PlaceName, key: string, compactKey: string): number | null {
  if (!name.compactKey.includes(compactKey)) return null;
  const isHamlet = name.kind === 'hamlet';
  if (name.compactKey === compactKey) return isHamlet ? RANKS.exactHamlet : RANKS.exact;
  if (name.compactKey.startsWith(compactKey)) return isHamlet ? RANKS.hamlet : RANKS.prefix;
  if (name.key.includes(` ${key}`)) return isHamlet ? RANKS.hamlet : RANKS.word;
  return isHamlet ? null : RANKS.substring;
}

function matchNames(query: string): Match[] {
  const matches: Match[] = [];
  for (const key of listQueryKeys(query)) {
    const compactKey = removeSpaces(key);
    for (const name of listPlaceNames()) {
      const rank = rankName(name, key, compactKey);
      if (rank !== null) matches.push({ place: name.place, alias: name.kind === 'official' ? null : name.text, rank });
    }
  }
  return matches;
}

/** Matches a `key` whose last word is a province code: "mi", "monza mb". */
function matchProvinceCode(key: string): Match[] {
  const words = key.split(' ');
  const province = findPlaceByCode('province', words.pop() ?? '');
  if (!province) return [];
  if (words.length === 0) return [{ place: province, alias: null, rank: RANKS.provinceCode }];
  return matchNames(words.join(' ')).filter(({ place }) => place.province === province.code);
}

function getWeight({ place }: Match): number {
  return place.population * LEVEL_WEIGHTS[place.level];
}

/** Suggests places while the user types: exact names, then prefixes, then inner matches, each by population. */
export function searchPlaces(query: string, limit = 10): PlaceSuggestion[] {
  const key = normalizeText(query);
  if (key === '') return [];
  const matches = [...matchProvinceCode(key), ...matchNames(key)];
  matches.sort((left, right) => left.rank - right.rank || getWeight(right) - getWeight(left));

  const suggestions = new Map<Place, PlaceSuggestion>();
  for (const { place, alias } of matches) {
    if (suggestions.size >= limit) break;
    if (!suggestions.has(place)) suggestions.set(place, { place, alias });
  }
  return [...suggestions.values()];
}
