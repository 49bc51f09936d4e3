import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { StaleWhileRevalidate } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Set by the build. */
declare const WEBSITE_FILES: PrecacheEntry[];

const MAX_MAP_FILES = 1000;

// The API is never answered from here: what it shows depends on who asks, and exports are too large to pass through.
const API = /^\/api\//;
const FILE_NAME = /^[^?]*\.\w+(\?|$)/;

precacheAndRoute(WEBSITE_FILES);

registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API, FILE_NAME] }));

// The map's style, tiles and fonts are all that scripts fetch besides the API. The least recently viewed go first.
registerRoute(
  ({ request, url, sameOrigin }) =>
    request.mode === 'cors' && request.destination === '' && !(sameOrigin && API.test(url.pathname)),
  new StaleWhileRevalidate({
    cacheName: 'map',
    plugins: [new ExpirationPlugin({ maxEntries: MAX_MAP_FILES, purgeOnQuotaError: true })],
  }),
);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
