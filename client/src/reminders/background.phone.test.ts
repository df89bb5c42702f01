import { waitFor } from "@testing-library/react-native";
import { account } from "@/account";
import { api, server } from "@/api";
import { currentStore } from "@/store";
import { reminders } from "./service";
import { system } from "./testing/jest-expo";
import { startWithInsulin } from "./testing/jest-scene";
import { notificationOf } from "./testing/simulated-expo";

const mockTasks = new Map();
// As the first release left it.
const mockRegistered = new Map([["reminders-top-up", { minimumInterval: 720 }]]);
jest.mock("expo-task-manager", () => ({
  defineTask: (name, run) => mockTasks.set(name, run),
  getTaskOptionsAsync: async (name) => mockRegistered.get(name) ?? null,
}));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: async (name, options) => mockRegistered.has(name) || mockRegistered.set(name, options),
  unregisterTaskAsync: async (name) => mockRegistered.delete(name),
  BackgroundTaskResult: { Success: 1 },
}));

beforeAll(() => require("./background"));
beforeEach(() => void jest.spyOn(server, "wasDeleted").mockResolvedValue(false));

test("the top-up task extends the alerts without a screen", async () => {
  await startWithInsulin({ endDate: "2999-01-01" });
  const held = system.stored.size;
  jest.setSystemTime(Date.parse("2027-01-21T07:00:00Z"));
  system.catchUp();
  expect(system.stored.size).toBeLessThanOrEqual(held - 10);
  await mockTasks.get("reminders-top-up")();
  expect(system.stored.size).toBe(held);
});

test("an owner's top-up runs as often as the OS allows, syncs, and gives up on a server that never answers", async () => {
  await startWithInsulin();
  expect(mockRegistered.get("reminders-top-up")).toEqual({ minimumInterval: 15 });

  const post = jest.spyOn(api, "post").mockReturnValue(new Promise(() => {}));
  const topUp = mockTasks.get("reminders-top-up")();
  await waitFor(() => expect(post).toHaveBeenCalledWith("/sync", expect.anything()));
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await topUp).toBe(1);
  post.mockRestore();
});

test("the top-up task stops the alerts of an account that was deleted elsewhere", async () => {
  await startWithInsulin();
  account.state.setState({ signedIn: false });
  jest.mocked(server.wasDeleted).mockResolvedValue(true);
  jest.spyOn(server, "revoke").mockResolvedValue();
  await mockTasks.get("reminders-top-up")();
  expect(system.stored.size).toBe(0);
  expect(account.state.getState()).toMatchObject({ resident: null, mustErase: [] });
});

test("after the server has ended the sign-in, alerts stay and Given is kept for that owner", async () => {
  await startWithInsulin();
  account.state.setState({ signedIn: false });
  jest.setSystemTime(Date.parse("2027-01-11T08:01:00Z"));
  system.catchUp();
  const [{ content, ...shown }] = system.tray.values();
  const { data, ...rest } = content;
  const notification = notificationOf(system, { ...shown, content: { ...rest, dataString: JSON.stringify(data) } });

  await mockTasks.get("reminders-answer")({ data: { actionIdentifier: "given", notification } });
  await reminders.settled();
  expect(await currentStore().doses({ from: "2027-01-11", to: "2027-01-11" })).toMatchObject([{ status: "given" }]);
  expect(await currentStore().unsentCount()).toBe(3);
  expect(system.stored.size).toBeGreaterThan(0);
});
