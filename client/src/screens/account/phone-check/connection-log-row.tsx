import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { readConnectionLog } from "@/calls/connection/connection-log";
import { deviceMemory } from "@/platform/storage/device-memory";
import { ListRow, useAnnouncement } from "@/ui";

const OUTCOMES = {
  copied: "Copied. Paste it into a message to the service.",
  empty: "Nothing to copy: no call has been made on this device.",
  refused: "This device did not allow copying.",
};

async function copyLog(): Promise<keyof typeof OUTCOMES> {
  const lines = readConnectionLog(deviceMemory);
  if (lines.length === 0) return "empty";
  return (await setStringAsync(lines.join("\n"))) ? "copied" : "refused";
}

export function ConnectionLogRow(): ReactElement {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES | null>(null);
  useAnnouncement(outcome ? OUTCOMES[outcome] : undefined);
  return (
    <ListRow
      icon={outcome === "copied" ? "checkmark" : "copy-outline"}
      label="Copy the connection log"
      hint={outcome ? OUTCOMES[outcome] : "For reporting a call that went wrong. It holds no addresses or health data."}
      onPress={() => void copyLog().then(setOutcome, () => setOutcome("refused"))}
    />
  );
}
