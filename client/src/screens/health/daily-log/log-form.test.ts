import { medsGivenOn } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { doseDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { logDraft } from "./log-form";

test("a dose that is recorded again at a corrected amount is listed once", async () => {
  const store = await openTestStore();
  const pet = await store.save("pets", petDraft());
  const reminder = await store.save("reminders", reminderDraft(pet.id));
  const wrong = await store.save("doses", doseDraft(reminder));
  const form = { appetite: 3, mobility: 3, mood: 3, additions: [], newMedication: "Fish oil", weight: null, note: "" };
  const log = await store.save("logs", logDraft({ petId: pet.id, date: wrong.date }, form));

  const corrected = await store.save("doses", { ...wrong, amount: "3 units" });
  expect(medsGivenOn(log, [corrected])).toEqual(["Insulin · 3 units · 08:00", "Fish oil"]);
});
