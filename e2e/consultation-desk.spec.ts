import { addCalendarDays } from "@senior-pet-care/core";
import { button, DESKTOP, expect, screenshot, seedLog, seedPet, test } from "./harness";
import { connect, goAvailable, heading, openParties, requestCall } from "./harness/call-steps";
import { look } from "./harness/looks";

const today = () => new Date().toISOString().slice(0, 10);

async function askAs(server, name: string) {
  const user = await server.signIn();
  await user.call("POST", "/consultations", {
    petId: (await seedPet(user, { name })).id,
    mode: "voice",
    reason: "Refill",
  });
}

test("a call about a second pet is three taps from Pets", async ({ open, server }) => {
  const user = await server.signIn();
  for (const name of ["Biscuit", "Miso"]) await seedPet(user, { name });
  const [{ page }, vet] = await Promise.all([open.as(user, { locale: "en-US" }), open.vet()]);
  await goAvailable(vet.page);

  await button(page, "Consult").click();
  await page.getByRole("radio", { name: "Miso" }).click();
  await expect(page.getByRole("checkbox", { name: /^Trouble breathing/ })).toBeInViewport({ ratio: 1 });
  await button(page, "Call").click();
  await expect(button(vet.page, "Accept Miso")).toBeVisible();

  await page.getByRole("textbox", { name: "Message" }).fill("She is hiding");
  await button(page, "Send").click();
  await expect(page.getByRole("log", { name: "Messages" })).toContainText(/You · \d+:\d\d\s[AP]M/);
});

test("an urgent request goes first, and its owner is told as soon as no vet can answer", async ({ open, server }) => {
  const { owner, vet } = await openParties(open, server, { pet: { birthDate: null, estimatedAgeYears: 12 } });
  await askAs(server, "Miso");
  await expect(owner.page.getByText("may not be able to prescribe")).toBeVisible();
  await look(owner.page, "consult-urgent-signs");
  await owner.page.getByRole("checkbox", { name: "Collapsed" }).click();
  const advice = owner.page.getByRole("dialog", { name: "Go to a clinic now" });
  await expect(advice.getByRole("button", { name: "Find an emergency vet" })).toBeVisible();
  await look(owner.page, "consult-urgent-advice");
  await button(owner.page, "Back to the request").click();
  await requestCall(owner.page, "voice", "Gums look blue");
  await expect(owner.page.getByText("You're next in the queue")).toBeVisible();
  await expect(vet.page.getByRole("listitem")).toHaveText([/Urgent: Collapsed.*Biscuit.*about 1\d years/, /Miso/]);
  await look(vet.page, "vet-queue-urgent");

  await button(vet.page, "Pass on Biscuit").click();
  await expect(vet.page.getByRole("listitem")).toHaveText([/Miso/]);
  await expect(owner.page.getByText("No vet on duty can take this")).toBeVisible();
  await look(owner.page, "call-waiting-passed");
  await vet.page.getByRole("switch", { name: "Available" }).click();
  await expect(owner.page.getByText("No vet is on duty now")).toBeVisible();
  await expect(owner.page.getByText("You're next in the queue")).toBeHidden();

  await button(owner.page, "Cancel request").click();
  await button(owner.page, "Done").click();
  await server.stop();
  await expect(owner.page.getByText("Can't reach the vet service")).toBeVisible();
  await expect(button(owner.page, "Find an emergency vet")).toBeVisible();
  await screenshot(owner.page, "consult-server-down");
  await server.start();
  await expect(owner.page.getByText("No vets available right now")).toBeVisible();
});

test("the vet's panel follows the record, and keeps it while the server is down", async ({ open, server }) => {
  const parties = await openParties(open, server, { pet: { conditions: "Arthritis" } });
  const { owner, vet, pet } = parties;
  await connect(parties, "voice");
  await expect(owner.page.getByText("Licence T-1, Test")).toBeVisible();
  const record = vet.page.getByRole("region", { name: "Pet record" });
  await expect(record).toContainText("Arthritis");
  await seedLog(owner.user, pet.id, today(), { note: "Just drank a whole bowl" });
  await expect(record).toContainText("Just drank a whole bowl");

  await server.stop();
  await vet.page.getByRole("radio", { name: "Note" }).click();
  await expect(record).toBeHidden();
  await vet.page.getByRole("radio", { name: "Pet record" }).click();
  await expect(record).toContainText("It updates once the server is back");
  await expect(record).toContainText("Arthritis");
  await server.start();
  await expect(record).not.toContainText("It updates once the server is back");

  await button(owner.page, "Minimise the call").click();
  await button(owner.page, "Pets").click();
  await owner.page.getByRole("button", { name: /^Biscuit/ }).click();
  await button(owner.page, /^Edit/).click();
  await button(owner.page, "Delete this pet").click();
  await expect(owner.page.getByRole("dialog")).toContainText("You are in a call about Biscuit");
  await button(owner.page, "Delete").click();
  await expect(record).toContainText("The record is gone");
  await expect(record).not.toContainText("Arthritis");
});

