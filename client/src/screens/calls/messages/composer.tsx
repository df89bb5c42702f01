import { MAX_PHOTOS_WITH_REQUEST, messageBody } from "@senior-pet-care/core";
import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { useMessenger, useThread, useUnsent } from "@/calls/messages/hooks";
import { colors, FieldFrame, IconButton } from "@/ui";
import { fieldBox } from "@/ui/fields/field-frame";
import type { SideProps } from "./message-list";
import { usePhotoPicker } from "./use-photo-picker";

/** What is typed is kept with the thread, so it outlives this field when a vet accepts or a tab changes. */
export function Composer({ consultation: { id, status }, role }: SideProps): ReactElement {
  const messenger = useMessenger();
  const { draft, messages } = useThread(id);
  const unsent = useUnsent(id);
  const [problem, setProblem] = useState<string>();
  const picker = usePhotoPicker((photo) => messenger?.send(id, { photo }));
  const photos = [...messages.filter(({ carried }) => !carried), ...unsent].filter(({ photo }) => photo);
  const isFull = status === "requested" && photos.length >= MAX_PHOTOS_WITH_REQUEST;

  function send(): void {
    if (draft.trim() === "") return;
    const { data: text, error } = messageBody.shape.text.safeParse(draft);
    setProblem(error?.issues[0]?.message);
    if (text === undefined) return;
    messenger?.send(id, { text });
    messenger?.setDraft(id, "");
  }

  const error = problem ?? picker.failure ?? undefined;
  const hint = isFull ? "You can send more photos once a vet accepts." : undefined;
  return (
    <FieldFrame label="Message" hideLabel error={error} hint={hint}>
      {(access) => (
        <View className="flex-row items-center gap-1">
          {role === "owner" &&
            picker.buttons.map((button) => (
              <IconButton key={button.label} {...button} tone="teal" disabled={isFull || picker.isBusy} />
            ))}
          <TextInput
            {...access}
            value={draft}
            onChangeText={(text) => {
              setProblem(undefined);
              messenger?.setDraft(id, text);
            }}
            onSubmitEditing={send}
            placeholder="Type a message"
            enterKeyHint="send"
            blurOnSubmit={false}
            keyboardAppearance="dark"
            placeholderTextColor={colors.muted}
            cursorColor={colors.teal}
            className={`${fieldBox(error)} min-w-0 flex-1 py-2.5 text-body text-main`}
          />
          <IconButton icon="send" label="Send" tone="teal" repeats disabled={draft.trim() === ""} onPress={send} />
        </View>
      )}
    </FieldFrame>
  );
}
