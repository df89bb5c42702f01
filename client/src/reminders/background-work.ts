import { SECOND_MS } from "@senior-pet-care/core";
import type { AlertTasks } from "@/platform/alerts/tasks";
import type { Reminders } from "./create-reminders";

/** Android may freeze the app about ten seconds after an alert's button has woken it. */
const ANSWER_DEADLINE_MS = 8 * SECOND_MS;
const TOP_UP_DEADLINE_MS = 20 * SECOND_MS;

interface Dependencies {
  reminders: Reminders;
  /** Sends and fetches changes. It resolves by the deadline, online or not; what is unsent waits for the next run. */
  sync(deadlineMs: number): Promise<unknown>;
}

/** What the app does when the OS wakes it without a screen, where the usual sync is not running. */
export function createBackgroundWork({ reminders, sync }: Dependencies): AlertTasks {
  async function syncAndReconcile(deadlineMs: number): Promise<void> {
    await sync(deadlineMs);
    await reminders.reconcile();
  }
  return {
    async onAnswer(answer) {
      await reminders.answer(answer);
      await syncAndReconcile(ANSWER_DEADLINE_MS);
    },
    topUp: () => syncAndReconcile(TOP_UP_DEADLINE_MS),
  };
}
