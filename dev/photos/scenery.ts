import type { Random } from '../random.ts';
import type { Palette } from './palette.ts';
import { COLORS, drawAt, drawCircle, drawRect, drawRepeated, fillPath, strokePath, type Markup } from './shapes.ts';

const { leaf, paleLeaf, darkLeaf, trim } = COLORS;
const BARK = '#7A6552';

const CLOUD = fillPath('M0 0a13 13 0 0 1 10-22 24 24 0 0 1 45-8 18 18 0 0 1 26 10A10 10 0 0 1 82 0z', '#FFFFFFB3');
export const BUSH = fillPath('M-30 0a15 15 0 0 1 12-21 19 19 0 0 1 36 0A15 15 0 0 1 30 0z', darkLeaf);
export const TREE = [
  drawCircle(20, -66, 28, leaf),
  drawCircle(-20, -64, 27, leaf),
  drawCircle(2, -92, 33, leaf),
  drawCircle(-8, -96, 21, paleLeaf),
  drawCircle(-25, -68, 17, paleLeaf),
  strokePath('M0 0V-58M0-34l13-16M0-42l-10-12', BARK, 5),
];
export const CYPRESS = [
  drawRect(-2, -10, 4, 10, BARK),
  fillPath('M0-130C17-95 24-22 0-7-24-22-17-95 0-130', darkLeaf),
  fillPath('M0-130C17-95 24-22 0-7z', '#436B5C'),
];

export function drawLandscape(random: Random, { sky }: Palette): Markup {
  const drawHill = (y: number, fill: string): string =>
    fillPath(`M0 ${y}q140 ${random.nextInteger(-70, 10)} 300-12t300 ${random.nextInteger(-30, 10)}V400H0z`, fill);
  const peaks = [0, 90, 170, 290, 380, 500, 600].map(
    (x, index) => `${x} ${random.nextInteger(190, 215) - (index % 2) * 55}`,
  );
  return [
    drawRect(0, 0, 600, 400, sky),
    random.nextBoolean(0.5) ? drawCircle(random.nextInteger(50, 550), random.nextInteger(80, 150), 34, '#FDF8EA') : '',
    drawRepeated(2, (index) =>
      drawAt(index * 380 + random.nextInteger(10, 130), random.nextInteger(70, 140), CLOUD, random.nextFloat(0.6, 1)),
    ),
    random.nextBoolean(0.5) ? fillPath(`M${peaks.join(' ')}V400H0z`, '#CBD6D2') : '',
    drawHill(245, '#CDDCC6'),
    drawHill(280, random.pickItem(['#C2CFA8', '#E0CE94', '#BCCFAA'])),
    drawRect(0, 318, 600, 82, '#ABC297'),
  ];
}

export const STREET = [
  drawRect(0, 336, 600, 22, '#E9E3D6'),
  drawRect(0, 358, 600, 42, '#CFCBC2'),
  drawRepeated(7, (index) => drawRect(index * 90 + 8, 380, 44, 3, trim, 1.5)),
];

export function drawOrchard(random: Random, palette: Palette): Markup {
  const plant = random.pickItem([TREE, TREE, BUSH]);
  return [
    drawLandscape(random, palette),
    drawRepeated(3, (index) => drawAt(420 + index * 24, 262, CYPRESS, random.nextFloat(0.5, 0.75))),
    fillPath('M0 262q300-26 600 0V400H0z', random.pickItem(['#D9BE8E', '#C5CF9F', '#E0CE94'])),
    drawRepeated(3, (row) => {
      const y = 280 + row * (30 + row * 10);
      const spacing = 70 + row * 35;
      return [
        strokePath(`M0 ${y}H600`, COLORS.shadow, 4 + row * 2),
        drawRepeated(9, (column) => drawAt(column * spacing + random.nextInteger(20, 44), y, plant, 0.36 + row * 0.17)),
      ];
    }),
  ];
}
