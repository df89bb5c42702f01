import type { AlertChoice } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { requestNotificationPermission } from "@/reminders";
import { currentStore, type Sharing } from "@/store";
import { SegmentedControl, Text, useAttempt } from "@/ui";
import { othersWhoAlert } from "./alert-cover";

export const ALERT_OPTIONS = [
  { value: "on-time", label: "On time", meaning: "At each dose's time" },
  {
    value: "later",
    label: "30 min later",
    meaning: "30 minutes later, unless this phone has heard that it was recorded",
  },
  { value: "off", label: "Off", meaning: "No alerts on this phone" },
] as const;

export async function chooseAlerts(householdId: string, alerts: AlertChoice): Promise<void> {
  await currentStore().chooseAlerts(householdId, alerts);
  if (alerts !== "off") await requestNotificationPermission();
}

/** This phone's choice for one household, and who else alerts for it. */
export function AlertChoiceField({ household, label }: { household: Sharing; label: string }): ReactElement {
  const { failure, attempt } = useAttempt();
  const others = othersWhoAlert(household).map(({ id, name, alerts }) => {
    const whose = id === currentStore().userId ? "Another device of yours" : `${name}'s phone`;
    return `${whose} alerts ${alerts === "later" ? "30 minutes later" : "on time"}.`;
  });
  const meaning = ALERT_OPTIONS.find(({ value }) => value === household.alerts)?.meaning;
  return (
    <>
      <SegmentedControl
        label={label}
        hint={meaning ?? "Nothing alerts until you choose"}
        value={household.alerts}
        options={ALERT_OPTIONS}
        onChange={(alerts) => attempt(() => chooseAlerts(household.id, alerts))}
        error={failure ?? undefined}
      />
      <Text variant="caption">{others.join(" ") || "No other phone alerts for these pets."}</Text>
    </>
  );
}
