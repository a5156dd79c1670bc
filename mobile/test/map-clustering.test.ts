import { getBounds, isInsideBounds } from '@aste/domain/geometry';
import * as fc from 'fast-check';
import { fitCamera, getViewport, projectToPixel } from '../src/features/map/camera.ts';
import { getGroupKind, groupLots } from '../src/features/map/group-lots.ts';
import { getGroupKey } from '../src/features/map/lot-group.ts';
import { getAppearance, getMarkerSize } from '../src/features/map/marker-appearance.ts';
import { mapTexts } from '../src/features/map/texts.ts';
import { i18n } from '../src/i18n/texts.ts';

function createPoint([lng, lat], count = 1) {
  const id = count === 1 ? `${lng},${lat}` : null;
  return { id, lng, lat, count, starting_price_eur: 1000, position: 'exact', bbox: null };
}

/** At zoom 12 the lots are about 54 points apart, which is enough for their markers. */
function createColumn(length) {
  return Array.from({ length }, (_, index) => createPoint([9, 45 + index * 0.013]));
}

function getTouchTarget(group, zoom, language) {
  const translator = { t: i18n.getFixedT(language, mapTexts.namespace), language };
  const { width, height } = getMarkerSize(getAppearance(group, translator), false);
  const [x, y] = projectToPixel(group.point, zoom);
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

function doTargetsOverlap(first, second) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

function sumCounts(items) {
  return items.reduce((sum, item) => sum + item.count, 0);
}

const coordinates = fc
  .tuple(fc.integer({ min: 700, max: 1800 }), fc.integer({ min: 3600, max: 4700 }))
  .map((hundredths) => hundredths.map((value) => value / 100));
const zooms = fc.integer({ min: 40, max: 190 }).map((tenths) => tenths / 10);
const lotFields = fc.record({
  position: fc.constantFrom('exact', 'town'),
  starting_price_eur: fc.constantFrom(1000, 999_999, 12_300_000),
});
const pointLists = fc.array(
  fc
    .tuple(coordinates, fc.constantFrom(1, 1, 2, 300), lotFields)
    .map(([point, count, fields]) => ({ ...createPoint(point, count), ...fields })),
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

test.each(['it', 'en'])('the touch targets of markers never overlap, in %s', async (language) => {
  await fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => {
      const targets = groupLots(points, zoom).map((group) => getTouchTarget(group, zoom, language));
      return targets.every(
        (target, index) => !targets.slice(0, index).some((other) => doTargetsOverlap(target, other)),
      );
    }),
  );
});

test('100 lots are not clustered, and 101 are', () => {
  expect(groupLots(createColumn(100), 12)).toHaveLength(100);
  expect(groupLots(createColumn(101), 12).map(getGroupKind)).toContain('cluster');
});

test('two lots whose markers would overlap form a cluster, which a closer zoom splits', () => {
  expect(groupLots(createColumn(2), 11).map(getGroupKind)).toEqual(['cluster']);
  expect(groupLots(createColumn(2), 12).map(getGroupKind)).toEqual(['lot', 'lot']);
});

test.each([2, 300])('%i lots on one spot form a stack at its exact coordinates', (length) => {
  const groups = groupLots(
    Array.from({ length }, () => createPoint([9.274, 45.584])),
    12,
  );

  expect(groups.map(getGroupKind)).toEqual(['stack']);
  expect(groups[0]).toMatchObject({ count: length, bounds: [9.274, 45.584, 9.274, 45.584] });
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
