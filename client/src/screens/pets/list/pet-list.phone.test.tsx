import { fireEvent, screen } from "@testing-library/react-native";
import { today } from "@/store";
import { logDraft, petDraft } from "@/store/testing/drafts";
import { useSyncActivity } from "@/sync";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { PetListScreen } from "./pet-list-screen";

test("invites a new owner to add a pet, once the server has said that they have none", async () => {
  const { store } = await signInOnDevice();
  renderScreen(PetListScreen);
  expect(await screen.findByText("Checking…")).toBeOnTheScreen();
  expect(screen.queryByText("Add your first pet")).toBeNull();
  await store.applyPage("", { records: [], receipt: 0, cursor: "0", more: false });
  expect(await screen.findByText("Add your first pet")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Add" }));
  expect(screen).toHavePathname("/pets/new");
});

test("follows the store: today's log, waiting changes and a refused one", async () => {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", petDraft({ estimatedAgeYears: 13, ageEstimatedOn: today() }));
  const outcomes = [{ refusal: { error: "limit-reached", message: "Too many pets" } }];
  await store.applyOutcomes("", await store.nextBatch(""), { outcomes, receipt: 1, from: "0", to: "0" });
  useSyncActivity.setState({ status: "idle" });
  renderScreen(PetListScreen);
  expect(await screen.findByText("Log missing")).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole("button", { name: "Review" }));
  expect(screen.getByText("Too many pets")).toBeOnTheScreen();

  await store.save("logs", logDraft(pet.id, { date: today() }));
  expect(await screen.findByText("Log done")).toBeOnTheScreen();
  expect(await screen.findByText("1 change waiting to sync")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Dog · about 13 years"));
  expect(screen).toHavePathname(`/pets/${pet.id}`);
});
