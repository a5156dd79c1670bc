import { z } from 'zod';
import { getBounds, isInsideBounds, ITALY_BOUNDS, pointSchema, projectToMercator, type Point } from './geometry.ts';

const MIN_POLYGON_POINTS = 3;
export const MAX_POLYGON_POINTS = 50;

const ERROR_MESSAGES = {
  polygon_too_few_points: `Expected at least ${MIN_POLYGON_POINTS} distinct points that enclose an area`,
  polygon_too_many_points: `Expected at most ${MAX_POLYGON_POINTS} points`,
  polygon_outside_italy: `Expected [lng, lat] points inside the bounding box of Italy [${ITALY_BOUNDS.join(', ')}]`,
  polygon_edges_cross: 'Shape edges cross; redraw',
};
export type PolygonError = keyof typeof ERROR_MESSAGES;

type Edge = [start: Point, end: Point];

function listEdges(vertices: Point[]): Edge[] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length] ?? vertex]);
}

/** Drops each point that equals the next one: a double tap, or the closing point of a GeoJSON ring. */
function removeRepeatedPoints(points: Point[]): Point[] {
  return listEdges(points)
    .filter(([start, end]) => start[0] !== end[0] || start[1] !== end[1])
    .map(([start]) => start);
}

/** Returns 1 if `point` is left of the line through the edge, -1 if it is right of it, and 0 if it is on it. */
function getSide([start, end]: Edge, point: Point): number {
  return Math.sign((end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]));
}

function isOnEdge(edge: Edge, point: Point): boolean {
  return getSide(edge, point) === 0 && isInsideBounds(point, getBounds(edge));
}

function doEdgesIntersect(first: Edge, second: Edge): boolean {
  const doCross =
    getSide(first, second[0]) * getSide(first, second[1]) < 0 &&
    getSide(second, first[0]) * getSide(second, first[1]) < 0;
  return doCross || first.some((point) => isOnEdge(second, point)) || second.some((point) => isOnEdge(first, point));
}

function hasSelfIntersection(edges: Edge[]): boolean {
  return edges.some((edge, index) => {
    // Adjacent edges share a vertex, and the last edge is adjacent to the first.
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((otherEdge) => doEdgesIntersect(edge, otherEdge));
  });
}

/** Returns the first rule that a drawn area breaks, or null if it is valid. */
export function findPolygonError(points: Point[]): PolygonError | null {
  const vertices = removeRepeatedPoints(points);
  if (vertices.length < MIN_POLYGON_POINTS) return 'polygon_too_few_points';
  if (vertices.length > MAX_POLYGON_POINTS) return 'polygon_too_many_points';
  if (!vertices.every((vertex) => isInsideBounds(vertex, ITALY_BOUNDS))) return 'polygon_outside_italy';

  const projectedVertices = vertices.map(projectToMercator);
  const edges = listEdges(projectedVertices);
  const isCollinear = edges.every((edge) => projectedVertices.every((vertex) => getSide(edge, vertex) === 0));
  if (isCollinear) return 'polygon_too_few_points';
  return hasSelfIntersection(edges) ? 'polygon_edges_cross' : null;
}

export const polygonSchema = z
  .array(pointSchema)
  .superRefine((points, context) => {
    const code = findPolygonError(points);
    if (code) context.addIssue({ code: 'custom', message: ERROR_MESSAGES[code], params: { code } });
  })
  .describe('3 to 50 [lng, lat] points inside the bounding box of Italy. Edges are straight in Web Mercator.');
