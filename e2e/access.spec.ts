import type { Locator, Page } from "@playwright/test";
import { button, DESKTOP, expect, expectAccessible, expectFitsLargeText, test } from "./harness";
import { acceptCall, callTimer, goAvailable, heading, requestCall } from "./harness/call-steps";
import { HOUSEHOLD_NOW, seedHousehold } from "./harness/household";

test.use({ serverOptions: { now: HOUSEHOLD_NOW } });

const SMALL_PHONE = { width: 360, height: 740 };
const MOST_TAB_STOPS = 40;

/** Presses Tab until the control has the focus, which must show, and then presses the keys. */
async function reach(control: Locator, ...keys: string[]) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_TAB_STOPS && !(await hasFocus()); stop++) await keyboard.press("Tab");
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS("outline-style", "none");
  for (const key of keys) await keyboard.press(key);
}

const choose = (page: Page, name: string | RegExp) => reach(button(page, name), "Enter");
const type = (page: Page, label: string, text: string) => reach(page.getByLabel(label, { exact: true }), ...text);

test("an owner and a vet do the day's work by keyboard alone", async ({ open }) => {
  const { page } = await open.signedOut({ viewport: DESKTOP });
  await type(page, "E-mail address", "owner@example.com");
  await page.keyboard.press("Enter");
  await type(page, "Code", "000000");
  await choose(page, "Sign in");

  await expect(page.getByText("Add your first pet")).toBeVisible();
  await expectAccessible(page);
  await choose(page, "Add");
  await type(page, "Name", "Miso");
  await type(page, "Species", "c");
  // The same digits for day and month, whichever the browser puts first.
  await type(page, "Born on", "03032010");
  await choose(page, "Save");
  await expect(page.getByText("Cat · 16 years").last()).toBeVisible();

  await choose(page, "Log today");
  for (const name of ["Appetite", "Mobility", "Mood"]) {
    await reach(page.getByRole("radiogroup", { name }).getByRole("radio").first(), "ArrowRight", "ArrowRight");
  }
  await choose(page, "Save");
  await expect(page.getByText("3 of 5")).toHaveCount(3);

  await choose(page, "Reminders");
  await choose(page, "Add your first reminder");
  await type(page, "Title", "Insulin");
  await choose(page, "Add another time");
  await choose(page, "Save");
  await choose(page, "Open Today");
  await choose(page, "Mark given: Miso, Insulin, 20:00");
  await expect(page.getByRole("group", { name: "Miso, Insulin, 20:00" })).toContainText("Given at");
  await choose(page, "Back");

  const { page: vet } = await open.vet({ viewport: DESKTOP });
  await reach(vet.getByRole("switch", { name: "Available" }), "Space");
  await choose(page, "Consult");
  await expect(page.getByText("About Miso")).toBeVisible();
  await expect(page.getByRole("radiogroup", { name: "Pet" })).toHaveCount(0);
  await type(page, "What is worrying you?", "Thirsty");
  await reach(page.getByRole("radio", { name: "Video" }), "ArrowRight");
  await choose(page, "Call");
  await expect(heading(page, "Waiting for a vet")).toBeVisible();
  await choose(vet, "Accept Miso");
  await expect(callTimer(page)).toHaveText(/^0:\d\d · Miso/);
  await choose(page, "Hang up");
  await expect(heading(vet, "Call ended")).toBeVisible();
  await type(vet, "Summary", "Check her glucose");
  await choose(vet, "Save note");
  await choose(page, "Read the note");
  await expect(page.getByText("Check her glucose")).toBeVisible();
});

/** Once `text` shows: axe-core finds nothing serious, and text at 200% pushes nothing off the side. */
async function expectUsable(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page);
  await expectFitsLargeText(page);
}

test("every other screen and state is accessible, and fits a small phone with large text", async ({ open, server }) => {
  const user = await server.signIn();
  await seedHousehold(user);
  const { page, context } = await open.as(user, { viewport: SMALL_PHONE });
  await expectUsable(page, "2 of 5 recorded");
  await button(page, /See today's doses/).click();
  await button(page, "Edit: Miso, Insulin, 08:00").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectUsable(page, "Save");
  await page.keyboard.press("Escape");
  await button(page, "Back").click();
  await button(page, /^Miso Cat/).click();
  await expectUsable(page, "Left half her dinner again");
  await button(page, "Edit").click();
  await expectUsable(page, "Delete this pet");
  await button(page, "Back").click();
  await button(page, "Reminders").click();
  await expectUsable(page, "Every 3 days at 21:00");
  await page.getByText("step 2 of 3").click();
  await expectUsable(page, "From 5 mg every day to 2.5 mg every day");
  await button(page, "Back").click();
  await button(page, "Consult").click();
  await expectUsable(page, "No vets available right now");
  await button(page, "History").click();
  await expectUsable(page, "No consultations yet");
  await button(page, "Back").click();
  await context.setOffline(true);
  await expectUsable(page, "You're offline");
  await context.setOffline(false);

  const { page: vet } = await open.vet({ viewport: SMALL_PHONE });
  await expectUsable(vet, "You are off duty");
  await goAvailable(vet);
  await expect(page.getByText("1 vet online")).toBeVisible();
  await expect(page.getByText("In an emergency, go to a clinic now")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("checkbox", { name: /^Trouble breathing/ })).toBeInViewport({ ratio: 1 });
  await button(page, "What vets can see").click();
  await expectUsable(page, "Vets on duty see");
  await button(page, "Close").click();
  await page.getByRole("radio", { name: "Miso" }).click();
  await requestCall(page, "voice");
  await expectUsable(page, "Nobody can see or hear you yet");
  await button(vet, "Settings").click();
  await expectUsable(vet, "1 request waiting");
  await button(vet, /^View/).click();
  await expectUsable(vet, "Cat · 16 years");
  await acceptCall(vet, "Miso");
  await expectUsable(vet, "Last given today at 08:04");
  await expect(vet.getByText("No dose recorded")).toHaveCount(0);
  await expect(vet.getByRole("group", { name: "Insulin" }).getByRole("img", { name: "Given, Given" })).toHaveCount(13);
  await vet.getByRole("radio", { name: "Note" }).click();
  await expectUsable(vet, "Save note");
  await expectUsable(page, "Hang up");
  await button(page, "Minimise the call").click();
  await expectUsable(page, "Return to call");

  await button(vet, "Hang up").click();
  await button(vet, "Write it later").click();
  await expectUsable(vet, "Notes to write");
  await button(vet, /^Miso/).first().click();
  await expectUsable(vet, "Consult note");
  await page.reload();
  await button(page, "History").click();
  await expectUsable(page, "Not written yet");
});
