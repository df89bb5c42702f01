import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";

/** The most script that a newcomer may have to wait for. */
export const FIRST_SCRIPT_BYTES = 353_000;

/** Opens the app in a browser that has never seen it, and adds up the scripts that the page fetched, as sent. */
export async function scriptBytesToSignIn(page: Page, serverUrl: string): Promise<number> {
  await page.goto(`${serverUrl}/app/`);
  await page.getByLabel("E-mail address").waitFor();
  return page.evaluate(() =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith(".js"))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );
}

/** Every script of the page, compressed. SQLite's worker is not one. */
export function wholeAppBytes(): number {
  const folder = fileURLToPath(new URL("../../client/dist/_expo/static/js/web", import.meta.url));
  return readdirSync(folder)
    .filter((name) => name.endsWith(".js.br") && !name.startsWith("worker-"))
    .reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
}
