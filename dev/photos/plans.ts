import { Random } from '../random.ts';
import type { Palette } from './palette.ts';
import {
  COLORS,
  drawAt,
  drawCircle,
  drawRect,
  drawRepeated,
  fillPath,
  strokePath,
  transformMarkup,
  type Markup,
} from './shapes.ts';

const { trim, iron, glass, paleGlass, paleWood, terracotta } = COLORS;
const PAPER = '#F3EFE6';
const NORTH_ARROW = drawAt(556, 84, [drawCircle(0, 0, 16, trim), fillPath('M0-12l7 21-7-5-7 5z', iron)]);
const DOOR = [drawRect(0, -5, 30, 10, trim), strokePath('M0 0v-30a30 30 0 0 1 30 30', glass, 1.2)];

export function drawFloorPlan(random: Random, { accent }: Palette): Markup {
  const kitchenX = random.nextInteger(300, 360);
  const bathroomX = random.nextInteger(240, 280);
  const drawBed = (x: number, width: number): Markup => [
    drawRect(x, 270, width, 64, PAPER, 4),
    drawRect(x, 270, width, 46, accent, 4),
  ];
  return [
    drawRect(0, 0, 600, 400, PAPER),
    drawRect(90, 60, 420, 280, trim),
    [drawRect(102, 82, 30, 84, accent, 7), drawRect(148, 104, 24, 40, paleWood, 4), drawCircle(240, 110, 24, paleWood)],
    [
      drawRect(478, 66, 28, 116, '#D8DCD8'),
      [86, 102].map((y) => drawCircle(492, y, 6, glass)),
      drawRect(400, 96, 44, 54, paleWood, 4),
    ],
    [drawBed(112, 64), drawBed(458, 36), drawRect(bathroomX + 10, 302, 70, 28, paleGlass, 13)],
    strokePath(`M90 186h420M90 228h420M${kitchenX} 60v126M${bathroomX} 228v112m90 0V228`, iron, 4),
    strokePath('M90 60h420v280H90z', iron, 8),
    [kitchenX - 46, kitchenX + 10].map((x) => drawAt(x, 186, DOOR)),
    [-44, 12, 102].map((offset) => drawAt(bathroomX + offset, 228, transformMarkup('scale(1 -1)', DOOR))),
    drawAt(90, 192, transformMarkup('rotate(90)', DOOR)),
    [130, 220, 400].map((x) => drawRect(x, 56, 52, 8, paleGlass)),
    [180, bathroomX + 24, 400].map((x) => drawRect(x, 336, 44, 8, paleGlass)),
    strokePath('M90 364h420M90 358v12M510 358v12', glass, 1),
    NORTH_ARROW,
  ];
}

export function drawParcelMap(random: Random, { accent }: Palette): Markup {
  const seed = random.nextInteger(0, 1_000_000);
  // Neighbouring parcels must get the same position for a corner that they share.
  const getCorner = (column: number, row: number): string => {
    const jitter = new Random(seed, column, row);
    return `${column * 130 - 155 + jitter.nextInteger(-28, 28)} ${row * 110 - 75 + jitter.nextInteger(-24, 24)}`;
  };
  const getParcelPath = (column: number, row: number): string =>
    `M${getCorner(column, row)} ${getCorner(column + 1, row)} ${getCorner(column + 1, row + 1)} ${getCorner(column, row + 1)}z`;
  const roadPath = `M${Array.from({ length: 8 }, (_, column) => getCorner(column, 3)).join(' ')}`;
  return [
    drawRepeated(7, (column) =>
      drawRepeated(5, (row) => [
        fillPath(getParcelPath(column, row), random.pickItem([PAPER, trim, '#E6EAD8'])),
        strokePath(getParcelPath(column, row), '#A9A595', 1.2),
      ]),
    ),
    fillPath(getParcelPath(3, 2), `${accent}80`),
    strokePath(getParcelPath(3, 2), terracotta, 4),
    strokePath(roadPath, '#A9A595', 16),
    strokePath(roadPath, '#FFFFFF', 13),
    NORTH_ARROW,
  ];
}
