import { Platform } from "react-native";

/** Opens a search nearby in the phone's own maps app. This app never learns where the phone is. */
export function mapSearchUrl(query: string): string {
  return `${Platform.OS === "ios" ? "maps://" : "geo:0,0"}?q=${encodeURIComponent(query)}`;
}
