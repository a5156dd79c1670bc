import type { Random } from '../random.ts';
import type { Palette } from './palette.ts';
import { BUSH } from './scenery.ts';
import { COLORS, drawAt, drawCircle, drawRect, drawRepeated, fillPath, strokePath, type Markup } from './shapes.ts';

const { trim, glass, paleGlass, iron, terracotta, wood, paleWood, leaf, darkLeaf, shadow } = COLORS;

const POTTED_PLANT = [
  fillPath('M0-30Q-42-56-30-96-2-74 0-30Q42-52 32-90 4-72 0-30', leaf),
  fillPath('M0-30Q-18-80 2-116 20-78 0-30', darkLeaf),
  fillPath('M-19-34h38L13 0h-26z', terracotta),
];

function drawRoom(random: Random, { sky, wall, wallShade }: Palette): Markup {
  return [
    drawRect(0, 0, 600, 400, wall),
    drawRect(0, 0, 600, 400, '#FFFFFF59'),
    drawRect(0, 308, 600, 92, random.pickItem(['#D9BE96', '#C9A27C', '#D8D2C6', '#CF9F85'])),
    drawRepeated(11, (index) => strokePath(`M${index * 60} 308L${index * 96 - 180} 400`, shadow, 1.5)),
    drawRect(0, 299, 600, 9, trim),
    drawRect(420, 84, 112, 150, trim),
    drawRect(427, 91, 98, 136, sky),
    drawAt(482, 227, BUSH, 1.3),
    strokePath('M476 90v138M426 136h100', trim, 5),
    fillPath('M398 74h38q-4 110-18 190h-20zM554 74h-38q4 110 18 190h20z', wallShade),
    strokePath('M390 74h172', wood, 4),
  ];
}

function drawLamp(x: number, color: string): Markup {
  return drawAt(x, 0, [
    strokePath('M0 0v56', iron, 2),
    drawCircle(0, 82, 8, '#FDF8EA'),
    fillPath('M-28 82a28 28 0 0 1 56 0z', color),
  ]);
}

function drawPainting(x: number, { sky, accent }: Palette): Markup {
  return drawAt(x, 112, [
    drawRect(0, 0, 88, 64, wood),
    drawRect(4, 4, 80, 56, sky),
    drawCircle(64, 21, 8, trim),
    fillPath('M4 60l26-34 20 22 12-10 22 22z', accent),
  ]);
}

export function drawLivingRoom(random: Random, palette: Palette): Markup {
  return [
    drawRoom(random, palette),
    drawPainting(random.nextInteger(110, 190), palette),
    drawLamp(326, terracotta),
    fillPath('M90 334h290l44 50H46z', '#F3EDE0'),
    strokePath('M104 310v18M346 310v18', wood, 7),
    drawRect(96, 212, 258, 90, palette.accent, 18),
    drawRect(78, 252, 294, 62, palette.accent, 14),
    strokePath('M108 256v22h234v-22M225 220v58M108 296h234', '#17222630', 3),
    drawRect(118, 234, 46, 42, trim, 9),
    drawRect(288, 234, 46, 42, '#F0D7A6', 9),
    strokePath('M190 334l-8 32M270 334l8 32', wood, 5),
    drawRect(166, 326, 128, 10, paleWood, 5),
    drawAt(random.nextInteger(420, 540), 336, POTTED_PLANT),
  ];
}

export function drawBedroom(random: Random, palette: Palette): Markup {
  const nightstand = [
    drawRect(0, 268, 48, 52, paleWood, 3),
    drawCircle(24, 286, 3, wood),
    strokePath('M24 266v-20', iron, 3),
    fillPath('M6 248l8-28h20l8 28z', trim),
  ];
  return [
    drawRoom(random, palette),
    drawPainting(176, palette),
    [58, 334].map((x) => drawAt(x, 0, nightstand)),
    drawRect(118, 202, 204, 100, wood, random.pickItem([6, 30])),
    [134, 226].map((x) => drawRect(x, 234, 80, 36, trim, 12)),
    strokePath('M100 350v20M340 350v20', wood, 8),
    fillPath('M120 264h200l12 24H108z', '#F3EDE0'),
    fillPath('M108 286h224l22 40v32H86v-32z', palette.accent),
    drawRect(86, 326, 268, 32, shadow),
  ];
}

