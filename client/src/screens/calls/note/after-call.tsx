import type { Consultation } from "@senior-pet-care/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/ui";
import { Transcript } from "../messages/transcript";
import { ReferButton } from "../referral/refer-button";
import { NoteForm } from "./note-form";
import { ReasonCard } from "./reason-card";

interface AfterCallProps {
  consultation: Consultation;
  onSaved: () => void;
  /** Follows the note's own buttons. */
  children?: ReactNode;
}

/** What a vet has of a call that is over. */
export function AfterCall({ consultation, onSaved, children }: AfterCallProps): ReactElement {
  if (consultation.ownerId === null) {
    const message = "Nothing of this call is kept, so there is no note to write.";
    return (
      <>
        <EmptyState icon="trash-outline" title="The owner has deleted their account" message={message} />
        {children}
      </>
    );
  }
  return (
    <>
      <ReasonCard consultation={consultation} />
      <NoteForm consultation={consultation} onSaved={onSaved} />
      {children}
      <View className="flex-row flex-wrap gap-2">
        <ReferButton consultation={consultation} />
      </View>
      <Transcript consultation={consultation} role="vet" />
    </>
  );
}
