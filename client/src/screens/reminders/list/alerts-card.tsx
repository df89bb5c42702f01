import { describeInstant } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { alertDevice } from "@/platform/alerts";
import { useNow } from "@/reminders";
import { TEST_ALERT_SECONDS } from "@/reminders/create-reminders";
import { reminders, requestNotificationPermission } from "@/reminders/service";
import { Button, Card, ErrorState, Icon, Text, useAttempt } from "@/ui";

/** Says how far alerts can be relied on if the app is left closed. */
export function ReachNote(): ReactElement | null {
  const now = useNow();
  const { reach, nextAtMs, access } = useStore(reminders.state);
  const when = (atMs: number): string => describeInstant(atMs, now);
  const isAllowed = access?.permission === "granted";
  let note =
    reach &&
    isAllowed &&
    `Alerts are set until ${when(reach.lastAtMs)}. Each time you open the app, they reach further.`;
  if (alertDevice.needsOpenApp) {
    note = "In a browser, alerts come only while this app is open in a tab.";
    if (nextAtMs && isAllowed) note += ` The next is set for ${when(nextAtMs)}.`;
  }
  if (!note) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name="information-circle-outline" />
      <Text variant="caption" className="flex-1">
        {note}
      </Text>
    </View>
  );
}

export function TestAlertCard(): ReactElement {
  const [result, setResult] = useState<string | null>(null);
  const { failure, attempt } = useAttempt("The test alert could not be set. Try again.");

  async function send(): Promise<void> {
    setResult(null);
    if ((await requestNotificationPermission()) !== "granted") return setResult("Allow notifications first.");
    await reminders.sendTestAlert();
    setResult(`It will arrive in ${TEST_ALERT_SECONDS} seconds. If it does not, check Do Not Disturb and the volume.`);
  }

  return (
    <Card eyebrow="Check your alerts">
      <Text tone="secondary" role="status">
        {result ?? "See and hear what a reminder is like on this device."}
      </Text>
      {failure && <ErrorState message={failure} />}
      <Button label="Send a test alert" icon="notifications-outline" variant="outline" onPress={() => attempt(send)} />
    </Card>
  );
}
