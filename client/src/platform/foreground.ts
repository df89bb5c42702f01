import { AppState } from "react-native";
import { createListeners } from "@/lib/listeners";

/** Android closes the window of an app that is swiped out of Recents, while a foreground service keeps it running. */
export const { add: onWindowClosed, tell: reportWindowClosed } = createListeners();

export function onVisibilityChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onVisibilityChange((inFront) => {
    if (inFront) listener();
  });
}

export function isInFront(): boolean {
  return AppState.currentState === "active";
}
