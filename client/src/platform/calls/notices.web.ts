import { Mutex } from "async-mutex";
import type { Notice } from "./notice-types";

// A dismissal must not overtake the posting that it undoes.
const turns = new Mutex();

/** Only a service worker's notification can bring its tab back. A page without HTTPS has neither. */
function withWorker(use: (worker: ServiceWorkerRegistration) => Promise<void>): Promise<void> {
  return turns.runExclusive(async () => {
    if (globalThis.Notification?.permission === "granted") await use(await navigator.serviceWorker.ready);
  });
}

export function showNotice({ id, title, body, href, silent = false }: Notice): Promise<void> {
  const options = { tag: id, body, data: { href }, silent, renotify: !silent, requireInteraction: true };
  return withWorker((worker) => worker.showNotification(title, options));
}

export function clearNotice(id: Notice["id"]): Promise<void> {
  return withWorker(async (worker) => (await worker.getNotifications({ tag: id })).forEach((shown) => shown.close()));
}
