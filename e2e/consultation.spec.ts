import { addCalendarDays } from "@senior-pet-care/core";
import { button, DESKTOP, expect, expectAccessible, PHONE, screenshot, seedLog, seedReminder, test } from "./harness";
import {
  acceptCall,
  connect,
  expectAllReleased,
  expectBothWays,
  expectPicture,
  expectSound,
  heading,
  liveTracks,
  openParties,
  received,
  requestCall,
  tracksOpened,
  type Parties,
} from "./harness/call-steps";
import { notificationTitles } from "./harness/notifications";

const today = () => new Date().toISOString().slice(0, 10);

async function seedRecord({ owner, pet }: Parties) {
  const day = (daysAgo: number) => addCalendarDays(today(), -daysAgo);
  await seedLog(owner.user, pet.id, day(1), { appetite: 2, mobility: 3, weightKg: 11.2, note: "Left his dinner" });
  await seedLog(owner.user, pet.id, day(3), { medsGiven: ["Meloxicam 1 ml"] });
  await seedLog(owner.user, pet.id, day(20), { note: "Too long ago" });
  await seedReminder(owner.user, pet.id, { title: "Meloxicam", dose: "1 ml" });
}

test("Acceptance 8: Full consultation", async ({ open, server }) => {
  const record = { conditions: "Arthritis", carePlan: "Two short walks a day", weightKg: 12, breed: "Beagle" };
  const { owner, vet, pet } = await openParties(open, server, { pet: record, prepare: seedRecord });
  const look = async (page: typeof owner.page, name: string) => {
    await screenshot(page, name);
    await expectAccessible(page);
  };

  await expect(owner.page.getByText("1 vet online")).toBeVisible();
  await look(owner.page, "consult-request");
  await requestCall(owner.page, "video", "Off his food since Monday");
  await expect(owner.page.getByText("You're next in the queue")).toBeVisible();
  await expect(owner.page.getByTestId("local-video")).toBeVisible();
  await look(owner.page, "call-waiting");

  await expect(vet.page.getByText("Off his food since Monday")).toBeVisible();
  await expect.poll(() => notificationTitles(vet.page)).toEqual(["New consultation request"]);
  expect(await liveTracks(vet.page)).toEqual([]);
  await look(vet.page, "vet-queue");
  await acceptCall(vet.page);

  await expectBothWays([owner.page, vet.page]);
  for (const { page } of [owner, vet]) {
    const picture = page.getByTestId("remote-video");
    await expect(picture).toBeVisible();
    await expect.poll(() => picture.evaluate((video: HTMLVideoElement) => video.videoWidth)).toBeGreaterThan(0);
    const audible = () =>
      [...document.querySelectorAll<HTMLMediaElement>("audio, video")].filter((it) => !it.muted).length;
    expect(await page.evaluate(audible)).toBe(1);
  }
  await expect.poll(() => notificationTitles(owner.page)).toEqual(["Call with Dr Test"]);
  await expect.poll(() => notificationTitles(vet.page)).toEqual(["Consultation in progress"]);
  await look(owner.page, "call-owner");

  await test.step("the vet reads the record, with missing days shown", async () => {
    const panel = vet.page.getByRole("region", { name: "Pet record" });
    for (const text of [
      "Arthritis",
      "Two short walks a day",
      "1 ml · Every day at 08:00",
      "No dose recorded",
      "Left his dinner",
    ]) {
      await expect(panel).toContainText(text);
    }
    await expect(panel.getByText("No log")).toHaveCount(12);
    await expect(panel).not.toContainText("Too long ago");
    await look(vet.page, "call-vet");
    await vet.page.setViewportSize(DESKTOP);
    await expect(async () => {
      const picture = await vet.page.getByTestId("remote-video").boundingBox();
      expect((await panel.boundingBox())!.x).toBeGreaterThanOrEqual(picture!.x + picture!.width);
    }).toPass();
    await screenshot(vet.page, "call-vet-wide");
    await vet.page.setViewportSize(PHONE);
  });

  await test.step("a note drafted in the call outlives it, and reaches the owner's history", async () => {
    await vet.page.getByRole("radio", { name: "Note" }).click();
    await vet.page.getByLabel("Summary").fill("Likely a sore tooth. Soft food for now.");
    await screenshot(vet.page, "call-vet-note");
    await button(owner.page, "Hang up").click();
    await expect(heading(owner.page, "Call ended")).toBeVisible();
    await expect(heading(vet.page, "Call ended")).toBeVisible();
    await Promise.all([expectAllReleased(owner.page), expectAllReleased(vet.page)]);
    expect(await vet.page.content()).not.toContain("Arthritis");
    await look(owner.page, "call-ended");
    await button(owner.page, "Done").click();

    await expect(vet.page.getByLabel("Summary")).toHaveValue("Likely a sore tooth. Soft food for now.");
    await vet.page.getByLabel("Recommended follow-up").fill("Dental check within a week");
    await look(vet.page, "call-vet-ended");
    await button(vet.page, "Save note").click();
    await expect(vet.page.getByText("Nobody is waiting")).toBeVisible();
    await expect(vet.page.getByText("Notes to write")).toBeHidden();

    await expect.poll(() => notificationTitles(owner.page)).toEqual(["Your vet's note is ready"]);
    await button(owner.page, "Read New note from Dr Test").click();
    await expect(owner.page).toHaveURL(new RegExp(`/pets/${pet.id}/history$`));
    await expect(owner.page.getByText("Likely a sore tooth. Soft food for now.")).toBeVisible();
    await expect(owner.page.getByText(/Dr Test · \d+ (s|min)/)).toBeVisible();
    await expect(button(owner.page, /New note/)).toBeHidden();
    await look(owner.page, "consult-history");
  });

  await test.step("history opens offline, and its follow-up fills in a reminder", async () => {
    await owner.context.setOffline(true);
    await owner.page.reload();
    await button(owner.page, "Set a reminder").click();
    await expect(owner.page.getByRole("textbox").first()).toHaveValue("Dental check within a week");
  });
});

