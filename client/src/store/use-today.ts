import { MINUTE_MS, wallClockAt, type CalendarDate } from "@senior-pet-care/core";
import { useSyncExternalStore } from "react";
import { onForeground } from "@/platform/foreground";
import { deviceTimeZone } from "@/platform/time-zone";

let zoneOfThisTask: string | null = null;

/** Asking the system is slow and a render asks dozens of times, so one answer serves until the running code returns. */
export function shownTimeZone(): string {
  if (zoneOfThisTask === null) {
    zoneOfThisTask = deviceTimeZone();
    void Promise.resolve().then(() => (zoneOfThisTask = null));
  }
  return zoneOfThisTask;
}

let lastReading = { minute: NaN, timeZone: "", date: "" };

/** The day on the owner's calendar. Every render asks, so the conversion is done once a minute. */
export function today(): CalendarDate {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  const timeZone = shownTimeZone();
  if (minute !== lastReading.minute || timeZone !== lastReading.timeZone) {
    lastReading = { minute, timeZone, date: wallClockAt(minute * MINUTE_MS, timeZone).date };
  }
  return lastReading.date;
}

// Waking on each minute, and not once at midnight, also catches a changed clock or zone.
export function onEachMinute(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wakeOnNextMinute(): void {
    timer = setTimeout(
      () => {
        notify();
        wakeOnNextMinute();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  wakeOnNextMinute();
  const stopListening = onForeground(notify);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

export function useToday(): CalendarDate {
  return useSyncExternalStore(onEachMinute, today);
}
