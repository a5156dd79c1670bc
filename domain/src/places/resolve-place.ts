import { normalizeText } from '../text.ts';
import type { Place, PlaceLevel, Town } from './place.ts';
import { findPlaceByCode } from './place-list.ts';
import { listPlaceNames, listQueryKeys, removeSpaces, type PlaceName } from './place-names.ts';

/** For a province code or a town's ISTAT code, the provinces that it was part of. Court files still name them. */
const FORMER_PROVINCES: Record<string, string[]> = {
  BI: ['VC'],
  BT: ['BA', 'FG'],
  CA: ['SU'],
  CI: ['SU', 'CA'],
  FM: ['AP'],
  KR: ['CZ'],
  LC: ['CO', 'BG'],
  LO: ['MI'],
  MB: ['MI'],
  OG: ['NU'],
  OT: ['SS', 'NU'],
  PO: ['FI'],
  RN: ['FC', 'PU'],
  VB: ['NO'],
  VS: ['SU', 'CA'],
  VV: ['CZ'],
  '030189': ['BL'], // Sappada
  '114045': ['SU', 'CA'], // Seulo
  '116023': ['SU'], // Seui
};

/** Keys are `normalizeText` of province names and codes that are no longer official. */
const OBSOLETE_PROVINCE_CODES = new Map([
  ['su', 'SU'],
  ['sud sardegna', 'SU'],
  ['fo', 'FC'],
  ['ps', 'PU'],
]);

const PROVINCE_PREFIX =
  /^(prov|provincia|provincia autonoma|citta metropolitana|libero consorzio comunale) (?!autonoma )((di|del|della|dell) )?/;
/** The province after a town's name: "Avegno (GE)", "Avegno (Genova)", "Avegno, GE" or "Avegno - GE". */
const PROVINCE_SUFFIX = /\(([^()]*)\)$|(?:, ?| - )([a-z]{2})$/i;
const FINAL_ACCENT = /([àèéìòù]|[aeiou]['’`])$/i;

let namesByCompactKey: Map<string, PlaceName[]> | undefined;

function indexNames(): Map<string, PlaceName[]> {
  const index = new Map<string, PlaceName[]>();
  for (const name of listPlaceNames()) index.set(name.compactKey, [...(index.get(name.compactKey) ?? []), name]);
  return index;
}

function findNames(level: PlaceLevel, text: string): PlaceName[] {
  const index = (namesByCompactKey ??= indexNames());
  const names = listQueryKeys(text).flatMap((key) => index.get(removeSpaces(key)) ?? []);
  return names.filter(({ place }) => place.level === level);
}

/** Also reads a name written in two languages, "Bolzano/Bozen", where both halves name the same place. */
function findBilingualNames(level: PlaceLevel, text: string): PlaceName[] {
  const names = findNames(level, text);
  if (names.length > 0) return names;
  const [first = [], ...others] = text.split(text.includes('/') ? '/' : '-').map((part) => findNames(level, part));
  return first.filter(({ place }) => others.every((other) => other.some((name) => name.place === place)));
}

function preferNames(names: PlaceName[], predicate: (name: PlaceName) => boolean): PlaceName[] {
  return names.some(predicate) ? names.filter(predicate) : names;
}

function selectPlaces(names: PlaceName[], text: string): Place[] {
  let candidates = preferNames(names, (name) => name.kind !== 'hamlet');
  candidates = preferNames(candidates, (name) => name.kind === 'official');
  // People omit accents but do not add them: "Paternò" is one town, and "Paterno" may be either.
  if (FINAL_ACCENT.test(text.trim())) candidates = preferNames(candidates, (name) => FINAL_ACCENT.test(name.text));
  return [...new Set(candidates.map((name) => name.place))];
}

/** Returns the places called `name`, ignoring case, accents and punctuation: none if unknown, several if ambiguous. */
export function findPlacesByName(level: PlaceLevel, name: string): Place[] {
  if (level === 'city') return findTowns({ name });
  const province = level === 'province' ? findPlaceByCode(level, name) : undefined;
  return province ? [province] : selectPlaces(findBilingualNames(level, name), name);
}

function findProvinceCode(text: string): string | undefined {
  const key = normalizeText(text.split(/[/(]/).find(Boolean) ?? '').replace(PROVINCE_PREFIX, '');
  return OBSOLETE_PROVINCE_CODES.get(key) ?? findPlacesByName('province', key)[0]?.code;
}

function isInProvince({ code, province }: Place, provinceCode: string | undefined): boolean {
  const formerProvinces = [...(FORMER_PROVINCES[province ?? ''] ?? []), ...(FORMER_PROVINCES[code] ?? [])];
  return provinceCode !== undefined && (provinceCode === province || formerProvinces.includes(provinceCode));
}

/**
 * Returns the towns that a listing's town and province can mean: none if unknown or contradictory, several if
 * ambiguous. `name` may carry its own province, as in "Avegno (GE)".
 */
export function findTowns(query: { name: string; province?: string | null }): Town[] {
  const fullName = query.name.trim();
  const suffix = PROVINCE_SUFFIX.exec(fullName);
  const name = fullName.slice(0, suffix?.index).replace(/^comune di\s+/i, '');

  let names = findBilingualNames('city', name);
  for (const text of [suffix?.[1] ?? suffix?.[2], query.province]) {
    if (!text || normalizeText(text) === '') continue;
    const provinceCode = findProvinceCode(text);
    names = names.filter(({ place }) => isInProvince(place, provinceCode));
  }
  return selectPlaces(names, name).filter((place) => place.level === 'city');
}
