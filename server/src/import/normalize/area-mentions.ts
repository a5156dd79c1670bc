import { parseArea } from './parse-numbers.ts';

/** After these words a number is a quantity, rather than a house or land registry number. */
const QUANTITY_START = String.raw`(?<=\b(?:di|circa|complessivi|mq\.?) )`;
const NUMBER = String.raw`${QUANTITY_START}\d{1,3}(?: \d{3})+(?:,\d+)?|\d{1,9}(?:[.,]\d{1,4}){0,3}`;
const UNIT = String.raw`(?:m\.?q|m²|m2|metri quadr(?:at)?i|ettari)`;
const QUALIFIER = String.raw`(?:(?:circa|commerciali|catastali|complessivi|totali|lordi) )?`;
const AREA_MENTION = new RegExp(
  [
    String.raw`${QUANTITY_START}(?:${NUMBER}) ?${UNIT}(?![a-z])`,
    // The lookahead keeps "sub 4 mq 80" from reading as 4 m².
    String.raw`(?<![\d/]|\d[-.,]|\d (?=\d{3}))(?:${NUMBER}) ?(?:${UNIT}|ha(?= ?(?:[.,;]|circa|$)))(?![a-z]|[.:]? ?${QUALIFIER}\d)`,
    String.raw`(?<![a-z])${UNIT}[.:]? ?${QUALIFIER}(?:${NUMBER})(?!\d|[.,]?\.\.\.|…)`,
    // "ha" is also a verb, so it needs decimals.
    String.raw`\bha\.? ?\d+(?:\.\d\d\.\d\d|(?<=(?:di|circa) ha\.? ?\d+),\d+)`,
  ].join('|'),
  'g',
);

/** What an area can belong to. */
const SUBJECT_PATTERNS = {
  unit: 'appartamento|alloggio|abitazione|attico|(?:mono|bi|tri|quadri)locale|villa|villetta|villino|casa|casale|rustico|negozio|locale commerciale|ufficio|capannone|opificio|laboratorio|albergo|(?<=^|proprietà di (?:un )?)(?:fabbricato|immobile) (?:commerciale|industriale|residenziale|di civile abitazione)|terratetto|studio professionale|unità (?:immobiliare|abitativa|residenziale|direzionale)',
  // In "alloggio in villa" the villa is the building.
  building:
    'fabbricato|edificio|palazzina|complesso|condominio|(?:in|nel|nella|(?:interno|parte|piano(?: [a-z]+)?) d(?:i|el|ella)) (?:un[ao]? )?(?:villa|villetta|villino|casa|casale|capannone|opificio|albergo|stabile|palazzo|residence)',
  land: '(?<!piano )terren[oi]|appezzament[oi]|fondo|seminativo|vigneto|uliveto|bosco|suolo|area|aree',
  garage: 'garage|box|autorimessa|post[oi] auto',
  cellar: 'cantin[ae]|soffitta',
  storage: 'magazzin[oi]|deposit[oi]',
  outdoor: 'giardin[oi]|corte|cortile|parco|piazzale|(?<!auto )scopert[oa]|pertinenz[a-z]+|resede|piscina',
  annex:
    'salone|sala|archivio|terrazz[a-z]+|veranda|portico|tettoia|sottotetto|soppalco|taverna|mansarda|uffici|accessori[a-z]*|vano',
  room: 'camer[ae]|cucina|soggiorno|bagn[oi]|wc|ingresso|disimpegno|corridoio|ripostiglio|balcon[ei]',
  // These words introduce another thing, whose name need not be known.
  other:
    '(?:con|(?<!(?:propriet[àa].?|usufrutto|intero|/[0-9]+) )su(?:l|lla)?|(?<!piena )ed?)(?! (?:una |la )?sup| [a-zù0-9]+ (?:piani|livelli))|oltre|più|nonché|(?<!lotto (?:è )?)(?:anness|dotat|complet|compres|compost|costituit|suddivis)[oaie]|comprendente',
};
export type Subject = keyof typeof SUBJECT_PATTERNS;
const SUBJECTS = Object.keys(SUBJECT_PATTERNS) as Subject[];
const SUBJECT_WORD = new RegExp(
  `\\b(?:${SUBJECTS.map((subject) => `(${SUBJECT_PATTERNS[subject]})`).join('|')})(?![a-z])`,
  'g',
);

