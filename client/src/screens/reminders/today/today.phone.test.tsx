import { dosesOfDays } from "@senior-pet-care/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useNotificationRoute } from "@/reminders";
import { readHistory } from "@/reminders/history";
import { appProcess, system } from "@/reminders/testing/jest-expo";
import { startWithInsulin } from "@/reminders/testing/jest-scene";
import { notificationOf, TAP } from "@/reminders/testing/simulated-expo";
import { currentNow } from "@/reminders/use-now";
import { renderScreen } from "@/testing/render-screen";
import { aRecord } from "../../../../../core/src/reminders/testing/household";
import { giveDose } from "./record-dose";
import { TodayCard } from "./today-card";
import { TodayScreen } from "./today-screen";

const TODAY = { from: "2027-01-11", to: "2027-01-11" };

async function press(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

test("Given records the dose in one tap", async () => {
  const { store } = await startWithInsulin();
  renderScreen(TodayScreen);
  await press("Mark given: Miso, Insulin, 08:00");
  expect(await screen.findByText(/^Given at/)).toBeOnTheScreen();
  expect(await store.doses(TODAY)).toMatchObject([
    { status: "given", title: "Insulin", amount: "2 units", time: "08:00" },
  ]);
});

test("adding a reason keeps an amount that was corrected elsewhere while the dialog was open", async () => {
  const { store } = await startWithInsulin();
  renderScreen(TodayScreen);
  await press(/^Mark given/);
  await press(/^Edit: /);
  const [record] = await store.doses(TODAY);
  await act(() => store.save("doses", { ...record, amount: "1 unit" }));
  await screen.findByText(/1 unit/);
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Ate half");
  await press("Save");
  await screen.findByText("Ate half");
  expect(await store.doses(TODAY)).toMatchObject([{ amount: "1 unit", reason: "Ate half" }]);
});

test.each([
  ["07:30", true],
  ["12:00", false],
])("counting on to today's 08:00 dose is offered at %s: %s", async (time, isOffered) => {
  const { store } = await startWithInsulin({ repeat: "everyN", intervalDays: 3, startDate: "2027-01-07" });
  jest.setSystemTime(Date.parse(`2027-01-11T${time}Z`));
  const days = { from: "2027-01-07", to: "2027-01-07" };
  const [dose] = dosesOfDays(await readHistory(store, days), days, currentNow());
  renderScreen(TodayScreen);
  const done = jest.fn();
  void giveDose(dose!, Date.parse("2027-01-08T08:00Z"), () => null).then(done);
  if (isOffered) await press(/^Next dose/);
  await waitFor(() => expect(done).toHaveBeenCalled());
  const { startDate } = (await store.reminders())[0]!.regimen[0]!;
  expect(startDate).toBe(isOffered ? "2027-01-11" : "2027-01-07");
});

test("the first screen tells of yesterday's unrecorded dose, and leads to that day", async () => {
  await startWithInsulin();
  jest.setSystemTime(Date.parse("2027-01-12T07:00:00Z"));
  renderScreen(TodayCard);
  await press(/1 dose not recorded yesterday/);
  expect(screen).toHaveSearchParams(expect.objectContaining({ date: "2027-01-11" }));
});

test("the first screen shows a low stock until it is refilled", async () => {
  const count = (quantity: number) => ({ quantity, unit: null, countedAt: "2027-01-11T06:00:00.000Z" });
  const { store, insulin } = await startWithInsulin({ stock: count(3) });
  renderScreen(TodayCard);
  expect(await screen.findByText("3 doses left: runs out in 3 days")).toBeOnTheScreen();
  await act(() => store.save("reminders", { ...insulin, stock: count(30) }));
  await waitFor(() => expect(screen.queryByText(/doses left/)).toBeNull());
});

test("the first screen lists both records of a dose that was given twice", async () => {
  const { store, insulin } = await startWithInsulin();
  jest.setSystemTime(Date.parse("2027-01-11T08:30:00Z"));
  for (const time of ["08:01", "08:20"]) {
    await store.save("doses", aRecord(insulin, "2027-01-11", { at: `2027-01-11T${time}:00.000Z` }));
  }
  renderScreen(TodayCard);
  expect(await screen.findByRole("status")).toHaveTextContent(/8:01.*8:20/s);
});

test("a question about a late dose says which dose it is", async () => {
  await startWithInsulin();
  jest.setSystemTime(Date.parse("2027-01-11T12:00:00Z"));
  renderScreen(TodayCard);
  await press(/^Mark given/);
  expect(screen.getByText(/^Insulin, planned for today at/)).toBeOnTheScreen();
});

test("the first screen shows an unanswered dose, and a tap on its alert leads to it", async () => {
  const { insulin } = await startWithInsulin();
  jest.setSystemTime(Date.parse("2027-01-11T09:10:00Z"));
  system.catchUp();
  renderScreen(function FirstScreen() {
    useNotificationRoute();
    return <TodayCard />;
  });
  expect(await screen.findByText("08:00 · Not recorded")).toBeOnTheScreen();

  const [shown] = system.tray.values();
  await act(async () => appProcess.onResponse({ actionIdentifier: TAP, notification: notificationOf(system, shown) }));
  await waitFor(() => expect(screen).toHavePathname("/today"));
  expect(screen).toHaveSearchParams(expect.objectContaining({ date: "2027-01-11", reminderId: insulin.id }));
});
