/** Every drawing is SVG markup for a canvas of 600 by 400. */
export type Markup = string | Markup[];

export const COLORS = {
  trim: '#FCF9F2',
  glass: '#4A6A73',
  paleGlass: '#A9C8CC',
  iron: '#33494F',
  terracotta: '#BE7A5E',
  wood: '#8A6549',
  paleWood: '#D9B784',
  leaf: '#7CA383',
  paleLeaf: '#9DBB94',
  darkLeaf: '#557F6B',
  shadow: '#1722261A',
};

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function transformMarkup(transform: string, markup: Markup): string {
  return `<g transform="${transform}">${joinMarkup(markup)}</g>`;
}

/** Draws `markup` with its origin at `x`, `y`. */
export function drawAt(x: number, y: number, markup: Markup, scale = 1): string {
  return transformMarkup(`translate(${x} ${y}) scale(${scale})`, markup);
}

export function drawRepeated(count: number, draw: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => draw(index));
}
