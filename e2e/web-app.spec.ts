import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import { buildServiceWorker } from "../scripts/service-worker";
import { expect, seedPet, signIn, test as base } from "./harness";

const test = base.extend<{ webDir: string }>({
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  // eslint-disable-next-line no-empty-pattern
  webDir: async ({}, use) => {
    const webDir = mkdtempSync(join(tmpdir(), "web-app-"));
    const build = fileURLToPath(new URL("../client/dist", import.meta.url));
    cpSync(build, webDir, { recursive: true, filter: (path) => !path.endsWith(".br") });
    await use(webDir);
    rmSync(webDir, { recursive: true });
  },
  serverOptions: ({ webDir }, use) => use({ env: { WEB_DIR: webDir } }),
});

/** Replaces the build as a release does: other words on Pet List, and a new name for every script. */
async function release(webDir: string) {
  const scriptDir = join(webDir, "_expo/static/js/web");
  const scripts = readdirSync(scriptDir).map((name) => join(scriptDir, name));
  const renamed = (path: string) => path.replace(/[0-9a-f]{32}\.js$/, `${"0".repeat(32)}.js`);
  for (const file of [join(webDir, "index.html"), ...scripts]) {
    let text = readFileSync(file, "utf8").replaceAll("Add your first pet", "Welcome to the new version");
    for (const script of scripts) text = text.replaceAll(basename(script), basename(renamed(script)));
    writeFileSync(file, text);
    renameSync(file, renamed(file));
  }
  await buildServiceWorker(webDir);
}

const untilCached = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");

test("a new version gets in at the next load, and the page that is open keeps working", async ({ open, webDir }) => {
  const { page } = await open.signedOut();
  await untilCached(page);
  await page.getByLabel("E-mail address").fill("half@typed");
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Network.clearBrowserCache");

  await release(webDir);
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await page.waitForFunction((old) => navigator.serviceWorker.controller !== old, oldWorker);
  await untilCached(page);

  await expect(page.getByLabel("E-mail address")).toHaveValue("half@typed");
  // Signing in loads the old version's SQLite worker, which the server no longer has.
  await signIn(page, "owner@example.com");
  await expect(page.getByText("Add your first pet")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Welcome to the new version")).toBeVisible();
});

test("with the server gone, any screen opens with its icons and data, and no API reply was cached", async ({
  open,
  server,
}) => {
  const user = await server.signIn();
  await seedPet(user);
  const { page, goto } = await open.as(user);
  await expect(page.getByText("Biscuit")).toBeVisible();
  await untilCached(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Network.clearBrowserCache");

  await server.stop();
  await goto("/log");

  await expect(page.getByText("Biscuit · Today")).toBeVisible();
  await expect.poll(() => page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(["loaded"]);
  const cached = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain("/app/index.html");
  expect(cached.filter((path) => !path.startsWith("/app/"))).toEqual([]);
});
