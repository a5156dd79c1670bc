import type { Point } from '@aste/domain/geometry';

const KM_PER_DEGREE = 111.2;

/** Returns the point `distanceKm` away in the direction `turns` (0 is east, 0.25 north). For short distances. */
export function offsetPoint([lng, lat]: Point, distanceKm: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  const degrees = distanceKm / KM_PER_DEGREE;
  return [lng + (degrees * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180), lat + degrees * Math.sin(angle)];
}
