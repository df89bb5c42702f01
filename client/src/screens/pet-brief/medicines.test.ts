import type { Reminder } from "@senior-pet-care/core";
import { expect, test } from "vitest";
import { medicinesOf } from "./medicines";

const entry = (title: string, time: string, startDate: string, lastGivenAt: string | null) => ({
  reminder: { petId: "miso", title, time, startDate } as Reminder,
  lastGivenAt,
});

test("a medicine is listed once, with its latest dose from any of its times or steps", () => {
  const medicines = medicinesOf([
    entry("insulin", "20:00", "2026-01-01", "2026-06-09T20:04:00.000Z"),
    entry("Prednisolone", "12:00", "2026-06-13", null),
    entry("Insulin", "08:00", "2026-01-01", "2026-06-09T08:04:00.000Z"),
    entry("Fluids", "21:00", "2026-06-11", null),
    entry("Prednisolone", "12:00", "2026-06-06", "2026-06-09T12:00:00.000Z"),
  ]);

  expect(medicines).toMatchObject([
    { title: "Insulin", schedules: [{ time: "08:00" }, { time: "20:00" }], lastGivenAt: "2026-06-09T20:04:00.000Z" },
    {
      title: "Prednisolone",
      schedules: [{ startDate: "2026-06-06" }, { startDate: "2026-06-13" }],
      lastGivenAt: "2026-06-09T12:00:00.000Z",
    },
    { title: "Fluids", lastGivenAt: null },
  ]);
});
