/* global self, caches, fetch, Response, URL */
// Metro's bundles have no fingerprints to precache. This worker always asks the network first, so it never serves stale
// code, and answers from its cache only when the network fails.
const CACHE_NAME = 'development';
const SERVER_PATH = /^\/(api|staff|healthz|dev|photos)(\/|$)/;
const APP_FILE_PATH = /\.bundle$|^\/assets/;

/** The first page loads before the worker exists. */
async function cacheAppShell() {
  const cache = await caches.open(CACHE_NAME);
  const page = await fetch('/', { headers: { accept: 'text/html' } });
  const scripts = (await page.clone().text()).matchAll(/<script src="([^"]+)"/g);
  await cache.addAll([...scripts].map(([, url]) => url));
  await cache.put('/', page);
}

async function fetchNetworkFirst(event, cacheKey) {
  const cache = await caches.open(CACHE_NAME);
  try {
    const response = await fetch(event.request);
    if (response.ok) event.waitUntil(cache.put(cacheKey, response.clone()));
    return response;
  } catch {
    return (await cache.match(cacheKey, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', (event) => event.waitUntil(cacheAppShell().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || event.request.method !== 'GET' || SERVER_PATH.test(pathname)) return;
  if (APP_FILE_PATH.test(pathname)) event.respondWith(fetchNetworkFirst(event, event.request));
  else if (event.request.mode === 'navigate' && !pathname.includes('.'))
    event.respondWith(fetchNetworkFirst(event, '/'));
});
