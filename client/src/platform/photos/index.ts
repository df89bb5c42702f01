import { Refusal } from "@senior-pet-care/core";
import { byteLength } from "base64-js";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { scaleImage } from "./scale-image";
import type { Photo, PhotoLimits } from "./types";

export type { Photo, PhotoLimits };
export type PhotoSource = "camera" | "library";

// A browser's own file chooser offers the camera. Before Android 10 it needs access to storage, which the app blocks.
const hasCamera = Platform.OS === "ios" || (Platform.OS === "android" && Platform.Version >= 29);
export const PHOTO_SOURCES: PhotoSource[] = hasCamera ? ["camera", "library"] : ["library"];

const QUALITIES = [0.75, 0.55, 0.4, 0.3];

export const jpegUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;

async function shrink(uri: string, { longestSidePx, targetBytes }: PhotoLimits): Promise<Photo> {
  const image = await scaleImage(uri, longestSidePx);
  try {
    let base64 = "";
    for (const quality of QUALITIES) {
      base64 = await image.toJpeg(quality);
      if (byteLength(base64) <= targetBytes) break;
    }
    return { base64, width: image.width, height: image.height };
  } finally {
    image.release();
  }
}

/** Lets the user take or choose one picture, and shrinks it. Null if they back out. Throws a `Refusal` fit to show. */
export async function pickPhoto(source: PhotoSource, limits: PhotoLimits): Promise<Photo | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal("forbidden", "Camera access is off. Allow it in Settings, or choose a photo instead.");
  }
  try {
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const [picked] = (await launch({ mediaTypes: ["images"] })).assets ?? [];
    return picked ? await shrink(picked.uri, limits) : null;
  } catch (cause) {
    throw Object.assign(new Refusal("invalid", "That could not be opened as a photo. Try another."), { cause });
  }
}
