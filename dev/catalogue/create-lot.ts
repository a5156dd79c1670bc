import { SUBTYPE_CATEGORIES, type Category } from '@aste/domain/property';
import { getPhotoPath, VARIANT_COUNT } from '../photos/scenes.ts';
import type { Random, Weighted } from '../random.ts';
import { describeLot, MAX_ROOM_COUNT, type LotFacts } from './describe-lot.ts';
import type { Location } from './locations.ts';
import { LOT_TYPES, type DemoSubtype } from './lot-types.ts';

export interface LotColumns extends LotFacts {
  title: string;
  description: string;
  category: Category | null;
  appraised_value_eur: number | null;
  photos: string[];
}

const SUBTYPE_SHARES: Weighted<DemoSubtype> = Object.entries(LOT_TYPES).map(([subtype, { share }]) => [
  subtype as DemoSubtype,
  share,
]);
const HOME_SUBTYPES: DemoSubtype[] = ['apartment', 'house', 'villa', 'rural_house'];
const M2_PER_ROOM = 27;

function pickPhotos(random: Random, subtype: DemoSubtype): string[] {
  if (random.nextBoolean(0.08)) return [];
  const { coverScenes, otherScenes } = LOT_TYPES[subtype];
  const scenes = new Set([random.pickItem(coverScenes), ...otherScenes.filter(() => random.nextBoolean(0.85))]);
  return Array.from(scenes, (scene) => getPhotoPath(scene, random.nextInteger(0, VARIANT_COUNT - 1)));
}

/** Returns a lot's columns, and its appraisal, which the columns may leave unknown. */
export function createLot(random: Random, { town, priceFactor }: Location): { columns: LotColumns; appraisal: number } {
  const subtype = random.pickWeighted(SUBTYPE_SHARES);
  const { area, eurosPerM2 } = LOT_TYPES[subtype];
  const areaM2 = Math.round(random.nextLogNormal(...area));
  const roomCount = Math.min(MAX_ROOM_COUNT, Math.max(1, Math.round(areaM2 / M2_PER_ROOM)));
  const facts: LotFacts = {
    subtype,
    city: town.name,
    area_m2: random.nextBoolean(0.8) ? areaM2 : null,
    rooms: HOME_SUBTYPES.includes(subtype) && random.nextBoolean(0.85) ? roomCount : null,
    occupancy: random.pickWeighted([
      ['vacant', 42],
      ['occupied', 22],
      ['being_vacated', 8],
      ['occupied_without_title', 6],
      [null, 22],
    ]),
    right_sold: random.pickWeighted([
      ['whole', 86],
      ['share', 5],
      ['bare_ownership', 2],
      ['usufruct', 0.5],
      ['surface_right', 0.5],
      [null, 6],
    ]),
  };

  const rightFactor = facts.right_sold === null || facts.right_sold === 'whole' ? 1 : 0.5;
  const appraisal = Math.ceil(
    Number((areaM2 * random.nextLogNormal(eurosPerM2, 0.3) * priceFactor * rightFactor).toPrecision(3)),
  );
  const columns = {
    ...facts,
    ...describeLot(random, facts),
    category: SUBTYPE_CATEGORIES[subtype],
    appraised_value_eur: random.nextBoolean(0.7) ? appraisal : null,
    photos: pickPhotos(random, subtype),
  };
  return { columns, appraisal };
}
