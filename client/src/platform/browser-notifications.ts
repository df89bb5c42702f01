import { Mutex } from "async-mutex";

/** A page without HTTPS has neither. */
export const canNotify = "Notification" in globalThis && "serviceWorker" in navigator;

// A dismissal must not overtake the posting that it undoes.
const turns = new Mutex();

/** Only a service worker's notification can have buttons, bring its tab back, or appear in a phone's browser. */
function withWorker(use: (worker: ServiceWorkerRegistration) => Promise<void>): Promise<void> {
  return turns.runExclusive(async () => {
    if (canNotify && Notification.permission === "granted") await use(await navigator.serviceWorker.ready);
  });
}

/** It replaces any with the same tag and stays until answered. Without permission, nothing is shown. */
export function showInBrowser(title: string, options: NotificationOptions & { tag: string }): Promise<void> {
  const lasting = { ...options, requireInteraction: true, renotify: !options.silent };
  return withWorker((worker) => worker.showNotification(title, lasting));
}

export function closeInBrowser(tag: string): Promise<void> {
  return withWorker(async (worker) => (await worker.getNotifications({ tag })).forEach((shown) => shown.close()));
}
