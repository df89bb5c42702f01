import {
  describeRule,
  doseLabel,
  formatWeight,
  METRIC_LABELS,
  SCORE_METRICS,
  SPECIES_LABELS,
  type AnyRow,
  type WeightUnit,
} from "@senior-pet-care/core";
import { deviceTimeZone } from "@/platform/time-zone";
import { formatDate, formatDateTime } from "@/ui";

function labelled(label: string, value: string | number | null): string[] {
  return value === null || value === "" ? [] : [`${label}: ${value}`];
}

/** All that the owner entered in a record, so that a refused change can be read, and copied, before it is discarded. */
export function describeRow(row: AnyRow, petName: string, unit: WeightUnit): { title: string; lines: string[] } {
  if ("repeat" in row) {
    return {
      title: `Reminder for ${petName}`,
      lines: [doseLabel(row), describeRule(row, Date.now(), deviceTimeZone())],
    };
  }
  if ("status" in row) {
    const when = row.at === null ? "" : `, ${formatDateTime(row.at, deviceTimeZone())}`;
    return { title: `${petName}'s dose of ${formatDate(row.date)}`, lines: [row.label, `Marked ${row.status}${when}`] };
  }
  const weight = labelled("Weight", row.weightKg && formatWeight(row.weightKg, unit));
  if ("appetite" in row) {
    return {
      title: `${petName}'s log of ${formatDate(row.date)}`,
      lines: [
        SCORE_METRICS.map((metric) => `${METRIC_LABELS[metric]} ${row[metric]}`).join(", "),
        ...weight,
        ...labelled("Medications", row.medsGiven.join(", ")),
        ...labelled("Note", row.note),
      ],
    };
  }
  return {
    title: `${row.name}'s details`,
    lines: [
      ...labelled("Species", SPECIES_LABELS[row.species]),
      ...labelled("Breed", row.breed),
      ...labelled("Born", row.birthDate && formatDate(row.birthDate)),
      ...labelled("Estimated age", row.estimatedAgeYears),
      ...weight,
      ...labelled("Conditions", row.conditions),
      ...labelled("Care plan", row.carePlan),
    ],
  };
}
