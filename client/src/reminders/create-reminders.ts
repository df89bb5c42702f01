import {
  advanceMemory,
  HOUR_MS,
  remindersAway,
  SECOND_MS,
  testAlert,
  wallClockAt,
  withSnooze,
  type DoseRef,
} from "@senior-pet-care/core";
import { Mutex } from "async-mutex";
import { createStore as createState, type StoreApi } from "zustand/vanilla";
import type { AlertAccess, AlertAnswer, AlertDevice } from "@/platform/alerts/types";
import type { Store } from "@/store/create-store";
import { applyAnswer } from "./answers";
import { applyPlan, type Outcome } from "./apply-plan";
import { readHousehold } from "./history";
import {
  alertMemoryPreference,
  homeTimeKeptInPreference,
  lastArmingPreference,
  updateAlertMemory,
} from "./preferences";
import { alertingPets, planCareAlerts } from "./shared-care";

export const TEST_ALERT_SECONDS = 5;
/** Setting hundreds of alerts takes seconds, which a top-up every 15 minutes must not spend each time. */
const BACKGROUND_REARM_MS = 12 * HOUR_MS;

export interface RemindersState extends Outcome {
  /** Null until the device has been asked. */
  access: AlertAccess | null;
  /** Where a tapped notification leads, until a screen has gone there. */
  route: string | null;
}

export interface RemindersDependencies {
  device: AlertDevice;
  /** The store of the owner whose alerts this device holds, also after the server has ended their sign-in. */
  residentStore(): Promise<Store | null>;
  isInFront(): boolean;
  now(): number;
  timeZone(): string;
  uses12HourClock(): boolean;
}

export interface Reminders {
  state: StoreApi<RemindersState>;
  /** Makes the device's alerts equal to the plan. It never rejects: a failure shows in `state`. */
  reconcile(): Promise<void>;
  /** Resolves once the runs that have been asked for are over. */
  settled(): Promise<void>;
  /** Reconciles now and after each change to the store, typed or synced. Stopping leaves the alerts set. */
  watch(store: Store): () => void;
  /** Resolves once the answer is stored. The alerts follow. */
  answer(answer: AlertAnswer): Promise<void>;
  /** Makes a dose that has come due alert once more at `untilMs`, or with null not again. */
  snooze(dose: DoseRef, untilMs: number | null): Promise<void>;
  requestPermission(): Promise<void>;
  sendTestAlert(): Promise<void>;
  cancelAll(): Promise<void>;
}

const NOTHING_SET = { reach: null, nextAtMs: null, failed: false, route: null };

export function createReminders(dependencies: RemindersDependencies): Reminders {
  const { device, residentStore, isInFront, now, timeZone, uses12HourClock } = dependencies;
  const state = createState<RemindersState>(() => ({ ...NOTHING_SET, access: null }));
  const changes = new Mutex();
  const answers = new Mutex();
  let waiting: Promise<void> | null = null;
  let hasArmed = false;

  async function run(): Promise<void> {
    const access = await device.access();
    state.setState({ access });
    const store = await residentStore();
    if (!store) return;
    await store.endLapsedCare();
    await store.setCanAlert(access.permission === "granted" && access.channelOn);
    const [everything, sharing, ended] = await Promise.all([
      readHousehold(store, wallClockAt(now(), timeZone()).date),
      store.sharing(),
      store.endedCare(),
    ]);
    const household = { ...everything, pets: alertingPets(everything.pets, sharing) };
    const nowMs = now();
    const present = { nowMs, deviceZone: timeZone(), hour12: uses12HourClock() };
    const wasClockSetBack = store.preference(alertMemoryPreference).armedAtMs > nowMs;
    // Saved before the device changes: if the app dies between the two, a dose may alert twice but is never silenced.
    const memory = await updateAlertMemory(store, (old) => advanceMemory(old, household, present));
    const arming = { access: JSON.stringify(access), atMs: nowMs };
    const last = store.preference(lastArmingPreference);
    // A force-stop or a withdrawn permission kills the app, and alarms that Android still lists. After a force-stop,
    // nothing runs until the app is opened.
    const mayBeLost = !hasArmed && (isInFront() || nowMs - last.atMs > BACKGROUND_REARM_MS);
    const rearm = wasClockSetBack || mayBeLost || last.access !== arming.access;
    const outcome = await applyPlan(
      device,
      { ...household, ...present, memory, careAlerts: planCareAlerts(sharing, ended, nowMs) },
      { rearm, now },
    );
    if (rearm && !outcome.failed) {
      hasArmed = true;
      await store.setPreference(lastArmingPreference, arming);
    }
    state.setState(outcome);

    const isHomeAgain = remindersAway(household.reminders, present).length === 0;
    if (isHomeAgain && store.preference(homeTimeKeptInPreference)) {
      await store.setPreference(homeTimeKeptInPreference, null);
    }
  }

  // Calls that arrive during a run share the one run that follows it.
  function reconcile(): Promise<void> {
    waiting ??= changes.runExclusive(async () => {
      waiting = null;
      await run().catch((error: unknown) => {
        console.warn("Alerts could not be set", error);
        state.setState({ failed: true });
      });
    });
    return waiting;
  }

  return {
    state,
    reconcile,
    settled: () => changes.waitForUnlock(),
    watch(store) {
      void reconcile();
      return store.subscribe(({ topics }) => {
        if ((["pets", "reminders", "doses", "households"] as const).some((topic) => topics.has(topic)))
          void reconcile();
      });
    },
    async answer(answer) {
      const { alert } = answer;
      if (!alert) return state.setState({ route: answer.href });
      // Not behind a run, which can take seconds that a background task may not get.
      await answers.runExclusive(async () => {
        const store = await residentStore();
        const route = store && (await applyAnswer(store, alert, answer, timeZone()));
        if (route) state.setState({ route });
        if (answer.action !== "open") await device.dismiss(alert.id);
      });
      void reconcile();
    },
    async snooze(dose, untilMs) {
      const store = await residentStore();
      if (store) await updateAlertMemory(store, (memory) => withSnooze(memory, dose, untilMs));
      await reconcile();
    },
    async requestPermission() {
      await device.requestPermission();
      state.setState({ access: await device.access() });
      void reconcile();
    },
    sendTestAlert: () => device.schedule(testAlert(now() + TEST_ALERT_SECONDS * SECOND_MS)),
    cancelAll: () =>
      changes.runExclusive(async () => {
        for (const { id } of await device.pending()) await device.cancel(id);
        for (const { id } of await device.shown()) await device.dismiss(id);
        state.setState(NOTHING_SET);
      }),
  };
}
