import { expect, it } from "vitest";
import { alertGap } from "./alert-cover";

const people = [
  { id: "maria", name: "Maria", role: "owner", until: null },
  { id: "anna", name: "Anna", role: "carer", until: "2026-06-17" },
  { id: "ben", name: "Ben", role: "carer", until: "2026-06-20" },
];

it.each([
  ["this phone alerts", "later", {}, null],
  ["no phone does", "off", { anna: "off" }, "none"],
  ["the owner's other phone does", "off", { maria: "on-time", anna: "on-time" }, null],
  ["only sitters' phones do", "off", { ben: "later", anna: "on-time" }, "2026-06-20"],
])("when %s", (_name, alerts, others, gap) => {
  const phones = [
    // What the server last heard from this phone is out of date.
    { userId: "maria", alerts: "on-time", isThis: true },
    ...Object.entries(others).map(([userId, choice]) => ({ userId, alerts: choice, isThis: false })),
  ];
  expect(alertGap({ id: "", alerts, canAlert: true, details: { people, phones } })).toBe(gap);
});
