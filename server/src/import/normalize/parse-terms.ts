import {
  OCCUPANCIES,
  type AuctionDocument,
  type AuctionStatus,
  type Category,
  type Occupancy,
  type SaleMode,
  type SaleType,
} from '@aste/domain/property';
import { normalizeText } from '@aste/domain/text';
import { memoize } from '../memoize.ts';
import { getCellText } from './cell-text.ts';

/** Creates a parser that returns the first value whose pattern matches `normalizeText` of the text. */
export function createTermParser<Value extends string>(
  patterns: [Value | null, RegExp][],
): (text: string) => Value | null {
  return memoize((text) => {
    const words = normalizeText(text);
    return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
  });
}

export const parseCategory = createTermParser<Category>([
  ['residential', /^(immobil[ei] |uso )?(residen[zt]ial|abitativ)/],
  ['commercial', /^(immobil[ei] |uso )?commercial/],
  ['industrial', /^(immobil[ei] |uso )?industrial/],
  ['land', /^(land|terren[oi])$/],
]);

const parseOneOccupancy = createTermParser<Occupancy>([
  ['being_vacated', /^incor$|liberazione|being vacated/],
  ['occupied_without_title', /^occst$|senza (alcun )?titolo|sine titulo|without title/],
  [
    'vacant',
    /^(immobile )?(liber[oai]?( da persone.*| e disponibile| subito)?|non (risulta )?occupat[oa]|disabitat[oa]|vacant|free|unoccupied|not occupied)$/,
  ],
  [
    'occupied',
    /(?<!\bnon (\w+ )?)\b(occup(at[oaie]|ied)?|locat[oa]|affittat[oa]|abitat[oa]|rented|tenanted)\b|^non libero$/,
  ],
]);

/** A lot with several assets is as hard to take over as its most occupied one. */
export function parseOccupancy(text: string, cell?: unknown): Occupancy | null {
  const occupancies = (Array.isArray(cell) ? cell.map(getCellText) : [text]).map(parseOneOccupancy);
  return OCCUPANCIES.findLast((occupancy) => occupancies.includes(occupancy)) ?? null;
}

export const parseStatus = createTermParser<AuctionStatus>([
  ['deserted', /^asdes$|desert|non (aggiudicat|vendut)|invendut|nessuna offerta|no (offers|bids)|unsold|not sold/],
  // Any other negation, such as "non ancora aggiudicato", states no outcome.
  [null, /\bno[nt]\b/],
  ['suspended', /^sospe$|sospes|suspended|rinviat|postponed/],
  ['withdrawn', /revocat|ritirat|annullat|estint|withdrawn|cancell?(ed|at)/],
  ['sold', /^aggiu$|aggiudicat|vendut|\bsold\b|awarded/],
  [
    'scheduled',
    /scheduled|upcoming|^(active|open)$|programma|^(asta |vendita )?(attiv[oa]|apert[oa]|fissat[oa]|pubblicat[oa]|in (corso|vendita|asta))$/,
  ],
]);

export const parseSaleType = createTermParser<SaleType>([
  ['sealed_offers', /^senin$|senza incanto|sealed/],
  ['open_bidding', /^(conin|incanto)$|(con|all) incanto|open bidding/],
  ['competitive', /^compe$|competitiv/],
]);

export const parseSaleMode = createTermParser<SaleMode>([
  ['mixed', /^vendmis$|\bmista|mixed|online and in person/],
  ['timed_online', /^vendas$|asincron|timed/],
  ['live_online', /^vendtel$|\bsincron|live online/],
  ['in_person', /^vendpdo$|presso il venditore|in presenza|in person|analogica|cartacea|tradizionale/],
]);

export const parseDocumentKind = createTermParser<AuctionDocument['kind']>([
  ['notice', /^avend$|avviso|notice/],
  ['appraisal', /\bperiz|stima|appraisal/],
  ['order', /\b(ordin|provv)|order/],
  ['floor_plan', /\bplani|floor plan/],
]);
