import type { Consultation, Role } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CallSession } from "@/calls/call-types";
import { IconButton } from "@/ui";
import { CallButton } from "./call-button";
import { CallControls } from "./call-controls";
import { Stage } from "./stage";
import { VetPanel, type PanelTab } from "./vet-panel";

/** From this width the vet's panel sits beside the picture. */
const WIDE_PX = 860;

interface LiveViewProps {
  session: CallSession;
  consultation: Consultation;
  role: Role;
}

export function LiveView({ session, consultation, role }: LiveViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= WIDE_PX;
  const [tab, setTab] = useState<PanelTab>("record");
  const [isPanelOpen, setIsPanelOpen] = useState(true);
  const hasPanel = role === "vet" && isPanelOpen;
  const isStacked = hasPanel && !isWide;
  const stackedSize = tab === "note" ? "strip" : "half";

  const panel = <VetPanel consultation={consultation} tab={tab} onTab={setTab} />;
  const panelSwitch = role === "vet" && (
    <IconButton
      icon={isPanelOpen ? "expand" : "reader-outline"}
      label={isPanelOpen ? "Hide the pet's record" : "Show the pet's record"}
      onPress={() => setIsPanelOpen(!isPanelOpen)}
      className="bg-page/90"
    />
  );

  return (
    <View role="main" className="flex-1 flex-row bg-page">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} className="flex-1">
        <Stage
          consultation={consultation}
          role={role}
          size={isWide ? "wide" : isStacked ? stackedSize : "full"}
          topInset={insets.top}
          action={panelSwitch}
        />
        {isStacked && <View className="flex-[1.4] border-t border-line">{panel}</View>}
        <View className="border-t border-line px-[8px] pt-[12px]" style={{ paddingBottom: insets.bottom + 12 }}>
          <CallControls session={session} compact={isStacked}>
            <CallButton icon="call" label="Hang up" look="danger" compact={isStacked} onPress={session.hangUp} />
          </CallControls>
        </View>
      </KeyboardAvoidingView>
      {hasPanel && isWide && (
        <View className="w-[440px] border-l border-line" style={{ paddingTop: insets.top }}>
          {panel}
        </View>
      )}
    </View>
  );
}
