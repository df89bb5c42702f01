import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/ui";

export default function NotFound(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be old or mistyped."
        action={{ label: "Go to the start", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
