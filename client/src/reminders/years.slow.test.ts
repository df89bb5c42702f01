import {
  addCalendarDays,
  clashOf,
  DAY_MS,
  dosesOfDays,
  HOUR_MS,
  MINUTE_MS,
  plannedBetween,
  plannedOn,
  remindersAway,
  ruleProblem,
  wallClockAt,
  type Draft,
  type Reminder,
} from "@senior-pet-care/core";
import axios from "axios";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createExchange, syncFully } from "@/sync/exchange";
import { testId, withAmount } from "../../../core/src/reminders/testing/household";
import { startTestServer, type TestServer } from "../../../server/src/testing";
import { doseDraft } from "./dose-records";
import { readHistory } from "./history";
import { AlertAudit } from "./testing/alert-audit";
import { TAP } from "./testing/simulated-expo";
import { alertOf, SimulatedPhone } from "./testing/simulated-phone";

const SEEDS = process.env.REMINDER_SEEDS?.split(",").map(Number) ?? [1, 2];
const YEARS = Number(process.env.REMINDER_YEARS ?? 3);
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
  "over three years on an iPhone and an Android, no alert is missed, doubled or stray, and no edit changes the past (seed %i)",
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

    const nowOn = ({ phone }: Device) => ({ nowMs: clock.nowMs, deviceZone: phone.timeZone });

    function randomStep(startDate: string, endDate: string | null) {
      const step = {
        repeat: pick(["daily", "daily", "daily", "daily", "weekly", "everyN", "everyNMonths", "once"] as const)!,
        weekdays: [...new Set([below(7), below(7), below(7)])],
        intervalDays: pick([1, 2, 3, 7, 30])!,
        intervalMonths: 1,
        startDate,
        endDate,
        doses: pick([["1"], ["1"], ["1", "2"]])!.map((slot) => ({ slot, amount: `${below(9)} units` })),
      };
      return ruleProblem(step) ? { ...step, repeat: "daily" as const } : step;
    }

    function randomRegimen(device: Device) {
      const startDate = addCalendarDays(today(device), below(20) - 15);
      const endDate = addCalendarDays(startDate, below(pick([20, 200])!));
      const taper = [randomStep(startDate, endDate), randomStep(addCalendarDays(endDate, 1), null)];
      return pick([[randomStep(startDate, null)], taper.slice(0, 1), taper])!;
    }

    async function withReminder(device: Device, change: (reminder: Reminder) => Promise<unknown>) {
      const reminder = pick(await device.phone.store.reminders());
      if (reminder) await change(reminder);
    }

    /** When each edit was made that the other device has yet to hear of. */
    const unheard = new Map(devices.map((device) => [device, { made: [] as number[], onServer: [] as number[] }]));
    let clashes = 0;

    /** Runs `change`, which must leave every dose before `untilMs` as it was, and make none due twice. */
    async function keepingThePast(device: Device, untilMs: number, change: () => Promise<unknown>) {
      const { store } = device.phone;
      const past = (reminder: Reminder) => plannedBetween(reminder, untilMs - 5 * DAY_MS, untilMs, nowOn(device));
      const before = await store.all("reminders");
      await change();
      for (const reminder of await store.all("reminders")) {
        const old = before.find(({ id }) => id === reminder.id);
        if (!old || reminder.type === "appointment" || JSON.stringify(old) === JSON.stringify(reminder)) continue;
        expect(past(reminder), "An edit changed an earlier dose").toEqual(past(old));
        const most = Math.max(...reminder.history.regimen.flatMap(({ value }) => value.map((it) => it.doses.length)));
        for (let days = -3; days <= 3; days++) {
          const instants = plannedOn(reminder, addCalendarDays(today(device), days), nowOn(device)).map(
            (it) => it.atMs,
          );
          expect(instants.length, "A dose is doubled").toBeLessThanOrEqual(Math.min(most, new Set(instants).size));
        }
        if (clashOf(reminder)) clashes++;
      }
    }

    function edited(device: Device, change: () => Promise<unknown>) {
      unheard.get(device)!.made.push(clock.nowMs);
      return keepingThePast(device, clock.nowMs, change);
    }

    type Change = (reminder: Reminder, device: Device) => Draft<"reminders">;
    const edit = (change: Change, id?: string) => async (device: Device) => {
      const { store } = device.phone;
      const reminder = id ? await store.reminder(id) : pick(await store.reminders());
      if (reminder) await edited(device, () => store.save("reminders", { ...reminder, ...change(reminder, device) }));
    };

    async function add(device: Device) {
      const { store, timeZone } = device.phone;
      if ((await store.reminders()).length >= 14) return edit(() => ({ deleted: true }))(device);
      const pets = await store.pets();
      const pet =
        pets.length < 2
          ? await store.save("pets", { id: nextId(), name: "Miso", species: "cat", birthDate: "2012-01-01" })
          : pick(pets)!;
      await store.save("reminders", {
        regimen: randomRegimen(device),
        times: { 1: pick(TIMES)!, 2: pick(TIMES)! },
        followUps: pick([0, 1, 1, 2])!,
        id: nextId(),
        petId: pet.id,
        title: "Insulin",
        type: pick(["medication", "medication", "treatment", "appointment"] as const)!,
        leadMinutes: pick([null, 60, 1440] as const),
        timeZone: random() < 0.1 ? null : timeZone,
      });
    }

    async function sync(device: Device) {
      server.clock.set(clock.nowMs);
      http.defaults.headers.common.Authorization = `Bearer ${(await server.signIn(email)).accessToken}`;
      const [own, other] = [unheard.get(device)!, unheard.get(devices.find((it) => it !== device)!)!];
      own.onServer.push(...own.made.splice(0));
      // A clock that is set back dates the edits before it earlier.
      const untilMs = Math.min(clock.nowMs, ...other.onServer.splice(0)) - 3 * HOUR_MS;
      await keepingThePast(device, untilMs, () => syncFully(device.exchange));
    }

    async function record(device: Device) {
      const { store } = device.phone;
      const days = { from: today(device), to: today(device) };
      const dose = pick(dosesOfDays(await readHistory(store, days), days, nowOn(device)));
      if (dose?.records[0]) return store.remove("doses", dose.records[0]);
      if (dose)
        await store.save("doses", {
          ...doseDraft(dose, pick(["given", "skipped"] as const)!, clock.nowMs),
          id: nextId(),
        });
    }

    const changes: Change[] = [
      ({ times }) => ({ times: { ...times, [pick(["1", "2"])!]: pick(TIMES)! } }),
      (_, device) => ({ regimen: randomRegimen(device) }),
      () => ({ enabled: random() < 0.6 }),
      (reminder) => withAmount(reminder, `${below(9)} units`),
    ];
    const inApp: ((device: Device) => Promise<unknown>)[] = [
      ...[add, add, add, record, record, record, sync, sync],
      ...changes.map((change) => edit(change)),
      (device) =>
        random() < 0.1
          ? withReminder(device, ({ petId }) => device.phone.store.remove("pets", { id: petId }))
          : edit(() => ({ deleted: true }))(device),
      (device) =>
        edited(device, async () => {
          const { store, timeZone } = device.phone;
          const away = remindersAway(await store.reminders(), nowOn(device));
          await store.saveAll(async ({ save }) => {
            for (const reminder of away) await save("reminders", { ...reminder, timeZone });
          });
        }),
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

    /** Both devices change one reminder, each without sight of the other, and then hear of it. */
    async function cross() {
      const id = pick(await devices[0]!.phone.store.reminders())?.id;
      for (const device of devices) await useApp(device, edit(pick(changes)!, id));
      for (const device of [...devices, devices[0]!]) await useApp(device, sync);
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
      if (chance < 0.05) await cross();
      else await (chance < 0.6 ? useApp(device, pick(inApp)!) : chance < 0.8 ? answer(device) : mishap(device));
      for (const { phone, audit } of devices)
        expect([...audit.faults, ...phone.system.violations], phone.system.os).toEqual([]);
    }

    const [ios, android] = devices.map(({ audit }) => Object.fromEntries(audit.seen));
    if (process.env.REMINDER_SEEDS) console.log({ seed, kills, clashes, ios, android });
    // The run proves little unless every kind of alert took part.
    expect(Object.keys(ios!)).toEqual(
      expect.arrayContaining(["dose", "repeat", "shared", "snooze", "lead", "last", "follow-up"]),
    );
    expect(Object.keys(android!)).toEqual(expect.arrayContaining(["dose", "snooze", "lead", "late", "follow-up"]));
    expect(Math.min(ios!.all!, android!.all!)).toBeGreaterThan(1000);
    expect(kills).toBeGreaterThan(5);
    expect(clashes).toBeGreaterThan(0);
  },
);
