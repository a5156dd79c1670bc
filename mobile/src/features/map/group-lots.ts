import type { MapPoint } from '@aste/domain/api/search';
import { isInsideBounds, type Bounds, type Point } from '@aste/domain/geometry';
import type { PropertySummary } from '@aste/domain/property';
import Supercluster from 'supercluster';
import { measureBounds, mergeBounds, WORLD_SIZE } from './camera.ts';
import { MAX_ZOOM } from './map-adapter.ts';

const MAX_UNCLUSTERED_LOTS = 100;
/** The least distance on screen between two groups: the diameter of the largest cluster disc. */
const CLUSTER_RADIUS = 52;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** The lots behind one marker. */
export interface LotGroup {
  point: Point;
  bounds: Bounds;
  count: number;
  /** Omits the lots that the server sent as grid cells. */
  lotIds: string[];
  /** The bounds of each of those cells. */
  cellBounds: Bounds[];
  lowestPrice: number;
  /** True when every lot is placed at the centre of its town. */
  isApproximate: boolean;
}

function createGroup({ id, lng, lat, bbox, count, position, starting_price_eur }: MapPoint): LotGroup {
  return {
    point: [lng, lat],
    bounds: bbox ?? [lng, lat, lng, lat],
    count,
    lotIds: id ? [id] : [],
    cellBounds: bbox ? [bbox] : [],
    lowestPrice: starting_price_eur,
    isApproximate: position === 'town',
  };
}

function mergeGroups(first: LotGroup, second: LotGroup): LotGroup {
  const count = first.count + second.count;
  const getWeightedMean = (axis: 0 | 1) =>
    first.point[axis] + ((second.point[axis] - first.point[axis]) * second.count) / count;
  return {
    point: [getWeightedMean(0), getWeightedMean(1)],
    bounds: mergeBounds([first.bounds, second.bounds]),
    count,
    lotIds: [...first.lotIds, ...second.lotIds],
    cellBounds: [...first.cellBounds, ...second.cellBounds],
    lowestPrice: Math.min(first.lowestPrice, second.lowestPrice),
    isApproximate: first.isApproximate && second.isApproximate,
  };
}

function mergeNearbyGroups(groups: LotGroup[], zoom: number): LotGroup[] {
  // Supercluster has only integer zoom levels, so one level is scaled to the fractional zoom.
  const index = new Supercluster<{ group: LotGroup }, { group: LotGroup }>({
    maxZoom: 0,
    extent: WORLD_SIZE * 2 ** zoom,
    radius: CLUSTER_RADIUS,
    map: ({ group }) => ({ group }),
    reduce(cluster, { group }) {
      cluster.group = mergeGroups(cluster.group, group);
    },
  });
  index.load(
    groups.map((group) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: group.point },
      properties: { group },
    })),
  );
  const merged = index.getClusters(WORLD_BOUNDS, 0).map((feature) => feature.properties.group);
  // Merging moves the centres, which can bring two groups within the radius.
  return merged.length === groups.length ? groups : mergeNearbyGroups(merged, zoom);
}

/** Clusters above 100 lots. Up to 100, it groups only the lots that no zoom level separates. */
export function groupLots(points: MapPoint[], zoom: number): LotGroup[] {
  const total = points.reduce((sum, point) => sum + point.count, 0);
  // Clusters grow from the first points, so a fixed order keeps them still when the map reloads.
  const sortedPoints = [...points].sort((a, b) => b.count - a.count || b.lat - a.lat || a.lng - b.lng);
  return mergeNearbyGroups(sortedPoints.map(createGroup), total > MAX_UNCLUSTERED_LOTS ? zoom : MAX_ZOOM);
}

/** Zooming in splits a cluster. A stack is several lots on one spot, which open as a list. */
export function getGroupKind({ count, bounds }: LotGroup): 'lot' | 'stack' | 'cluster' {
  if (count === 1) return 'lot';
  const { width, height } = measureBounds(bounds, MAX_ZOOM);
  return Math.max(width, height) <= 2 * CLUSTER_RADIUS ? 'stack' : 'cluster';
}

export function isLotInGroup({ id, lng, lat }: PropertySummary, { lotIds, cellBounds }: LotGroup): boolean {
  return lotIds.includes(id) || cellBounds.some((bounds) => isInsideBounds([lng, lat], bounds));
}

/** Stays the same across reloads while the group covers the same lots. */
export function getGroupKey({ bounds }: LotGroup): string {
  return bounds.join();
}
