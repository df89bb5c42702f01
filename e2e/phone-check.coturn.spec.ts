import type { Page } from "@playwright/test";
import { startCoturn, type TestCoturn } from "../server/src/testing";
import { button, expect, expectAccessible, expectFitsLargeText, screenshot, test as base } from "./harness";

const test = base.extend<{ coturn: TestCoturn }>({
  coturn: async ({ browser: _ }, use) => {
    const coturn = await startCoturn();
    await use(coturn);
    await coturn.close();
  },
  serverOptions: ({ coturn }, use) => use({ env: coturn.env }),
});

const line = (page: Page, label: string) =>
  page.getByRole("listitem").filter({ has: page.getByText(label, { exact: true }) });

test("a new vet is offered the check, which tests the alert, the devices and the relay, and copies its result", async ({
  open,
}) => {
  const { page, context } = await open.vet({ timezoneId: "Asia/Kathmandu", clock: Date.now() });
  await context.grantPermissions(["microphone", "camera", "notifications", "clipboard-read", "clipboard-write"]);
  await expect(page.getByText("Before your first shift")).toBeVisible();
  await screenshot(page, "first-shift");
  await button(page, "Check this phone").click();
  await expect(line(page, "Notifications")).toContainText("Passed");
  await expect(line(page, "Time zone and clock format")).toContainText(
    /Passed\. Asia\/Kat\w+, 24-hour clock\. The app reads/,
  );
  await expect(line(page, "Clock")).toContainText("Passed");
  await screenshot(page, "phone-check-start");

  await button(page, "Test a call").click();
  await expect(line(page, "Microphone")).toContainText("Passed. It picked up sound.");
  await expect(line(page, "Camera")).toContainText("Passed. It gave a moving picture");
  await expect(line(page, "Connection through the relay")).toContainText("Passed. Connected in");

  await button(page, "Test an alert").click();
  await expect(line(page, "Alert behind another tab")).toContainText("Switch to another tab now");
  await page.clock.fastForward(50_000);
  await expect(line(page, "Alert behind another tab")).toContainText(/Needs attention\. It came 3\d\.\d seconds after/);

  await button(page, "Copy result").click();
  await expect(button(page, "Copied")).toBeVisible();
  const report = await page.evaluate(() => navigator.clipboard.readText());
  expect(report).toMatch(/^Senior Pet Care \d[^]*\nMicrophone: Passed\. It picked up sound\.\n/);
  expect(report).not.toContain("@");
  await screenshot(page, "phone-check-done");
  await expectAccessible(page);
  await expectFitsLargeText(page);

  await button(page, "Back").click();
  await expect(page.getByText("You are off duty")).toBeVisible();
  await expect(page.getByText("Before your first shift")).toBeHidden();
});

test("an owner's check names a silent microphone, a refused camera, a wrong clock and a relay that does not answer", async ({
  open,
  coturn,
}) => {
  await coturn.close();
  const { page } = await open.owner({ path: "/settings", permissions: ["microphone"], clock: Date.now() + 420_000 });
  await page.evaluate(() => {
    const openDevices = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      (await openDevices(constraints)).getTracks().forEach((track) => track.stop());
      const { stream } = new AudioContext().createMediaStreamDestination();
      Object.assign(window, { microphone: stream });
      return stream;
    };
  });
  const openCheck = () => page.getByRole("button", { name: /^Check this phone/ }).click();

  // Leaving in the middle of a test closes the microphone.
  await openCheck();
  await button(page, "Test a call").click();
  await expect.poll(() => page.evaluate("window.microphone?.active")).toBe(true);
  await button(page, "Back").click();
  await expect.poll(() => page.evaluate("window.microphone.active")).toBe(false);

  await openCheck();
  await button(page, "Test a call").click();
  await expect(line(page, "Connection through the relay")).toContainText("No connection", { timeout: 30_000 });
  await expect(line(page, "Microphone")).toContainText("It picked up nothing");
  await expect(line(page, "Camera")).toContainText("Needs attention. Not allowed. Allow it in this site's settings");
  await expect(line(page, "Clock")).toContainText("7 minutes fast");
  await expect(page.getByText("5 checks need attention")).toBeVisible();
  await screenshot(page, "phone-check-faults");
});
