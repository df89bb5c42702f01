import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { system } from "@/reminders/testing/jest-expo";
import { startWithInsulin } from "@/reminders/testing/jest-scene";
import { renderScreen } from "@/testing/render-screen";
import { EditReminderScreen, NewReminderScreen } from "./reminder-screens";

const press = async (name: string) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

test("a filled-in form saves twice-daily doses, and asks for the permission then", async () => {
  system.permission = "undetermined";
  const { store } = await startWithInsulin();
  renderScreen(NewReminderScreen, { url: "/reminders/new?title=Gabapentin&dose=50%20mg" });
  await press("Add another time");
  await press("Save");
  await waitFor(() => expect(screen).toHavePathname("/reminders"));
  const saved = (await store.reminders()).filter(({ title }) => title === "Gabapentin");
  expect(saved).toMatchObject(["08:00", "20:00"].map((time) => ({ time, dose: "50 mg", timeZone: "UTC" })));
  await waitFor(() => expect(system.permission).toBe("granted"));
});

test("an edit without a title is refused beside the field", async () => {
  const { insulin, store } = await startWithInsulin();
  renderScreen(EditReminderScreen, { url: `/reminders/${insulin.id}`, route: "reminders/[id]" });
  fireEvent.changeText(await screen.findByDisplayValue("Insulin"), "");
  await press("Save");
  expect(await screen.findByText("Enter a title")).toBeOnTheScreen();
  expect(await store.reminders()).toEqual([insulin]);
});
