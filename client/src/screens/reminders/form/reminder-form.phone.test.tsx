import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { system } from "@/reminders/testing/jest-expo";
import { startWithInsulin } from "@/reminders/testing/jest-scene";
import { renderScreen } from "@/testing/render-screen";
import { aReminder } from "../../../../../core/src/reminders/testing/household";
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
  expect(saved).toMatchObject([
    {
      times: { 1: "08:00", 2: "20:00" },
      regimen: [{ doses: [{ amount: "50 mg" }, { amount: "50 mg" }] }],
      timeZone: "UTC",
    },
  ]);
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

test("a taper's form marks the step that is over, and no other", async () => {
  const steps = [
    { startDate: "2027-01-01", endDate: "2027-01-10" },
    { startDate: "2027-01-11", endDate: "2027-01-11" },
    { startDate: "2027-01-12" },
  ];
  const { insulin } = await startWithInsulin({ regimen: steps.flatMap((dates) => aReminder(dates).regimen) });
  renderScreen(EditReminderScreen, { url: `/reminders/${insulin.id}`, route: "reminders/[id]" });
  expect(await screen.findAllByText(/^This step is over/)).toHaveLength(1);
});

test("Android can ring when silent, and iOS says that it cannot", async () => {
  const { insulin } = await startWithInsulin();
  renderScreen(EditReminderScreen, { url: `/reminders/${insulin.id}`, route: "reminders/[id]" });
  if (Platform.OS === "ios") return expect(await screen.findByText(/^The mute switch/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole("switch", { name: "Ring even when the phone is silent" }));
  await press("Save");
  await waitFor(() => expect(system.effectsOf([...system.stored.values()][0]).ringsWhenSilent).toBe(true));
});
