import * as BackgroundTask from "expo-background-task";
import { registerTaskAsync, type NotificationTaskPayload } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { alertDevice } from "./index";
import type { AlertAnswer } from "./types";

const ANSWER_TASK = "reminders-answer";
const TOP_UP_TASK = "reminders-top-up";
const TOP_UP_INTERVAL_MINUTES = 12 * 60;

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
  BackgroundTask.registerTaskAsync(TOP_UP_TASK, { minimumInterval: TOP_UP_INTERVAL_MINUTES }).catch(console.error);
}
