import { getBounds, isInsideBounds } from '@aste/domain/geometry';
import * as fc from 'fast-check';
import { fitCamera, getViewport, projectToPixel } from '../src/features/map/camera.ts';
import { getGroupKey, getGroupKind, groupLots } from '../src/features/map/group-lots.ts';
import { findCrowdedGroups } from '../src/features/map/marker-appearance.ts';

function createPoint([lng, lat], count = 1) {
  const id = count === 1 ? `${lng},${lat}` : null;
  return { id, lng, lat, count, starting_price_eur: 1000, position: 'exact', bbox: null };
}

function createRow(length) {
  return Array.from({ length }, (_, index) => createPoint([9 + index / 1000, 45]));
}

function sumCounts(items) {
  return items.reduce((sum, item) => sum + item.count, 0);
}

const coordinates = fc
  .tuple(fc.integer({ min: 700, max: 1800 }), fc.integer({ min: 3600, max: 4700 }))
  .map((hundredths) => hundredths.map((value) => value / 100));
const zooms = fc.integer({ min: 40, max: 190 }).map((tenths) => tenths / 10);
const pointLists = fc.array(
  fc.tuple(coordinates, fc.constantFrom(1, 1, 2, 300)).map(([point, count]) => createPoint(point, count)),
  { maxLength: 200, size: 'max' },
);

test('the counts of the groups add up to the total', async () => {
  await fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => sumCounts(groupLots(points, zoom)) === sumCounts(points)),
  );
});

test('every group has its own key', async () => {
  await fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => {
      const keys = groupLots(points, zoom).map(getGroupKey);
      return new Set(keys).size === keys.length;
    }),
  );
});

test('cluster discs never overlap', async () => {
  await fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => {
      fc.pre(sumCounts(points) > 100);
      const pixels = groupLots(points, zoom).map((group) => projectToPixel(group.point, zoom));
      return pixels.every(([x, y], index) =>
        pixels.slice(index + 1).every(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) > 51),
      );
    }),
  );
});

test('100 lots are not clustered, and 101 are', () => {
  expect(groupLots(createRow(100), 5)).toHaveLength(100);
  expect(groupLots(createRow(101), 5).map(getGroupKind)).toEqual(['cluster']);
});

test.each([2, 300])('%i lots on one spot form a stack at its exact coordinates', (length) => {
  const groups = groupLots(
    Array.from({ length }, () => createPoint([9.274, 45.584])),
    12,
  );

  expect(groups.map(getGroupKind)).toEqual(['stack']);
  expect(groups[0]).toMatchObject({ count: length, bounds: [9.274, 45.584, 9.274, 45.584] });
});

test('of two overlapping pills, the one with fewer lots becomes a dot', () => {
  const groups = groupLots([createPoint([9.274, 45.585]), createPoint([9.274, 45.584], 90)], 12).sort(
    (a, b) => a.count - b.count,
  );
  const markers = groups.map((group) => ({ group, appearance: { shape: 'pill', size: { width: 80, height: 28 } } }));

  expect([...findCrowdedGroups(markers, 12)].map((group) => group.count)).toEqual([1]);
});

test('a fitted camera shows every point of its bounds', async () => {
  const size = { width: 390, height: 760 };
  await fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1 }), (points) => {
      const camera = fitCamera(getBounds(points), size, { top: 140, bottom: 100, horizontal: 16 });
      return points.every((point) => isInsideBounds(point, getViewport(camera, size).bounds));
    }),
  );
});
