import { describeInstant } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { alertDevice } from "@/platform/alerts";
import { useNow } from "@/reminders";
import { TEST_ALERT_SECONDS } from "@/reminders/create-reminders";
import { reminders, requestNotificationPermission } from "@/reminders/service";
import { Banner, Button, Card, ErrorState, Text } from "@/ui";
import { useAttempt } from "./use-attempt";

/** Says how far alerts can be relied on if the app is left closed. */
export function ReachNote(): ReactElement | null {
  const { nowMs, deviceZone } = useNow();
  const reach = useStore(reminders.state, (state) => state.reach);
  if (alertDevice.needsOpenApp) {
    return <Banner tone="secondary" message="In a browser, alerts come only while this app is open in a tab." />;
  }
  if (!reach) return null;
  const until = describeInstant(reach.lastAtMs, nowMs, deviceZone);
  return (
    <Banner
      tone="secondary"
      message={`Alerts are set until ${until}. Each time you open the app, they reach further.`}
    />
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
