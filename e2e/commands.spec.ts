import { rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { createDataDir, freePort, spawnServer, startProgram } from "../server/src/testing";
import { callFromScratch, hangUpAndClose, installTarball, ROOT } from "./harness/installed";

test("npm start serves an owner and a vet in one browser, and a second start says why it cannot", async ({ page }) => {
  const env = {
    ...process.env,
    FORCE_COLOR: undefined,
    PORT: String(await freePort()),
    DATA_DIR: await createDataDir(),
  };
  const start = () => startProgram(process.execPath, [join(ROOT, "scripts/start.js")], { env });
  const first = start();
  await first.until(() => first.output().includes("000000"));
  expect(first.output()).not.toMatch(/Installing|Building/);

  const addresses = first.output().match(/http:\S+/g)!;
  expect(addresses.map((address) => new URL(address).hostname)).toEqual(["localhost", "127.0.0.1"]);
  for (const address of addresses) {
    await page.goto(address);
    await expect(page.getByLabel("E-mail address")).toBeVisible();
  }

  const second = start();
  expect(await second.exited).toBe(1);
  expect(second.output().trim().split("\n")).toEqual([expect.stringContaining(env.DATA_DIR)]);
  expect(await first.stop()).toBe(0);
  await rm(env.DATA_DIR, { recursive: true });
});

test("the tarball, installed outside the checkout, serves a consultation", async ({ browser }) => {
  const { folder, command, remove } = await installTarball();
  const server = await spawnServer({ DATA_DIR: join(folder, "data") }, [command]);
  await hangUpAndClose(await callFromScratch(browser, server.url, async () => "000000"));

  await server.call("POST", "/auth/request-code", { email: "owner@example.com" });
  const owner = await server.signIn("owner@example.com");
  const [pet] = (await owner.call("GET", "/pets")).body;
  expect((await owner.call("GET", `/consultations?petId=${pet.id}`)).body).toMatchObject([{ status: "ended" }]);
  expect(await server.stop()).toBe(0);
  await remove();
});