test("a shift at a wide desk: refer, write, correct, look back, and forget an owner who leaves", async ({
  open,
  server,
}) => {
  const parties = await openParties(open, server, { vet: { viewport: DESKTOP } });
  const { owner, vet } = parties;
  const followUpOn = addCalendarDays(today(), 9);
  await connect(parties);

  await test.step("Go to a clinic now takes over the owner's screen, even after a reload", async () => {
    for (const name of ["Pet record", "Note"]) await expect(vet.page.getByRole("region", { name })).toBeInViewport();
    await expect(vet.page.getByTestId("remote-video")).toBeInViewport();
    await look(vet.page, "call-vet-desk");
    await button(vet.page, "Send to a clinic").click();
    await button(vet.page, "Tell them now").click();
    await expect(heading(owner.page, "Go to a clinic now")).toBeVisible();
    await look(owner.page, "call-referred");
    await button(vet.page, "Hang up").click();
    await expect(button(owner.page, "I understand")).toBeVisible();
    await owner.goto("/pets");
    await button(owner.page, "I understand").click();
  });

  await test.step("a request shows while the vet writes the note", async () => {
    await vet.page.getByLabel("Summary").fill("Give 5 mg twice a day");
    await vet.page.getByLabel("Follow-up date").fill(followUpOn);
    await askAs(server, "Miso");
    await expect(button(vet.page, "1 request waiting: view")).toBeInViewport();
    await button(vet.page, "Save note").click();
    await button(owner.page, "Read New note from Dr Test").click();
  });

  const past = vet.page.getByRole("region", { name: "Past calls" });
  await test.step("an unsent correction is listed, and once sent shows what changed", async () => {
    await past.getByLabel("Pet's name").fill("zzz");
    await expect(past).toContainText("No call matches");
    await past.getByLabel("Pet's name").fill("bisc");
    await past.getByLabel("Date of the call").fill(today());
    await past.getByRole("button", { name: /Give 5 mg/ }).click();
    await expect(button(vet.page, "Save correction")).toBeVisible();
    await vet.page.getByLabel("Summary").fill("Give 0.5 mg twice a day");
    await button(vet.page, "Back").click();
    await expect(vet.page.getByText(/Correction not sent/)).toBeVisible();
    const [queue, calls] = [await vet.page.getByRole("listitem").boundingBox(), await past.boundingBox()];
    expect(calls.x).toBeGreaterThan(queue.x + queue.width);
    await look(vet.page, "vet-desk");
    await owner.goto("/pets");
    await vet.page.getByRole("button", { name: /Correction not sent/ }).click();
    await button(vet.page, "Save correction").click();

    await button(owner.page, "Read Dr Test corrected a note").click();
    await expect(owner.page.getByTestId("added-words")).toHaveText("0.5");
    await expect(owner.page.getByTestId("removed-words")).toHaveText("5");
    for (const text of ["The vet said: go to a clinic now", "Licence T-1, Test", /No longer applies. Written \d/]) {
      await expect(owner.page.getByText(text)).toBeVisible();
    }
    await look(owner.page, "consult-history-corrected");
    await button(owner.page, "Set a reminder").click();
    await expect(owner.page.locator("input[type=date]").first()).toHaveValue(followUpOn);
  });

  await test.step("the next call shows the earlier note", async () => {
    await owner.goto("/consult");
    await connect(parties, "voice");
    await expect(vet.page.getByRole("region", { name: "Pet record" })).toContainText("Give 0.5 mg twice a day");
    await button(owner.page, "Hang up").click();
    await expect(heading(vet.page, "Call ended")).toBeVisible();
  });

  await test.step("the owner deletes their account", async () => {
    await vet.page.getByLabel("Summary").fill("Names Biscuit");
    await owner.user.call("DELETE", "/account");
    await expect(heading(vet.page, "The owner has deleted their account")).toBeVisible();
    await look(vet.page, "vet-owner-deleted");
    await expect(vet.page.getByLabel("Summary")).toBeHidden();
    await expect.poll(() => vet.page.content()).not.toContain("Biscuit");
    await vet.goto("/queue");
    await expect(past.getByText("Deleted account")).toHaveCount(2);
    await expect(vet.page.getByText("Notes to write")).toBeHidden();
  });
});
