/* global self, caches */
// Part of the service worker. A click waits in a cache until the app has handled it, so none is lost while the app is
// closed, starting or signed out. src/platform/alerts/index.web.ts reads it.
const CLICKS = "notification-clicks";

async function passOnClick({ action, notification }) {
  const click = { action, data: notification.data, shownAtMs: notification.timestamp, clickedAtMs: Date.now() };
  const cache = await caches.open(CLICKS);
  await cache.put(`${self.registration.scope}${CLICKS}/${crypto.randomUUID()}`, Response.json(click));
  const channel = new BroadcastChannel(CLICKS);
  channel.postMessage("click");
  channel.close();

  const [app] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!app) await self.clients.openWindow(self.registration.scope);
  else if (!action) await app.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(passOnClick(event));
});
