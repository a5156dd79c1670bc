import type { MapPoint } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database.ts';
import type { CellSize } from './map-grid.ts';
import { buildScopeCondition, getEntryTable, type SearchScope } from './search-scope.ts';

const CELL_AGGREGATES = sql`
  count(*) as count, min(starting_price_eur) as starting_price_eur, sum(lng) as lng_sum, sum(lat) as lat_sum,
  min(lng) as west, min(lat) as south, max(lng) as east, max(lat) as north`;

/** `cells` selects CELL_AGGREGATES over lots of `scope`. */
async function readCells(db: Database, scope: SearchScope, cells: RawBuilder<unknown>): Promise<MapPoint[]> {
  const { rows } = await sql<MapPoint>`
    select
      only_lot.id, only_lot.position, count, starting_price_eur,
      -- The clamp removes the sum's rounding error, so that lots on one spot keep its exact coordinates.
      least(greatest(lng_sum / count, west), east) as lng,
      least(greatest(lat_sum / count, south), north) as lat,
      case when count > 1 then to_json(array[west, south, east, north]) end as bbox
    from (${cells}) cell
    -- Looking up the few lots that are alone in a cell is far cheaper than aggregating every lot's id.
    left join lateral (
      select property_id as id, case when has_exact_position then 'exact' else 'town' end as position
      from ${getEntryTable(scope)}
      where cell.count = 1 and entry.lat = cell.south and entry.lng = cell.west and ${buildScopeCondition(scope)}
      limit 1
    ) only_lot on true`.execute(db);
  return rows;
}

/** Groups the lots of `scope` by grid cell. */
export function groupByCell(db: Database, scope: SearchScope, { width, height }: CellSize): Promise<MapPoint[]> {
  const condition = buildScopeCondition(scope);
  const cells = sql`
    select ${CELL_AGGREGATES} from ${getEntryTable(scope)} where ${condition}
    group by floor(entry.lng / ${width}), floor(entry.lat / ${height})`;
  return readCells(db, scope, cells);
}

/** Returns one cell for each of `boxes` that holds lots of `scope`. */
export async function groupByBox(db: Database, scope: SearchScope, boxes: Bounds[]): Promise<MapPoint[]> {
  if (boxes.length === 0) return [];
  const condition = buildScopeCondition(scope);
  const edgeLists = [0, 1, 2, 3].map((edgeIndex) => sql`${boxes.map((box) => box[edgeIndex])}::double precision[]`);
  const cells = sql`
    select cell.* from unnest(${sql.join(edgeLists)}) box (west, south, east, north)
    cross join lateral (
      select ${CELL_AGGREGATES} from ${getEntryTable(scope)}
      where entry.lat between box.south and box.north and entry.lng between box.west and box.east and ${condition}
    ) cell
    where cell.count > 0`;
  return readCells(db, scope, cells);
}
