import type { EarlierNote } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { deviceTimeZone } from "@/platform/time-zone";
import { Badge, Card, formatDateTime, Text } from "@/ui";
import { describeFollowUp } from "../note/note-text";

export function EarlierNotes({ notes }: { notes: EarlierNote[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Card eyebrow="Earlier notes from this service">
      {notes.map((note) => (
        <View key={note.id} className="gap-1">
          <Text variant="caption">
            {formatDateTime(note.requestedAt, deviceTimeZone())} · {note.vetName}
          </Text>
          {note.referredAt !== null && <Badge label="Sent to a clinic" tone="danger" />}
          {note.vetNote !== null && <Text>{note.vetNote}</Text>}
          {describeFollowUp(note) !== "" && <Text tone="secondary">Follow-up: {describeFollowUp(note)}</Text>}
        </View>
      ))}
    </Card>
  );
}
