import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { currentUser } from "@/account";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { SettingsScreen } from "./settings-screen";

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));

test("an owner sets their units and their clinic's phone with no network", async () => {
  const { store } = await signInOnDevice("owner");
  renderScreen(SettingsScreen);
  fireEvent.press(await screen.findByRole("radio", { name: /pounds/ }));
  press(/Your clinic's phone/);
  const field = screen.getByDisplayValue("");
  fireEvent.changeText(field, "020 7946 0123 x4");
  press("Save");

  expect(await screen.findByText("020 7946 0123 x4")).toBeOnTheScreen();
  expect(store.profile.getState()).toMatchObject({ clinicPhone: "020 7946 0123 x4", weightUnit: "lb" });
});

test("with no network a deletion fails and says so, but signing out works", async () => {
  await signInOnDevice("vet");
  renderScreen(SettingsScreen);
  press(/Delete my account and data/);
  fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "delete");
  press("Delete for good");
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(currentUser()).not.toBeNull();

  press("Keep my account");
  press(/Sign out/);
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getByLabelText("Sign out"));
  await waitFor(() => expect(currentUser()).toBeNull());
});
