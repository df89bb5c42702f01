import type { Consultation, NoteVersion } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { Text as Span, View } from "react-native";
import { changedWords } from "@/calls/notes/changed-words";
import { deviceTimeZone } from "@/platform/time-zone";
import { formatDate, formatDateTime, Text } from "@/ui";

type Advice = Pick<NoteVersion, "followUp" | "followUpOn">;

/** "17 Mar 2026: Recheck the tooth". Empty if there is none. */
export function describeFollowUp({ followUp, followUpOn }: Advice): string {
  return [followUpOn && formatDate(followUpOn), followUp].filter(Boolean).join(": ");
}

interface ComparedTextProps {
  text: string;
  /** The other version. Words that it lacks are marked; without it, none is. */
  other: string | undefined;
  isReplaced?: boolean;
}

export function ComparedText({ text, other = text, isReplaced = false }: ComparedTextProps): ReactElement {
  const mark = isReplaced ? "text-danger line-through" : "font-bold text-success underline";
  return (
    <Text selectable tone={isReplaced ? "secondary" : "main"}>
      {changedWords(text, other).map((passage, index) =>
        passage.isChanged ? (
          <Span key={index} testID={isReplaced ? "removed-words" : "added-words"} className={mark}>
            {passage.text}
          </Span>
        ) : (
          passage.text
        ),
      )}
    </Text>
  );
}

/**
 * What each correction replaced, newest first, with the changed words struck out. A summary or a follow-up that it left
 * alone still applies, so it is not shown here.
 */
export function EarlierVersions({ consultation }: { consultation: Consultation }): ReactElement[] {
  const { noteVersions } = consultation;
  const versions = noteVersions.map((version, index) => {
    const next = noteVersions[index + 1] ?? consultation;
    const [followUp, nextFollowUp] = [describeFollowUp(version), describeFollowUp(next)];
    return (
      <View key={version.notedAt} className="gap-1 border-l-2 border-line-strong pl-3">
        <Text variant="caption" tone="warning">
          No longer applies. Written {formatDateTime(version.notedAt, deviceTimeZone())}
        </Text>
        {version.vetNote !== next.vetNote && (
          <ComparedText text={version.vetNote} other={next.vetNote ?? ""} isReplaced />
        )}
        {followUp !== nextFollowUp && (
          <ComparedText text={`Follow-up: ${followUp || "none"}`} other={`Follow-up: ${nextFollowUp}`} isReplaced />
        )}
      </View>
    );
  });
  return versions.reverse();
}
