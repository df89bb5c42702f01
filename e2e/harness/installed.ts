import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, type Browser } from "@playwright/test";
import { acceptCall, expectBothWays, goAvailable, observeMedia, requestCall } from "./call-steps";
import { openDevice, type Device } from "./device";
import { addPet, enterCode, requestCode } from "./steps";
import { button } from "./steps";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Packs this checkout, and installs the tarball in a temporary folder outside it. */
export async function installTarball() {
  const folder = await mkdtemp(join(tmpdir(), "senior-pet-care-installed-"));
  const npm = (cwd: string, ...args: string[]) => promisify(execFile)("npm", args, { cwd });
  await npm(ROOT, "pack", "--pack-destination", folder);
  const [tarball] = await readdir(folder);
  await npm(folder, "install", "--prefix", folder, "--prefer-offline", "--no-audit", `./${tarball}`);
  return {
    folder,
    command: join(folder, "node_modules/.bin/senior-pet-care"),
    remove: () => rm(folder, { recursive: true }),
  };
}

/** Through the screens alone, from two empty browsers to video and sound both ways. */
export async function callFromScratch(
  browser: Browser,
  serverUrl: string,
  codeFor: (email: string) => Promise<string>,
): Promise<[owner: Device, vet: Device]> {
  async function arrive(email: string): Promise<Device> {
    const device = await openDevice(browser, serverUrl, null, { path: null });
    await observeMedia(device);
    await device.page.goto(serverUrl);
    await requestCode(device.page, email);
    await enterCode(device.page, await codeFor(email));
    return device;
  }

  const [owner, vet] = await Promise.all([arrive("owner@example.com"), arrive("vet@example.com")]);
  await goAvailable(vet.page);
  await addPet(owner.page);
  await owner.goto("/consult");
  await requestCall(owner.page);
  await acceptCall(vet.page);
  await expectBothWays([owner.page, vet.page]);
  return [owner, vet];
}

export async function hangUpAndClose([owner, vet]: Device[]): Promise<void> {
  await button(owner.page, "Hang up").click();
  await expect(button(vet.page, "Hang up")).toBeHidden();
  await Promise.all([owner.context.close(), vet.context.close()]);
  expect([...owner.faults, ...vet.faults]).toEqual([]);
}
