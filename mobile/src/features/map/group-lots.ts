import type { MapPoint } from '@aste/domain/api/search';
import type { Bounds } from '@aste/domain/geometry';
import Supercluster from 'supercluster';
import { TOUCH_TARGET } from '../../ui/theme.ts';
import { measureBounds, mergeBounds, projectToPixel, WORLD_SIZE } from './camera.ts';
import type { LotGroup } from './lot-group.ts';
import { MAX_ZOOM, type Size } from './map-adapter.ts';

const MAX_UNCLUSTERED_LOTS = 100;
/** The least distance on screen between two clusters. */
const CLUSTER_RADIUS = 60;
/** Lots that are this close on screen at the highest zoom are on one spot. */
const MAX_STACK_SIZE = 160;
/** The room that the largest marker of each shape needs, in either language. */
const MAX_MARKER_SIZES = {
  smallCluster: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  cluster: { width: 60, height: 60 },
  lot: { width: 96, height: TOUCH_TARGET },
  stack: { width: 120, height: TOUCH_TARGET },
  approximatePill: { width: 160, height: 64 },
};
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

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

interface PlacedGroup extends Size {
  group: LotGroup;
  x: number;
  y: number;
}

function getMaxMarkerSize(group: LotGroup): Size {
  const kind = getGroupKind(group);
  if (kind === 'cluster') return MAX_MARKER_SIZES[group.count < 100 ? 'smallCluster' : 'cluster'];
  return MAX_MARKER_SIZES[group.isApproximate ? 'approximatePill' : kind];
}

function placeGroup(group: LotGroup, zoom: number): PlacedGroup {
  const [x, y] = projectToPixel(group.point, zoom);
  return { group, x, y, ...getMaxMarkerSize(group) };
}

function doMarkersOverlap(first: PlacedGroup, second: PlacedGroup): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

function findClosestOverlap(placedGroups: PlacedGroup[]): [PlacedGroup, PlacedGroup] | undefined {
  let closestPair: [PlacedGroup, PlacedGroup] | undefined;
  let minDistance = Infinity;
  for (const [index, first] of placedGroups.entries()) {
    for (const second of placedGroups.slice(index + 1)) {
      const distance = doMarkersOverlap(first, second) ? Math.hypot(first.x - second.x, first.y - second.y) : Infinity;
      if (distance >= minDistance) continue;
      closestPair = [first, second];
      minDistance = distance;
    }
  }
  return closestPair;
}

/** The closest pair merges first. Its disc is narrower than a price, which often frees its neighbours. */
function mergeOverlappingGroups(groups: LotGroup[], zoom: number): LotGroup[] {
  const placedGroups = groups.map((group) => placeGroup(group, zoom));
  for (let pair = findClosestOverlap(placedGroups); pair; pair = findClosestOverlap(placedGroups)) {
    const [first, second] = pair;
    placedGroups[placedGroups.indexOf(first)] = placeGroup(mergeGroups(first.group, second.group), zoom);
    placedGroups.splice(placedGroups.indexOf(second), 1);
  }
  return placedGroups.map(({ group }) => group);
}

/** Clusters above 100 lots. Up to 100, it groups only the lots whose markers would cover each other. */
export function groupLots(points: MapPoint[], zoom: number): LotGroup[] {
  const total = points.reduce((sum, point) => sum + point.count, 0);
  // Clusters grow from the first points, so a fixed order keeps them still when the map reloads.
  const sortedPoints = [...points].sort((a, b) => b.count - a.count || b.lat - a.lat || a.lng - b.lng);
  const groups = mergeNearbyGroups(sortedPoints.map(createGroup), total > MAX_UNCLUSTERED_LOTS ? zoom : MAX_ZOOM);
  return mergeOverlappingGroups(groups, zoom);
}

/** Zooming in splits a cluster. A stack is several lots on one spot, which open as a list. */
export function getGroupKind({ count, bounds }: LotGroup): 'lot' | 'stack' | 'cluster' {
  if (count === 1) return 'lot';
  const { width, height } = measureBounds(bounds, MAX_ZOOM);
  return Math.max(width, height) <= MAX_STACK_SIZE ? 'stack' : 'cluster';
}
