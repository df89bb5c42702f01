import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";
import { everythingIn, FIXTURES } from "./testing/contents";
import { openNodeDriver } from "./testing/node-driver";
import { openTestStore } from "./testing/test-store";

const folder = mkdtempSync(join(tmpdir(), "device-"));
afterAll(() => rmSync(folder, { recursive: true }));

it.each(readdirSync(FIXTURES).filter((name) => name.endsWith(".db")))(
  "opens the released %s whole, with its unsent changes",
  async (name) => {
    const path = join(folder, name);
    copyFileSync(join(FIXTURES, name), path);
    const expected = JSON.parse(readFileSync(join(FIXTURES, name.replace(/db$/, "json")), "utf8"));
    const store = await openTestStore({ path });
    expect(await everythingIn(store)).toMatchObject(expected);
    await store.close();
  },
);

it("leaves alone a database that a newer app has written", async () => {
  const path = join(folder, "newer.db");
  const driver = openNodeDriver(path);
  await driver.exec("PRAGMA user_version = 999");
  await driver.close();
  await expect(openTestStore({ path })).rejects.toThrow("newer version of the app");
});
