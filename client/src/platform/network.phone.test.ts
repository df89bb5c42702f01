import NetInfo from "@react-native-community/netinfo";
import { isOnline, onNetworkChange } from "./network";

const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;
const wifi = { isConnected: true, type: "wifi", details: { ipAddress: "192.168.1.7" } };

test("netinfo is told not to probe before anything listens to it", () => {
  const configure = jest.mocked(NetInfo.configure).mock;
  expect(configure.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test("only losing, regaining or changing the network is a change", () => {
  const changes = [];
  onNetworkChange((online) => changes.push(online));
  expect(isOnline()).toBe(true);
  report(wifi);
  report({ ...wifi, isInternetReachable: false });
  expect([isOnline(), changes]).toEqual([true, []]);

  report({ isConnected: true, type: "cellular", details: {} });
  report({ isConnected: false, type: "none", details: null });
  expect(isOnline()).toBe(false);
  report(wifi);
  expect(changes).toEqual([true, false, true]);
});
