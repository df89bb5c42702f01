import { MAX_PHOTOS_WITH_REQUEST } from "@senior-pet-care/core";
import type { Dispatch, ReactElement, SetStateAction } from "react";
import { View } from "react-native";
import type { Photo } from "@/platform/photos";
import { Button, FieldFrame, IconButton } from "@/ui";
import { Thumbnail } from "../messages/thumbnail";
import { usePhotoPicker } from "../messages/use-photo-picker";

interface RequestPhotosProps {
  photos: Photo[];
  setPhotos: Dispatch<SetStateAction<Photo[]>>;
}

export function RequestPhotos({ photos, setPhotos }: RequestPhotosProps): ReactElement {
  const picker = usePhotoPicker((photo) => setPhotos((others) => [...others, photo]));
  const hint = `Up to ${MAX_PHOTOS_WITH_REQUEST} now, such as a label or a lump, and more during the call.`;
  return (
    <FieldFrame label="Photos (optional)" hint={hint} error={picker.failure ?? undefined}>
      {() => (
        <View className="flex-row flex-wrap items-center gap-2">
          {photos.map((photo, index) => (
            <Thumbnail key={index} base64={photo.base64} sizePx={96}>
              <IconButton
                icon="close"
                label={`Remove photo ${index + 1}`}
                onPress={() => setPhotos(photos.filter((other) => other !== photo))}
                className="absolute right-0 top-0 bg-page/90"
              />
            </Thumbnail>
          ))}
          {photos.length < MAX_PHOTOS_WITH_REQUEST &&
            picker.buttons.map((button) => (
              <Button key={button.label} {...button} variant="outline" busy={picker.isBusy} />
            ))}
        </View>
      )}
    </FieldFrame>
  );
}
