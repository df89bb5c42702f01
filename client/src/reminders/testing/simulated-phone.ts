import type { Alert } from "@senior-pet-care/core";
import type * as Expo from "expo-notifications";
import { readNotificationData } from "@/platform/alerts/content";
import { createNativeAlerts, type NativeAlerts } from "@/platform/alerts/native";
import type { Store } from "@/store/create-store";
import { openTestStore } from "@/store/testing/test-store";
import { createReminders, type Reminders } from "../create-reminders";
import { notificationOf, simulatedExpo, TAP, type AppProcess } from "./simulated-expo";
import { SimulatedOs, type Delivery, type Os, type Request } from "./simulated-os";

export const alertOf = ({ content }: Request) => readNotificationData(content.data).alert as Alert;

interface RunningApp {
  process: AppProcess;
  device: NativeAlerts;
  reminders: Reminders;
  answering: Promise<void>[];
  died: Promise<void>;
  stop(): void;
}

/** The real store, planner, reconciler and native adapter, in an app that can be launched and killed. */
export class SimulatedPhone {
  app: RunningApp | null = null;
  /** The app dies just before this many more alerts have been scheduled or cancelled. */
  changesUntilKilled = Infinity;
  /** False after sign-out. */
  hasResident = true;
  private isInFront = true;

  private constructor(
    readonly system: SimulatedOs,
    readonly store: Store,
    readonly clock: { nowMs: number },
    public timeZone: string,
  ) {}

  static async create(os: Os, clock: { nowMs: number }, timeZone: string, lateness?: () => number) {
    const now = () => clock.nowMs;
    return new SimulatedPhone(new SimulatedOs(os, now, lateness), await openTestStore({ now }), clock, timeZone);
  }

  private start(lastResponse: Expo.NotificationResponse | null): RunningApp {
    const now = () => this.clock.nowMs;
    let die = () => {};
    const process: AppProcess = {
      lastResponse,
      beforeCall: async (name) => {
        if (this.app === app && /^(schedule|cancel)/.test(name) && this.changesUntilKilled-- <= 0) this.kill();
        if (this.app !== app) await new Promise(() => {});
      },
    };
    const expo = simulatedExpo(this.system, process);
    const allowsExactAlarms = async () => this.system.os === "ios" || this.system.exactAllowed;
    const device = createNativeAlerts({ expo, os: this.system.os, allowsExactAlarms, now });
    const residentStore = async () => (this.hasResident ? this.store : null);
    const reminders = createReminders({
      device,
      residentStore,
      isInFront: () => this.isInFront,
      now,
      timeZone: () => this.timeZone,
      uses12HourClock: () => false,
    });
    const unwatch = reminders.watch(this.store);
    const app: RunningApp = {
      process,
      device,
      reminders,
      answering: [],
      died: new Promise((resolve) => (die = resolve)),
      stop: () => void [unwatch(), die()],
    };
    this.app = app;
    const onAnswer: Reminders["answer"] = (answer) => {
      const done = reminders.answer(answer);
      app.answering.push(done);
      return done;
    };
    device.listen({ onAnswer, onShown: reminders.reconcile });
    return app;
  }

  /** Waits for what the app is doing already, and asks nothing more of it. */
  async settle() {
    const { app } = this;
    if (!app) return;
    await Promise.race([Promise.all(app.answering.splice(0)).then(app.reminders.settled), app.died]);
  }

  /** Launches the app, or brings it to the front. */
  async open() {
    this.isInFront = true;
    if (this.app) void this.app.reminders.reconcile();
    else this.start(null);
    await this.settle();
  }

  /** The OS starts the app afresh for a background task. */
  wake(): RunningApp {
    this.kill();
    this.isInFront = false;
    return this.start(null);
  }

  kill() {
    this.app?.stop();
    this.app = null;
    this.changesUntilKilled = Infinity;
  }

  forceStop() {
    this.kill();
    this.system.killAlarms();
  }

  reboot() {
    this.kill();
    this.system.boot();
  }

  /** Taps an alert in the tray, or one of its buttons, and reports it in every way that the platform may. */
  async press(shown: Delivery, action: string = TAP) {
    const button = this.system.categories
      .get(shown.content.categoryIdentifier ?? "")
      ?.find((it) => it.identifier === action);
    if (action !== TAP && !button) throw new Error(`This alert has no ${action} button`);
    const opensApp = action === TAP || button?.options?.opensAppToForeground !== false;
    const response = { actionIdentifier: action, notification: notificationOf(this.system, shown) };
    if (this.system.os === "ios" || action === TAP) this.system.tray.delete(shown.identifier);
    if (!opensApp && !this.app && this.system.os === "ios") return;

    this.isInFront = opensApp;
    if (this.app) this.app.process.onResponse?.(response);
    const app = this.app ?? this.start(response);
    if (!opensApp) {
      const { data, ...content } = shown.content;
      const raw = { ...shown, content: { ...content, dataString: JSON.stringify(data) } };
      const answer = app.device.readAnswer({ ...response, notification: notificationOf(this.system, raw) });
      app.answering.push(app.reminders.answer(answer));
    }
    await this.settle();
  }

  get state() {
    return this.app!.reminders.state.getState();
  }

  /** Moves the clock, and returns what was shown on the way. */
  waitUntil(instant: string | number): Delivery[] {
    this.clock.nowMs = new Date(instant).getTime();
    this.system.catchUp();
    return this.system.delivered.splice(0);
  }
}
