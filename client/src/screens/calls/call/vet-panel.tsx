import type { Consultation } from "@senior-pet-care/core";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SegmentedControl } from "@/ui";
import { UrgentSignList } from "../shared/urgent-sign-list";
import { MessagesPanel } from "../messages/messages-panel";
import { NoteForm } from "../note/note-form";
import { HandBackButton } from "../referral/hand-back-button";
import { ReferButton } from "../referral/refer-button";
import { PetBriefPanel } from "../pet-brief/pet-brief-panel";

export type PanelTab = "record" | "messages" | "note";

const TABS = [
  { value: "record", label: "Pet record" },
  { value: "messages", label: "Messages" },
  { value: "note", label: "Note" },
] as const;

interface PaneProps {
  consultation: Consultation;
}

function Pane({ label, children }: { label: string; children: ReactNode }): ReactElement {
  // Drawn after the picture, and in pieces that yield to the connection's own work.
  const isDrawn = useDeferredValue(true, false);
  return (
    <ScrollView
      role="region"
      aria-label={label}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-3 px-[16px] pb-[16px] pt-[12px]"
    >
      {isDrawn && children}
    </ScrollView>
  );
}

export function RecordPane({ consultation }: PaneProps): ReactElement {
  return (
    <Pane label="Pet record">
      <UrgentSignList signs={consultation.urgentSigns} />
      <View className="flex-row flex-wrap items-center gap-2">
        <ReferButton consultation={consultation} />
        <HandBackButton consultationId={consultation.id} />
      </View>
      <PetBriefPanel consultation={consultation} />
    </Pane>
  );
}

export function NotePane({ consultation }: PaneProps): ReactElement {
  return (
    <Pane label="Note">
      <NoteForm consultation={consultation} />
    </Pane>
  );
}

/** For a screen that has room for one pane at a time. */
export function VetTabs({
  consultation,
  tab,
  onTab,
}: PaneProps & { tab: PanelTab; onTab: (tab: PanelTab) => void }): ReactElement {
  return (
    <>
      <View className="px-[16px] pb-[4px] pt-[12px]">
        <SegmentedControl label="Panel" hideLabel value={tab} options={TABS} onChange={onTab} />
      </View>
      {tab === "record" && <RecordPane consultation={consultation} />}
      {tab === "messages" && <MessagesPanel consultation={consultation} role="vet" />}
      {tab === "note" && <NotePane consultation={consultation} />}
    </>
  );
}
