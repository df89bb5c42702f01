import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  addCalendarDays,
  ANDROID_LIMITS,
  DAY_MS,
  doseKey,
  dosesOfAlert,
  EMPTY_ALERT_MEMORY,
  occurrences,
  planAlerts,
  withEdit,
  type Alert,
  type Reminder,
} from "../index";
import {
  aFlatReminder,
  aRecord,
  aReminder,
  at,
  household,
  MISO,
  NEW_YORK,
  planInput,
  withAmount,
  type Sample,
} from "./testing/household";

// 07:00 on a Monday in New York.
const NOW = "2027-01-11T12:00:00Z";
const NINETY_DAYS = { endDate: "2027-04-10" };
const planAll = (reminders: Reminder[], fields = {}, now = NOW) => planAlerts(planInput(reminders, now, fields));
const withoutFollowUps = (reminders: Reminder[]) => reminders.map((reminder) => ({ ...reminder, followUps: 0 }));
const plan = (reminders: Reminder[], fields = {}, now = NOW) => planAll(withoutFollowUps(reminders), fields, now);
const when = ({ trigger }: Alert) => ("atMs" in trigger ? new Date(trigger.atMs).toISOString() : trigger);

test("an alert names the pet, medicine, dose and planned time, and the home zone when away", () => {
  const insulin = aReminder({ repeat: "once", startDate: "2027-01-11" });
  expect(plan([insulin]).alerts).toMatchObject([
    { kind: "dose", title: "Miso: Insulin", body: "2 units · Planned for 08:00" },
  ]);
  expect(plan([insulin], { deviceZone: "Europe/London" }).alerts[0]?.body).toBe(
    "2 units · Planned for 08:00 New York time",
  );
  expect(plan([insulin], { deviceZone: "America/Toronto" }).alerts[0]?.body).toBe("2 units · Planned for 08:00");
});

test("nothing is planned for a reminder that is off, finished or without its pet", () => {
  const reminders = [aReminder({ enabled: false }), aReminder({ endDate: "2027-01-10" })];
  expect(plan(reminders)).toEqual({ alerts: [], reach: null });
  expect(plan([aReminder()], { pets: [] })).toEqual({ alerts: [], reach: null });
});

describe("a repeating trigger", () => {
  const repeats = (reminder: Reminder, fields = {}, now = NOW) =>
    plan([reminder], fields, now).alerts.every(({ trigger }) => "time" in trigger);

  test("serves an open-ended daily or weekly reminder for ever, in its own zone", () => {
    const { alerts, reach } = plan([aReminder(), aReminder({ repeat: "weekly", weekdays: [0, 3], time: "20:00" })]);
    expect(alerts.map(when)).toEqual([
      { time: "08:00", timeZone: NEW_YORK, weekday: null },
      { time: "20:00", timeZone: NEW_YORK, weekday: 0 },
      { time: "20:00", timeZone: NEW_YORK, weekday: 3 },
    ]);
    expect(reach).toBeNull();
  });

  test.for<[string, Sample]>([
    ["an end date", NINETY_DAYS],
    ["a start after its next firing", { startDate: "2027-01-12" }],
    ["every three days", { repeat: "everyN", intervalDays: 3 }],
    ["a time that a clock change skips", { time: "02:30" }],
    ["a time that a clock change repeats", { time: "01:30" }],
    ["an alert ahead", { type: "appointment", leadMinutes: 60 }],
  ])("is not used with %s", ([, fields]) => {
    expect(repeats(aReminder(fields))).toBe(false);
  });

  test("is used for a start tomorrow once today's time has passed", () => {
    expect(repeats(aReminder({ startDate: "2027-01-12" }), {}, "2027-01-11T13:00:00Z")).toBe(true);
  });

  test("gives way to dated alerts while a dose recorded early is ahead, and then returns", () => {
    const insulin = aReminder();
    const records = [aRecord(insulin, "2027-01-11")];
    expect(when(plan([insulin], { records }).alerts[0]!)).toBe("2027-01-12T13:00:00.000Z");
    expect(repeats(insulin, { records }, "2027-01-11T13:00:00Z")).toBe(true);
    expect(repeats(insulin, { records: [aRecord(insulin, "2027-02-11", { status: "skipped" })] })).toBe(false);
  });

  test("waits until a taper has reached its last step", () => {
    const [step] = aReminder().regimen;
    const last = { ...step!, startDate: "2027-01-13", doses: [{ slot: "1", amount: "1 unit" }] };
    const taper = aReminder({ regimen: [{ ...step!, endDate: "2027-01-12" }, last] });
    expect(repeats(taper)).toBe(false);
    expect(plan([taper], {}, "2027-01-12T14:00:00Z").alerts).toMatchObject([{ body: "1 unit · Planned for 08:00" }]);
  });

  test("is shared when there are more daily doses than slots, and still never runs out", () => {
    const { alerts, reach } = plan(Array.from({ length: 70 }, () => aReminder()));
    expect(alerts).toMatchObject([{ kind: "shared", title: "70 reminders for Miso" }]);
    expect(alerts[0]?.body).toMatch(/and 62 more$/);
    expect(reach).toBeNull();
  });

  test("credits the day on which it was shown, also after midnight", () => {
    const [alert] = plan([aReminder({ time: "23:30" })]).alerts;
    for (const shownAt of ["2027-03-11T04:29:59Z", "2027-03-11T04:30:00Z", "2027-03-11T05:20:00Z"]) {
      expect(dosesOfAlert(alert!, Date.parse(shownAt))).toMatchObject([{ date: "2027-03-10" }]);
    }
  });
});

