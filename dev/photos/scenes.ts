import { readFileSync } from 'node:fs';
import { Random } from '../random.ts';
import { drawCondominium, drawCountryHouse, drawTerracedHouses } from './buildings.ts';
import { drawBedroom, drawKitchen, drawLivingRoom, drawOffice, drawStoreroom } from './interiors.ts';
import { pickPalette, type Palette } from './palette.ts';
import { drawFloorPlan, drawParcelMap } from './plans.ts';
import { drawOrchard } from './scenery.ts';
import { joinMarkup, transformMarkup, type Markup } from './shapes.ts';

const ILLUSTRATION_DIRECTORY = new URL('../../mobile/assets/illustrations/', import.meta.url);

type DrawScene = (random: Random, palette: Palette) => Markup;

/** `roles` maps colours of the app's illustration `name` to the palette entries that replace them. */
function recolorIllustration(name: string, roles: Record<string, keyof Palette>): DrawScene {
  return (_random, palette) =>
    readFileSync(new URL(`${name}.svg`, ILLUSTRATION_DIRECTORY), 'utf8')
      .replace(/<\/?svg[^>]*>/g, '')
      .replace(/#[0-9A-F]{6}/g, (color) => (roles[color] ? palette[roles[color]] : color));
}

const SCENES = {
  'apartment-block': recolorIllustration('apartment-block', {
    '#D6E7EA': 'sky',
    '#F0D7A6': 'wall',
    '#E0C28E': 'wallShade',
    '#6F9A88': 'accent',
  }),
  garage: recolorIllustration('garage', {
    '#EAE6DC': 'sky',
    '#F8F1E2': 'wall',
    '#DDD2BC': 'wallShade',
    '#4F8790': 'accent',
  }),
  land: recolorIllustration('land', { '#F4E9D6': 'sky' }),
  shop: recolorIllustration('shop', { '#E3E6EE': 'sky', '#E6BFAD': 'wallShade', '#2F6F7A': 'accent' }),
  villa: recolorIllustration('villa', {
    '#DCEAE6': 'sky',
    '#FBF3E2': 'wall',
    '#EEDDBF': 'wallShade',
    '#5F8F8C': 'accent',
  }),
  warehouse: recolorIllustration('warehouse', { '#D9E4EC': 'sky', '#4F8790': 'accent', '#62818A': 'accent' }),
  condominium: drawCondominium,
  'terraced-houses': drawTerracedHouses,
  'country-house': drawCountryHouse,
  orchard: drawOrchard,
  'living-room': drawLivingRoom,
  kitchen: drawKitchen,
  bedroom: drawBedroom,
  office: drawOffice,
  storeroom: drawStoreroom,
  'floor-plan': drawFloorPlan,
  'parcel-map': drawParcelMap,
} satisfies Record<string, DrawScene>;

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];
export const VARIANT_COUNT = 48;

export function getPhotoPath(scene: SceneName, variant: number): string {
  return `/dev/photos/${scene}-${variant}.webp`;
}

/** Returns an SVG document. `variant` decides the colours, the layout and the mirroring. */
export function drawScene(scene: SceneName, variant: number): string {
  const random = new Random(SCENE_NAMES.indexOf(scene), variant);
  const markup = SCENES[scene](random, pickPalette(random));
  const content = variant % 2 === 0 ? joinMarkup(markup) : transformMarkup('translate(600 0) scale(-1 1)', markup);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="720" viewBox="0 0 600 400">${content}</svg>`;
}
