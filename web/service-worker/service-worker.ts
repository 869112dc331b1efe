import { APP_BASE } from '@ripieno/contract/screen-paths';
import { cacheNames } from 'workbox-core';
import {
  createHandlerBoundToURL,
  getCacheKeyForURL,
  matchPrecache,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { StaleWhileRevalidate } from 'workbox-strategies';
import { ACTIVATE_MESSAGE, type NotificationData } from './messages.ts';

declare const self: ServiceWorkerGlobalScope;

const PAGE_URL = 'index.html';

/** The page's Content-Security-Policy header follows server settings, which change between releases. */
async function refreshPageHeaders(): Promise<void> {
  const cacheKey = getCacheKeyForURL(PAGE_URL);
  const [cached, current] = await Promise.all([matchPrecache(PAGE_URL), fetch(PAGE_URL)]);
  const isSameRelease = (await cached?.text()) === (await current.clone().text());
  if (cacheKey && isSameRelease)
    await (await caches.open(cacheNames.precache)).put(cacheKey, current);
}

// Added before Workbox's listener, which stops the event's propagation by responding.
self.addEventListener('fetch', event => {
  // A pending request would delay the activation of a waiting release.
  if (event.request.mode === 'navigate' && !self.registration.waiting)
    event.waitUntil(refreshPageHeaders().catch(() => undefined));
});

// Only the app's own files are cached here. The API is outside APP_BASE, so no user data is.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL(PAGE_URL)));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(`${APP_BASE}/pdfjs/`),
  new StaleWhileRevalidate(),
);

async function openScreen(data: NotificationData): Promise<void> {
  // The most recently focused tab comes first.
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (tab) {
    tab.postMessage(data);
    await tab.focus();
  } else {
    await self.clients.openWindow(APP_BASE + data.path);
  }
}

// The tab that installed the worker can then load its remaining screens offline, without a reload.
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('message', event => {
  if (event.data === ACTIVATE_MESSAGE) void self.skipWaiting();
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data as NotificationData));
});
