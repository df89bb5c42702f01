import type { Species } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PHOTO_SOURCES, pickPhoto, type PhotoSource } from "@/platform/photos";
import { Button, ErrorState, useAttempt } from "@/ui";
import { Portrait } from "../shared/pet-picture";

const LIMITS = { longestSidePx: 384, targetBytes: 24_000 };
const LABELS: Record<PhotoSource, string> = { camera: "Take a photo", library: "Choose a photo" };

interface PhotoFieldProps {
  jpeg: string | null;
  species: Species;
  onChange: (jpeg: string | null) => void;
}

export function PhotoField({ jpeg, species, onChange }: PhotoFieldProps): ReactElement {
  const { failure, attempt } = useAttempt();
  async function pick(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source, LIMITS);
    if (photo) onChange(photo.base64);
  }
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Portrait jpeg={jpeg} species={species} size={64} />
        <View className="flex-1 flex-row flex-wrap gap-2">
          {PHOTO_SOURCES.map((source) => (
            <Button key={source} label={LABELS[source]} variant="outline" onPress={() => attempt(() => pick(source))} />
          ))}
          {jpeg !== null && <Button label="Remove photo" variant="ghost" onPress={() => onChange(null)} />}
        </View>
      </View>
      {failure && <ErrorState message={failure} />}
    </>
  );
}
