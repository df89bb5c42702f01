import type { ReactElement } from "react";
import { View } from "react-native";
import { describeRow } from "@/screens/sync/describe-row";
import { currentStore, useWeightUnit, type EndedCare } from "@/store";
import { Banner, confirm, ErrorState, Text, useAttempt } from "@/ui";

/** Tells a carer that a household has left this device, and shows what never reached its owner. */
export function EndedCareBanner(ended: EndedCare): ReactElement {
  const { id, ownerName, petNames, wasLastDay, unsent, unsentDeletions } = ended;
  const unit = useWeightUnit();
  const { failure, attempt } = useAttempt();
  const hasUnsent = unsent.length + unsentDeletions > 0;

  async function dismiss(): Promise<void> {
    const question = {
      title: `Have you told ${ownerName}?`,
      message: "This is the only copy of what was not sent.",
      confirmLabel: "Erase it",
      destructive: true,
    };
    if (!hasUnsent || (await confirm(question))) await attempt(() => currentStore().forgetEndedCare(id));
  }

  return (
    <Banner
      tone={hasUnsent ? "danger" : "warning"}
      title={`You no longer care for ${ownerName}'s pets`}
      message={`${wasLastDay ? "Your last day is over. " : ""}Their records have left this phone, and their alerts have stopped.`}
      action={{ label: hasUnsent ? "Dismiss" : "OK", onPress: dismiss }}
    >
      {hasUnsent && <Text variant="label">This may not have reached {ownerName}. Please tell them:</Text>}
      {unsent.map((change) => {
        const { title, lines } = describeRow(change, petNames[change.petId ?? ""] ?? "Their pet", unit);
        return (
          <View key={`${change.kind} ${change.key}`} className="gap-1 rounded-lg border border-line bg-card p-3">
            <Text variant="label">{title}</Text>
            <Text selectable>{lines.join("\n")}</Text>
          </View>
        );
      })}
      {unsentDeletions > 0 && (
        <Text>You undid or deleted {unsentDeletions === 1 ? "1 record" : `${unsentDeletions} records`}.</Text>
      )}
      {failure && <ErrorState message={failure} />}
    </Banner>
  );
}
