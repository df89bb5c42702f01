/** A page without HTTPS has neither. */
export const canNotify = "Notification" in globalThis && "serviceWorker" in navigator;

/**
 * Showing, listing and closing take turns. Chromium forgets a notification if the list is read while it is being shown,
 * and it can then no longer be found or closed. Nor may a dismissal overtake the posting that it undoes.
 */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request("notifications", work);
}

/** Only a service worker's notification can have buttons, bring its tab back, or appear in a phone's browser. */
async function withWorker(use: (worker: ServiceWorkerRegistration) => Promise<void>): Promise<void> {
  if (!canNotify || Notification.permission !== "granted") return;
  const worker = await navigator.serviceWorker.ready;
  await inTurn(() => use(worker));
}

/** It replaces any with the same tag and stays until answered. Without permission, nothing is shown. */
export function showInBrowser(title: string, options: NotificationOptions & { tag: string }): Promise<void> {
  const lasting = { ...options, requireInteraction: true, renotify: !options.silent };
  return withWorker((worker) => worker.showNotification(title, lasting));
}

export function closeInBrowser(tag: string): Promise<void> {
  return withWorker(async (worker) => (await worker.getNotifications({ tag })).forEach((shown) => shown.close()));
}

/** It does not wait for a worker that is still being installed, which has shown nothing. */
export async function shownInBrowser(): Promise<Notification[]> {
  const worker = canNotify ? await navigator.serviceWorker.getRegistration() : undefined;
  return worker?.active ? inTurn(() => worker.getNotifications()) : [];
}