describe("when slots are short", () => {
  test("the soonest doses keep their buttons, later ones share, and a last alert comes before the gap", () => {
    const { alerts, reach } = plan(household(NINETY_DAYS));
    expect(alerts).toHaveLength(60);
    expect(alerts.slice(0, 5).map(({ kind }) => kind)).toEqual(Array(5).fill("dose"));
    expect(alerts.at(-2)).toMatchObject({
      kind: "shared",
      title: expect.stringMatching(/reminders for Miso and Biscuit$/),
    });
    expect(alerts.at(-2)?.body).toContain("Biscuit: Carprofen · 50 mg · Planned for");
    expect(alerts.at(-1)).toMatchObject({ kind: "last", trigger: { atMs: reach!.lastAtMs + 30_000 } });
    expect(reach!.lastAtMs - Date.parse(NOW)).toBeGreaterThan(24 * DAY_MS);
  });

  test("Android still gives all 90 days an alert for each dose", () => {
    const { alerts, reach } = plan(household(NINETY_DAYS), { limits: ANDROID_LIMITS });
    expect(alerts.filter(({ kind }) => kind === "dose")).toHaveLength(480);
    expect(reach).toBeNull();
  });

  test("every dose up to the reach is in exactly one alert, whatever the limit and the order of the reminders", () => {
    const anyReminder = fc.record({
      time: fc.constantFrom("08:00", "08:01", "20:00"),
      intervalDays: fc.integer({ min: 2, max: 40 }),
      endDate: fc.nat(400).map((days) => addCalendarDays("2027-01-01", days)),
    });
    const property = fc.property(
      fc.array(anyReminder, { maxLength: 25 }),
      fc.integer({ min: 2, max: 90 }),
      (rules, slots) => {
        const flats = rules.map((rule) => aFlatReminder({ repeat: "everyN", ...rule }));
        const reminders = flats.map(aReminder);
        const limits = { slots, canRepeat: false };
        const { alerts, reach } = plan(reminders, { limits });
        const due = flats.flatMap((reminder) =>
          occurrences(reminder, new Date(NOW), new Date(reach?.runsOutAtMs ?? "2100-01-01")).map(({ date }) =>
            doseKey({ reminderId: reminder.id, slot: "1", date }),
          ),
        );
        expect(
          alerts
            .flatMap((alert) => dosesOfAlert(alert, 0))
            .map(doseKey)
            .sort(),
        ).toEqual(due.sort());
        expect(alerts.length).toBeLessThanOrEqual(slots);
        if (reach) expect(alerts).toHaveLength(slots);
        expect(plan(reminders.toReversed(), { limits }).alerts).toEqual(alerts);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

test("an appointment also alerts an hour ahead, or at the same time the day before a clock change", () => {
  const visit = {
    type: "appointment",
    title: "Check-up",
    dose: null,
    repeat: "once",
    startDate: "2027-03-14",
    time: "10:00",
  } as const;
  const summary = (leadMinutes: 60 | 1440) =>
    plan([aReminder({ ...visit, leadMinutes })]).alerts.map((it) => [it.kind, when(it), it.body]);
  const onTime = ["appointment", "2027-03-14T14:00:00.000Z", "Planned for 10:00"];
  expect(summary(60)).toEqual([["lead", "2027-03-14T13:00:00.000Z", "In an hour, at 10:00"], onTime]);
  expect(summary(1440)).toEqual([["lead", "2027-03-13T15:00:00.000Z", "Tomorrow at 10:00"], onTime]);
});

test("a snooze outlives the reminder's last dose, and ends with the dose's record", () => {
  const last = aReminder({ endDate: "2027-01-11", time: "06:55" });
  const snoozes = [{ reminderId: last.id, slot: "1", date: "2027-01-11", untilMs: Date.parse("2027-01-11T12:06:00Z") }];
  const memory = { ...EMPTY_ALERT_MEMORY, snoozes };
  expect(plan([last], { memory, pets: [MISO] }).alerts.map(when)).toEqual(["2027-01-11T12:06:00.000Z"]);
  expect(plan([last], { memory, records: [aRecord(last, "2027-01-11", { status: "skipped" })] }).alerts).toEqual([]);
});

describe("an unanswered alert", () => {
  const followUps = (reminders: Reminder[], fields = {}, now = NOW) =>
    planAll(reminders, fields, now).alerts.filter(({ id }) => id.startsWith("follow-up/"));
  const instants = (alerts: Alert[]) => alerts.map(({ trigger }) => "atMs" in trigger && trigger.atMs);
  const once: Sample = { repeat: "once", startDate: "2027-01-11" };

  test("comes again once, after 30 minutes, until the dose is recorded", () => {
    const insulin = aReminder(once);
    const body = "Not recorded on this phone: check before giving\n2 units · Planned for 08:00";
    for (const now of [NOW, "2027-01-11T13:10:00Z"]) {
      expect(followUps([insulin], {}, now)).toMatchObject([{ kind: "dose", body, trigger: { atMs: at("11 08:30") } }]);
    }
    expect(followUps([insulin], { records: [aRecord(insulin, "2027-01-11")] })).toEqual([]);
    expect(followUps([aReminder({ ...once, followUps: 0 }), aReminder({ ...once, type: "appointment" })])).toEqual([]);
  });

  test("comes as often as the owner chose, but never at or after the next dose", () => {
    const drops = aReminder({ ...once, evening: "09:30", followUps: 4 });
    const expected = ["08:30", "09:00", "10:00", "10:30", "11:00", "11:30"];
    expect(instants(followUps([drops]))).toEqual(expected.map((time) => at(`11 ${time}`)));
  });

  test("is shared by doses that are due together, and covers the next 24 hours when slots are short", () => {
    const alerts = followUps(household({ ...NINETY_DAYS, followUps: 3 }));
    expect(instants(alerts)).toEqual(
      ["08:30", "09:00", "09:30", "20:30", "21:00", "21:30"].map((it) => at(`11 ${it}`)),
    );
    expect(alerts[0]).toMatchObject({ kind: "shared", title: "3 reminders for Miso and Biscuit" });
  });

  test("names the new amount if that was changed meanwhile, and is silent for a dose that never alerted", () => {
    const insulin = aReminder(once);
    const lowered = withEdit(insulin, withAmount(insulin, "1 unit"), at("11 08:05"));
    expect(followUps([lowered], {}, "2027-01-11T13:10:00Z")).toMatchObject([{ doses: [{ amount: "1 unit" }] }]);
    expect(followUps([aReminder({ ...once, updatedAt: "2027-01-11T13:05:00Z" })], {}, "2027-01-11T13:10:00Z")).toEqual(
      [],
    );
  });
});

test("alerts follow the 12-hour clock, and ring on a silent phone only if a reminder in them asks to", () => {
  const loud = aReminder({ repeat: "once", startDate: "2027-01-11", time: "20:00", ringsWhenSilent: true });
  const quiet = aReminder({ repeat: "once", startDate: "2027-01-11", time: "20:00" });
  const { alerts } = planAll([loud, quiet], { hour12: true });
  expect(alerts[0]?.body).toBe("2 units · Planned for 8:00\u00a0PM");
  expect(alerts.map(({ ringsWhenSilent }) => ringsWhenSilent)).toEqual([true, false, true]);
});
