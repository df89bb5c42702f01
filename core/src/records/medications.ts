import type { DoseRecord, HealthLog, Reminder } from "../schemas/records";

/** The text that a dose record or a log keeps of a dose: "Insulin · 2 units · 08:00". */
export function doseLabel({ title, dose, time }: Pick<Reminder, "title" | "dose" | "time">): string {
  return [title, dose, time].filter(Boolean).join(" · ");
}

/**
 * What was given on a log's day: the doses recorded as given, earliest first, then the log's own entries that no dose
 * record of that day accounts for. So ticking or undoing a dose never rewrites a log. `doses` may hold other pets and
 * days.
 */
export function medsGivenOn(log: Pick<HealthLog, "petId" | "date" | "medsGiven">, doses: DoseRecord[]): string[] {
  const ofDay = doses.filter((dose) => dose.petId === log.petId && dose.date === log.date);
  const recorded = new Set(ofDay.map((dose) => dose.label));
  return [
    ...ofDay
      .filter((dose) => dose.status === "given")
      .sort((a, b) => (a.at ?? "").localeCompare(b.at ?? ""))
      .map((dose) => dose.label),
    ...log.medsGiven.filter((entry) => !recorded.has(entry)),
  ];
}
