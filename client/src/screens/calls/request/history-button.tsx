import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui";

export function HistoryButton(): ReactElement {
  return <Button label="History" variant="ghost" onPress={() => router.navigate("/history")} />;
}
