import type { FastifyInstance } from 'fastify';
import { createMapSources, SOURCE_NAMES } from './map-sources.ts';
import { createMapStyle } from './map-style.ts';

const BASE_PATH = '/dev/map';

export const BASE_MAP_STYLE_PATHS = { light: `${BASE_PATH}/light.json`, dark: `${BASE_PATH}/dark.json` };

function roundCoordinate(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 1e4) / 1e4 : value;
}

/** Serves MapLibre styles of Italy, and their data, that need no network. */
export function registerBaseMapRoutes(app: FastifyInstance): void {
  app.get(BASE_MAP_STYLE_PATHS.light, () => createMapStyle('light', BASE_PATH));
  app.get(BASE_MAP_STYLE_PATHS.dark, () => createMapStyle('dark', BASE_PATH));

  let sources: ReturnType<typeof createMapSources> | undefined;
  for (const name of SOURCE_NAMES) {
    let body: string | undefined;
    app.get(`${BASE_PATH}/${name}.geojson`, (_request, reply) => {
      sources ??= createMapSources();
      body ??= JSON.stringify(sources[name], roundCoordinate);
      return reply.type('application/geo+json').header('cache-control', 'max-age=3600').send(body);
    });
  }
}
