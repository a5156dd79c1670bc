import { parseArea } from './parse-numbers.ts';

const NUMBER = String.raw`\d{1,3}(?: \d{3})+(?:,\d+)?|\d{1,9}(?:[.,]\d{1,4}){0,3}`;
const UNIT = String.raw`(?:m\.?q|m²|m2|metri quadr(?:at)?i|ettari)`;
const AREA_MENTION = new RegExp(
  [
    // The lookahead keeps "sub 4 mq 80" from reading as 4 m².
    String.raw`(?<![\d/]|\d[.,])(?:${NUMBER}) ?(?:${UNIT}|ha(?= ?(?:[.,;]|circa|$)))(?![a-z]|\.? ?(?:circa )?\d)`,
    String.raw`(?<![a-z])${UNIT}\.? ?(?:circa )?(?:${NUMBER})(?!\d|[.,]?\.\.\.|…)`,
    // "ha" is also a verb, so it needs decimals.
    String.raw`\bha\.? ?\d+(?:\.\d\d\.\d\d|(?<=(?:di|circa) ha\.? ?\d+),\d+)`,
  ].join('|'),
  'g',
);

/** What an area can belong to. */
const SUBJECT_PATTERNS = {
  unit: 'appartamento|alloggio|abitazione|attico|(?:mono|bi|tri|quadri)locale|villa|villetta|villino|casa|casale|rustico|negozio|locale commerciale|ufficio|capannone|opificio|laboratorio|albergo|unità immobiliare',
  building: 'fabbricato|edificio|palazzina|complesso|condominio',
  land: '(?<!piano )terren[oi]|appezzament[oi]|fondo|seminativo|vigneto|uliveto|bosco|suolo|area|aree',
  garage: 'garage|box|autorimessa|post[oi] auto',
  cellar: 'cantin[ae]|soffitta',
  storage: 'magazzin[oi]|deposit[oi]',
  outdoor: 'giardin[oi]|corte|cortile|parco|piazzale|scopert[oa]|pertinenz[a-z]+|resede|piscina',
  room: 'camer[ae]|cucina|soggiorno|salone|sala|bagn[oi]|wc|ingresso|ripostiglio|archivio|balcon[ei]|terrazz[a-z]+|veranda|portico|tettoia|sottotetto|soppalco|taverna|mansarda|uffici|accessori[a-z]*|vano',
  // These words introduce another thing, whose name need not be known.
  other:
    '(?:con|su|sul|sulla|ed?)(?! (?:una |la )?sup)|oltre|più|nonché|(?:anness|dotat|complet|compres|compost|costituit|suddivis)[oaie]|comprendente',
};
export type Subject = keyof typeof SUBJECT_PATTERNS;
const SUBJECTS = Object.keys(SUBJECT_PATTERNS) as Subject[];
const SUBJECT_WORD = new RegExp(
  `\\b(?:${SUBJECTS.map((subject) => `(${SUBJECT_PATTERNS[subject]})`).join('|')})(?![a-z])`,
  'g',
);

const CLAUSE_BOUNDARY = /[,;]| [-–] |(?<=[a-z]{5}|^)\. /;
/** A clause made only of these words measures what the text named before it. */
const MEASUREMENT_WORD =
  /^(?:per|il|la|in|di|del|della|dell|a|è|ha|una?|con|avente|tutto|pari|circa|ca?|sup|superficie|estensione|consistenza|(?:estes|complessiv|total|commercial|catastal|convenzional|lord|nett|util|calpestabil|arrotondat)[a-z]+)$/;
/** A clause that only says where the asset is, so that an area after it is the asset's. */
const LOCATION_CLAUSE = /^ ?(?:al|ai|in|nel|nella|(?:sit|situat|post|ubicat)[oa]|su \S+ (?:piani|livelli))\b/;
const PARTIAL_MARKER =
  /ciascun|ognun|cadaun|per piano|di cui|abusiv|ampliament|edificabilità|realizza|volumetri|€|euro/;
const PARTIAL_SUFFIX = /^\.? (?:circa )?(?:ciascun|ognun|cadaun|per piano|l'un)/;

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
  isPartial: boolean;
}

function listSubjects(text: string): Subject[] {
  return [...text.matchAll(SUBJECT_WORD)].flatMap((match) => SUBJECTS.filter((_, index) => match[index + 1]));
}

export function isSurrounding(subject: Subject): boolean {
  return subject === 'building' || subject === 'other';
}

function isLocationClause(clause: string): boolean {
  return LOCATION_CLAUSE.test(clause) && listSubjects(clause).every(isSurrounding);
}

function canMeasureLot(clause: string, earlierText: string, lotSubject: Subject): boolean {
  const subjects = listSubjects(clause);
  if (subjects.length === 0) return (clause.match(/\p{L}+/gu) ?? []).every((word) => MEASUREMENT_WORD.test(word));
  // In "Capannone, ufficio di 40 mq" the office is a second asset. "L'appartamento" refers back to the first.
  const isSecondAsset = listSubjects(earlierText).includes(lotSubject) && !/^ ?(?:l['’]|il |la )/.test(clause);
  return subjects.every((subject) => subject === lotSubject) && !isSecondAsset && !/(?<!superficie) ?:/.test(clause);
}

/** Returns every area in a lower-case description, with the words that tell what it measures. */
export function listMentions(text: string, lotSubject: Subject): Mention[] {
  let previousEnd = 0;
  return [...text.matchAll(AREA_MENTION)].map((match) => {
    const precedingText = text.slice(previousEnd, match.index);
    const clauses = precedingText.split(CLAUSE_BOUNDARY);
    const clause = clauses.pop() ?? '';
    previousEnd = match.index + match[0].length;
    return {
      index: match.index,
      area: parseArea(match[0]),
      subjects: listSubjects(precedingText),
      clause,
      canMeasureLot: canMeasureLot(clause, clauses.join(), lotSubject),
      followsLocation: isLocationClause(clauses.at(-1) ?? ''),
      isPartial: PARTIAL_MARKER.test(clause) || PARTIAL_SUFFIX.test(text.slice(previousEnd)),
    };
  });
}
