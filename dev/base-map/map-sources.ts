import { readFileSync } from 'node:fs';
import { isInsideBounds, type Bounds, type Point } from '@aste/domain/geometry';
import { listTowns } from '@aste/domain/places/place-list';
import type { Feature, FeatureCollection, GeoJSON, GeoJsonProperties, Geometry, Polygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { offsetPoint } from '../offset-point.ts';
import { isInsideItaly, ITALY_OUTLINE, PROVINCE_BORDERS, type AreaCollection } from './italy-outline.ts';

export const SOURCE_NAMES = ['countries', 'borders', 'land-border', 'italy', 'provinces', 'towns', 'areas'] as const;
type SourceName = (typeof SOURCE_NAMES)[number];

/** ISO 3166 numeric code. */
const ITALY_ID = '380';
const MAP_BOUNDS: Bounds = [-10, 28, 30, 53];

const AREA_LABELS: [kind: 'sea' | 'country', name: string, lng: number, lat: number][] = [
  ['sea', 'Mar Ligure', 8.7, 43.5],
  ['sea', 'Mar Tirreno', 12, 39.9],
  ['sea', 'Mar Ionio', 18.2, 38.1],
  ['sea', 'Mar Adriatico', 15.6, 42.7],
  ['country', 'Francia', 4.6, 45.6],
  ['country', 'Svizzera', 8, 46.95],
  ['country', 'Austria', 14.2, 47.45],
  ['country', 'Slovenia', 14.9, 46.1],
  ['country', 'Croazia', 16.7, 45.6],
  ['country', 'Tunisia', 9.5, 35.9],
];

function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function isNearItaly([outerRing = []]: Position[][]): boolean {
  return outerRing.some((position) => isInsideBounds(position as Point, MAP_BOUNDS));
}

function createDisc(centre: Point): Polygon {
  const ring = Array.from({ length: 25 }, (_, index) => offsetPoint(centre, 1, (index % 24) / 24));
  return { type: 'Polygon', coordinates: [ring] };
}

export function createMapSources(): Record<SourceName, GeoJSON> {
  const worldFile = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
  const world = JSON.parse(readFileSync(worldFile, 'utf8')) as Topology<{ countries: AreaCollection }>;
  const countries: AreaCollection = {
    type: 'GeometryCollection',
    geometries: world.objects.countries.geometries.filter((country) =>
      merge(world, [country]).coordinates.some(isNearItaly),
    ),
  };
  const foreignLand = merge(
    world,
    countries.geometries.filter(({ id }) => id !== ITALY_ID),
  );
  // Towns that the coarse outline leaves in the water get a disc of land.
  const discs = listTowns()
    .map(({ lng, lat }): Point => [lng, lat])
    .filter((centre) => !isInsideItaly(centre))
    .map(createDisc);

  return {
    countries: { ...foreignLand, coordinates: foreignLand.coordinates.filter(isNearItaly) },
    borders: mesh(world, countries, (left, right) => left !== right && left.id !== ITALY_ID && right.id !== ITALY_ID),
    'land-border': mesh(world, countries, (left, right) => (left.id === ITALY_ID) !== (right.id === ITALY_ID)),
    italy: createCollection([ITALY_OUTLINE, ...discs].map((geometry) => createFeature(geometry))),
    provinces: PROVINCE_BORDERS,
    towns: createCollection(
      listTowns().map(({ name, population, lng, lat }) =>
        createFeature({ type: 'Point', coordinates: [lng, lat] }, { name, population }),
      ),
    ),
    areas: createCollection(
      AREA_LABELS.map(([kind, name, ...coordinates]) => createFeature({ type: 'Point', coordinates }, { kind, name })),
    ),
  };
}
