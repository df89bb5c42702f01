import type { ReactElement, ReactNode } from "react";
import { Image, View } from "react-native";
import { jpegUri } from "@/platform/photos";

interface ThumbnailProps {
  /** Undefined while it loads. */
  base64: string | undefined;
  sizePx: number;
  /** Laid over the picture. */
  children?: ReactNode;
}

export function Thumbnail({ base64, sizePx, children }: ThumbnailProps): ReactElement {
  const size = { width: sizePx, height: sizePx };
  return (
    <View style={size} className="items-center justify-center overflow-hidden rounded-xl bg-pressed">
      {base64 !== undefined && (
        <Image testID="photo" aria-hidden source={{ uri: jpegUri(base64) }} style={{ ...size, position: "absolute" }} />
      )}
      {children}
    </View>
  );
}
