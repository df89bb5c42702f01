import type { ReactElement } from "react";
import { useStore } from "zustand";
import { openAlertChannelSettings, openExactAlarmSettings } from "@/platform/alerts/settings";
import { openSystemSettings } from "@/platform/system-settings";
import { reminders } from "@/reminders/service";
import { Banner, type ButtonProps } from "@/ui";

const buttonFor = (open: (() => Promise<void>) | null, label: string): ButtonProps | undefined =>
  open ? { label, onPress: open } : undefined;

/** The gravest reason why alerts would not arrive on time, with the way to mend it. */
export function AlertProblemBanner(): ReactElement | null {
  const { access, failed } = useStore(reminders.state);
  if (access?.permission === "unsupported") {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="This browser cannot show alerts"
        message="Use the phone app, or another browser, to be reminded."
      />
    );
  }
  if (access?.permission === "undetermined") {
    return (
      <Banner
        tone="warning"
        icon="notifications-outline"
        title="Alerts are not allowed yet"
        message="Reminders stay silent until you allow notifications."
        action={{ label: "Allow notifications", variant: "teal", onPress: reminders.requestPermission }}
      />
    );
  }
  if (access?.permission === "denied") {
    const steps = openSystemSettings
      ? "Turn them on in Settings."
      : "Allow them in this site's settings, beside the address bar.";
    return (
      <Banner
        tone="danger"
        icon="notifications-off-outline"
        title="Notifications are off"
        message={`Reminders cannot alert you. ${steps}`}
        action={
          buttonFor(openSystemSettings, "Open Settings") ?? { label: "Check again", onPress: reminders.reconcile }
        }
      />
    );
  }
  if (access?.channelOn === false) {
    return (
      <Banner
        tone="danger"
        icon="notifications-off-outline"
        title="Reminder alerts are off"
        message="A category for reminders is off or silent in this phone's notification settings."
        action={buttonFor(openAlertChannelSettings, "Open notification settings")}
      />
    );
  }
  if (failed) {
    return (
      <Banner
        tone="danger"
        title="Some alerts could not be set"
        message="Your reminders are saved, but may not alert you."
        action={{ label: "Try again", icon: "refresh", onPress: reminders.reconcile }}
      />
    );
  }
  if (access?.exact === false) {
    return (
      <Banner
        tone="warning"
        icon="alarm-outline"
        title="Alerts may be up to an hour late"
        message="Allow “Alarms & reminders” for this app, and they will come on time."
        action={buttonFor(openExactAlarmSettings, "Open alarm settings")}
      />
    );
  }
  return null;
}
