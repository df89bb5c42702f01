import { Platform } from "react-native";

/**
 * On iOS, WebRTC starts the call's audio unit as soon as it has an answer, even with no tracks. Stopping the ring would
 * then silence the call, and the waiting tone could not play.
 */
export const connectsBeforeAccept = Platform.OS !== "ios";
