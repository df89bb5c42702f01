import { fireEvent, screen } from "@testing-library/react-native";
import { today } from "@/store";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { PetProfileScreen } from "./pet-profile-screen";

test("shows the latest log with that day's doses, and leads to the pet's other screens", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", petDraft({ weightKg: 4.5359237 }));
  const reminder = await store.save("reminders", reminderDraft(pet.id));
  await store.save("logs", logDraft(pet.id, { date: today() }));
  await store.save("doses", doseDraft(reminder, { date: today() }));
  await store.save("profiles", { weightUnit: "lb" });
  renderScreen(PetProfileScreen, { url: `/pets/${pet.id}`, route: "pets/[id]" });

  expect(await screen.findByText("Insulin · 2 units · 08:00")).toBeOnTheScreen();
  expect(await screen.findByText(/^Due (today|tomorrow) at 08:00/)).toBeOnTheScreen();
  expect(screen.getAllByText("10 lb")[0]).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Log today" }));
  expect(screen).toHavePathname("/log");
});

test("says so when another device deletes the pet", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", petDraft());
  renderScreen(PetProfileScreen, { url: `/pets/${pet.id}`, route: "pets/[id]" });
  await screen.findByText("Biscuit");
  const records = [{ kind: "pets", key: pet.id, petId: pet.id, edits: null }];
  await store.applyPage("", { records, receipt: 0, cursor: "1", more: false });
  expect(await screen.findByText("This pet is not here")).toBeOnTheScreen();
});
