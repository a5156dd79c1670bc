import { formatNumber } from '@aste/domain/numbers';
import type { Occupancy, RightSold } from '@aste/domain/property';
import type { Random } from '../random.ts';
import { LOT_PHRASES } from './lot-phrases.ts';
import type { DemoSubtype } from './lot-types.ts';

export interface LotFacts {
  subtype: DemoSubtype;
  city: string;
  area_m2: number | null;
  rooms: number | null;
  occupancy: Occupancy | null;
  right_sold: RightSold | null;
}

const APARTMENT_NAMES = ['Monolocale', 'Bilocale', 'Trilocale', 'Quadrilocale'];
const BEDROOM_PHRASES = ['una camera', 'due camere', 'tre camere', 'quattro camere', 'cinque camere', 'sei camere'];
export const MAX_ROOM_COUNT = BEDROOM_PHRASES.length + 1;

const RIGHT_PHRASES: Record<RightSold, string> = {
  whole: '{Piena proprietà di|Intera proprietà di|Si vende la piena proprietà di}',
  share: 'Quota indivisa di {1/2|1/3|1/4} di',
  bare_ownership: 'Nuda proprietà di',
  usufruct: 'Diritto di usufrutto su',
  surface_right: 'Proprietà superficiaria di',
};

const OCCUPANCY_PHRASES: Record<Occupancy, string> = {
  vacant: "{L'immobile è libero|Al sopralluogo il bene risultava libero}.",
  being_vacated: "L'immobile è in corso di liberazione.",
  occupied: "{L'immobile è occupato con contratto opponibile alla procedura|Il bene risulta occupato}.",
  occupied_without_title: "L'immobile è occupato senza titolo.",
};

/** Replaces each "{a|b}" in `template` with one of its alternatives, innermost first. */
function expandTemplate(random: Random, template: string): string {
  const text = template.replace(/\{([^{}]*)\}/g, (_match, choices: string) => random.pickItem(choices.split('|')));
  return text.includes('{') ? expandTemplate(random, text) : text;
}

function describeRooms(roomCount: number): string {
  if (roomCount === 1) return 'Si compone di un unico ambiente con angolo cottura e bagno.';
  const livingArea = '{ingresso, soggiorno, cucina|soggiorno con angolo cottura|sala, cucina abitabile, ripostiglio}';
  return `{Si compone di|Comprende} ${livingArea}, ${BEDROOM_PHRASES[roomCount - 2]} e ${roomCount > 3 ? 'due bagni' : 'bagno'}.`;
}

/** Writes an Italian title and description that state `facts` and leave out those that are unknown. */
export function describeLot(random: Random, facts: LotFacts): { title: string; description: string } {
  const { subtype, city, area_m2, rooms, occupancy, right_sold } = facts;
  const { names, features, settings, details } = LOT_PHRASES[subtype];
  const nameByRooms = subtype === 'apartment' && rooms && random.nextBoolean(0.6) ? APARTMENT_NAMES[rooms - 1] : null;
  const title = expandTemplate(random, `${nameByRooms ?? names} ${features}`);

  const subject = right_sold ? `${RIGHT_PHRASES[right_sold]} ${title.toLowerCase()}` : title;
  const area = area_m2 ? `, {di circa|della superficie di|per complessivi} ${formatNumber(area_m2, 'it')} mq` : '';
  const sentences = [
    `${subject}, ${settings}${area}.`,
    rooms && describeRooms(rooms),
    ...details.filter(() => random.nextBoolean(0.75)),
    occupancy && OCCUPANCY_PHRASES[occupancy],
    `{Il bene è censito al catasto di|Dati catastali: Comune di} ${city}, foglio ${random.nextInteger(1, 90)}, {particella|mappale} ${random.nextInteger(10, 1900)}.`,
  ];
  return { title, description: expandTemplate(random, sentences.filter(Boolean).join(' ')) };
}
