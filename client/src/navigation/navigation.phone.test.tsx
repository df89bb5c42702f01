import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { signInOnDevice } from "@/testing/render-screen";

const press = async (name: string) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
};

test("the whole app starts offline, and an owner moves between the tabs and the Daily Log", async () => {
  const { store } = await signInOnDevice("owner");
  await store.save("pets", { name: "Biscuit", species: "dog" });
  renderRouter("src/app");
  await screen.findByText("Biscuit");

  await press("Settings");
  expect(screen).toHavePathname("/settings");
  expect(screen.getByRole("button", { name: "Settings" })).toBeSelected();

  await press("Log");
  await screen.findByText("Biscuit · Today");
  await press("Back");
  expect(screen).toHavePathname("/settings");

  act(() => router.navigate("/queue"));
  expect(screen).toHavePathname("/settings");
});
