import { SUBTYPE_CATEGORIES, type Subtype } from '@aste/domain/property';
import { endsWithEllipsis } from './cell-text.ts';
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
};
type Subject = keyof typeof SUBJECT_PATTERNS;
const SUBJECTS = Object.keys(SUBJECT_PATTERNS) as Subject[];
const SUBJECT_WORD = new RegExp(
  `\\b(?:${SUBJECTS.map((subject) => `(${SUBJECT_PATTERNS[subject]})`).join('|')})(?![a-z])`,
  'g',
);

const CLAUSE_BOUNDARY = /[,;]|(?<=[a-z]{5})\. /;
const TOTAL_MARKER = /complessiv|total[ei]|\b(?:il|in) tutto|commercial[ei]/;
/** Wording that sums up the lot, rather than continuing to describe the last thing named. */
const SUMMARY_CLAUSE = /^ ?(?:per |il tutto|in tutto|(?:la )?sup(?:\.|erficie) )/;
const PARTIAL_MARKER =
  /ciascun|ognun|cadaun|per piano|di cui|abusiv|ampliament|edificabilità|realizza|volumetri|€|euro/;
const MIN_UNIT_AREA_M2 = 12;
const MAX_APARTMENT_AREA_M2 = 1000;

interface Mention {
  area: number | null;
  /** What the text names between the previous area and this one, in order. */
  subjects: Subject[];
  /** The words from the last punctuation mark up to the area. */
  clause: string;
  isPartial: boolean;
}

function getLotSubject(subtype: Subtype | null): Subject {
  if (subtype === 'garage' || subtype === 'parking_space') return 'garage';
  if (subtype === 'building' || subtype === 'farm_building') return 'building';
  if (subtype === 'cellar' || subtype === 'storage') return subtype;
  return subtype && SUBTYPE_CATEGORIES[subtype] === 'land' ? 'land' : 'unit';
}

function listSubjects(text: string): Subject[] {
  return [...text.matchAll(SUBJECT_WORD)].flatMap((match) => SUBJECTS.filter((_, index) => match[index + 1]));
}

function listMentions(text: string): Mention[] {
  let previousEnd = 0;
  return [...text.matchAll(AREA_MENTION)].map((match) => {
    const precedingText = text.slice(previousEnd, match.index);
    const clause = precedingText.split(CLAUSE_BOUNDARY).at(-1) ?? '';
    previousEnd = match.index + match[0].length;
    const isPartial =
      PARTIAL_MARKER.test(clause) ||
      /^\.? (?:circa )?(?:ciascun|ognun|cadaun|per piano|l'un)/.test(text.slice(previousEnd));
    return { area: parseArea(match[0]), subjects: listSubjects(precedingText), clause, isPartial };
  });
}

function isLotTotal({ subjects, clause, isPartial }: Mention, lotSubject: Subject): boolean {
  if (isPartial || !TOTAL_MARKER.test(clause.replace('locale commerciale', ''))) return false;
  const lastSubject = subjects.at(-1) ?? lotSubject;
  if (lastSubject === lotSubject) return true;
  if (listSubjects(clause).length > 0 || !SUMMARY_CLAUSE.test(clause)) return false;
  // A total that follows a garden or plot may include it, unless it is the commercial area.
  return (lastSubject !== 'land' && lastSubject !== 'outdoor') || clause.includes('commercial');
}

function findLotMention(mentions: Mention[], lotSubject: Subject, isTruncated: boolean): Mention | undefined {
  const totals = mentions.filter((mention) => isLotTotal(mention, lotSubject));
  const [candidate] = totals.length > 0 ? totals : mentions;
  if (!candidate || totals.some((total) => total.area !== candidate.area)) return undefined;

  const siblings = mentions.filter(
    ({ area, subjects }) => area !== candidate.area && (subjects.at(-1) ?? lotSubject) === lotSubject,
  );
  if (totals.length > 0) {
    const coversSiblings = siblings.every(
      (sibling) =>
        (sibling.area ?? 0) < (candidate.area ?? 0) &&
        (sibling.isPartial || sibling.subjects.length === 0 || mentions.indexOf(sibling) < mentions.indexOf(candidate)),
    );
    return coversSiblings ? candidate : undefined;
  }
  // With no total, the first area counts only if it is the main asset's, and nothing else of that kind has one.
  const namesOnlyLot = candidate.subjects.length > 0 && candidate.subjects.every((subject) => subject === lotSubject);
  const isComponent = /compost|costituit|suddivis|:/.test(candidate.clause.replace(/superficie ?:/, ''));
  return namesOnlyLot && !isComponent && !candidate.isPartial && !isTruncated && siblings.length === 0
    ? candidate
    : undefined;
}

/** Returns the area that a description states for the whole lot. In doubt it returns null. */
export function extractArea(description: string, subtype: Subtype | null): number | null {
  const lotSubject = getLotSubject(subtype);
  const mentions = listMentions(description.toLowerCase().replaceAll('\n', '; '));
  const area = findLotMention(mentions, lotSubject, endsWithEllipsis(description))?.area;
  if (!area || (lotSubject === 'unit' && area < MIN_UNIT_AREA_M2)) return null;
  return subtype === 'apartment' && area > MAX_APARTMENT_AREA_M2 ? null : area;
}
