import {
  addCalendarDays,
  DAY_MS,
  dosesOfDay,
  HOUR_MS,
  MINUTE_MS,
  remindersAway,
  ruleProblem,
  wallClockAt,
  type Reminder,
} from "@senior-pet-care/core";
import axios from "axios";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createExchange } from "@/sync/exchange";
import { testId } from "../../../core/src/reminders/testing/household";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { doseDraft } from "./dose-records";
import { AlertAudit } from "./testing/alert-audit";
import { TAP } from "./testing/simulated-expo";
import { alertOf, SimulatedPhone } from "./testing/simulated-phone";

const SEEDS = process.env.REMINDER_SEEDS?.split(",").map(Number) ?? [1, 2];
const YEARS = 3;
const ZONES = [
  "America/New_York",
  "Europe/London",
  "America/Los_Angeles",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const TIMES = ["08:00", "08:00", "08:00", "20:00", "20:00", "00:00", "01:30", "02:15", "12:00", "23:30"];

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2027-01-01T00:00:00Z" })));
afterAll(() => server.close());

function seededRandom(seed: number) {
  let state = (seed * 2654435761) % 2147483647;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (limit: number) => Math.floor(random() * limit);
  return { random, below, pick: <Item>(items: readonly Item[]) => items[below(items.length)] };
}

test.for(SEEDS)(
  "over three years on an iPhone and an Android, no alert is missed, doubled or stray (seed %i)",
  { timeout: 300_000 },
  async (seed) => {
    const { random, below, pick } = seededRandom(seed);
    // Ids decide the order of lists, so random ones would make a seed tell a new story each time.
    let serial = seed * 1_000_000;
    const nextId = () => testId(serial++);
    const clock = { nowMs: Date.parse("2027-01-04T12:00:00Z") };
    server.clock.set(clock.nowMs);
    const { email } = await server.signIn();
    const http = axios.create({ baseURL: server.url, proxy: false });

    const devices = await Promise.all(
      (["ios", "android"] as const).map(async (os) => {
        const phone = await SimulatedPhone.create(os, clock, ZONES[0]!, random);
        return { phone, audit: new AlertAudit(phone), exchange: createExchange(phone.store, http) };
      }),
    );
    type Device = (typeof devices)[number];
    const today = ({ phone }: Device) => wallClockAt(clock.nowMs, phone.timeZone).date;

    function randomRule(device: Device) {
      const startDate = addCalendarDays(today(device), below(20) - 15);
      const rule = {
        time: pick(TIMES)!,
        repeat: pick(["daily", "daily", "daily", "weekly", "everyN", "once"] as const)!,
        weekdays: [...new Set([below(7), below(7), below(7)])],
        intervalDays: pick([1, 2, 3, 7, 30])!,
        startDate,
        endDate: random() < 0.5 ? null : addCalendarDays(startDate, below(200)),
      };
      return ruleProblem(rule) ? { ...rule, endDate: null } : rule;
    }

    async function withReminder(device: Device, change: (reminder: Reminder) => Promise<unknown>) {
      const reminder = pick(await device.phone.store.reminders());
      if (reminder) await change(reminder);
    }

    async function add(device: Device) {
      const { store, timeZone } = device.phone;
      if ((await store.reminders()).length >= 14)
        return withReminder(device, (reminder) => store.remove("reminders", reminder));
      const pets = await store.pets();
      const pet =
        pets.length < 2
          ? await store.save("pets", { id: nextId(), name: "Miso", species: "cat", birthDate: "2012-01-01" })
          : pick(pets)!;
      await store.save("reminders", {
        ...randomRule(device),
        id: nextId(),
        petId: pet.id,
        title: "Insulin",
        type: pick(["medication", "medication", "treatment", "appointment"] as const)!,
        leadMinutes: pick([null, 60, 1440] as const),
        timeZone: random() < 0.1 ? null : timeZone,
      });
    }

    async function sync({ exchange }: Device) {
      server.clock.set(clock.nowMs);
      http.defaults.headers.common.Authorization = `Bearer ${(await server.signIn(email)).accessToken}`;
      await exchange.push();
      while (await exchange.pullPage());
    }

    async function record(device: Device) {
      const { store, timeZone } = device.phone;
      const day = today(device);
      const records = await store.doses({ from: addCalendarDays(day, -2), to: addCalendarDays(day, 2) });
      const dose = pick(dosesOfDay(await store.reminders(), records, day, timeZone));
      if (dose)
        await store.save(
          "doses",
          doseDraft(dose, dose.record ? "unrecorded" : pick(["given", "skipped"] as const)!, clock.nowMs),
        );
    }

    const save = ({ phone }: Device) => phone.store.saveReminder;
    const inApp: ((device: Device) => Promise<unknown>)[] = [
      ...[add, add, add, record, record, record, sync, sync],
      (device) => withReminder(device, (reminder) => save(device)({ ...reminder, time: pick(TIMES)! })),
      (device) => withReminder(device, (reminder) => save(device)({ ...reminder, ...randomRule(device) })),
      (device) => withReminder(device, (reminder) => save(device)({ ...reminder, enabled: random() < 0.6 })),
      (device) => withReminder(device, (reminder) => save(device)({ ...reminder, dose: `${below(9)} units` })),
      async (device) => {
        const { store } = device.phone;
        await withReminder(device, ({ id, petId }) =>
          random() < 0.1 ? store.remove("pets", { id: petId }) : store.remove("reminders", { id, petId }),
        );
      },
      async ({ phone: { store, timeZone } }) => {
        const away = remindersAway(await store.reminders(), clock.nowMs, timeZone);
        await store.saveAll(async ({ save }) => {
          for (const reminder of away) await save("reminders", { ...reminder, timeZone });
        });
      },
    ];

    let kills = 0;
    async function useApp(device: Device, action: (device: Device) => Promise<unknown>) {
      const { phone, audit } = device;
      await phone.open();
      await audit.appRan();
      if (random() < 0.2) phone.changesUntilKilled = below(30);
      await action(device);
      await phone.settle();
      phone.changesUntilKilled = Infinity;
      if (!phone.app) await phone.open().then(() => kills++);
      await audit.appRan();
    }

    async function answer({ phone, audit }: Device) {
      const shown = [...phone.system.tray.values()].sort((a, b) => b.atMs - a.atMs)[0];
      if (!shown || shown.atMs < clock.nowMs - DAY_MS) return;
      const action = alertOf(shown).kind === "dose" ? pick(["given", "snooze", "snooze", TAP])! : TAP;
      const [key] = audit.keysOf(shown);
      await phone.press(shown, action);
      if (action === "snooze") audit.snoozed(key!);
      await audit.appRan();
      const [reminderId, date] = key!.split("/") as [string, string];
      if (action !== "given" || !(await phone.store.reminder(reminderId))) return;
      expect(await phone.store.doses({ from: date, to: date })).toContainEqual(
        expect.objectContaining({ reminderId, status: "given" }),
      );
    }

    async function mishap(device: Device) {
      const { phone, audit } = device;
      const isAndroid = phone.system.os === "android";
      const kind = pick(["kill", "kill", "reboot", "force-stop", "flight", "flight", "exact", "clock"]);
      if (kind === "kill") phone.kill();
      if (kind === "flight") phone.timeZone = pick(ZONES)!;
      if (kind === "force-stop" || (kind === "exact" && isAndroid)) {
        phone.forceStop();
        if (isAndroid) audit.alarmsLost({ untilOpened: true });
        if (kind === "exact") phone.system.exactAllowed = !phone.system.exactAllowed;
      }
      if (kind === "reboot" || kind === "exact") await useApp(device, async () => {});
      if (kind === "reboot") {
        phone.reboot();
        audit.alarmsLost({ untilOpened: false });
      }
      if (kind === "clock" && !devices.some((it) => it.audit.isWaitingForLateAlert)) {
        for (const device of devices) await useApp(device, async () => {});
        clock.nowMs -= below(60) * MINUTE_MS;
        for (const device of devices) await useApp(device, async () => {});
      }
    }

    function nextMoment() {
      const chance = random();
      if (chance < 0.03) return clock.nowMs + below(120 * DAY_MS);
      if (chance < 0.3) return clock.nowMs + 1 + below(20 * MINUTE_MS);
      if (chance < 0.6) return clock.nowMs + below(60 * HOUR_MS);
      // Edits are at their most dangerous around an alert.
      const nextAlertMs = Math.min(...pick(devices)!.phone.system.armed.values(), clock.nowMs + DAY_MS);
      return Math.max(clock.nowMs + 1, nextAlertMs + pick([-20 * MINUTE_MS, -3000, 0, 1, 5 * MINUTE_MS])!);
    }

    for (let count = 0; count < 8; count++) await useApp(devices[0]!, add);
    for (const device of devices) await useApp(device, sync);
    for (const endMs = clock.nowMs + YEARS * 365 * DAY_MS; clock.nowMs < endMs;) {
      const [beforeMs, momentMs] = [clock.nowMs, nextMoment()];
      for (const { phone, audit } of devices) audit.check(beforeMs, phone.waitUntil(momentMs));
      const device = pick(devices)!;
      const chance = random();
      await (chance < 0.6 ? useApp(device, pick(inApp)!) : chance < 0.8 ? answer(device) : mishap(device));
      for (const { phone, audit } of devices)
        expect([...audit.faults, ...phone.system.violations], phone.system.os).toEqual([]);
    }

    const [ios, android] = devices.map(({ audit }) => Object.fromEntries(audit.seen));
    if (process.env.REMINDER_SEEDS) console.log({ seed, kills, ios, android });
    // The run proves little unless every kind of alert took part.
    expect(Object.keys(ios!)).toEqual(expect.arrayContaining(["dose", "repeat", "shared", "snooze", "lead", "last"]));
    expect(Object.keys(android!)).toEqual(expect.arrayContaining(["dose", "snooze", "lead", "late"]));
    expect(Math.min(ios!.all!, android!.all!)).toBeGreaterThan(1000);
    expect(kills).toBeGreaterThan(5);
  },
);
