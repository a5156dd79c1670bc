import { getBounds, projectToMercator, type Bounds, type Point } from '@aste/domain/geometry';
import { MAX_ZOOM, MIN_ZOOM, type Camera, type Size } from './map-adapter.ts';

type Pixel = [x: number, y: number];

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** The width of the world at zoom 0. */
export const WORLD_SIZE = 256;
const [HALF_WORLD_METRES] = projectToMercator([180, 0]);

/** Returns the offset of `point` from (0°, 0°), with y growing southwards as on the screen. */
export function projectToPixel(point: Point, zoom: number): Pixel {
  const [x, y] = projectToMercator(point);
  const scale = (WORLD_SIZE * 2 ** zoom) / (2 * HALF_WORLD_METRES);
  return [x * scale, -y * scale];
}

function unprojectPixel([x, y]: Pixel, zoom: number): Point {
  const radiansPerPixel = (2 * Math.PI) / (WORLD_SIZE * 2 ** zoom);
  const degreesPerRadian = 180 / Math.PI;
  return [x * radiansPerPixel * degreesPerRadian, Math.atan(Math.sinh(-y * radiansPerPixel)) * degreesPerRadian];
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function mergeBounds(boundsList: Bounds[]): Bounds {
  const corners = boundsList.flatMap(([west, south, east, north]): Point[] => [
    [west, south],
    [east, north],
  ]);
  return getBounds(corners);
}

export function measureBounds([west, south, east, north]: Bounds, zoom: number): Size {
  const [left, top] = projectToPixel([west, north], zoom);
  const [right, bottom] = projectToPixel([east, south], zoom);
  return { width: right - left, height: bottom - top };
}

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** The result is rounded, so that the camera that a map reports after a move gives the same request as its target. */
export function getViewport({ center, zoom }: Camera, { width, height }: Size): Viewport {
  const [x, y] = projectToPixel(center, zoom);
  const [west, north] = unprojectPixel([x - width / 2, y - height / 2], zoom);
  const [east, south] = unprojectPixel([x + width / 2, y + height / 2], zoom);
  return {
    bounds: [roundTo(Math.max(west, -180), 5), roundTo(south, 5), roundTo(Math.min(east, 180), 5), roundTo(north, 5)],
    zoom: roundTo(zoom, 2),
  };
}

/** Returns the closest camera that shows all of `bounds` inside the padding. */
export function fitCamera(bounds: Bounds, size: Size, padding: Padding): Camera {
  // In a short window the padding can exceed the height.
  const availableHeight = Math.max(size.height - padding.top - padding.bottom, size.height / 3);
  const availableWidth = Math.max(size.width - 2 * padding.horizontal, size.width / 3);
  const extent = measureBounds(bounds, 0);
  const zoom = clampZoom(Math.log2(Math.min(availableWidth / extent.width, availableHeight / extent.height)));

  const [left, top] = projectToPixel([bounds[0], bounds[3]], zoom);
  const { width, height } = measureBounds(bounds, zoom);
  const center = unprojectPixel([left + width / 2, top + (height + padding.bottom - padding.top) / 2], zoom);
  return { center, zoom };
}

/** Returns the camera after the shortest vertical pan that takes `point` out of the padding, or null if it is clear. */
export function panToReveal(point: Point, { center, zoom }: Camera, size: Size, padding: Padding): Camera | null {
  const [centerX, centerY] = projectToPixel(center, zoom);
  const screenY = projectToPixel(point, zoom)[1] - centerY + size.height / 2;
  const revealedY = Math.min(Math.max(screenY, padding.top), size.height - padding.bottom);
  if (revealedY === screenY) return null;
  return { center: unprojectPixel([centerX, centerY + screenY - revealedY], zoom), zoom };
}
