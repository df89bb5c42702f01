import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { petDraft } from "@/store/testing/drafts";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { AddPetScreen, EditPetScreen } from "./pet-form-screens";

const pressSave = () => fireEvent.press(screen.getByRole("button", { name: "Save" }));

async function openEdit() {
  const { store } = await signInOnDevice();
  const pet = await store.save("pets", petDraft({ birthDate: "2012-06-01" }));
  renderScreen(EditPetScreen, { url: `/pets/${pet.id}/edit`, route: "pets/[id]/edit" });
  fireEvent.changeText(await screen.findByLabelText(/^Weight in kg/), "4,5");
  return { store, pet };
}

test("says what a new pet lacks", async () => {
  await signInOnDevice();
  renderScreen(AddPetScreen);
  pressSave();
  expect(await screen.findByText("Enter your pet's name")).toBeOnTheScreen();
  expect(screen.getByText("Choose a birth date, or give an estimated age")).toBeOnTheScreen();
});

test("saves an edit without undoing one that arrived while the form was open", async () => {
  const { store, pet } = await openEdit();
  await store.save("pets", { ...pet, carePlan: "Ramp for the sofa" });
  pressSave();
  await waitFor(() => expect(screen).toHavePathname(`/pets/${pet.id}`));
  expect(await store.pet(pet.id)).toMatchObject({ weightKg: 4.5, carePlan: "Ramp for the sofa" });
});

test("shows a failed save, and keeps what was typed", async () => {
  const { store } = await openEdit();
  await store.close();
  jest.spyOn(store, "close").mockResolvedValue();
  pressSave();
  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("4,5")).toBeOnTheScreen();
});
