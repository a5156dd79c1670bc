import type { ResponseOf } from '@aste/domain/api/contract';
import { MAX_MAP_POINTS, type getMapPoints, type MapPoint } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database.ts';

/** Height over width, in degrees, of a cell that looks square at the latitude of Italy. */
const CELL_ASPECT_RATIO = 0.75;
const MIN_CELL_WIDTH_DEGREES = 2 ** -20;

function countCells([west, south, east, north]: Bounds, cellWidth: number): number {
  const cellHeight = cellWidth * CELL_ASPECT_RATIO;
  const columnCount = Math.floor(east / cellWidth) - Math.floor(west / cellWidth) + 1;
  const rowCount = Math.floor(north / cellHeight) - Math.floor(south / cellHeight) + 1;
  return columnCount * rowCount;
}

/** Widths are powers of two on a grid anchored at (0, 0), so cells stay put while the map pans. */
function chooseCellWidth(bounds: Bounds): number {
  let cellWidth = MIN_CELL_WIDTH_DEGREES;
  while (countCells(bounds, cellWidth) > MAX_MAP_POINTS) cellWidth *= 2;
  return cellWidth;
}

/** `condition` selects the search_entry rows, and already restricts them to `bounds`. */
export async function findMapPoints(
  db: Database,
  condition: RawBuilder<unknown>,
  bounds: Bounds,
): Promise<ResponseOf<typeof getMapPoints>> {
  const { rows: points } = await sql<MapPoint>`
    select
      property_id as id, lat, lng, starting_price_eur, 1 as count, null as bbox,
      case when has_exact_position then 'exact' else 'town' end as position
    from search_entry entry where ${condition} limit ${MAX_MAP_POINTS + 1}`.execute(db);
  if (points.length <= MAX_MAP_POINTS) return { points, total: points.length, truncated: false };

  const cellWidth = chooseCellWidth(bounds);
  const { rows: cells } = await sql<MapPoint>`
    select
      count(*) as count,
      min(starting_price_eur) as starting_price_eur,
      -- The clamp removes the rounding error of avg, so that lots on one spot keep its exact coordinates.
      least(greatest(avg(lat), min(lat)), max(lat)) as lat,
      least(greatest(avg(lng), min(lng)), max(lng)) as lng,
      case when count(*) = 1 then (array_agg(property_id))[1] end as id,
      case when count(*) > 1 then null when bool_and(has_exact_position) then 'exact' else 'town' end as position,
      case when count(*) > 1 then array[min(lng), min(lat), max(lng), max(lat)] end as bbox
    from search_entry entry where ${condition}
    group by floor(entry.lng / ${cellWidth}), floor(entry.lat / ${cellWidth * CELL_ASPECT_RATIO})`.execute(db);
  return { points: cells, total: cells.reduce((total, cell) => total + cell.count, 0), truncated: true };
}
