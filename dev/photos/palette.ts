import type { Random } from '../random.ts';

export interface Palette {
  sky: string;
  wall: string;
  wallShade: string;
  accent: string;
}

const SKIES = ['#D6E7EA', '#DCEAE6', '#F4E9D6', '#E3E6EE', '#CFE2EE', '#F3E1D8', '#E4EAE9'];
const ACCENTS = ['#6F9A88', '#5F8F8C', '#4F8790', '#8A6549', '#6C86A3', '#A8604E', '#7F8F5F'];
const WALLS = [
  ['#F0D7A6', '#E0C28E'],
  ['#E6BFAD', '#D6A894'],
  ['#FBF3E2', '#EEDDBF'],
  ['#D3DCCB', '#BCC9B3'],
  ['#E9B98C', '#D8A374'],
  ['#D9A08A', '#C78B75'],
  ['#E8DFCF', '#D3C7B1'],
  ['#F3E3B5', '#E2CE97'],
] as const;

export function pickPalette(random: Random): Palette {
  const [wall, wallShade] = random.pickItem(WALLS);
  return { sky: random.pickItem(SKIES), wall, wallShade, accent: random.pickItem(ACCENTS) };
}
