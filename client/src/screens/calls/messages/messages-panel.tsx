import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useMessenger, useThread } from "@/calls/messages/hooks";
import { unreadMessages } from "@/calls/messages/thread";
import { isInFront, onVisibilityChange } from "@/platform/foreground";
import { Text, useAnnouncement } from "@/ui";
import { Composer } from "./composer";
import { MessageList, type SideProps } from "./message-list";

const INTRODUCTIONS = {
  owner: "Type, or send a photo of anything that the camera cannot show well.",
  vet: "The owner can type and send photos.",
};

/** The messages of a live call. While it is on screen, they count as read. */
export function MessagesPanel(side: SideProps): ReactElement {
  const { id, needsText } = side.consultation;
  const messenger = useMessenger();
  const newest = unreadMessages(useThread(id), side.role).at(-1);
  const list = useRef<ScrollView>(null);
  useAnnouncement(newest && (newest.text ?? "New photo"));
  useEffect(() => {
    if (!newest) return;
    const markSeen = (): void => void (isInFront() && messenger?.markSeen(id));
    markSeen();
    return onVisibilityChange(markSeen);
  }, [messenger, id, newest]);

  const toEnd = (): void => list.current?.scrollToEnd({ animated: false });
  return (
    <View className="flex-1">
      <ScrollView
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={toEnd}
        onLayout={toEnd}
        contentContainerClassName="grow justify-end gap-2 px-[16px] py-[8px]"
      >
        <Text variant="caption" className="text-center">
          {INTRODUCTIONS[side.role]}
        </Text>
        <MessageList {...side} />
      </ScrollView>
      <View className="gap-1 px-[12px] pb-[8px]">
        {needsText && side.role === "vet" && (
          <Text variant="caption" tone="warning">
            This owner needs text: type what you say.
          </Text>
        )}
        <Composer {...side} />
      </View>
    </View>
  );
}
