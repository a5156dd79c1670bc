import type { Random } from '../random.ts';
import { pickPalette, type Palette } from './palette.ts';
import { BUSH, CYPRESS, drawLandscape, STREET, TREE } from './scenery.ts';
import { COLORS, drawAt, drawRect, drawRepeated, fillPath, strokePath, type Markup } from './shapes.ts';

const { trim, glass, iron, terracotta, wood, shadow } = COLORS;
const BAY_WIDTH = 58;
const FLOOR_HEIGHT = 54;
const GROUND_Y = 338;

interface Building {
  palette: Palette;
  bayCount: number;
  floorCount: number;
  isModern?: boolean;
}

const RAILING = [
  drawRect(5, 44, 48, 4, trim),
  strokePath('M7 29h44', iron, 1.4),
  drawRepeated(9, (index) => strokePath(`M${7 + index * 5.5} 29v14`, iron, 1.2)),
];

function drawWindow(random: Random, { palette, isModern }: Building, hasBalcony: boolean): Markup {
  if (isModern) {
    const blind = drawRect(13, 11, 32, random.nextInteger(4, 20), palette.accent);
    const balcony = [drawRect(0, 33, BAY_WIDTH, 15, trim), drawRect(0, 48, BAY_WIDTH, 4, shadow)];
    return [drawRect(11, 9, 36, 32, trim), drawRect(13, 11, 32, 28, glass), blind, hasBalcony ? balcony : ''];
  }
  const isOpen = random.nextBoolean(0.82);
  return [
    isOpen ? drawRect(9, 10, 40, 32, palette.accent) : '',
    fillPath('M18 10h22v32h3v3H15v-3h3z', trim),
    fillPath('M20 12h8v28h-8zm10 0h8v28h-8z', isOpen ? glass : palette.accent),
    hasBalcony ? RAILING : '',
  ];
}

function drawBuilding(random: Random, left: number, building: Building): Markup {
  const { palette, bayCount, floorCount, isModern } = building;
  const width = bayCount * BAY_WIDTH;
  const height = floorCount * FLOOR_HEIGHT + 16;
  const doorBay = Math.floor(bayCount / 2);
  const door = isModern
    ? [drawRect(9, 16, 40, 46, glass), drawRect(2, 11, 54, 5, trim), drawRect(28, 16, 2, 46, trim)]
    : [fillPath('M9 62V30a20 20 0 0 1 40 0v32z', trim), fillPath('M13 62V30a16 16 0 0 1 32 0v32z', wood)];
  const roof = isModern
    ? [drawRect(40, -22, 54, 18, palette.wallShade), drawRect(-10, -7, width + 20, 8, trim)]
    : [drawRect(width - 44, -38, 13, 24, palette.wallShade), fillPath(`M-14 1l34-27H${width - 20}l34 27z`, terracotta)];
  const drawBay = (row: number, bay: number): Markup => {
    const isGroundFloor = row === floorCount - 1;
    if (isGroundFloor && bay === doorBay) return door;
    return drawWindow(random, building, !isGroundFloor && (isModern ? bay !== doorBay : bay === doorBay));
  };
  return drawAt(left, GROUND_Y - height, [
    drawRect(-4, 0, width + 8, height, palette.wall),
    drawRect(-4, height - 18, width + 8, 18, palette.wallShade),
    drawRect(-4, 0, width + 8, 8, shadow),
    roof,
    drawRepeated(floorCount, (row) =>
      drawRepeated(bayCount, (bay) => drawAt(bay * BAY_WIDTH, 8 + row * FLOOR_HEIGHT, drawBay(row, bay))),
    ),
  ]);
}

function drawDetachedBuilding(random: Random, building: Building): Markup {
  const left = 300 - (building.bayCount * BAY_WIDTH) / 2;
  const drawTree = (x: number): Markup =>
    drawAt(x, GROUND_Y + 2, random.pickItem([TREE, CYPRESS]), random.nextFloat(0.9, 1.4));
  return [
    drawTree(left - random.nextInteger(45, 90)),
    drawTree(600 - left + random.nextInteger(45, 90)),
    drawBuilding(random, left, building),
    drawAt(left, GROUND_Y + 2, BUSH, 0.7),
    drawAt(610 - left, GROUND_Y + 2, BUSH, 0.55),
  ];
}

export function drawCondominium(random: Random, palette: Palette): Markup {
  const building = {
    palette,
    bayCount: random.pickItem([3, 5, 5, 7]),
    floorCount: random.nextInteger(3, 5),
    isModern: random.nextBoolean(0.6),
  };
  return [drawLandscape(random, palette), STREET, drawDetachedBuilding(random, building)];
}

export function drawTerracedHouses(random: Random, palette: Palette): Markup {
  const drawNeighbour = (left: number): Markup =>
    drawBuilding(random, left, { palette: pickPalette(random), bayCount: 2, floorCount: random.nextInteger(2, 3) });
  return [
    drawLandscape(random, palette),
    STREET,
    [-35, 519, 89, 395].map(drawNeighbour),
    drawBuilding(random, 213, { palette, bayCount: 3, floorCount: random.nextInteger(3, 4) }),
  ];
}

export function drawCountryHouse(random: Random, palette: Palette): Markup {
  const house = drawDetachedBuilding(random, { palette, bayCount: random.pickItem([3, 3, 5]), floorCount: 2 });
  return [
    drawLandscape(random, palette),
    fillPath('M276 336h48q8 36 66 64H240q34-30 36-64', '#EDE2CA'),
    drawAt(-90, -102, house, 1.3),
  ];
}
