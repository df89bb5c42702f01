import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui";

export function HistoryButton(): ReactElement {
  // Its padding is taken back, so that it fits beside the title on a small phone.
  return <Button label="History" variant="ghost" className="-mx-3" onPress={() => router.navigate("/history")} />;
}
