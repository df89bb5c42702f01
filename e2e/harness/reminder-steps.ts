import { expect, type Page } from "@playwright/test";
import type { Device } from "./device";

export const doseRow = (page: Page, name: string) => page.getByRole("group", { name });

/** Presses one of a dose's buttons, and waits for what its row then says. */
export async function pressOnDose(page: Page, name: string, label: string, shows: string | RegExp) {
  await doseRow(page, name).getByRole("button", { name: label }).click();
  await expect(doseRow(page, name)).toContainText(shows);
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
