import {
  describeReading,
  ENTRY_LABELS,
  formatWeight,
  isGiven,
  isMedicine,
  METRIC_LABELS,
  readingFlag,
  SCORE_METRICS,
  wallClockAt,
  type CalendarDate,
  type Consultation,
  type DoseRecord,
  type Entry,
  type HealthLog,
  type Pet,
  type Reminder,
  type WeightUnit,
} from "@senior-pet-care/core";
import { formatDateTime } from "@/ui/format";

export type Source =
  | { kind: "logs"; row: HealthLog }
  | { kind: "entries"; row: Entry }
  | { kind: "doses"; row: DoseRecord }
  | { kind: "calls"; row: Consultation };

export interface TimelineItem {
  source: Source;
  date: CalendarDate;
  /** Null for a log, which is of the whole day, and for a dose whose time nobody has said. */
  time: string | null;
  title: string;
  details: string[];
  note: string | null;
}

export interface Viewer {
  pet: Pet;
  weightUnit: WeightUnit;
  deviceZone: string;
}

const present = (...parts: (string | null | false | 0)[]): string[] =>
  parts.filter((part): part is string => Boolean(part));

export function timelineItem(
  source: Source,
  { pet, weightUnit, deviceZone }: Viewer,
  reminders: Reminder[],
): TimelineItem {
  switch (source.kind) {
    case "logs": {
      const { date, weightKg, medsGiven, note } = source.row;
      const title = SCORE_METRICS.map((metric) => `${METRIC_LABELS[metric]} ${source.row[metric]}`).join(", ");
      const details = present(weightKg && formatWeight(weightKg, weightUnit), ...medsGiven);
      return { source, date, time: null, title, details, note };
    }
    case "entries": {
      const { date, time, note } = source.row;
      const details = present(describeReading(source.row, weightUnit), readingFlag(source.row, pet.glucoseLimits));
      return { source, date, time, title: ENTRY_LABELS[source.row.type], details, note };
    }
    case "doses": {
      const { date, at, title, amount, reason } = source.row;
      const clock = at === null ? null : wallClockAt(Date.parse(at), deviceZone);
      const reminder = reminders.find(({ id }) => id === source.row.reminderId);
      const verb = !isGiven(source.row) ? "skipped" : !reminder || isMedicine(reminder) ? "given" : "done";
      // It is listed under its planned day, so another day's time would mislead on its own.
      const isOtherDay = clock !== null && clock.date !== date;
      const details = present(amount, isOtherDay && formatDateTime(at!, deviceZone));
      return {
        source,
        date,
        time: clock && !isOtherDay ? clock.time : null,
        title: `${title} ${verb}`,
        details,
        note: reason,
      };
    }
    case "calls": {
      const { requestedAt, vetName, reason, vetNote, followUp } = source.row;
      const note = present(vetNote, followUp && `Follow-up: ${followUp}`).join("\n") || null;
      const title = vetName ? `Call with ${vetName}` : "Call that no vet took";
      return { source, ...wallClockAt(Date.parse(requestedAt), deviceZone), title, details: present(reason), note };
    }
  }
}

/** Newest first, with a day's log at its top. */
export function newestFirst(a: TimelineItem, b: TimelineItem): number {
  const place = ({ date, time, source }: TimelineItem): string =>
    `${date} ${source.kind === "logs" ? "~" : (time ?? "")}`;
  return place(a) < place(b) ? 1 : place(a) > place(b) ? -1 : 0;
}