test("a voice call opens no camera until one is turned on, and each side sees the other's state", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server);
  const { owner, vet } = parties;
  await connect(parties, "voice");
  expect((await tracksOpened(owner.page)).filter((track) => track.startsWith("video"))).toEqual([]);
  expect(await liveTracks(vet.page)).toEqual(["audio live"]);
  expect((await received(vet.page)).frames).toBe(0);
  await expect(owner.page.getByTestId("avatar")).toBeVisible();

  await button(vet.page, "Mute").click();
  await expect(owner.page.getByText("Dr Test is muted")).toBeVisible();
  await screenshot(owner.page, "call-voice");
  await button(vet.page, "Unmute").click();
  await expect(owner.page.getByText("Dr Test is muted")).toBeHidden();

  await button(owner.page, /^Speaker/).click();
  await screenshot(owner.page, "call-speaker");
  await owner.page.getByRole("button", { name: "Fake Audio Output 2" }).click();
  await expect(button(owner.page, "Speaker: Fake Audio Output 2")).toBeVisible();
  await expectSound(owner.page);

  await button(owner.page, "Turn camera on").click();
  await expectPicture(vet.page);
  await expect(vet.page.getByTestId("remote-video")).toBeVisible();
  await button(owner.page, "Turn camera off").click();
  await expect.poll(() => liveTracks(owner.page)).toEqual(["audio live"]);
  await expect(vet.page.getByTestId("remote-video")).toBeHidden();
  // With no picture to show, the record gets the room.
  await expect(vet.page.getByTestId("avatar")).toBeHidden();

  await test.step("a microphone that is unplugged is opened again", async () => {
    await owner.page.evaluate(() => {
      const microphone = window.openedTracks.find(({ readyState }) => readyState === "live")!;
      microphone.stop();
      microphone.dispatchEvent(new Event("ended"));
    });
    await expect.poll(() => liveTracks(owner.page)).toEqual(["audio live"]);
    await expectSound(vet.page);
  });

  await test.step("an unwritten note is listed, its draft survives a reload, and the owner hears of it on return", async () => {
    await button(vet.page, "Hang up").click();
    await expectAllReleased(owner.page);
    await owner.page.goto("about:blank");
    await button(vet.page, "Save note").click();
    await expect(vet.page.getByText("Write a summary")).toBeVisible();
    await vet.page.getByLabel("Summary").fill("Rest, and call again if it gets worse");
    await button(vet.page, "Write it later").click();
    await expect(vet.page.getByText(/· Draft/)).toBeVisible();
    await screenshot(vet.page, "vet-queue-notes");
    await vet.page.reload();
    await vet.page.getByRole("button", { name: /Biscuit.*Draft/ }).click();
    await expect(vet.page.getByLabel("Summary")).toHaveValue("Rest, and call again if it gets worse");

    await vet.context.setOffline(true);
    await button(vet.page, "Save note").click();
    await expect(vet.page.getByText("The note was not saved")).toBeVisible();
    await screenshot(vet.page, "consult-note");
    await vet.context.setOffline(false);
    await button(vet.page, "Save note").click();
    await expect(heading(vet.page, "Queue")).toBeVisible();
    await expect(vet.page.getByText("Notes to write")).toBeHidden();

    await owner.goto("/pets");
    await expect(button(owner.page, "Read New note from Dr Test")).toBeVisible();
    await screenshot(owner.page, "note-bar");
  });

  await test.step("the history outlives its pet", async () => {
    await owner.user.call("DELETE", `/pets/${parties.pet.id}`);
    await owner.goto("/consult");
    await button(owner.page, "History").click();
    await expect(owner.page.getByText(/Deleted pet · Dr Test/)).toBeVisible();
    await expect(owner.page.getByText("Rest, and call again if it gets worse")).toBeVisible();
  });
});
