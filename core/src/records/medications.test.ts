import { describe, expect, it } from "vitest";
import { doseLabel } from "../reminders/doses";
import type { DoseRecord } from "../schemas/reminders";
import { medsGivenOn } from "./medications";

const insulin = doseLabel({ title: "Insulin", amount: "2 units", time: "08:00" });
const log = (...medsGiven: string[]) => ({ petId: "miso", date: "2026-03-10", medsGiven });
const dose = (fields: Partial<DoseRecord>): DoseRecord => ({
  reminderId: "insulin",
  petId: "miso",
  date: "2026-03-10",
  status: "given",
  at: null,
  id: "record",
  slot: "1",
  title: "Insulin",
  amount: "2 units",
  time: "08:00",
  timeZone: "UTC",
  reason: null,
  createdBy: null,
  updatedBy: null,
  updatedAt: "2026-03-10T08:00:00.000Z",
  ...fields,
});

describe("the medications given on a day", () => {
  it("are labelled with title, dose and planned time", () => {
    expect(insulin).toBe("Insulin · 2 units · 08:00");
    expect(doseLabel({ title: "Fluids", amount: null, time: "20:00" })).toBe("Fluids · 20:00");
  });

  it("include a dose ticked after the log was saved, and the log's own additions", () => {
    expect(medsGivenOn(log("Fish oil"), [dose({})])).toEqual([insulin, "Fish oil"]);
  });

  it("are in the order that they were given", () => {
    const doses = [
      dose({ time: "20:00", at: "2026-03-10T20:00:00.000Z" }),
      dose({ time: "08:00", at: "2026-03-10T08:00:00.000Z" }),
    ];
    expect(medsGivenOn(log(), doses)).toEqual([insulin, "Insulin · 2 units · 20:00"]);
  });

  it("list a dose once when the log holds it too", () => {
    expect(medsGivenOn(log(insulin), [dose({})])).toEqual([insulin]);
  });

  it("drop a logged dose that is now skipped", () => {
    expect(medsGivenOn(log(insulin), [dose({ status: "skipped" })])).toEqual([]);
  });

  it("ignore other pets and other days", () => {
    const others = [dose({ petId: "biscuit" }), dose({ date: "2026-03-09", status: "skipped" })];
    expect(medsGivenOn(log(insulin), others)).toEqual([insulin]);
    expect(medsGivenOn(log(), others)).toEqual([]);
  });
});
