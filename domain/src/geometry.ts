import { z } from 'zod';

export type Point = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const ITALY_BOUNDS: Bounds = [6.6, 35.2, 18.8, 47.1];

const MERCATOR_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Slightly under the shortest degree of latitude, so bounds derived from it are never too small. */
const MIN_METRES_PER_DEGREE = 110_000;

const longitudeSchema = z.number().min(-180).max(180);
const latitudeSchema = z.number().min(-90).max(90);

export const pointSchema = z.tuple([longitudeSchema, latitudeSchema]);

export const boundsSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west <= east && south <= north, 'Expected [west, south, east, north]')
  .describe('[west, south, east, north] in degrees, edges included.');

export function isInsideBounds([lng, lat]: Point, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function getBounds(points: readonly Point[]): Bounds {
  const longitudes = points.map(([lng]) => lng);
  const latitudes = points.map(([, lat]) => lat);
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}

/** Returns bounds that contain every point within `radiusMetres` of the centre. */
export function getCircleBounds([lng, lat]: Point, radiusMetres: number): Bounds {
  const latitudeSpan = radiusMetres / MIN_METRES_PER_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos((Math.abs(lat) + latitudeSpan) * RADIANS_PER_DEGREE);
  return [lng - longitudeSpan, lat - latitudeSpan, lng + longitudeSpan, lat + latitudeSpan];
}

/** Projects to Web Mercator (EPSG:3857), where a straight line on the screen is a straight line. */
export function projectToMercator([lng, lat]: Point): [x: number, y: number] {
  return [
    MERCATOR_RADIUS_M * lng * RADIANS_PER_DEGREE,
    MERCATOR_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}
