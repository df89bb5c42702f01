import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import notifyKit from "react-native-notify-kit";
import { phone, resetPhone } from "@/calls/testing/call-phone";
import { stageCalls } from "@/calls/testing/staged-calls";
import { alertDevice } from "@/platform/alerts";
import { appProcess, system } from "@/reminders/testing/jest-expo";
import { notificationOf, TAP } from "@/reminders/testing/simulated-expo";
import { renderScreen, signInOnDevice } from "@/testing/render-screen";
import { VetQueueScreen } from "@/screens/calls/queue/vet-queue-screen";
import { alertTrial } from "./alert-trial";
import { PhoneCheckScreen } from "./phone-check-screen";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn() }));

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const expectText = async (text: RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function openCheck(role: "owner" | "vet" = "vet") {
  await signInOnDevice(role);
  renderScreen(PhoneCheckScreen);
  await screen.findByText("Notifications");
}

/** Sets the test alert, and lets the phone show it. */
async function ringTestAlert() {
  await press("Test an alert");
  await expectText(/Lock the phone now/);
  jest.setSystemTime(system.armed.get("reminder/check"));
  system.catchUp();
  return notificationOf(system, system.tray.get("reminder/check"));
}

beforeAll(() => alertDevice.listen({ onAnswer: async () => {}, onShown() {} }));
beforeEach(() => {
  resetPhone();
  Object.assign(system, { exactAllowed: true, soundAllowed: true });
  alertTrial.setState({ dueAtMs: 0, arrival: null });
});
afterEach(() => expect(system.violations).toEqual([]));

test("an alert that comes on a locked phone passes, also once a tap has cleared it away", async () => {
  await openCheck();
  const notification = await ringTestAlert();
  system.tray.clear();
  appProcess.onResponse({ actionIdentifier: TAP, notification });
  await expectText(/Passed\. It came 0\.0 seconds after its time\./);
});

test("an alert that comes with the app open proves nothing about a locked phone", async () => {
  await openCheck();
  appProcess.onReceived(await ringTestAlert());
  await expectText(/but with the app open\. Lock the phone next time/);
});

test("a refused microphone links to Settings, and without a network the relay's line says why", async () => {
  phone.permissions.microphone = "denied";
  await openCheck();
  await press("Test a call");
  await expectText(/Can't reach the server/);
  await press("Open settings: Microphone");
  expect(openSettings).toHaveBeenCalled();
});

test("Queue offers the check once before a shift, and then says when owners can reach this phone", async () => {
  await signInOnDevice("vet");
  const presence = { available: false, verified: true, lapsed: false };
  const { lobby } = stageCalls({}, { presence });
  renderScreen(VetQueueScreen);
  await expectText(/Before your first shift/);
  await press("Not now");
  expect(screen.queryByText(/Before your first shift/)).toBeNull();

  act(() => lobby.store.setState({ presence: { ...presence, available: true } }));
  await expectText(Platform.OS === "ios" ? /If you leave it or lock the phone/ : /also with the screen off/);
});

if (Platform.OS === "android") {
  test("without exact alarms the lateness is measured, and the line leads to that setting", async () => {
    system.exactAllowed = false;
    notifyKit.openAlarmPermissionSettings = jest.fn();
    jest.mocked(notifyKit.getNotificationSettings).mockResolvedValue({ android: { alarm: 0 } });
    await openCheck("owner");
    await ringTestAlert();
    await expectText(/Needs attention\. It came 1800\.0 seconds after its time/);
    await press("Open settings: Exact alarms");
    expect(notifyKit.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  test("a vet is shown a silenced category, Do Not Disturb and battery saving, and each line mends with its setting", async () => {
    system.doNotDisturb = true;
    system.channels.set("consultations-2", { importance: 4 });
    jest.mocked(notifyKit.isBatteryOptimizationEnabled).mockResolvedValue(true);
    await openCheck();
    await expectText(/is off or silent/);
    await expectText(/It is on, and silences alerts/);
    await press("Open settings: Battery");
    expect(notifyKit.openBatteryOptimizationSettings).toHaveBeenCalled();

    jest.mocked(notifyKit.isBatteryOptimizationEnabled).mockResolvedValue(false);
    await expectText(/Passed\. Unrestricted/);
  });
} else {
  test("alerts that are allowed without sound need attention", async () => {
    system.soundAllowed = false;
    await openCheck("owner");
    await expectText(/Turn on Sounds and Lock Screen/);
    expect(screen.queryByText("Exact alarms")).toBeNull();
  });
}
