import { testAlert } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { simulatedExpo } from "@/reminders/testing/simulated-expo";
import { SimulatedOs } from "@/reminders/testing/simulated-os";
import { createNativeAlerts } from "./native";

const ALERT = testAlert(60_000);

function phone(os) {
  const now = () => 0;
  const system = new SimulatedOs(os, now);
  const device = createNativeAlerts({ expo: simulatedExpo(system), os, allowsExactAlarms: async () => true, now });
  const effectsOf = (id) => system.effectsOf(system.stored.get(`reminder/${id}`));
  return { system, device, effectsOf };
}

test("Android's alerts vibrate, also on a phone that has the first release's channel", async () => {
  const { system, device, effectsOf } = phone("android");
  system.channels.set("reminders", { importance: 6 });
  await device.schedule(ALERT);
  expect(effectsOf("test")).toEqual({ vibrates: true, ringsWhenSilent: false });
  expect(system.channels.has("reminders")).toBe(false);
});

test("only an alert that asks for it rings on a silenced Android phone", async () => {
  const { device, effectsOf } = phone("android");
  await device.schedule({ ...ALERT, id: "insulin", ringsWhenSilent: true });
  await device.schedule({ ...ALERT, id: "brushing" });
  expect(effectsOf("insulin")).toEqual({ vibrates: true, ringsWhenSilent: true });
  expect(effectsOf("brushing").ringsWhenSilent).toBe(false);
});

test("turning off the channel of such alerts is noticed", async () => {
  const { system, device } = phone("android");
  await device.schedule({ ...ALERT, ringsWhenSilent: true });
  expect(await device.access()).toMatchObject({ channelOn: true });
  system.channels.get(system.stored.get("reminder/test").trigger.channelId).importance = 2;
  expect(await device.access()).toMatchObject({ channelOn: false });
});

test("notifications that Android 13 has permitted but switched off count as denied", async () => {
  const { system, device } = phone("android");
  system.switchedOff = true;
  expect(await device.access()).toMatchObject({ permission: "denied" });
});

test("iOS is given no null to store, and hands the alert back whole", async () => {
  const { device } = phone("ios");
  const daily = { ...ALERT, trigger: { time: "08:00", timeZone: "UTC", weekday: null } };
  await device.schedule(daily);
  expect(await device.pending()).toEqual([{ id: "test", alert: daily }]);
});

test("an alert that the first release scheduled is still read", async () => {
  const { system, device } = phone("android");
  const { ringsWhenSilent: _, ...alert } = ALERT;
  system.stored.set("reminder/test", { identifier: "reminder/test", content: { data: { alert } }, trigger: null });
  expect(await device.pending()).toEqual([{ id: "test", alert: ALERT }]);
});
