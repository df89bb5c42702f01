import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { clinicPhonePreference, currentUser } from "@/account";
import { weightUnitPreference } from "@/store";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { SettingsScreen } from "./settings-screen";

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));

test("an owner sets their units and their clinic's phone with no network", async () => {
  const { store } = await signInOnDevice("owner");
  renderScreen(SettingsScreen);
  fireEvent.press(await screen.findByRole("radio", { name: /pounds/ }));
  press(/Your clinic's phone/);
  const field = screen.getByDisplayValue("");
  expect(field).toHaveProp("inputMode", "tel");
  fireEvent.changeText(field, "020 7946 0123");
  press("Save");

  expect(await screen.findByText("020 7946 0123")).toBeOnTheScreen();
  expect(store.preference(clinicPhonePreference)).toBe("020 7946 0123");
  expect(store.preference(weightUnitPreference)).toBe("lb");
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