export function drawKitchen(random: Random, palette: Palette): Markup {
  const drawCabinet = (x: number, y: number, height: number, fill: string): Markup => [
    drawRect(x, y, 62, height, fill, 2),
    drawRect(x + 21, y + 10, 20, 3, paleWood, 1.5),
  ];
  return [
    drawRoom(random, palette),
    drawRect(42, 128, 76, 196, '#D8DCD8', 7),
    strokePath('M44 196h72M106 164v20M106 208v30', '#A2B3B6', 3),
    drawRect(126, 166, 254, 72, '#F3EDE0'),
    drawRepeated(12, (index) => strokePath(`M${140 + index * 21} 167v70`, shadow, 1)),
    [126, 254, 318].map((x) => [drawCabinet(x, 96, 70, trim), drawCabinet(x, 244, 80, palette.accent)]),
    fillPath('M208 76h26v54l18 24h-62l18-24z', '#B3C0BD'),
    drawRect(190, 244, 62, 80, '#D8DCD8'),
    drawRect(197, 268, 48, 40, glass, 4),
    drawRepeated(4, (index) => drawCircle(203 + index * 12, 256, 3, iron)),
    drawRect(205, 216, 32, 20, terracotta, 4),
    strokePath('M334 236v-24a10 10 0 0 0-20 0', glass, 4),
    drawRect(122, 236, 262, 8, wood, 2),
    strokePath('M432 292l-10 76M540 292l10 76', wood, 7),
    drawRect(404, 284, 164, 11, paleWood, 4),
    [476, 494].map((x) => drawCircle(x, 266, 9, '#E9B98C')),
    fillPath('M460 268h50q-4 16-25 16t-25-16', trim),
  ];
}

export function drawOffice(random: Random, palette: Palette): Markup {
  const drawBinder = (row: number, column: number): Markup =>
    drawRect(60 + column * 14, 134 + row * 48, 12, 34, random.pickItem([palette.accent, trim, terracotta, paleGlass]));
  return [
    drawRoom(random, palette),
    drawLamp(290, palette.accent),
    drawRect(50, 120, 108, 200, paleWood),
    drawRepeated(4, (row) => [
      drawRect(56, 126 + row * 48, 96, 42, shadow),
      drawRepeated(random.nextInteger(2, 6), (column) => drawBinder(row, column)),
    ]),
    drawRect(318, 216, 56, 80, palette.accent, 14),
    strokePath('M346 296v38m-24 6l24-8 24 8M204 268v84M400 268v84M262 244v16', iron, 5),
    drawRect(222, 192, 80, 54, iron, 4),
    drawRect(226, 196, 72, 46, paleGlass, 2),
    drawRect(188, 260, 228, 10, trim, 3),
    drawAt(520, 340, POTTED_PLANT),
  ];
}

export function drawStoreroom(random: Random, palette: Palette): Markup {
  const drawBox = (x: number, bottom: number): Markup => {
    const height = random.nextInteger(26, 48);
    return [
      drawRect(x, bottom - height, 44, height, random.pickItem([paleWood, '#C9A26C', '#E4C898'])),
      drawRect(x + 19, bottom - height, 6, 12, trim),
    ];
  };
  const drawShelf = (y: number): Markup => [
    drawRepeated(4, (column) => (random.nextBoolean(0.6) ? drawBox(8 + column * 50, y) : '')),
    drawRect(0, y, 210, 7, palette.accent),
  ];
  return [
    drawRect(0, 0, 600, 400, '#E9E5DB'),
    drawRect(0, 308, 600, 92, '#CDCAC3'),
    drawRepeated(6, (index) => [
      drawRect(40 + index * 88, 44, 80, 46, trim),
      drawRect(44 + index * 88, 48, 72, 38, paleGlass),
    ]),
    [60, 330].map((x) =>
      drawAt(x, 0, [[186, 250, 314].map(drawShelf), strokePath('M0 128v206M210 128v206', glass, 6)]),
    ),
    strokePath('M30 364h540', '#EFE6C8', 4),
  ];
}
