import { cpSync } from 'node:fs';

// Metro does not bundle web workers. Expo serves and exports the files in public/ unchanged.
cpSync(
  new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  new URL('../public/maplibre/maplibre-gl-worker.mjs', import.meta.url),
);
