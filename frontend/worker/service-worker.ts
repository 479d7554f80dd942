// Lets the web app open with no signal. It stores the built files and nothing else: no reply of the
// API, no photo, and no page that the server wrote for a link.
import { sharedLinkAt } from '@nightlife/contract/rules/shared-links';
import { cacheNames, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Both are filled in by `scripts/build-worker.ts`. */
declare const RELEASE: string;
declare const FILES: PrecacheEntry[];

const PREFIX = 'nightlife';
const RELEASES_KEPT = 3;
const LINK_PAGE_TIMEOUT_SECONDS = 2;
const BUILT_FILE = /^\/(_expo|assets)\//;
/** The API, and any file, such as `/.well-known/assetlinks.json`. */
const NOT_A_SCREEN = [/^\/api\//, /^[^?]*\./];

// Each release has a cache of its own. A launch gets the newest page, while a page that is still
// open goes on finding the chunks of its own release, whose names no other release uses.
setCacheNameDetails({ prefix: PREFIX, suffix: RELEASE });
precacheAndRoute(FILES);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && BUILT_FILE.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

const savedPage = createHandlerBoundToURL('/index.html');
const linkPage = new NetworkOnly({
  networkTimeoutSeconds: LINK_PAGE_TIMEOUT_SECONDS,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        // A proxy's error page is no better than no signal.
        if (response.status >= 500) throw new Error(`The server answered ${response.status}.`);
        return response;
      },
      handlerDidError: ({ request, event }) =>
        savedPage({ request, event, url: new URL(request.url) }),
    },
  ],
});
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && sharedLinkAt(url.pathname),
  linkPage,
);
registerRoute(new NavigationRoute(savedPage, { denylist: NOT_A_SCREEN }));

async function dropOldReleases(): Promise<void> {
  const earlier = (await caches.keys()).filter(
    (name) => name.startsWith(PREFIX) && name !== cacheNames.precache,
  );
  await Promise.all(earlier.slice(0, 1 - RELEASES_KEPT).map((name) => caches.delete(name)));
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(dropOldReleases()));
