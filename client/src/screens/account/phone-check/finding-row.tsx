import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button, colors, IconDisc, Text } from "@/ui";
import { STATUS_WORDS, type Finding } from "./finding";

const LOOKS = {
  pass: { name: "checkmark", tone: "success" },
  fail: { name: "warning-outline", tone: "warning" },
  note: { name: "information", tone: "teal" },
  untested: { name: "ellipsis-horizontal", tone: "secondary" },
} as const;

export function FindingRow({ label, status, detail, remedy }: Finding): ReactElement {
  return (
    <View role="listitem" className="flex-row gap-3 border-b border-line px-4 py-3">
      {status === "running" ? (
        <View className="h-[36px] w-[36px] items-center justify-center">
          <ActivityIndicator aria-hidden color={colors.teal} />
        </View>
      ) : (
        <IconDisc {...LOOKS[status]} />
      )}
      <View className="flex-1 items-start gap-1">
        <Text variant="label">{label}</Text>
        <Text variant="caption">
          <Text variant="caption" tone={status === "running" ? "teal" : LOOKS[status].tone} className="font-semibold">
            {STATUS_WORDS[status]}.
          </Text>{" "}
          {detail}
        </Text>
        {remedy && (
          <Button
            label={remedy.label}
            accessibilityLabel={`${remedy.label}: ${label}`}
            variant="outline"
            onPress={remedy.run}
            className="mt-1"
          />
        )}
      </View>
    </View>
  );
}
