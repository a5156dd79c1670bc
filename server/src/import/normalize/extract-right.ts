import type { RightSold } from '@aste/domain/property';
import { parseDecimal } from './parse-numbers.ts';
import { createTermParser } from './parse-terms.ts';

const OWNERSHIP = "propriet[àa]['’]?";
const FRACTION = String.raw`(?<![\d/])\d{1,6}(?:[.,]\d{1,3})? ?/ ?\d{1,6}(?:\.\d{3})?(?![\d/])|\d{1,3}(?:,\d+)? ?%|(?:un|due|tre|quattro|cinque) (?:mezz|terz|quart|quint|sest|settim|ottav|non|decim|[a-z]+esim)[oi]|met[àa](?![a-z])`;
/** A fraction is a share only beside words of ownership: "Via Verdi 1/3" is an address. */
const SHARE = new RegExp(
  String.raw`(?:\bquot[ae]|${OWNERSHIP}|usufrutto|diritti|in ragione|\bper(?= \d+/))[ ,:(]+(?:(?:indivis[ae]|ideale|complessiva|pari|a|ad|al|alla|di|del|della|dei|per|la|il|i|limitatamente|nella|misura) ){0,4}(${FRACTION})` +
    String.raw`|(${FRACTION}) (?:indivis[oai]|(?=(?:(?:di|della|del diritto di|dell['’]) ?)?(?:(?:piena|nuda|intera) )?propriet))` +
    String.raw`|(?:^(?:lotto \w+ ?[-–:.] )?(?:vendita d(?:i|el|ei) )?|\bquot[ae] [^.;\d]{0,40}?)(${FRACTION})|(?<!com)${OWNERSHIP} pro.quota|\bquot[ae] indivis[ae]|\bquota (?=di (?:com|piena |nuda )?propriet[àa]['’]? (?:di|su|del)[a-z]* \D)`,
  'g',
);
const RIGHT_PATTERNS: [RightSold, RegExp][] = [
  [
    'whole',
    new RegExp(
      `(?:piena|intera)(?: ed? [a-z]+)? ${OWNERSHIP}(?!['’]? superficiaria)|(?<!nuda )${OWNERSHIP} (?:piena|per l['’]intero)`,
      'g',
    ),
  ],
  ['bare_ownership', /nuda propriet/g],
  ['usufruct', /usufrutto/g],
  ['surface_right', new RegExp(`diritto di superficie|${OWNERSHIP} superficiaria`, 'g')],
];
const ANY_RIGHT = /propriet|quot[ae]|usufrutto|diritt|indivis|\d ?\/ ?\d+ d|% d(?:i un|el)/;

