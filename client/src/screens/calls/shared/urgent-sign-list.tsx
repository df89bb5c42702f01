import type { UrgentSign } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { URGENT_SIGN_LABELS } from "@/calls/wording";
import { Icon, Text } from "@/ui";

/** What the owner ticked on the request. */
export function UrgentSignList({ signs }: { signs: UrgentSign[] }): ReactElement | null {
  if (signs.length === 0) return null;
  return (
    <View className="flex-row gap-2 rounded-xl border border-danger/30 bg-danger/[.12] p-3">
      <Icon name="alert-circle" tone="danger" size={24} />
      <Text variant="label" tone="danger" className="flex-1">
        Urgent: {signs.map((sign) => URGENT_SIGN_LABELS[sign]).join("; ")}
      </Text>
    </View>
  );
}
