import type { Alert, AlertLimits, Role } from "@senior-pet-care/core";

/** Marks the reminders' own notifications. Any other, such as a call's, is left alone. */
export const ALERT_ID_PREFIX = "reminder/";

/** The test alert of "Check this phone". */
export const CHECK_ALERT_ID = "check";

export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export interface AlertAccess {
  permission: NotificationPermission;
  /** False if the owner has turned off, or silenced, one of Android's channels for reminders. */
  channelOn: boolean;
  /** False if Android may deliver alerts late. */
  exact: boolean;
}

export interface HeldAlert {
  id: string;
  /** Null if another version of the app wrote it in a form that this one cannot read. */
  alert: Alert | null;
}

export interface ShownAlert extends HeldAlert {
  shownAtMs: number;
}

/** When a test alert really came. */
export interface TestArrival {
  dueAtMs: number;
  shownAtMs: number;
  appWasOpen: boolean;
}

/** One of the system's settings that can keep an alert from being noticed. */
export interface SystemSwitch {
  label: string;
  onlyFor?: Role;
  isRight(): Promise<boolean>;
  whenRight: string;
  whenWrong: string;
  open: (() => Promise<void>) | null;
}

/** A tap on any of the app's notifications, or on one of its buttons. */
export interface AlertAnswer {
  action: "open" | "given" | "snooze";
  /** Null for a notification that is not a reminder's. */
  alert: Alert | null;
  /** The route that such a notification opens. */
  href: string | null;
  shownAtMs: number;
  answeredAtMs: number;
  /** False for a button that works without bringing the app forward. */
  opensApp: boolean;
}

export interface AlertListeners {
  /** The answer counts as handled once the promise resolves. */
  onAnswer(answer: AlertAnswer): Promise<void>;
  /** An alert has been shown while the app was running. */
  onShown(): void;
}

/** The device's notifications. Ids are given and taken without `ALERT_ID_PREFIX`. */
export interface AlertDevice {
  limits: AlertLimits;
  /** True in a browser, where the page itself keeps the time. */
  needsOpenApp: boolean;
  access(): Promise<AlertAccess>;
  requestPermission(): Promise<void>;
  /** What the device has stored. On Android that includes alarms that a force-stop has killed. */
  pending(): Promise<HeldAlert[]>;
  /** Replaces any pending alert with the same id. */
  schedule(alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  shown(): Promise<ShownAlert[]>;
  dismiss(id: string): Promise<void>;
  /** Null if the test alert has not come, or was swiped away unseen. */
  testArrival(id: string): Promise<TestArrival | null>;
  /** For the life of the process. It also delivers the answer that started the app. */
  listen(listeners: AlertListeners): void;
}
