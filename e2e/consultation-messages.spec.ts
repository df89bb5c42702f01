import type { Page } from "@playwright/test";
import { button, DESKTOP, expect, openDevice, screenshot, seedPet, test } from "./harness";
import { acceptCall, connect, goAvailable, heading, openParties, requestCall } from "./harness/call-steps";
import { openCuttableLink } from "./harness/cuttable-link";
import { addPhoto, phonePhoto } from "./harness/phone-photo";
import { look } from "./harness/looks";

const log = (page: Page) => page.getByRole("log", { name: "Messages" });
const photos = (page: Page) => log(page).getByRole("button", { name: "Open the photo" });

async function say(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.keyboard.press("Enter");
}

test("messages and photos pass a cut link and a server restart, with none lost or doubled", async ({
  open,
  server,
  browser,
}) => {
  const [user, photo, link] = [await server.signIn(), await phonePhoto(), await openCuttableLink(server.port)];
  await seedPet(user);
  const owner = await openDevice(browser, link.url, user, { path: "/consult" });
  const vet = await open.vet({ path: "/queue" });
  await goAvailable(vet.page);

  await test.step("with the request, and while waiting", async () => {
    await addPhoto(owner.page, Buffer.from("Not a picture"));
    await expect(owner.page.getByText("That could not be opened as a photo")).toBeVisible();
    await addPhoto(owner.page, photo);
    await expect(button(owner.page, "Remove photo 1")).toBeVisible();
    await owner.page.getByRole("switch", { name: "I need text" }).click();
    await look(owner.page, "consult-request-photo");
    await requestCall(owner.page, "voice");
    await expect(owner.page.getByText("Nobody reads these until a vet accepts.")).toBeVisible();
    await say(owner.page, "#1 waiting");
    await expect(photos(owner.page)).toHaveCount(1);
    await owner.page.getByRole("textbox", { name: "Message" }).fill("#2 typed as the vet accepts");
    await look(owner.page, "call-waiting-messages");
    await expect(vet.page.getByText("Needs text")).toBeVisible();
    await acceptCall(vet.page);
    await expect(button(owner.page, "Hang up")).toBeVisible();
    await button(owner.page, "Send").click();
    await expect(log(vet.page)).toContainText("#2");
  });

  await test.step("the vet zooms into an upright photo", async () => {
    await photos(vet.page).click();
    const zoomed = vet.page.getByTestId("zoomed-photo");
    const size = (image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight];
    await expect.poll(() => zoomed.locator("img").evaluate(size)).toEqual([1200, 1600]);
    await button(vet.page, "Zoom in").dblclick();
    await expect.poll(async () => await zoomed.boundingBox()).toMatchObject({ width: 4 * 390, x: -1.5 * 390 });
    await screenshot(vet.page, "call-photo-zoomed");
    await button(vet.page, "Close").click();
  });

  await test.step("the replies are lost, and then everything", async () => {
    link.lose("replies");
    await say(owner.page, "#3 reply lost");
    await expect(log(vet.page)).toContainText("#3");
    link.lose("everything");
    await say(owner.page, "#4 cut");
    await addPhoto(owner.page, photo);
    await say(vet.page, "#5 from the vet");
    await expect(log(owner.page).getByText(/Sending|Trying again/)).toHaveCount(3);
    await screenshot(owner.page, "call-messages-unsent");
    link.lose("nothing");
    await expect(photos(vet.page)).toHaveCount(2, { timeout: 60_000 });
    await expect(log(vet.page)).toContainText("#4");
  });

  await test.step("the server is down", async () => {
    await server.stop();
    await say(owner.page, "#6 down");
    await say(owner.page, "#7 down");
    await addPhoto(owner.page, photo);
    await expect(log(owner.page).getByText("Not sent yet. Trying again…")).toHaveCount(2);
    await server.start();
    await expect(photos(vet.page)).toHaveCount(3, { timeout: 60_000 });
  });

  for (const { page } of [owner, vet]) {
    await expect(log(page).getByText(/^#\d/)).toHaveText([/#1/, /#2/, /#3/, /#5/, /#4/, /#6/, /#7/]);
    await expect(photos(page)).toHaveCount(3);
    await expect(log(page)).not.toContainText(/Sending|Not sent/);
  }
  await look(owner.page, "call-messages-owner");
  await expect(vet.page.getByText("This owner needs text")).toBeInViewport();
  await look(vet.page, "call-messages-vet");

  await test.step("a message shows over the call", async () => {
    await button(owner.page, "Hide the messages").click();
    await say(vet.page, "Please show me his gums");
    await expect(owner.page.getByRole("alert").getByText("Please show me his gums")).toBeVisible();
    await look(owner.page, "call-message-arrived");
  });

  await test.step("photos close to the vet with the call, and stay in the owner's history", async () => {
    await button(vet.page, "Hang up").click();
    await expect(vet.page.getByText("A photo, closed when the call ended")).toHaveCount(3);
    expect(await vet.page.content()).not.toContain("data:image/jpeg");
    await owner.goto("/history");
    await button(owner.page, "Show messages and photos").click();
    await expect(photos(owner.page)).toHaveCount(3);
    await photos(owner.page).first().click();
    await button(owner.page, "Delete the photo").click();
    await button(owner.page, "Delete").click();
    await expect(owner.page.getByText("A photo, since deleted")).toBeVisible();
  });

  expect(owner.faults).toEqual([]);
  await owner.context.close();
  link.close();
});

test("messages work in a call whose sound and picture never connect", async ({ open, server }) => {
  const noRoute = `window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(config) { super({ ...config, iceServers: [], iceTransportPolicy: "relay" }); }
    setConfiguration() {}
  }`;
  const { owner, vet } = await openParties(open, server, {
    prepare: ({ owner }) => owner.context.addInitScript(noRoute),
  });
  await requestCall(owner.page, "voice");
  await acceptCall(vet.page);
  await button(owner.page, "Messages and photos").click();
  await say(owner.page, "I can't hear you");
  await vet.page.getByRole("button", { name: /I can't hear you/ }).click();
  await say(vet.page, "Then we will type");
  await expect(log(owner.page)).toContainText("Then we will type");
  await screenshot(owner.page, "call-text-only");
  await button(vet.page, "Hang up").click();
  await expect.poll(async () => (await owner.user.call("GET", "/consultations")).body[0].endReason).toBe("hung-up");
});

test("a call that is handed back is asked again in one tap, first in the queue and with its messages", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server);
  const { owner, vet } = parties;
  await connect(parties, "voice");
  await button(owner.page, "Messages and photos").click();
  await say(owner.page, "He ate a grape");
  await expect(vet.page.getByText("He ate a grape")).toBeVisible();
  const other = await server.signIn();
  await other.call("POST", "/consultations", { petId: (await seedPet(other, { name: "Miso" })).id, mode: "voice" });

  await button(vet.page, "Hand back").click();
  await vet.page.getByRole("textbox", { name: "Reason" }).fill("Called into surgery");
  // A wide window lays the panes out anew, which must not drop what was typed.
  await vet.page.setViewportSize(DESKTOP);
  await expect(vet.page.getByRole("region", { name: "Note", includeHidden: true })).toHaveCount(1);
  await expect(vet.page.getByRole("textbox", { name: "Reason" })).toHaveValue("Called into surgery");
  await button(vet.page, "End and hand back").click();
  await expect(heading(owner.page, "The vet handed your call back")).toBeVisible();
  await expect(owner.page.getByText("Called into surgery")).toBeVisible();
  await look(owner.page, "call-handed-back");
  await button(owner.page, "Ask again").click();
  await expect(owner.page.getByText("You're next in the queue")).toBeVisible();

  const next = await open.vet({ path: "/queue" });
  await goAvailable(next.page);
  await expect(next.page.getByRole("listitem")).toHaveText([/Biscuit.*Handed back/i, /Miso/]);
  await acceptCall(next.page);
  await expect(next.page.getByText("He ate a grape")).toBeVisible();
});
