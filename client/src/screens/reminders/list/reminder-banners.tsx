import type { ReactElement } from "react";
import { useReminders } from "@/store";
import { AlertProblemBanner } from "./alert-banners";
import { ClashBanner } from "./clash-banner";
import { TravelPrompt } from "./travel-prompt";

/** All that stands between the owner and the right alerts, for the screens that show the day's doses. */
export function ReminderBanners(): ReactElement {
  const reminders = useReminders().data ?? [];
  return (
    <>
      {reminders.some(({ enabled }) => enabled) && <AlertProblemBanner />}
      {reminders.map((reminder) => (
        <ClashBanner key={reminder.id} reminder={reminder} />
      ))}
      <TravelPrompt />
    </>
  );
}
