import type { Page } from "@playwright/test";
import type { Device } from "./device";

/** The app's own lock. Reading the list without it would make Chromium forget a notification that is being shown. */
const LOCK = "notifications";

/** The real notifications that the browser is showing for the app. */
export function shownNotifications(page: Page, tag?: string) {
  return page.evaluate(
    async ({ lock, tag }) => {
      const worker = await navigator.serviceWorker.ready;
      const shown = await navigator.locks.request(lock, () => worker.getNotifications({ tag }));
      return shown.map((it) => {
        const { actions } = it as Notification & { actions: { action: string }[] };
        return { title: it.title, body: it.body, buttons: actions.map(({ action }) => action) };
      });
    },
    { lock: LOCK, tag },
  );
}

export async function notificationTitles(page: Page, tag?: string): Promise<string[]> {
  return (await shownNotifications(page, tag)).map(({ title }) => title).sort();
}

/** A test cannot reach the desktop's notification centre, so the click is handed to the real service worker. */
export async function clickNotification({ context, page }: Device, title: string, action = "") {
  // The device's clock does not reach into a worker.
  const source = `(async () => {
    Date.now = () => ${await page.evaluate(() => Date.now())};
    const shown = await navigator.locks.request(${JSON.stringify(LOCK)}, () => registration.getNotifications());
    const notification = shown.find((it) => it.title === ${JSON.stringify(title)});
    const event = new NotificationEvent("notificationclick", { notification, action: ${JSON.stringify(action)} });
    // Only the browser's own events may extend the worker's life, or focus a window.
    let work;
    event.waitUntil = (promise) => (work = promise);
    dispatchEvent(event);
    await work.catch((error) => { if (error.name !== "InvalidAccessError") throw error; });
  })()`;
  await context.serviceWorkers()[0]!.evaluate(source);
}
