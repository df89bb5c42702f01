import type { Message } from "@senior-pet-care/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { describeError } from "@/api";
import { useMessenger } from "@/calls/messages/hooks";
import { messagesApi, photoQuery } from "@/calls/messages/photos";
import { colors, confirm, IconButton, oncePerTap, Text } from "@/ui";
import { PhotoViewer } from "./photo-viewer";
import { Thumbnail } from "./thumbnail";

interface MessagePhotoProps {
  message: Message;
  size: NonNullable<Message["photo"]>;
  sizePx: number;
  canDelete?: boolean;
}

/** A small picture that opens to the whole screen. */
export function MessagePhoto({ message, size, sizePx, canDelete = false }: MessagePhotoProps): ReactElement {
  const messenger = useMessenger();
  const { data: base64, error } = useQuery(photoQuery(message));
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => messagesApi.deletePhoto(message),
    onSuccess: () => messenger?.update({ ...message, photo: null }),
  });

  async function askToDelete(): Promise<void> {
    setIsOpen(false);
    const question = { title: "Delete this photo?", message: "This cannot be undone.", confirmLabel: "Delete" };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  if (error) return <Text tone="secondary">{describeError(error)}</Text>;
  return (
    <>
      <Pressable
        role="button"
        aria-label={base64 ? "Open the photo" : "Loading a photo"}
        disabled={!base64}
        onPress={oncePerTap(() => setIsOpen(true))}
        className="self-start rounded-xl active:opacity-70"
      >
        <Thumbnail base64={base64} sizePx={sizePx}>
          {!base64 && <ActivityIndicator aria-hidden color={colors.teal} />}
        </Thumbnail>
      </Pressable>
      {deletion.isError && (
        <Text role="alert" variant="caption" tone="danger">
          Not deleted. {describeError(deletion.error)}
        </Text>
      )}
      {isOpen && base64 !== undefined && (
        <PhotoViewer
          photo={{ base64, ...size }}
          onClose={() => setIsOpen(false)}
          action={
            canDelete && (
              <IconButton icon="trash-outline" label="Delete the photo" tone="danger" onPress={askToDelete} />
            )
          }
        />
      )}
    </>
  );
}
