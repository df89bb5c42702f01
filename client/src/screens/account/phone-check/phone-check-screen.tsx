import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { useUser } from "@/account";
import { useCall } from "@/calls/hooks";
import { hasOpenCall } from "@/calls/shown-call";
import { Button, Card, ErrorState, LoadingState, Screen, Text, useAttempt } from "@/ui";
import { startAlertTrial } from "./alert-trial";
import { ConnectionLogRow } from "./connection-log-row";
import { reportText, type Finding } from "./finding";
import { FindingRow } from "./finding-row";
import { useCallTrial, useDeviceFindings } from "./use-findings";

function Group({
  title,
  findings,
  children,
}: {
  title: string;
  findings: Finding[];
  children?: ReactNode;
}): ReactElement {
  return (
    <Card flush eyebrow={title}>
      <View role="list">
        {findings.map((finding) => (
          <FindingRow key={finding.label} {...finding} />
        ))}
      </View>
      {Boolean(children) && <View className="gap-2 p-4">{children}</View>}
    </Card>
  );
}

function summaryOf(findings: Finding[]): string {
  const count = (...statuses: Finding["status"][]): number =>
    findings.filter(({ status }) => statuses.includes(status)).length;
  const [failed, left] = [count("fail"), count("untested", "running")];
  if (failed > 0) return failed === 1 ? "1 check needs attention" : `${failed} checks need attention`;
  return left > 0 ? `Fine so far, with ${left} still to test` : "Nothing needs attention";
}

/** Names the app and the system, and nobody's account or pet. */
function reportHeading(): string[] {
  const system = Platform.OS === "web" ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`;
  const model = Platform.OS === "android" ? `, ${Platform.constants.Manufacturer} ${Platform.constants.Model}` : "";
  return [`Senior Pet Care ${Constants.expoConfig?.version}`, system + model, new Date().toISOString()];
}

function CopyResult({ findings }: { findings: Finding[] }): ReactElement {
  const [copied, setCopied] = useState<string | null>(null);
  const { failure, attempt } = useAttempt("The result could not be copied.");
  const summary = summaryOf(findings);

  async function copy(): Promise<void> {
    if (!(await setStringAsync(reportText(reportHeading(), findings)))) throw new Error("The clipboard refused");
    setCopied(summary);
  }

  return (
    <>
      {failure && <ErrorState message={failure} />}
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text role="status" variant="label" className="shrink grow basis-32">
          {summary}
        </Text>
        <Button
          label={copied === summary ? "Copied" : "Copy result"}
          icon={copied === summary ? "checkmark" : "copy-outline"}
          variant="outline"
          onPress={() => attempt(copy)}
        />
      </View>
    </>
  );
}

export function PhoneCheckScreen(): ReactElement {
  const device = useDeviceFindings(useUser()?.role ?? "owner");
  const calls = useCallTrial();
  const isInCall = useCall(hasOpenCall);
  const { failure, attempt } = useAttempt("The test alert could not be set. Try again.");
  return (
    <Screen
      title="Check this phone"
      subtitle="Do alerts and calls work here?"
      back="/"
      footer={device && <CopyResult findings={[...device.alerts, ...calls.findings, ...device.time]} />}
    >
      {device ? (
        <>
          <Group title="Alerts" findings={device.alerts}>
            {failure && <ErrorState message={failure} />}
            <Button label="Test an alert" icon="notifications-outline" onPress={() => attempt(startAlertTrial)} />
          </Group>
          <Group title="Calls" findings={calls.findings}>
            {isInCall && <Text variant="caption">This test can run once your call is over.</Text>}
            <Button
              label="Test a call"
              icon="videocam-outline"
              busy={calls.isRunning}
              disabled={isInCall}
              onPress={calls.run}
            />
          </Group>
          <Group title="Time" findings={device.time} />
          <Card flush>
            <ConnectionLogRow />
          </Card>
        </>
      ) : (
        <LoadingState label="Checking…" />
      )}
    </Screen>
  );
}