const CLAUSE_BOUNDARY = /[,;]| [-–] |(?<=[a-z]{5}|^)\. |(?<= ed? (?:bagno|accessori|servizi)) (?=per )/;
/** A clause made only of these words measures what the text named before it. */
const MEASUREMENT_WORD =
  /^(?:per|il|la|in|di|del|della|dell|a|è|ha|una?|con|avente|tutto|pari|circa|ca?|sup|superficie|estensione|consistenza|(?:estes|complessiv|total|commercial|catastal|convenzional|lord|nett|util|calpestabil|arrotondat)[a-z]+)$/;
/** A clause that only says where the asset is, so that an area after it is the asset's. */
const LOCATION_CLAUSE = /^ ?(?:al|ai|in|nel|nella|(?:sit|situat|post|ubicat)[oa]|su \S+ (?:piani|livelli))\b/;
const UPPER_FLOOR = /^ ?al (?:piano )?(?:prim|second|terz|quart|quint|sest)o\b(?!.*(?:interrat|sott))/;
const ADDED_ASSET = / (?:ed?|oltre ad?|nonché|\+) (?:un[ao]? )?(?:altr[oa] )?((?:locale )?[a-z]+)/g;
const PARTIAL_MARKER =
  /ciascun|ognun|cadaun|per piano|di cui|abusiv|ampliament|edificabilità|realizza|volumetri|€|euro/;
const PARTIAL_SUFFIX =
  /^\.? (?:circa )?(?:ciascun|ognun|cadaun|per piano|l'un|e mezzo|e al (?:piano )?[a-z]+(?: piano)? di \d)/;

export interface Mention {
  index: number;
  area: number | null;
  /** What the text names between the previous area and this one, in order. */
  subjects: Subject[];
  /** The words from the last punctuation mark up to the area. */
  clause: string;
  /** True if the clause names only the lot, or names nothing. */
  canMeasureLot: boolean;
  /** True if the clause before says only where the asset is. */
  followsLocation: boolean;
  /** True if that place is above ground, where no garage or cellar is. */
  followsUpperFloor: boolean;
  isPartial: boolean;
}

function listSubjects(text: string): Subject[] {
  return [...text.matchAll(SUBJECT_WORD)].flatMap((match) => SUBJECTS.filter((_, index) => match[index + 1]));
}

export function isSurrounding(subject: Subject): boolean {
  return subject === 'building' || subject === 'other';
}

/** True if `text` adds an asset of the lot's own kind, as "Appartamento di 70 mq e negozio" does. */
export function addsAsset(text: string, lotSubject: Subject): boolean {
  return text.matchAll(ADDED_ASSET).some(([, name = '']) => listSubjects(name)[0] === lotSubject);
}

function isLocationClause(clause: string): boolean {
  return LOCATION_CLAUSE.test(clause) && listSubjects(clause).every(isSurrounding);
}

function canMeasureLot(clause: string, earlierText: string, lotSubject: Subject): boolean {
  const subjects = listSubjects(clause);
  if (subjects.length === 0) return (clause.match(/\p{L}+/gu) ?? []).every((word) => MEASUREMENT_WORD.test(word));
  // In "Capannone, ufficio di 40 mq" the office is a second asset. "L'appartamento" refers back to the first.
  const isSecondAsset = listSubjects(earlierText).includes(lotSubject) && !/^ ?(?:l['’]|il |la )/.test(clause);
  return (
    subjects.every((subject) => subject === lotSubject) &&
    !isSecondAsset &&
    !/(?<!superficie ?|lotto \w+ ?):/.test(clause)
  );
}

/** Returns every area in a lower-case description, with the words that tell what it measures. */
export function listMentions(text: string, lotSubject: Subject): Mention[] {
  let previousEnd = 0;
  return [...text.matchAll(AREA_MENTION)].map((match) => {
    const precedingText = text.slice(previousEnd, match.index);
    const clauses = precedingText.split(CLAUSE_BOUNDARY);
    const clause = clauses.pop() ?? '';
    const previousClause = clauses.at(-1) ?? '';
    const followsLocation = isLocationClause(previousClause);
    previousEnd = match.index + match[0].length;
    return {
      index: match.index,
      area: parseArea(match[0]),
      subjects: listSubjects(precedingText),
      clause,
      canMeasureLot: canMeasureLot(clause, clauses.join(), lotSubject),
      followsLocation,
      followsUpperFloor: followsLocation && UPPER_FLOOR.test(previousClause),
      isPartial: PARTIAL_MARKER.test(clause) || PARTIAL_SUFFIX.test(text.slice(previousEnd)),
    };
  });
}
