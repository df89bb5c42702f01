import { expect, test, vi } from "vitest";
import { formatDateTime, formatDay, formatDuration, formatTimer } from "./format";

vi.mock("@/platform/clock-format", () => ({ uses12HourClock: () => false }));

test("a day is named in relation to today", () => {
  const days = ["2026-01-01", "2026-01-02", "2026-01-03", "2026-03-29", "2025-12-31"];
  expect(days.map((day) => formatDay(day, "2026-01-02"))).toEqual([
    "Yesterday",
    "Today",
    "Tomorrow",
    "Sun 29 Mar",
    "31 Dec 2025",
  ]);
});

test("an instant is shown on the clocks of the given zone", () => {
  expect(formatDateTime("2026-06-10T10:30:00Z", "Pacific/Kiritimati")).toBe("11 Jun 2026, 00:30");
  expect(formatDateTime("2026-06-10T10:30:00Z", "Pacific/Pago_Pago")).toBe("9 Jun 2026, 23:30");
});

test.each([
  [-400, "0:00", "0 s"],
  [59_999, "0:59", "59 s"],
  [60_000, "1:00", "1 min"],
  [3_599_000, "59:59", "1 h"],
  [3_903_000, "1:05:03", "1 h 5 min"],
])("%i ms is %s on a timer and %s as a length", (ms, timer, duration) => {
  expect([formatTimer(ms), formatDuration(ms)]).toEqual([timer, duration]);
});
