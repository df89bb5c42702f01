import type { Consultation } from "@senior-pet-care/core";
import { useDeferredValue, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { SegmentedControl } from "@/ui";
import { NoteForm } from "../consult-note/note-form";
import { PetBriefPanel } from "../pet-brief/pet-brief-panel";

export type PanelTab = "record" | "note";

const TABS = [
  { value: "record", label: "Pet record", icon: "paw-outline" },
  { value: "note", label: "Note", icon: "create-outline" },
] as const;

interface VetPanelProps {
  consultation: Consultation;
  tab: PanelTab;
  onTab: (tab: PanelTab) => void;
}

export function VetPanel({ consultation, tab, onTab }: VetPanelProps): ReactElement | null {
  // Drawn after the picture, and in pieces that yield to the connection's own work.
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <View className="px-[16px] pb-[8px] pt-[12px]">
        <SegmentedControl label="Panel" hideLabel value={tab} options={TABS} onChange={onTab} />
      </View>
      <ScrollView
        key={tab}
        role="region"
        aria-label={tab === "record" ? "Pet record" : "Note"}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-[16px] pb-[16px] pt-[4px]"
      >
        {tab === "record" ? <PetBriefPanel consultation={consultation} /> : <NoteForm consultation={consultation} />}
      </ScrollView>
    </>
  );
}
