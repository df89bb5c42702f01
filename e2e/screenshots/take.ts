// npm run screenshots: uses the real app on sample data, and writes the pictures in docs/screenshots.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { chromium, expect, type Browser, type Page } from "@playwright/test";
import { SAMPLE_VETS } from "../../server/src/account/sample-vets";
import { startTestServer } from "../../server/src/testing";
import { acceptCall, callTimer, expectBothWays, goAvailable, observeMedia } from "../harness/call-steps";
import { launchOptions } from "../harness/chromium";
import { openDevice } from "../harness/device";
import { HOUSEHOLD_NOW, seedHousehold } from "../harness/household";
import { CAMERA_SIZE, CAT, VET } from "./camera-pictures";
import { button } from "../harness/steps";

const LAPTOP = { width: 1280, height: 800 };

const films = await mkdtemp(join(tmpdir(), "senior-pet-care-camera-"));
const server = await startTestServer({ now: HOUSEHOLD_NOW });
const browsers: Browser[] = [];

/** Chromium takes one film for all its cameras, so each side needs a browser. One JPEG is a film of one frame. */
async function launchSeeing(picture: string): Promise<Browser> {
  const path = join(films, `${browsers.length}.mjpeg`);
  const browser = await chromium.launch(launchOptions(`--use-file-for-fake-video-capture=${path}`));
  browsers.push(browser);
  const page = await browser.newPage({ viewport: CAMERA_SIZE });
  await page.setContent(picture);
  await page.screenshot({ path, type: "jpeg", quality: 92 });
  await page.close();
  return browser;
}

async function take(page: Page, name: string, lastToLoad: string | RegExp): Promise<void> {
  await page.getByText(lastToLoad).filter({ visible: true }).first().waitFor();
  await page.evaluate("document.activeElement.blur(), document.fonts.ready.then(() => undefined)");
  const path = fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: "disabled" });
  console.log(`docs/screenshots/${name}.png`);
}

async function takeRecords(page: Page): Promise<void> {
  await take(page, "pets", "Records are up to date");
  await button(page, /See today's doses/).click();
  await take(page, "today", "Mark given");
  await button(page, "Back").click();
  await button(page, "Reminders").click();
  await take(page, "reminders", "The next is set for");
  await button(page, "Pets").click();
  await button(page, /^Miso Cat/).click();
  await button(page, "Log today").click();
  for (const [name, score] of Object.entries({ Appetite: "2", Mobility: "4", Mood: "3" })) {
    await page.getByRole("radiogroup", { name }).getByRole("radio", { name: score }).click();
  }
  await take(page, "log", "Other medication");
  await button(page, "Save").click();
  await button(page, "Trends").click();
  await page.getByRole("img", { name: /^Appetite over/ }).waitFor();
  await take(page, "trends", "worth discussing with a vet");
  await button(page, "Talk to a vet about appetite").click();
}

async function takeCall(owner: Page, vet: Page): Promise<void> {
  await goAvailable(vet);
  await owner.getByLabel("What is worrying you?").fill("She has left half her food all week. Her insulin is due now.");
  await owner.getByRole("heading", { name: "Talk to a vet" }).scrollIntoViewIfNeeded();
  await take(owner, "consult", "1 vet online");
  await button(owner, "Call").click();
  await acceptCall(vet, "Miso");
  await expectBothWays([owner, vet]);
  // A call starts with a coarse picture, and sharpens it as the link proves itself.
  await expect(callTimer(owner)).toHaveText(/0:[2-5]\d/, { timeout: 60_000 });
  await take(owner, "call", "Hang up");
  await take(vet, "vet-call", "Medications");
}

try {
  const user = await server.signIn();
  await seedHousehold(user);
  const [home, surgery] = [await launchSeeing(CAT), await launchSeeing(VET)];
  const options = { path: null, clock: server.clock.now() };
  const owner = await openDevice(home, server.url, user, { ...options, deviceScaleFactor: 1.5 });
  const vetUser = await server.signIn(SAMPLE_VETS[0]!.email);
  const vet = await openDevice(surgery, server.url, vetUser, { ...options, viewport: LAPTOP });
  await Promise.all([observeMedia(owner), observeMedia(vet)]);
  await Promise.all([owner.goto("/pets"), vet.goto("/queue")]);
  await takeRecords(owner.page);
  await takeCall(owner.page, vet.page);
} finally {
  await Promise.all(browsers.map((browser) => browser.close()));
  await server.close();
  await rm(films, { recursive: true });
}
