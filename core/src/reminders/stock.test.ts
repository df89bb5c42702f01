import { expect, test } from "vitest";
import {
  advanceMemory,
  EMPTY_ALERT_MEMORY,
  parseAmount,
  planAlerts,
  stockLevel,
  unitOf,
  type DoseRecord,
} from "../index";
import { aRecord, aReminder, at, nowAt, planInput } from "./testing/household";

const countedAt = new Date(at("10 12:00")).toISOString();

test.for([
  ["2 units", 2],
  ["0,5ml", 0.5],
  ["1/2 tablet", 0.5],
  ["1½ tablets", 1.5],
  ["٢ ml", 2],
  ["2 x 5 mg", undefined],
  ["a pinch", undefined],
  ["1,250 mg", undefined],
] as const)("%s is read as %s", ([amount, quantity]) => expect(parseAmount(amount)?.quantity).toBe(quantity));

test("stock follows from the records, so Undo, a skip and a correction all leave it right", () => {
  const insulin = aReminder({ evening: "20:00", stock: { quantity: 20, unit: "units", countedAt } });
  const level = (...records: DoseRecord[]) => stockLevel(insulin, { reminders: [insulin], records }, nowAt("11 09:00"));
  const [beforeCount, given] = [aRecord(insulin, "2027-01-10"), aRecord(insulin, "2027-01-11")];
  expect(unitOf(insulin.regimen)).toBe("units");
  expect(level(beforeCount, given)).toEqual({ left: 18, unit: "units", runsOutAtMs: at("16 08:00"), isLow: true });
  expect(level(beforeCount)).toMatchObject({ left: 20 });
  expect(level({ ...given, status: "skipped" })).toMatchObject({ left: 20 });
  expect(level({ ...given, amount: "1 Unit" })).toMatchObject({ left: 19 });
  expect(level({ ...given, amount: "0.1 ml" })).toBe("unknown");
});

test("a stock that cannot cover the dose now due runs out at that dose, until it is missed", () => {
  const insulin = aReminder({ evening: "20:00", stock: { quantity: 1, unit: "units", countedAt } });
  const level = (when: string) => stockLevel(insulin, { reminders: [insulin], records: [] }, nowAt(when));
  for (const time of ["19:59", "20:00", "20:30"]) {
    expect(level(`10 ${time}`)).toMatchObject({ runsOutAtMs: at("10 20:00") });
  }
  expect(level("10 21:01")).toMatchObject({ runsOutAtMs: at("11 08:00") });
});

test("one refill alert comes a week before the stock runs out, and no other until it is counted again", () => {
  let memory = EMPTY_ALERT_MEMORY;
  function refills(when: string, counted = countedAt) {
    const tablet = aReminder({
      id: "00000000-0000-4000-8000-000000000001",
      stock: { quantity: 10, unit: null, countedAt: counted },
    });
    const input = planInput([tablet], new Date(at(when)).toISOString());
    memory = advanceMemory(memory, input, nowAt(when));
    return planAlerts({ ...input, memory }).alerts.filter(({ kind }) => kind === "refill");
  }
  expect(refills("10 12:00")).toMatchObject([
    { body: "Time for a refill. It runs out about Thu 21 Jan.", trigger: { atMs: at("14 10:00") } },
  ]);
  expect(refills("14 11:00")).toEqual([]);
  expect(refills("14 12:00", new Date(at("14 11:30")).toISOString())).toHaveLength(1);
});
