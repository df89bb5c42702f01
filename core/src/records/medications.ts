import { doseLabel, isGiven } from "../reminders/doses";
import type { HealthLog } from "../schemas/records";
import type { DoseRecord } from "../schemas/reminders";

/**
 * What was given on a log's day: the doses recorded as given, earliest first, then the log's own entries that no record
 * of a planned dose accounts for. So ticking or undoing a dose never rewrites a log. `doses` may hold other pets and
 * days.
 */
export function medsGivenOn(
  log: Pick<HealthLog, "petId" | "date" | "medsGiven">,
  doses: DoseRecord[],
  hour12 = false,
): string[] {
  const ofDay = doses.filter((dose) => dose.petId === log.petId && dose.date === log.date && !dose.entryId);
  const recorded = new Set(ofDay.filter(({ slot }) => slot !== null).map((dose) => doseLabel(dose)));
  return [
    ...ofDay
      .filter(isGiven)
      .sort((a, b) => (a.at ?? "").localeCompare(b.at ?? ""))
      .map((dose) => doseLabel(dose, hour12)),
    ...log.medsGiven.filter((entry) => !recorded.has(entry)),
  ];
}

/** The reverse of `medsGivenOn`: the list without one entry for each dose that has a record of its own. */
export function withoutRecordedDoses(
  log: Pick<HealthLog, "petId" | "date" | "medsGiven">,
  doses: DoseRecord[],
): string[] {
  const own = [...log.medsGiven];
  for (const label of medsGivenOn({ ...log, medsGiven: [] }, doses)) {
    if (own.includes(label)) own.splice(own.indexOf(label), 1);
  }
  return own;
}
