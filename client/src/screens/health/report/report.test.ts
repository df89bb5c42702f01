import { parse } from "papaparse";
import { expect, test, vi } from "vitest";
import { doseDraft, logDraft, petDraft, reminderDraft } from "@/store/testing/drafts";
import { openTestStore } from "@/store/testing/test-store";
import { exportRecords } from "./account-export";
import { readReport } from "./document/read-report";
import { reportCsv } from "./document/report-csv";
import { reportHtml } from "./document/report-html";

vi.mock("@/platform/clock-format", () => ({ uses12HourClock: () => false }));

const now = { nowMs: Date.parse("2026-01-10T12:00:00Z"), deviceZone: "UTC" };

/** A pet with `text` wherever text can be typed, and insulin that was due from 1 January. */
async function household(text, fields = {}) {
  const store = await openTestStore({ now: () => Date.parse("2025-12-31T12:00:00Z") });
  const pet = await store.save(
    "pets",
    petDraft({ name: text, breed: text, conditions: text, carePlan: text, ...fields }),
  );
  const reminder = await store.save("reminders", reminderDraft(pet.id, { title: text, instructions: text }));
  const dose = (date, more) =>
    store.save("doses", doseDraft(reminder, { date, at: `${date}T08:05:00Z`, title: text, ...more }));
  await dose("2026-01-01", { amount: text });
  await dose("2026-01-02", { at: null });
  await dose("2026-01-05", { status: "skipped", reason: text });
  await store.save(
    "logs",
    logDraft(pet.id, { date: "2026-01-02", note: text, medsGiven: [text], weightKg: 4.5359237 }),
  );
  await store.save("entries", { petId: pet.id, date: "2026-01-03", time: "06:40", type: "vomiting", note: text });
  await store.save("entries", { petId: pet.id, date: "2025-12-11", time: "06:40", type: "cough", note: "Too early" });
  const clinics = [{ label: "my clinic", phone: text }];
  return { store, report: await readReport(store, { pet, dayCount: 30, now, weightUnit: "lb", clinics }) };
}

const words = (report) =>
  reportHtml(report, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");

test("users' text stays text in the printed report", async () => {
  const text = `<q a="1">'&`;
  const page = reportHtml((await household(text)).report, text);
  expect(page).not.toMatch(/<q|a="1"/);
  expect(page).toContain("&lt;q a=&quot;1&quot;&gt;&#39;&amp;");
});

test("the report counts and names the doses that were not given, within its own days", async () => {
  const text = words((await household("Word")).report);
  expect(text).toContain(
    "Word 2 1 7 Skipped: 5 Jan 08:00 “Word” Not recorded: 3 Jan to 4 Jan (2 doses); 6 Jan to 10 Jan (5 doses)",
  );
  expect(text).toContain("10 lb on 2 Jan 2026");
  expect(text).toContain("Vomiting · 1 1 3 Jan 2026");
  expect(text).not.toContain("Too early");
  expect(text).toContain("had not fetched the whole record");
});

test("the report of a pet that has died ends on that day, and no later dose is missed", async () => {
  const text = words((await household("Word", { diedOn: "2026-01-07" })).report);
  expect(text).toContain("9 Dec 2025 to 7 Jan 2026");
  expect(text).toContain("(2 doses); 6 Jan 08:00 Unplanned");
  expect(text).toContain("Current medicines None");
});

test("the CSV has a row for each value, invents no time, and holds no formula", async () => {
  const text = '=1+1,"a"\nb';
  const { data } = parse(reportCsv((await household(text)).report), { header: true });
  const cells = data.flatMap(Object.values);

  expect(cells).toContain(`'${text}`);
  expect(cells.filter((cell) => cell.startsWith("="))).toEqual([]);
  expect(data).toContainEqual(expect.objectContaining({ date: "2026-01-02", what: "weight", value: "10", unit: "lb" }));
  expect(data.filter(({ record }) => record === "dose").slice(0, 3)).toMatchObject([
    { date: "2026-01-01", time: "08:05", status: "given" },
    { date: "2026-01-02", time: "", status: "given" },
    { date: "2026-01-03", time: "08:00", status: "not recorded" },
  ]);
});

test("the export has every record of every kind, however old", async () => {
  const { store, report } = await household("Word");
  await store.save("profiles", { weightUnit: "lb" });
  await store.save("petPhotos", { petId: report.pet.id, jpeg: "/9j/AAAA" });
  const counts = Object.entries(await exportRecords(store)).map(([kind, rows]) => [kind, rows.length]);
  expect(Object.fromEntries(counts)).toMatchObject({
    profiles: 1,
    pets: 1,
    reminders: 1,
    logs: 1,
    doses: 3,
    entries: 2,
    petPhotos: 1,
  });
});
