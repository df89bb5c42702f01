import type { Consultation, Role } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CallSession } from "@/calls/call-types";
import { useCall, useIsPractice } from "@/calls/hooks";
import { useThread } from "@/calls/messages/hooks";
import { useIsKeyboardOpen } from "@/platform/keyboard";
import { IconButton } from "@/ui";
import { WIDE_PX } from "../shared/wide";
import { ArrivedMessage } from "../messages/arrived-message";
import { MessagesPanel } from "../messages/messages-panel";
import { CallButton } from "./call-button";
import { CallControls } from "./call-controls";
import { Stage } from "./stage";
import { NotePane, RecordPane, VetTabs, type PanelTab } from "./vet-panel";

/** From this width the vet's record and note have a column each. Below it they share one. */
const THREE_COLUMNS_PX = 1200;

interface LiveViewProps {
  session: CallSession;
  consultation: Consultation;
  role: Role;
}

export function LiveView({ session, consultation, role }: LiveViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isPractice = useIsPractice();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isTyping = useThread(consultation.id).draft !== "";
  const isSoundOnly = useCall(({ link, capture }) => !link.other?.sendingVideo && !capture?.cameraLive);
  const isVet = role === "vet";
  const [tab, setTab] = useState<PanelTab>(isVet && !consultation.needsText ? "record" : "messages");
  const [isPanelOpen, setIsPanelOpen] = useState(isVet || consultation.needsText || isTyping);

  const isWide = width >= WIDE_PX;
  const isStacked = isPanelOpen && !isWide;
  const isBeside = isPanelOpen && isWide;
  const showsMessages = isBeside || (isStacked && tab === "messages");
  const isVoice = consultation.mode === "voice" && isSoundOnly;
  const stackedSize = isVoice || tab === "note" || isKeyboardOpen ? "strip" : "half";
  const messages = <MessagesPanel consultation={consultation} role={role} />;

  function openMessages(): void {
    setTab("messages");
    setIsPanelOpen(true);
  }

  const panelName = isVet ? "the pet's record" : "the messages";
  const panelSwitch =
    isVet || isPanelOpen ? (
      <IconButton
        icon={isPanelOpen ? "expand" : "reader-outline"}
        label={`${isPanelOpen ? "Hide" : "Show"} ${panelName}`}
        onPress={() => setIsPanelOpen(!isPanelOpen)}
        className="bg-page/90"
      />
    ) : (
      <IconButton
        icon="chatbubbles"
        label="Messages and photos"
        tone="page"
        onPress={openMessages}
        className="bg-teal"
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
          action={!isPractice && panelSwitch}
        >
          {!showsMessages && <ArrivedMessage consultation={consultation} role={role} onOpen={openMessages} />}
        </Stage>
        {isStacked && (
          <View className="flex-[1.4] border-t border-line">
            {isVet ? <VetTabs consultation={consultation} tab={tab} onTab={setTab} /> : messages}
          </View>
        )}
        {isBeside && isVet && <View className="flex-[0.7] border-t border-line">{messages}</View>}
        <View className="border-t border-line px-[8px] pt-[12px]" style={{ paddingBottom: insets.bottom + 12 }}>
          <CallControls session={session} compact={isStacked}>
            <CallButton icon="call" label="Hang up" look="danger" compact={isStacked} onPress={session.hangUp} />
          </CallControls>
        </View>
      </KeyboardAvoidingView>
      {isBeside && !isVet && (
        <View className="w-[400px] border-l border-line" style={{ paddingTop: insets.top }}>
          {messages}
        </View>
      )}
      {isBeside && isVet && (
        <View
          className={width >= THREE_COLUMNS_PX ? "w-[56%] flex-row" : "w-[420px]"}
          style={{ paddingTop: insets.top }}
        >
          <View className="flex-1 border-l border-line">
            <RecordPane consultation={consultation} />
          </View>
          <View className="flex-1 border-l border-t border-line">
            <NotePane consultation={consultation} />
          </View>
        </View>
      )}
    </View>
  );
}
