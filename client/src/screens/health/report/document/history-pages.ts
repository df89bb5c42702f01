import {
  addCalendarDays,
  between,
  byEntryTime,
  countSymptoms,
  describeEntry,
  describeTime,
  describeWarning,
  ENTRY_LABELS,
  METRICS,
  summariseMedicines,
  trendWarnings,
  type CalendarDate,
  type DoseState,
  type MedicineSummary,
} from "@senior-pet-care/core";
import { formatDate, formatMonth, formatShortDate } from "@/ui/format";
import { chartOf, medicineChanges } from "@/screens/health/trends/chart";
import { html, section, table, typed, type Content, type Html } from "./html";
import { printedChart } from "./printed-chart";
import type { Report } from "./read-report";

const day = (date: CalendarDate): Html => html`<span class="day">${formatDate(date)}</span>`;
const unbroken = (date: CalendarDate): string => formatShortDate(date).replace(" ", "\u00a0");

function warnings({ year, days, weightUnit, pet }: Report): Content {
  return (pet.diedOn ? [] : trendWarnings(year, days.to))
    .map((warning) => describeWarning(warning, weightUnit))
    .map(({ title, message }) => html`<p><b>${title}.</b> ${message}</p>`);
}

function chartsAndChanges({ year, history, days, dayCount, weightUnit, now }: Report): Content {
  const changes = between(medicineChanges(history.reminders, now), days.from, days.to);
  const numbers = new Map([...new Set(changes.map(({ date }) => date))].map((date, index) => [date, index + 1]));
  const charts = METRICS.flatMap(
    (metric) => chartOf(year, metric, { days: dayCount, to: days.to, weightUnit, changes }) ?? [],
  );
  const key = html`<p class="quiet">
    Dots are single values. A line is their 7-day mean, except that of weight. Dotted uprights are the numbered changes
    of medicine.
  </p>`;
  return [
    section(
      "Changes of medicine",
      table(
        ["No.", "Day", "Change"],
        changes.map(({ date, text }) => [numbers.get(date), day(date), typed(text)]),
      ),
    ),
    section("Charts", charts.length > 0 && [key, charts.map((chart) => printedChart(chart, numbers))]),
  ];
}

/** A column for each month, so that a symptom that is growing shows. */
function symptoms({ entries, days }: Report): Content {
  const months = new Set<string>();
  for (let date = days.from; date <= days.to; date = addCalendarDays(date, 1)) months.add(date.slice(0, 7));
  const rows = countSymptoms(entries).map(({ type, count, lastOn }) => [
    ENTRY_LABELS[type],
    ...[...months].map(
      (month) => entries.filter((entry) => entry.type === type && entry.date.startsWith(month)).length || "·",
    ),
    html`<b>${count}</b>`,
    day(lastOn),
  ]);
  return (
    table(["", ...[...months].map((month) => formatMonth(`${month}-01`).slice(0, 3)), "All", "Last"], rows) ||
    "None recorded"
  );
}

/** Those of the same state and reason on days that follow one another are one run. */
function doseRuns({ doses }: MedicineSummary, state: DoseState, { now }: Report): string {
  const runs: MedicineSummary["doses"][] = [];
  let last: MedicineSummary["doses"][number] | undefined;
  for (const dose of doses) {
    if (dose.state === state) {
      if (last?.state === state && last.reason === dose.reason) runs.at(-1)!.push(dose);
      else runs.push([dose]);
    }
    last = dose;
  }
  return runs
    .map((run) => {
      const { day: first, time, reason } = run[0]!;
      const span = [...new Set([first, run.at(-1)!.day])].map(unbroken).join(" to ");
      const which = run.length > 1 ? `(${run.length} doses)` : time && describeTime(time, now.hour12);
      return [span, which, reason && `“${reason}”`].filter(Boolean).join(" ");
    })
    .join("; ");
}

const EXCEPTIONS = [
  ["skipped", "Skipped"],
  ["missed", "Not recorded"],
  ["twice", "Given twice"],
] as const;

function doses(report: Report): Content {
  const { history, days, now, logs } = report;
  const rows = summariseMedicines(history, days, now).map((medicine) => {
    const count = (...states: DoseState[]): number =>
      medicine.doses.filter(({ state }) => states.includes(state)).length;
    const unplanned = medicine.doses.filter(({ state, isAsPlanned }) => state === "given" && !isAsPlanned);
    const listed = [
      ...EXCEPTIONS.map(([state, label]) => [label, doseRuns(medicine, state, report)]),
      [
        "Unplanned, or another amount",
        unplanned.map((dose) => `${unbroken(dose.day)} ${dose.amount ?? ""}`.trim()).join("; "),
      ],
    ];
    return [
      html`<b>${typed(medicine.title)}</b>`,
      ...[count("given", "twice"), count("skipped"), count("missed")],
      listed.map(([label, text]) => text && html`<div><i>${label}:</i> ${text}</div>`),
    ];
  });
  const others = new Map<string, CalendarDate[]>();
  for (const { date, medsGiven } of logs)
    for (const name of medsGiven) others.set(name, [...(others.get(name) ?? []), date]);
  return [
    section(
      "Doses",
      rows.length > 0 && [
        html`<p class="quiet">A dose that was not recorded may have been missed, or given without a record.</p>`,
        table(["Medicine", "Given", "Skipped", "Not recorded", "Which"], rows),
      ],
    ),
    section(
      "Other medication, from the daily logs",
      table(
        ["Medication", "Times", "First", "Last"],
        [...others].map(([name, dates]) => [typed(name), dates.length, day(dates[0]!), day(dates.at(-1)!)]),
      ),
    ),
  ];
}

function calls(report: Report): Content {
  const rows = report.calls.map(({ date, vetName, reason, vetNote, followUp }) => [
    [day(date), typed(vetName)],
    typed(reason),
    [typed(vetNote), typed(followUp && `Follow-up: ${followUp}`)],
  ]);
  return table(["Day", "Reason", "Vet's note"], rows);
}

function notes({ logs, entries, weightUnit, now }: Report): Content {
  const all = [
    ...logs.map(({ date, note }) => ({ date, note, about: "Daily log" })),
    ...[...entries].sort(byEntryTime).map((entry) => ({
      ...entry,
      about: `${describeTime(entry.time, now.hour12)} ${describeEntry(entry, weightUnit)}`,
    })),
  ];
  const written = all.filter(({ note }) => note).sort((a, b) => a.date.localeCompare(b.date));
  return table(
    ["Day", "With", "Note"],
    written.map(({ date, about, note }) => [day(date), html`<span class="day">${about}</span>`, typed(note)]),
  );
}

/** What happened in the report's days, for the pet's own vet. */
export function historyPages(report: Report): Html {
  const { pet, days, dayCount, logs, isWhole } = report;
  return html`<h1 class="new-page"><bdi>${pet.name}</bdi>: ${formatDate(days.from)} to ${formatDate(days.to)}</h1>
    <p class="quiet">Recorded at home, with ${logs.length} of ${dayCount} days logged. Nothing here is a diagnosis.</p>
    ${[
      !isWhole && html`<p><b>This device had not fetched the whole record, so older days may be missing.</b></p>`,
      section("Warnings", warnings(report)),
      chartsAndChanges(report),
      section("Symptoms", symptoms(report)),
      doses(report),
      section("Calls with a vet", calls(report)),
      section("Notes", notes(report)),
    ]}`;
}
