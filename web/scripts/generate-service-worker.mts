import path from 'node:path';
import { generateSW } from 'workbox-build';

const buildDirectory = process.argv[2] ?? path.join(import.meta.dirname, '../dist');

const { warnings } = await generateSW({
  swDest: path.join(buildDirectory, 'service-worker.js'),
  globDirectory: buildDirectory,
  // Expo exports the assets of other workspaces and packages under node_modules, which Workbox ignores by default.
  globPatterns: ['index.html', '_expo/static/**/*.{js,css}', 'assets/**/*.{woff2,svg}'],
  // The map and the place search are disabled offline.
  globIgnores: ['**/maplibre-*.js', '**/place-chunk-*.js'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // A page always comes from the network when there is one, so a release shows on the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      // A path with a dot is a file, such as /robots.txt.
      urlPattern: ({ request, url }) =>
        request.mode === 'navigate' && !/^\/(api|staff|healthz|dev)(\/|$)|\./.test(url.pathname),
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    },
  ],
});
if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join('\n')}`);
