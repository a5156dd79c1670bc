import { MAX_MAP_POINTS } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';

/** Height over width, in degrees, of a cell that looks square at the latitude of Italy. */
const CELL_ASPECT_RATIO = 0.75;
const MIN_CELL_WIDTH_DEGREES = 2 ** -20;

/** In degrees. */
export interface CellSize {
  width: number;
  height: number;
}

function countCells([west, south, east, north]: Bounds, { width, height }: CellSize): number {
  const columnCount = Math.floor(east / width) - Math.floor(west / width) + 1;
  const rowCount = Math.floor(north / height) - Math.floor(south / height) + 1;
  return columnCount * rowCount;
}

/** Widths are powers of two on a grid anchored at (0, 0), so cells stay put while the map pans. */
export function chooseCellSize(bounds: Bounds): CellSize {
  for (let width = MIN_CELL_WIDTH_DEGREES; ; width *= 2) {
    const cellSize = { width, height: width * CELL_ASPECT_RATIO };
    if (countCells(bounds, cellSize) <= MAX_MAP_POINTS) return cellSize;
  }
}
