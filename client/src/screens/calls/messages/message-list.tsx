import { isOpen, wallClockAt, type Consultation, type Message, type Role } from "@senior-pet-care/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useUser } from "@/account";
import { useMessenger, useUnsent, useWatchedThread } from "@/calls/messages/hooks";
import { shownMessages, type Unsent } from "@/calls/messages/thread";
import { otherName } from "@/calls/wording";
import { deviceTimeZone } from "@/platform/time-zone";
import { Button, formatTime, Text } from "@/ui";
import { MessagePhoto } from "./message-photo";
import { Thumbnail } from "./thumbnail";

const PHOTO_PX = 160;

export interface SideProps {
  consultation: Consultation;
  role: Role;
}

function Bubble({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactElement {
  const look = isOwn ? "self-end border-teal/30 bg-teal/[.12]" : "self-start border-line-strong bg-raised";
  return <View className={`max-w-[88%] gap-1 rounded-2xl border px-3 py-2 ${look}`}>{children}</View>;
}

function StoredMessage({ message, consultation, role }: SideProps & { message: Message }): ReactElement {
  const { sender, carried, sentAt, text, photo } = message;
  const isEarlierVet = carried && sender === "vet";
  const isOwn = sender === role && !isEarlierVet;
  // An owner can also read a call that one of their carers made.
  const isUser = useUser()?.id === (role === "vet" ? consultation.vetId : consultation.callerId);
  const name = isOwn
    ? isUser
      ? "You"
      : consultation.callerName
    : isEarlierVet
      ? "Earlier vet"
      : otherName(consultation, role);
  const isClosed = role === "vet" && !isOpen(consultation.status);
  return (
    <Bubble isOwn={isOwn}>
      {text !== null && <Text selectable>{text}</Text>}
      {photo && !isClosed && (
        <MessagePhoto message={message} size={photo} sizePx={PHOTO_PX} canDelete={role === "owner"} />
      )}
      {photo && isClosed && <Text tone="secondary">A photo, closed when the call ended</Text>}
      {text === null && !photo && <Text tone="secondary">A photo, since deleted</Text>}
      <Text variant="caption">
        {name} · {formatTime(wallClockAt(Date.parse(sentAt), deviceTimeZone()).time)}
      </Text>
    </Bubble>
  );
}

function describeSending({ refusal, isDelayed, progress }: Unsent): string {
  if (refusal) return `Not sent. ${refusal}`;
  if (isDelayed) return "Not sent yet. Trying again…";
  // Bytes count as sent once the system has taken them, which is before the server has.
  return progress ? `Sending… ${Math.floor(progress * 99)}%` : "Sending…";
}

function UnsentMessage({ unsent, canRetry }: { unsent: Unsent; canRetry: boolean }): ReactElement {
  const outbox = useMessenger()?.outbox;
  const { text, photo, refusal, isDelayed } = unsent;
  return (
    <Bubble isOwn>
      {photo ? <Thumbnail base64={photo.base64} sizePx={PHOTO_PX} /> : <Text selectable>{text}</Text>}
      <Text variant="caption" tone={refusal ? "danger" : isDelayed ? "warning" : "secondary"}>
        {describeSending(unsent)}
      </Text>
      {refusal !== undefined && canRetry && (
        <View className="flex-row flex-wrap gap-2">
          <Button label="Try again" variant="outline" onPress={() => outbox?.add(unsent)} />
          <Button label="Remove" variant="ghost-danger" onPress={() => outbox?.remove(({ id }) => id === unsent.id)} />
        </View>
      )}
    </Bubble>
  );
}

/** Oldest first, with what is still on its way at the end. */
export function MessageList({ consultation, role }: SideProps): ReactElement {
  const thread = useWatchedThread(consultation.id);
  const unsent = useUnsent(consultation.id);
  const isOver = !isOpen(consultation.status);
  const isMissing = thread.messages.length < consultation.messageCount;
  return (
    <View role="log" aria-label="Messages" className="gap-2">
      {isMissing && thread.reading === "pending" && <Text tone="secondary">Loading the messages…</Text>}
      {thread.reading === "failed" && <Text tone="warning">The messages load once the server can be reached.</Text>}
      {shownMessages(thread, role).map((message) => (
        <StoredMessage key={message.id} message={message} consultation={consultation} role={role} />
      ))}
      {unsent.map((one) => (
        <UnsentMessage key={one.id} unsent={one} canRetry={!isOver} />
      ))}
      {isOver && thread.draft.trim() !== "" && (
        <Bubble isOwn>
          <Text selectable>{thread.draft}</Text>
          <Text variant="caption" tone="danger">
            Not sent. You were still typing when the consultation ended.
          </Text>
        </Bubble>
      )}
    </View>
  );
}
