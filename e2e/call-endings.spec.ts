import { REQUEST_EXPIRY_MS } from "@senior-pet-care/core";
import { button, expect, screenshot, test } from "./harness";
import { acceptCall, expectBothWays, expectPicture, heading, openParties, requestCall } from "./harness/call-steps";

test("a request that expired while the app was closed is shown with its reason, once", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server);
  await requestCall(owner.page, "voice", "Coughing at night");
  await owner.page.goto("about:blank");
  server.clock.advance(REQUEST_EXPIRY_MS);
  await expect(vet.page.getByText("Nobody is waiting")).toBeVisible();

  await owner.goto("/");
  await button(owner.page, /No vet could answer, try again/).click();
  await expect(owner.page.getByText("Coughing at night")).toBeVisible();
  await expect(button(owner.page, "Ask again")).toBeVisible();
  await button(owner.page, "Done").click();
  await owner.goto("/call");
  await expect(owner.page.getByText("No call in progress")).toBeVisible();
});

test("a clock that jumps forward cancels no request", async ({ open, server }) => {
  const parties = await openParties(open, server, { owner: { clock: Date.now() } });
  const { owner, vet } = parties;
  await expect(owner.page.getByText("1 vet online")).toBeVisible();
  await owner.page.evaluate(
    `{ const now = performance.now.bind(performance); performance.now = () => now() + 3_600_000; }`,
  );
  await owner.page.clock.setSystemTime(Date.now() + 3_600_000);
  await requestCall(owner.page, "voice");
  await expect(owner.page.getByRole("timer")).toContainText(/4:\d\d left/);
  await acceptCall(vet.page);
  await expectBothWays([owner.page, vet.page], "voice");
});

test("a busy camera is explained to both, the controls fit 320 points, and a double tap hangs up once", async ({
  open,
  server,
}) => {
  const takeCamera = `{
    const open = navigator.mediaDevices.getUserMedia;
    window.cameraIsBusy = true;
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted.video && cameraIsBusy ? Promise.reject(new DOMException("In use", "NotReadableError")) : open(wanted);
  }`;
  const { owner, vet } = await openParties(open, server, {
    owner: { viewport: { width: 320, height: 568 } },
  });
  await vet.page.evaluate(takeCamera);
  await requestCall(owner.page);
  await acceptCall(vet.page);
  await expectBothWays([owner.page, vet.page], "voice");
  await expect(vet.page.getByText("Your camera is not available: another app may be using it")).toBeVisible();
  await expect(owner.page.getByText(/The camera of .* is not available/)).toBeVisible();
  await Promise.all([screenshot(owner.page, "call-narrow"), screenshot(vet.page, "call-camera-busy")]);
  const top = async (name: string) => (await button(owner.page, name).boundingBox()).y;
  expect(await top("Hang up")).toBe(await top("Mute"));

  await vet.page.evaluate("cameraIsBusy = false");
  await button(vet.page, "Turn camera on").click();
  await expectPicture(owner.page);
  for (const { page } of [owner, vet]) await expect(page.getByText("is not available")).toBeHidden();

  await button(owner.page, "Hang up").dblclick({ delay: 60 });
  await expect(heading(vet.page, "Call ended")).toBeVisible();
  await expect(heading(owner.page, "Call ended")).toBeVisible();
});

test("an error goes once its cause has, and a call that never connected promises no note", async ({ open, server }) => {
  const parties = await openParties(open, server);
  const { owner, vet } = parties;
  await requestCall(owner.page, "voice");
  await button(owner.page, "Cancel request").click();
  await vet.page.getByRole("switch", { name: "Available" }).click();
  await expect(vet.page.getByText("You are off duty")).toBeVisible();
  await button(owner.page, "Ask again").click();
  const refusal = owner.page.getByRole("alert").getByText("No vets available right now");
  await expect(refusal).toBeVisible();
  await vet.page.getByRole("switch", { name: "Available" }).click();
  await expect(refusal).toBeHidden();

  await owner.page.evaluate(
    () => void (RTCPeerConnection.prototype.setRemoteDescription = () => new Promise(() => {})),
  );
  await button(owner.page, "Ask again").click();
  await acceptCall(vet.page);
  await button(owner.page, "Hang up").click();
  for (const { page } of [owner, vet]) await expect(heading(page, "The call did not connect")).toBeVisible();
  await expect(owner.page.getByText("will write a note")).toBeHidden();
  await screenshot(owner.page, "call-not-connected");
  await owner.goto("/history");
  await expect(owner.page.getByText("None, as the call did not connect.")).toBeVisible();
});
