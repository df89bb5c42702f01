// Keeps the web app on the device. It answers only for the app's own files: the API lies outside its scope.
//
// A new version takes over as soon as it is stored, and shows at the next page load. No page is ever reloaded for it,
// since that page may hold a call or a half-written form.
import { cacheNames, clientsClaim, setCacheNameDetails } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/service-worker.ts. */
declare const BUILD: { version: string; files: PrecacheEntry[] };

const CACHE_PREFIX = "web-app";
const EARLIER_VERSIONS_KEPT = 3;

importScripts("notification-clicks.js");

setCacheNameDetails({ prefix: CACHE_PREFIX, suffix: BUILD.version });
precacheAndRoute(BUILD.files);
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")));

// A page of an earlier version loads some files late, such as SQLite at sign-in, and the server no longer has them.
registerRoute(
  ({ url }) => url.href.startsWith(self.registration.scope),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

async function dropOldVersions(): Promise<void> {
  const oldestFirst = await caches.keys();
  const earlier = oldestFirst.filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheNames.precache);
  await Promise.all(earlier.slice(0, -EARLIER_VERSIONS_KEPT).map((name) => caches.delete(name)));
}

self.addEventListener("install", () => void self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(dropOldVersions()));
clientsClaim();
