import { useMutation } from "@tanstack/react-query";
import { describeError } from "@/api";
import { CONSULTATION_PHOTO } from "@/calls/messages/photos";
import { PHOTO_SOURCES, pickPhoto, type Photo, type PhotoSource } from "@/platform/photos";
import type { IconName } from "@/ui";

const LOOKS: Record<PhotoSource, { label: string; icon: IconName }> = {
  camera: { label: "Take a photo", icon: "camera-outline" },
  library: { label: "Add a photo", icon: "image-outline" },
};

interface PhotoPicker {
  /** One for each source that this device has. */
  buttons: { label: string; icon: IconName; onPress: () => void }[];
  isBusy: boolean;
  failure: string | null;
}

/** `onPhoto` runs even if the screen has changed while the picker was open, as when a vet accepts meanwhile. */
export function usePhotoPicker(onPhoto: (photo: Photo) => void): PhotoPicker {
  const { mutate, isPending, error } = useMutation({
    gcTime: 0,
    async mutationFn(source: PhotoSource) {
      const photo = await pickPhoto(source, CONSULTATION_PHOTO);
      if (photo) onPhoto(photo);
    },
  });
  return {
    buttons: PHOTO_SOURCES.map((source) => ({ ...LOOKS[source], onPress: () => mutate(source) })),
    isBusy: isPending,
    failure: error && describeError(error),
  };
}
