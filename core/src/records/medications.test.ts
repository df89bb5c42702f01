import { describe, expect, it } from "vitest";
import type { DoseRecord } from "../schemas/records";
import { doseLabel, medsGivenOn } from "./medications";

const insulin = doseLabel({ title: "Insulin", dose: "2 units", time: "08:00" });
const log = (...medsGiven: string[]) => ({ petId: "miso", date: "2026-03-10", medsGiven });
const dose = (fields: Partial<DoseRecord>): DoseRecord => ({
  reminderId: "insulin",
  petId: "miso",
  date: "2026-03-10",
  status: "given",
  at: null,
  label: insulin,
  updatedAt: "2026-03-10T08:00:00.000Z",
  ...fields,
});

describe("the medications given on a day", () => {
  it("are labelled with title, dose and planned time", () => {
    expect(insulin).toBe("Insulin · 2 units · 08:00");
    expect(doseLabel({ title: "Fluids", dose: null, time: "20:00" })).toBe("Fluids · 20:00");
  });

  it("include a dose ticked after the log was saved, and the log's own additions", () => {
    expect(medsGivenOn(log("Fish oil"), [dose({})])).toEqual([insulin, "Fish oil"]);
  });

  it("are in the order that they were given", () => {
    const doses = [
      dose({ label: "Evening", at: "2026-03-10T20:00:00.000Z" }),
      dose({ label: "Morning", at: "2026-03-10T08:00:00.000Z" }),
    ];
    expect(medsGivenOn(log(), doses)).toEqual(["Morning", "Evening"]);
  });

  it("list a dose once when the log holds it too", () => {
    expect(medsGivenOn(log(insulin), [dose({})])).toEqual([insulin]);
  });

  it.each(["unrecorded", "skipped"] as const)("drop a logged dose that is now %s", (status) => {
    expect(medsGivenOn(log(insulin), [dose({ status })])).toEqual([]);
  });

  it("ignore other pets and other days", () => {
    const others = [dose({ petId: "biscuit" }), dose({ date: "2026-03-09", status: "skipped" })];
    expect(medsGivenOn(log(insulin), others)).toEqual([insulin]);
    expect(medsGivenOn(log(), others)).toEqual([]);
  });
});
