import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { audioOutputs, type AudioOutput } from "@/platform/calls/audio-outputs";
import { callAudio } from "@/platform/calls/call-audio";
import { Card, Dialog, ErrorState, ListRow, type IconName } from "@/ui";
import { CallButton } from "./call-button";

const ICONS: Record<AudioOutput["kind"], IconName> = {
  speaker: "volume-high",
  earpiece: "phone-portrait-outline",
  headset: "headset",
  other: "volume-high",
};

/** A plain switch between a phone's speaker and its earpiece, and a list when there is more to choose from. */
export function SpeakerButton({ compact }: { compact: boolean }): ReactElement | null {
  const { outputs, selectedId } = useStore(audioOutputs);
  const [dialog, setDialog] = useState<"closed" | "open" | "failed">("closed");
  const selected = outputs.find(({ id }) => id === selectedId);
  const alternative = outputs.find(({ id }) => id !== selectedId);
  if (!selected || !alternative) return null;

  const select = (id: string): void =>
    void callAudio.select(id).then(
      () => setDialog("closed"),
      () => setDialog("failed"),
    );
  const isSwitch = outputs.every(({ kind }) => kind === "speaker" || kind === "earpiece");
  const isOn = selected.kind === "speaker";
  return (
    <>
      <CallButton
        icon={selected.kind === "earpiece" ? "volume-low" : ICONS[selected.kind]}
        label="Speaker"
        accessibilityLabel={isSwitch ? `Turn speaker ${isOn ? "off" : "on"}` : `Speaker: ${selected.label}`}
        look={isOn ? "engaged" : "plain"}
        compact={compact}
        onPress={() => (isSwitch ? select(alternative.id) : setDialog("open"))}
      />
      <Dialog visible={dialog !== "closed"} title="Play sound through" onClose={() => setDialog("closed")}>
        {dialog === "failed" && <ErrorState message="Sound could not be sent there. Choose another." />}
        <Card flush>
          {outputs.map(({ id, label, kind }) => (
            <ListRow
              key={id}
              icon={id === selectedId ? "checkmark" : ICONS[kind]}
              tone={id === selectedId ? "success" : "secondary"}
              label={label}
              hint={id === selectedId ? "In use" : undefined}
              onPress={() => select(id)}
            />
          ))}
        </Card>
      </Dialog>
    </>
  );
}
