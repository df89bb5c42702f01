import { useState, type ReactElement } from "react";
import { useThread, useUnsent } from "@/calls/messages/hooks";
import { Button, Card } from "@/ui";
import { MessageList, type SideProps } from "./message-list";

/** Whether anything was sent or typed in the consultation, as far as this device or the server knows. */
export function useHasMessages({ id, messageCount }: SideProps["consultation"]): boolean {
  const { messages, draft } = useThread(id);
  return useUnsent(id).length > 0 || messageCount > 0 || messages.length > 0 || draft.trim() !== "";
}

/** The messages of a consultation that is over. */
export function Transcript(side: SideProps): ReactElement | null {
  if (!useHasMessages(side.consultation)) return null;
  return (
    <Card eyebrow="Messages">
      <MessageList {...side} />
    </Card>
  );
}

/** For a list of consultations: the messages are fetched only when asked for. */
export function FoldedTranscript(side: SideProps): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  if (!useHasMessages(side.consultation)) return null;
  return (
    <>
      <Button
        label={isShown ? "Hide messages and photos" : "Show messages and photos"}
        icon="chatbubbles-outline"
        variant="outline"
        onPress={() => setIsShown(!isShown)}
      />
      {isShown && <MessageList {...side} />}
    </>
  );
}
