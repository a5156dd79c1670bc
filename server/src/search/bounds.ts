import type { Bounds } from '@aste/domain/geometry';

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] <= outer[2] && inner[3] <= outer[3];
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

/** Bounds that do not overlap give inverted bounds, which contain no point. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}
