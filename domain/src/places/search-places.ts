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
  weight: number;
}

const RANKS = { provinceCode: 0, exact: 1, prefix: 2, words: 3, partialHamlet: 4, substring: 5 };

/** Scales populations so that a capital precedes its province, and a region competes with the large towns. */
const LEVEL_WEIGHTS: Record<PlaceLevel, number> = { city: 1, province: 0.05, region: 0.1 };
const HAMLET_WEIGHT = 0.2;

/** Returns a function that ranks a name against `key`, or gives null when they do not match. */
function createRanker(key: string): (name: PlaceName) => number | null {
  const compactKey = removeSpaces(key);
  // Each typed word starts a word of the name, in order. A key holds only letters, digits and spaces.
  const wordsPattern = new RegExp(`\\b${key.replace(/ /g, '.* ')}`);
  const lastWord = key.slice(key.lastIndexOf(' ') + 1);
  return (name) => {
    if (!name.compactKey.includes(lastWord)) return null;
    const isHamlet = name.kind === 'hamlet';
    // Many hamlets are called "San Giovanni": they compete with the towns whose names start that way.
    if (name.compactKey === compactKey) return isHamlet ? RANKS.prefix : RANKS.exact;
    if (name.compactKey.startsWith(compactKey)) return isHamlet ? RANKS.partialHamlet : RANKS.prefix;
    if (wordsPattern.test(name.key)) return isHamlet ? RANKS.partialHamlet : RANKS.words;
    return !isHamlet && name.key.includes(key) ? RANKS.substring : null;
  };
}

function createMatch({ place, text, kind }: PlaceName, rank: number): Match {
  const weight = place.population * (kind === 'hamlet' ? HAMLET_WEIGHT : LEVEL_WEIGHTS[place.level]);
  return { place, alias: place.name.startsWith(text) ? null : text, rank, weight };
}

function matchNames(query: string): Match[] {
  const matches: Match[] = [];
  for (const rankName of listQueryKeys(query).map(createRanker)) {
    for (const name of listPlaceNames()) {
      const rank = rankName(name);
      if (rank !== null) matches.push(createMatch(name, rank));
    }
  }
  return matches;
}

/** Matches a `key` whose last word is a province code: "mi", "monza mb". */
function matchProvinceCode(key: string): Match[] {
  const words = key.split(' ');
  const province = findPlaceByCode('province', words.pop() ?? '');
  if (!province) return [];
  if (words.length === 0) return [{ place: province, alias: null, rank: RANKS.provinceCode, weight: 0 }];
  return matchNames(words.join(' ')).filter(({ place }) => place.province === province.code);
}

/** Suggests places while the user types: exact names, then prefixes, then inner matches, each by population. */
export function searchPlaces(query: string, limit = 10): PlaceSuggestion[] {
  const key = normalizeText(query);
  if (key === '') return [];
  const matches = [...matchProvinceCode(key), ...matchNames(key)];
  matches.sort((left, right) => left.rank - right.rank || right.weight - left.weight);

  const suggestions = new Map<Place, PlaceSuggestion>();
  for (const { place, alias } of matches) {
    if (suggestions.size >= limit) break;
    if (!suggestions.has(place)) suggestions.set(place, { place, alias });
  }
  return [...suggestions.values()];
}