/** A right over an accessory or over common parts says nothing of the right over the lot. */
const ACCESSORY_BEFORE =
  /\b(?:oltre|nonch[eé]|unitamente|compres[aoe]|con|annessa|relativa|proporzionale|millesimi)['’]? (?:(?:a|al|alla|la|il|una|della|quota|di|diritto) ){0,4}$/;
const ACCESSORY_AFTER =
  /^[ )]*(?:(?:su|sul|sull[ae]?|sugli|del|dell[ae]?|degli|di|una?|piena|indivis[ao]|(?:com)?propriet[àa])['’ ]+){0,6}(?:millesim|parti comuni|enti comuni|corte|cortile|strad|area (?:comune|urbana)|vano scal|passaggio|bene comune)/;
/** A later item of a list that concerns only a garage or cellar: "Alloggio; quota di 1/8 di posto auto". */
const LISTED_ACCESSORY = /^[;+] [^.;,]{0,40}\d d(?:i|el|ella) (?:una? )?(?:post[oi] auto|garage|box|cantina)/;
const COMMON_PARTS = /comuni|condomin|millesim|corte|cortile|strad/;
const ENCUMBRANCE =
  /\b(?:grava|riserva|soggett)[^.;]{0,30}usufrutto|usufrutto[^.;]{0,30}(?:favore|estint|cancella|rinunci)/;
const OTHER_LIMITED_RIGHT = /enfiteu|livellari|diritto d(?:i |['’])abitazione/;
/** A fraction further than this from "piena proprietà" may be of another asset. */
const MAX_QUALIFIER_DISTANCE = 45;

interface Mention {
  right: RightSold;
  index: number;
  fraction: number | null;
}

/** Returns the value of "1/6" or "50%", or null for other text. */
function parseFraction(text: string): number | null {
  const [, numerator, denominator = '100'] =
    /^(\d+(?:[.,]\d+)?) ?(?:\/ ?(\d+)|%)$/.exec(text.replace(/\.(?=\d{3})/g, '')) ?? [];
  return numerator === undefined ? null : Number(numerator.replace(',', '.')) / Number(denominator);
}

function listMentions(text: string): Mention[] {
  return [...RIGHT_PATTERNS, ['share', SHARE] as const].flatMap(([right, pattern]) =>
    [...text.matchAll(pattern)]
      .filter((match) => !ACCESSORY_BEFORE.test(text.slice(Math.max(0, match.index - 50), match.index)))
      .filter((match) => !COMMON_PARTS.test(match[0]))
      .filter((match) => !ACCESSORY_AFTER.test(text.slice(match.index + match[0].length)))
      .map((match) => ({ right, index: match.index, fraction: parseFraction(match[1] ?? match[2] ?? match[3] ?? '') })),
  );
}

/** Returns the right that a description says is sold. Where it names several that disagree, it returns null. */
export function extractRight(description: string): RightSold | null {
  const text = description.toLowerCase().replace(/[¼-¾⅐-⅞]/g, (glyph) => glyph.normalize('NFKC').replace('⁄', '/'));
  if (!ANY_RIGHT.test(text)) return null;
  const mentions = listMentions(text);
  const findMention = (right: RightSold): Mention | undefined => mentions.find((mention) => mention.right === right);
  const shares = mentions.filter(({ right, fraction }) => right === 'share' && (fraction ?? 0) < 1);
  const fullShare = mentions.find(({ fraction }) => fraction === 1);
  const whole = findMention('whole') ?? fullShare;

  if (shares.length > 0) {
    // Two debtors who own half each sell the whole.
    const mayAddUp =
      /ciascun|cadaun/.test(text) || shares.reduce((sum, { fraction }) => sum + (fraction ?? 0), 0) > 0.999;
    const qualifiesLot = shares.some(({ index }) => {
      const isOfAnotherAsset =
        / ed? (?:la |una )?$/.test(text.slice(0, index)) || LISTED_ACCESSORY.test(text.slice(Math.max(0, index - 2)));
      return !isOfAnotherAsset && (!whole || Math.abs(index - whole.index) <= MAX_QUALIFIER_DISTANCE);
    });
    return qualifiesLot && !mayAddUp && !fullShare ? 'share' : null;
  }
  const isEncumbered = ENCUMBRANCE.test(text);
  const [limitedRight, otherRight] = (['bare_ownership', 'usufruct', 'surface_right'] as const).filter(
    (right) => findMention(right) && !(right === 'usufruct' && isEncumbered),
  );
  if (limitedRight) return otherRight || findMention('whole') ? null : limitedRight;
  return whole && !isEncumbered && !OTHER_LIMITED_RIGHT.test(text) ? 'whole' : null;
}

const parseRightName = createTermParser<RightSold>([
  ['whole', /^(whole|(whole|full) ownership|(diritto di )?proprieta|piena|inter[oa])$/],
  ['share', /^((a )?share( only)?|(solo una |pro )?quota( di proprieta)?|comproprieta)$/],
  ['bare_ownership', /^(bare ownership|nuda)$/],
  ['usufruct', /^usufruct$/],
  ['surface_right', /^(surface right|superficie)$/],
]);

/** Parses a cell that holds only a fraction, such as "1/2" or "100%". */
export function parseShare(text: string): 'whole' | 'share' | null {
  // A spreadsheet stores 50% as 0.5.
  const fraction = parseFraction(text) ?? parseDecimal(text);
  if (!fraction || fraction < 0 || fraction > 1) return null;
  return fraction === 1 ? 'whole' : 'share';
}

export function parseRight(text: string): RightSold | null {
  return parseRightName(text) ?? extractRight(text);
}
