import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPolygonError } from '../src/polygon.ts';

/** Builds a polygon around central Italy with one vertex per radius, at evenly spaced angles. */
function buildStarPolygon(radii) {
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [12 + radius * Math.cos(angle), 42 + radius * Math.sin(angle)];
  });
}

const buildRegularPolygon = (vertexCount) => buildStarPolygon(Array(vertexCount).fill(1));
const parsePoints = (text) => text.split(', ').map((point) => point.split(' ').map(Number));

test.each([
  ['a triangle', '9 45, 10 45, 10 46', null],
  ['a closed ring', '9 45, 10 45, 10 46, 9 45', null],
  ['a point tapped twice', '9 45, 10 45, 10 45, 10 46', null],
  ['two points', '9 45, 10 45', 'polygon_too_few_points'],
  ['points on one line', '9 45, 10 45, 11 45', 'polygon_too_few_points'],
  ['a point in France', '9 45, 10 45, 2.3 46', 'polygon_outside_italy'],
  ['crossing edges', '9 45, 10 46, 10 45, 9 46', 'polygon_edges_cross'],
  ['a crossing made by the closing edge', '9 45, 10 45, 9 46, 10 46', 'polygon_edges_cross'],
  ['a vertex on another edge', '9 45, 11 45, 11 46, 10 45, 9 46', 'polygon_edges_cross'],
  ['an edge that doubles back', '9 45, 11 45, 10 45, 10 46', 'polygon_edges_cross'],
])('%s (%s) gives %s', (_name, points, expectedError) => {
  expect(findPolygonError(parsePoints(points))).toBe(expectedError);
});

test.each([
  [50, null],
  [51, 'polygon_too_many_points'],
])('%d points give %s', (vertexCount, expectedError) => {
  expect(findPolygonError(buildRegularPolygon(vertexCount))).toBe(expectedError);
});

test('every star-shaped polygon is valid', async () => {
  const radii = fc.array(fc.double({ min: 0.001, max: 4, noNaN: true }), { minLength: 3, maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(radii, (values) => findPolygonError(buildStarPolygon(values)) === null));
});

test('swapping two neighbouring vertices of a convex polygon makes its edges cross', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: 50 }), fc.nat(), (vertexCount, indexSeed) => {
      const vertices = buildRegularPolygon(vertexCount);
      const index = indexSeed % (vertexCount - 1);
      const swappedVertices = vertices.toSpliced(index, 2, vertices[index + 1], vertices[index]);
      return findPolygonError(swappedVertices) === 'polygon_edges_cross';
    }),
  );
});
