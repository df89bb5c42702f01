import { medsGivenOn } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { doseDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { logDraft } from "./log-form";

test("a dose that is recorded again at a corrected amount is listed once", async () => {
  const store = await openTestStore();
  const pet = await store.savePet(petDraft());
  const reminder = await store.saveReminder(reminderDraft(pet.id));
  const wrong = await store.saveDose(doseDraft(reminder, { label: "Insulin · 2 units · 08:00" }));
  const form = { appetite: 3, mobility: 3, mood: 3, additions: [], newMedication: "Fish oil", weight: null, note: "" };
  const log = await store.saveLog(logDraft({ petId: pet.id, date: wrong.date }, form));

  const corrected = await store.saveDose({ ...wrong, label: "Insulin · 3 units · 08:00" });
  expect(medsGivenOn(log, [corrected])).toEqual(["Insulin · 3 units · 08:00", "Fish oil"]);
});
