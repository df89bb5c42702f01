import { doseState, dosesOfDays, isMedicine, SCORE_METRICS, wallClockAt, weightText } from "@senior-pet-care/core";
import { unparse } from "papaparse";
import type { Report } from "./read-report";

const COLUMNS = ["date", "time", "record", "what", "value", "unit", "status", "note"] as const;
type Row = { date: string } & Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";
// The library's own pattern misses text of several lines.
const FORMULA = /^[=+\-@\t\r]/;

function logRows({ logs, weightUnit }: Report): Row[] {
  return logs.flatMap((log) =>
    [
      ...SCORE_METRICS.map((what) => ({ what, value: log[what], unit: "of 5" })),
      ...(log.weightKg ? [{ what: "weight", value: weightText(log.weightKg, weightUnit), unit: weightUnit }] : []),
      ...log.medsGiven.map((value) => ({ what: "medication", value, status: "given" })),
      ...(log.note ? [{ what: "note", note: log.note }] : []),
    ].map((row) => ({ date: log.date, record: "log", ...row })),
  );
}

function entryRows({ entries, weightUnit }: Report): Row[] {
  return entries.map(({ date, time, type, value, unit, note }) => ({
    ...{ date, time, record: "entry", what: type, note },
    value: type === "weight" ? weightText(value, weightUnit) : value,
    unit: type === "weight" ? weightUnit : type === "breaths" ? "a minute" : unit,
  }));
}

/** A recorded dose has the time at which it was given, if that is known. One with no record has its planned time. */
function doseRows({ history, days, now }: Report): Row[] {
  const doses = dosesOfDays(history, days, now).filter(({ reminder }) => !reminder || isMedicine(reminder));
  return doses.flatMap((dose): Row[] => {
    const planned = { ...wallClockAt(dose.atMs, now.deviceZone), record: "dose", what: dose.title, value: dose.amount };
    if (doseState(dose, now.nowMs) === "missed") return [{ ...planned, status: "not recorded" }];
    return dose.records.map((record) => ({
      ...planned,
      ...(record.at ? wallClockAt(Date.parse(record.at), now.deviceZone) : { time: null }),
      ...{ value: record.amount, status: record.status, note: record.reason },
    }));
  });
}

/** One row for each value, oldest first. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function reportCsv(report: Report): string {
  const place = ({ date, time }: Row): string => `${date} ${time ?? ""}`;
  const data = [...logRows(report), ...entryRows(report), ...doseRows(report)]
    .sort((a, b) => (place(a) < place(b) ? -1 : place(a) > place(b) ? 1 : 0))
    .map((row) => COLUMNS.map((column) => row[column]));
  return BYTE_ORDER_MARK + unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA });
}
