import { isInsideBounds, type Bounds, type Point } from '@aste/domain/geometry';
import type { PropertySummary } from '@aste/domain/property';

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

export function isLotInGroup({ id, lng, lat }: PropertySummary, { lotIds, cellBounds }: LotGroup): boolean {
  return lotIds.includes(id) || cellBounds.some((bounds) => isInsideBounds([lng, lat], bounds));
}

/** Stays the same across reloads while the group covers the same lots. */
export function getGroupKey({ bounds }: LotGroup): string {
  return bounds.join();
}
