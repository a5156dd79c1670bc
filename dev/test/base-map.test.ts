import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { BASE_MAP_STYLE_PATHS, registerBaseMapRoutes } from '../base-map/base-map-routes.ts';
import { isInsideItaly } from '../base-map/italy-outline.ts';

const app = Fastify();
registerBaseMapRoutes(app);
const fetchJson = async (path: string) => (await app.inject(path)).json();

test.each(Object.values(BASE_MAP_STYLE_PATHS))('%s is a valid MapLibre style', async (path) => {
  expect(validateStyleMin(await fetchJson(path))).toEqual([]);
});

test('the same server serves every source of the style', async () => {
  const style = await fetchJson(BASE_MAP_STYLE_PATHS.light);

  for (const { data } of Object.values<{ data: string }>(style.sources)) {
    const { features, coordinates } = await fetchJson(data);
    expect((features ?? coordinates).length).toBeGreaterThan(0);
  }
  expect(JSON.stringify(style)).not.toContain('http');
});

test.each([
  ['Milan', 9.19, 45.46, true],
  ['Nuoro', 9.33, 40.32, true],
  ['the Gulf of Naples', 14.25, 40.72, false],
  ['Lugano', 8.95, 46.01, false],
])('%s at %f, %f is inside Italy: %s', (_name, lng, lat, expected) => {
  expect(isInsideItaly([lng, lat])).toBe(expected);
});
