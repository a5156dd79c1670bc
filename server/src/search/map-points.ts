import type { ResponseOf } from '@aste/domain/api/contract';
import { MAX_MAP_POINTS, type getMapPoints, type MapPoint } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { containsBounds, doBoundsOverlap, intersectBounds } from './bounds.ts';
import { restrictToBounds } from './criteria.ts';
import { groupByBox, groupByCell } from './map-cells.ts';
import { chooseCellSize } from './map-grid.ts';
import type { SearchCache } from './search-cache.ts';
import { buildScopeCondition, type SearchScope } from './search-scope.ts';

/** A viewport with smaller cells usually holds under 500 lots, and Italy has too many such cells to cache. */
const MIN_CACHED_CELL_WIDTH_DEGREES = 1 / 8;

const countLots = (points: MapPoint[]): number => points.reduce((total, point) => total + point.count, 0);

/** Returns a point for each lot, or undefined if there are over MAX_MAP_POINTS. */
async function readLotPoints(db: Database, scope: SearchScope): Promise<MapPoint[] | undefined> {
  const { rows } = await sql<{ points: MapPoint[] }>`
    with point as materialized (
      select
        property_id as id, lat, lng, starting_price_eur, 1 as count, null as bbox,
        case when has_exact_position then 'exact' else 'town' end as position
      from search_entry entry where ${buildScopeCondition(scope)} limit ${MAX_MAP_POINTS + 1}
    )
    select (select coalesce(json_agg(point), '[]') from point) as points
    where (select count(*) from point) <= ${MAX_MAP_POINTS}`.execute(db);
  return rows[0]?.points;
}

/** Restricts the cells of all of `scope` to a viewport. Only those that its edges cut are read from the database. */
async function clipCells(db: Database, scope: SearchScope, cells: MapPoint[], viewport: Bounds): Promise<MapPoint[]> {
  const wholeCells: MapPoint[] = [];
  const clippedBoxes: Bounds[] = [];
  for (const cell of cells) {
    const cellBounds: Bounds = cell.bbox ?? [cell.lng, cell.lat, cell.lng, cell.lat];
    if (containsBounds(viewport, cellBounds)) wholeCells.push(cell);
    else if (doBoundsOverlap(viewport, cellBounds)) clippedBoxes.push(intersectBounds(viewport, cellBounds));
  }
  return [...wholeCells, ...(await groupByBox(db, scope, clippedBoxes))];
}

/** `scope` is not yet restricted to `viewport`. */
export async function findMapPoints(
  db: Database,
  cache: SearchCache,
  scope: SearchScope,
  viewport: Bounds,
): Promise<ResponseOf<typeof getMapPoints>> {
  const cellSize = chooseCellSize(viewport);
  const visibleScope = { ...scope, criteria: restrictToBounds(scope.criteria, viewport) };

  if (cellSize.width >= MIN_CACHED_CELL_WIDTH_DEGREES) {
    const key = ['cells', scope.criteria, scope.showPast, cellSize];
    const allCells = await cache
      .createReader(scope.asOf)
      .getResultIfFrequent(key, () => groupByCell(db, scope, cellSize));
    const cells = await (allCells ? clipCells(db, scope, allCells, viewport) : groupByCell(db, visibleScope, cellSize));
    if (countLots(cells) > MAX_MAP_POINTS) return { points: cells, total: countLots(cells), truncated: true };
  }

  const points = await readLotPoints(db, visibleScope);
  if (points) return { points, total: points.length, truncated: false };
  const cells = await groupByCell(db, visibleScope, cellSize);
  return { points: cells, total: countLots(cells), truncated: true };
}
