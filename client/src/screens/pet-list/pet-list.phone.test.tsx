import { fireEvent, screen } from "@testing-library/react-native";
import { today } from "@/store";
import { logDraft, petDraft, pullPage } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { PetListScreen } from "./pet-list-screen";

test("invites a new owner to add a pet", async () => {
  const { store } = await signInOnDevice();
  await store.applyPage(pullPage({}));
  renderScreen(PetListScreen);
  expect(await screen.findByText("Add your first pet")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Add" }));
  expect(screen).toHavePathname("/pets/new");
});

test("follows the store: today's log, waiting changes and a refused one", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.savePet(petDraft({ estimatedAgeYears: 13, ageEstimatedOn: today() }));
  await store.settle(await store.nextBatch(), [
    { result: "refused", refusal: { error: "limit-reached", message: "Too many pets" } },
  ]);
  renderScreen(PetListScreen);
  expect(await screen.findByText("Log missing")).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole("button", { name: "Review" }));
  expect(screen.getByText("Too many pets")).toBeOnTheScreen();

  await store.saveLog(logDraft(pet.id, { date: today() }));
  expect(await screen.findByText("Log done")).toBeOnTheScreen();
  expect(await screen.findByText("1 change waiting to sync")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Dog · about 13 years"));
  expect(screen).toHavePathname(`/pets/${pet.id}`);
});
