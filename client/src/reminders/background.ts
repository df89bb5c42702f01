import { defineAlertTasks } from "@/platform/alerts/tasks";
import { listenToDevice, reminders } from "./service";

// The entry file imports this, so it runs whoever is signed in, and when the OS starts the app without a screen.
defineAlertTasks({ onAnswer: reminders.answer, topUp: reminders.reconcile });
listenToDevice();
void reminders.reconcile();
