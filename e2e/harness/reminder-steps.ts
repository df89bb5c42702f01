import { expect, type Page } from "@playwright/test";
import type { Device } from "./device";

export const doseRow = (page: Page, name: string) => page.getByRole("group", { name });

/** Presses one of a dose's buttons, and waits for what its row then says. */
export async function pressOnDose(page: Page, name: string, label: string, shows: string | RegExp) {
  await doseRow(page, name).getByRole("button", { name: label }).click();
  await expect(doseRow(page, name)).toContainText(shows);
}

/** The real notifications that the browser is showing for the app. */
export function shownAlerts(page: Page) {
  return page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map((it) => {
      const { actions } = it as Notification & { actions: { action: string }[] };
      return { title: it.title, body: it.body, buttons: actions.map(({ action }) => action) };
    });
  });
}

/** A test cannot reach the desktop's notification centre, so the click is handed to the real service worker. */
export async function clickAlert({ context, page }: Device, title: string, action = "") {
  // The device's clock does not reach into a worker.
  const source = `(async () => {
    Date.now = () => ${await page.evaluate(() => Date.now())};
    const notification = (await registration.getNotifications()).find((it) => it.title === ${JSON.stringify(title)});
    const event = new NotificationEvent("notificationclick", { notification, action: ${JSON.stringify(action)} });
    // Only the browser's own events may extend the worker's life, or focus a window.
    let work;
    event.waitUntil = (promise) => (work = promise);
    dispatchEvent(event);
    await work.catch((error) => { if (error.name !== "InvalidAccessError") throw error; });
  })()`;
  await context.serviceWorkers()[0]!.evaluate(source);
}

/** On Reminders. Until then, a jump of the clock would pass the alert by. */
export function waitUntilSetFor(page: Page, when: string) {
  return expect(page.getByText(`The next is set for ${when}`)).toBeVisible();
}

export async function goOffline({ context, page }: Device) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await context.setOffline(true);
}

/** Lets the device's clock run on to an instant, firing the timers that fall due. */
export async function runUntil(page: Page, instant: string) {
  await page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())));
}
