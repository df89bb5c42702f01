import { editRecord } from "@senior-pet-care/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import notifyKit from "react-native-notify-kit";
import { reminders } from "@/reminders/service";
import { system } from "@/reminders/testing/jest-expo";
import { startWithInsulin } from "@/reminders/testing/jest-scene";
import { renderScreen } from "@/testing/render-screen";
import { aReminder, testId, withAmount } from "../../../../../core/src/reminders/testing/household";
import { RemindersScreen } from "./reminders-screen";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: () => require("react-native").Linking.openSettings(),
}));

const press = async (name: string) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

afterEach(() => {
  system.permission = "granted";
});

test("lists a reminder, says how far its alerts reach, and cancels them with its switch", async () => {
  await startWithInsulin({ endDate: "2999-01-01" });
  renderScreen(RemindersScreen);
  expect(await screen.findByText(/^Every day at 08:00/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Alerts are set until/)).toBeOnTheScreen();
  expect(system.stored.size).toBe(Platform.OS === "ios" ? 60 : 490);

  await act(async () => fireEvent.press(screen.getByRole("switch", { name: "Insulin" })));
  await waitFor(() => expect(system.stored.size).toBe(0));
  await press("Send a test alert");
  await waitFor(() => expect([...system.stored.keys()]).toEqual(["reminder/test"]));
});

test("links to the system's settings when notifications are denied", async () => {
  system.permission = "denied";
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await startWithInsulin();
  renderScreen(RemindersScreen);
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});

test("asks for the permission from its banner, which then goes", async () => {
  system.permission = "undetermined";
  await startWithInsulin();
  renderScreen(RemindersScreen);
  await press("Allow notifications");
  await waitFor(() => expect(screen.queryByText("Alerts are not allowed yet")).toBeNull());
});

if (Platform.OS === "android") {
  test("R8: warns of late alerts and of a channel that is off, each with a link to its setting", async () => {
    // The library has this method, and its own mock does not.
    notifyKit.openAlarmPermissionSettings = jest.fn();
    jest.mocked(notifyKit.getNotificationSettings).mockResolvedValue({ android: { alarm: 0 } });
    await startWithInsulin();
    renderScreen(RemindersScreen);
    expect(await screen.findByText("Alerts may be up to an hour late")).toBeOnTheScreen();
    await press("Open alarm settings");
    expect(notifyKit.openAlarmPermissionSettings).toHaveBeenCalled();

    system.channels.set("reminders-2", { importance: 2 });
    await act(reminders.reconcile);
    await press("Open notification settings");
    expect(notifyKit.openNotificationSettings).toHaveBeenCalled();
  });
}

test("shows a lower dose that was saved for a reminder while it was being joined", async () => {
  const { store, insulin } = await startWithInsulin({ id: testId(2) });
  await store.save("reminders", aReminder({ id: testId(1), timeZone: "UTC", time: "20:00" }));
  const [before] = (await store.nextBatch("")).filter(({ key }) => key === insulin.id);
  renderScreen(RemindersScreen);
  const join = await screen.findByRole("button", { name: "Join them" });
  await act(async () => fireEvent.press(join));
  await waitFor(() => expect(screen.queryByText("Join them")).toBeNull());
  expect(screen.queryByText(/not in use/)).toBeNull();

  const author = { device: "other", userId: testId(3), nowMs: Date.now() + 1000 };
  const lowered = editRecord(before!, { after: withAmount(insulin, "1 unit") }, author);
  await act(() => store.applyPage("", { records: [lowered], receipt: 1, cursor: "1", more: false }));
  expect(await screen.findByText(/It then read: 1 unit/)).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "I have checked it" })));
  await waitFor(() => expect(screen.queryByText(/not in use/)).toBeNull());
});
