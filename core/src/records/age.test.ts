import { describe, expect, it } from "vitest";
import { formatAge, petAge, type AgeFacts } from "./age";

const unknown = { birthDate: null, estimatedAgeYears: null, ageEstimatedOn: null, createdAt: "2024-01-10T09:00:00Z" };
const ageOn = (today: string, facts: Partial<AgeFacts>) => formatAge(petAge({ ...unknown, ...facts }, today));

describe("a pet's age", () => {
  it("turns on the birthday and not the day before", () => {
    expect(ageOn("2026-06-14", { birthDate: "2012-06-15" })).toBe("13 years");
    expect(ageOn("2026-06-15", { birthDate: "2012-06-15" })).toBe("14 years");
  });

  it("turns on 1 March for a pet born on a leap day", () => {
    expect(ageOn("2025-02-28", { birthDate: "2012-02-29" })).toBe("12 years");
    expect(ageOn("2025-03-01", { birthDate: "2012-02-29" })).toBe("13 years");
  });

  it("counts months in the first year", () => {
    expect(ageOn("2026-03-01", { birthDate: "2026-02-20" })).toBe("under a month");
    expect(ageOn("2026-03-20", { birthDate: "2026-02-20" })).toBe("1 month");
  });

  it("grows from the day of an estimate, or else from the day the pet was added", () => {
    expect(ageOn("2026-09-01", { estimatedAgeYears: 9.5, ageEstimatedOn: "2025-03-01" })).toBe("about 11 years");
    expect(ageOn("2026-09-01", { estimatedAgeYears: 9 })).toBe("about 11 years");
  });

  it("never shrinks for an owner whose calendar is behind the estimate", () => {
    expect(ageOn("2024-01-09", { estimatedAgeYears: 9 })).toBe("about 9 years");
  });

  it("says when it is unknown", () => {
    expect(ageOn("2026-09-01", {})).toBe("age unknown");
  });
});
