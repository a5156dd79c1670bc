import type { ResponseOf } from '@aste/domain/api/contract';
import { MAX_MAP_POINTS, type getMapPoints, type MapPoint } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { containsBounds, doBoundsOverlap, intersectBounds } from './bounds.ts';
import { restrictToBounds } from './criteria.ts';
import { groupByBox, groupByCell } from './map-cells.ts';
import { chooseCellSize } from './map-grid.ts';
import type { CacheReader } from './search-cache.ts';
import { buildScopeCondition, getEntryTable, type SearchScope } from './search-scope.ts';

/** A viewport with smaller cells usually holds under 500 lots, and Italy has too many such cells to cache. */
const MIN_CACHED_CELL_WIDTH_DEGREES = 1 / 8;

const countLots = (points: MapPoint[]): number => points.reduce((total, point) => total + point.count, 0);

function serializeCells(cells: MapPoint[]): string {
  const response: ResponseOf<typeof getMapPoints> = { points: cells, total: countLots(cells), truncated: true };
  return JSON.stringify(response);
}

/** Returns a response with a point for each lot, or undefined if there are over MAX_MAP_POINTS. */
async function readLotPoints(db: Database, scope: SearchScope): Promise<string | undefined> {
  const { rows } = await sql<{ json: string }>`
    select json_build_object('points', coalesce(to_json(array_agg(point)), '[]'), 'total', count(*), 'truncated', false)::text as json
    from (
      select
        property_id as id, lat, lng, starting_price_eur, 1 as count, null as bbox,
        case when has_exact_position then 'exact' else 'town' end as position
      from ${getEntryTable(scope)} where ${buildScopeCondition(scope)} limit ${MAX_MAP_POINTS + 1}
    ) point
    having count(*) <= ${MAX_MAP_POINTS}`.execute(db);
  return rows[0]?.json;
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

/** Returns the response of getMapPoints as JSON text. `scope` is not yet restricted to `viewport`. */
export async function findMapPoints(
  db: Database,
  cache: CacheReader,
  scope: SearchScope,
  viewport: Bounds,
): Promise<string> {
  const cellSize = chooseCellSize(viewport);
  const visibleScope = { ...scope, criteria: restrictToBounds(scope.criteria, viewport) };

  if (cellSize.width >= MIN_CACHED_CELL_WIDTH_DEGREES) {
    const key = ['cells', scope.criteria, scope.showPast, cellSize];
    const allCells = await cache.getResultIfFrequent(key, () => groupByCell(db, scope, cellSize));
    const cells = await (allCells ? clipCells(db, scope, allCells, viewport) : groupByCell(db, visibleScope, cellSize));
    if (countLots(cells) > MAX_MAP_POINTS) return serializeCells(cells);
  }

  return (await readLotPoints(db, visibleScope)) ?? serializeCells(await groupByCell(db, visibleScope, cellSize));
}
