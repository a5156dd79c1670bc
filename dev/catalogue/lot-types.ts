import type { Subtype } from '@aste/domain/property';
import type { SceneName } from '../photos/scenes.ts';

interface LotType {
  /** Share of the market, in percent. */
  share: number;
  /** Median and sigma of the log-normal area, in m². */
  area: [median: number, sigma: number];
  /** Median appraisal in a mid-sized town of central Italy. */
  eurosPerM2: number;
  /** One of these is the first photo. */
  coverScenes: SceneName[];
  otherScenes: SceneName[];
}

const BLOCKS: SceneName[] = ['condominium', 'condominium', 'apartment-block', 'terraced-houses'];
const ROOMS: SceneName[] = ['living-room', 'kitchen', 'bedroom', 'floor-plan'];
const STORES: SceneName[] = ['storeroom', 'parcel-map'];

// prettier-ignore
export const LOT_TYPES = {
  apartment:     { share: 31,  area: [86, 0.34],   eurosPerM2: 1150, coverScenes: [...BLOCKS, 'living-room', 'kitchen'], otherScenes: ROOMS },
  house:         { share: 7,   area: [118, 0.3],   eurosPerM2: 850,  coverScenes: ['terraced-houses', 'country-house'], otherScenes: ROOMS },
  villa:         { share: 3.5, area: [205, 0.35],  eurosPerM2: 1350, coverScenes: ['villa'], otherScenes: ROOMS },
  rural_house:   { share: 2,   area: [170, 0.4],   eurosPerM2: 520,  coverScenes: ['country-house'], otherScenes: ['kitchen', 'orchard', 'parcel-map'] },
  garage:        { share: 6.5, area: [21, 0.3],    eurosPerM2: 680,  coverScenes: ['garage'], otherScenes: ['condominium'] },
  parking_space: { share: 2,   area: [13, 0.1],    eurosPerM2: 560,  coverScenes: ['garage'], otherScenes: ['condominium'] },
  cellar:        { share: 1,   area: [12, 0.4],    eurosPerM2: 380,  coverScenes: ['storeroom'], otherScenes: ['condominium'] },
  shop:          { share: 8,   area: [105, 0.65],  eurosPerM2: 1150, coverScenes: ['shop'], otherScenes: STORES },
  office:        { share: 4,   area: [110, 0.55],  eurosPerM2: 1050, coverScenes: ['office', 'condominium'], otherScenes: ['office', 'condominium'] },
  hotel:         { share: 1,   area: [1500, 0.9],  eurosPerM2: 950,  coverScenes: ['condominium', 'villa'], otherScenes: ['bedroom', 'living-room'] },
  storage:       { share: 5.8, area: [120, 0.8],   eurosPerM2: 380,  coverScenes: ['warehouse', 'storeroom'], otherScenes: STORES },
  sports_ground: { share: 0.2, area: [6000, 0.6],  eurosPerM2: 70,   coverScenes: ['parcel-map'], otherScenes: [] },
  farmland:      { share: 8,   area: [9000, 1.1],  eurosPerM2: 3,    coverScenes: ['land', 'orchard', 'orchard'], otherScenes: ['parcel-map'] },
  building_plot: { share: 4,   area: [1500, 0.85], eurosPerM2: 55,   coverScenes: ['land', 'parcel-map'], otherScenes: ['parcel-map'] },
  factory:       { share: 1.7, area: [1400, 0.85], eurosPerM2: 380,  coverScenes: ['warehouse'], otherScenes: ['office', ...STORES] },
  workshop:      { share: 1,   area: [260, 0.55],  eurosPerM2: 500,  coverScenes: ['warehouse'], otherScenes: STORES },
  farm_building: { share: 0.3, area: [450, 0.6],   eurosPerM2: 190,  coverScenes: ['country-house'], otherScenes: ['land', ...STORES] },
  building:      { share: 13,  area: [240, 0.7],   eurosPerM2: 380,  coverScenes: ['country-house', 'terraced-houses', 'condominium'], otherScenes: ['parcel-map'] },
} satisfies Partial<Record<Subtype, LotType>>;

export type DemoSubtype = keyof typeof LOT_TYPES;
