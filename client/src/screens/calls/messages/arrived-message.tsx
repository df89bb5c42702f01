import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useMessenger, useThread } from "@/calls/messages/hooks";
import { unreadMessages } from "@/calls/messages/thread";
import { otherName } from "@/calls/wording";
import { IconButton, oncePerTap, Text, useAnnouncement } from "@/ui";
import type { SideProps } from "./message-list";
import { MessagePhoto } from "./message-photo";

/** The newest unread message, laid over the call. It stays until it is opened or put away, however slowly one reads. */
export function ArrivedMessage({
  consultation,
  role,
  onOpen,
}: SideProps & { onOpen: () => void }): ReactElement | null {
  const messenger = useMessenger();
  const unread = unreadMessages(useThread(consultation.id), role);
  const newest = unread.at(-1);
  const words = newest && (newest.text ?? "Sent a photo");
  useAnnouncement(words);
  if (!newest) return null;
  const name = otherName(consultation, role);
  return (
    <View
      role="alert"
      className="w-full max-w-dialog flex-row items-center gap-2 self-center rounded-2xl border border-teal bg-page pl-[12px]"
    >
      {newest.photo && <MessagePhoto key={newest.id} message={newest} size={newest.photo} sizePx={48} />}
      <Pressable role="button" onPress={oncePerTap(onOpen)} className="flex-1 py-[8px] active:opacity-60">
        <Text variant="caption" tone="teal" numberOfLines={1}>
          {unread.length > 1 ? `${unread.length} new messages · ${name}` : name}
        </Text>
        <Text numberOfLines={3}>{words}</Text>
      </Pressable>
      <IconButton icon="close" label="Put the message away" onPress={() => messenger?.markSeen(consultation.id)} />
    </View>
  );
}
