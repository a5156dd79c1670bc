import { SUBTYPE_CATEGORIES, SUBTYPES, type Category, type Subtype } from '@aste/domain/property';
import { normalizeText } from '@aste/domain/text';
import { memoize } from '../memoize.ts';
import { getCellText } from './cell-text.ts';

/** Words and cadastral classes for each subtype. Where two match at the same position, the first listed wins. */
const SUBTYPE_PATTERNS: [Subtype, RegExp][] = [
  [
    'rural_house',
    /\b(abitazion[ei] (di )?(tipo )?rur|casa (rurale|colonica)|casale\b|cascina|rustico|masseria|farmhouse)|^a ?0?6\b/,
  ],
  ['villa', /\b(abitazion[ei] in vill|vill(a|e|ino|ini|etta|ette)\b)|^a ?0?[78]\b/],
  ['apartment', /\b(appartament|alloggi|attico|mansarda|(mono|bi|tri|quadri)local|flat\b|apartment)/],
  [
    'house',
    /\b((casa|abitazione) (indipendente|singola|a schiera|[a-z]+familiare)|terratetto|(detached |terraced )?house)/,
  ],
  ['dwelling', /\b(abitazion|abitativ[ao]|casa\b(?! di (cura|riposo))|castelli|home\b)|^a ?(0?[1-59]|11)\b/],
  ['parking_space', /\b(post[oi] (auto|moto|macchina)|parcheggi|parking)/],
  ['garage', /\b(garage|box\b|autorimess|stalle scuderie|rimess[ae])|^c ?0?6\b/],
  ['cellar', /\b(cantin[ae]|soffitta|cellar)/],
  ['shop', /\b(negoz|botteg|(local|fabbricat)[eio] commercial|ristorant|shop|retail)|^(c ?0?1|d ?0?8)\b/],
  ['office', /\b(uffici|studio professionale|office)|^a ?10\b/],
  ['hotel', /\b(alberg|pension[ei]|hotel|struttura ricettiva)|^d ?0?2\b/],
  ['storage', /\b(magazzin|deposit[oi]|warehouse)|^c ?0?2\b/],
  ['sports_ground', /\b((impiant|centr|camp)[oi] sportiv|palestra)|^(c ?0?4|d ?0?6)\b/],
  ['building_plot', /\b(terren[oi]|lott[oi]|are[ae]|suol[oi]) (edificabil|fabbricabil|edificatori)/],
  ['farmland', /\b((terren|fond)[oi] (agricol|rustic)|seminativ|vignet|[uo]livet|fruttet|agricultural land)/],
  ['land', /(?<!piano )\b(terren[oi]|appezzament|land\b|plot\b)/],
  [
    'factory',
    /\b(opifici|capannon|stabiliment|fabbricat[oi] (industrial|costruiti per esigenze ind)|industrial building)|^d ?0?[17]\b/,
  ],
  ['workshop', /\b(laborator|officin[ae])|^c ?0?3\b/],
  ['farm_building', /\b(fabbricat[oi] agricol|stalla|fienile)|^d ?10\b/],
  ['building', /\b(fabbricat[oi]|edifici|palazz(o|ina)|building)/],
];

/** A lot is named after an asset of rank 0 if it has one: a home with a garage and a plot is a home. */
const ACCESSORY_RANKS: Partial<Record<Subtype, number>> = {
  building: 1,
  farm_building: 1,
  storage: 2,
  garage: 3,
  parking_space: 4,
  cellar: 4,
  building_plot: 5,
  farmland: 5,
  land: 5,
};

/** Words that precede the asset in a title or description: "Lotto 2: piena proprietà per 1/1 di un locale ad uso". */
const PREAMBLE =
  /^(?:(?:\d+|lotto|unico|n|vendita|si vende|si tratta|trattasi|(?:compost|costituit)o da|diritt[oi]|quota|indivisa|piena|nuda|inter[oa]|esclusiva|proprieta|superficiaria|usufrutto|pari ad?|per|ed?|di|del|della|dell|su|sul|sull|il|la|l|un[ao]?|porzione|civile|fabbricato(?= (?:di civile|(?:ad )?uso|destinato|adibito))|immobile|unita|immobiliare|locale(?! commerciale)|(?:ad? )?(?:uso|destinazione)|(?:adibit|destinat)[oa] ad?) )*/;
/** What follows these words is a place or an accessory: "Immobile a Villa Literno", "Lotto con box". */
const COMPLEMENT = /\b(?:a|ad|al|in|nel|con|via|with|comune|localita|sit[oa])\b(?! schiera)/;
const MAX_ASSET_WORD_COUNT = 3;
const OPENING_LENGTH = 200;

function getAccessoryRank(subtype: Subtype | null): number {
  return subtype === null ? 1 : (ACCESSORY_RANKS[subtype] ?? 0);
}

/** Returns the subtype of the asset that `text` names first. */
export const parseSubtype = memoize((text): Subtype | null => {
  const words = normalizeText(text);
  const apiValue = SUBTYPES.find((subtype) => subtype.replace('_', ' ') === words);
  if (apiValue) return apiValue;
  const matches = SUBTYPE_PATTERNS.map(([subtype, pattern]) => ({ subtype, index: words.search(pattern) }));
  return (
    matches.filter(({ index }) => index >= 0).sort((first, second) => first.index - second.index)[0]?.subtype ?? null
  );
});

/** Returns the subtype of the asset that a title or description opens with, for a lot in `city`. */
export function extractSubtype(text: string, city: string): Subtype | null {
  // The name of a town, such as Casale Monferrato, is not an asset.
  const words = ` ${normalizeText(text.slice(0, OPENING_LENGTH))} `
    .replaceAll(` ${normalizeText(city)} `, ' ')
    .trim()
    .replace(PREAMBLE, '');
  const [asset = ''] = words.split(COMPLEMENT, 1);
  const subtype = parseSubtype(asset.split(' ', MAX_ASSET_WORD_COUNT).join(' '));
  if (subtype === null || getAccessoryRank(subtype) === 0) return subtype;
  // "Terreno con sovrastante villa" is not a plot.
  const namesMainAsset = SUBTYPE_PATTERNS.some(
    ([other, pattern]) => getAccessoryRank(other) === 0 && pattern.test(words),
  );
  return namesMainAsset ? null : subtype;
}

/** Returns the subtype of the main asset in a cell that lists one or several, preferring those of the lot's category. */
export function parseMainSubtype(cell: unknown, category: Category | null): Subtype | null {
  if (!Array.isArray(cell)) return parseSubtype(getCellText(cell));
  const subtypes = cell
    .map((asset) => parseSubtype(getCellText(asset)))
    .sort((first, second) => getAccessoryRank(first) - getAccessoryRank(second));
  const [mainSubtype = null] = subtypes;
  const mainSubtypes = subtypes.filter((subtype) => getAccessoryRank(subtype) === getAccessoryRank(mainSubtype));
  return mainSubtypes.find((subtype) => subtype && SUBTYPE_CATEGORIES[subtype] === category) ?? mainSubtype;
}

/** Returns the main asset, unless several tie: neither the area of one of two flats nor a sum with a plot is the lot's. */
export function findOnlyMainAsset<Asset>(assets: Asset[], getType: (asset: Asset) => unknown): Asset | undefined {
  const assetsByRank = Map.groupBy(assets, (asset) => getAccessoryRank(parseSubtype(getCellText(getType(asset)))));
  const mainAssets = assetsByRank.get(Math.min(...assetsByRank.keys()));
  return mainAssets?.length === 1 ? mainAssets[0] : undefined;
}
