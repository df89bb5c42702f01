import { addCalendarDays } from "@senior-pet-care/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { today } from "@/store";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { TrendsScreen } from "./trends-screen";

// Jest's views have no layout.
View.prototype.getBoundingClientRect = () => ({ width: 302 });

test("draws four charts, and words a weight warning in the owner's unit", async () => {
  const { store } = await signInOnDevice();
  const { id: petId } = await store.save("pets", { name: "Biscuit", species: "dog" });
  await store.save("profiles", { weightUnit: "lb" });
  for (const [daysAgo, weightKg] of [
    [0, 9],
    [1, null],
    [21, 10],
  ]) {
    await store.save("logs", {
      petId,
      date: addCalendarDays(today(), -daysAgo),
      appetite: 4,
      mobility: 3,
      mood: 2,
      weightKg,
    });
  }
  renderScreen(TrendsScreen, { url: `/pets/${petId}/trends`, route: "pets/[id]/trends" });

  expect(await screen.findByText(/from 22.05 lb to 19.84 lb .* worth discussing with a vet/)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /^Weight over 30 days: from 22.05 lb/ })).toBeOnTheScreen();

  const plots = screen.getAllByTestId(/^plot-/, { includeHiddenElements: true });
  expect(screen.UNSAFE_getAllByType(LineChart)).toHaveLength(4);

  act(() => plots[1].props.onResponderRelease({ nativeEvent: { locationX: 80 } }));
  expect(screen.getByText("3, Stiff or slow")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Talk to a vet about weight" }));
  expect(screen).toHavePathname("/consult");
  expect(screen).toHaveSearchParams(expect.objectContaining({ petId }));
});
