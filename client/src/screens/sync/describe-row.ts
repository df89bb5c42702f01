import {
  describeEntry,
  describeLimits,
  describeStep,
  doseLabel,
  formatWeight,
  METRIC_LABELS,
  SCORE_METRICS,
  SPECIES_LABELS,
  type WeightUnit,
} from "@senior-pet-care/core";
import { deviceTimeZone } from "@/platform/time-zone";
import { currentNow } from "@/reminders/use-now";
import type { UnsentRow } from "@/store";
import { formatDate, formatDateTime, formatTime } from "@/ui";

function labelled(label: string, value: string | number | null): string[] {
  return value === null || value === "" ? [] : [`${label}: ${value}`];
}

/** All that the owner entered in a record, so that a refused change can be read, and copied, before it is discarded. */
export function describeRow(
  { kind, row }: UnsentRow,
  petName: string,
  unit: WeightUnit,
): { title: string; lines: string[] } {
  const weight = (kg: number | null): string[] => labelled("Weight", kg && formatWeight(kg, unit));
  switch (kind) {
    case "profiles":
      return {
        title: "Your settings",
        lines: [
          ...labelled("Name", row.displayName),
          ...labelled("Units", row.weightUnit),
          ...labelled("Clinic", row.clinicPhone),
          ...labelled("Emergency clinic", row.emergencyPhone),
        ],
      };
    case "pets":
      return {
        title: `${row.name}'s details`,
        lines: [
          ...labelled("Species", SPECIES_LABELS[row.species]),
          ...labelled("Breed", row.breed),
          ...labelled("Born", row.birthDate && formatDate(row.birthDate)),
          ...labelled("Estimated age", row.estimatedAgeYears),
          ...weight(row.weightKg),
          ...labelled("Conditions", row.conditions),
          ...labelled("Care plan", row.carePlan),
          ...labelled("Glucose limits", row.glucoseLimits && describeLimits(row.glucoseLimits)),
          ...labelled("Died", row.diedOn && formatDate(row.diedOn)),
        ],
      };
    case "reminders":
      return {
        title: `Reminder for ${petName}`,
        lines: [
          row.title,
          ...row.regimen.map((step) => describeStep(step, row, currentNow())),
          ...labelled("Instructions", row.instructions),
        ],
      };
    case "logs":
      return {
        title: `${petName}'s log of ${formatDate(row.date)}`,
        lines: [
          SCORE_METRICS.map((metric) => `${METRIC_LABELS[metric]} ${row[metric]}`).join(", "),
          ...weight(row.weightKg),
          ...labelled("Medications", row.medsGiven.join(", ")),
          ...labelled("Note", row.note),
        ],
      };
    case "entries":
      return {
        title: `${petName}'s entry of ${formatDate(row.date)}, ${formatTime(row.time)}`,
        lines: [describeEntry(row, unit), ...labelled("Note", row.note)],
      };
    case "petPhotos":
      return { title: `${petName}'s photo`, lines: [] };
    case "doses": {
      const when = row.at === null ? "" : `, ${formatDateTime(row.at, deviceTimeZone())}`;
      return {
        title: `${petName}'s dose of ${formatDate(row.date)}`,
        lines: [doseLabel(row), `Marked ${row.status}${when}`, ...labelled("Reason", row.reason)],
      };
    }
  }
}
