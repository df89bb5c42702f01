import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useNotificationRoute } from "@/reminders";
import { appProcess, system } from "@/reminders/testing/jest-expo";
import { startWithInsulin } from "@/reminders/testing/jest-scene";
import { notificationOf, TAP } from "@/reminders/testing/simulated-expo";
import { renderScreen } from "@/testing/render-screen";
import { TodayCard } from "./today-card";
import { TodayScreen } from "./today-screen";

test("Given records the dose in one tap", async () => {
  const { store } = await startWithInsulin();
  renderScreen(TodayScreen);
  const given = await screen.findByRole("button", { name: "Mark given: Miso, Insulin, 08:00" });
  await act(async () => fireEvent.press(given));
  expect(await screen.findByText(/^Given at/)).toBeOnTheScreen();
  expect(await store.doses({ from: "2027-01-11", to: "2027-01-11" })).toMatchObject([
    { status: "given", title: "Insulin", amount: "2 units", time: "08:00" },
  ]);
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
