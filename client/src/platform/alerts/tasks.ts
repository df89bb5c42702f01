import { Mutex } from "async-mutex";
import * as BackgroundTask from "expo-background-task";
import { registerTaskAsync, type NotificationTaskPayload } from "expo-notifications";
import { defineTask, getTaskOptionsAsync } from "expo-task-manager";
import { Platform } from "react-native";
import { alertDevice } from "./index";
import type { AlertAnswer } from "./types";

const ANSWER_TASK = "reminders-answer";
const TOP_UP_TASK = "reminders-top-up";
/** Neither system runs a task more often than every 15 minutes. */
const TOP_UP_MINUTES = { often: 15, seldom: 12 * 60 };

const turns = new Mutex();

export interface AlertTasks {
  onAnswer(answer: AlertAnswer): Promise<void>;
  topUp(): Promise<void>;
}

/** Call it while the entry file loads: the OS starts a task without mounting any screen. */
export function defineAlertTasks({ onAnswer, topUp }: AlertTasks): void {
  defineTask<NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
    if ("actionIdentifier" in data) await onAnswer(alertDevice.readAnswer(data));
  });
  defineTask(TOP_UP_TASK, async () => {
    await topUp();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  if (Platform.OS === "android") registerTaskAsync(ANSWER_TASK).catch(console.error);
}

/** Asks the OS to run the top-up task. It does so only online, and later than asked if it likes. */
export function paceTopUp(pace: keyof typeof TOP_UP_MINUTES): void {
  const minimumInterval = TOP_UP_MINUTES[pace];
  const register = async (): Promise<void> => {
    const options = await getTaskOptionsAsync<BackgroundTask.BackgroundTaskOptions | null>(TOP_UP_TASK);
    if (options?.minimumInterval === minimumInterval) return;
    // Registering a task that exists leaves its interval as it was.
    await BackgroundTask.unregisterTaskAsync(TOP_UP_TASK);
    await BackgroundTask.registerTaskAsync(TOP_UP_TASK, { minimumInterval });
  };
  turns.runExclusive(register).catch(console.error);
}
